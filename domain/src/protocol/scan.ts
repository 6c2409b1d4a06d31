import * as z from 'zod/mini';
import { LABEL_MAX } from '../records/preference';

export const SCANS_PER_DAY = 30;
export const SCAN_TIMEOUT_MS = 20_000;

export const scanRequestSchema = z.object({
  /** A base64 JPEG. */
  image: z.string(),
  subjects: z.array(z.string().check(z.maxLength(LABEL_MAX))).check(z.maxLength(500)),
});

const scanLineSchema = z.object({
  label: z.string(),
  /** One of the names sent. At most one line names each. */
  subject: z.nullable(z.string()),
  raw: z.nullable(z.number()),
  full: z.nullable(z.number()),
  deviation: z.nullable(z.number()),
  grade: z.nullable(z.string()),
  uncertain: z.boolean(),
  /** The line's corners on the photo as it was sent, each as shares of the width and height. */
  outline: z.optional(z.array(z.object({ x: z.number(), y: z.number() }))),
});
export type ScanLine = z.infer<typeof scanLineSchema>;

export const scanResponseSchema = z.object({
  lines: z.array(scanLineSchema).check(z.minLength(1)),
  examName: z.nullish(z.string()),
  examDate: z.nullish(z.iso.date()),
});
export type ScanResponse = z.infer<typeof scanResponseSchema>;
