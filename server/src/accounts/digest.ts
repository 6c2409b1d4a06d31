import { hash } from 'node:crypto';

/** SHA-256 in hex. Enough for tokens, which unlike passwords cannot be guessed. */
export const digest = (text: string): string => hash('sha256', text);
