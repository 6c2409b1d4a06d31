import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { type ErrorCode, errorBodySchema } from '@grade/domain/protocol/errors';
import { BODY_BYTES_MAX } from '@grade/domain/protocol/sync';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/is-outage';
import { Refusal } from '../refusal';

const STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_image: 400,
  invalid_reset_link: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  account_deleted: 401,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  body_too_large: 413,
  too_many_attempts: 429,
  scan_limit: 429,
  internal: 500,
  scan_failed: 502,
  scan_busy: 503,
  unavailable: 503,
};

const DRAINED_BYTES_MAX = 16 * BODY_BYTES_MAX;

/** For a route's response schemas. */
export const ERROR_RESPONSES = { '4xx': errorBodySchema, '5xx': errorBodySchema };

const errorBody = (code: ErrorCode, message: string): string => JSON.stringify({ error: { code, message } });

function explain(error: FastifyError): { refusal: Refusal; status?: number } {
  if (error instanceof Refusal) return { refusal: error };
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1) || error.validationContext;
    return { refusal: new Refusal('invalid_request', `${field}: ${issue.message}`) };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return { refusal: new Refusal('body_too_large', 'The body is over 4 MB.') };
  if (status < 500) return { refusal: new Refusal('invalid_request', error.message), status };
  if (isOutage(error)) return { refusal: new Refusal('unavailable', 'The database is not available.', 5000) };
  return { refusal: new Refusal('internal', 'Something went wrong on the server.') };
}

export async function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { refusal, status = STATUS[refusal.code] } = explain(error);
  const fault = error instanceof Refusal ? error.cause : status >= 500 && error;
  if (fault) request.log.error({ err: fault }, refusal.code);

  // Closing on a client that is still sending would show it a broken connection instead of the answer.
  if (status === 413 && !(Number(request.headers['content-length']) > DRAINED_BYTES_MAX)) {
    await finished(request.raw.resume(), { signal: AbortSignal.timeout(5000) }).catch(() => {});
  }
  if (refusal.retryAfterMs) reply.header('retry-after', Math.ceil(refusal.retryAfterMs / 1000));
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  await reply.status(status).type('application/json').send(errorBody(refusal.code, refusal.message));
}

/** Answers what Node's parser refuses before there is a request, in the same shape as every other error. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  const status = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[error.code] ?? 400;
  const body = errorBody('invalid_request', `${STATUS_CODES[status]}.`);
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nConnection: close`;
  if (socket.writable) socket.write(`${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  socket.destroy();
}
