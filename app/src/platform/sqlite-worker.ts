import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../data/sql-driver';

// The web's SQLite, bundled apart from the app. op-sqlite's own worker runs the same engine, but it cannot delete a
// database at sign-out, and it lets a failed start remove every file in the pool.

const POOL = {
  name: 'grade-management',
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
  verbosity: 0,
};
const ATTEMPTS = 30;

// Each read, write and flush is a slow call into the browser, so pages are large and a commit is one flushed append to
// the log. The pool has no shared memory, which the log does without only under an exclusive lock. A page is closed
// without warning and the log is read again at each start, so it is kept short.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 100;
  PRAGMA journal_size_limit = 2000000;`;

async function installPool(): Promise<SAHPoolUtil> {
  const sqlite = await initSqlite();
  for (let attempt = 1; ; attempt++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL);
    } catch (error) {
      // Just after a reload the old page's worker can still hold the files.
      if (attempt === ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, 150));
    }
  }
}

let installed: SAHPoolUtil | undefined;
const opened = new Map<string, Database>();

const worker = {
  async open(name: string): Promise<void> {
    installed ??= await installPool();
    // Room for this database, its log and temporary files.
    await installed.reserveMinimumCapacity(installed.getFileCount() + 4);
    const database = new installed.OpfsSAHPoolDb(`/${name}`);
    try {
      opened.set(name, database.exec(SETTINGS));
    } catch (error) {
      database.close();
      throw error;
    }
  },
  execute(name: string, sql: string, values: readonly SqlValue[]): Record<string, unknown>[] {
    const database = opened.get(name);
    if (!database) throw new Error('The database is closed');
    return database.selectObjects(sql, values.length > 0 ? values : undefined);
  },
  close(name: string): void {
    opened.get(name)?.close();
    opened.delete(name);
  },
  async remove(name: string): Promise<void> {
    installed ??= await installPool();
    for (const suffix of ['', '-journal', '-wal']) installed.unlink(`/${name}${suffix}`);
  },
};

export type SqliteWorker = typeof worker;
expose(worker);
