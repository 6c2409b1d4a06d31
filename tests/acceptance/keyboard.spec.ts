import type { Locator, Page } from '@playwright/test';
import { studentYear } from '../support/student-year';
import { button, field, newStudent, openTab, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

/** Presses Tab until the control has the focus, and never passes through a hidden one. */
async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 120; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() => document.activeElement?.closest('[aria-hidden=true]')?.textContent),
    ).toBeUndefined();
  }
  throw new Error(`Tab never reached ${control}`);
}

async function press(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

async function type(page: Page, label: string | RegExp, words: string) {
  await tabTo(page, field(page, label));
  await page.keyboard.type(words);
}

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test.describe('by keyboard alone', { tag: '@polish' }, () => {
  test('a student registers, sets up, saves a result and deletes it', async ({ page }) => {
    const { email, password } = newStudent();
    await page.goto('/');
    await press(page, button(page, 'New here? Register'));
    await type(page, 'E-mail', email);
    await type(page, 'Password', `${password}\n`);

    await press(page, button(page, /^Science set/));
    await press(page, page.getByRole('checkbox', { name: 'Biology', exact: true }), 'Space');
    await press(page, button(page, 'Add 10 subjects'));
    await press(page, button(page, 'Done'));

    await press(page, button(page, 'Add result'));
    await type(page, 'Exam name', 'By keys\n150\n');
    await press(page, page.getByRole('radio', { name: 'Official' }), 'Space');
    await press(page, button(page, 'Save'));
    await expect(text(page, /Multiple-choice mock · .* · Official/)).toBeVisible();

    await press(page, button(page, 'Delete result'));
    await page.keyboard.press('Escape');
    await expect(button(page, 'Delete result')).toBeFocused();
    await page.keyboard.press('Enter');
    await press(page, page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }));
    await press(page, button(page, 'Undo'));
    await press(page, tab(page, 'Results'));
    await expect(button(page, /^By keys/)).toBeVisible();
  });
});

test('an unexpected error shows a way back and loses nothing', { tag: '@polish' }, async ({ page, server, faults }) => {
  await signInWith(page, server.url, studentYear({ seed: 1, today: '2027-01-06' }));
  await button(page, 'Add result').click();
  await field(page, 'Exam name').fill('Typed before the error');

  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = () => {
      throw new Error('Broken on purpose');
    };
    window.mend = () => Object.assign(Number.prototype, { toFixed });
  });
  await page.getByRole('radio', { name: 'Common test' }).click();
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
