import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';

export interface PasswordCost {
  /** In KiB. */
  readonly memoryCost: number;
  readonly timeCost: number;
}

/** OWASP's setting for argon2id, which is the library's default algorithm. */
export const PASSWORD_COST: PasswordCost = { memoryCost: 19_456, timeCost: 2 };

// Hashing shares Node's four worker threads with token checks, compression and files, and must leave them some.
const HASHES_AT_ONCE = 2;
const HASHES_WAITING_MAX = 1000;

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a stored hash as with one, so that the time does not tell who has an account. */
  matches(password: string, storedHash: string | null | undefined): Promise<boolean>;
}

export async function createPasswords(cost: PasswordCost): Promise<Passwords> {
  const decoy = await hash(randomUUID(), cost);
  const limit = pLimit(HASHES_AT_ONCE);

  async function queued<T>(work: () => Promise<T>): Promise<T> {
    if (limit.pendingCount >= HASHES_WAITING_MAX) throw new Refusal('unavailable', 'Too many sign-ins at once.', 5000);
    return limit(work);
  }

  // Japanese keyboards differ in the width and composition of what they type.
  return {
    hash: (password) => queued(() => hash(password.normalize('NFKC'), cost)),
    matches: (password, storedHash) => queued(() => verify(storedHash ?? decoy, password.normalize('NFKC'))),
  };
}
