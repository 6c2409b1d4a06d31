import { afterAll, describe, expect, it, vi } from 'vitest';
import { newEmail, PASSWORD } from '../../server/src/testing/client';
import { startIdentityProvider } from '../../server/src/testing/identity-provider';
import { connect } from './connected-device';
import { MINUTE, startStage } from './world';

const provider = await startIdentityProvider();
const stage = await startStage(provider.env);
afterAll(() => Promise.all([stage.server.close(), provider.stop()]));

type Phone = Awaited<ReturnType<typeof connect>>;
const signedOut = (phone: Phone, reason: string) =>
  vi.waitFor(() => expect(phone.state()).toMatchObject({ phase: 'signedOut', reason }));
const expireAccessTokens = () => {
  stage.clock.now += 120 * MINUTE;
};

describe('opening', () => {
  it('needs no network with a cached sign-in', async () => {
    const phone = await connect(stage);
    await phone.saveResult('模試');
    phone.wire.intercept = () => new Promise(() => {});
    await phone.restart();
    expect(await phone.resultNames()).toEqual(['模試']);
  });

  it('says when the first pull is done, and remembers it', async () => {
    const phone = await connect(stage);
    expect((await phone.session()).firstPullDone).toBe(false);
    await phone.sync();
    expect((await phone.session()).firstPullDone).toBe(true);
    await phone.restart();
    expect((await phone.session()).firstPullDone).toBe(true);
  });

  it('can be retried when the database fails, with nothing lost', async () => {
    const phone = await connect(stage);
    await phone.saveResult('模試');
    phone.device.databases.failWhen = () => true;
    await phone.restart();
    await expect(phone.session()).rejects.toThrow('full');
    expect(phone.state()).not.toHaveProperty('repair');
    phone.device.databases.failWhen = null;
    await Object(phone.state()).retry();
    expect(await phone.resultNames()).toEqual(['模試']);
  });
});

describe('tokens', () => {
  it('refreshes once for several refused calls, and retries each once', async () => {
    const phone = await connect(stage);
    const { request } = await phone.session();
    expireAccessTokens();
    phone.wire.calls.length = 0;
    await Promise.all([request('/account'), request('/account'), request('/account')]);
    expect(phone.wire.calls.sort()).toEqual([...Array(6).fill('/account'), '/auth/refresh']);
  });

  it.each([
    [
      'a lost answer',
      (forward: () => Promise<Response>) => forward().then(() => Promise.reject(new TypeError('lost'))),
    ],
    ['a 503', async () => Response.json({ error: { code: 'unavailable', message: '' } }, { status: 503 })],
    ["a portal's 401", async () => new Response('Sign in to this Wi-Fi', { status: 401 })],
  ])('stays signed in after %s to a refresh', async (_name, answer) => {
    const phone = await connect(stage);
    expireAccessTokens();
    phone.wire.intercept = (path, forward) => (path === '/auth/refresh' ? answer(forward) : forward());
    expect(await phone.sync()).toBe(false);
    phone.wire.intercept = undefined;
    await phone.restart();
    expect(await phone.sync()).toBe(true);
  });

  it('stays signed in when a sync meets its own password change', async () => {
    const phone = await connect(stage);
    let syncing: Promise<boolean> | undefined;
    phone.wire.intercept = async (path, forward) => {
      const response = await forward();
      if (path !== '/account/password') return response;
      syncing = phone.sync();
      await new Promise((resolve) => setTimeout(resolve, 100));
      return response;
    };
    await (await phone.session()).changePassword(PASSWORD, 'a newer password');
    expect(await syncing).toBe(true);
  });

  it('keeps what waits through a refused token, apart from other accounts, and then sends it', async () => {
    const phone = await connect(stage);
    const tablet = await connect(stage, phone.credentials.email);
    await phone.saveResult('電車で');
    await (await tablet.session()).changePassword(PASSWORD, 'a newer password');
    await phone.sync();
    await signedOut(phone, 'refused');

    await phone.accounts.register({ email: newEmail(), password: PASSWORD });
    expect(await phone.resultNames()).toEqual([]);
    await (await phone.session()).signOut();

    await phone.accounts.signIn({ ...phone.credentials, password: 'a newer password' });
    await phone.sync();
    await tablet.sync();
    expect(await tablet.resultNames()).toEqual(['電車で']);
  });
});

describe('leaving', () => {
  it('sends first, then removes the database and tokens', async () => {
    const phone = await connect(stage);
    await phone.saveResult('模試');
    expect(await (await phone.session()).signOut()).toBe(true);
    expect(phone.device.databases.names()).toEqual([]);
    expect(phone.device.secrets.get('account.tokens')).toBeNull();
    expect(phone.wire.calls.at(-1)).toBe('/auth/logout');

    await phone.accounts.signIn(phone.credentials);
    await phone.sync();
    expect(await phone.resultNames()).toEqual(['模試']);
  });

  /** Holds back the answers to one call, and returns what lets them through. */
  function holdAnswers(phone: Phone, held: string) {
    let release = () => {};
    const released = new Promise<void>((resolve) => {
      release = resolve;
    });
    phone.wire.intercept = async (path, forward) => {
      const answer = await forward();
      if (path === held) await released;
      return answer;
    };
    return release;
  }

  it("never takes one student's late profile for the next one's", async () => {
    const phone = await connect(stage);
    const first = await phone.session();
    const release = holdAnswers(phone, '/account');
    const reloading = first.reloadProfile();
    await first.signOut();
    const email = newEmail();
    await phone.accounts.register({ email, password: PASSWORD });
    release();
    await reloading;
    await phone.restart();
    expect((await phone.session()).user.email).toBe(email);
  });

  it('keeps no tokens from a refresh that is answered while the keychain is being cleared', async () => {
    const phone = await connect(stage);
    const { secrets } = phone.device;
    const release = holdAnswers(phone, '/auth/refresh');
    expireAccessTokens();
    const syncing = phone.sync();
    await vi.waitFor(() => expect(phone.wire.calls).toContain('/auth/refresh'), 30_000);
    const { remove } = secrets;
    secrets.remove = async (key) => {
      await remove(key);
      release();
      await syncing;
    };
    await (await phone.session()).signOutDiscardingChanges();
    expect(secrets.get('account.tokens')).toBeNull();
  });

  it('does nothing while changes wait, until told to discard them', async () => {
    const phone = await connect(stage);
    phone.device.network.set(false);
    await phone.saveResult('模試');
    expect(await (await phone.session()).signOut()).toBe(false);
    expect(await phone.resultNames()).toEqual(['模試']);
    await (await phone.session()).signOutDiscardingChanges();
    expect(phone.device.databases.names()).toEqual([]);
  });

  it('holds back offline with nothing waiting, since a restored server may lack what it confirmed', async () => {
    const phone = await connect(stage);
    const backup = await stage.server.backup();
    await phone.saveResult('模試');
    await phone.sync();
    await stage.server.restore(backup);
    phone.device.network.set(false);
    expect(await (await phone.session()).signOut()).toBe(false);
    expect(await phone.status()).toMatchObject({ waiting: 0, rejected: 0 });

    phone.device.network.set(true);
    expect(await (await phone.session()).signOut()).toBe(true);
    const tablet = await connect(stage, phone.credentials.email);
    await tablet.sync();
    expect(await tablet.resultNames()).toEqual(['模試']);
  });

  it('holds back once when its own sync finds that an edit has lost, since only this device can restore it', async () => {
    const phone = await connect(stage);
    const tablet = await connect(stage, phone.credentials.email);
    await tablet.saveResult('タブレット', 70, await phone.saveResult('スマホ'));
    await tablet.sync();
    const { signOut, sync } = await phone.session();
    expect(await signOut()).toBe(false);
    expect(await sync.replaced(10)).toMatchObject([{ record: { data: { name: 'スマホ' } } }]);
    expect(await signOut()).toBe(true);
  });

  it('can erase the records that a refused token left behind', async () => {
    const phone = await connect(stage);
    const tablet = await connect(stage, phone.credentials.email);
    await (await tablet.session()).changePassword(PASSWORD, 'a newer password');
    await phone.sync();
    await signedOut(phone, 'refused');
    await Object(phone.state()).erase();
    expect(phone.device.databases.names()).toEqual([]);
  });

  it('removes at the next start a database that could not be removed', async () => {
    const phone = await connect(stage);
    vi.spyOn(phone.device.databases, 'remove').mockRejectedValueOnce(new Error('locked'));
    await (await phone.session()).signOut();
    expect(phone.device.databases.names()).toHaveLength(1);
    await phone.restart();
    await vi.waitFor(() => expect(phone.device.databases.names()).toEqual([]));
  });

  it('clears another device after the account is deleted, even one whose access token has expired', async () => {
    const phone = await connect(stage);
    const tablet = await connect(stage, phone.credentials.email);
    await (await phone.session()).deleteAccount(PASSWORD);
    expireAccessTokens();
    await tablet.sync();
    await signedOut(tablet, 'accountDeleted');
    await tablet.restart();
    expect([...phone.device.databases.names(), ...tablet.device.databases.names()]).toEqual([]);
  });
});

describe('an account that the server no longer knows', () => {
  it.each([
    [true, ['模試']],
    [false, []],
  ])('is kept on the device, and taken into a new account if the answer is %s', async (take, names) => {
    const backup = await stage.server.backup();
    const phone = await connect(stage);
    await phone.saveResult('模試');
    await phone.sync();
    await stage.server.restore(backup);
    await phone.sync();
    await signedOut(phone, 'refused');

    await phone.accounts.register(phone.credentials);
    await Object(phone.state()).takeOver(take);
    await phone.sync();
    const tablet = await connect(stage, phone.credentials.email);
    await tablet.sync();
    expect(await tablet.resultNames()).toEqual(names);
    expect(phone.device.databases.names()).toHaveLength(1);
  });

  it('is offered to the same Apple user, who has no address, and to no other', async () => {
    const phone = await connect(stage);
    await (await phone.session()).signOut();
    const claims = { aud: 'apple-ios', nbf: 0, exp: Math.ceil(stage.clock.now / 1000) + 600 };
    const signInAs = async (sub: string) =>
      phone.accounts.signInWithPlatform(await provider.signIn({ ...claims, sub }, 'apple'));
    const backup = await stage.server.backup();
    await signInAs('student');
    await phone.saveResult('模試');
    await phone.sync();
    await stage.server.restore(backup);
    await phone.sync();
    await signedOut(phone, 'refused');

    await signInAs('classmate');
    expect(await phone.resultNames()).toEqual([]);
    await (await phone.session()).signOut();

    await signInAs('student');
    await Object(phone.state()).takeOver(true);
    expect(await phone.resultNames()).toEqual(['模試']);
  });
});
