import { Database, type Statement } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '../../lib/platform/types';

type StepRunner = <Result>(step: () => Promise<Result>) => Promise<Result>;

/** One phone's SQLite file. It keeps its prepared statements, since preparing dominates a run. */
export class PhoneDatabase {
  private readonly database = new Database();
  private readonly statementsBySql = new Map<string, Statement>();

  /** Returns a connection for a new process, each call of which goes through `runStep`. */
  open(runStep: StepRunner): SqlDatabase {
    // A killed process leaves its open transaction uncommitted.
    if (this.database.inTransaction) this.database.exec('ROLLBACK');
    return {
      executeScript: (sql) => runStep(async () => this.database.exec(sql)),
      run: (sql, values) => runStep(async () => void this.prepareStatement(sql).run(values)),
      queryRows: <Row>(sql: string, values: SqlValue[]) =>
        runStep(async () => this.prepareStatement(sql).all(values) as Row[]),
      close: async () => undefined,
    };
  }

  dispose(): void {
    this.statementsBySql.forEach((statement) => statement.finalize());
    this.database.close();
  }

  private prepareStatement(sql: string): Statement {
    const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
    this.statementsBySql.set(sql, statement);
    return statement;
  }
}
