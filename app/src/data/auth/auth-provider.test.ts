import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '../../../../server/src/testing/client';
import { startServer } from '../../../../server/src/testing/start-server';
import { createSend } from '../api';
import { createFakeAuthProvider } from '../testing/fake-auth-provider';
import { createSwitch } from '../testing/test-device';
import { createRemoteAuthProvider } from './remote-auth-provider';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const remote = () => createRemoteAuthProvider(createSend({ fetch, network: createSwitch(true) }, () => server.url));
const refuses = (call, code) => expect(call).rejects.toMatchObject({ code });

describe.each([
  ['the remote provider', remote],
  ['the fake provider', createFakeAuthProvider],
])('%s', (_name, create) => {
  async function registered() {
    const auth = create();
    const credentials = { email: newEmail(), password: PASSWORD };
    return { auth, credentials, ...(await auth.register(credentials)) };
  }

  it('signs in to the account that it registered, whatever the case of the address', async () => {
    const { auth, credentials, user } = await registered();
    expect(user).toMatchObject({ email: credentials.email, displayName: '', hasPassword: true });
    expect((await auth.login({ ...credentials, email: credentials.email.toUpperCase() })).user).toEqual(user);
  });

  it('refuses a taken address and a short password', async () => {
    const { auth, credentials } = await registered();
    await refuses(auth.register(credentials), 'email_taken');
    await refuses(auth.register({ email: newEmail(), password: 'short' }), 'invalid_request');
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { auth, credentials } = await registered();
    await refuses(auth.login({ ...credentials, password: 'not the password' }), 'invalid_credentials');
    await refuses(auth.login({ ...credentials, email: newEmail() }), 'invalid_credentials');
    await expect(auth.requestReset(newEmail(), 'ja')).resolves.toBeUndefined();
  });

  it('keeps a refresh token valid until a successor is used, and ends the family on its reuse', async () => {
    const { auth, refreshToken } = await registered();
    const lost = await auth.refresh(refreshToken);
    const next = await auth.refresh((await auth.refresh(refreshToken)).refreshToken);
    await refuses(auth.refresh(lost.refreshToken), 'invalid_token');
    await auth.profile(next.accessToken);
    await refuses(auth.refresh(refreshToken), 'invalid_token');
    await refuses(auth.refresh(next.refreshToken), 'invalid_token');
  });

  it('ends a sign-in at logout', async () => {
    const { auth, refreshToken } = await registered();
    await auth.logout(refreshToken);
    await refuses(auth.refresh(refreshToken), 'invalid_token');
  });

  it('ends other sign-ins when the password changes', async () => {
    const { auth, credentials, accessToken } = await registered();
    const other = await auth.login(credentials);
    await refuses(auth.changePassword(accessToken, 'not the password', 'a newer password'), 'wrong_password');
    const renewed = await auth.changePassword(accessToken, PASSWORD, 'a newer password');
    await refuses(auth.refresh(other.refreshToken), 'invalid_token');
    await auth.refresh(renewed.refreshToken);
    await auth.login({ ...credentials, password: 'a newer password' });
  });

  it('refuses a reset link that it never made', async () => {
    await refuses(create().confirmReset('made-up', 'a newer password'), 'invalid_reset_link');
  });

  it('keeps a display name', async () => {
    const { auth, accessToken } = await registered();
    await auth.rename(accessToken, '受験生');
    expect((await auth.profile(accessToken)).displayName).toBe('受験生');
  });

  it('tells the tokens of a deleted account from unknown ones', async () => {
    const { auth, accessToken, refreshToken } = await registered();
    await refuses(auth.deleteAccount(accessToken, 'not the password'), 'wrong_password');
    await auth.deleteAccount(accessToken, PASSWORD);
    await refuses(auth.profile(accessToken), 'account_deleted');
    await refuses(auth.refresh(refreshToken), 'account_deleted');
    await refuses(auth.refresh('unknown'), 'invalid_token');
  });
});
