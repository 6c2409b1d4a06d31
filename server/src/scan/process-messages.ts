import type { ScanResponse } from '@grade/domain/protocol/scan';
import type { ScanFailure } from './scan-recognizer';

export interface ScanJob {
  readonly image: Uint8Array;
  readonly subjects: readonly string[];
}

export type ScanOutcome =
  { readonly response: ScanResponse } | { readonly failure: ScanFailure; readonly message: string };
