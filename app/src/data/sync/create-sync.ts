import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, type ApiRequest } from '../api';
import type { Device } from '../device';
import { createSerialQueue } from '../serial-queue';
import type { Counts, Replica } from '../store/replica';
import { createHistory, type SyncHistory } from './history';
import { createPull } from './pull';
import { createPush } from './push';

export interface SyncStatus extends Counts {
  readonly online: boolean;
  readonly running: boolean;
  /** Why the last run failed: an `ApiError` code, or `storage`. */
  readonly problem: string | null;
  /** By the server's clock, in milliseconds. */
  readonly lastSyncAt: number | null;
}

export interface Sync extends SyncHistory {
  readonly status: StoreApi<SyncStatus>;
  /** Pulls, pushes and pulls, after any run under way. It never rejects: false means that `problem` says why. */
  run(): Promise<boolean>;
  /** The same, with another try for the records that the server rejected. */
  retry(): Promise<boolean>;
}

/** Edits made during a run get further rounds, but a student who keeps typing must not hold it open. */
const ROUNDS_MAX = 3;

export function createSync(
  replica: Replica,
  request: ApiRequest,
  { now, network }: Pick<Device, 'now' | 'network'>,
): Sync {
  const pull = createPull(replica, request, now);
  const push = createPush(replica, request, now);
  const status = createStore<SyncStatus>(() => ({
    ...replica.counts.getState(),
    online: network.isOnline(),
    running: false,
    problem: null,
    lastSyncAt: replica.progress().lastContact,
  }));
  replica.counts.subscribe((counts) => status.setState(counts));

  const enqueue = createSerialQueue();
  let next: Promise<boolean> | null = null;
  // The server may have been updated, or given more room, since the app was last open.
  let retryRejected = true;

  async function exchange(): Promise<void> {
    await pull();
    if (retryRejected && replica.counts.getState().rejected > 0) {
      await replica.transact(({ driver }) =>
        driver.execute(`UPDATE queue SET state = 'waiting', rejection = NULL WHERE state = 'rejected'`),
      );
    }
    retryRejected = false;
    for (let round = 0; round < ROUNDS_MAX && replica.counts.getState().waiting > 0; round++) {
      await push();
      await pull();
    }
  }

  function run(): Promise<boolean> {
    next ??= enqueue(async () => {
      next = null;
      status.setState({ running: true });
      const problem = await exchange().then(
        () => null,
        (error) => (error instanceof ApiError ? error.code : 'storage'),
      );
      const { lastContact } = replica.progress();
      status.setState({
        running: false,
        problem,
        online: network.isOnline(),
        ...(problem === null && { lastSyncAt: lastContact }),
      });
      return problem === null;
    });
    return next;
  }

  return {
    ...createHistory(replica),
    status,
    run,
    retry() {
      retryRejected = true;
      return run();
    },
  };
}
