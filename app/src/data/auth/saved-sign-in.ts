import { type Session, sessionSchema } from '@grade/domain/protocol/auth';
import type { Device } from '../device';
import type { KeyValueStore } from '../key-value-store';

const USER = 'account.user';
const TOKENS = 'account.tokens';

type Stores = Pick<Device, 'secrets' | 'settings'>;

/** Undefined for a value that is absent, damaged, or in a keychain that cannot be read. */
export function readJson(store: KeyValueStore, key: string): unknown {
  try {
    return JSON.parse(store.get(key) ?? '');
  } catch {
    return undefined;
  }
}

/** The tokens are secret, and the profile is not. A sign-in needs both. */
export function readSignIn({ secrets, settings }: Stores): Session | undefined {
  return sessionSchema.safeParse({ ...Object(readJson(secrets, TOKENS)), user: readJson(settings, USER) }).data;
}

export function saveUser({ settings }: Stores, user: Session['user']): void {
  settings.set(USER, JSON.stringify(user));
}

export function saveSignIn(stores: Stores, { accessToken, refreshToken, user }: Session): void {
  stores.secrets.set(TOKENS, JSON.stringify({ accessToken, refreshToken }));
  saveUser(stores, user);
}

/** Losing either half is enough to stay signed out. */
export async function forgetSignIn({ secrets, settings }: Stores): Promise<void> {
  await Promise.allSettled([settings.remove(USER), secrets.remove(TOKENS)]);
}
