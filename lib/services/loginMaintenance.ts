import type { StoreApi } from 'zustand/vanilla';

import type { AccountController } from '../account/accountService';
import type { LoginStore } from '../account/loginStore';
import { updatePushRegistration } from '../account/pushRegistration';
import type { PermissionsService } from '../account/types';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { RealtimeConnection } from '../api/realtime';
import type { NativePushToken, PlatformAdapters, Unsubscribe } from '../platform/types';
import { createRetryLoop } from '../sync/retryLoop';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import { getLoginAccountId } from './appState';
import type { AppState } from './types';

export const RENEWAL_INTERVAL_MS = 12 * HOUR_MS;

interface MaintenanceDependencies {
  account: AccountController;
  adapters: PlatformAdapters;
  api: ApiClient;
  createApi(token: string): ApiClient;
  loginStore: LoginStore;
  permissions: PermissionsService;
  realtime: RealtimeConnection;
  state: StoreApi<AppState>;
}

/** Keeps the server's view of this install current: its login, push token and any sign-out. */
export function startLoginMaintenance(dependencies: MaintenanceDependencies): Unsubscribe {
  const { account, adapters, createApi, loginStore, permissions, realtime, state } = dependencies;
  const { clock } = adapters;
  let pushToken: NativePushToken | null = null;
  let cancelRenewalTimer: Unsubscribe | undefined;

  async function sendPendingLogout() {
    const token = await loginStore.readLogoutToken();
    if (token === null) return;
    try {
      await createApi(token).logOut();
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    if (token === (await loginStore.readLogoutToken())) await loginStore.removeLogoutToken();
  }

  async function renewLogin() {
    if (!getLoginAccountId(state.getState())) return;
    cancelRenewalTimer?.();
    cancelRenewalTimer = clock.startTimer(renewalLoop.requestRun, RENEWAL_INTERVAL_MS);
    await account.renewToken();
  }

  async function updatePushToken() {
    if (getLoginAccountId(state.getState())) await updatePushRegistration(dependencies, pushToken);
  }

  const createLoop = (runTask: () => Promise<void>, failureMessage: string) =>
    createRetryLoop({
      clock,
      maxBackoffMs: 5 * MINUTE_MS,
      runTask,
      onError(error) {
        if (!(error instanceof ApiError)) adapters.logger.logError(failureMessage, error);
      },
    });
  const renewalLoop = createLoop(renewLogin, 'renewing the token failed');
  const pushLoop = createLoop(updatePushToken, 'updating the push token failed');
  const logoutLoop = createLoop(sendPendingLogout, 'ending a login failed');
  const loops = [renewalLoop, pushLoop, logoutLoop];
  const retryRequests = () => [pushLoop, logoutLoop].forEach((loop) => void loop.restart());

  const subscriptions = [
    state.subscribe((next, previous) => {
      if (getLoginAccountId(next) !== getLoginAccountId(previous)) {
        loops.forEach((loop) => void loop.restart());
      }
    }),
    // A renewal also settles a deletion request whose answer was lost.
    realtime.state.subscribe(({ isConnected }, previous) => {
      if (isConnected && !previous.isConnected) void renewalLoop.restart();
    }),
    permissions.state.subscribe(({ statuses }, previous) => {
      if (statuses.notifications !== previous.statuses.notifications) void pushLoop.restart();
    }),
    // Asking the system for its token can fire this listener, so the reported one is kept.
    adapters.notifications.subscribeToPushToken((token) => {
      pushToken = token;
      pushLoop.requestRun();
    }),
    adapters.network.subscribe((isOnline) => isOnline && retryRequests()),
    adapters.lifecycle.subscribe((isInForeground) => isInForeground && retryRequests()),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelRenewalTimer?.();
    loops.forEach((loop) => void loop.stop());
  };
}
