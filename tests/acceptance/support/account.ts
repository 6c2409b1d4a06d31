import { exam, university } from '@grade/domain/progress/testing/library-of';
import { expect, type Page } from '@playwright/test';
import { button, field, openTab, type Student, text } from './student';

/** 150 / 200 with June's result and 170 / 200 with November's. */
export const TWO_RESULTS = [
  ...new Map(
    [
      ...university({ name: 'Kyoto', targetScore: 160 }, { English: 100, Math: 100 }),
      ...exam('2025-06-01', { English: 80, Math: 70 }, { name: 'June mock', examType: 'choiceMock' }),
      ...exam('2025-11-01', { English: 90, Math: 80 }, { name: 'November mock', examType: 'choiceMock' }),
    ].map((record) => [record.id, record]),
  ).values(),
];

export async function syncNow(page: Page) {
  await openTab(page, 'Settings');
  await button(page, 'Sync now').click();
  await expect(button(page, 'Sync now')).toBeVisible();
  await expect(text(page, 'Everything is synced')).toBeVisible();
}

/** On the sign-in screen, whatever comes of it. */
export async function submitSignIn(page: Page, { email, password }: Student) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

/** Whether any file or stored value of the app in this browser holds these words. */
export function deviceHolds(page: Page, words: string): Promise<boolean> {
  return page.evaluate(async (sought) => {
    // A read fails when the app changes the file under it.
    async function read(file: FileSystemFileHandle, tries = 5): Promise<string> {
      return (await file.getFile())
        .text()
        .catch((error) => (tries > 1 ? read(file, tries - 1) : Promise.reject(error)));
    }
    async function search(folder: FileSystemDirectoryHandle): Promise<boolean> {
      for await (const entry of folder.values()) {
        const found = entry.kind === 'file' ? (await read(entry)).includes(sought) : await search(entry);
        if (found) return true;
      }
      return false;
    }
    return JSON.stringify({ ...localStorage }).includes(sought) || search(await navigator.storage.getDirectory());
  }, words);
}
