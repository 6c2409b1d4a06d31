import type { Library } from '@grade/domain/records/library';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../serial-queue';
import type { SqlDriver } from '../sql-driver';
import { loadContents, withRows } from './load-library';
import { inTransaction, migrate } from './migrate';
import { type Row, storeMarks, storeRecords } from './rows';

/** How far this copy has got. It is stored in the transaction that it describes. */
export interface Progress {
  readonly owner: string | null;
  readonly cursor: string | null;
  readonly firstPullDone: boolean;
  /** The server's time at the last pull. */
  readonly lastContact: number | null;
  /** The server's clock less the device's. */
  readonly clockOffset: number;
  readonly lastChange: number;
}

export interface Counts {
  /** Things that the student did: a result with nine scores is 1. */
  readonly waiting: number;
  readonly rejected: number;
  readonly replaced: number;
  /** Records that only a newer app can read. */
  readonly unreadable: number;
}

export interface Transaction {
  readonly driver: SqlDriver;
  progress: Progress;
  /** Stores each row, given with the one that it replaces. Only a new `record` or `mark` object is written. */
  store(rows: readonly (readonly [row: Row, before: Row | undefined])[]): Promise<void>;
  afterCommit(listener: () => void): void;
}

/** One account's database, and its picture in memory, which changes only after a commit. */
export interface Replica {
  readonly library: StoreApi<Library>;
  readonly counts: StoreApi<Counts>;
  progress(): Progress;
  transact<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Waits its turn, so that it never sees half of a transaction. */
  use<T>(work: (driver: SqlDriver) => Promise<T>): Promise<T>;
  /** Lets queued work finish. Later work is refused. */
  close(): Promise<void>;
}

const START: Progress = {
  owner: null,
  cursor: null,
  firstPullDone: false,
  lastContact: null,
  clockOffset: 0,
  lastChange: 0,
};

async function count(driver: SqlDriver, unreadable: number): Promise<Counts> {
  // Steps from one change to the next in the index, so that a waiting import does not slow each save.
  const [row] = await driver.execute(
    `WITH RECURSIVE changes (number) AS (
       SELECT min(change) FROM queue WHERE state = 'waiting' UNION ALL
       SELECT (SELECT min(change) FROM queue WHERE state = 'waiting' AND change > number) FROM changes
       WHERE number IS NOT NULL)
     SELECT (SELECT count(number) FROM changes) AS waiting, (SELECT count(*) FROM replaced) AS replaced,
       (SELECT count(*) FROM queue WHERE state = 'rejected') AS rejected`,
  );
  return {
    waiting: Number(row?.waiting),
    rejected: Number(row?.rejected),
    replaced: Number(row?.replaced),
    unreadable,
  };
}

export async function openReplica(driver: SqlDriver): Promise<Replica> {
  await migrate(driver);
  const [saved] = await driver.execute('SELECT body FROM progress');
  let progress: Progress = saved ? JSON.parse(saved.body as string) : START;
  let contents = await loadContents(driver);
  const firstCounts = await count(driver, contents.unreadable.length);
  const library = createStore(() => contents.library);
  const counts = createStore(() => firstCounts);
  const enqueue = createSerialQueue();
  let closed = false;

  const use: Replica['use'] = (work) =>
    closed ? Promise.reject(new Error('The database is closed')) : enqueue(() => work(driver));

  async function run<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const stored: Row[] = [];
    const listeners: (() => void)[] = [];
    let mustReload = false;
    const transaction: Transaction = {
      driver,
      progress,
      afterCommit: (listener) => listeners.push(listener),
      async store(rows) {
        const records: Row[] = [];
        const marks: Row[] = [];
        for (const [row, before] of rows) {
          if (row.record !== before?.record) {
            records.push(row);
            stored.push(row);
            // The library can only gain records. One that turns unreadable, or readable again, needs a fresh one.
            mustReload ||= row.shelf === null || (before !== undefined && before.shelf !== row.shelf);
          }
          if (row.mark !== (before?.mark ?? null)) marks.push(row);
        }
        await storeRecords(driver, records);
        await storeMarks(driver, marks);
      },
    };

    const done = await inTransaction(driver, async () => {
      const result = await work(transaction);
      if (transaction.progress !== progress) {
        await driver.execute('INSERT OR REPLACE INTO progress VALUES (1, ?)', [JSON.stringify(transaction.progress)]);
      }
      const next = mustReload ? await loadContents(driver) : withRows(contents, stored);
      return { result, contents: next, counts: await count(driver, next.unreadable.length) };
    });

    progress = transaction.progress;
    contents = done.contents;
    for (const listener of listeners) listener();
    library.setState(contents.library, true);
    if (!shallow(done.counts, counts.getState())) counts.setState(done.counts, true);
    return done.result;
  }

  return {
    library,
    counts,
    progress: () => progress,
    use,
    transact: (work) => use(() => run(work)),
    close() {
      if (closed) return Promise.resolve();
      closed = true;
      return enqueue(() => driver.close());
    },
  };
}
