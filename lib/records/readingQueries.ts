import type { GlucoseReading } from '../api/types';
import type { RecordReader } from './types';

const READING_ROWIDS = `SELECT rowid FROM records
  WHERE table_name = 'glucose_readings' AND is_deleted = 0`;
const NEWEST_ROW = 'ORDER BY time_ms DESC, rowid DESC LIMIT 1';

/**
 * Returns the reading that was taken last. Setting the clock back leaves earlier readings in the
 * future, so one of those yields to a past reading that was stored after it.
 */
export async function readLatestReading(
  reader: RecordReader,
  nowMs: number,
): Promise<GlucoseReading | null> {
  const [row] = await reader.queryRows<{ payload: string }>(
    `SELECT payload FROM records WHERE rowid = MAX(
       (${READING_ROWIDS} ${NEWEST_ROW}),
       COALESCE((${READING_ROWIDS} AND time_ms <= ? ${NEWEST_ROW}), 0))`,
    [nowMs],
  );
  return row ? (JSON.parse(row.payload) as GlucoseReading) : null;
}
