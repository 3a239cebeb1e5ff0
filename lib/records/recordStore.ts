import isDeepEqual from 'fast-deep-equal';

import { getRecordTimeMs } from '../api/recordSet';
import type { RecordOf, RecordTable, TableRecord } from '../api/types';
import { createSerialQueue } from '../platform/serialQueue';
import type { Databases, SqlDatabase } from '../platform/types';
import { migrateDatabase, runInTransaction } from './migrations';
import { createRecordReader } from './recordReader';
import type {
  RecordCommit,
  RecordDraft,
  RecordReader,
  RecordStore,
  RecordTransaction,
} from './types';

const UPSERT_RECORD_SQL = `
  INSERT INTO records (table_name, id, time_ms, version, is_deleted, payload, sync_status)
  VALUES (?, ?, ?, ?, ?, ?, 'pending')
  ON CONFLICT (table_name, id) DO UPDATE SET
    time_ms = excluded.time_ms, version = excluded.version, is_deleted = excluded.is_deleted,
    payload = excluded.payload, sync_status = 'pending', sync_error = NULL`;

/** Each account has its own file, so another account on the phone cannot read or upload it. */
export function getDatabaseName(accountId: string): string {
  return `kindose-${accountId}.db`;
}

function createTransaction(database: SqlDatabase, reader: RecordReader) {
  const commit = { savedRecords: [] as TableRecord[], changedTables: new Set<RecordTable>() };

  const transaction: RecordTransaction = {
    ...reader,
    run: (sql, parameters) => database.run(sql, parameters),
    markTableChanged: (table) => void commit.changedTables.add(table),

    async saveRecord<Table extends RecordTable>(table: Table, draft: RecordDraft<Table>) {
      const stored = await reader.getRecord(table, draft.id);
      const version = (stored?.version ?? 0) + 1;
      const json = JSON.stringify({ ...draft, version });
      const payload = JSON.parse(json) as RecordOf<Table>;
      if (stored && isDeepEqual({ ...stored, version }, payload)) return stored;

      const record = { table, payload } as TableRecord;
      const timeMs = getRecordTimeMs(record);
      const isDeleted = payload.deletedAt ? 1 : 0;
      await database.run(UPSERT_RECORD_SQL, [table, payload.id, timeMs, version, isDeleted, json]);
      commit.savedRecords.push(record);
      commit.changedTables.add(table);
      return payload;
    },

    setLocalState(key, value) {
      if (value === null) return database.run('DELETE FROM local_state WHERE key = ?', [key]);
      const sql = 'INSERT OR REPLACE INTO local_state (key, value) VALUES (?, ?)';
      return database.run(sql, [key, JSON.stringify(value)]);
    },
  };
  return { transaction, commit };
}

export async function openRecordStore(
  databases: Databases,
  accountId: string,
): Promise<RecordStore> {
  const database = await databases.open(getDatabaseName(accountId));
  await migrateDatabase(database);
  const enqueue = createSerialQueue();
  const directReader = createRecordReader(accountId, (sql, parameters) =>
    database.queryRows(sql, parameters),
  );
  const listeners = new Set<(commit: RecordCommit) => void>();

  return {
    ...createRecordReader(accountId, (sql, parameters) =>
      enqueue(() => database.queryRows(sql, parameters)),
    ),

    read: (task) => enqueue(() => task(directReader)),

    async transact(task) {
      const { transaction, commit } = createTransaction(database, directReader);
      const result = await enqueue(() => runInTransaction(database, () => task(transaction)));
      if (commit.changedTables.size > 0) listeners.forEach((listener) => listener(commit));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => enqueue(() => database.close()),
  };
}
