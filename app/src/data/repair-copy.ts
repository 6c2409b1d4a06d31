import type { User } from '@grade/domain/protocol/auth';
import type { AnyRecord } from '@grade/domain/records/record';
import type { LocalCopies } from './auth/local-copies';
import type { Databases, SqlDriver } from './sql-driver';
import { type DraftBodies, readDrafts, storeDraft } from './store/drafts';
import { openReplica } from './store/replica';
import { findRows, type Row } from './store/rows';
import { keepReplaced } from './sync/history';

/** What the server cannot give back. */
interface OnlyHere {
  readonly unsent: readonly Row[];
  readonly replaced: readonly AnyRecord[];
  readonly drafts: DraftBodies;
}

/** Whether a database failed because of what it holds, as opposed to a full disk or a file in use. */
export const isDamage = (error: unknown): boolean =>
  error instanceof Error &&
  (error.name === 'SyntaxError' || /malformed|not a database|SQLITE_CORRUPT/.test(error.message));

async function readUnsent(driver: SqlDriver): Promise<Row[]> {
  const keys = (await driver.execute('SELECT key FROM queue NOT INDEXED')).map(({ key }) => key as string);
  const rows = [...(await findRows(driver, keys)).values()].filter(({ mark }) => mark);
  if (rows.length < keys.length) throw new Error('The queue is malformed');
  return rows;
}

const readReplaced = async (driver: SqlDriver): Promise<AnyRecord[]> =>
  (await driver.execute('SELECT body FROM replaced ORDER BY number')).map(({ body }) => JSON.parse(body as string));

/** A part that is damaged is left out whole, since half of a save would give a wrong total. */
async function salvage(databases: Databases, name: string): Promise<OnlyHere & { readonly whole: boolean }> {
  let whole = true;
  const lost = (error: unknown): undefined => {
    if (!isDamage(error)) throw error;
    whole = false;
  };
  const driver = await databases.open(name).catch(lost);
  try {
    const unsent = (driver && (await readUnsent(driver).catch(lost))) ?? [];
    const replaced = (driver && (await readReplaced(driver).catch(lost))) ?? [];
    const drafts = (driver && (await readDrafts(driver).catch(lost))) ?? new Map();
    return { unsent, replaced, drafts, whole };
  } finally {
    await driver?.close();
  }
}

async function fill(driver: SqlDriver, { unsent, replaced, drafts }: OnlyHere): Promise<void> {
  try {
    await (await openReplica(driver)).transact(async (transaction) => {
      await transaction.store(unsent.map((row) => [row, undefined]));
      await keepReplaced(driver, replaced);
      for (const [key, body] of drafts) await storeDraft(driver, key, body);
      const lastChange = unsent.reduce((last, { mark }) => Math.max(last, mark?.change ?? 0), 0);
      transaction.progress = { ...transaction.progress, lastChange };
    });
  } finally {
    await driver.close();
  }
}

/**
 * Replaces a damaged database with one that holds what was only on this device, and leaves the rest to the next pull.
 * False, with nothing done, when some of that cannot be read and the student has not accepted its loss.
 */
export async function repairCopy(
  databases: Databases,
  copies: LocalCopies,
  user: User,
  acceptLoss: boolean,
): Promise<boolean> {
  const found = await salvage(databases, copies.claim(user));
  if (!found.whole && !acceptLoss) return false;
  await copies.renew(user, async (database) => fill(await databases.open(database), found));
  return true;
}
