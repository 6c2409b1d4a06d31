export interface AccountLimits {
  readonly records: number;
  readonly bytes: number;
}

/** Deleted records count, since they are kept. A student with ten times the usual data has 40,000 in 13 MB. */
export const ACCOUNT_LIMITS: AccountLimits = { records: 200_000, bytes: 100 * 1024 * 1024 };

/** Room for an order preference of 6,000 ids. */
export const RECORD_BYTES_MAX = 256 * 1024;
export const DATA_DEPTH_MAX = 32;

export const PAGE_RECORDS_MAX = 5000;
/** A page ends with the record that passes this size. */
export const PAGE_BYTES = 2 * 1024 * 1024;

/** Stored versions quoted in one push's answer. Unbounded, a small request could name a large record 1,000 times. */
export const ANSWER_BYTES_MAX = 16 * 1024 * 1024;
