import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS } from '../../server/src/clock';
import { client, event, PASSWORD, signUp } from '../../server/src/testing/client';
import { startServer } from '../../server/src/testing/start-server';
import { runServer } from '../support/run-server';
import { CARD, scan } from './scanning';

const TITLE = 'ひみつの志望校';
const PHOTO_BYTES = CARD.subarray(30_000, 30_030);
const PHOTO_TEXT = PHOTO_BYTES.toString('base64');

const bytesIn = (folder) => Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));

test('the log names no student, record, token or photo, even when an error quotes them', async () => {
  const lines = [];
  const server = await startServer({
    logTo: { write: (line) => lines.push(line) },
    recognizer: {
      recognize: (image, subjects) => Promise.reject(new Error(`${subjects} ${image.toString('base64')}`)),
      close: async () => {},
    },
  });
  onTestFinished(() => server.close());
  const student = await signUp(server);
  const { email, session } = student;
  const record = event({}, TITLE);

  await student.push([record]);
  const { cursor } = await student.pullAll();
  await student.pull(cursor);
  await student.refresh(session.refreshToken);
  await student.login(email, 'a wrong password');
  await student.call('POST', '/auth/login', `{"email": "${email}", "password": ${PASSWORD}`);
  await client({ url: server.url }).call('GET', `/${email}?token=${session.accessToken}`);
  await student.call('GET', `/%zz${email}`);
  await scan(student);
  // PostgreSQL's error quotes the row that breaks this.
  await sql`create unique index one_record on records (account_id)`.execute(server.query);
  expect((await student.call('POST', '/sync/push', { records: [event({}, TITLE)] })).status).toBe(500);

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ method: 'GET', route: '/sync/pull', status: 200 }));
  expect(entries.filter(({ err }) => err).map(({ msg }) => msg)).toEqual(['scan_failed', 'internal']);
  // The address that the server listens on is its own.
  const log = lines.filter((line) => !line.includes('listening')).join('');
  const { accessToken, refreshToken, user } = session;
  const secrets = [email, PASSWORD, accessToken, refreshToken, user.id, record.id, TITLE, cursor, '国語', PHOTO_TEXT];
  expect([...secrets, '127.0.0.1'].filter((secret) => log.includes(secret))).toEqual([]);
});

test("within an hour, a deleted account is in none of SQLite's files", async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const server = await startServer({ env: { DATABASE_URL: '' } });
  onTestFinished(() => server.close());
  const [leaver, stayer] = [await signUp(server), await signUp(server)];
  await leaver.push([event({}, TITLE)]);
  await leaver.succeed('DELETE', '/account', { password: PASSWORD });

  vi.advanceTimersByTime(HOUR_MS);
  const traces = () =>
    [leaver.email, TITLE, stayer.email].filter((trace) => bytesIn(server.settings.DATA_DIR).includes(trace));
  await expect.poll(traces, { timeout: 30_000 }).toEqual([stayer.email]);
});

test('a scanned photo, and what was read from it, reach no file and no log', async () => {
  const home = mkdtempSync(join(tmpdir(), 'grade-home-'));
  const untouched = statSync(home).mtimeMs;
  const server = await runServer({ HOME: home, TMPDIR: home, XDG_CACHE_HOME: home, LOG_LEVEL: 'debug' });
  onTestFinished(async () => {
    await server.stop();
    rmSync(home, { recursive: true });
  });
  const student = await signUp(server);
  expect((await scan(student)).status).toBe(200);

  // A folder's time also tells of a file that was made and removed again.
  expect([readdirSync(home), statSync(home).mtimeMs]).toEqual([[], untouched]);
  const kept = Buffer.concat([bytesIn(server.dataDir), Buffer.from(server.output())]);
  expect(kept.includes(student.email)).toBe(true);
  expect([PHOTO_BYTES, PHOTO_TEXT, '国語'].filter((trace) => kept.includes(trace))).toEqual([]);
});
