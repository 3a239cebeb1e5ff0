import type { ApiClient, RecordQuery } from './client';
import { toTableRecords } from './recordSet';
import type { TableRecord } from './types';

/** Reads every page of `query`. The returned `nextCursor` is `since` for later changes. */
export async function fetchAllRecords(
  api: Pick<ApiClient, 'listRecords'>,
  wearerId: string,
  query: RecordQuery,
  signal?: AbortSignal,
): Promise<{ records: TableRecord[]; nextCursor: string }> {
  let page = await api.listRecords(wearerId, query, signal);
  const pages = [page.records];
  while (page.hasMore) {
    page = await api.listRecords(wearerId, { ...query, since: page.nextCursor }, signal);
    pages.push(page.records);
  }
  return { records: toTableRecords(pages.flat()), nextCursor: page.nextCursor };
}
