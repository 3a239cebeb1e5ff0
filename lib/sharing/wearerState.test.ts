import {
  buildAlarmAlert,
  buildAlert,
  buildPatch,
  buildReading,
  buildWearer,
  getPastTime,
  NOW_MS,
} from './testing/fixtures';
import { toWearerSnapshot } from './wearerSnapshot';
import { describeWearerState } from './wearerState';

const describeState = (overrides, unit = 'mgdl') =>
  describeWearerState(toWearerSnapshot(buildWearer('Mia', overrides)), unit, NOW_MS);

it.each([
  ['No readings', 'exercise', {}],
  ['124 · 4 min', 'inRange', { records: [buildReading(124, 4)] }],
  ['124 · 2 h', 'exercise', { records: [buildReading(124, 130)] }],
  ['High 200 · now', 'warning', { records: [buildReading(200, 0)] }],
  ['Low 65 · 1 min', 'danger', { alerts: [buildAlarmAlert(1)] }],
  ['Low LO · 1 min', 'danger', { alerts: [buildAlarmAlert(1, { value: 'LO' })] }],
  ['Patch blocked', 'danger', { alerts: [buildAlarmAlert(1, { type: 'occlusion', value: '' })] }],
  [
    'No insulin',
    'warning',
    { records: [...buildPatch({ state: 'suspended' }), buildReading(124, 4)] },
  ],
  ['No recent data', 'warning', { lastSyncAt: getPastTime(16), records: [buildReading(124, 20)] }],
])('describes a wearer as "%s" in the %s tone', (label, tone, overrides) => {
  expect(describeState(overrides)).toEqual({ label, tone });
});

it('reports a silent patch although the phone still syncs', () => {
  expect(describeState({ records: buildPatch({ lastSeenAt: getPastTime(16) }) }).label).toBe(
    'No recent data',
  );
});

it('reports a no-data alert although the wearer’s clock makes the patch look recent', () => {
  const records = buildPatch({ lastSeenAt: getPastTime(-60) });

  expect(describeState({ records, alerts: [buildAlert('no_data', 5)] }).label).toBe(
    'No recent data',
  );
});

it('ignores the silence of a removed patch', () => {
  const records = buildPatch({ state: 'removed', lastSeenAt: getPastTime(600) });

  expect(describeState({ records }).label).toBe('No readings');
});

it('keeps an open danger ahead of silence', () => {
  expect(describeState({ lastSyncAt: getPastTime(20), alerts: [buildAlarmAlert(20)] }).label).toBe(
    'Low 65 · 20 min',
  );
});

it('N3: uses the guardian’s unit', () => {
  expect(describeState({ alerts: [buildAlarmAlert(1)] }, 'mmol').label).toBe('Low 3.6 · 1 min');
});
