import type { Page } from '@playwright/test';
import { deviceHolds, submitSignIn, TWO_RESULTS } from './support/account';
import { addResult } from './support/results';
import { button, field, newStudent, openTab, register, signIn, signInWith, text } from './support/student';
import { expect, test } from './support/test';

const settingsRow = async (page: Page, name: RegExp) => {
  await openTab(page, 'Settings');
  await button(page, name).click();
};

test.describe('accounts', { tag: '@sync' }, () => {
  test('Sign-in names what is wrong and keeps what was typed', async ({ page, newDevice }) => {
    const student = await register(await newDevice());
    await page.goto('/');
    await expect(button(page, /^Continue with/)).toHaveCount(0);
    await submitSignIn(page, { email: 'no address', password: '' });
    await expect(page.getByRole('alert')).toHaveText(['Enter an e-mail address', 'Fill this in']);
    await submitSignIn(page, { ...student, password: 'not the password' });
    await expect(page.getByRole('alert')).toHaveText('The e-mail address or the password is wrong.');

    await button(page, 'New here? Register').click();
    await expect(field(page, 'E-mail')).toHaveValue(student.email);
    await submitSignIn(page, { ...student, password: 'short' });
    await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
    await submitSignIn(page, student);
    await expect(page.getByRole('alert')).toContainText('already has an account');
    await page.context().setOffline(true);
    await submitSignIn(page, newStudent());
    await expect(page.getByRole('alert')).toContainText('needs a connection');
  });

  test('language, theme and display name hold after a reload', async ({ page, server }) => {
    await signInWith(page, server.url, TWO_RESULTS);
    await settingsRow(page, /^Display name/);
    await field(page, 'Display name').fill('受験生');
    await button(page, 'Save').click();
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.getByRole('radio', { name: '日本語' }).click();
    await page.reload();
    await expect(button(page, /^表示名\s*受験生$/)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'ダーク' })).toBeChecked();
  });

  test('sign-out asks while changes wait, sends them when it can, and leaves nothing behind', async ({
    page,
    server,
  }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    await page.context().setOffline(true);
    await addResult(page, { name: 'On the train', scores: { English: 61, Math: 62 } });
    await button(page, 'Back').click();
    await settingsRow(page, /^Sign out/);
    await expect(page.getByRole('dialog')).toContainText('have not reached the server (1)');
    await button(page, 'Cancel').click();
    expect(await deviceHolds(page, 'On the train')).toBe(true);

    await page.context().setOffline(false);
    await button(page, /^Sign out/).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => deviceHolds(page, 'On the train')).toBe(false);
    expect(await deviceHolds(page, student.email)).toBe(false);

    await submitSignIn(page, student);
    await expect(text(page, 'On the train').first()).toBeVisible();
  });

  test('sign-out asks offline even with nothing waiting, and can go ahead', async ({ page, server }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    await page.context().setOffline(true);
    await settingsRow(page, /^Sign out/);
    await expect(page.getByRole('dialog')).toContainText("can't check that the server still has all your records");
    await button(page, 'Sign out anyway').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => deviceHolds(page, student.email)).toBe(false);
  });

  test('a new password signs the other device out, and it loses nothing', async ({ page, server, newDevice }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    const tablet = await newDevice();
    await signIn(tablet, student);
    await tablet.context().setOffline(true);
    await addResult(tablet, { name: 'On the train', scores: { English: 61, Math: 62 } });

    await settingsRow(page, /^Change password/);
    await field(page, 'Current password').fill('not the password');
    await field(page, 'New password').fill('a newer password');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('This is not your password');
    await field(page, 'Current password').fill(student.password);
    await button(page, 'Save').click();
    await expect(text(page, 'Password changed.')).toBeVisible();

    await tablet.context().setOffline(false);
    await expect(text(tablet, 'Please sign in again.')).toBeVisible();
    await expect(field(tablet, 'E-mail')).toHaveValue(student.email);
    await submitSignIn(tablet, { ...student, password: 'a newer password' });
    await openTab(page, 'Results');
    await expect(text(page, 'On the train')).toBeVisible({ timeout: 30_000 });
  });

  test('deleting the account clears the other device too', async ({ page, server, newDevice }) => {
    const student = await signInWith(page, server.url, TWO_RESULTS);
    const tablet = await newDevice();
    await signIn(tablet, student);
    expect(await deviceHolds(tablet, 'June mock')).toBe(true);

    await settingsRow(page, /^Delete account/);
    await field(page, 'Password').fill(student.password);
    await button(page, 'Delete for good').click();
    for (const device of [page, tablet]) {
      await expect(text(device, 'The account was deleted')).toBeVisible({ timeout: 30_000 });
      await expect.poll(() => deviceHolds(device, 'June mock')).toBe(false);
    }
    await submitSignIn(page, student);
    await expect(page.getByRole('alert')).toContainText('is wrong');
  });

  test('a server without mail says whom to ask for a reset link', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Forgot your password?').click();
    await expect(text(page, 'Ask its administrator for a reset link.')).toBeVisible();
  });
});
