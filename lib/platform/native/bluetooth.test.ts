import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { flushPromises } from '../../../dev/fakes/FakeClock';
import { FakeLogger } from '../../../dev/fakes/FakeLogger';
import { createBleManagerProvider } from './bleManagerProvider';
import { createBluetooth } from './bluetooth';
import { MOCK_CHARACTERISTIC, MockBleManager } from './testing/MockBleManager';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function setUp({ isPermitted = true } = {}) {
  const manager = new MockBleManager();
  BleManager.mockReset().mockImplementation(() => manager);
  const provider = createBleManagerProvider();
  const logger = new FakeLogger();
  const bluetooth = createBluetooth(provider, logger);
  if (isPermitted) provider.ensureManager();
  const controller = new AbortController();
  const connect = () => bluetooth.connect('AA:BB', controller.signal);
  return { manager, provider, logger, bluetooth, controller, connect };
}

describe('state', () => {
  test('is unauthorized until the manager exists, then follows the radio', async () => {
    const { bluetooth, provider, manager } = setUp({ isPermitted: false });
    const states = [];
    bluetooth.subscribeToState((state) => states.push(state));

    provider.ensureManager();
    await flushPromises();
    manager.setState(State.PoweredOff);

    expect(states).toEqual(['unauthorized', 'on', 'off']);
  });

  test('is restored after iOS relaunches the app', () => {
    setUp();

    expect(BleManager).toHaveBeenCalledWith({
      restoreStateIdentifier: expect.any(String),
      restoreStateFunction: expect.any(Function),
    });
  });
});

describe('scan', () => {
  test('reports devices of the service', () => {
    const { bluetooth, manager } = setUp();
    const onDevice = jest.fn();
    bluetooth.scan('service', onDevice, jest.fn());

    manager.advertise({ id: 'AA:BB', name: null, localName: 'Patch', rssi: -50 });

    expect(manager.startDeviceScan.mock.calls[0][0]).toEqual(['service']);
    expect(onDevice).toHaveBeenCalledWith({ hwAddress: 'AA:BB', name: 'Patch', rssiDbm: -50 });
  });

  test('is not stopped by the end of the scan that it replaced', () => {
    const { bluetooth, manager } = setUp();
    const stopFirstScan = bluetooth.scan('first', jest.fn(), jest.fn());
    bluetooth.scan('second', jest.fn(), jest.fn());
    manager.stopDeviceScan.mockClear();

    stopFirstScan();

    expect(manager.stopDeviceScan).not.toHaveBeenCalled();
  });

  test('fails without the permission, and shows no prompt', async () => {
    const { bluetooth } = setUp({ isPermitted: false });
    const onError = jest.fn();

    bluetooth.scan('service', jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(BleManager).not.toHaveBeenCalled();
  });
});

describe('connect', () => {
  test('is direct after a scan, and waits for the device from then on', async () => {
    const { bluetooth, manager, connect } = setUp();
    bluetooth.scan('service', jest.fn(), jest.fn());
    manager.advertise({ id: 'AA:BB' });

    await (await connect()).disconnect();
    await connect();

    const options = manager.connectToDevice.mock.calls.map((call) => call[1].autoConnect);
    expect(options).toEqual([false, true]);
  });

  test('reports the MTU and the characteristics that discovery found', async () => {
    const connection = await setUp().connect();

    expect(connection.mtu).toBe(185);
    expect(connection.hasCharacteristic(MOCK_CHARACTERISTIC)).toBe(true);
    expect(connection.hasCharacteristic({ ...MOCK_CHARACTERISTIC, serviceUuid: 'x' })).toBe(false);
  });

  test('cancels the pending attempt when it is aborted', async () => {
    const { manager, controller, connect } = setUp();
    manager.connectToDevice.mockReturnValue(new Promise(() => undefined));

    const attempt = connect();
    controller.abort();

    await expect(attempt).rejects.toThrow('ended before it was ready');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA:BB');
  });

  test('ends the native link when discovery fails', async () => {
    const { manager, connect } = setUp();
    manager.device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error('GATT 133'));

    await expect(connect()).rejects.toThrow('GATT 133');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('AA:BB');
  });

  test('keeps the link when its signal aborts after it is ready', async () => {
    const { manager, controller, connect } = setUp();
    await connect();

    controller.abort();

    expect(manager.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});

describe('a connection', () => {
  const NON_TEXT_BYTES = Uint8Array.of(0x00, 0xff, 0x80);
  const NON_TEXT_BASE64 = 'AP+A';

  test('writes bytes that are not text', async () => {
    const { manager, connect } = setUp();

    await (await connect()).write(MOCK_CHARACTERISTIC, NON_TEXT_BYTES);

    expect(manager.device.writeCharacteristicWithResponseForService).toHaveBeenCalledWith(
      MOCK_CHARACTERISTIC.serviceUuid,
      MOCK_CHARACTERISTIC.characteristicUuid,
      NON_TEXT_BASE64,
    );
  });

  test('reads and receives bytes that are not text', async () => {
    const { manager, connect } = setUp();
    manager.device.readCharacteristicForService.mockResolvedValue({ value: NON_TEXT_BASE64 });
    const connection = await connect();
    const listener = jest.fn();

    await connection.subscribe(MOCK_CHARACTERISTIC, listener);
    manager.notify(null, { value: NON_TEXT_BASE64 });

    expect(listener).toHaveBeenCalledWith(NON_TEXT_BYTES);
    expect(await connection.read(MOCK_CHARACTERISTIC)).toEqual(NON_TEXT_BYTES);
  });

  test.each([
    ['the device disconnects', (manager) => manager.disconnectDevice()],
    ['Bluetooth is switched off', (manager) => manager.setState(State.PoweredOff)],
    [
      'a subscription fails',
      (manager) => manager.notify({ errorCode: BleErrorCode.CharacteristicNotifyChangeFailed }),
    ],
  ])('closes and refuses writes when %s', async (_cause, endConnection) => {
    const { manager, connect } = setUp();
    const connection = await connect();
    await connection.subscribe(MOCK_CHARACTERISTIC, jest.fn());

    endConnection(manager);
    await connection.closed;

    await expect(connection.write(MOCK_CHARACTERISTIC, NON_TEXT_BYTES)).rejects.toThrow('closed');
    expect(manager.countListeners()).toBe(0);
  });

  test('logs nothing when it disconnects a link that has already ended', async () => {
    const { manager, logger, connect } = setUp();
    manager.cancelDeviceConnection.mockRejectedValue({
      errorCode: BleErrorCode.DeviceNotConnected,
    });

    await (await connect()).disconnect();

    expect(logger.entries).toEqual([]);
  });
});
