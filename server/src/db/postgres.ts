import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { OpenDatabase, Query } from './database';

export function connectPostgres(url: string, connections: number): OpenDatabase {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 5000,
    // Pushes commit one group at a time, so a query waiting on a host that has vanished would hold them all for ever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  });

  // A dropped connection also fails its query, which is where it is reported. Unheard, the event ends the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const query: Query = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    query,
    reads: query,
    dialect: {
      rows: (rows) => sql`jsonb_array_elements(${JSON.stringify(rows)}::jsonb)`,
      lockRows: sql`for no key update`,
      clustered: sql``,
    },
    // PostgreSQL vacuums by itself.
    purge: async () => {},
    close: () => query.destroy(),
  };
}
