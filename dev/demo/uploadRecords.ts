import type { ApiClient } from '../../lib/api/client';
import type { TableRecord } from '../../lib/api/types';
import { MAX_BATCH_SIZE } from '../../lib/sync/syncQueue';

/** Uploads through /sync with a wearer's phone login. Throws when a record is rejected. */
export async function uploadRecords(api: ApiClient, records: TableRecord[]): Promise<void> {
  for (let index = 0; index < records.length; index += MAX_BATCH_SIZE) {
    const results = await api.syncRecords(records.slice(index, index + MAX_BATCH_SIZE));
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw new Error(`record ${rejection.id} was rejected: ${rejection.error}`);
  }
}
