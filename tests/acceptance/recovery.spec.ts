import { studentYear } from '../support/student-year';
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
