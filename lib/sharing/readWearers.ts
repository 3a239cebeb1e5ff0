import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { WearerStatus } from '../api/types';

export const WEARERS_QUERY_KEY = ['wearers', 'status'];

/**
 * Reads the wearers who share with the guardian, and drops the cached reads of any other wearer:
 * no revoke event arrives while the socket is down. A 403 means that nothing is shared.
 */
export async function readWearers(
  api: Pick<ApiClient, 'listWearers'>,
  queryClient: QueryClient,
  signal?: AbortSignal,
): Promise<WearerStatus[]> {
  const wearers = await api.listWearers(signal).catch((error: unknown) => {
    if (hasErrorCode(error, 'forbidden')) return [];
    throw error;
  });
  const retainedKeys = new Set<unknown>([WEARERS_QUERY_KEY[1], ...wearers.map(({ id }) => id)]);
  queryClient.removeQueries({
    queryKey: ['wearers'],
    predicate: ({ queryKey }) => !retainedKeys.has(queryKey[1]),
  });
  return wearers;
}
