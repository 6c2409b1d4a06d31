import type { SqlDriver } from '../sql-driver';
import type { Drafts } from '../workspace';
import type { Replica, Transaction } from './replica';

export interface StoredDrafts extends Drafts {
  discardIn(transaction: Transaction, key: string): Promise<void>;
}

const DELETE = 'DELETE FROM drafts WHERE key = ?';

/** Each draft's JSON by its key. */
export type DraftBodies = Map<string, string>;

export async function readDrafts(driver: SqlDriver): Promise<DraftBodies> {
  const rows = await driver.execute('SELECT key, body FROM drafts');
  return new Map(rows.map(({ key, body }) => [key as string, body as string]));
}

export async function storeDraft(driver: SqlDriver, key: string, body: string): Promise<void> {
  await driver.execute('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [key, body]);
}

export async function openDrafts(replica: Replica): Promise<StoredDrafts> {
  const bodies = await replica.use(readDrafts);
  const flushes = new Map<string, Promise<void>>();

  /** Keystrokes that come while the database is busy share one write, of the last value. */
  function flush(key: string): Promise<void> {
    const flushing =
      flushes.get(key) ??
      replica.use(async (driver) => {
        flushes.delete(key);
        const body = bodies.get(key);
        if (body === undefined) await driver.execute(DELETE, [key]);
        else await storeDraft(driver, key, body);
      });
    flushes.set(key, flushing);
    return flushing;
  }

  return {
    read(key) {
      const body = bodies.get(key);
      return body === undefined ? undefined : JSON.parse(body);
    },
    save(key, value) {
      bodies.set(key, JSON.stringify(value ?? null));
      return flush(key);
    },
    discard(key) {
      bodies.delete(key);
      return flush(key);
    },
    async discardIn(transaction, key) {
      await transaction.driver.execute(DELETE, [key]);
      transaction.afterCommit(() => bodies.delete(key));
    },
  };
}
