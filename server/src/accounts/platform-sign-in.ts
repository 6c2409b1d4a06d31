import type { Session } from '@grade/domain/protocol/auth';
import { takeOne } from '../db/counters';
import { createAccount, findAccount } from './account';
import { type AccountContext, inTransaction } from './context';
import { digest } from './digest';
import { type OpenIdProvider, refusedIdToken } from './identity-provider';
import { startSignIn } from './sign-ins';

/** Finds the account by issuer and subject alone: matching by address would hand it to whoever claimed the address. */
export async function platformSignIn(
  outer: AccountContext,
  provider: OpenIdProvider,
  { idToken, nonce }: { idToken: string; nonce: string },
): Promise<Session> {
  const { expiresAt, ...identity } = await provider.verify(idToken, nonce);
  // One use a token. It is named by its payload, since one signature can be spelled in several ways.
  const oneUse = { name: `id-token:${digest(idToken.split('.')[1] ?? '')}`, limit: 1, expiresAt };

  return inTransaction(outer, async (context) => {
    if (await takeOne(context.query, oneUse, context.clock())) throw refusedIdToken();
    const created = await createAccount(context, { ...identity, password_hash: null });
    const account = created ?? (await findAccount(context.query, identity));
    if (!account) throw refusedIdToken();
    return startSignIn(context, account);
  });
}
