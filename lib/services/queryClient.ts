import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '../api/apiError';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    // A query keeps its last data after an error, but a guardian must not keep it after a 403.
    onError(error, { queryKey: [scope, wearerId] }) {
      if (scope !== 'wearers' || !hasErrorCode(error, 'forbidden')) return;
      for (const query of queryCache.findAll({ queryKey: [scope, wearerId] })) {
        query.setState({ data: undefined, status: 'error', error });
      }
      if (wearerId !== 'status') void queryClient.resetQueries({ queryKey: [scope, 'status'] });
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // SQLite works offline, and an API call must fail there instead of pausing.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
