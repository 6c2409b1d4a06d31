import type { Session } from '@grade/domain/protocol/auth';
import { Refusal } from '../refusal';
import {
  type Account,
  createAccount,
  findAccount,
  getAccount,
  invalidToken,
  lockAccount,
  passwordIdentity,
} from './account';
import { type AccountContext, inTransaction } from './context';
import { startSignIn } from './sign-ins';
import { clearThrottles, takeGuess } from './throttle';

export async function register(outer: AccountContext, email: string, password: string): Promise<Session> {
  const hash = await outer.passwords.hash(password);
  return inTransaction(outer, async (context) => {
    const account = await createAccount(context, { ...passwordIdentity(email), email, password_hash: hash });
    if (!account) throw new Refusal('email_taken', 'This address already has an account. Sign in instead.');
    await clearThrottles(context, email);
    return startSignIn(context, account);
  });
}

export async function login(outer: AccountContext, email: string, password: string): Promise<Session> {
  const refusal = () => new Refusal('invalid_credentials', 'The e-mail address or the password is wrong.');
  await takeGuess(outer, email);
  const found = await findAccount(outer.query, passwordIdentity(email));
  if (!(await outer.passwords.matches(password, found?.password_hash)) || !found) throw refusal();

  return inTransaction(outer, async (context) => {
    const account = await lockAccount(context, found.id);
    // The password may have been changed while it was being checked.
    if (account?.password_hash !== found.password_hash) throw refusal();
    await clearThrottles(context, email);
    return startSignIn(context, account);
  });
}

/** Throttled like a login, since whoever finds a signed-in phone could guess here too. */
export async function confirmPassword(context: AccountContext, account: Account, password = ''): Promise<void> {
  await takeGuess(context, account.subject);
  if (!(await context.passwords.matches(password, account.password_hash))) {
    throw new Refusal('wrong_password', 'The password is wrong.');
  }
}

/** Ends every sign-in and reset link of a locked account, and starts one new sign-in. */
export async function replacePassword(context: AccountContext, account: Account, hash: string): Promise<Session> {
  const { query } = context;
  await query.updateTable('accounts').set({ password_hash: hash }).where('id', '=', account.id).execute();
  await query.deleteFrom('sign_ins').where('account_id', '=', account.id).execute();
  await query.deleteFrom('reset_links').where('account_id', '=', account.id).execute();
  await clearThrottles(context, account.subject);
  return startSignIn(context, account);
}

export async function changePassword(
  outer: AccountContext,
  accountId: string,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<Session> {
  const found = await getAccount(outer.query, accountId);
  await confirmPassword(outer, found, currentPassword);
  const hash = await outer.passwords.hash(password);
  return inTransaction(outer, async (context) => {
    const account = await lockAccount(context, accountId);
    if (account?.password_hash !== found.password_hash) throw invalidToken();
    return replacePassword(context, account, hash);
  });
}
