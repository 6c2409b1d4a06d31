import { randomBytes } from 'node:crypto';
import type { Session } from '@grade/domain/protocol/auth';
import { HOUR_MS } from '../clock';
import type { Query } from '../db/database';
import { Refusal } from '../refusal';
import { findAccount, lockAccount, passwordIdentity } from './account';
import { type AccountContext, inTransaction } from './context';
import { digest } from './digest';
import { replacePassword } from './password-sign-in';

/** Null when the address has no password account. The token is in the fragment, which browsers send to no server. */
export async function createResetLink(
  query: Query,
  email: string,
  publicUrl: string,
  now: number,
): Promise<string | null> {
  const account = await findAccount(query, passwordIdentity(email));
  if (!account) return null;
  const token = randomBytes(32).toString('base64url');
  await query
    .insertInto('reset_links')
    .values({ hash: digest(token), account_id: account.id, expires_at: now + HOUR_MS })
    .execute();
  return `${publicUrl}/reset-password#token=${token}`;
}

export async function confirmReset(outer: AccountContext, token: string, password: string): Promise<Session> {
  const refusal = () => new Refusal('invalid_reset_link', 'This link has expired or has been used. Ask for a new one.');
  const findLink = ({ query, clock }: AccountContext) =>
    query
      .selectFrom('reset_links')
      .select('account_id')
      .where('hash', '=', digest(token))
      .where('expires_at', '>', clock())
      .executeTakeFirst();

  const link = await findLink(outer);
  if (!link) throw refusal();
  const hash = await outer.passwords.hash(password);
  return inTransaction(outer, async (context) => {
    const account = await lockAccount(context, link.account_id);
    // Looked up again under the lock, so that of two uses at once only one succeeds.
    if (!account || !(await findLink(context))) throw refusal();
    return replacePassword(context, account, hash);
  });
}
