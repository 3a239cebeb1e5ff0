import type { RecordOf, RecordTable, TableRecord } from '../api/types';
import type { SqlValue, Unsubscribe } from '../platform/types';

export type SyncStatus = 'pending' | 'synced' | 'failed';

/** A record to save. The store assigns `version`. */
export type RecordDraft<Table extends RecordTable> = Omit<RecordOf<Table>, 'version'>;

export type StoredRecord = TableRecord & { syncStatus: SyncStatus; syncError: string | null };

export interface RecordFilter<Table extends RecordTable> {
  /** Inclusive bound on the record's time (see `getRecordTimeMs`). */
  startMs?: number;
  /** Exclusive bound on the record's time. */
  endMs?: number;
  /** Payload fields that must equal these values. */
  where?: Partial<Record<keyof RecordOf<Table>, SqlValue | boolean>>;
  /** Oldest first unless true. Records of equal time keep their insertion order. */
  isNewestFirst?: boolean;
  limit?: number;
}

export interface RecordReader {
  readonly accountId: string;
  /** Returns the record, also when it is a tombstone. */
  getRecord<Table extends RecordTable>(table: Table, id: string): Promise<RecordOf<Table> | null>;
  /** Returns undeleted records. */
  listRecords<Table extends RecordTable>(
    table: Table,
    filter?: RecordFilter<Table>,
  ): Promise<RecordOf<Table>[]>;
  /** Returns JSON that `setLocalState` stored, or null. The caller validates its shape. */
  getLocalState(key: string): Promise<unknown>;
  /** For the query modules of lib/records. */
  queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface RecordTransaction extends RecordReader {
  /**
   * Writes the record with the next version and marks it pending. A draft that equals the stored
   * record changes nothing. To delete, save it with `deletedAt`.
   */
  saveRecord<Table extends RecordTable>(
    table: Table,
    draft: RecordDraft<Table>,
  ): Promise<RecordOf<Table>>;
  /** Stores JSON that stays on this phone, such as a device's cursor. Null removes the key. */
  setLocalState(key: string, value: unknown): Promise<void>;
  /** For the query modules of lib/records. */
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Adds `table` to the commit's `changedTables`, after a write through `run`. */
  markTableChanged(table: RecordTable): void;
}

export interface RecordCommit {
  /** What `saveRecord` wrote, in order. */
  savedRecords: TableRecord[];
  changedTables: ReadonlySet<RecordTable>;
}

/**
 * One account's database. All access is serialised, so code inside `transact` must use the
 * transaction that it is given: awaiting the store there deadlocks.
 */
export interface RecordStore extends RecordReader {
  /** Runs several reads with no other access between them. `task` must use the given reader. */
  read<Result>(task: (reader: RecordReader) => Promise<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<Result>(task: (transaction: RecordTransaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed a table. */
  subscribe(listener: (commit: RecordCommit) => void): Unsubscribe;
  close(): Promise<void>;
}
