import type { ErrorCode } from '@grade/domain/protocol/errors';

/** A request that the server declines on purpose. Its message goes to the client, so it holds nothing secret. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
