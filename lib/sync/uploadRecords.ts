import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { SyncResult, TableRecord } from '../api/types';
import { readPendingRecords, saveSyncResults, type RecordKey } from '../records/syncQueries';
import type { RecordStore } from '../records/types';

/** Leaves room for the envelopes within the server's 1 MB. */
const MAX_PAYLOAD_BYTES = 900_000;

type SyncApi = Pick<ApiClient, 'syncRecords'>;

function isContentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.code === 'invalid_request' || error.status === 413);
}

/** When the server refuses a request for its content, bisects it to find the record at fault. */
async function requestSyncResults(
  api: SyncApi,
  batch: TableRecord[],
  signal: AbortSignal,
): Promise<Omit<SyncResult, 'id'>[]> {
  try {
    return await api.syncRecords(batch, signal);
  } catch (error) {
    if (!isContentRefusal(error) || batch.length === 0) throw error;
    if (batch.length === 1) return [{ status: 'rejected', error: error.message }];
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await requestSyncResults(api, batch.slice(0, middleIndex), signal)),
      ...(await requestSyncResults(api, batch.slice(middleIndex), signal)),
    ];
  }
}

/** Uploads as many of `keys` as fit one request, and stores their results. */
export async function uploadRecords(
  api: SyncApi,
  records: RecordStore,
  keys: readonly RecordKey[],
  signal: AbortSignal,
): Promise<void> {
  const batch: TableRecord[] = [];
  let totalByteCount = 0;
  for (const { record, byteCount } of await readPendingRecords(records, keys)) {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_PAYLOAD_BYTES && batch.length > 0) break;
    batch.push(record);
  }
  const results = await requestSyncResults(api, batch, signal);
  await records.transact((transaction) => saveSyncResults(transaction, batch, results));
}
