import { HOUR_MS, MINUTE_MS } from '../clock';
import { forget, takeOne } from '../db/counters';
import { Refusal } from '../refusal';
import type { AccountContext } from './context';

const GUESSES_MAX = 10;
const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const RESET_MAILS_PER_HOUR = 3;

// Counted by address whether or not it has an account, so the limits tell nothing. No address is stored.
const guesses = ({ tokens }: AccountContext, email: string) => `guesses:${tokens.pseudonym(email)}`;
const mails = ({ tokens }: AccountContext, email: string) => `mails:${tokens.pseudonym(email)}`;

/** Counted before the password is checked, so that parallel guesses cannot outrun the count. */
export async function takeGuess(context: AccountContext, email: string): Promise<void> {
  const now = context.clock();
  const allowance = { name: guesses(context, email), limit: GUESSES_MAX, expiresAt: now + GUESS_WINDOW_MS };
  const wait = await takeOne(context.query, allowance, now);
  if (wait) throw new Refusal('too_many_attempts', 'Too many wrong passwords. Wait, or reset the password.', wait);
}

export async function takeResetMail(context: AccountContext, email: string): Promise<boolean> {
  const now = context.clock();
  const allowance = { name: mails(context, email), limit: RESET_MAILS_PER_HOUR, expiresAt: now + HOUR_MS };
  return (await takeOne(context.query, allowance, now)) === 0;
}

/** For when the owner has proved who they are. */
export function clearThrottles(context: AccountContext, email: string): Promise<void> {
  return forget(context.query, [guesses(context, email), mails(context, email)]);
}
