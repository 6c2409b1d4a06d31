import type { KeyValueStore } from '../data/key-value-store';

export const deviceStore: KeyValueStore = {
  get(key) {
    // A browser that blocks site data throws here. The app must still start, to say so.
    try {
      return localStorage.getItem(key);
    } catch {
      return null;
    }
  },
  set: (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
