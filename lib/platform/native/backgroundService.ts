import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { createSerialQueue } from '../serialQueue';
import type { AppLifecycle, BackgroundService, Logger } from '../types';

const SERVICE_OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'DeviceConnections',
  taskTitle: 'Kindose is running',
  taskDesc: 'Staying connected to your patch and meter.',
  // The expo-notifications plugin generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  linkingURI: 'kindose://',
  foregroundServiceType: ['connectedDevice'],
};

/** Android runs JavaScript timers in the background only while a headless task is unfinished. */
function runUntilStopped(): Promise<void> {
  return new Promise(() => undefined);
}

/** Android's foreground service. iOS needs none: it wakes the app for each Bluetooth event. */
export function createBackgroundService(
  lifecycle: AppLifecycle,
  canUseBluetooth: () => Promise<boolean>,
  logger: Logger,
): BackgroundService {
  const enqueue = createSerialQueue();
  let isRequested = false;

  const applyRequest = () =>
    enqueue(async () => {
      if (Platform.OS !== 'android' || BackgroundActions.isRunning() === isRequested) return;
      if (!isRequested) return BackgroundActions.stop();
      // Android 12 refuses a start from the background, and Android 14 crashes the app when a
      // connectedDevice service starts without a Bluetooth permission. The next foreground retries.
      if (lifecycle.isInForeground() && (await canUseBluetooth())) {
        await BackgroundActions.start(runUntilStopped, SERVICE_OPTIONS);
      }
    });

  lifecycle.subscribe(() => {
    applyRequest().catch((error: unknown) =>
      logger.logError('starting the foreground service failed', error),
    );
  });

  return {
    start() {
      isRequested = true;
      return applyRequest();
    },
    stop() {
      isRequested = false;
      return applyRequest();
    },
  };
}
