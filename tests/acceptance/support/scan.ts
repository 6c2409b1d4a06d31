import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button } from './student';

export const CARD = readFileSync('tests/fixtures/report-card.jpg');

export async function choosePhoto(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^(Choose a photo|写真を選ぶ)$/).click(),
  ]);
  await chooser.setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
}

/** For `test.use`. Once a service worker controls the page, a request can slip past a route. */
export const ANSWERED_SCANS = { serviceWorkers: 'block' } as const;

/** Answers the next scan in the server's place, for lines that a clear card never gives. */
export const answerNextScan = (page: Page, json: object, status = 200) =>
  page.context().route('**/scan', (route) => route.fulfill({ status, json }), { times: 1 });
export const line = (label, subject, raw, more = {}) => ({
  label,
  subject,
  raw,
  full: null,
  deviation: null,
  grade: null,
  uncertain: false,
  ...more,
});
