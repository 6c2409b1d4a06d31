import { readFile } from 'node:fs/promises';
import { university } from '@grade/domain/progress/testing/library-of';
import type { Page } from '@playwright/test';
import { pick, pickFileByKeys, press, type } from './support/keyboard';
import { ANSWERED_SCANS, answerNextScan, CARD, line } from './support/scan';
import { MOCK, SCIENCE_SUBJECTS } from './support/science-student';
import { button, field, newStudent, type Student, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';
import { radio, universityRow } from './support/universities';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

const STUDENT = [
  ...SCIENCE_SUBJECTS,
  ...MOCK,
  ...university({ name: 'North', targetScore: 190 }, { physics: 100, math1A: 100 }),
  ...university({ name: 'South', targetScore: 60 }, { physics: 100 }),
  ...university({ name: 'West', targetScore: 60 }, { math1A: 100 }),
];

async function openFromSettings(page: Page, row: string) {
  await press(page, tab(page, 'Settings'));
  await press(page, button(page, row));
}

test.use(ANSWERED_SCANS);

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

test.describe('by keyboard alone, signed in', { tag: '@polish' }, () => {
  let student: Student;
  test.beforeEach(async ({ page, server }) => {
    student = await signInWith(page, server.url, STUDENT);
  });

  test('subjects: a screen takes the focus, and gives it back', async ({ page }) => {
    await openFromSettings(page, 'Subjects');
    await expect(title(page, 'Subject Setup')).toBeFocused();
    await press(page, button(page, 'Add your own subject'));
    await expect(field(page, 'Name')).toBeFocused();
    await page.keyboard.type('Drawing\n150');
    await press(page, button(page, 'Save'));
    await expect(button(page, 'Add your own subject')).toBeFocused();

    await press(page, button(page, 'Reorder'));
    await press(page, button(page, 'Move Japanese down'));
    await expect(button(page, 'Move Japanese up')).toBeEnabled();
    await expect(button(page, 'Move Japanese down')).toBeFocused();
    await press(page, button(page, /^Physics/));
    await press(page, button(page, 'Archive'));
    await expect(text(page, 'Archived Physics.')).toBeVisible();
    await press(page, button(page, 'Done'));
    await expect(button(page, 'Subjects')).toBeFocused();
  });

  test('universities: add, reorder, delete and undo', async ({ page }) => {
    await press(page, tab(page, 'Universities'));
    await press(page, button(page, 'Add university'));
    await press(page, button(page, /^Kyoto University Engineering/));
    await type(page, 'Target total', '175');
    await press(page, radio(page, '3:1'), 'Space');
    await press(page, button(page, 'First-stage cut-off'));
    await type(page, 'Cut-off score', '150');
    await press(page, button(page, 'Save'));
    await expect(universityRow(page, 'Kyoto')).toContainText('cleared');

    await press(page, button(page, 'Reorder'));
    await press(page, button(page, 'Move South up'));
    await expect(button(page, 'Move South up')).toBeDisabled();
    await expect(button(page, 'Move South down')).toBeFocused();
    await press(page, button(page, 'Done'));
    await expect(universityRow(page, 'South')).toHaveText(/^1/);

    await press(page, button(page, 'Actions for North'));
    await press(page, inDialog(page, 'Delete'));
    await expect(universityRow(page, 'North')).toBeHidden();
    await press(page, button(page, 'Undo'));
    await expect(universityRow(page, 'North')).toBeVisible();
  });

  test('simulation: choose, plan and save', async ({ page }) => {
    await press(page, tab(page, 'Universities'));
    await press(page, button(page, 'Pass Simulation'));
    await pick(page, 'University', 'South');
    await expect(text(page, 'Target reached')).toBeVisible();
    await pick(page, 'University', 'North');
    await press(page, button(page, 'Use the suggested split'));
    await expect(text(page, 'Remaining gap 0.0')).toBeVisible();
    await type(page, 'Gain in Physics', '1\n');
    await expect(field(page, 'Gain in Math IA')).toBeFocused();
    await press(page, button(page, 'Save plan'));
    await expect(text(page, 'Plan saved')).toBeVisible();
  });

  test('analysis: change the graph and share it', async ({ page }) => {
    await press(page, tab(page, 'Analysis'));
    await press(page, radio(page, 'Subjects'), 'Space');
    await press(page, page.getByRole('checkbox', { name: 'Physics' }), 'Space');
    await press(page, button(page, 'Share'));
    await press(page, page.getByRole('switch', { name: 'Hide university names' }), 'Space');
    await expect(page.getByRole('img', { name: /Physics.*North/ })).toBeVisible();
    await Promise.all([page.waitForEvent('download'), press(page, button(page, 'Share image'))]);
    await press(page, button(page, 'Back'));
    await expect(button(page, 'Share')).toBeFocused();
  });

  test('countdowns: add, pin and delete', async ({ page }) => {
    await openFromSettings(page, 'Countdowns');
    await press(page, button(page, 'Add event'));
    await type(page, 'Title', 'Far off');
    await press(page, field(page, 'Date'), 'ArrowRight');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.type('03152099');
    await press(page, button(page, 'Save'));
    await press(page, page.getByRole('switch', { name: 'Pin Far off to Home' }), 'Space');
    await expect(text(page, 'Pinned to Home')).toBeVisible();
    await press(page, button(page, /^Far off, .* 2099/));
    await press(page, button(page, 'Delete'));
    await expect(text(page, 'No events yet.')).toBeVisible();
  });

  test('scan review: each settled line leads to the next', async ({ page }) => {
    await press(page, button(page, 'Scan report card'));
    await answerNextScan(page, {
      lines: [line('国語', 'Japanese', 15, { uncertain: true }), line('物理', 'Physics', 80), line('理科Ｂ', null, 77)],
    });
    await pickFileByKeys(page, button(page, 'Choose a photo'), 'card.jpg', 'image/jpeg', CARD);
    await expect(title(page, 'Check the scores')).toBeFocused();
    await press(page, button(page, 'Next to check'));
    await expect(button(page, /^Japanese/)).toBeFocused();
    await type(page, 'Raw score', '151');
    await press(page, button(page, 'This is right'));
    await expect(button(page, /^理科Ｂ/)).toBeFocused();
    await pick(page, 'Subject', 'Chemistry');
    await expect(button(page, 'Subject: Chemistry')).toBeFocused();
    await press(page, button(page, 'Confirm'));
    await expect(field(page, 'Japanese')).toHaveValue('151');
    await expect(field(page, 'Chemistry')).toHaveValue('77');
  });

  test('import a sheet, then back up, undo and restore', async ({ page }) => {
    await openFromSettings(page, 'Import a spreadsheet');
    await type(page, 'Pasted cells', 'Exam,Date,Physics\nMidterm,2026/5/20,8O');
    await press(page, button(page, 'Preview'));
    await press(page, button(page, /“8O” is not a score/));
    await type(page, 'Cell', '80\n');
    await press(page, button(page, 'Import'));
    await expect(text(page, 'Imported: 1 added')).toBeVisible();

    await press(page, button(page, 'Back'));
    await press(page, button(page, 'Export and restore'));
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, button(page, 'Save a backup'))]);
    await press(page, button(page, 'Back'));
    await press(page, button(page, 'Import a spreadsheet'));
    await press(page, button(page, 'Undo'));
    await press(page, inDialog(page, 'Undo'));
    await expect(text(page, 'Undone.')).toBeVisible();

    await press(page, button(page, 'Back'));
    await press(page, button(page, 'Export and restore'));
    const backup = await readFile(await download.path());
    await pickFileByKeys(page, button(page, 'Choose a backup'), 'backup.json', 'application/json', backup);
    await press(page, button(page, 'Restore'));
    await expect(text(page, 'Restored: 1 added')).toBeVisible();
  });

  test('settings: rename, sign out, sign in and delete the account', async ({ page }) => {
    await press(page, tab(page, 'Settings'));
    await press(page, radio(page, 'Dark'), 'Space');
    await press(page, button(page, /^Display name/));
    await type(page, 'Display name', 'Keys\n');
    await expect(button(page, /^Display name.*Keys/)).toBeFocused();

    await press(page, button(page, /^Sign out/));
    await type(page, 'E-mail', student.email);
    await type(page, 'Password', `${student.password}\n`);
    await press(page, tab(page, 'Settings'));
    await press(page, button(page, 'Delete account'));
    await type(page, 'Password', student.password);
    await press(page, button(page, 'Delete for good'));
    await expect(button(page, 'Sign in')).toBeVisible();
  });
});
