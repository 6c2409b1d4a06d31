import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const HASHED_FILE = /^(_expo[\\/]static|assets)[\\/]/;
const API_OR_FILE_PATH = /^\/(auth|sync|health|assets|_expo)(\/|$)|\.[^/]*$/;

function isAppAddress({ method, headers, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && /text\/html/.test(headers.accept ?? '') && !API_OR_FILE_PATH.test(path);
}

/** Serves the web build, with its page for any address that the app itself routes. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  const built = existsSync(join(root, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const hashed = HASHED_FILE.test(relative(root, file));
        reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  } else {
    app.log.warn('WEB_DIR holds no web build, so only the API is served');
  }

  app.setNotFoundHandler((request, reply) => {
    if (built && isAppAddress(request)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
