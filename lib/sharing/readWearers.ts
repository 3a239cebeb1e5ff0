import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import type { ApiClient } from '../api/client';
import { removeUnlistedWearers } from '../api/queryCache';
import type { WearerStatus } from '../api/types';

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
  removeUnlistedWearers(queryClient, wearers);
  return wearers;
}
