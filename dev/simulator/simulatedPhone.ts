import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { systemFileSharing } from '../../lib/platform/native/fileSharing';
import { consoleLogger } from '../../lib/platform/native/logger';
import { SystemDatePicker } from '../../lib/platform/native/SystemDatePicker';
import type { PlatformAdapters } from '../../lib/platform/types';
import { FakeBluetooth } from '../fakes/FakeBluetooth';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { FakePermissions } from '../fakes/FakePermissions';
import { FakeStartable } from '../fakes/FakeStartable';
import { browserFileSharing } from './browserFileSharing';
import { OperationTracker } from './OperationTracker';
import { SimulatedClock } from './SimulatedClock';
import { SimulatedDevices } from './SimulatedDevices';
import { createSimulatedDatabases, createSimulatedHttp } from './simulatedIo';
import { simulatorSettings, type SimulatorSettings } from './simulatorSettings';

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

export const IS_BROWSER = Platform.OS === 'web';

/**
 * The dev server runs on the machine that serves the bundle, one port lower. A build setting would
 * go stale in Metro's cache, which development and the tests share.
 */
function getServerUrl(): string {
  const { hostname, port } = new URL(
    IS_BROWSER ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  return `http://${hostname}:${Number(port) - 1}`;
}

/** Returns the adapters of the dev entry, and the simulated world around them. */
export function createSimulatedPhone() {
  const initialSettings = simulatorSettings.getState();
  const tracker = new OperationTracker();
  const simulatedClock = new SimulatedClock(simulatorSettings);
  const bluetooth = new FakeBluetooth();
  const lifecycle = new FakeLifecycle();
  const network = new FakeNetwork();
  const notifications = new FakeNotifications(simulatedClock.phoneClock);
  const permissions = new FakePermissions(initialSettings.permissions);

  function applySettings(settings: SimulatorSettings) {
    const radioState = settings.isBluetoothOn ? 'on' : 'off';
    bluetooth.setState(settings.permissions.bluetooth === 'denied' ? 'unauthorized' : radioState);
    if (network.isOnline !== settings.isOnline) network.setOnline(settings.isOnline);
    notifications.alertCapabilities = settings.alertCapabilities;
  }
  applySettings(initialSettings);
  simulatorSettings.subscribe(applySettings);

  permissions.changes.subscribe(() =>
    simulatorSettings.setState({ permissions: permissions.statuses }),
  );
  notifications.pushToken = { token: randomUUID(), platform: 'ios' };
  // The OS keeps scheduled notifications when the app restarts.
  initialSettings.scheduledNotifications.forEach((item) => void notifications.schedule(item));
  notifications.changes.subscribe(() =>
    simulatorSettings.setState({ scheduledNotifications: notifications.listScheduled() }),
  );

  const adapters = {
    alarmSound: new FakeStartable(),
    backgroundService: new FakeStartable(),
    bluetooth,
    clock: simulatedClock.phoneClock,
    contacts: { pickContact: async () => simulatorSettings.getState().pickedContact },
    createUuid: () => randomUUID(),
    databases: createSimulatedDatabases(tracker),
    DatePicker: IS_BROWSER ? FakeDatePicker : SystemDatePicker,
    fileSharing: IS_BROWSER ? browserFileSharing : systemFileSharing,
    http: createSimulatedHttp(getServerUrl(), tracker),
    keyValueStorage: AsyncStorage,
    lifecycle,
    logger: consoleLogger,
    network,
    notifications,
    permissions,
    secureStorage: AsyncStorage,
  } satisfies PlatformAdapters;

  return {
    adapters,
    tracker,
    simulatedClock,
    devices: new SimulatedDevices(simulatedClock, bluetooth),
  };
}
