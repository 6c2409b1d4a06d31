import { expect, type Page } from '@playwright/test';
import { button, field, openTab, title } from './student';

/** On Subject Setup. The science set is Japanese, Geography, Math IA and IIBC, Physics, Chemistry, English, Information. */
export async function pickPapers(page: Page, set: 'Science set' | 'Humanities set', toggle: readonly string[] = []) {
  await page.getByRole('button', { name: set }).click();
  for (const name of toggle) await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, /^Add \d+ subjects?$/).click();
  await expect(button(page, 'Done')).toBeVisible();
}

/** On Subject Setup. */
export async function addSubject(page: Page, name: string, fullMarks: number) {
  await button(page, 'Add your own subject').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Full marks').fill(String(fullMarks));
  await button(page, 'Save').click();
  await expect(title(page, 'Subject Setup')).toBeVisible();
}

export const finishSetUp = (page: Page): Promise<void> => button(page, 'Done').click();

export interface TypedResult {
  readonly name: string;
  readonly type?: string;
  readonly date?: string;
  /** By subject name. */
  readonly scores: Readonly<Record<string, number | string>>;
  readonly answeredFirst?: readonly string[];
}

/** In the Result Editor. */
export async function typeResult(
  page: Page,
  { name, type = 'Common test', date, scores, answeredFirst = [] }: TypedResult,
) {
  await page.getByRole('radio', { name: type, exact: true }).click();
  await field(page, 'Exam name').fill(name);
  if (date) await field(page, 'Date').fill(date);
  for (const [subject, raw] of Object.entries(scores)) await field(page, subject).fill(String(raw));
  for (const subject of answeredFirst) await page.getByRole('radio', { name: subject, exact: true }).click();
}

/** From any tab, and ends on Result Detail. */
export async function addResult(page: Page, result: TypedResult) {
  await openTab(page, 'Home');
  await button(page, 'Add result').click();
  await typeResult(page, result);
  await button(page, 'Save').click();
  await expect(title(page, result.name)).toBeVisible();
}

/** On Result Detail. */
export async function deleteResult(page: Page) {
  await button(page, 'Delete result').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
}
