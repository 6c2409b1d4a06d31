import type { Settings } from '../settings';
import type { OpenDatabase, Role } from './database';
import { migrate } from './migrations';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';

/** Connects, and brings the schema up to date. */
export async function openDatabase(settings: Settings, role: Role): Promise<OpenDatabase> {
  let database: OpenDatabase | undefined;
  try {
    database = settings.DATABASE_URL
      ? connectPostgres(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS)
      : connectSqlite(settings.DATA_DIR, role);
    await migrate(database);
    return database;
  } catch (cause) {
    // The first failure is the one to report.
    await database?.close().catch(() => {});
    const { message, code } = cause as NodeJS.ErrnoException;
    const place = settings.DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${settings.DATA_DIR})`;
    throw new Error(`Cannot open the database ${place}: ${message || code}`, { cause });
  }
}
