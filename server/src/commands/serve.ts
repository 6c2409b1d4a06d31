import type { AddressInfo } from 'node:net';
import { createServer } from '../create-server';
import { openDatabase } from '../db/open-database';
import { createLogger } from '../logger';
import { createRecognizer } from '../scan/create-recognizer';
import { localAddress, type Settings } from '../settings';

/** Long enough for a scan to finish, and inside the 30 s that most supervisors allow. */
const SHUTDOWN_MS = 25_000;

export async function serve(settings: Settings): Promise<void> {
  const log = createLogger(settings.LOG_LEVEL);
  const database = await openDatabase(settings, 'server');
  const recognizer = createRecognizer({ modelsDir: settings.OCR_MODELS_DIR });
  const app = await createServer({ settings, database, recognizer, log });

  const { HOST: host, PORT: port } = settings;
  try {
    await app.listen({ host, port, listenTextResolver: () => 'listening' });
  } catch (cause) {
    await app.close();
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'the port is in use. Set PORT to another.' : message;
    throw new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${reason}`, { cause });
  }

  // Repeats are ignored: under npm, one Ctrl-C arrives from both the terminal and the parent.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Listening on ${localAddress(host, (app.server.address() as AddressInfo).port)}`);

  log.info({ signal: await signalled }, 'shutting down');
  // Node closes only the connections that are idle now. The others would stay open after their last answer.
  const idleCloser = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_MS);
  await app.close();
  clearInterval(idleCloser);
  clearTimeout(deadline);
}
