import type { DefaultOptions, QueryClient } from '@tanstack/react-query';

import { isTransientError } from './apiError';
import type { WearerStatus } from './types';

const MAX_RETRY_COUNT = 1;

export const WEARERS_QUERY_KEY = ['wearers', 'status'];

/** Offline, SQLite still works, and an API call must fail instead of pausing. */
export const DEFAULT_QUERY_OPTIONS: DefaultOptions = {
  queries: {
    networkMode: 'always',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  },
  mutations: { networkMode: 'always' },
};

/** Drops the cached reads of every wearer who is not in `wearers`. */
export function removeUnlistedWearers(queryClient: QueryClient, wearers: WearerStatus[]): void {
  const retainedKeys = new Set<unknown>([WEARERS_QUERY_KEY[1], ...wearers.map(({ id }) => id)]);
  queryClient.removeQueries({
    queryKey: ['wearers'],
    predicate: ({ queryKey }) => !retainedKeys.has(queryKey[1]),
  });
}
