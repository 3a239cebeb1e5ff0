import type { ApiClient } from '../api/client';
import { fetchAllRecords } from '../api/fetchAllRecords';
import { groupRecords, type RecordSet } from '../api/recordSet';
import type { TableRecord } from '../api/types';
import { PATCH_LIFETIME_MS } from '../dosing/limits';
import type { LogbookRecord, LogbookTable } from '../report/logbook';
import type { Period } from '../stats/period';
import type { RecordReader, SyncStatus } from './types';

export interface RecordLocator {
  table: LogbookTable;
  id: string;
  /** The API finds a record by its time. */
  timeMs: number;
}

export type UploadProblem = { status: Exclude<SyncStatus, 'synced'>; error: string | null };

/** What History, Trends and the export read: SQLite for the wearer, the API for a guardian. */
export interface RecordSource {
  /** The prefix by which its queries are invalidated. */
  queryKey: readonly string[];
  /** Returns the period's records, the settings, the programs and the basal events in force. */
  readPeriod(period: Period, signal?: AbortSignal): Promise<RecordSet>;
  /** Returns null for a deleted or unknown record. */
  readRecord(locator: RecordLocator, signal?: AbortSignal): Promise<LogbookRecord | null>;
  /** Returns, by record id, the records that the server does not have. */
  readUploadProblems(): Promise<Record<string, UploadProblem>>;
}

async function readLocalPeriod(reader: RecordReader, { start, end }: Period): Promise<RecordSet> {
  const bounds = { startMs: start.getTime(), endMs: end.getTime() };
  // A patch that overlaps the period was activated at most one lifetime before it.
  const patchBounds = { ...bounds, startMs: bounds.startMs - PATCH_LIFETIME_MS };
  const earlierBasalEvents = await reader.listRecords('basal_events', {
    endMs: patchBounds.startMs,
    isNewestFirst: true,
    limit: 1,
  });
  const recentBasalEvents = await reader.listRecords('basal_events', patchBounds);
  return {
    settings: (await reader.listRecords('settings', { limit: 1 }))[0] ?? null,
    devices: await reader.listRecords('devices', patchBounds),
    glucoseReadings: await reader.listRecords('glucose_readings', bounds),
    boluses: await reader.listRecords('boluses', bounds),
    basalPrograms: await reader.listRecords('basal_programs'),
    tempBasals: await reader.listRecords('temp_basals', bounds),
    basalEvents: [...earlierBasalEvents, ...recentBasalEvents],
    carbEntries: await reader.listRecords('carb_entries', bounds),
    exerciseEntries: await reader.listRecords('exercise_entries', bounds),
    alarms: await reader.listRecords('alarms', bounds),
  };
}

export function createLocalRecordSource(reader: RecordReader): RecordSource {
  return {
    queryKey: ['records'],
    readPeriod: (period) => readLocalPeriod(reader, period),
    async readRecord({ table, id }) {
      const payload = await reader.getRecord(table, id);
      return payload && !payload.deletedAt ? ({ table, payload } as LogbookRecord) : null;
    },
    async readUploadProblems() {
      const rows = await reader.queryRows<UploadProblem & { id: string }>(
        `SELECT id, sync_status AS status, sync_error AS error FROM records
         WHERE sync_status <> 'synced'`,
        [],
      );
      return Object.fromEntries(rows.map(({ id, ...problem }) => [id, problem]));
    },
  };
}

export function createApiRecordSource(api: ApiClient, wearerId: string): RecordSource {
  async function fetchPeriod({ start, end }: Period, signal?: AbortSignal): Promise<TableRecord[]> {
    const query = { startTime: start.toISOString(), endTime: end.toISOString() };
    return (await fetchAllRecords(api, wearerId, query, signal)).records;
  }

  return {
    queryKey: ['wearers', wearerId],
    readPeriod: async (period, signal) => groupRecords(await fetchPeriod(period, signal)),
    async readRecord({ table, id, timeMs }, signal) {
      if (!Number.isFinite(timeMs)) return null;
      const period = { start: new Date(timeMs), end: new Date(timeMs + 1) };
      const records = await fetchPeriod(period, signal);
      const isMatch = (record: TableRecord): record is LogbookRecord =>
        record.table === table && record.payload.id === id;
      return records.find(isMatch) ?? null;
    },
    readUploadProblems: async () => ({}),
  };
}
