import { spawnSync } from 'node:child_process';

import createConfig from './app.config';

function configureServerUrl(serverUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, KINDOSE_SERVER_URL: serverUrl });
  return createConfig({ config: {} }).extra.serverUrl;
}

afterEach(() => jest.restoreAllMocks());

describe('the server address', () => {
  test('is stored as an origin', () => {
    expect(configureServerUrl(' https://Kindose.example.com/ ')).toBe(
      'https://kindose.example.com',
    );
  });

  test.each([undefined, 'kindose.example.com', 'http://kindose.example.com', 'https://a.test/api'])(
    'is refused when it is %s',
    (serverUrl) => {
      expect(() => configureServerUrl(serverUrl)).toThrow('must be an HTTPS origin');
    },
  );
});

describe('the generated native projects', () => {
  let manifest, infoPlist, entitlements;

  beforeAll(() => {
    const { stdout } = spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', KINDOSE_SERVER_URL: 'https://kindose.example.com' },
    });
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    ({ manifest } = android.manifest);
    ({ infoPlist, entitlements } = ios);
  });

  test('Android declares only the permissions in use', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CONTACTS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('Android declares no permission a second time, which Google Play rejects', () => {
    expect(manifest['uses-permission-sdk-23']).toBeUndefined();
  });

  test('Android has one service, of type connectedDevice', () => {
    const types = manifest.application[0].service.map(
      ({ $ }) => $['android:foregroundServiceType'],
    );

    expect(types).toEqual(['connectedDevice']);
  });

  test('Android makes no backup of the records', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('iOS explains only the permissions in use', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSContactsUsageDescription',
      // expo-dev-client adds this one, and removes it again from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('iOS keeps Bluetooth and the alarm sound running in the background', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'bluetooth-central']);
  });

  test('iOS may send time-sensitive notifications', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('both systems open kindose:// links', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(filters.flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'kindose' },
    });
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('kindose');
  });
});
