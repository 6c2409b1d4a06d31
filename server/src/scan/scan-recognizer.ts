import type { ScanResponse } from '@grade/domain/protocol/scan';

/** Reads the scores off a report-card photo. */
export interface ScanRecognizer {
  /** Rejects with a ScanError. When `signal` aborts, the work stops and the promise rejects. */
  recognize(image: Uint8Array, subjects: readonly string[], signal: AbortSignal): Promise<ScanResponse>;
  close(): Promise<void>;
}

/**
 * - `invalid_image`: not an image, cut off, or too many pixels.
 * - `busy`: the queue is full.
 * - `no_lines`: the photo was read and holds no scores.
 * - `failed`: a fault of ours, such as a crash or a timeout.
 */
export type ScanFailure = 'invalid_image' | 'busy' | 'no_lines' | 'failed';

export class ScanError extends Error {
  constructor(
    readonly failure: ScanFailure,
    message: string,
  ) {
    super(message);
  }
}
