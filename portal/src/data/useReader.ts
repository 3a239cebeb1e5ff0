import { useQuery } from '@tanstack/react-query';

import { WEARERS_QUERY_KEY } from '../../../lib/api/queryCache';
import { usePollIntervalMs, usePortal } from './usePortal';

/** Loads who is signed in, whom they may read and, for a guardian, their own unit. */
export function useReader() {
  const { api } = usePortal();
  const profile = useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const account = await api.getAccount();
      const preferences = account.role === 'guardian' ? await api.getGuardianPreferences() : null;
      return { account, guardianUnit: preferences?.unit ?? null };
    },
  });
  const wearers = useQuery({
    queryKey: WEARERS_QUERY_KEY,
    queryFn: ({ signal }) => api.listWearers(signal),
    refetchInterval: usePollIntervalMs(),
  });

  return {
    account: profile.data?.account,
    guardianUnit: profile.data?.guardianUnit ?? null,
    wearers: wearers.data,
    loadedAtMs: wearers.dataUpdatedAt,
    error: profile.error ?? wearers.error,
    refetch: () => Promise.all([profile.refetch(), wearers.refetch()]),
  };
}
