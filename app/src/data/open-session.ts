import type { Session, User } from '@grade/domain/protocol/auth';
import type { ApiRequest, Send } from './api';
import type { AuthProvider } from './auth/auth-provider';
import { saveSignIn, saveUser } from './auth/saved-sign-in';
import { createTokenKeeper, type TokenKeeper } from './auth/token-keeper';
import type { Device } from './device';
import { type EditableWorkspace, openWorkspace } from './store/open-workspace';
import { openReplica } from './store/replica';
import { createSync, type Sync } from './sync/create-sync';
import { queueEverything } from './sync/queue-everything';
import { type Schedule, scheduleSync } from './sync/schedule';

export interface OpenSession {
  readonly workspace: EditableWorkspace;
  readonly sync: Sync;
  readonly request: ApiRequest;
  readonly tokens: TokenKeeper;
  firstPullDone(): boolean;
  setUser(user: User): void;
  close(): Promise<void>;
}

interface Parts {
  readonly device: Device;
  readonly auth: AuthProvider;
  readonly send: Send;
  onUser(user: User): void;
  onEnded(reason: 'refused' | 'accountDeleted'): void;
}

/** Opens an account's database and starts its sync, without waiting for the network. */
export async function openSession(signIn: Session, database: string, parts: Parts): Promise<OpenSession> {
  const { device, auth, send, onUser, onEnded } = parts;
  const driver = await device.databases.open(database);
  try {
    const replica = await openReplica(driver);
    const owner = signIn.user.id;
    if (replica.progress().owner !== owner) {
      await replica.transact(async (transaction) => {
        await queueEverything(transaction);
        transaction.progress = { ...transaction.progress, owner };
      });
    }

    const tokens = createTokenKeeper(auth, signIn, {
      onEnded,
      onRenewed(session) {
        saveSignIn(device, session);
        onUser(session.user);
      },
    });
    const request: ApiRequest = (path, options) =>
      tokens.call((accessToken) => send(path, { ...options, accessToken }));
    const sync = createSync(replica, request, device);
    let schedule: Schedule | undefined;
    const workspace = await openWorkspace(replica, device.now, () => schedule?.wrote());
    if (!device.manualSync) schedule = scheduleSync(sync, device);

    return {
      workspace,
      sync,
      request,
      tokens,
      firstPullDone: () => replica.progress().firstPullDone,
      setUser(user) {
        saveUser(device, user);
        onUser(user);
      },
      close() {
        schedule?.stop();
        tokens.release();
        return replica.close();
      },
    };
  } catch (error) {
    await driver.close().catch(() => undefined);
    throw error;
  }
}
