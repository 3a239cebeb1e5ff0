import {
  createAlarm,
  createBolus,
  createCarbs,
  createExercise,
  createPatchEvents,
  createReading,
} from '../stats/testing/recordBuilders';
import { describeRecord } from './recordText';

const TIME = '2026-03-02T12:00:00.000Z';
const SETTINGS = { unit: 'mgdl', lowAlert: 70, highAlert: 250, timeZone: 'Europe/Berlin' };

const [programStart, tempStart, occlusion] = createPatchEvents(
  TIME,
  0.8,
  [
    { type: 'temp_start', at: TIME, rateUh: 0.4, percent: 50, durationMin: 60 },
    { type: 'suspend', at: TIME, reason: 'occluded' },
  ],
  { programName: 'Weekday' },
);

test.each([
  ['118 mg/dL', 'In range · meter', createReading(TIME, 118)],
  ['70 mg/dL', 'Low · typed in', createReading(TIME, 70, { source: 'manual' })],
  ['HI', 'High · meter', createReading(TIME, 600, { meterLimit: 'high' })],
  ['2 U bolus', 'Completed', createBolus(TIME, 2)],
  ['5 U bolus', 'Delivering', createBolus(TIME, 5, { state: 'delivering', deliveredU: 0 })],
  [
    '3 U bolus',
    'Cancelled at 3 of 5 U',
    createBolus(TIME, 5, { state: 'cancelled', deliveredU: 3 }),
  ],
  [
    '1 U bolus',
    'Stopped at 1 of 5 U · Patch blocked',
    createBolus(TIME, 5, { state: 'failed', deliveredU: 1, stopReason: 'occluded' }),
  ],
  [
    'Bolus not delivered',
    'Stopped at 0 of 5 U · It never reached the patch',
    createBolus(TIME, 5, { state: 'failed', deliveredU: 0, stopReason: 'not_received' }),
  ],
  [
    '4 U bolus',
    'Not confirmed · counted in full',
    createBolus(TIME, 4, { state: 'failed', deliveredU: 0, isUnconfirmed: true }),
  ],
  ['6 U injection', 'Pen or syringe', createBolus(TIME, 6, { source: 'injection' })],
  ['Basal program started', 'Weekday · 0.8 U/h', programStart],
  ['Temporary basal 50%', '0.4 U/h for 1 h', tempStart],
  ['Delivery stopped', 'Patch blocked', occlusion],
  ['45 g carbs', '', createCarbs(TIME, 45)],
  ['40 min exercise', 'Moderate', createExercise(TIME, 40)],
  [
    'Low glucose alarm',
    '65 mg/dL · acknowledged',
    createAlarm(TIME, 'low_glucose', '65', { ackAt: TIME }),
  ],
])('describes "%s" with "%s"', (title, detail, record) => {
  expect(describeRecord(record, SETTINGS)).toMatchObject({ title, detail });
});

test('N3: a 65 mg/dL alarm reads 3.6 mmol/L in that unit', () => {
  const alarm = createAlarm(TIME, 'low_glucose', '65');
  expect(describeRecord(alarm, { ...SETTINGS, unit: 'mmol' }).detail).toContain('3.6 mmol/L');
});

test('a cancelled bolus lists both amounts, at the wearer’s time', () => {
  const bolus = createBolus(TIME, 5, { state: 'cancelled', deliveredU: 3, carbsG: 50 });
  expect(describeRecord(bolus, SETTINGS).listFields()).toEqual([
    { label: 'Status', value: 'Cancelled' },
    { label: 'Requested', value: '5 U' },
    { label: 'Delivered', value: '3 U' },
    { label: 'Carbs', value: '50 g' },
    { label: 'Started', value: expect.stringMatching(/^Mar 2, 2026, 1:00\sPM$/) },
  ]);
});
