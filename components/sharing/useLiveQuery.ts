import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { useServices } from '../hooks/useServices';

export const DISCONNECTED_POLL_INTERVAL_MS = 10 * SECOND_MS;
/** An open socket can still miss an event, when the server's Redis is down. */
const CONNECTED_POLL_INTERVAL_MS = MINUTE_MS;

/** An API read that realtime events invalidate, and that polls while the socket is down. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  read: (signal: AbortSignal) => Promise<Data>,
) {
  const isConnected = useStore(useServices().realtime.state, (state) => state.isConnected);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => read(signal),
    refetchInterval: isConnected ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS,
    // The next poll is the retry, so a failure shows at once.
    retry: false,
    networkMode: 'always',
  });
}
