import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { PlatformAdapters } from '../types';
import { createAlarmSound } from './alarmSound';
import { createBackgroundService } from './backgroundService';
import { createBleManagerProvider } from './bleManagerProvider';
import { createBluetooth } from './bluetooth';
import { createBluetoothPermission } from './bluetoothPermission';
import { systemClock } from './clock';
import { systemContacts } from './contacts';
import { sqliteDatabases } from './databases';
import { deleteExportedFiles, systemFileSharing } from './fileSharing';
import { createHttp } from './http';
import { appLifecycle } from './lifecycle';
import { consoleLogger as logger } from './logger';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { secureStorage } from './secureStorage';
import { SystemDatePicker } from './SystemDatePicker';

const buildConfigSchema = z.object({ serverUrl: z.string().startsWith('https://') });

/** Call once, outside React: iOS may launch the app for a Bluetooth event and render nothing. */
export function createNativeAdapters(): PlatformAdapters {
  const { serverUrl } = buildConfigSchema.parse(Constants.expoConfig?.extra);
  const bleManagerProvider = createBleManagerProvider();
  const bluetoothPermission = createBluetoothPermission(bleManagerProvider, AsyncStorage);
  const canUseBluetooth = async () => (await bluetoothPermission.getStatus()) === 'granted';

  // Reading the permission creates the BleManager, which state restoration needs at launch.
  canUseBluetooth()
    .then(deleteExportedFiles)
    .catch((error: unknown) => logger.logError('preparing the adapters failed', error));

  return {
    alarmSound: createAlarmSound(),
    backgroundService: createBackgroundService(appLifecycle, canUseBluetooth),
    bluetooth: createBluetooth(bleManagerProvider, logger),
    clock: systemClock,
    contacts: systemContacts,
    createUuid: randomUUID,
    databases: sqliteDatabases,
    DatePicker: SystemDatePicker,
    fileSharing: systemFileSharing,
    http: createHttp(serverUrl),
    keyValueStorage: AsyncStorage,
    lifecycle: appLifecycle,
    logger,
    network: createNetwork(logger),
    notifications: createNotifications(systemClock, logger),
    permissions: createPermissions(bluetoothPermission),
    secureStorage,
  };
}
