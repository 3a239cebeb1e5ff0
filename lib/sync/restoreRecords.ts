import { z } from 'zod';

import type { ApiClient } from '../api/client';
import { toTableRecords } from '../api/recordSet';
import type { TableRecord } from '../api/types';
import { readSettings } from '../records/settingsQueries';
import { discardSettings, saveRestoredRecords } from '../records/syncQueries';
import type { RecordStore, RecordTransaction } from '../records/types';

const CURSOR_KEY = 'sync.restoreCursor';
const cursorSchema = z.string().nullable();

/**
 * A device that another phone paired is not paired with this one. The change is not uploaded,
 * since the patch may still be delivering and guardians must not be told that it was removed.
 */
function unpairDevice(record: TableRecord): TableRecord {
  if (record.table !== 'devices') return record;
  return { ...record, payload: { ...record.payload, state: 'removed' } };
}

/** Pending settings yield to newer ones, or a change of time zone would bring old doses back. */
async function discardOutdatedSettings(transaction: RecordTransaction, page: TableRecord[]) {
  const changedAt = page.find((record) => record.table === 'settings')?.payload.changedAt;
  if (!changedAt) return;
  const local = await readSettings(transaction);
  if (!local.changedAt || Date.parse(local.changedAt) < Date.parse(changedAt)) {
    await discardSettings(transaction);
  }
}

/** Downloads what the server holds and this phone lacks. After a failure it resumes by page. */
export async function restoreRecords(
  api: Pick<ApiClient, 'listRecords'>,
  records: RecordStore,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const since = cursorSchema.parse(await records.getLocalState(CURSOR_KEY)) ?? undefined;
    const page = await api.listRecords(records.accountId, { since });
    const pageRecords = toTableRecords(page.records).map(unpairDevice);
    await records.transact(async (transaction) => {
      await discardOutdatedSettings(transaction, pageRecords);
      await saveRestoredRecords(transaction, pageRecords);
      await transaction.setLocalState(CURSOR_KEY, page.nextCursor);
    });
    hasMore = page.hasMore;
  }
}
