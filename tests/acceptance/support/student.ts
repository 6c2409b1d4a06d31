import { randomUUID } from 'node:crypto';
import type { AnyRecord } from '@grade/domain/records/record';
import { expect, type Locator, type Page } from '@playwright/test';
import { seedAccount } from '../../support/seed-account';

export interface Student {
  readonly email: string;
  readonly password: string;
}

export const newStudent = (): Student => ({ email: `${randomUUID()}@example.com`, password: 'a long enough password' });

// Screens behind the one in front stay in the page, hidden. A role finds only what is on view; so do these.
export const button = (page: Page, name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string | RegExp): Locator =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page: Page, words: string | RegExp): Locator => page.getByText(words).filter({ visible: true });
export const title = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('heading', { level: 1, name, exact: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();

/** Picks from a Select. */
export async function choose(page: Page, label: string, option: string | RegExp) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).first().click();
}

async function fillCredentials(page: Page, { email, password }: Student) {
  await field(page, /^(E-mail|メールアドレス)$/).fill(email);
  await field(page, /^(Password|パスワード)$/).fill(password);
}

/** Registers through the screens, and ends on Subject Setup. */
export async function register(page: Page, student = newStudent()): Promise<Student> {
  await page.goto('/');
  await button(page, /^(New here\? Register|はじめての方はこちら)$/).click();
  await fillCredentials(page, student);
  await button(page, /^(Create account|アカウントを作成)$/).click();
  await expect(title(page, /^(Subject Setup|科目の設定)$/)).toBeVisible();
  return student;
}

/** Signs in to an account that has subjects, and ends on Home once its records have come. */
export async function signIn(page: Page, student: Student) {
  await page.goto('/');
  await fillCredentials(page, student);
  await button(page, /^(Sign in|ログイン)$/).click();
  await expect(button(page, /^(Add result|成績を追加)$/)).toBeVisible({ timeout: 90_000 });
}

/** A new account that holds these records, signed in on this page. */
export async function signInWith(page: Page, serverUrl: string, records: readonly AnyRecord[]): Promise<Student> {
  const student = newStudent();
  await seedAccount(serverUrl, student, records);
  await signIn(page, student);
  return student;
}

/** Resolves once the app is cached, after which it opens with no network. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
}
