import { useServices } from '../hooks/useServices';
import { useLiveQuery } from './useLiveQuery';

/** A wearer's alerts, newest first, with each guardian's delivery state and response. */
export function useAlerts(wearerId: string) {
  const { api } = useServices();
  return useLiveQuery(['wearers', wearerId, 'alerts'], (signal) =>
    api.listAlerts(wearerId, signal),
  );
}
