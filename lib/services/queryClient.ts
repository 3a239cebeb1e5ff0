import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import { DEFAULT_QUERY_OPTIONS } from '../api/queryCache';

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
  const queryClient = new QueryClient({ queryCache, defaultOptions: DEFAULT_QUERY_OPTIONS });
  return queryClient;
}
