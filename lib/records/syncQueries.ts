import { getRecordTimeMs } from '../api/recordSet';
import type { RecordTable, SyncResult, TableRecord } from '../api/types';
import type { RecordReader, RecordTransaction } from './types';

export interface RecordKey {
  table: RecordTable;
  id: string;
}

export interface PendingRecord {
  record: TableRecord;
  byteCount: number;
}

interface UrgentAlarmRow {
  id: string;
  sourceId: string | null;
  newestReadingId: string | null;
}

// The first term repeats the condition of records_unsynced, which lets SQLite use that index.
const PENDING_ROWS = `records INDEXED BY records_unsynced
  WHERE sync_status <> 'synced' AND sync_status = 'pending'`;

/** Returns the oldest pending records' keys. Settings and programs come first. */
export function listPendingKeys(reader: RecordReader, limit: number): Promise<RecordKey[]> {
  const sql = `SELECT table_name AS "table", id FROM ${PENDING_ROWS} ORDER BY time_ms, rowid LIMIT ?`;
  return reader.queryRows(sql, [limit]);
}

/**
 * Returns the keys of the pending dangers that are open or were raised after `recentAfterMs`,
 * each after its reading. The newest reading joins them, since it may show that a low has ended.
 */
export async function listUrgentKeys(
  reader: RecordReader,
  recentAfterMs: number,
  maxAlarmCount: number,
): Promise<RecordKey[]> {
  const alarms = await reader.queryRows<UrgentAlarmRow>(
    `SELECT id, payload ->> 'sourceId' AS sourceId,
       (SELECT id FROM records WHERE table_name = 'glucose_readings' AND is_deleted = 0
        ORDER BY time_ms DESC LIMIT 1) AS newestReadingId
     FROM ${PENDING_ROWS}
       AND table_name = 'alarms' AND payload ->> 'severity' = 'danger'
       AND (time_ms > ? OR COALESCE(payload ->> 'ackAt', payload ->> 'resolvedAt') IS NULL)
     ORDER BY time_ms DESC LIMIT ?`,
    [recentAfterMs, maxAlarmCount],
  );
  const readingIds = new Set(alarms.flatMap((alarm) => [alarm.sourceId, alarm.newestReadingId]));
  return [
    ...[...readingIds].flatMap((id): RecordKey[] =>
      id ? [{ table: 'glucose_readings', id }] : [],
    ),
    ...alarms.map(({ id }): RecordKey => ({ table: 'alarms', id })),
  ];
}

/** Returns the current payloads of those `keys` that are pending, in the same order. */
export async function readPendingRecords(
  reader: RecordReader,
  keys: readonly RecordKey[],
): Promise<PendingRecord[]> {
  const rows = await reader.queryRows<{ table: RecordTable; json: string; byteCount: number }>(
    `SELECT table_name AS "table", payload AS json, length(CAST(payload AS BLOB)) AS byteCount
     FROM json_each(?) AS requested CROSS JOIN records
       ON table_name = requested.value ->> 'table' AND records.id = requested.value ->> 'id'
     WHERE sync_status = 'pending' ORDER BY requested.key`,
    [JSON.stringify(keys)],
  );
  return rows.map(({ table, json, byteCount }) => ({
    record: { table, payload: JSON.parse(json) } as TableRecord,
    byteCount,
  }));
}

export async function countUnsyncedRecords(reader: RecordReader) {
  const [counts] = await reader.queryRows<{ pendingCount: number; failedCount: number }>(
    `SELECT COUNT(*) FILTER (WHERE sync_status = 'pending') AS pendingCount,
            COUNT(*) FILTER (WHERE sync_status = 'failed') AS failedCount
     FROM records WHERE sync_status <> 'synced'`,
    [],
  );
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

function getRowUpdate(version: number, result: Omit<SyncResult, 'id'>) {
  // This phone is the one writer, so its content goes above what an earlier phone stored.
  if (result.storedVersion) return { status: 'pending', nextVersion: result.storedVersion + 1 };
  if (result.status === 'accepted') return { status: 'synced', nextVersion: version };
  return { status: 'failed', nextVersion: version, error: result.error };
}

/** Stores the result on each sent record, unless the record has changed since it was sent. */
export async function saveSyncResults(
  transaction: RecordTransaction,
  sentRecords: readonly TableRecord[],
  results: readonly Omit<SyncResult, 'id'>[],
): Promise<void> {
  const updates = sentRecords.map(({ table, payload: { id, version } }, index) => {
    const result = results[index];
    if (!result) throw new Error(`results[${index}] is missing for ${sentRecords.length} records`);
    transaction.markTableChanged(table);
    return { table, id, version, ...getRowUpdate(version, result) };
  });
  // Without MATERIALIZED, SQLite scans the table and reads the whole batch again for each row.
  await transaction.run(
    `WITH results AS MATERIALIZED (
       SELECT records.rowid AS record_rowid, sent.value AS result
       FROM json_each(?) AS sent CROSS JOIN records
         ON table_name = sent.value ->> 'table' AND records.id = sent.value ->> 'id'
       WHERE version = sent.value ->> 'version'
     )
     UPDATE records SET
       sync_status = result ->> 'status', sync_error = result ->> 'error',
       version = result ->> 'nextVersion',
       payload = json_set(payload, '$.version', result ->> 'nextVersion')
     FROM results WHERE records.rowid = record_rowid`,
    [JSON.stringify(updates)],
  );
}

/** Stores records from the server as synced. A pending row, or one that is as new, is kept. */
export async function saveRestoredRecords(
  transaction: RecordTransaction,
  records: readonly TableRecord[],
): Promise<void> {
  const rows = records.map((record) => {
    transaction.markTableChanged(record.table);
    return { ...record, timeMs: getRecordTimeMs(record) };
  });
  await transaction.run(
    `INSERT INTO records (table_name, id, time_ms, version, is_deleted, payload, sync_status)
     SELECT value ->> 'table', value ->> '$.payload.id', value ->> 'timeMs',
            value ->> '$.payload.version', value ->> '$.payload.deletedAt' IS NOT NULL,
            value -> 'payload', 'synced'
     FROM json_each(?) WHERE true
     ON CONFLICT (table_name, id) DO UPDATE SET
       time_ms = excluded.time_ms, version = excluded.version, is_deleted = excluded.is_deleted,
       payload = excluded.payload, sync_status = 'synced', sync_error = NULL
     WHERE sync_status <> 'pending' AND excluded.version > version`,
    [JSON.stringify(rows)],
  );
}

/** Removes the local settings row, so that the server's can take its place. */
export function discardSettings(transaction: RecordTransaction): Promise<void> {
  return transaction.run(`DELETE FROM records WHERE table_name = 'settings'`, []);
}
