import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../accounts/context';
import { authenticate, type Caller } from '../accounts/sign-ins';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. The only source of an account id. */
    caller: Caller;
  }
}

/** Guards every route of a scope, before any body is read. */
export function requireSignIn(scope: FastifyInstance, context: AccountContext): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.caller = await authenticate(context, token);
  });
}
