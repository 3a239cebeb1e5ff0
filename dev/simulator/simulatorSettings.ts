import 'expo-sqlite/localStorage/install';

import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { AlertCapabilities, LocalNotification } from '../../lib/platform/types';
import type { PickedContact } from '../fakes/FakeContacts';
import { createPermissionStatuses, type PermissionStatuses } from '../fakes/FakePermissions';

export interface PhoneSettings {
  isOnline: boolean;
  /** While false the phone is online, but every request fails. */
  isServerReachable: boolean;
  isBluetoothOn: boolean;
  /** While true every database operation rejects. */
  isStorageFailing: boolean;
  /** Replaces the host's time zone, as travel would. */
  timeZone: string | null;
  /** Replaces the host's text size. */
  textScale: number | null;
  alertCapabilities: AlertCapabilities;
  pickedContact: PickedContact;
  /** Hides the panel, its handle and the notification banners. */
  isSimulatorHidden: boolean;
}

export interface SimulatorSettings extends PhoneSettings {
  /** How far the simulated world has been advanced. */
  advancedMs: number;
  /** How far the phone's clock is set ahead of the simulated world. */
  phoneClockShiftMs: number;
  permissions: PermissionStatuses;
  scheduledNotifications: LocalNotification[];
}

const DEFAULT_SETTINGS: SimulatorSettings = {
  isOnline: true,
  isServerReachable: true,
  isBluetoothOn: true,
  isStorageFailing: false,
  timeZone: null,
  textScale: null,
  alertCapabilities: {
    isSoundEnabled: true,
    canBypassDoNotDisturb: true,
    isBatteryUnrestricted: true,
    isLowPowerMode: false,
  },
  pickedContact: { name: 'Sam Rivera', emails: ['sam@example.com'] },
  isSimulatorHidden: false,
  advancedMs: 0,
  phoneClockShiftMs: 0,
  permissions: createPermissionStatuses('undetermined'),
  scheduledNotifications: [],
};

/** Returns a store that survives a reload. It loads synchronously, before the app starts. */
export function createPersistedStore<State>(name: string, initialState: State) {
  return createStore<State>()(
    persist(() => initialState, {
      name: `simulator.${name}`,
      storage: createJSONStorage(() => localStorage),
    }),
  );
}

export const simulatorSettings = createPersistedStore('settings', DEFAULT_SETTINGS);
