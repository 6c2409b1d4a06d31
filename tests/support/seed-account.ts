import { type Session, sessionSchema } from '@grade/domain/protocol/auth';
import { PUSH_RECORDS_MAX, type PushResponse } from '@grade/domain/protocol/sync';
import type { AnyRecord } from '@grade/domain/records/record';

async function post(url: URL, body: unknown, token?: string): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url.pathname} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Registers an account and gives it these records, through the same calls that a device makes. */
export async function seedAccount(
  serverUrl: string,
  credentials: { readonly email: string; readonly password: string },
  records: readonly AnyRecord[],
): Promise<Session> {
  const session = sessionSchema.parse(await post(new URL('/auth/register', serverUrl), credentials));
  for (let start = 0; start < records.length; start += PUSH_RECORDS_MAX) {
    const batch = { records: records.slice(start, start + PUSH_RECORDS_MAX) };
    const { results } = (await post(new URL('/sync/push', serverUrl), batch, session.accessToken)) as PushResponse;
    const refused = results.find(({ status }) => status !== 'applied');
    if (refused) throw new Error(`The server did not take a record: ${JSON.stringify(refused)}`);
  }
  return session;
}
