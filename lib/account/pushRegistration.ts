import type { ApiClient } from '../api/client';
import type { NativePushToken, PlatformAdapters } from '../platform/types';
import type { LoginStore } from './loginStore';

interface PushDependencies {
  adapters: Pick<PlatformAdapters, 'notifications' | 'permissions'>;
  api: Pick<ApiClient, 'registerPushToken' | 'removePushToken'>;
  loginStore: LoginStore;
}

/**
 * Registers the push token while notifications are allowed, and removes it otherwise, so that the
 * server reports an unreachable guardian and mails their alerts.
 */
export async function updatePushRegistration(
  { adapters, api, loginStore }: PushDependencies,
  knownToken: NativePushToken | null,
): Promise<void> {
  if ((await adapters.permissions.getStatus('notifications')) !== 'granted') {
    return api.removePushToken();
  }
  const pushToken = knownToken ?? (await adapters.notifications.getPushToken());
  await api.registerPushToken({ ...pushToken, deviceInstallId: await loginStore.getInstallId() });
}
