import * as z from 'zod/mini';

export type ErrorCode =
  | 'invalid_request'
  | 'body_too_large'
  | 'not_found'
  | 'email_taken'
  | 'invalid_credentials'
  | 'invalid_token'
  /** The only code on which a device wipes its copy. */
  | 'account_deleted'
  | 'wrong_password'
  | 'invalid_reset_link'
  | 'too_many_attempts'
  | 'invalid_image'
  | 'scan_failed'
  | 'scan_busy'
  | 'scan_limit'
  | 'unavailable'
  | 'internal';

/** The code is any string, so that an older app can read a newer server's error. */
export const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
