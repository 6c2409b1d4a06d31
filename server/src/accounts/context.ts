import type { Clock } from '../clock';
import type { OpenDatabase } from '../db/database';
import type { Passwords } from './passwords';
import type { Tokens } from './tokens';

/** What the account operations work with. */
export interface AccountContext extends Omit<OpenDatabase, 'purge' | 'close'> {
  readonly clock: Clock;
  readonly passwords: Passwords;
  readonly tokens: Tokens;
}

export function inTransaction<T>(context: AccountContext, work: (context: AccountContext) => Promise<T>): Promise<T> {
  return context.query.transaction().execute((query) => work({ ...context, query }));
}
