import { studentYear } from '../support/student-year';
import { addResult, addSubject, deleteResult, finishSetUp, pickPapers, typeResult } from './support/results';
import { button, field, openTab, register, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

async function startWithScienceSet(page) {
  await register(page);
  await pickPapers(page, 'Science set');
  await finishSetUp(page);
}

test.describe('results', { tag: '@core' }, () => {
  test('Acceptance 4: 101 out of 100 blocks the save with a range error', async ({ page }) => {
    await register(page);
    await addSubject(page, 'Math', 100);
    await finishSetUp(page);
    await button(page, 'Add result').click();
    await typeResult(page, { name: 'Too high', scores: { Math: 101 } });
    await button(page, 'Save').click();

    await expect(text(page, 'Not saved.')).toBeVisible();
    await expect(text(page, 'Must be between 0 and 100')).toBeVisible();
    await expect(field(page, 'Math')).toHaveValue('101');
    await expect(field(page, 'Math')).toBeFocused();
    await field(page, 'Math').fill('102');
    await expect(text(page, 'Not saved.')).toBeHidden();
    await button(page, 'Save').click();
    await expect(text(page, 'Not saved.')).toBeVisible();
    await button(page, 'Back').click();
    await expect(text(page, 'Not saved.')).toBeHidden();
    await openTab(page, 'Results');
    await expect(text(page, 'No results yet.')).toBeVisible();
  });

  test('a long list draws only the rows near the view, after a save too', async ({ page, server }) => {
    await signInWith(page, server.url, studentYear({ seed: 1, today: '2026-01-06', results: 300 }));
    await openTab(page, 'Results');
    await addResult(page, { name: 'On top', scores: { 物理: 60 } });
    await button(page, 'Back').click();
    await openTab(page, 'Results');
    await expect(button(page, /^On top/)).toBeVisible();
    // A list that has lost its place adds rows several times a second.
    await page.waitForTimeout(3000);
    expect(await button(page, /\(\d+\)/).count()).toBeLessThan(30);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1000);
    await expect(button(page, /\(280\)/)).toBeInViewport();
  });

  test('nine scores take nine numbers, and the totals follow each key', async ({ page, server }) => {
    await signInWith(page, server.url, studentYear({ seed: 1, today: '2027-01-06', results: 0, universities: 1 }));
    await button(page, 'Add result').click();
    await expect(field(page, 'Exam name')).toBeFocused();
    const totals = page.getByRole('group', { name: 'Totals as you type' });

    await page.keyboard.type('Sheet 1\n126\n97\n');
    await expect(totals).toContainText('Incomplete');
    await page.keyboard.type('38\n83\n61\n90\n84\n92\n95\n47');
    await page.getByRole('radio', { name: '地理', exact: true }).click();
    await expect(totals).toContainText('174.3 / 225');
    await button(page, 'Save').click();

    await button(page, /174\.3 \/ 225/).click();
    const breakdown = page.getByRole('dialog');
    await expect(breakdown).toContainText(/地理97 \/ 100 · answered first48\.5 \/ 50/);
    await expect(breakdown).toContainText('174.2500');
    await expect(breakdown).not.toContainText('政治・経済');
  });

  test('an unusual deviation blocks the save until it is confirmed', async ({ page }) => {
    await startWithScienceSet(page);
    await button(page, 'Add result').click();
    await button(page, /^Physics: deviation/).click();
    await field(page, 'Physics: Deviation').fill('19.4');
    await field(page, 'Physics: Grade').fill('ABCD');
    await field(page, 'Physics: Comment').fill('<b>waves</b> & {{name}}');
    await button(page, /^Physics: deviation/).click();
    await button(page, 'Save').click();

    await expect(text(page, 'A deviation is usually between 20 and 90')).toBeVisible();
    await expect(text(page, 'Use at most 3 characters')).toBeVisible();
    await field(page, 'Physics: Grade').fill('E');
    await page.getByRole('switch', { name: 'My card really says 19.4' }).click();
    await button(page, 'Save').click();
    await expect(text(page, 'Deviation 19.4 · Grade E')).toBeVisible();
    await expect(text(page, '<b>waves</b> & {{name}}')).toBeVisible();
  });

  test('a half-typed result survives Back and a reload, and is gone once saved', async ({ page }) => {
    await startWithScienceSet(page);
    await button(page, 'Add result').click();
    await typeResult(page, { name: 'Half', scores: { Japanese: '１５０' } });
    await page.goBack();
    await button(page, 'Add result').click();
    await expect(text(page, 'Restored what you typed')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Japanese')).toHaveValue('１５０');

    await button(page, 'Save').click();
    await expect(title(page, 'Half')).toBeVisible();
    await page.goBack();
    await button(page, 'Add result').click();
    await expect(field(page, 'Japanese')).toHaveValue('');
  });

  test('day 2 typed as a new result is offered a place beside day 1', async ({ page }) => {
    await startWithScienceSet(page);
    await addResult(page, { name: 'The real one', date: '2027-01-16', scores: { Japanese: 160 } });
    await page.goBack();
    await button(page, 'Add result').click();
    await typeResult(page, { name: '', date: '2026-06-07', scores: { Physics: 70 } });
    await expect(text(page, 'This type is for January’s real exam')).toBeVisible();
    await field(page, 'Date').fill('2027-01-17');
    await button(page, 'Continue that result').click();

    await expect(title(page, 'Edit result')).toBeVisible();
    await button(page, 'Save').click();
    await expect(title(page, 'The real one')).toBeVisible();
    await expect(text(page, '230 / 300')).toBeVisible();
    await page.goto('/results');
    await expect(button(page, /Jan 2027/)).toHaveCount(1);
    await button(page, 'Add result').click();
    await expect(field(page, 'Physics')).toHaveValue('');
  });

  test('each exam type remembers its subjects and full marks', async ({ page }) => {
    await startWithScienceSet(page);
    await button(page, 'Add result').click();
    await typeResult(page, { name: 'Midterm', type: 'School test', scores: { Japanese: 85 } });
    await button(page, /^Japanese: deviation/).click();
    await field(page, 'Japanese: Full marks').fill('100');
    await button(page, 'Save').click();
    await expect(text(page, '85.0% of the papers sat')).toBeVisible();
    await page.goBack();

    await button(page, 'Add result').click();
    await expect(text(page, /^\/ \d+$/)).toHaveText(['/ 100']);
    await button(page, 'Enter other subjects').click();
    await button(page, 'Add a row for Physics').click();
    await expect(field(page, 'Physics')).toBeVisible();
    await page.getByRole('radio', { name: 'Common test' }).click();
    await expect(text(page, /^\/ \d+$/)).toHaveText(['/ 200', ...Array(8).fill('/ 100')]);
  });

  test('are listed by date, filtered, edited, deleted and brought back', async ({ page }) => {
    await startWithScienceSet(page);
    for (const [name, type, date] of [
      ['June', 'Written mock', '2026-06-07'],
      ['August', 'Multiple-choice mock', '2026-08-09'],
    ]) {
      await addResult(page, { name, type, date, scores: { Physics: 50 } });
      await page.goBack();
    }
    await openTab(page, 'Results');
    const rows = page.getByRole('button', { name: /2026/ });
    await expect(rows).toHaveText([/August.*9 Aug 2026/, /June/]);
    await page.getByRole('radio', { name: 'Written mock' }).click();
    await rows.filter({ hasText: 'June' }).click();

    await button(page, 'Edit').click();
    await field(page, 'Physics').fill('64');
    await button(page, 'Save').click();
    await expect(text(page, '64.0% of the papers sat')).toBeVisible();

    await deleteResult(page);
    await expect(text(page, 'No result of this type.')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(rows).toHaveText([/June.*64\.0%/]);
  });

  test('a full disk says so, never looks saved, and loses nothing typed', async ({ page }) => {
    await startWithScienceSet(page);
    await button(page, 'Add result').click();
    await typeResult(page, { name: 'No room', scores: { Physics: 70 } });
    const database = page.workers().find((worker) => worker.url().includes('sqlite'))!;
    await database.evaluate(() => {
      const files = FileSystemSyncAccessHandle.prototype;
      files.workingWrite = files.write;
      files.write = () => {
        throw new DOMException('No space', 'QuotaExceededError');
      };
    });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText("Couldn't save");
    await expect(field(page, 'Physics')).toHaveValue('70');

    await database.evaluate(() => {
      FileSystemSyncAccessHandle.prototype.write = FileSystemSyncAccessHandle.prototype.workingWrite;
    });
    await button(page, 'Save').click();
    await expect(title(page, 'No room')).toBeVisible();
    await page.goto('/results');
    await expect(button(page, /^No room/)).toHaveCount(1);
  });
});
