import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './student';

/** Presses the button that opens the file picker, and picks a file with this content, or else the one at `name`. */
export async function pickFile(page: Page, buttonName: string | RegExp, name: string, buffer?: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(buffer ? { name, mimeType: 'application/octet-stream', buffer } : name);
}

/** Presses a button that saves a file, and returns the file's content. */
export async function savedFile(page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return readFile(await download.path());
}
