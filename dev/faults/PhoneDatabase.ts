import { Database, type Statement } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '../../lib/platform/types';

type StepRunner = <Result>(step: () => Promise<Result>) => Promise<Result>;

/** One phone's SQLite file. For speed it keeps statements, and query results until a write. */
export class PhoneDatabase {
  private readonly database = new Database();
  private readonly statementsBySql = new Map<string, Statement>();
  private readonly rowsByQuery = new Map<string, unknown[]>();

  /** Returns a connection for a new process, each call of which goes through `runStep`. */
  open(runStep: StepRunner): SqlDatabase {
    // A killed process leaves its open transaction uncommitted.
    if (this.database.inTransaction) this.executeScript('ROLLBACK');
    return {
      executeScript: (sql) => runStep(async () => this.executeScript(sql)),
      run: (sql, values) => runStep(async () => this.runStatement(sql, values)),
      queryRows: <Row>(sql: string, values: SqlValue[]) =>
        runStep(async () => this.queryRows(sql, values) as Row[]),
      close: async () => undefined,
    };
  }

  dispose(): void {
    this.statementsBySql.forEach((statement) => statement.finalize());
    this.database.close();
  }

  private executeScript(sql: string): void {
    if (sql !== 'BEGIN IMMEDIATE' && sql !== 'COMMIT') this.rowsByQuery.clear();
    this.database.exec(sql);
  }

  private runStatement(sql: string, values: SqlValue[]): void {
    this.rowsByQuery.clear();
    this.prepareStatement(sql).run(values);
  }

  private queryRows(sql: string, values: SqlValue[]): unknown[] {
    const query = sql + JSON.stringify(values);
    const rows = this.rowsByQuery.get(query) ?? this.prepareStatement(sql).all(values);
    this.rowsByQuery.set(query, rows);
    return rows;
  }

  private prepareStatement(sql: string): Statement {
    const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
    this.statementsBySql.set(sql, statement);
    return statement;
  }
}
