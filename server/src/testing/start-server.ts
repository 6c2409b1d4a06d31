import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { DestinationStream } from 'pino';
import { createServer, type ServerParts } from '../create-server';
import { openDatabase } from '../db/open-database';
import { restoreBackup } from '../db/restore-backup';
import { writeBackup } from '../db/write-backup';
import { createLogger } from '../logger';
import { ScanError, type ScanRecognizer } from '../scan/scan-recognizer';
import { type Environment, readSettings } from '../settings';
import { scratchDatabase } from './scratch-database';

interface TestServerOptions extends Partial<Omit<ServerParts, 'settings' | 'database' | 'log'>> {
  /** Settings, named as in docs/operations.md. */
  readonly env?: Environment;
  /** Receives the log, which is otherwise off. */
  readonly logTo?: DestinationStream;
}

const blindRecognizer: ScanRecognizer = {
  recognize: () => Promise.reject(new ScanError('no_lines', 'This server reads nothing.')),
  close: async () => {},
};

/** A `fetch` with no socket under it. The host in the URL is ignored. */
function injectingFetch(app: FastifyInstance): typeof fetch {
  return async (input, init) => {
    const request = new Request(typeof input === 'string' ? new URL(input, 'http://server.test') : input, init);
    request.signal.throwIfAborted();
    const { pathname, search } = new URL(request.url);
    const answer = await app.inject({
      method: request.method as InjectOptions['method'],
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      payload: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
    });
    const headers = Object.entries(answer.headers).map(([name, value]): [string, string] => [name, String(value)]);
    const body = answer.rawPayload.length > 0 ? new Uint8Array(answer.rawPayload) : null;
    return new Response(body, { status: answer.statusCode, headers });
  };
}

/**
 * The real server in this process, on a database of its own: SQLite, or PostgreSQL when TEST_DATABASE_URL is set.
 * Starting one costs far more than a request, so a long run should share it and register new accounts.
 */
export async function startServer({ env, logTo, ...parts }: TestServerOptions = {}) {
  const scratch = await scratchDatabase();
  const settings = readSettings({
    ...scratch.env,
    PORT: '0',
    WEB_DIR: scratch.dir,
    SIGN_INS_PER_MINUTE: '1000000',
    ...env,
  });
  const database = await openDatabase(settings, 'server');
  const app = await createServer({
    settings,
    database,
    log: createLogger(logTo ? 'debug' : 'silent', logTo),
    recognizer: blindRecognizer,
    passwordCost: { memoryCost: 8, timeCost: 1 },
    ...parts,
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: settings.PORT }),
    fetch: injectingFetch(app),
    settings,
    query: database.query,
    /** Backs up every account as the `backup` command does, and returns the file. */
    async backup() {
      const file = join(scratch.dir, `${randomUUID()}.backup`);
      await writeBackup(database.query, file);
      return file;
    },
    /** Puts every account back as the `restore` command does. The server keeps running. */
    async restore(file: string) {
      await restoreBackup(database.query, file);
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await scratch.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
