import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../data/key-value-store';

// A copied refresh token would be used twice and end the sign-in, so nothing here moves to a new phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceStore: KeyValueStore = {
  get: (key) => SecureStore.getItem(key, OPTIONS),
  set: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
