import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../server/src/commands/maintenance';
import { sqliteFile } from '../../server/src/db/sqlite';
import { readSettings } from '../../server/src/settings';
import { client, events } from '../../server/src/testing/client';
import { scratchDatabase } from '../../server/src/testing/scratch-database';
import { startServer } from '../../server/src/testing/start-server';
import known from './fixtures/server-v1.json';

// Version 0.1 wrote these files, and `known` is what its student's device held. Never write them again: add new ones.
const stored = (extension) => join(import.meta.dirname, `fixtures/server-v1.${extension}`);

async function open(scratch) {
  const server = await startServer({ env: scratch.env, clock: () => Date.parse(known.madeAt) });
  onTestFinished(() => server.close().then(scratch.remove));
  const { body: session } = await client(server).refresh(known.refreshToken);
  expect(session.user).toEqual(known.user);
  return client(server, session.accessToken);
}

async function expectEverythingWorks(device) {
  const added = events(1);
  await device.push(added);
  expect((await device.pullAll()).records).toEqual([...known.records, ...added]);
  expect((await device.login(known.user.email)).status).toBe(200);
  expect((await device.refresh(known.deletedAccountToken)).outcome).toBe('401 account_deleted');
  expect((await device.refresh(known.retiredToken)).outcome).toBe('401 invalid_token');
  expect((await device.call('GET', '/account')).outcome).toBe('401 invalid_token');
}

test('a database of version 0.1 opens, with its sign-ins and cursors still good', async () => {
  const scratch = await scratchDatabase('');
  copyFileSync(stored('sqlite'), sqliteFile(scratch.dir));
  const device = await open(scratch);
  const records = known.records.slice(-known.recordsAfterCursor);
  expect(await device.pull(known.cursor)).toMatchObject({ reset: false, records });
  await expectEverythingWorks(device);
});

test('a backup of version 0.1 restores, into either kind of database', async () => {
  const scratch = await scratchDatabase();
  await restore(readSettings(scratch.env), stored('backup'), false);
  const device = await open(scratch);
  expect(await device.pull(known.cursor)).toMatchObject({ reset: true });
  await expectEverythingWorks(device);
});
