import fc from 'fast-check';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { client, event, newEmail, signUp } from '../../server/src/testing/client';
import { startServer } from '../../server/src/testing/start-server';

let ahead = 0;
const server = await startServer({ clock: () => Date.now() + ahead });
const anyone = client(server);
afterAll(() => server.close());

test('an account never reads or changes another’s records, even with the same ids', async () => {
  const [a, b] = [await signUp(server), await signUp(server)];
  const mine = event();
  await a.push([mine]);
  expect((await b.pullAll()).records).toEqual([]);
  await b.push([event({ id: mine.id, updatedAt: '2025-06-01T00:00:00.000Z', deleted: true })]);
  expect((await a.pullAll()).records).toEqual([mine]);
});

test('forged, unsigned and expired tokens get 401', async () => {
  const { accessToken } = (await signUp(server)).session;
  const status = async (token) => (await client(server, token).call('GET', '/sync/pull')).status;
  const claims = decodeJwt(accessToken);
  expect(await status(accessToken)).toBe(200);
  expect(await status(await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)))).toBe(
    401,
  );
  expect(await status(new UnsecuredJWT(claims).encode())).toBe(401);
  ahead += 20 * 60_000;
  expect(await status(accessToken)).toBe(401);
});

test('a refresh token lasts until a successor is used, and reuse then revokes its family', async () => {
  const { refreshToken } = (await signUp(server)).session;
  await anyone.refresh(refreshToken);
  const retried = await anyone.refresh(refreshToken);
  const next = await anyone.refresh(retried.body.refreshToken);
  expect(next.status).toBe(200);
  expect((await anyone.refresh(refreshToken)).status).toBe(401);
  expect((await anyone.refresh(next.body.refreshToken)).status).toBe(401);
});

test('guessing is throttled, and answers alike whether or not the account exists', async () => {
  async function guesses(email) {
    const outcomes = [];
    for (let n = 0; n < 12; n++) outcomes.push((await anyone.login(email, 'a wrong password')).outcome);
    return outcomes;
  }
  const known = await guesses((await signUp(server)).email);
  expect([known[0], known.at(-1)]).toEqual(['401 invalid_credentials', '429 too_many_attempts']);
  expect(await guesses(newEmail())).toEqual(known);
});

test('300 students behind one address all register and sign in', async () => {
  const school = await startServer({ env: { SIGN_INS_PER_MINUTE: undefined } });
  try {
    for (let n = 0; n < 300; n++) expect((await client(school).login((await signUp(school)).email)).status).toBe(200);
  } finally {
    await school.close();
  }
});

test('no malformed request gets a 500', async () => {
  const student = await signUp(server);
  const value = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom('\0', '\ud800', 'a\0@example.com', [event({ data: { title: '\0' } })]),
  );
  const keys = ['email', 'password', 'refreshToken', 'token', 'records', 'image', 'subjects'];
  const body = fc.oneof(fc.string(), fc.record(Object.fromEntries(keys.map((key) => [key, value]))));
  const path = fc.constantFrom(
    '/auth/register',
    '/auth/login',
    '/auth/refresh',
    '/auth/reset/confirm',
    '/sync/push',
    '/scan',
  );
  await fc.assert(
    fc.asyncProperty(path, body, async (to, sent) => (await student.call('POST', to, sent)).status !== 500),
    { seed: 3, numRuns: 400 },
  );
});
