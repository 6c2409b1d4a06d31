import { SCAN_TIMEOUT_MS } from '@grade/domain/protocol/scan';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { createOpenIdProvider } from './accounts/identity-provider';
import { createPasswords, PASSWORD_COST, type PasswordCost } from './accounts/passwords';
import { createResetMailer } from './accounts/reset-mailer';
import { storedSigningKey } from './accounts/signing-key';
import { createTokens } from './accounts/tokens';
import { type Clock, HOUR_MS } from './clock';
import type { OpenDatabase } from './db/database';
import { sweep } from './db/sweep';
import { createApp } from './http/create-app';
import type { ScanRecognizer } from './scan/scan-recognizer';
import { configuredProviders, type Settings } from './settings';
import { ACCOUNT_LIMITS, type AccountLimits } from './sync/limits';
import { createPush } from './sync/push';

export interface ServerParts {
  readonly settings: Settings;
  readonly database: OpenDatabase;
  readonly recognizer: ScanRecognizer;
  readonly log: Logger;
  readonly clock?: Clock;
  readonly passwordCost?: PasswordCost;
  readonly accountLimits?: AccountLimits;
  readonly scanTimeoutMs?: number;
}

/** Wires the server. Closing it finishes the requests and mails under way, then closes the parts that it was given. */
export async function createServer(parts: ServerParts): Promise<FastifyInstance> {
  const { settings, database, recognizer, log, clock = Date.now, scanTimeoutMs = SCAN_TIMEOUT_MS } = parts;
  const tokens = await createTokens(settings.SIGNING_KEY ?? (await storedSigningKey(database.query)), clock);
  const passwords = await createPasswords(parts.passwordCost ?? PASSWORD_COST);
  const context = { ...database, clock, tokens, passwords };
  const providers = configuredProviders(settings).map((provider) => createOpenIdProvider(provider, clock));
  const mailer = createResetMailer(context, settings, log);
  const push = createPush(database, clock, parts.accountLimits ?? ACCOUNT_LIMITS);
  const app = await createApp({ settings, context, providers, mailer, push, recognizer, scanTimeoutMs }, log);

  const sweepNow = () => sweep(database, clock()).catch((err) => log.error({ err }, 'sweep failed'));
  const sweeper = setInterval(sweepNow, HOUR_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await Promise.all([mailer?.close(), recognizer.close()]);
    await database.close();
  });
  await app.ready();
  return app;
}
