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
    // Room for this database, its journal and temporary files.
    await installed.reserveMinimumCapacity(installed.getFileCount() + 4);
    opened.set(name, new installed.OpfsSAHPoolDb(`/${name}`));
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
