import { Database } from 'node-sqlite3-wasm';

import type { Databases, SqlDatabase, SqlValue } from '../../lib/platform/types';

/** Real SQLite in memory, for Node. A database outlives `close`, as a file would. */
export class FakeDatabases implements Databases {
  private readonly databases = new Map<string, Database>();

  async open(name: string): Promise<SqlDatabase> {
    const database = this.databases.get(name) ?? new Database();
    this.databases.set(name, database);
    // A killed process leaves its open transaction uncommitted.
    if (database.inTransaction) database.exec('ROLLBACK');
    return {
      executeScript: async (sql) => database.exec(sql),
      run: async (sql, parameters) => void database.run(sql, parameters),
      queryRows: async <Row>(sql: string, parameters: SqlValue[]) =>
        database.all(sql, parameters) as Row[],
      close: async () => undefined,
    };
  }

  async delete(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }

  listNames(): string[] {
    return [...this.databases.keys()];
  }
}
