import { randomUUID } from 'node:crypto';

import { createManualReading } from '../../lib/records/manualReading';
import { toIsoTime } from '../../lib/units/time';

export const START_TIME_MS = Date.parse('2026-03-02T12:00:00Z');

export function createCarbEntry(grams, atMs = START_TIME_MS) {
  return { id: randomUUID(), grams, at: toIsoTime(atMs) };
}

export function createReading(valueMgdl, takenAtMs = START_TIME_MS) {
  return createManualReading(randomUUID(), valueMgdl, toIsoTime(takenAtMs));
}

export function saveCarbEntries(records, entries) {
  return records.transact(async (transaction) => {
    for (const entry of entries) await transaction.saveRecord('carb_entries', entry);
  });
}
