import { statSync } from 'node:fs';
import { sql } from 'kysely';
import Libsql from 'libsql';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { scratchDatabase } from '../testing/scratch-database';
import type { Query } from './database';
import { openDatabase } from './open-database';
import { sqliteFile } from './sqlite';

/** The server's database, and a connection that stands for another process. */
async function open() {
  const scratch = await scratchDatabase('');
  const settings = readSettings(scratch.env);
  const database = await openDatabase(settings, 'server');
  const file = sqliteFile(scratch.dir);
  const other = new Libsql(file);
  onTestFinished(async () => {
    other.close();
    await database.close();
    await scratch.remove();
  });
  return { ...database, settings, file, other };
}

const insert = (query: Query, id: string) => query.insertInto('deleted_accounts').values({ id }).execute();
const insertInTransaction = (query: Query, id: string) => query.transaction().execute((each) => insert(each, id));
const ids = async (query: Query) =>
  (await query.selectFrom('deleted_accounts').select('id').orderBy('id').execute()).map(({ id }) => id);

test("writes commit again after one has timed out on another process's lock", async () => {
  const { query, reads, other } = await open();
  const busy = { code: 'SQLITE_BUSY' };

  await sql`pragma busy_timeout = 1`.execute(query);
  other.exec('begin immediate');
  await expect(query.deleteFrom('counters').execute()).rejects.toMatchObject(busy);
  await expect(query.deleteFrom('counters').returning('name').execute()).rejects.toMatchObject(busy);
  await expect(insertInTransaction(query, 'refused')).rejects.toMatchObject(busy);
  other.exec('commit');

  await insert(query, 'alone');
  await insertInTransaction(query, 'together');
  expect(await ids(reads)).toEqual(['alone', 'together']);
});

test('reads go on while a transaction waits, and see it once it has committed', async () => {
  const { query, reads, other } = await open();
  other.exec('begin immediate');
  const writing = insertInTransaction(query, 'waited');
  await new Promise(setImmediate);
  expect(await ids(reads)).toEqual([]);
  other.exec('commit');
  await writing;
  expect(await ids(reads)).toEqual(['waited']);
});

test('a commit that fails is reported and undone, and the next one works', async () => {
  const { query, reads } = await open();
  const failing = query.transaction().execute(async (transaction) => {
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    await insert(transaction, 'undone');
    await transaction.insertInto('scan_counts').values({ account_id: 'nobody', day: 0, used: 0 }).execute();
  });
  await expect(failing).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
  await insertInTransaction(query, 'kept');
  expect(await ids(reads)).toEqual(['kept']);
});

test('a full disk is reported as that, and writes work once there is room', async () => {
  const { query, reads } = await open();
  await sql`pragma max_page_count = 1`.execute(query);
  await expect(insertInTransaction(query, 'x'.repeat(100_000))).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  await sql`pragma max_page_count = 1000`.execute(query);
  await insertInTransaction(query, 'kept');
  expect(await ids(reads)).toEqual(['kept']);
});

test("a command beside a server never checkpoints the server's log", async () => {
  const { reads, settings, file } = await open();
  const before = statSync(file).size;
  const command = await openDatabase(settings, 'command');
  await insert(command.query, 'by a command');
  await command.close();
  expect(await ids(reads)).toEqual(['by a command']);
  expect(statSync(file).size).toBe(before);
});
