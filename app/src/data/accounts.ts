import type { AuthOptions, Session, User } from '@grade/domain/protocol/auth';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountState, Failed, Ready, SignedOutReason } from './account-state';
import { createSend, hasCode } from './api';
import type { Credentials, PlatformProof } from './auth/auth-provider';
import { createLocalCopies } from './auth/local-copies';
import { createRemoteAuthProvider } from './auth/remote-auth-provider';
import { forgetSignIn, readSignIn, saveSignIn } from './auth/saved-sign-in';
import type { Device } from './device';
import { type OpenSession, openSession } from './open-session';
import { isDamage, repairCopy } from './repair-copy';
import { createSerialQueue } from './serial-queue';

const SERVER_URL = 'account.serverUrl';

/** Who is signed in on this device. The calls that reach the server reject with an `ApiError`. */
export interface Accounts {
  readonly state: StoreApi<AccountState>;
  serverUrl(): string;
  /** Takes an address from `parseServerAddress`, while signed out. */
  setServerUrl(address: string): void;
  options(): Promise<AuthOptions>;
  register(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signInWithPlatform(proof: PlatformProof): Promise<void>;
  requestReset(email: string, language: 'ja' | 'en'): Promise<void>;
  confirmReset(token: string, password: string): Promise<void>;
  /** Stops syncing and closes the database, as quitting the app does. */
  close(): Promise<void>;
}

export function createAccounts(device: Device): Accounts {
  const serverUrl = (): string => device.settings.get(SERVER_URL) ?? device.serverUrl;
  const send = createSend(device, serverUrl);
  const auth = device.authProvider ?? createRemoteAuthProvider(send);
  const copies = createLocalCopies(device);
  const saved = readSignIn(device);
  const state = createStore<AccountState>(() =>
    saved ? { phase: 'opening' } : { phase: 'signedOut', reason: 'start' },
  );
  const show = (next: AccountState): void => state.setState(next, true);
  // Opening, closing and deleting take turns, so that a quick sign-in cannot open a file that is being removed.
  const inTurn = createSerialQueue();
  let current: OpenSession | undefined;

  async function closeCurrent(): Promise<void> {
    const closing = current;
    current = undefined;
    await closing?.close().catch(() => undefined);
  }

  const erase = (database: string): Promise<void> =>
    inTurn(async () => {
      if (current) return;
      copies.abandon(database);
      show({ phase: 'signedOut', reason: 'signedOut' });
      await copies.sweep();
    });

  async function open(signIn: Session): Promise<void> {
    show({ phase: 'opening' });
    try {
      await closeCurrent();
      const database = copies.claim(signIn.user);
      const end = (reason: SignedOutReason): Promise<void> =>
        inTurn(async () => {
          if (current !== session) return;
          // First, or a refresh that is under way would save the sign-in again.
          session.tokens.release();
          const keepsRecords = reason === 'refused';
          if (!keepsRecords) copies.abandon(database);
          await forgetSignIn(device);
          show({
            phase: 'signedOut',
            reason,
            ...(keepsRecords && { email: signIn.user.email, erase: () => erase(database) }),
          });
          await closeCurrent();
          await copies.sweep();
        });
      const update = (change: Partial<Ready>): void => {
        const shown = state.getState();
        if (current === session && shown.phase === 'ready') show({ ...shown, ...change });
      };
      const session: OpenSession = await openSession(signIn, database, {
        device,
        auth,
        send,
        onEnded: (reason) => void end(reason).catch(() => undefined),
        onUser(user) {
          const shown = state.getState();
          if (shown.phase === 'ready' && !shallow(shown.user, user)) update({ user });
        },
      });
      current = session;
      if (!session.firstPullDone()) {
        const unsubscribe = session.sync.status.subscribe(() => {
          if (!session.firstPullDone()) return;
          unsubscribe();
          update({ firstPullDone: true });
        });
      }
      show({ phase: 'ready', user: signIn.user, ...signedIn(session, end) });
    } catch (error) {
      fail(signIn, error);
    }
  }

  function fail(signIn: Session, error: unknown): void {
    const repair: Failed['repair'] = (acceptLoss) =>
      inTurn(async () => {
        if (state.getState() !== failed) return undefined;
        try {
          if (!(await repairCopy(device.databases, copies, signIn.user, acceptLoss))) return 'wouldLose';
          await open(signIn);
        } catch (cause) {
          fail(signIn, cause);
        }
        return undefined;
      });
    const retry = (): Promise<void> => inTurn(() => open(signIn));
    const failed: Failed = { phase: 'failed', error, retry, ...(isDamage(error) && { repair }) };
    show(failed);
  }

  function signedIn(
    { workspace, sync, request, tokens, firstPullDone, setUser }: OpenSession,
    end: (reason: SignedOutReason) => Promise<void>,
  ): Omit<Ready, 'phase' | 'user'> {
    async function leave(): Promise<void> {
      await end('signedOut');
      // Offline, the server is not told. The token is gone from the device all the same, and expires.
      auth.logout(tokens.release()).catch(() => undefined);
    }
    async function loadUser(ask: (accessToken: string) => Promise<User>): Promise<void> {
      const user = await tokens.call(ask);
      // Saved after a sign-out, it would pair this student's database with the next one's tokens.
      if (!tokens.isReleased()) setUser(user);
    }
    return {
      workspace,
      sync,
      request,
      firstPullDone: firstPullDone(),
      reloadProfile: () => loadUser((token) => auth.profile(token)),
      rename: (name) => loadUser((token) => auth.rename(token, name)),
      changePassword: (old, password) => tokens.replace((token) => auth.changePassword(token, old, password)),
      signOutDiscardingChanges: leave,
      async signOut() {
        const before = sync.status.getState();
        // An empty queue is not enough: a server restored from a backup may lack records that it once confirmed.
        const confirmed = await sync.run();
        const { waiting, rejected, replaced } = sync.status.getState();
        // An edit that lost just now is only on this device, and the student has had no chance to restore it.
        if (!confirmed || waiting + rejected > 0 || replaced > before.replaced) return false;
        await leave();
        return true;
      },
      async deleteAccount(password) {
        await tokens
          .call((token) => auth.deleteAccount(token, password))
          .catch((error) => {
            // An earlier try got through, and its answer was lost.
            if (!hasCode(error, 'account_deleted')) throw error;
          });
        await end('accountDeleted');
      },
    };
  }

  async function enter(signIn: Session): Promise<void> {
    await closeCurrent();
    const start = async (): Promise<void> => {
      saveSignIn(device, signIn);
      await open(signIn);
    };
    const leftBehind = copies.leftBehindFor(signIn.user);
    if (!leftBehind) return start();
    await forgetSignIn(device);
    const takeOver = (take: boolean): Promise<void> =>
      inTurn(async () => {
        if (current) return;
        if (take) copies.handOver(leftBehind, signIn.user);
        else copies.abandon(leftBehind);
        await copies.sweep();
        await start();
      });
    show({ phase: 'signedOut', reason: 'refused', email: signIn.user.email, takeOver });
  }

  const enterWith = async (answer: Promise<Session>): Promise<void> => {
    const signIn = await answer;
    await inTurn(() => enter(signIn));
  };

  if (saved) void inTurn(() => open(saved));
  void inTurn(() => copies.sweep());

  return {
    state,
    serverUrl,
    setServerUrl: (address) => device.settings.set(SERVER_URL, address),
    options: () => auth.options(),
    register: (credentials) => enterWith(auth.register(credentials)),
    signIn: (credentials) => enterWith(auth.login(credentials)),
    signInWithPlatform: (proof) => enterWith(auth.loginWithPlatform(proof)),
    requestReset: (email, language) => auth.requestReset(email, language),
    confirmReset: (token, password) => enterWith(auth.confirmReset(token, password)),
    close: () => inTurn(closeCurrent),
  };
}
