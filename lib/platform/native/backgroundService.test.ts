import BackgroundActions from 'react-native-background-actions';

import { FakeLifecycle } from '../../../dev/fakes/FakeLifecycle';
import { createBackgroundService } from './backgroundService';
import { mockPlatform } from './testing/mockPlatform';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: jest.fn(),
}));

function setUp({ canUseBluetooth = true } = {}) {
  jest.clearAllMocks();
  BackgroundActions.isRunning.mockImplementation(
    () => BackgroundActions.start.mock.calls.length > BackgroundActions.stop.mock.calls.length,
  );
  const lifecycle = new FakeLifecycle();
  const service = createBackgroundService(lifecycle, async () => canUseBluetooth);
  return { lifecycle, service };
}

describe('on Android', () => {
  mockPlatform('android');

  test('starts one connectedDevice service, however often it is asked', async () => {
    const { service } = setUp();

    await service.start();
    await service.start();

    expect(BackgroundActions.start.mock.calls).toEqual([
      [
        expect.any(Function),
        expect.objectContaining({ foregroundServiceType: ['connectedDevice'] }),
      ],
    ]);
  });

  test('stops the service', async () => {
    const { service } = setUp();
    await service.start();

    await service.stop();

    expect(BackgroundActions.isRunning()).toBe(false);
  });

  test('does not start from the background', async () => {
    const { service, lifecycle } = setUp();
    lifecycle.setInForeground(false);

    await service.start();

    expect(BackgroundActions.start).not.toHaveBeenCalled();
  });

  test('does not start without the Bluetooth permission', async () => {
    await setUp({ canUseBluetooth: false }).service.start();

    expect(BackgroundActions.start).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  mockPlatform('ios');

  test('starts no background task', async () => {
    await setUp().service.start();

    expect(BackgroundActions.start).not.toHaveBeenCalled();
  });
});
