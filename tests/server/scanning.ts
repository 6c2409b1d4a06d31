import { readFileSync } from 'node:fs';
import card from '../fixtures/report-card.json';

export const fixture = (name: string) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

export const CARD = fixture('report-card.jpg');

export const scanBody = (photo: Buffer) => ({ image: photo.toString('base64'), subjects: card.subjects });

export const scan = (student, photo = CARD) => student.call('POST', '/scan', scanBody(photo));

/** Starts a scan over a real socket, and returns the function that hangs up. */
export function scanAndLeave(server: { url: string }, student) {
  const leaving = new AbortController();
  fetch(`${server.url}/scan`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${student.session.accessToken}` },
    body: JSON.stringify(scanBody(CARD)),
    signal: leaving.signal,
  }).catch(() => {});
  return () => leaving.abort();
}

/** How many answers had each outcome. */
export function tally(answers: readonly { outcome: string }[]) {
  const counts: Record<string, number> = {};
  for (const { outcome } of answers) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
