import type { Ready } from '../account-state';
import { type Accounts, createAccounts } from '../accounts';
import type { Device } from '../device';
import type { KeyValueStore } from '../key-value-store';
import { createFakeAuthProvider } from './fake-auth-provider';
import { createMemoryDatabases, type MemoryDatabases } from './memory-databases';

export const STUDENT = { email: 'student@example.com', password: 'correct horse battery' };

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key) ?? null,
    set: (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** A yes or no that a test can flip, such as being online. */
export function createSwitch(on: boolean) {
  const listeners = new Set<() => void>();
  return {
    isOnline: () => on,
    isActive: () => on,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(value: boolean) {
      on = value;
      for (const listener of listeners) listener();
    },
  };
}

export interface TestDevice extends Device {
  readonly databases: MemoryDatabases;
  readonly network: ReturnType<typeof createSwitch>;
  readonly foreground: ReturnType<typeof createSwitch>;
}

/** Its server holds no records and takes none. Pass `fetch` and `serverUrl`, and no `authProvider`, for a real one. */
export function createTestDevice(overrides: Partial<TestDevice> = {}): TestDevice {
  const page = () => ({ records: [], cursor: '0', more: false, reset: false, serverTime: new Date().toISOString() });
  return {
    databases: createMemoryDatabases(),
    secrets: createMemoryStore(),
    settings: createMemoryStore(),
    async fetch(url) {
      if (!url.includes('/sync/pull')) throw new TypeError('Network request failed');
      return { status: 200, text: async () => JSON.stringify(page()) } as Response;
    },
    now: Date.now,
    serverUrl: 'https://server.invalid',
    network: createSwitch(true),
    foreground: createSwitch(true),
    authProvider: createFakeAuthProvider(),
    manualSync: true,
    ...overrides,
  };
}

/** Waits for the database to open, and fails unless the student is then signed in. */
export async function whenReady({ state }: Accounts): Promise<Ready> {
  if (state.getState().phase === 'opening') {
    await new Promise<void>((resolve) => state.subscribe(({ phase }) => phase !== 'opening' && resolve()));
  }
  const current = state.getState();
  if (current.phase === 'ready') return current;
  throw current.phase === 'failed' ? current.error : new Error(`Expected a session, found ${current.phase}`);
}

/** A newly registered student whose first pull is done. */
export async function signInTestStudent(device = createTestDevice()) {
  const accounts = createAccounts(device);
  await accounts.register(STUDENT);
  await (await whenReady(accounts)).sync.run();
  const session = await whenReady(accounts);
  return { device, accounts, session, workspace: session.workspace };
}
