import * as z from 'zod';
import type { Tables } from './database';

/**
 * A backup is gzipped JSON lines: a header, then batches of rows. These are its tables with their keys, parents first.
 * Commits are left out so that every device finds its cursor unknown, reset links so that a used one stays used.
 */
export const BACKUP_TABLES = {
  secrets: ['name'],
  deleted_accounts: ['id'],
  accounts: ['id'],
  sign_ins: ['id'],
  refresh_tokens: ['hash'],
  records: ['account_id', 'seq'],
} as const satisfies Partial<Record<keyof Tables, readonly string[]>>;

export const BACKUP_FORMAT = 'grade-management-server-backup';

export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), schema: z.number() });

export const batchSchema = z.object({
  table: z.enum(Object.keys(BACKUP_TABLES) as (keyof typeof BACKUP_TABLES)[]),
  rows: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()]))),
});
export type Batch = z.infer<typeof batchSchema>;
