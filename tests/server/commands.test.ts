import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { SERVER_ENTRY } from '../../scripts/build/paths';
import { HOUR_MS, MINUTE_MS } from '../../server/src/clock';
import { client, events, PASSWORD, signUp } from '../../server/src/testing/client';
import { scratchDatabase } from '../../server/src/testing/scratch-database';
import { startServer } from '../../server/src/testing/start-server';
import { runCommand } from '../support/run-command';

/** A running server, and the built command set up as that server is. */
async function install(options = {}) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  const { DATA_DIR, DATABASE_URL } = server.settings;
  const settings = { DATA_DIR, DATABASE_URL, ...options.env };
  return {
    server,
    file: join(DATA_DIR, 'saved.backup'),
    run: (...args) => runCommand(process.execPath, [SERVER_ENTRY, ...args], settings),
  };
}

const refusal = (text) => ({ code: 1, stdout: '', stderr: expect.stringContaining(text) });

test('backup writes a private file while the server runs, and never overwrites one', async () => {
  const { server, file, run } = await install();
  await (await signUp(server)).push(events(600));
  expect(await run('backup', file)).toMatchObject({ code: 0, stdout: `Wrote ${file} (accounts: 1, records: 600)\n` });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await run('backup', file)).toEqual(refusal('already exists'));
});

test('restore needs --replace, resets devices, and leaves a deleted account deleted', async () => {
  const { server, file, run } = await install();
  const [student, leaver] = [await signUp(server), await signUp(server)];
  const saved = events(600);
  await student.push(saved);
  await run('backup', file);
  await student.push(events(1));
  await leaver.succeed('DELETE', '/account', { password: PASSWORD });
  const { cursor } = await student.pullAll();

  expect(await run('restore', file)).toEqual(refusal('--replace'));
  expect((await run('restore', file, '--replace')).stdout).toContain('accounts: 1, records: 600');
  const { records, pages } = await student.pullAll(cursor);
  expect([pages[0].reset, records]).toEqual([true, saved]);
  expect((await leaver.call('GET', '/account')).outcome).toBe('401 account_deleted');
});

test('a cut-off, foreign or missing backup changes nothing', async () => {
  const { server, file, run } = await install();
  const student = await signUp(server);
  await student.push(events(1000));
  const whole = readFileSync(await server.backup());
  const { cursor } = await student.pullAll();

  expect(await run('restore', file, '--replace')).toEqual(refusal('no file'));
  for (const bytes of [whole.subarray(0, -100), whole.subarray(0, -4), 'scores.csv', '']) {
    writeFileSync(file, bytes);
    expect(await run('restore', file, '--replace')).toEqual(refusal('Nothing was changed'));
  }
  expect(await student.pull(cursor)).toMatchObject({ reset: false, records: [] });
  expect((await student.pullAll()).records).toHaveLength(1000);
});

test('a reset link works once, ends every sign-in, and expires in an hour', async () => {
  let ahead = 0;
  const env = { PUBLIC_URL: 'https://scores.example.jp' };
  const { server, run } = await install({ env, clock: () => Date.now() + ahead });
  const anyone = client(server);
  const { email, session } = await signUp(server);
  async function newLink() {
    const link = new URL((await run('reset-link', email.toUpperCase())).stdout);
    expect(link.origin + link.pathname).toBe('https://scores.example.jp/reset-password');
    return new URLSearchParams(link.hash.slice(1)).get('token');
  }
  const use = async (token, password) =>
    (await anyone.call('POST', '/auth/reset/confirm', { token, password })).outcome;

  const late = await newLink();
  ahead = HOUR_MS;
  expect(await use(late, 'never a password')).toBe('400 invalid_reset_link');

  const token = await newLink();
  ahead = 58 * MINUTE_MS;
  const twice = await Promise.all([use(token, 'a newer password'), use(token, 'a newer password')]);
  expect(twice.sort()).toEqual(['200', '400 invalid_reset_link']);
  expect((await anyone.refresh(session.refreshToken)).status).toBe(401);
  expect((await anyone.login(email)).status).toBe(401);
  expect((await anyone.login(email, 'a newer password')).status).toBe(200);
  expect(await run('reset-link', 'nobody@example.com')).toEqual(refusal('No account'));
});

test('a mistyped command, setting or folder is named, and creates nothing', async () => {
  const { dir, remove } = await scratchDatabase('');
  onTestFinished(remove);
  const run = (args, settings) => runCommand(process.execPath, [SERVER_ENTRY, ...args], settings, dir);
  expect(await run(['bakcup', 'saved'])).toEqual(refusal('Cannot run "bakcup saved"'));
  expect(await run(['backup'])).toEqual(refusal('backup FILE'));
  expect(await run(['--port=80'])).toEqual(refusal("Unknown option '--port'"));
  expect(await run(['serve'], { PORT: 'eighty' })).toEqual(refusal('PORT: must be a whole number'));
  expect(await run(['backup', 'saved'], { DATA_DIR: 'dta' })).toEqual(refusal('There is no database in'));
  expect(readdirSync(dir)).toEqual([]);
});

test('serve names a port that is in use', async () => {
  const { server } = await install();
  const settings = { DATA_DIR: server.settings.DATA_DIR, PORT: new URL(server.url).port, LOG_LEVEL: 'silent' };
  expect(await runCommand(process.execPath, [SERVER_ENTRY], settings)).toEqual(refusal('the port is in use'));
});
