import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sqliteFile } from '../../server/src/db/sqlite';
import { client, events, signUp } from '../../server/src/testing/client';
import { scratchDatabase } from '../../server/src/testing/scratch-database';
import { runServer } from '../support/run-server';

/** Pushes until the server is gone or the rounds are done, and notes each acknowledged id. */
async function keepPushing(device, rounds, onAcknowledged) {
  for (let round = 0; round < rounds; round++) {
    const results = await device.push(events(12)).catch(() => null);
    if (!results) return;
    onAcknowledged(results.filter(({ status }) => status === 'applied').map(({ id }) => id));
  }
}

test('after SIGKILL under load, every acknowledged record is there', async () => {
  const database = await scratchDatabase();
  const killed = await runServer(database.env);
  const student = await signUp(killed);
  const acknowledged = [];
  let alive = true;
  const note = (ids) => {
    if (acknowledged.push(...ids) < 1200 || !alive) return;
    alive = false;
    process.kill(killed.pid, 'SIGKILL');
  };
  await Promise.all(Array.from({ length: 16 }, () => keepPushing(student, 100, note)));
  await killed.stop();

  const restarted = await runServer(database.env);
  const { records } = await client(restarted, student.session.accessToken).pullAll().finally(restarted.stop);
  await database.remove();
  const stored = new Set(records.map(({ id }) => id));
  expect(alive).toBe(false);
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
});

test.runIf(process.env.TEST_DATABASE_URL)('two processes on one PostgreSQL skip no record', async () => {
  const database = await scratchDatabase();
  const servers = [await runServer(database.env), await runServer(database.env)];
  const { accessToken } = (await signUp(servers[0])).session;
  const devices = servers.map((server) => client(server, accessToken));
  const acknowledged = [];
  const seen = new Set();
  let cursor = '';
  let pushing = true;
  const pushes = Array.from({ length: 8 }, (_, n) =>
    keepPushing(devices[n % 2], 15, (ids) => acknowledged.push(...ids)),
  );
  void Promise.all(pushes).then(() => {
    pushing = false;
  });
  for (let turn = 0, last = false; !last; turn++) {
    last = !pushing;
    const pulled = await devices[turn % 2].pullAll(cursor);
    cursor = pulled.cursor;
    for (const { id } of pulled.records) seen.add(id);
  }
  await Promise.all(servers.map((server) => server.stop()));
  await database.remove();
  expect(acknowledged).toHaveLength(8 * 15 * 12);
  expect(acknowledged.filter((id) => !seen.has(id))).toEqual([]);
});

test('SIGTERM closes the port, answers the request under way, and exits with 0', async () => {
  const database = await scratchDatabase();
  onTestFinished(database.remove);
  const server = await runServer(database.env);
  const { accessToken } = (await signUp(server)).session;
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${accessToken}`,
    expect: '100-continue',
  };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
  await once(push, 'continue');

  const exitCode = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 10_000);
  const records = events(12);
  push.end(JSON.stringify({ records }));
  const [answer] = await once(push, 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);

  // Whoever copies the one file of a stopped server has everything.
  rmSync(`${sqliteFile(database.dir)}-wal`, { force: true });
  const restarted = await runServer(database.env);
  expect((await client(restarted, accessToken).pullAll().finally(restarted.stop)).records).toEqual(records);
});
