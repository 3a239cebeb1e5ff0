import * as Contacts from 'expo-contacts';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { PermissionsAndroid } from 'react-native';

import { flushPromises } from '../../../dev/fakes/FakeClock';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { createBluetoothPermission } from './bluetoothPermission';
import { ensureNotificationChannels } from './notificationChannels';
import { createPermissions } from './permissions';
import { MockBleManager } from './testing/MockBleManager';
import { mockPlatform } from './testing/mockPlatform';

jest.mock('./notificationChannels', () => ({ ensureNotificationChannels: jest.fn() }));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));

function setUp() {
  const manager = new MockBleManager();
  const provider = { ensureManager: jest.fn(() => manager) };
  const bluetooth = createBluetoothPermission(provider, new FakeKeyValueStorage());
  return { manager, provider, permissions: createPermissions(bluetooth) };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expectedStatus) => {
  Contacts.getPermissionsAsync.mockResolvedValue(response);

  expect(await setUp().permissions.getStatus('contacts')).toBe(expectedStatus);
});

test('reports a refused prompt as denied, even when it may be shown again', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await setUp().permissions.request('location')).toBe('denied');
});

test('creates the channels before it asks for notifications', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: ensureNotificationChannels.mock.calls.length > 0,
  }));

  expect(await setUp().permissions.request('notifications')).toBe('granted');
});

describe('Bluetooth on iOS', () => {
  mockPlatform('ios');

  test('creates no manager before the request, since that would show the prompt', async () => {
    const { permissions, provider } = setUp();

    expect(await permissions.getStatus('bluetooth')).toBe('undetermined');
    expect(provider.ensureManager).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
    ['Unauthorized', 'denied'],
  ])('waits for the answer, and reads %s as %s', async (state, expectedStatus) => {
    const { permissions, manager } = setUp();
    manager.state = 'Unknown';

    const request = permissions.request('bluetooth');
    await flushPromises();
    manager.setState(state);

    expect(await request).toBe(expectedStatus);
  });
});

describe('Bluetooth on Android 12', () => {
  mockPlatform('android', 31);

  test('asks for scanning and connecting, and is denied when one is refused', async () => {
    const { permissions } = setUp();
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => /SCAN/.test(name));

    expect(await permissions.getStatus('bluetooth')).toBe('undetermined');
    expect(await permissions.request('bluetooth')).toBe('denied');
    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });
});

describe('Bluetooth on Android 11', () => {
  mockPlatform('android', 30);

  test('needs no prompt', async () => {
    const { permissions, provider } = setUp();

    expect(await permissions.getStatus('bluetooth')).toBe('granted');
    expect(provider.ensureManager).toHaveBeenCalled();
  });
});
