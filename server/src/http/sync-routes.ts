import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { PUSH_RECORDS_MAX } from '@grade/domain/protocol/sync';
import * as z from 'zod';
import { refuseToken } from '../accounts/account';
import { pushedRecordSchema, wireRecordSchema } from '../sync/check-record';
import { pull } from '../sync/pull';
import { answers } from './route-schema';
import type { Routes } from './services';

// Each record is checked on its own later, so here its schema only documents it.
const { $schema: _, ...pushedRecordDocs } = z.toJSONSchema(pushedRecordSchema, { io: 'input' });
const pushRequestSchema = z.object({
  records: z.array(z.unknown().meta(pushedRecordDocs)).max(PUSH_RECORDS_MAX),
  keepUnseen: z.boolean().optional(),
});

const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['applied', 'superseded', 'rejected']),
      displaced: wireRecordSchema.optional(),
      current: wireRecordSchema.optional(),
      code: z.string().optional(),
      reason: z.string().optional(),
    }),
  ),
});

const pullResponseSchema = z.object({
  records: z.array(wireRecordSchema),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  serverTime: z.iso.datetime(),
});

/** These answers are sent as finished JSON text, which Fastify passes on unparsed. Their schemas document them. */
const documents = (schema: z.ZodType) => answers<z.ZodType>(schema);

export const syncRoutes: Routes = async (app, { context, push }) => {
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });

  app.post(
    '/sync/push',
    { schema: { summary: 'Store records', body: pushRequestSchema, response: documents(pushResponseSchema) } },
    async ({ caller, body }, reply) => {
      const results = (await push(caller.accountId, body)) ?? (await refuseToken(context.query, caller.accountId));
      reply.type('application/json');
      return JSON.stringify({ results });
    },
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Records changed since a cursor',
        querystring: z.object({ cursor: z.string().optional(), limit: z.coerce.number().int().min(1).optional() }),
        response: documents(pullResponseSchema),
      },
    },
    ({ caller, query }, reply) => {
      reply.type('application/json');
      return pull(context.reads, caller, query, context.clock());
    },
  );
};
