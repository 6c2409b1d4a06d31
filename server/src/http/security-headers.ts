import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { configuredProviders, type Settings } from '../settings';

export async function allowOtherOrigins(app: FastifyInstance, { CORS_ORIGINS: origin }: Settings): Promise<void> {
  if (origin.length === 0) return;
  const methods = ['GET', 'POST', 'PATCH', 'DELETE'];
  await app.register(cors, { origin, methods, exposedHeaders: ['retry-after'], maxAge: 7200 });
}

/** The headers of the pages and files. */
export async function protectPages(scope: FastifyInstance, settings: Settings): Promise<void> {
  const issuers = configuredProviders(settings).map(({ issuer }) => new URL(issuer).origin);
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...issuers],
        workerSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // With any opener policy, a sign-in popup that comes back from the provider has lost the window that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
    xFrameOptions: { action: 'deny' },
  });
}

/** The headers of the API. JSON needs no more, and every poll would carry the pages' policy. */
export function protectData(scope: FastifyInstance): void {
  scope.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
}
