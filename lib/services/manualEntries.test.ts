import { FakeDatabases } from '../../dev/fakes/FakeDatabases';
import { calculateInsulinOnBoard } from '../dosing/insulinOnBoard';
import { openRecordStore } from '../records/recordStore';
import {
  checkEntryTime,
  createInjection,
  deleteManualEntry,
  isManualEntry,
  saveManualEntry,
} from './manualEntries';

const NOW = '2026-03-02T12:10:00.000Z';
const NOW_MS = Date.parse(NOW);
const CARBS = { table: 'carb_entries', payload: { id: 'carbs-1', grams: 17, at: NOW } };

const openStore = () => openRecordStore(new FakeDatabases(), 'wearer-1');

test('N2: refuses 23:45 when it is 12:10', () => {
  expect(checkEntryTime(Date.parse('2026-03-02T23:45:00Z'), NOW_MS)).toMatch(/in the future/);
});

test('undo restores a deleted entry above the tombstone’s version', async () => {
  const store = await openStore();
  await saveManualEntry(store, CARBS, NOW_MS);
  await deleteManualEntry(store, CARBS, NOW_MS);
  await saveManualEntry(store, CARBS, NOW_MS);
  expect(await store.listRecords('carb_entries')).toEqual([{ ...CARBS.payload, version: 3 }]);
});

test('a typed low raises a danger alarm', async () => {
  const store = await openStore();
  const payload = { id: 'reading-1', valueMgdl: 60, source: 'manual', takenAt: NOW };
  await saveManualEntry(store, { table: 'glucose_readings', payload }, NOW_MS);
  expect(await store.listRecords('alarms')).toMatchObject([
    { type: 'low_glucose', severity: 'danger' },
  ]);
});

test('an injection counts in insulin on board', () => {
  const oneHourLater = new Date(NOW_MS + 3_600_000);
  expect(calculateInsulinOnBoard([createInjection('id', 4, NOW)], oneHourLater, 4)).toBeCloseTo(3);
});

test.each([
  ['glucose_readings', 'meter', false],
  ['glucose_readings', 'manual', true],
  ['boluses', 'patch', false],
  ['boluses', 'injection', true],
  ['alarms', undefined, false],
])('isManualEntry for %s from %s is %s', (table, source, expected) => {
  expect(isManualEntry({ table, payload: { source } })).toBe(expected);
});
