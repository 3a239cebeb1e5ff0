import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleErrorCode,
  State,
  type BleError,
  type BleManager,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';

import type { BluetoothConnection, CharacteristicId, Logger } from '../types';

/** Android only; iOS negotiates by itself. 247 fills one link-layer packet. */
const REQUESTED_MTU = 247;
const MINIMUM_MTU = 23;

const ALREADY_CLOSED_CODES = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.OperationCancelled,
  BleErrorCode.BluetoothPoweredOff,
];

interface ConnectionOptions {
  hwAddress: string;
  autoConnect: boolean;
  signal: AbortSignal;
  logger: Logger;
}

function toKey({ serviceUuid, characteristicUuid }: CharacteristicId): string {
  return `${serviceUuid}/${characteristicUuid}`.toLowerCase();
}

function isAlreadyClosedError(error: unknown): boolean {
  return ALREADY_CLOSED_CODES.includes((error as BleError).errorCode);
}

async function listCharacteristicKeys(device: Device): Promise<string[]> {
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return characteristics
    .flat()
    .map(({ serviceUUID, uuid }) => toKey({ serviceUuid: serviceUUID, characteristicUuid: uuid }));
}

/** Connects and discovers the device's characteristics. A failed attempt leaves no native link. */
export async function openConnection(
  manager: BleManager,
  { hwAddress, autoConnect, signal, logger }: ConnectionOptions,
): Promise<BluetoothConnection> {
  if (signal.aborted) throw new Error('the connection attempt was aborted');

  const subscriptions: Subscription[] = [];
  let isOpen = true;
  let resolveClosed: () => void;
  const closed = new Promise<void>((resolve) => (resolveClosed = resolve));

  function markClosed() {
    isOpen = false;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    resolveClosed();
  }

  async function cancelNativeConnection() {
    await manager.cancelDeviceConnection(hwAddress).catch((error: unknown) => {
      if (!isAlreadyClosedError(error)) logger.logError('cancelDeviceConnection failed', error);
    });
  }

  async function disconnect() {
    if (!isOpen) return;
    isOpen = false;
    await cancelNativeConnection();
    markClosed();
  }

  async function connectAndDiscover() {
    const device = await manager.connectToDevice(hwAddress, {
      autoConnect,
      requestMTU: REQUESTED_MTU,
    });
    if (!isOpen) {
      // The cancellation came before the native attempt had started.
      await cancelNativeConnection();
      throw new Error('the connection attempt was aborted');
    }
    // Subscribed only now, since on Android `connectToDevice` first ends any earlier link.
    subscriptions.push(manager.onDeviceDisconnected(hwAddress, markClosed));
    const discoveredDevice = await device.discoverAllServicesAndCharacteristics();
    return { device: discoveredDevice, keys: await listCharacteristicKeys(discoveredDevice) };
  }

  // iOS reports no disconnection when Bluetooth is switched off.
  subscriptions.push(
    manager.onStateChange((state) => state !== State.PoweredOn && void disconnect()),
  );
  signal.addEventListener('abort', disconnect);
  const { device, keys } = await Promise.race([
    connectAndDiscover(),
    closed.then(() => Promise.reject(new Error('the connection ended before it was ready'))),
  ])
    .catch(async (error: unknown) => {
      await disconnect();
      throw error;
    })
    .finally(() => signal.removeEventListener('abort', disconnect));

  function assertOpen() {
    // ble-plx addresses a device, not a link, so a late call could reach the next connection.
    if (!isOpen) throw new Error('the connection is closed');
  }

  return {
    mtu: Math.max(device.mtu, MINIMUM_MTU),
    closed,
    disconnect,
    hasCharacteristic: (characteristic) => keys.includes(toKey(characteristic)),

    async read({ serviceUuid, characteristicUuid }) {
      assertOpen();
      const { value } = await device.readCharacteristicForService(serviceUuid, characteristicUuid);
      return toByteArray(value ?? '');
    },

    async write({ serviceUuid, characteristicUuid }, bytes) {
      assertOpen();
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        characteristicUuid,
        fromByteArray(bytes),
      );
    },

    // ble-plx does not report when a subscription is ready. Both systems queue GATT operations, so
    // it takes effect before any later write.
    async subscribe({ serviceUuid, characteristicUuid }, listener) {
      assertOpen();
      subscriptions.push(
        device.monitorCharacteristicForService(serviceUuid, characteristicUuid, (error, update) => {
          if (!isOpen) return;
          if (update?.value) listener(toByteArray(update.value));
          if (!error) return;
          if (!isAlreadyClosedError(error)) logger.logError('a subscription failed', error);
          // A link that has lost a subscription would stay silent, so the caller must reconnect.
          void disconnect();
        }),
      );
    },
  };
}
