import { useQuery } from '@tanstack/react-query';

import { useServices } from '../hooks/useServices';

/** A wearer's alerts, newest first, with each guardian's delivery state and response. */
export function useAlerts(wearerId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['wearers', wearerId, 'alerts'],
    queryFn: ({ signal }) => api.listAlerts(wearerId, signal),
  });
}
