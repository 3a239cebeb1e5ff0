import * as Contacts from 'expo-contacts';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PermissionName, Permissions, PermissionStatus } from '../types';
import type { Permission } from './bluetoothPermission';
import { ensureNotificationChannels } from './notificationChannels';

type RequestResponse = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/**
 * `undetermined` means that a request would show a prompt. Expo's own `status` cannot say so:
 * Android 13 reports notifications as denied before the first prompt.
 */
function createExpoPermission(get: RequestResponse, request: RequestResponse): Permission {
  return {
    async getStatus(): Promise<PermissionStatus> {
      const { granted, canAskAgain } = await get();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    request: async () => ((await request()).granted ? 'granted' : 'denied'),
  };
}

async function requestNotifications() {
  // Android shows its prompt only to an app that has a channel.
  await ensureNotificationChannels();
  return Notifications.requestPermissionsAsync();
}

export function createPermissions(bluetooth: Permission): Permissions {
  const permissions: Record<PermissionName, Permission> = {
    bluetooth,
    notifications: createExpoPermission(Notifications.getPermissionsAsync, requestNotifications),
    location: createExpoPermission(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),
    contacts: createExpoPermission(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync),
  };
  return {
    getStatus: (name) => permissions[name].getStatus(),
    request: (name) => permissions[name].request(),
    openAppSettings: () => openSettings(),
  };
}
