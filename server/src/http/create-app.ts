import swagger from '@fastify/swagger';
import { BODY_BYTES_MAX } from '@grade/domain/protocol/sync';
import { type FastifyBaseLogger, type FastifyInstance, fastify } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { MINUTE_MS } from '../clock';
import { VERSION } from '../version';
import { accountRoutes } from './account-routes';
import { authRoutes } from './auth-routes';
import { sendConnectionError, sendError } from './errors';
import { RequestLog } from './request-log';
import { answers } from './route-schema';
import { scanRoutes } from './scan-routes';
import { allowOtherOrigins, protectData, protectPages } from './security-headers';
import type { Routes, Services } from './services';
import { requireSignIn } from './signed-in';
import { syncRoutes } from './sync-routes';
import { serveWebApp } from './web-app';

const apiRoutes: Routes = async (api, services) => {
  protectData(api);
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
  api.get(
    '/health',
    { schema: { summary: 'Whether the database answers', response: answers(z.object({ status: z.literal('ok') })) } },
    async () => {
      await services.context.query.selectFrom('secrets').select('name').limit(1).execute();
      return { status: 'ok' as const };
    },
  );
  await api.register(authRoutes, services);
  await api.register(async (signedIn) => {
    requireSignIn(signedIn, services.context);
    for (const routes of [accountRoutes, syncRoutes, scanRoutes]) await signedIn.register(routes, services);
  });
};

export async function createApp(services: Services, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const { settings } = services;
  const app = fastify({
    loggerInstance: log,
    logController: new RequestLog(),
    bodyLimit: BODY_BYTES_MAX,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: settings.TRUST_PROXY,
    // A request that has already reached a closing server is still served.
    return503OnClosing: false,
    // Bodies are never merged into objects, and one record with such a key must not fail its batch.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendError);

  await allowOtherOrigins(app, settings);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Grade management', version: VERSION },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(apiRoutes, services);
  await app.register(async (pages) => {
    await protectPages(pages, settings);
    await serveWebApp(pages, settings.WEB_DIR);
  });
  return app;
}
