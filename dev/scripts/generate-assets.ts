// Draws the files of assets/: npx tsx dev/scripts/generate-assets.ts
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { lightColors } from '../../lib/theme/colors';
import { DROP_PATH, HEART_PATH } from '../../lib/theme/mark';
import { findChromiumPath } from './chromium';

const IMAGES = [
  { name: 'icon', sizePx: 1024, markScale: 1, cornerRadius: 0 },
  { name: 'splash-icon', sizePx: 512, markScale: 1, cornerRadius: 28 },
  { name: 'favicon', sizePx: 96, markScale: 1.1, cornerRadius: 24 },
  // Android masks all but the middle two thirds of an adaptive icon.
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.64, cornerRadius: null },
  { name: 'notification-icon', sizePx: 96, markScale: 1.3, cornerRadius: null },
];

const SAMPLE_RATE_HZ = 22_050;
const PULSE_DURATION_SEC = 0.17;
const FADE_DURATION_SEC = 0.015;
const BURST_DURATION_SEC = 2;
/** A notification plays the file once, so it holds several bursts. iOS allows 30 s. */
const BURST_COUNT = 4;
const PULSES = [
  { startSec: 0, frequencyHz: 784 },
  { startSec: 0.22, frequencyHz: 988 },
  { startSec: 0.44, frequencyHz: 1175 },
  { startSec: 0.9, frequencyHz: 988 },
  { startSec: 1.12, frequencyHz: 1175 },
];
/** Overtones carry the sound through a small speaker. */
const HARMONIC_AMPLITUDES = [0.62, 0.3, 0.22, 0.1];

function drawMark({ sizePx, markScale, cornerRadius }: (typeof IMAGES)[number]): string {
  const tile =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${lightColors.brand}"/>`;
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${tile}
    <path d="${DROP_PATH}${HEART_PATH}" fill="${lightColors.onBrand}" fill-rule="evenodd"
      transform="translate(50 50) scale(${markScale}) translate(-50 -50)"/></svg>`;
}

function calculateSample(timeSec: number): number {
  const burstTimeSec = timeSec % BURST_DURATION_SEC;
  const pulse = PULSES.filter(({ startSec }) => startSec <= burstTimeSec).at(-1);
  if (!pulse) return 0;
  const pulseTimeSec = burstTimeSec - pulse.startSec;
  const edgeDistanceSec = Math.min(pulseTimeSec, PULSE_DURATION_SEC - pulseTimeSec);
  const envelope = Math.max(0, Math.min(1, edgeDistanceSec / FADE_DURATION_SEC));
  const phase = 2 * Math.PI * pulse.frequencyHz * pulseTimeSec;
  return HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) => sum + envelope * amplitude * Math.sin((index + 1) * phase),
    0,
  );
}

/** Returns a mono 16-bit PCM WAV file. */
function createAlarmSound(): Buffer {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE_HZ * BURST_DURATION_SEC * BURST_COUNT },
    (_, index) => Math.round(calculateSample(index / SAMPLE_RATE_HZ) * 0x7fff),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * samples.BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

async function main(): Promise<void> {
  await writeFile('assets/alarm.wav', createAlarmSound());
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const image of IMAGES) {
    await page.setContent(drawMark(image));
    // The App Store refuses an icon with an alpha channel.
    const omitBackground = image.cornerRadius !== 0;
    await page.locator('svg').screenshot({ path: `assets/${image.name}.png`, omitBackground });
  }
  await browser.close();
}

void main();
