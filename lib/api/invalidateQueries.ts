import type { QueryClient } from '@tanstack/react-query';

import { WEARERS_QUERY_KEY } from './queryCache';
import type { InvalidationEvent } from './types';

/** Refetches the API reads that `event` makes stale. A revoke also drops their cached data. */
export async function invalidateApiQueries(
  queryClient: QueryClient,
  event: InvalidationEvent,
): Promise<void> {
  const isWearerEvent = event.type === 'records' || event.type === 'alerts';
  const queryKeys =
    isWearerEvent && event.wearerId
      ? [WEARERS_QUERY_KEY, ['wearers', event.wearerId]]
      : [['wearers'], ['shares']];

  await Promise.all(
    queryKeys.map(async (queryKey) => {
      if (event.type === 'share_revoked') return queryClient.resetQueries({ queryKey });
      // Invalidation alone would keep a first load that started before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
