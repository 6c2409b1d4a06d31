import type { AnyRecord } from '../records/record';

export const BODY_BYTES_MAX = 4 * 1024 * 1024;
export const PUSH_RECORDS_MAX = 1000;
export const CLOCK_AHEAD_MAX_MS = 5 * 60_000;

export interface PushedRecord extends AnyRecord {
  /** The server's stamp that this edit started from; null when the device has seen no server version. */
  readonly baseUpdatedAt?: string | null;
}

export interface PushRequest {
  readonly records: readonly PushedRecord[];
  /**
   * Asks that a version other than a record's base be kept and answered as `superseded`, even if it is the earlier.
   * Displaced, it would exist only in an answer that may be lost.
   */
  readonly keepUnseen?: boolean;
}

export type PushResult =
  | {
      readonly id: string;
      readonly status: 'applied';
      /** The version that this push replaced, when `baseUpdatedAt` shows that the device never saw it. */
      readonly displaced?: AnyRecord;
    }
  /** The server keeps its own version, which is later, or as late and different, or falls under `keepUnseen`. */
  | { readonly id: string; readonly status: 'superseded'; readonly current: AnyRecord }
  | {
      readonly id: string;
      readonly status: 'rejected';
      readonly code: 'invalid' | 'too_large' | 'clock_ahead' | 'account_full';
      readonly reason: string;
    };

export interface PushResponse {
  readonly results: readonly PushResult[];
}

export interface PullResponse {
  readonly records: readonly AnyRecord[];
  readonly cursor: string;
  readonly more: boolean;
  /** The cursor is from another history. These records start from the beginning. */
  readonly reset: boolean;
  readonly serverTime: string;
}
