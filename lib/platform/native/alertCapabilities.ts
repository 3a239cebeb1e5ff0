import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertCapabilities, Notifications } from '../types';
import { CHANNEL_IDS, ensureNotificationChannels } from './notificationChannels';

export async function getAlertCapabilities(): Promise<AlertCapabilities> {
  const isLowPowerMode = await isLowPowerModeEnabledAsync();
  const permission = await ExpoNotifications.getPermissionsAsync();
  if (Platform.OS === 'ios') {
    return {
      isSoundEnabled: permission.granted && permission.ios?.allowsSound === true,
      // iOS hides whether a Focus lets time-sensitive notifications through.
      canBypassDoNotDisturb: null,
      isBatteryUnrestricted: null,
      isLowPowerMode,
    };
  }

  await ensureNotificationChannels();
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_IDS.danger);
  // Android 7 has no channels, so there the permission alone decides.
  const isChannelAudible =
    !channel ||
    (channel.sound !== null && channel.importance >= ExpoNotifications.AndroidImportance.DEFAULT);
  return {
    isSoundEnabled: permission.granted && isChannelAudible,
    canBypassDoNotDisturb: channel?.bypassDnd ?? null,
    isBatteryUnrestricted: !(await isBatteryOptimizationEnabledAsync()),
    isLowPowerMode,
  };
}

export const openSystemSettings: Notifications['openSystemSettings'] = async (page) => {
  if (Platform.OS === 'ios') return openSettings();
  const appExtra = { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package };
  switch (page) {
    case 'notifications':
      await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: appExtra });
      return;
    case 'do_not_disturb':
      // The channel's page has the "Override Do Not Disturb" switch.
      await startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
        extra: { ...appExtra, 'android.provider.extra.CHANNEL_ID': CHANNEL_IDS.danger },
      });
      return;
    case 'battery':
      await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  }
};
