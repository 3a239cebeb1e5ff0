export const MOCK_CHARACTERISTIC = {
  serviceUuid: '00001808-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '00002a18-0000-1000-8000-00805f9b34fb',
};

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** The part of ble-plx's `BleManager` that the adapter uses, with one device. */
export class MockBleManager {
  state = 'PoweredOn';
  stateListeners = new Set();
  disconnectionListeners = new Set();
  monitorListeners = new Set();

  device = {
    mtu: 185,
    discoverAllServicesAndCharacteristics: jest.fn(async () => this.device),
    services: async () => [
      {
        characteristics: async () => [
          {
            serviceUUID: MOCK_CHARACTERISTIC.serviceUuid,
            uuid: MOCK_CHARACTERISTIC.characteristicUuid,
          },
        ],
      },
    ],
    readCharacteristicForService: jest.fn(),
    writeCharacteristicWithResponseForService: jest.fn(),
    monitorCharacteristicForService: (_service, _characteristic, listener) =>
      addListener(this.monitorListeners, listener),
  };

  startDeviceScan = jest.fn(async () => undefined);
  stopDeviceScan = jest.fn(async () => undefined);
  connectToDevice = jest.fn(async () => this.device);
  cancelDeviceConnection = jest.fn(async () => this.device);

  onStateChange(listener, emitCurrentState = false) {
    if (emitCurrentState) Promise.resolve().then(() => listener(this.state));
    return addListener(this.stateListeners, listener);
  }

  onDeviceDisconnected(_id, listener) {
    return addListener(this.disconnectionListeners, listener);
  }

  setState(state) {
    this.state = state;
    this.stateListeners.forEach((listener) => listener(state));
  }

  advertise(device) {
    this.startDeviceScan.mock.lastCall[2](null, device);
  }

  notify(error, characteristic = null) {
    this.monitorListeners.forEach((listener) => listener(error, characteristic));
  }

  disconnectDevice() {
    this.disconnectionListeners.forEach((listener) => listener(null, this.device));
  }

  countListeners() {
    return this.stateListeners.size + this.disconnectionListeners.size + this.monitorListeners.size;
  }
}
