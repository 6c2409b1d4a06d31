import { randomUUID } from 'node:crypto';
import type { Session } from '@grade/domain/protocol/auth';
import { sql } from 'kysely';
import { DAY_MS } from '../clock';
import { type Account, invalidToken, lockAccount, refuseToken, toUser } from './account';
import { type AccountContext, inTransaction } from './context';
import { digest } from './digest';

/** A sign-in ends after this long without a refresh. */
const SIGN_IN_IDLE_MS = 180 * DAY_MS;

/** Who is calling, with the account's newest commit, which lets an empty poll be answered from this one query. */
export interface Caller {
  readonly accountId: string;
  readonly seq: number;
  readonly tag: string;
}

async function mint(context: AccountContext, account: Account, signInId: string, generation: number): Promise<Session> {
  const ids = { accountId: account.id, signInId };
  const [accessToken, refreshToken] = await Promise.all([
    context.tokens.signAccess(ids),
    context.tokens.signRefresh(ids, generation),
  ]);
  await context.query
    .insertInto('refresh_tokens')
    .values({ hash: digest(refreshToken), sign_in_id: signInId, generation })
    .execute();
  return { accessToken, refreshToken, user: toUser(account) };
}

/** Starts a family of refresh tokens. Call it in a transaction. */
export async function startSignIn(context: AccountContext, account: Account): Promise<Session> {
  const id = randomUUID();
  await context.query
    .insertInto('sign_ins')
    .values({ id, account_id: account.id, generation: 0, expires_at: context.clock() + SIGN_IN_IDLE_MS })
    .execute();
  return mint(context, account, id, 0);
}

/**
 * A token stays valid until a successor is used, because its answer may have been lost. Each retry mints a sibling, and
 * the first one used retires the parent and the other siblings. A retired parent can only be a copy: it ends the family.
 */
export async function refresh(outer: AccountContext, refreshToken: string): Promise<Session> {
  const claims = await outer.tokens.readRefresh(refreshToken);
  if (!claims) throw invalidToken();
  const { accountId, signInId, generation } = claims;
  const hash = digest(refreshToken);

  const session = await inTransaction(outer, async (context) => {
    const { query, clock } = context;
    const account = await lockAccount(context, accountId);
    const signIn = await query
      .selectFrom('sign_ins')
      .leftJoin('refresh_tokens', (join) => join.onRef('sign_in_id', '=', 'id').on('hash', '=', hash))
      .select(['sign_ins.generation', 'expires_at', 'hash'])
      .where('id', '=', signInId)
      .executeTakeFirst();
    if (!account || !signIn) return null;
    if (generation < signIn.generation || signIn.expires_at <= clock()) {
      await query.deleteFrom('sign_ins').where('id', '=', signInId).execute();
      return null;
    }
    if (signIn.hash === null) return null;

    await query
      .deleteFrom('refresh_tokens')
      .where('sign_in_id', '=', signInId)
      .where('generation', '<=', generation)
      .where('hash', '!=', hash)
      .execute();
    await query
      .updateTable('sign_ins')
      .set({ generation, expires_at: clock() + SIGN_IN_IDLE_MS })
      .where('id', '=', signInId)
      .execute();
    return mint(context, account, signInId, generation + 1);
  });
  return session ?? refuseToken(outer.query, accountId);
}

export async function signOut(outer: AccountContext, refreshToken: string): Promise<void> {
  const claims = await outer.tokens.readRefresh(refreshToken);
  if (!claims) return;
  await inTransaction(outer, async (context) => {
    await lockAccount(context, claims.accountId);
    await context.query.deleteFrom('sign_ins').where('id', '=', claims.signInId).execute();
  });
}

/** Looks up the sign-in on every call, so a sign-out, a new password or a deletion takes effect at once. */
export async function authenticate({ reads, tokens }: AccountContext, accessToken: string): Promise<Caller> {
  const ids = await tokens.readAccess(accessToken);
  if (!ids) throw invalidToken();
  const { rows } = await sql<Caller>`
    select id as "accountId", seq, tag from accounts
    where id = (select account_id from sign_ins where id = ${ids.signInId})
  `.execute(reads);
  return rows[0] ?? refuseToken(reads, ids.accountId);
}
