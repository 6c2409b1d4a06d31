import type { AuthProvider } from './auth/auth-provider';
import type { KeyValueStore } from './key-value-store';
import type { Databases } from './sql-driver';

type Subscribe = (listener: () => void) => () => void;

/** All that the data layer needs of a phone or a browser. */
export interface Device {
  readonly databases: Databases;
  /** The keychain. Keys match [A-Za-z0-9._-] and values stay under 2 KB. */
  readonly secrets: KeyValueStore;
  readonly settings: KeyValueStore;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** The device's clock in milliseconds, which may be wrong. */
  readonly now: () => number;
  /** The server to use until the student names another. Empty on a phone built without one. */
  readonly serverUrl: string;
  readonly network: { isOnline(): boolean; readonly subscribe: Subscribe };
  readonly foreground: { isActive(): boolean; readonly subscribe: Subscribe };
  /** Stands in for the server's accounts. */
  readonly authProvider?: AuthProvider;
  /** Sync only when asked, so that a test decides the order of events. */
  readonly manualSync?: boolean;
}
