import rateLimit from '@fastify/rate-limit';
import {
  authOptionsSchema,
  loginRequestSchema,
  platformRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetConfirmSchema,
  resetRequestSchema,
  sessionSchema,
} from '@grade/domain/protocol/auth';
import { confirmReset } from '../accounts/password-reset';
import { login, register } from '../accounts/password-sign-in';
import { platformSignIn } from '../accounts/platform-sign-in';
import { refresh, signOut } from '../accounts/sign-ins';
import { MINUTE_MS } from '../clock';
import { Refusal } from '../refusal';
import { answers, NO_CONTENT } from './route-schema';
import type { Routes } from './services';

const session = answers(sessionSchema);

export const authRoutes: Routes = async (app, { settings, context, providers, mailer }) => {
  // Only a brake on floods, wide enough for a school behind one address. Guessing is throttled per account.
  await app.register(rateLimit, {
    global: false,
    max: settings.SIGN_INS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_, { ttl }) => new Refusal('too_many_attempts', 'Too many requests from this network.', ttl),
  });
  const onRequest = app.rateLimit();

  app.post(
    '/auth/register',
    { onRequest, schema: { summary: 'Create an account', body: registerRequestSchema, response: session } },
    ({ body }) => register(context, body.email, body.password),
  );

  app.post(
    '/auth/login',
    { onRequest, schema: { summary: 'Sign in with a password', body: loginRequestSchema, response: session } },
    ({ body }) => login(context, body.email, body.password),
  );

  app.post(
    '/auth/platform',
    { onRequest, schema: { summary: 'Sign in with Apple or Google', body: platformRequestSchema, response: session } },
    async ({ body }) => {
      const provider = providers.find(({ name }) => name === body.provider);
      if (!provider) throw new Refusal('invalid_request', `provider: ${body.provider} is not set up on this server`);
      return platformSignIn(context, provider, body);
    },
  );

  app.post(
    '/auth/refresh',
    { schema: { summary: 'Rotate the tokens', body: refreshRequestSchema, response: session } },
    ({ body }) => refresh(context, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End a sign-in', body: refreshRequestSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await signOut(context, body.refreshToken);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset/request',
    { onRequest, schema: { summary: 'Mail a reset link', body: resetRequestSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      mailer?.request(body.email, body.language);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset/confirm',
    { onRequest, schema: { summary: 'Set a password by reset link', body: resetConfirmSchema, response: session } },
    ({ body }) => confirmReset(context, body.token, body.password),
  );

  app.get(
    '/auth/options',
    { schema: { summary: 'The ways to sign in', response: answers(authOptionsSchema) } },
    async ({ log }) => {
      const described = providers.map((provider) =>
        provider.describe().catch((err) => {
          log.error({ err, provider: provider.name }, 'sign-in provider unreachable');
          return [];
        }),
      );
      return { mail: mailer !== null, providers: (await Promise.all(described)).flat() };
    },
  );
};
