import { randomUUID } from 'node:crypto';
import type { User } from '@grade/domain/protocol/auth';
import { newCommitTag } from '../db/commit-tag';
import type { Query, Tables } from '../db/database';
import { Refusal } from '../refusal';
import type { AccountContext } from './context';
import { digest } from './digest';

export type Account = Tables['accounts'];
export type Identity = Pick<Account, 'issuer' | 'subject'>;

export const passwordIdentity = (email: string): Identity => ({ issuer: 'password', subject: email });

export function toUser(account: Account): User {
  return {
    id: account.id,
    email: account.email,
    ...(account.email === null && { pseudonym: digest(`${account.issuer} ${account.subject}`) }),
    displayName: account.display_name,
    hasPassword: account.password_hash !== null,
    createdAt: new Date(account.created_at).toISOString(),
  };
}

export function findAccount(query: Query, { issuer, subject }: Identity): Promise<Account | undefined> {
  return query
    .selectFrom('accounts')
    .selectAll()
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

/** Undefined when the identity already has an account. */
export function createAccount(
  { query, clock }: AccountContext,
  given: Identity & Pick<Account, 'email' | 'password_hash'>,
): Promise<Account | undefined> {
  const empty = { display_name: '', seq: 0, tag: newCommitTag(), record_count: 0, record_bytes: 0 };
  return query
    .insertInto('accounts')
    .values({ id: randomUUID(), created_at: clock(), ...empty, ...given })
    .onConflict((conflict) => conflict.columns(['issuer', 'subject']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

/**
 * Every change to an account's sign-ins takes this lock first, so a refresh or a login cannot slip past a password
 * change or a deletion.
 */
export function lockAccount({ query, dialect }: AccountContext, id: string): Promise<Account | undefined> {
  return query.selectFrom('accounts').selectAll().where('id', '=', id).modifyEnd(dialect.lockRows).executeTakeFirst();
}

export const invalidToken = (): Refusal => new Refusal('invalid_token', 'The token is missing, expired or revoked.');

/** Refuses a genuine token that no longer works. A device wipes its copy only when the account was deleted. */
export async function refuseToken(query: Query, accountId: string): Promise<never> {
  const deleted = await query
    .selectFrom('deleted_accounts')
    .select('id')
    .where('id', '=', accountId)
    .executeTakeFirst();
  throw deleted ? new Refusal('account_deleted', 'This account has been deleted.') : invalidToken();
}

export async function getAccount(query: Query, id: string): Promise<Account> {
  const account = await query.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();
  return account ?? refuseToken(query, id);
}

export async function renameAccount(query: Query, id: string, displayName: string): Promise<User> {
  if (/[\p{Cc}\p{Cs}]/u.test(displayName)) {
    throw new Refusal('invalid_request', 'displayName: control characters are not allowed');
  }
  await query.updateTable('accounts').set({ display_name: displayName }).where('id', '=', id).execute();
  return toUser(await getAccount(query, id));
}
