import { useMutation, useQuery } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../../lib/services/liveUpdates';
import { useServices } from '../hooks/useServices';

const QUERY_KEY = ['preferences'];

export function usePreferences() {
  const { api } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.getGuardianPreferences(),
    retry: false,
    refetchInterval: ({ state }) => state.status === 'error' && POLL_INTERVAL_MS,
  });
}

export function useSavePreferences() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: api.putGuardianPreferences,
    // Saves run in the order of the taps.
    scope: { id: 'preferences' },
    onSuccess: async (preferences) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, preferences);
    },
  });
}
