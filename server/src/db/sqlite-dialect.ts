import {
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';
import type Libsql from 'libsql';
import AsyncLibsql from 'libsql/promise';
import { adaptLibsql } from './adapt-libsql';

/** Waits for locks and for the disk on another thread, so that the server goes on reading requests meanwhile. */
class WritingDriver extends SqliteDriver {
  constructor(private readonly libsql: Libsql.Database) {
    super({ database: adaptLibsql(libsql) });
  }

  /** libsql's two interfaces wrap the same handle. Kysely lends it to one caller at a time, so they never overlap. */
  private async execOffThread(statement: string): Promise<void> {
    await AsyncLibsql.prototype.exec.call(this.libsql, statement);
  }

  /** A transaction that reads first and writes later fails at once if another process wrote between. This one waits. */
  override beginTransaction(_: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    return this.execOffThread(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate');
  }

  override commitTransaction(): Promise<void> {
    return this.execOffThread('commit');
  }

  /** A full disk ends the transaction by itself, and a second rollback's error would hide that one. */
  override async rollbackTransaction(): Promise<void> {
    if (this.libsql.inTransaction) this.libsql.exec('rollback');
  }

  /** Lets a transaction under way finish first. */
  override async destroy(): Promise<void> {
    await this.acquireConnection();
    await super.destroy();
  }
}

/** SQLite can roll back a schema change, so a crash never leaves half a migration. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export const readingDialect = (connect: () => Libsql.Database): Dialect =>
  new SqliteDialect({ database: async () => adaptLibsql(connect()) });

export const writingDialect = (libsql: Libsql.Database): Dialect =>
  Object.assign(
    readingDialect(() => libsql),
    { createDriver: () => new WritingDriver(libsql), createAdapter: () => new AtomicMigrationAdapter() },
  );
