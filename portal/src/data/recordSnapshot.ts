import type { ApiClient } from '../../../lib/api/client';
import { fetchAllRecords } from '../../../lib/api/fetchAllRecords';
import { groupRecords, type RecordSet } from '../../../lib/api/recordSet';
import type { TableRecord } from '../../../lib/api/types';
import type { Period } from '../../../lib/stats/period';

export interface RecordSnapshot {
  records: TableRecord[];
  recordSet: RecordSet;
  /** `since` for the changes after this snapshot. */
  cursor: string;
}

interface SnapshotRequest {
  wearerId: string;
  period: Period;
  /** When given, only the changes since it are read. */
  previous?: RecordSnapshot;
  signal?: AbortSignal;
}

export async function fetchRecordSnapshot(
  api: Pick<ApiClient, 'listRecords'>,
  { wearerId, period, previous, signal }: SnapshotRequest,
): Promise<RecordSnapshot> {
  const query = previous
    ? { since: previous.cursor }
    : { startTime: period.start.toISOString(), endTime: period.end.toISOString() };
  const { records, nextCursor } = await fetchAllRecords(api, wearerId, query, signal);
  // The patch's status changes every minute, and no page shows it.
  const changes = records.filter((record) => record.table !== 'devices');
  if (previous && changes.length === 0) return { ...previous, cursor: nextCursor };

  const mergedRecords = previous ? previous.records.concat(changes) : changes;
  return { records: mergedRecords, recordSet: groupRecords(mergedRecords), cursor: nextCursor };
}
