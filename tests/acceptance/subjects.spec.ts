import { addResult, addSubject, finishSetUp, pickPapers } from './support/results';
import { button, field, openTab, register, text, title } from './support/student';
import { expect, test } from './support/test';

const subjectRows = (page) => page.getByRole('button', { name: /out of \d+/ });

test.describe('subjects', { tag: '@core' }, () => {
  test('Acceptance 1: a fresh account opens on Subject Setup with an empty list', async ({ page }) => {
    await register(page);
    await expect(text(page, 'No subjects yet.')).toBeVisible();
    await expect(subjectRows(page)).toHaveCount(0);

    await button(page, 'Back').click();
    await expect(text(page, 'Set up subjects and add your first result.')).toBeVisible();
  });

  test('Acceptance 10: a subject used in a result offers only Archive, and its scores remain', async ({ page }) => {
    await register(page);
    await pickPapers(page, 'Science set');
    await finishSetUp(page);
    await addResult(page, { name: 'January', scores: { Physics: 83 } });

    await page.goto('/subjects');
    await subjectRows(page).filter({ hasText: 'Physics' }).click();
    await expect(button(page, 'Archive')).toBeVisible();
    await expect(button(page, 'Delete subject')).toHaveCount(0);
    await button(page, 'Archive').click();
    await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
    await finishSetUp(page);

    await button(page, 'Add result').click();
    await expect(field(page, 'Chemistry')).toBeVisible();
    await expect(field(page, 'Physics')).toHaveCount(0);
    await button(page, 'Back').click();
    await openTab(page, 'Results');
    await button(page, /^January/).click();
    await expect(text(page, /^Physics$/)).toBeVisible();
    await expect(text(page, '83 / 100').last()).toBeVisible();
  });

  test('are checked, reordered, deleted and brought back', async ({ page }) => {
    await register(page);
    await addSubject(page, 'Essay', 50);
    await button(page, 'Add your own subject').click();
    await field(page, 'Name').fill('ＥＳＳＡＹ');
    await field(page, 'Full marks').fill('1001');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(['This name is already used', 'Must be between 1 and 1000']);
    await field(page, 'Name').fill('x'.repeat(31));
    await expect(text(page, 'Use at most 30 characters')).toBeVisible();

    await field(page, 'Name').fill('化学');
    await page.getByRole('switch', { name: /Treat as the common test’s Chemistry/ }).click();
    await expect(field(page, 'Full marks')).toHaveValue('100');
    await button(page, 'Save').click();
    await expect(title(page, 'Subject Setup')).toBeVisible();

    await button(page, 'Reorder').click();
    await button(page, 'Move 化学 up').click();
    await expect(subjectRows(page)).toHaveText([/化学Science/, /Essay/]);

    await subjectRows(page).last().click();
    await button(page, 'Delete subject').click();
    await expect(subjectRows(page)).toHaveText([/化学/]);
    await button(page, 'Undo').click();
    await expect(subjectRows(page)).toHaveText([/化学/, /Essay/]);
  });
});
