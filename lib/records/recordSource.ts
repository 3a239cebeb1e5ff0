import type { ApiClient } from '../api/client';
import { fetchAllRecords } from '../api/fetchAllRecords';
import { groupRecords, type RecordSet } from '../api/recordSet';
import type { RecordTable, TableRecord } from '../api/types';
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

/** ?1 and ?2 bound the period, and ?3 is the earliest activation of a patch that overlaps it. */
const PERIOD_RECORDS_SQL = `
  SELECT table_name AS "table", payload AS json FROM records
  WHERE is_deleted = 0 AND rowid IN (
    SELECT rowid FROM records WHERE time_ms >= ?1 AND time_ms < ?2
    UNION ALL SELECT rowid FROM records WHERE table_name IN ('settings', 'basal_programs')
    UNION ALL SELECT rowid FROM records
      WHERE table_name IN ('devices', 'basal_events') AND time_ms >= ?3 AND time_ms < ?1
    UNION ALL SELECT (
      SELECT rowid FROM records WHERE table_name = 'basal_events' AND is_deleted = 0 AND time_ms < ?3
      ORDER BY time_ms DESC, rowid DESC LIMIT 1
    )
  ) ORDER BY rowid`;

/** One statement, so that no commit falls between two tables and an alarm waits for one read only. */
async function readLocalPeriod(reader: RecordReader, { start, end }: Period): Promise<RecordSet> {
  const rows = await reader.queryRows<{ table: RecordTable; json: string }>(PERIOD_RECORDS_SQL, [
    start.getTime(),
    end.getTime(),
    start.getTime() - PATCH_LIFETIME_MS,
  ]);
  return groupRecords(
    rows.map(({ table, json }) => ({ table, payload: JSON.parse(json) }) as TableRecord),
  );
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
