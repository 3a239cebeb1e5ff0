import { saveGlucoseReading } from '../alarms/glucoseAlarms';
import type { TableRecord } from '../api/types';
import type { RecordDraft, RecordStore } from '../records/types';
import { toIsoTime } from '../units/time';

export const MANUAL_ENTRY_KINDS = {
  carb_entries: 'carbs',
  exercise_entries: 'exercise',
  glucose_readings: 'glucose',
  boluses: 'injection',
} as const;

export type ManualEntryTable = keyof typeof MANUAL_ENTRY_KINDS;

export type ManualEntryDraft = {
  [Table in ManualEntryTable]: { table: Table; payload: RecordDraft<Table> };
}[ManualEntryTable];

/** Only what the wearer typed can be edited or deleted. What a device reported stays as it is. */
export function isManualEntry(record: TableRecord): record is TableRecord<ManualEntryTable> {
  if (record.table === 'glucose_readings') return record.payload.source === 'manual';
  if (record.table === 'boluses') return record.payload.source === 'injection';
  return record.table === 'carb_entries' || record.table === 'exercise_entries';
}

/** Returns the user's text for why an entry cannot have this time, or null. */
export function checkEntryTime(timeMs: number, nowMs: number): string | null {
  return timeMs > nowMs ? 'This time is in the future. Check the day and the time.' : null;
}

export function createInjection(id: string, units: number, at: string): RecordDraft<'boluses'> {
  return {
    id,
    source: 'injection',
    state: 'completed',
    requestedU: units,
    deliveredU: units,
    startedAt: at,
    endedAt: at,
    carbsG: null,
    glucoseMgdl: null,
    deviceId: null,
    isUnconfirmed: false,
    hasInvalidReport: false,
    stopReason: null,
  };
}

/** Stores a new or edited entry. Saving a deleted entry's earlier content restores it. */
export async function saveManualEntry(
  records: RecordStore,
  entry: ManualEntryDraft,
  nowMs: number,
): Promise<void> {
  await records.transact(async (transaction) => {
    if (entry.table === 'glucose_readings')
      await saveGlucoseReading(transaction, entry.payload, nowMs);
    else await transaction.saveRecord(entry.table, entry.payload);
  });
}

export function deleteManualEntry(
  records: RecordStore,
  { table, payload }: ManualEntryDraft,
  nowMs: number,
): Promise<void> {
  const tombstone = { table, payload: { ...payload, deletedAt: toIsoTime(nowMs) } };
  return saveManualEntry(records, tombstone as ManualEntryDraft, nowMs);
}
