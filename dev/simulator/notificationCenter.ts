import { createStore } from 'zustand/vanilla';

import type { NotificationTap } from '../../lib/platform/types';
import type { AppServices } from '../../lib/services/types';
import type { DevServer } from './devServer';
import { canReachServer } from './simulatedIo';
import type { SimulatedPhone } from './simulatedPhone';

export interface ReceivedNotification {
  source: 'push' | 'local';
  title: string;
  body: string;
  receivedAtMs: number;
  tap: NotificationTap | null;
}

export type NotificationCenter = ReturnType<typeof startNotificationCenter>;

const POLL_INTERVAL_MS = 700;

/** Collects the phone's notifications, and relays pushes from the server's fake gateway to the app. */
export function startNotificationCenter(
  { adapters: { notifications, clock } }: SimulatedPhone,
  services: AppServices,
  devServer: DevServer,
) {
  const store = createStore(() => ({ received: [] as ReceivedNotification[] }));
  const addNotification = (notification: Omit<ReceivedNotification, 'receivedAtMs'>) =>
    store.setState(({ received }) => ({
      received: [...received, { ...notification, receivedAtMs: clock.getTimeMs() }],
    }));

  let localCount = 0;
  notifications.changes.subscribe(() => {
    for (const { notification } of notifications.shownHistory.slice(localCount)) {
      const { title, body, route } = notification;
      addNotification({
        source: 'local',
        title,
        body,
        tap: route ? { type: 'local', route } : null,
      });
    }
    localCount = notifications.shownHistory.length;
  });

  // Pushes that were sent before this phone had the account went elsewhere.
  let signedInAtMs = Date.now();
  services.state.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) signedInAtMs = Date.now();
  });
  const relayedKeys = new Set<string>();

  async function relayPushes() {
    const { account } = services.state.getState();
    if (!account || !canReachServer()) return;
    for (const push of await devServer.listPushes(account.id)) {
      const key = JSON.stringify(push);
      if (Date.parse(push.sentAt) < signedInAtMs || relayedKeys.has(key)) continue;
      relayedKeys.add(key);
      const { title, body, data } = push;
      addNotification({ source: 'push', title, body, tap: { type: 'push', data } });
      notifications.receivePush(data);
    }
  }

  function pollPushes() {
    relayPushes()
      .catch((error: unknown) => console.info('The dev server gave no pushes:', error))
      .finally(() => setTimeout(pollPushes, POLL_INTERVAL_MS));
  }
  pollPushes();

  return store;
}
