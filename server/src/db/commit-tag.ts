import { randomUUID } from 'node:crypto';

/** Tells a commit from one that got the same number in another history: the 48 random bits that end a UUID. */
export const newCommitTag = (): string => randomUUID().slice(-12);
