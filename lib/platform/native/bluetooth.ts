import { State, type BleManager, type Subscription } from 'react-native-ble-plx';

import type { Bluetooth, BluetoothState, Logger } from '../types';
import type { BleManagerProvider } from './bleManagerProvider';
import { openConnection } from './bluetoothConnection';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

export function createBluetooth(provider: BleManagerProvider, logger: Logger): Bluetooth {
  /** Seen by a scan since their last connection attempt, so known to be in range. */
  const scannedAddresses = new Set<string>();
  let stopCurrentScan: (() => void) | null = null;

  function requireManager(): BleManager {
    const manager = provider.getManager();
    if (!manager) throw new Error('the Bluetooth permission is not granted');
    return manager;
  }

  return {
    subscribeToState(listener) {
      let subscription: Subscription | null = null;
      let isSubscribed = true;
      listener(provider.getManager() ? 'unknown' : 'unauthorized');
      void provider.managerCreated.then((manager) => {
        if (!isSubscribed) return;
        subscription = manager.onStateChange((state) => listener(BLUETOOTH_STATES[state]), true);
      });
      return () => {
        isSubscribed = false;
        subscription?.remove();
      };
    },

    scan(serviceUuid, onDevice, onError) {
      // ble-plx runs one scan at a time, and leaks the listener of a scan that another replaces.
      stopCurrentScan?.();
      const stopScan = () => {
        if (stopCurrentScan !== stopScan) return;
        stopCurrentScan = null;
        provider
          .getManager()
          ?.stopDeviceScan()
          .catch((error: unknown) => logger.logError('stopDeviceScan failed', error));
      };
      const startScan = async () =>
        requireManager().startDeviceScan([serviceUuid], null, (error, device) => {
          if (error) onError(error);
          if (!device) return;
          scannedAddresses.add(device.id);
          const name = device.localName ?? device.name;
          onDevice({ hwAddress: device.id, name, rssiDbm: device.rssi });
        });
      stopCurrentScan = stopScan;
      startScan().catch(onError);
      return stopScan;
    },

    async connect(hwAddress, signal) {
      // On Android a direct attempt is quick but ends after 30 s; `autoConnect` waits without limit.
      const autoConnect = !scannedAddresses.delete(hwAddress);
      return openConnection(requireManager(), { hwAddress, autoConnect, signal, logger });
    },
  };
}
