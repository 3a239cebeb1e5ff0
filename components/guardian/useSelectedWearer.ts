import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { WEARERS_QUERY_KEY } from '../../lib/api/queryCache';
import type { GlucoseUnit, WearerStatus } from '../../lib/api/types';
import { readWearers } from '../../lib/sharing/readWearers';
import { MINUTE_MS } from '../../lib/units/time';
import { useServices } from '../hooks/useServices';
import { usePreferences } from './usePreferences';

export interface WearerSelection {
  query: UseQueryResult<WearerStatus[]>;
  /** Undefined until the wearers and the unit have loaded; empty without an active share. */
  wearers: WearerStatus[] | undefined;
  wearer: WearerStatus | null;
  /** The guardian's own unit, whatever the wearer uses. */
  unit: GlucoseUnit;
}

const useSelectedWearerId = create<string | null>(() => null);

export function selectWearer(wearerId: string): void {
  useSelectedWearerId.setState(wearerId, true);
}

/** For a guardian's screens. Home, History and Trends share one selection. */
export function useSelectedWearer(): WearerSelection {
  const { api, queryClient } = useServices();
  const query = useQuery({
    queryKey: WEARERS_QUERY_KEY,
    queryFn: ({ signal }) => readWearers(api, queryClient, signal),
    // An open socket can still miss an event, when the server's Redis is down.
    refetchInterval: MINUTE_MS,
  });
  const preferences = usePreferences();
  const selectedId = useSelectedWearerId();

  // A failed read of the unit must not hide a danger, so only its first attempt is awaited.
  const wearers = preferences.isFetched ? query.data : undefined;
  return {
    query,
    wearers,
    wearer: wearers?.find(({ id }) => id === selectedId) ?? wearers?.[0] ?? null,
    unit: preferences.data?.unit ?? 'mgdl',
  };
}
