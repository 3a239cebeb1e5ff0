import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases, SqlValue } from '../types';

/** A dose is stored before it is sent, so a commit must survive a power loss. */
const DURABILITY_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;';

export const sqliteDatabases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync(DURABILITY_PRAGMAS);
    return {
      executeScript: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
      queryRows: <Row>(sql: string, parameters: SqlValue[]) =>
        database.getAllAsync<Row>(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
