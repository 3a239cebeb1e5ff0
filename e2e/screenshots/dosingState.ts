import { randomUUID } from 'node:crypto';

import { MINUTE_MS, toIsoTime } from '../../lib/units/time';
import { captureScreen, expect } from '../support';
import { getButton } from '../support/dosing';

const WEEKDAY_SEGMENTS = [
  { startHour: 0, rateUh: 0.6 },
  { startHour: 4, rateUh: 0.95 },
  { startHour: 9, rateUh: 0.8 },
  { startHour: 18, rateUh: 0.9 },
  { startHour: 22, rateUh: 0.65 },
];

const EARLIER_READINGS_BY_AGE_MIN = { 700: 104, 560: 95, 420: 131, 300: 198, 180: 152 };

/** Returns a function that waits for a text, then saves the screen under `directory`. */
export function createCapture({ page, simulator }, directory) {
  return async (expectedText, name, options) => {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await simulator.waitUntilIdle();
    await captureScreen(page, `${directory}/${name}`, options);
  };
}

export async function acknowledgeAlarm({ page }) {
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Acknowledge').waitFor({ state: 'hidden' });
}

/** Gives the wearer therapy settings, a running patch, half a day of readings and a past bolus. */
export async function setUpWearer({ simulator }, latestMgdl = 118) {
  await simulator.updateSettings({ carbRatio: 10, targetMgdl: 110, sensitivity: 50 });
  await simulator.pairPatch({ segments: WEEKDAY_SEGMENTS });
  const nowMs = await simulator.getTimeMs();
  const getPastTime = (ageMin) => toIsoTime(nowMs - ageMin * MINUTE_MS);
  const readings = Object.entries({ ...EARLIER_READINGS_BY_AGE_MIN, 2: latestMgdl }).map(
    ([ageMin, valueMgdl]) => ({
      table: 'glucose_readings',
      payload: {
        id: randomUUID(),
        valueMgdl,
        source: 'meter',
        takenAt: getPastTime(Number(ageMin)),
        deviceId: null,
        meterLimit: null,
        isTimeEstimated: false,
      },
    }),
  );
  const injection = {
    id: randomUUID(),
    requestedU: 3,
    deliveredU: 3,
    state: 'completed',
    source: 'injection',
    carbsG: null,
    glucoseMgdl: null,
    startedAt: getPastTime(145),
    endedAt: getPastTime(145),
    deviceId: null,
    isUnconfirmed: false,
    hasInvalidReport: false,
    stopReason: null,
  };
  await simulator.saveRecords([...readings, { table: 'boluses', payload: injection }]);
  await simulator.waitUntilIdle();
}
