import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { invalidateApiQueries } from '../api/invalidateQueries';
import type { RealtimeConnection } from '../api/realtime';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import { SECOND_MS } from '../units/time';
import { getLoginAccountId } from './appState';
import type { AppState } from './types';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;

interface LiveUpdateDependencies {
  adapters: PlatformAdapters;
  queryClient: QueryClient;
  realtime: RealtimeConnection;
  state: StoreApi<AppState>;
}

/** Keeps API reads fresh while the app is open: by the socket, by pushes, and else by polling. */
export function startLiveUpdates(dependencies: LiveUpdateDependencies): Unsubscribe {
  const { adapters, queryClient, realtime, state } = dependencies;
  const { clock, lifecycle } = adapters;
  let cancelPoll: Unsubscribe | undefined;

  function refetchQueries() {
    // A request in flight is kept, or a slow one would never end in data or an error.
    for (const scope of ['wearers', 'shares']) {
      void queryClient.invalidateQueries({ queryKey: [scope] }, { cancelRefetch: false });
    }
  }

  function schedulePoll() {
    cancelPoll = clock.startTimer(() => {
      if (!realtime.state.getState().isConnected) refetchQueries();
      schedulePoll();
    }, POLL_INTERVAL_MS);
  }

  function updateConnection() {
    cancelPoll?.();
    if (!getLoginAccountId(state.getState()) || !lifecycle.isInForeground()) {
      return realtime.disconnect();
    }
    realtime.connect();
    refetchQueries();
    schedulePoll();
  }

  const subscriptions = [
    state.subscribe((next, previous) => {
      const hasLoginChanged = getLoginAccountId(next) !== getLoginAccountId(previous);
      const hasAccountChanged = next.account?.id !== previous.account?.id;
      if (hasAccountChanged || (hasLoginChanged && !next.wearer)) queryClient.clear();
      if (hasLoginChanged || next.isOnline !== previous.isOnline) updateConnection();
    }),
    lifecycle.subscribe(updateConnection),
    adapters.notifications.subscribeToPushes(({ kind }) => {
      const type = kind === 'share_ended' ? 'share_revoked' : 'alerts';
      void invalidateApiQueries(queryClient, { type });
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelPoll?.();
    realtime.disconnect();
  };
}
