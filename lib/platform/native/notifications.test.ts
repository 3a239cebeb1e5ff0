import * as Battery from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Expo from 'expo-notifications';

import { FakeClock, flushPromises } from '../../../dev/fakes/FakeClock';
import { FakeLogger } from '../../../dev/fakes/FakeLogger';
import { createNotifications } from './notifications';
import { mockPlatform } from './testing/mockPlatform';

jest.mock('expo-battery');
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    CHANNEL_NOTIFICATION_SETTINGS: 'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const clock = new FakeClock();
const nowMs = clock.getTimeMs();
const danger = { id: 'low', title: 'Low', body: 'Act now', channel: 'danger' };
const pushData = { kind: 'alarm', wearerId: 'wearer', alertId: 'alert' };

const setUp = () => createNotifications(clock, new FakeLogger());
const createResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.resetAllMocks());

describe('schedule', () => {
  test('gives a danger the alarm sound and lets it through a Focus', async () => {
    await setUp().schedule({ ...danger, route: '/' });

    expect(Expo.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'low',
      content: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive', data: { route: '/' } },
    });
  });

  test.each([
    ['no time', {}, {}],
    ['a past time', { fireAtMs: nowMs - 1 }, {}],
    ['a later time', { fireAtMs: nowMs + 9000 }, { type: 'date', date: nowMs + 9000 }],
    ['an imminent time', { fireAtMs: nowMs + 5 }, { type: 'date', date: nowMs + 2000 }],
    [
      'a short interval',
      { repeatIntervalSec: 30 },
      { type: 'timeInterval', seconds: 60, repeats: true },
    ],
  ])('sets the trigger for %s', async (_description, timing, expectedTrigger) => {
    await setUp().schedule({ ...danger, ...timing });

    expect(Expo.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      ...expectedTrigger,
      channelId: 'danger-v1',
    });
  });

  test('finishes before a later cancellation starts', async () => {
    let finishScheduling;
    Expo.scheduleNotificationAsync.mockReturnValue(
      new Promise((resolve) => (finishScheduling = resolve)),
    );
    const notifications = setUp();

    notifications.schedule(danger);
    const cancellation = notifications.cancel('low');
    await flushPromises();
    expect(Expo.dismissNotificationAsync).not.toHaveBeenCalled();

    finishScheduling();
    await cancellation;
    expect(Expo.dismissNotificationAsync).toHaveBeenCalledWith('low');
  });
});

test('reports pushes, but not local notifications', () => {
  const listener = jest.fn();
  setUp().subscribeToPushes(listener);
  const [receiveNotification] = Expo.addNotificationReceivedListener.mock.lastCall;

  receiveNotification(createResponse({ route: '/patch' }).notification);
  receiveNotification(createResponse(pushData).notification);

  expect(listener.mock.calls).toEqual([[pushData]]);
});

test('reports the tap that launched the app once, then later taps', () => {
  Expo.getLastNotificationResponse.mockReturnValue(createResponse(pushData));
  const listener = jest.fn();

  setUp().subscribeToTaps(listener);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
  Expo.addNotificationResponseReceivedListener.mock.lastCall[0](
    createResponse({ route: '/patch' }),
  );

  expect(listener.mock.calls).toEqual([
    [{ type: 'push', data: pushData }],
    [{ type: 'local', route: '/patch' }],
  ]);
});

test('reports a push token only when it changes', () => {
  const listener = jest.fn();
  setUp().subscribeToPushToken(listener);

  ['first', 'first', 'second'].forEach((data) =>
    Expo.addPushTokenListener.mock.lastCall[0]({ data }),
  );

  expect(listener.mock.calls.map(([{ token }]) => token)).toEqual(['first', 'second']);
});

describe('on Android', () => {
  mockPlatform('android');

  test('returns the native push token', async () => {
    Expo.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'token' });

    expect(await setUp().getPushToken()).toEqual({ token: 'token', platform: 'android' });
  });

  test('creates the danger channel at launch, on the alarm volume', async () => {
    setUp();
    await flushPromises();

    expect(Expo.setNotificationChannelAsync).toHaveBeenCalledWith(
      'danger-v1',
      expect.objectContaining({
        sound: 'alarm.wav',
        audioAttributes: expect.objectContaining({ usage: Expo.AndroidAudioUsage.ALARM }),
      }),
    );
  });

  test('reports a silenced channel and battery limits', async () => {
    Expo.getPermissionsAsync.mockResolvedValue({ granted: true });
    Expo.getNotificationChannelAsync.mockResolvedValue({
      sound: 'custom',
      importance: Expo.AndroidImportance.LOW,
      bypassDnd: false,
    });
    Battery.isBatteryOptimizationEnabledAsync.mockResolvedValue(true);
    Battery.isLowPowerModeEnabledAsync.mockResolvedValue(false);

    expect(await setUp().getAlertCapabilities()).toEqual({
      isSoundEnabled: false,
      canBypassDoNotDisturb: false,
      isBatteryUnrestricted: false,
      isLowPowerMode: false,
    });
  });

  test('opens the danger channel for Do Not Disturb', async () => {
    await setUp().openSystemSettings('do_not_disturb');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      { extra: expect.objectContaining({ 'android.provider.extra.CHANNEL_ID': 'danger-v1' }) },
    );
  });
});

describe('on iOS', () => {
  mockPlatform('ios');

  test('reports that sounds are off, and claims nothing about a Focus', async () => {
    Expo.getPermissionsAsync.mockResolvedValue({ granted: true, ios: { allowsSound: false } });

    expect(await setUp().getAlertCapabilities()).toMatchObject({
      isSoundEnabled: false,
      canBypassDoNotDisturb: null,
    });
  });
});
