import type { Device } from '../data/device';
import { databases } from '../platform/databases';
import { deviceStore } from '../platform/device-store';
import { useIsForeground } from '../platform/foreground';
import { useIsOnline } from '../platform/network';
import { DEFAULT_SERVER_URL } from '../platform/server-url';

export const device: Device = {
  databases,
  secrets: deviceStore,
  settings: deviceStore,
  fetch: (url, init) => fetch(url, init),
  now: () => Date.now(),
  serverUrl: DEFAULT_SERVER_URL,
  network: { isOnline: useIsOnline.getState, subscribe: useIsOnline.subscribe },
  foreground: { isActive: useIsForeground.getState, subscribe: useIsForeground.subscribe },
};
