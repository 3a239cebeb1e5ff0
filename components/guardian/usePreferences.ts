import { useMutation } from '@tanstack/react-query';

import { useServices } from '../hooks/useServices';
import { useLiveQuery } from '../sharing/useLiveQuery';

const QUERY_KEY = ['preferences'];

export function usePreferences() {
  const { api } = useServices();
  return useLiveQuery(QUERY_KEY, () => api.getGuardianPreferences());
}

export function useSavePreferences() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: api.putGuardianPreferences,
    networkMode: 'always',
    // Saves run in the order of the taps.
    scope: { id: 'preferences' },
    onSuccess: async (preferences) => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, preferences);
    },
  });
}
