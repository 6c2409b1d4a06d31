import type { User } from '@grade/domain/protocol/auth';
import * as z from 'zod/mini';
import type { Device } from '../device';
import { readJson } from './saved-sign-in';

const KEY = 'account.copies';

/** A copy without an owner is waiting to be deleted. */
const copiesSchema = z.array(
  z.object({ database: z.string(), owner: z.nullable(z.string()), address: z.nullable(z.string()) }),
);
type Copies = z.infer<typeof copiesSchema>;

const addressOf = (user: User): string | null => user.email ?? user.pseudonym ?? null;

/** Which database on this device is whose. A copy outlives a refused token, so there may be several. */
export interface LocalCopies {
  /** The user's database, entered in the list if it is new. */
  claim(user: User): string;
  /** The database of another account with the user's address, when the user has none here. */
  leftBehindFor(user: User): string | undefined;
  handOver(database: string, user: User): void;
  abandon(database: string): void;
  /** Moves the user to a new database once `fill` has made it ready. Cut short, it leaves them the old one. */
  renew(user: User, fill: (database: string) => Promise<void>): Promise<void>;
  /** Deletes abandoned databases. One that cannot be deleted now is tried again at the next start. */
  sweep(): Promise<void>;
}

export function createLocalCopies({ settings, databases }: Pick<Device, 'settings' | 'databases'>): LocalCopies {
  const read = (): Copies => copiesSchema.safeParse(readJson(settings, KEY)).data ?? [];
  const ownedBy = (user: User): string | undefined => read().find(({ owner }) => owner === user.id)?.database;

  function replace(database: string, ...entries: Copies): void {
    settings.set(KEY, JSON.stringify([...read().filter((copy) => copy.database !== database), ...entries]));
  }
  const handOver = (database: string, user: User): void =>
    replace(database, { database, owner: user.id, address: addressOf(user) });
  const abandon = (database: string): void => replace(database, { database, owner: null, address: null });

  async function sweep(): Promise<void> {
    for (const { database } of read().filter(({ owner }) => owner === null)) {
      await databases
        .remove(database)
        .then(() => replace(database))
        .catch(() => undefined);
    }
  }

  /** The usual name is taken while a copy is renewed, and when an earlier one was handed to another account. */
  function freeName(user: User, taken: Copies): string {
    let database = `account-${user.id.replace(/[^\w-]/g, '')}`;
    while (taken.some((copy) => copy.database === database)) database += '-next';
    return database;
  }

  return {
    handOver,
    abandon,
    sweep,
    claim(user) {
      const owned = ownedBy(user);
      if (owned) return owned;
      const database = freeName(
        user,
        read().filter(({ owner }) => owner !== null),
      );
      handOver(database, user);
      return database;
    },
    leftBehindFor: (user) =>
      ownedBy(user)
        ? undefined
        : read().find(({ address }) => address !== null && address === addressOf(user))?.database,
    async renew(user, fill) {
      const database = freeName(user, read());
      abandon(database);
      await fill(database);
      // One write, so that the user never has two copies or none.
      const swapped = read().map((copy) => {
        if (copy.database === database) return { database, owner: user.id, address: addressOf(user) };
        return copy.owner === user.id ? { ...copy, owner: null, address: null } : copy;
      });
      settings.set(KEY, JSON.stringify(swapped));
      await sweep();
    },
  };
}
