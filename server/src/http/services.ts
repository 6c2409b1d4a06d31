import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { AccountContext } from '../accounts/context';
import type { OpenIdProvider } from '../accounts/identity-provider';
import type { ResetMailer } from '../accounts/reset-mailer';
import type { ScanRecognizer } from '../scan/scan-recognizer';
import type { Settings } from '../settings';
import type { PushRecords } from '../sync/push';

/** What the routes call. */
export interface Services {
  readonly settings: Settings;
  readonly context: AccountContext;
  readonly providers: readonly OpenIdProvider[];
  readonly mailer: ResetMailer | null;
  readonly push: PushRecords;
  readonly recognizer: ScanRecognizer;
  readonly scanTimeoutMs: number;
}

export type Routes = FastifyPluginAsyncZod<Services>;
