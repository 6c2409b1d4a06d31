import { sql } from 'kysely';
import Libsql from 'libsql';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { scratchDatabase } from '../testing/scratch-database';
import { openDatabase } from './open-database';
import { sqliteFile } from './sqlite';

test("writes commit again after one has timed out on another process's lock", async () => {
  const scratch = await scratchDatabase('');
  const { query } = await openDatabase(readSettings(scratch.env));
  const other = new Libsql(sqliteFile(scratch.dir));
  onTestFinished(async () => {
    other.close();
    await query.destroy();
    await scratch.remove();
  });
  const insert = (id: string, into = query) => into.insertInto('deleted_accounts').values({ id }).execute();
  const insertInTransaction = (id: string) => query.transaction().execute((transaction) => insert(id, transaction));
  const busy = { code: 'SQLITE_BUSY' };

  await sql`pragma busy_timeout = 1`.execute(query);
  other.exec('begin immediate');
  await expect(query.deleteFrom('counters').execute()).rejects.toMatchObject(busy);
  await expect(query.deleteFrom('counters').returning('name').execute()).rejects.toMatchObject(busy);
  await expect(insertInTransaction('refused')).rejects.toMatchObject(busy);
  other.exec('commit');

  await insert('alone');
  await insertInTransaction('together');
  expect(other.prepare('select id from deleted_accounts order by id').pluck().all()).toEqual(['alone', 'together']);
});
