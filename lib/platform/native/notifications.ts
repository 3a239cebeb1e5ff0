import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PushData } from '../../api/types';
import { createSerialQueue } from '../serialQueue';
import type {
  Clock,
  LocalNotification,
  Logger,
  NativePushToken,
  Notifications,
  NotificationTap,
} from '../types';
import { getAlertCapabilities, openSystemSettings } from './alertCapabilities';
import { ALARM_SOUND_FILE, CHANNEL_IDS, ensureNotificationChannels } from './notificationChannels';

/** iOS refuses a repeating trigger with a shorter interval. */
const MIN_REPEAT_INTERVAL_SEC = 60;
/** A date trigger that has passed when the OS receives it is refused or dropped. */
const MIN_SCHEDULE_DELAY_MS = 2000;

const pushDataSchema = z.object({
  kind: z.enum(['alarm', 'follow_up', 'no_data', 'data_resumed', 'test', 'share_ended']),
  wearerId: z.string().optional(),
  alertId: z.string().optional(),
}) satisfies z.ZodType<PushData>;
const localDataSchema = z.object({ route: z.string().startsWith('/') });

export function createNotifications(clock: Clock, logger: Logger): Notifications {
  // Keeps a cancellation from overtaking the scheduling that it is meant to undo.
  const enqueue = createSerialQueue();

  // A push can arrive before the app has scheduled anything, and needs its channel.
  enqueue(ensureNotificationChannels).catch((error: unknown) =>
    logger.logError('creating the notification channels failed', error),
  );
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: (notification) =>
      enqueue(async () => {
        // On Android an immediate notification would leave a scheduled one with its id in place.
        await ExpoNotifications.cancelScheduledNotificationAsync(notification.id);
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: notification.id,
          content: createContent(notification),
          trigger: createTrigger(notification, clock.getTimeMs()),
        });
      }),

    cancel: (id) =>
      enqueue(async () => {
        await ExpoNotifications.cancelScheduledNotificationAsync(id);
        await ExpoNotifications.dismissNotificationAsync(id);
      }),

    cancelAll: () =>
      enqueue(async () => {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await ExpoNotifications.dismissAllNotificationsAsync();
      }),

    getPushToken: async () => toNativePushToken(await ExpoNotifications.getDevicePushTokenAsync()),

    subscribeToPushToken(listener) {
      // The event also follows every `getPushToken`, so a listener that calls it would never stop.
      let lastToken: unknown = null;
      const subscription = ExpoNotifications.addPushTokenListener((token) => {
        if (token.data === lastToken) return;
        lastToken = token.data;
        listener(toNativePushToken(token));
      });
      return () => subscription.remove();
    },

    subscribeToPushes(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener(({ request }) => {
        const push = pushDataSchema.safeParse(request.content.data);
        if (push.success) listener(push.data);
      });
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      const handleResponse = (response: ExpoNotifications.NotificationResponse | null) => {
        if (!response) return;
        // Otherwise the next subscriber would take this tap for the one that launched the app.
        ExpoNotifications.clearLastNotificationResponse();
        const tap = parseTap(response.notification.request.content.data);
        if (tap) listener(tap);
      };
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    getAlertCapabilities,
    openSystemSettings,
  };
}

function createContent({
  title,
  body,
  channel,
  route,
}: LocalNotification): ExpoNotifications.NotificationContentInput {
  const isDanger = channel === 'danger';
  return {
    title,
    body,
    data: route ? { route } : {},
    sound: isDanger ? ALARM_SOUND_FILE : 'default',
    interruptionLevel: isDanger ? 'timeSensitive' : 'active',
    priority: isDanger
      ? ExpoNotifications.AndroidNotificationPriority.MAX
      : ExpoNotifications.AndroidNotificationPriority.HIGH,
  };
}

function createTrigger(
  { channel, fireAtMs, repeatIntervalSec }: LocalNotification,
  nowMs: number,
): ExpoNotifications.NotificationTriggerInput {
  const channelId = CHANNEL_IDS[channel];
  const { DATE, TIME_INTERVAL } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (repeatIntervalSec !== undefined) {
    const seconds = Math.max(repeatIntervalSec, MIN_REPEAT_INTERVAL_SEC);
    return { type: TIME_INTERVAL, seconds, repeats: true, channelId };
  }
  if (fireAtMs !== undefined && fireAtMs > nowMs) {
    return { type: DATE, date: Math.max(fireAtMs, nowMs + MIN_SCHEDULE_DELAY_MS), channelId };
  }
  return { channelId };
}

function parseTap(data: unknown): NotificationTap | null {
  const push = pushDataSchema.safeParse(data);
  if (push.success) return { type: 'push', data: push.data };
  const local = localDataSchema.safeParse(data);
  return local.success ? { type: 'local', route: local.data.route } : null;
}

function toNativePushToken({ data }: ExpoNotifications.DevicePushToken): NativePushToken {
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}
