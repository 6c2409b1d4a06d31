import { type Remote, wrap } from 'comlink';
import type { Databases } from '../data/sql-driver';
import type { SqliteWorker } from './sqlite-worker';

let started: { readonly remote: Remote<SqliteWorker>; readonly broken: Promise<never> } | undefined;

function start(): NonNullable<typeof started> {
  const worker = new Worker('/sqlite/worker.js', { type: 'module' });
  const broken = new Promise<never>((_resolve, reject) => {
    worker.onerror = () => reject(new Error('The database worker did not load'));
  });
  return { remote: wrap<SqliteWorker>(worker), broken };
}

async function call<T>(ask: (remote: Remote<SqliteWorker>) => Promise<T>): Promise<[Remote<SqliteWorker>, T]> {
  started ??= start();
  const { remote, broken } = started;
  broken.catch(() => {
    started = undefined;
  });
  return [remote, await Promise.race([ask(remote), broken])];
}

export const databases: Databases = {
  async open(name) {
    const [remote] = await call((worker) => worker.open(name));
    // Without this a browser may evict the database, and any changes not yet sent, when the disk fills.
    void navigator.storage.persist();
    return { execute: (sql, values = []) => remote.execute(name, sql, values), close: () => remote.close(name) };
  },
  async remove(name) {
    await call((worker) => worker.remove(name));
  },
};
