import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line a request. It names the route's pattern, never the URL, the client's address or the account. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override routeNotFound(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    request.log.info(
      { method: request.method, route: request.routeOptions.url, status: reply.statusCode, ms },
      'request',
    );
  }
}
