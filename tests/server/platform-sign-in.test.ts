import { afterAll, expect, test } from 'vitest';
import { client, signUp } from '../../server/src/testing/client';
import { startIdentityProvider } from '../../server/src/testing/identity-provider';
import { startServer } from '../../server/src/testing/start-server';

const [provider, stranger] = [await startIdentityProvider(), await startIdentityProvider()];
const server = await startServer({ env: provider.env });
afterAll(async () => {
  await server.close();
  await Promise.all([provider.stop(), stranger.stop()]);
});

const signIn = async (body) => client(server).call('POST', '/auth/platform', await body);

test('a subject keeps its account, and an e-mail address links to no other', async () => {
  const { email, session } = await signUp(server);
  const first = await signIn(provider.signIn({ email }));
  expect(first.body.user.id).not.toBe(session.user.id);
  expect((await signIn(provider.signIn())).body.user.id).toBe(first.body.user.id);
  expect((await signIn(provider.signIn({ aud: 'apple-ios' }, 'apple'))).status).toBe(200);
});

test.each([{ iss: 'https://issuer.invalid' }, { aud: 'another-app' }, { exp: 1 }, { nonce: 'another' }])(
  'an ID token with %j is refused',
  async (claims) => expect((await signIn(provider.signIn(claims))).status).toBe(401),
);

test('an ID token signed with another key is refused', async () => {
  expect((await signIn(stranger.signIn({ iss: provider.issuer }))).status).toBe(401);
});
