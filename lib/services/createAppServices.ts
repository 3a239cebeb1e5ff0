import { createStore } from 'zustand/vanilla';

import { createAccountService } from '../account/accountService';
import { createLoginStore } from '../account/loginStore';
import { createPermissionsService } from '../account/permissionsService';
import { createApiClient } from '../api/client';
import { invalidateApiQueries } from '../api/invalidateQueries';
import { createRealtimeConnection } from '../api/realtime';
import type { PlatformAdapters } from '../platform/types';
import { clearDateFormatters } from '../units/dateFormat';
import { INITIAL_APP_STATE } from './appState';
import { startLiveUpdates } from './liveUpdates';
import { startLoginMaintenance } from './loginMaintenance';
import { createQueryClient } from './queryClient';
import type { AppServices } from './types';
import { createWearerData } from './wearerData';

/** Wires the app's services and opens the stored account. `state.status` reports the result. */
export function createAppServices(adapters: PlatformAdapters): AppServices {
  const { clock, http, logger } = adapters;
  const state = createStore(() => INITIAL_APP_STATE);
  const queryClient = createQueryClient();
  const loginStore = createLoginStore(adapters);
  const permissions = createPermissionsService(
    adapters.permissions,
    () => state.getState().wearer !== null,
  );

  const apiOptions = {
    serverUrl: http.serverUrl,
    fetch: (request: Request) => http.fetch(request),
    startTimer: (callback: () => void, delayMs: number) => clock.startTimer(callback, delayMs),
    getTimeMs: () => clock.getTimeMs(),
    getToken: (): Promise<string | null> => account.getToken(),
    onUnauthorized(token: string) {
      account
        .handleUnauthorized(token)
        .catch((error: unknown) => logger.logError('handling a 401 failed', error));
    },
  };
  const api = createApiClient(apiOptions);
  const createApi = (token: string | null) =>
    createApiClient({ ...apiOptions, getToken: () => token });
  const realtime = createRealtimeConnection({
    ...apiOptions,
    openWebSocket: (url) => http.openWebSocket(url),
    onEvent: (event) => void invalidateApiQueries(queryClient, event),
    onError: (error) => logger.logError('opening the event socket failed', error),
  });

  const accountData = createWearerData({ adapters, api, permissions, queryClient, state });
  const account = createAccountService({ state, accountData, createApi, logger, loginStore });

  const subscriptions = [
    adapters.network.subscribe((isOnline) => state.setState({ isOnline })),
    adapters.lifecycle.subscribe((isInForeground) => {
      if (!isInForeground) return;
      clearDateFormatters();
      permissions
        .refresh()
        .catch((error: unknown) => logger.logError('reading the permissions failed', error));
    }),
    startLiveUpdates({ adapters, queryClient, realtime, state }),
    startLoginMaintenance({
      account,
      adapters,
      api,
      createApi,
      loginStore,
      permissions,
      realtime,
      state,
    }),
  ];
  void account.start();

  return {
    adapters,
    api,
    account,
    realtime,
    permissions,
    queryClient,
    state,
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await accountData.stopServices();
      queryClient.clear();
    },
  };
}
