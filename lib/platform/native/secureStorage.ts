import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

/** The default keychain class is unreadable while the phone is locked, when alarms must upload. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may hold letters, digits, `.`, `-` and `_`. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
