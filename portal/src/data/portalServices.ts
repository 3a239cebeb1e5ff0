import { QueryCache, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '../../../lib/api/apiError';
import { createApiClient } from '../../../lib/api/client';
import { invalidateApiQueries } from '../../../lib/api/invalidateQueries';
import {
  DEFAULT_QUERY_OPTIONS,
  removeUnlistedWearers,
  WEARERS_QUERY_KEY,
} from '../../../lib/api/queryCache';
import { createRealtimeConnection, type RealtimeOptions } from '../../../lib/api/realtime';
import type { ApiClientOptions } from '../../../lib/api/transport';
import type { WearerStatus } from '../../../lib/api/types';

const TOKEN_KEY = 'kindose.token';

export interface PortalOptions
  extends
    Pick<ApiClientOptions, 'serverUrl' | 'fetch'>,
    Pick<RealtimeOptions, 'openWebSocket' | 'onError'> {
  tokenStorage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
}

export interface LoginState {
  token: string | null;
  /** The server ended the last login, rather than the user. */
  hasExpired: boolean;
}

export type PortalServices = ReturnType<typeof createPortalServices>;

/** Creates a cache that holds a wearer's data only while the server lists them as readable. */
function createQueryClient(): QueryClient {
  function pruneCache() {
    removeUnlistedWearers(
      queryClient,
      queryClient.getQueryData<WearerStatus[]>(WEARERS_QUERY_KEY) ?? [],
    );
  }

  const queryCache = new QueryCache({
    onSuccess(_data, { queryKey }) {
      if (queryKey[1] === 'status') pruneCache();
    },
    onError(error, { queryKey }) {
      if (!hasErrorCode(error, 'forbidden')) return;
      queryClient.setQueryData<WearerStatus[]>(WEARERS_QUERY_KEY, (wearers) =>
        wearers?.filter((wearer) => wearer.id !== queryKey[1]),
      );
      pruneCache();
    },
  });
  const queryClient = new QueryClient({ queryCache, defaultOptions: DEFAULT_QUERY_OPTIONS });
  return queryClient;
}

export function createPortalServices({ tokenStorage, ...options }: PortalOptions) {
  const queryClient = createQueryClient();
  const login = createStore<LoginState>(() => ({
    token: tokenStorage.getItem(TOKEN_KEY),
    hasExpired: false,
  }));
  const connectionOptions = {
    ...options,
    getToken: () => login.getState().token,
    onUnauthorized(refusedToken: string) {
      if (refusedToken === login.getState().token) endLogin(true);
    },
  };
  const api = createApiClient(connectionOptions);
  const realtime = createRealtimeConnection({
    ...connectionOptions,
    onEvent: (event) => invalidateApiQueries(queryClient, event).catch(options.onError),
  });

  function endLogin(hasExpired: boolean) {
    tokenStorage.removeItem(TOKEN_KEY);
    login.setState({ token: null, hasExpired });
    realtime.disconnect();
    queryClient.clear();
  }

  async function signIn(email: string, password: string) {
    const { token } = await api.logIn({ email: email.trim(), password, client: 'portal' });
    tokenStorage.setItem(TOKEN_KEY, token);
    login.setState({ token, hasExpired: false });
    realtime.connect();
  }

  /** Clears the browser at once, so that a slow server never leaves data on the screen. */
  function signOut() {
    const { token } = login.getState();
    endLogin(false);
    createApiClient({ ...options, getToken: () => token })
      .logOut()
      .catch(options.onError);
  }

  if (login.getState().token !== null) realtime.connect();
  return { api, queryClient, realtime, login, signIn, signOut };
}
