import * as z from 'zod/mini';

const addressField = z.url({ protocol: /^https?$/ });

/** The address as it is stored, from one as people type it. Null when it is none. */
export function parseServerAddress(typed: string): string | null {
  const text = typed.normalize('NFKC').trim();
  const address = (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, '');
  return !/[\s?#@]/.test(address) && addressField.safeParse(address).success ? address : null;
}
