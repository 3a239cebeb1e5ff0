import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Android fixes a channel's sound and importance at creation, so a change needs a new id. */
export const CHANNEL_IDS = { danger: 'danger-v1', notice: 'notices-v1' } as const;
export const ALARM_SOUND_FILE = 'alarm.wav';
export const ALARM_VIBRATION_PATTERN_MS = [0, 700, 300, 700, 1000];

/** The server's pushes name these channels too. Creating one again changes nothing. */
export async function ensureNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.danger, {
    name: 'Danger alarms',
    description: 'Low or high glucose, and insulin that has stopped.',
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE,
    // Alarm usage follows the alarm volume, so it sounds when the ringer is silent.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.notice, {
    name: 'Reminders and notices',
    description: 'Patch changes, a lost connection and sharing.',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}
