import {
  changePasswordSchema,
  deleteAccountSchema,
  sessionSchema,
  updateProfileSchema,
  userSchema,
} from '@grade/domain/protocol/auth';
import * as z from 'zod';
import { getAccount, renameAccount, toUser } from '../accounts/account';
import { deleteAccount } from '../accounts/delete-account';
import { changePassword } from '../accounts/password-sign-in';
import { answers, NO_CONTENT } from './route-schema';
import type { Routes } from './services';

export const accountRoutes: Routes = async (app, { context }) => {
  app.get('/account', { schema: { summary: 'The profile', response: answers(userSchema) } }, async ({ caller }) =>
    toUser(await getAccount(context.query, caller.accountId)),
  );

  app.patch(
    '/account',
    { schema: { summary: 'Change the display name', body: updateProfileSchema, response: answers(userSchema) } },
    ({ caller, body }) => renameAccount(context.query, caller.accountId, body.displayName),
  );

  app.post(
    '/account/password',
    { schema: { summary: 'Change the password', body: changePasswordSchema, response: answers(sessionSchema) } },
    ({ caller, body }) => changePassword(context, caller.accountId, body),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account', body: z.nullish(deleteAccountSchema), response: NO_CONTENT } },
    async ({ caller, body }, reply) => {
      await deleteAccount(context, caller.accountId, body?.password);
      return reply.status(204).send();
    },
  );
};
