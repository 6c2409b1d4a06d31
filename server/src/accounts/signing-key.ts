import { randomBytes } from 'node:crypto';
import type { Query } from '../db/database';

/** Made once by whichever process comes first, and shared by all through the database. */
export async function storedSigningKey(query: Query): Promise<string> {
  const { value } = await query
    .insertInto('secrets')
    .values({ name: 'signing-key', value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet((row) => ({ value: row.ref('secrets.value') })))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
