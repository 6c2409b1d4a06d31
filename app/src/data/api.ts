import { type ErrorCode, errorBodySchema } from '@grade/domain/protocol/errors';
import type { Device } from './device';

export const TIMEOUT_MS = 10_000;

/** `offline` means that the device has no network, and `unreachable` that it has one and the server gave no answer. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable' | 'timeout' | 'cancelled' | 'bad_response';

export class ApiError extends Error {
  /** A newer server may send a code that this version does not list. */
  readonly code: ApiErrorCode | (string & {});
  /** Null when no answer came. */
  readonly status: number | null;

  constructor(code: ApiError['code'], status: number | null = null, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export const hasCode = (error: unknown, ...codes: readonly ApiErrorCode[]): boolean =>
  error instanceof ApiError && codes.some((code) => code === error.code);

export interface RequestOptions {
  /** GET without a body and POST with one, unless given. */
  readonly method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  readonly body?: unknown;
  readonly timeoutMs?: number;
  readonly signal?: AbortSignal;
}

/** Resolves with the answer's JSON, unchecked, and rejects with an `ApiError`. */
export type ApiRequest = (path: string, options?: RequestOptions) => Promise<unknown>;
export type Send = (path: string, options?: RequestOptions & { readonly accessToken?: string }) => Promise<unknown>;

export function createSend(device: Pick<Device, 'fetch' | 'network'>, serverUrl: () => string): Send {
  // Browsers refuse a fetch that is called as a method of another object.
  const { fetch, network } = device;

  return async (path, { method, body, timeoutMs = TIMEOUT_MS, signal, accessToken } = {}) => {
    if (signal?.aborted) throw new ApiError('cancelled');
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);

    let status: number;
    let text: string;
    try {
      const response = await fetch(serverUrl() + path, {
        method: method ?? (body === undefined ? 'GET' : 'POST'),
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
        signal: controller.signal,
      });
      status = response.status;
      text = await response.text();
    } catch {
      if (controller.signal.aborted) throw new ApiError(signal?.aborted ? 'cancelled' : 'timeout');
      throw new ApiError(network.isOnline() ? 'unreachable' : 'offline');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    return readAnswer(status, text);
  };
}

function readAnswer(status: number, text: string): unknown {
  if (status === 204) return undefined;
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // A proxy's or a Wi-Fi portal's page. Its 401 is not the server's word, so it must not sign anyone out.
    throw new ApiError(status >= 500 ? 'unavailable' : 'bad_response', status);
  }
  if (status < 300) return json;
  const error = errorBodySchema.safeParse(json).data?.error;
  throw new ApiError(error?.code ?? 'bad_response', status, error?.message);
}

export function checkedAnswer<T>(schema: { safeParse(value: unknown): { data?: T } }, answer: unknown): T {
  const { data } = schema.safeParse(answer);
  if (data === undefined) throw new ApiError('bad_response');
  return data;
}
