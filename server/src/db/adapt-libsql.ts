import type { SqliteDatabase, SqliteStatement } from 'kysely';
import type Libsql from 'libsql';
import { LRUCache } from 'lru-cache';

const WRITE = /^\s*(insert|update|delete)\b/;

/**
 * Makes a libsql connection safe under Kysely. libsql leaves a statement running when it times out on another process's
 * lock, and from then on nothing on the connection commits, though lone writes still report success. So the lock is
 * only ever taken by `exec`, which cleans up after itself.
 */
export function adaptLibsql(connection: Libsql.Database): SqliteDatabase {
  function locked<T>(write: () => T): T {
    if (connection.inTransaction) return write();
    connection.exec('begin immediate');
    try {
      const result = write();
      connection.exec('commit');
      return result;
    } finally {
      if (connection.inTransaction) connection.exec('rollback');
    }
  }

  function prepare(text: string): SqliteStatement {
    const statement = connection.prepare(text) as SqliteStatement;
    const guard = WRITE.test(text) ? locked : <T>(read: () => T) => read();
    return {
      reader: statement.reader,
      all: (parameters) => guard(() => statement.all(parameters)),
      iterate: (parameters) => statement.iterate(parameters),
      run: (parameters) => guard(() => statement.run(parameters)),
    };
  }

  // Kysely prepares every query afresh, and libsql frees a statement only when it is garbage-collected.
  const statements = new LRUCache<string, SqliteStatement>({ max: 200, memoMethod: prepare });

  return {
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare: (text) => statements.memo(text),
    close() {
      statements.clear();
      connection.close();
    },
  };
}
