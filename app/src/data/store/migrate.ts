import type { SqlDriver } from '../sql-driver';

/**
 * Append only. Records are checked against their schema when stored and not when loaded, so a version that adds a
 * type or changes a schema needs a step that works out `shelf` again.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE records (key TEXT PRIMARY KEY, shelf TEXT, body TEXT NOT NULL)',
    'CREATE INDEX records_by_shelf ON records (shelf)',
    `CREATE TABLE queue (key TEXT PRIMARY KEY, state TEXT NOT NULL, change INTEGER NOT NULL, stamp TEXT NOT NULL,
       base TEXT, earlier TEXT, floor INTEGER, rejection TEXT)`,
    'CREATE INDEX queue_by_state ON queue (state, change)',
    'CREATE INDEX queue_unsettled ON queue (stamp) WHERE floor IS NOT NULL',
    'CREATE TABLE replaced (number INTEGER PRIMARY KEY AUTOINCREMENT, body TEXT NOT NULL UNIQUE)',
    'CREATE TABLE drafts (key TEXT PRIMARY KEY, body TEXT NOT NULL)',
    'CREATE TABLE progress (id INTEGER PRIMARY KEY CHECK (id = 1), body TEXT NOT NULL)',
  ],
];

export class NewerDatabaseError extends Error {
  constructor() {
    super('The records on this device were saved by a newer version of the app');
    this.name = 'NewerDatabaseError';
  }
}

export async function inTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so again fails.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrate(driver: SqlDriver): Promise<void> {
  // 32 MB holds ten years' records, so that an import does not spill to disk before its commit.
  await driver.execute('PRAGMA cache_size = -32000');
  const [row] = await driver.execute('PRAGMA user_version');
  const version = Number(row?.user_version ?? 0);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;

  await inTransaction(driver, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await driver.execute(statement);
    await driver.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
