import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import type { AppLifecycle, BackgroundService } from '../types';

const SERVICE_OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'DeviceConnections',
  taskTitle: 'Kindose is running',
  taskDesc: 'Staying connected to your patch and meter.',
  // The expo-notifications plugin generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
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
): BackgroundService {
  return {
    async start() {
      if (Platform.OS !== 'android' || BackgroundActions.isRunning()) return;
      // Android 12 refuses a start from the background, and Android 14 crashes the app when this
      // type starts without a Bluetooth permission. The caller starts it again in the foreground.
      if ((await canUseBluetooth()) && lifecycle.isInForeground()) {
        await BackgroundActions.start(runUntilStopped, SERVICE_OPTIONS);
      }
    },
    async stop() {
      if (BackgroundActions.isRunning()) await BackgroundActions.stop();
    },
  };
}
