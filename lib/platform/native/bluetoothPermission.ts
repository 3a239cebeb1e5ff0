import { PermissionsAndroid, Platform } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';

import type { KeyValueStorage, PermissionStatus } from '../types';
import type { BleManagerProvider } from './bleManagerProvider';

/** Neither system tells "never asked" from "refused" without showing its prompt. */
const WAS_REQUESTED_KEY = 'bluetooth-permission-requested.v1';
const ANDROID_12_API_LEVEL = 31;

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

/** Both methods create the `BleManager` as soon as that shows no unexplained prompt. */
export function createBluetoothPermission(
  provider: BleManagerProvider,
  storage: KeyValueStorage,
): Permission {
  const wasRequested = async () => (await storage.getItem(WAS_REQUESTED_KEY)) !== null;

  async function getStatus(): Promise<PermissionStatus> {
    if (Platform.OS === 'ios') {
      return (await wasRequested()) ? readIosStatus(provider.ensureManager()) : 'undetermined';
    }
    const grants = await Promise.all(
      listAndroidPermissions().map((name) => PermissionsAndroid.check(name)),
    );
    if (grants.includes(false)) return (await wasRequested()) ? 'denied' : 'undetermined';
    provider.ensureManager();
    return 'granted';
  }

  return {
    getStatus,
    async request() {
      if (Platform.OS === 'ios') await readIosStatus(provider.ensureManager());
      else await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
      return getStatus();
    },
  };
}

function listAndroidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [];
}

/** The state stays `Unknown` until the user has answered the prompt. */
function readIosStatus(manager: BleManager): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(state === State.Unauthorized ? 'denied' : 'granted');
    }, true);
  });
}
