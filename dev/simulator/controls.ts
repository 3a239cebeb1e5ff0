import { router } from 'expo-router';

import type { NotificationTap, PermissionName, PermissionStatus } from '../../lib/platform/types';
import type { AppServices } from '../../lib/services/types';
import { HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { createDeviceControls } from './deviceControls';
import type { NotificationCenter } from './notificationCenter';
import { createSetupControls } from './setupControls';
import type { SimulatedPhone } from './simulatedPhone';
import { simulatorSettings, type PhoneSettings } from './simulatorSettings';

/** Arguments and results are plain data, so that Playwright can call every control. */
export type SimulatorControls = ReturnType<typeof createControls>;

const MAX_STEPPED_DURATION_MS = 2 * HOUR_MS;

export function createControls(
  phone: SimulatedPhone,
  services: AppServices,
  notificationCenter: NotificationCenter,
) {
  const { adapters, tracker, simulatedClock } = phone;

  /** The app reads permissions and the time again when it returns to the foreground. */
  function returnToForeground() {
    adapters.lifecycle.setInForeground(false);
    adapters.lifecycle.setInForeground(true);
  }

  return {
    ...createSetupControls(phone, services),
    ...createDeviceControls(phone),

    configurePhone(settings: Partial<PhoneSettings>) {
      simulatorSettings.setState(settings);
      if ('timeZone' in settings || 'alertCapabilities' in settings) returnToForeground();
    },
    setInForeground: (isInForeground: boolean) =>
      adapters.lifecycle.setInForeground(isInForeground),

    /** Changes a permission as the system's settings would. */
    setPermission(name: PermissionName, status: PermissionStatus) {
      adapters.permissions.setStatus(name, status);
      returnToForeground();
    },
    /** Makes the simulated user refuse the next prompt for this permission. */
    refuseWhenAsked: (name: PermissionName) => void adapters.permissions.refusedNames.add(name),

    getTimeMs: () => adapters.clock.getTimeMs(),
    /**
     * Lets time pass for the phone and the devices, but not the server. Up to two hours pass a
     * minute at a time with the app running; more pass at once, with the links cut.
     */
    async advanceClock(durationMs: number) {
      const stepMs = durationMs > MAX_STEPPED_DURATION_MS ? durationMs : MINUTE_MS;
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
        await tracker.waitUntilIdle();
        if (stepMs > MINUTE_MS) adapters.bluetooth.cutAllConnections();
        simulatedClock.advance(Math.min(stepMs, remainingMs));
      }
      await tracker.waitUntilIdle();
    },
    /** Sets the phone's clock forward or back, as its user could. No time passes. */
    shiftPhoneClock(offsetMs: number) {
      simulatorSettings.setState(({ phoneClockShiftMs }) => ({
        phoneClockShiftMs: phoneClockShiftMs + offsetMs,
      }));
      returnToForeground();
    },

    /** Opens a route without reloading the app. */
    navigate: (route: string) => router.navigate(route),
    waitUntilIdle: () => tracker.waitUntilIdle(),

    /** Pushes and local notifications that this phone has shown, oldest first. */
    listNotifications: () => notificationCenter.getState().received,
    listScheduledNotifications: () => adapters.notifications.listScheduled(),
    tapNotification: (tap: NotificationTap) => adapters.notifications.tapNotification(tap),
    isAlarmSounding: () => adapters.alarmSound.isRunning,
    countAppSettingsOpenings: () => adapters.permissions.settingsOpenCount,
  };
}
