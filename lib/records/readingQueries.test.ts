import { FakeDatabases } from '../../dev/fakes/FakeDatabases';
import { createReading, START_TIME_MS } from '../../dev/testing/syncRecords';
import { MINUTE_MS } from '../units/time';
import { readLatestReading } from './readingQueries';
import { openRecordStore } from './recordStore';

// Each list holds ages in minutes, in the order of storage. A negative age is in the future.
it.each([
  ['nothing without a reading', [], null],
  ['the newest by time, not a later backfill', [5, 60], 0],
  ['a reading from before the clock was set back', [60, -2], 1],
  ['the only reading although it is in the future', [-2], 0],
  ['a reading from after the clock was set back', [-60, 0], 1],
])('returns %s', async (_description, agesMin, expectedIndex) => {
  const records = await openRecordStore(new FakeDatabases(), 'mia');
  const readings = agesMin.map((ageMin) => createReading(100, START_TIME_MS - ageMin * MINUTE_MS));
  for (const reading of readings) {
    await records.transact((transaction) => transaction.saveRecord('glucose_readings', reading));
  }

  const latest = await readLatestReading(records, START_TIME_MS);

  expect(latest?.id).toBe(readings[expectedIndex]?.id);
});
