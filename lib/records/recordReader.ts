import type { RecordOf, RecordTable } from '../api/types';
import type { SqlValue } from '../platform/types';
import type { RecordFilter, RecordReader } from './types';

function buildListQuery<Table extends RecordTable>(table: Table, filter: RecordFilter<Table>) {
  const conditions = ['table_name = ?', 'is_deleted = 0', 'time_ms >= ?', 'time_ms < ?'];
  const parameters: SqlValue[] = [
    table,
    filter.startMs ?? Number.MIN_SAFE_INTEGER,
    filter.endMs ?? Number.MAX_SAFE_INTEGER,
  ];
  for (const [field, value] of Object.entries<SqlValue | boolean | undefined>(filter.where ?? {})) {
    conditions.push('json_extract(payload, ?) IS ?');
    parameters.push(`$.${field}`, typeof value === 'boolean' ? Number(value) : (value ?? null));
  }
  const direction = filter.isNewestFirst ? 'DESC' : 'ASC';
  return {
    sql: `SELECT payload FROM records WHERE ${conditions.join(' AND ')}
          ORDER BY time_ms ${direction}, rowid ${direction} LIMIT ?`,
    parameters: [...parameters, filter.limit ?? -1],
  };
}

export function createRecordReader(
  accountId: string,
  queryRows: RecordReader['queryRows'],
): RecordReader {
  async function queryPayloads<Payload>(sql: string, parameters: SqlValue[]): Promise<Payload[]> {
    const rows = await queryRows<{ payload: string }>(sql, parameters);
    return rows.map((row) => JSON.parse(row.payload) as Payload);
  }

  return {
    accountId,
    queryRows,
    async getRecord<Table extends RecordTable>(table: Table, id: string) {
      const sql = 'SELECT payload FROM records WHERE table_name = ? AND id = ?';
      const [record] = await queryPayloads<RecordOf<Table>>(sql, [table, id]);
      return record ?? null;
    },
    listRecords<Table extends RecordTable>(table: Table, filter: RecordFilter<Table> = {}) {
      const { sql, parameters } = buildListQuery(table, filter);
      return queryPayloads<RecordOf<Table>>(sql, parameters);
    },
    async getLocalState(key) {
      const sql = 'SELECT value AS payload FROM local_state WHERE key = ?';
      const [value] = await queryPayloads<unknown>(sql, [key]);
      return value ?? null;
    },
  };
}
