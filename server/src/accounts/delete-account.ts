import { getAccount } from './account';
import { type AccountContext, inTransaction } from './context';
import { confirmPassword } from './password-sign-in';
import { clearThrottles } from './throttle';

/** Leaves only the bare id, by which the student's other devices learn to clear themselves. */
export async function deleteAccount(outer: AccountContext, accountId: string, password?: string): Promise<void> {
  const account = await getAccount(outer.query, accountId);
  if (account.password_hash !== null) await confirmPassword(outer, account, password);

  await inTransaction(outer, async (context) => {
    await context.query.deleteFrom('accounts').where('id', '=', accountId).execute();
    await context.query
      .insertInto('deleted_accounts')
      .values({ id: accountId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await clearThrottles(context, account.subject);
  });
}
