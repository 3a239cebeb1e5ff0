import { generateDemoRecords } from '../dev/demo/demoHistory';
import { buildCareReport } from '../lib/report/careReport';
import {
  createBolus,
  createPatchEvents,
  createPeriod,
  createReading,
  createRecordSet,
} from '../lib/stats/testing/recordBuilders';
import { DAY_MS, HOUR_MS, toIsoTime } from '../lib/units/time';
import { expect, test } from './support';

const END_MS = Date.parse('2026-03-31T12:00Z');
const START_MS = Date.parse('2026-01-01');

/** Fills every list on page 1 past its limit. */
function buildLongestReport() {
  const segments = Array.from({ length: 24 }, (_, startHour) => ({ startHour, rateUh: 1.15 }));
  const programName = 'A program name of the forty letter limit';
  const records = createRecordSet(
    generateDemoRecords({
      accountId: crypto.randomUUID(),
      startMs: START_MS + 5 * DAY_MS,
      endMs: END_MS - DAY_MS,
    }),
    Array.from({ length: 30 }, (_, index) => createReading(START_MS + index * HOUR_MS, 50)),
    createPatchEvents(END_MS - HOUR_MS, 1.15, [], { segments, programName }),
    createBolus(END_MS - HOUR_MS, 4, { state: 'failed', deliveredU: 0, isUnconfirmed: true }),
    createBolus(END_MS - HOUR_MS, 6, { source: 'injection' }),
  );
  return buildCareReport({
    wearerName: 'Maximiliana Alexandra Konstantinopoulou-Featherstonehaugh Jr',
    records,
    period: createPeriod(START_MS, END_MS),
    unit: 'mmol',
    nowMs: END_MS,
    lastSyncAt: toIsoTime(END_MS - HOUR_MS),
  });
}

const PRINTERS = [
  { name: 'A4', options: { format: 'A4' } },
  { name: 'Letter', options: { format: 'Letter' } },
  // WebKit prints 1.25 pixels per point where Chromium prints 4/3, and expo-print uses Letter.
  { name: 'iPhone', options: { format: 'Letter', scale: 16 / 15 } },
];

for (const { name, options } of PRINTERS) {
  test(`the longest summary fits on one ${name} page`, async ({ page }) => {
    await page.setContent(buildLongestReport());
    // WebKit prints no CSS columns.
    await page.addStyleTag({
      content: '.sheet + .sheet { display: none; } * { column-count: auto !important; }',
    });

    const pdf = await page.pdf(options);

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
