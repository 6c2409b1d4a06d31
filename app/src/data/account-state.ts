import type { User } from '@grade/domain/protocol/auth';
import type { ApiRequest } from './api';
import type { EditableWorkspace } from './store/open-workspace';
import type { Sync } from './sync/create-sync';

/** `refused` keeps the records on the device. `signedOut` and `accountDeleted` have removed them. */
export type SignedOutReason = 'start' | 'signedOut' | 'refused' | 'accountDeleted';

export interface SignedOut {
  readonly phase: 'signedOut';
  readonly reason: SignedOutReason;
  /** The address of a refused sign-in. */
  readonly email?: string | null;
  /** Removes a refused sign-in's records, for a student who is leaving a shared computer. */
  readonly erase?: () => Promise<void>;
  /** Set when a sign-in found the records of an earlier account of its address, and waits to hear their fate. */
  readonly takeOver?: (take: boolean) => Promise<void>;
}

export interface Ready {
  readonly phase: 'ready';
  readonly user: User;
  readonly workspace: EditableWorkspace;
  readonly sync: Sync;
  /** Until then an empty library may only mean that the records are on their way. */
  readonly firstPullDone: boolean;
  /** A call to the server as this student. */
  readonly request: ApiRequest;
  reloadProfile(): Promise<void>;
  rename(displayName: string): Promise<void>;
  changePassword(currentPassword: string, password: string): Promise<void>;
  /** Syncs, then removes the account from this device. False, with nothing done, unless the server has everything. */
  signOut(): Promise<boolean>;
  signOutDiscardingChanges(): Promise<void>;
  deleteAccount(password?: string): Promise<void>;
}

/** The database would not open. Nothing in it has been touched. */
export interface Failed {
  readonly phase: 'failed';
  readonly error: unknown;
  retry(): Promise<void>;
  /** Set when it is damaged. `wouldLose`, with nothing done, when what the server lacks cannot all be read. */
  readonly repair?: (acceptLoss: boolean) => Promise<'wouldLose' | undefined>;
}

export type AccountState = SignedOut | { readonly phase: 'opening' } | Failed | Ready;
