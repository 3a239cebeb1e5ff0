import { groupRecords } from '../../lib/api/recordSet';
import { DAY_MS } from '../../lib/units/time';
import { generateDemoRecords } from './demoHistory';

const endMs = Date.parse('2026-04-10T15:00:00Z');
const options = {
  accountId: '0b9f6a51-3f0c-4d3e-8a55-6b1c2d7e9f10',
  startMs: endMs - 90 * DAY_MS,
  endMs,
  timeZone: 'Europe/Berlin',
};
const records = generateDemoRecords(options);
const history = groupRecords(records);

test('generates the same records from the same options', () => {
  expect(generateDemoRecords(options)).toEqual(records);
});

test('gives every record its own id', () => {
  expect(new Set(records.map(({ payload }) => payload.id)).size).toBe(records.length);
});

test('has between 5 and 8 readings a day, most of them in range', () => {
  const values = history.glucoseReadings.map(({ valueMgdl }) => valueMgdl);
  const inRangeCount = values.filter((value) => value >= 70 && value <= 180).length;

  expect(values.length / 90).toBeGreaterThan(5);
  expect(values.length / 90).toBeLessThan(8);
  expect(inRangeCount / values.length).toBeGreaterThan(0.65);
  expect(inRangeCount / values.length).toBeLessThan(0.9);
});

test('has both low and high alarms, all of them closed', () => {
  expect(new Set(history.alarms.map(({ type }) => type))).toEqual(
    new Set(['low_glucose', 'high_glucose']),
  );
  expect(history.alarms.filter(({ ackAt, resolvedAt }) => !ackAt || !resolvedAt)).toEqual([]);
});

test('removes each patch before the next one starts', () => {
  const patches = history.devices.filter(({ kind }) => kind === 'patch');
  const overlappingPatches = patches
    .slice(1)
    .filter((patch, index) => patch.activatedAt <= patches[index].lastSeenAt);

  expect(patches).toHaveLength(31);
  expect(overlappingPatches).toEqual([]);
});

test('leaves only the newest patch active when isPatchRunning is set', () => {
  const { devices } = groupRecords(generateDemoRecords({ ...options, isPatchRunning: true }));

  expect(devices.filter(({ state }) => state === 'active')).toEqual([devices.at(-1)]);
});
