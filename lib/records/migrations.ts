import type { SqlDatabase } from '../platform/types';

/** Index + 1 is the schema version. A released entry never changes; append a new one. */
const MIGRATIONS = [
  `CREATE TABLE records (
     table_name  TEXT    NOT NULL,
     id          TEXT    NOT NULL,
     time_ms     INTEGER NOT NULL,
     version     INTEGER NOT NULL,
     is_deleted  INTEGER NOT NULL,
     payload     TEXT    NOT NULL,
     sync_status TEXT    NOT NULL CHECK (sync_status IN ('pending', 'synced', 'failed')),
     sync_error  TEXT,
     UNIQUE (table_name, id)
   );
   CREATE INDEX records_by_table_time ON records (table_name, time_ms);
   CREATE INDEX records_by_time ON records (time_ms);
   CREATE INDEX records_unsynced ON records (sync_status) WHERE sync_status <> 'synced';
   CREATE TABLE local_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export async function runInTransaction<Result>(
  database: SqlDatabase,
  task: () => Promise<Result>,
): Promise<Result> {
  await database.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await database.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`database version ${storedVersion} exceeds supported ${migrations.length}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(database, () =>
      database.executeScript(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
