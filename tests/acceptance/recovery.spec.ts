import type { Page } from '@playwright/test';
import { studentYear } from '../support/student-year';
import { deviceHolds, TWO_RESULTS } from './support/account';
import { addResult } from './support/results';
import { button, field, openTab, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

test('an unexpected error shows a way back and loses nothing', { tag: '@polish' }, async ({ page, server, faults }) => {
  await signInWith(page, server.url, studentYear({ seed: 1, today: '2026-01-06' }));
  await button(page, 'Add result').click();
  await field(page, 'Exam name').fill('Typed before the error');
  await field(page, '物理').focus();

  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = () => {
      throw new Error('Broken on purpose');
    };
    window.mend = () => Object.assign(Number.prototype, { toFixed });
  });
  await page.keyboard.type('5');
  await expect(text(page, 'Something unexpected went wrong.')).toBeVisible();
  await page.evaluate(() => void window.mend());
  expect(faults.splice(0).join()).toContain('Broken on purpose');

  await button(page, 'Back to Home').click();
  await expect(title(page, 'Home')).toBeVisible();
  await button(page, 'Add result').click();
  await expect(field(page, 'Exam name')).toHaveValue('Typed before the error');
  await button(page, 'Back').click();
  await openTab(page, 'Results');
  await expect(button(page, /^第3回 全統記述模試/)).toBeVisible();
});

/** Leaves the app, overwrites its stored files with zeros from the first `kept` bytes on, and comes back. */
async function damageFiles(page: Page, kept: number) {
  await page.route('/health', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel=icon href=data:,>' }),
  );
  await page.goto('/health');
  await expect(() =>
    page.evaluate(async (position) => {
      async function damage(folder: FileSystemDirectoryHandle): Promise<void> {
        for await (const entry of folder.values()) {
          if (entry.kind === 'directory') return damage(entry);
          const { size } = await entry.getFile();
          const file = await entry.createWritable({ keepExistingData: true });
          if (size > position) await file.write({ type: 'write', position, data: new Uint8Array(size - position) });
          await file.close();
        }
      }
      await damage(await navigator.storage.getDirectory());
    }, kept),
  ).toPass();
  await page.goto('/');
}

test('a save outlives a page that is closed without warning', { tag: '@polish' }, async ({ page, context, server }) => {
  await signInWith(page, server.url, TWO_RESULTS);
  await context.route('**/sync/**', (route) => route.abort());
  await addResult(page, { name: 'Never sent', scores: { English: 61, Math: 62 } });
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/results');
  await expect(button(reopened, /^Never sent/)).toContainText('123 /');
});

test('a damaged database is fetched again, after a warning', { tag: '@polish' }, async ({ page, server }) => {
  await signInWith(page, server.url, TWO_RESULTS);
  // The browser's store keeps each file's name in its first 4 kB.
  await damageFiles(page, 4096);
  await button(page, 'Repair').click();
  await expect(page.getByRole('dialog')).toContainText('not yet synced');
  await button(page, 'Go on').click();
  await expect(text(page, '170.0').first()).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, /^Sign out/).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => deviceHolds(page, 'June mock')).toBe(false);
});
