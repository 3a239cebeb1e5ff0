import type { RecordIdentity } from './codec';

export function isSameRecord(left: RecordIdentity, right: RecordIdentity): boolean {
  return left.sequenceNumber === right.sequenceNumber && left.rawTime === right.rawTime;
}

/**
 * Returns each record once, oldest first. Sequence numbers are compared by their signed 16-bit
 * distance, so 0 follows 65535.
 */
export function orderRecords<Item extends RecordIdentity>(records: readonly Item[]): Item[] {
  const origin = records[0]?.sequenceNumber ?? 0;
  const getDistance = (record: Item) => ((record.sequenceNumber - origin) << 16) >> 16;
  const recordsByIdentity = new Map(
    records.map((record) => [`${record.sequenceNumber} ${record.rawTime}`, record]),
  );
  return [...recordsByIdentity.values()].sort(
    (left, right) => getDistance(left) - getDistance(right),
  );
}
