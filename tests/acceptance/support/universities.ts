import { expect, type Locator, type Page } from '@playwright/test';
import { button, field, openTab, title } from './student';

export interface TypedUniversity {
  readonly name: string;
  readonly faculty?: string;
  readonly target?: number | string;
  /** By the row's name: a subject, or with `byArea` a subject area. */
  readonly points: Readonly<Record<string, number | string>>;
  readonly byArea?: boolean;
}

export const radio = (within: Page | Locator, name: string): Locator =>
  within.getByRole('radio', { name, exact: true });

/** From any tab, and ends in the University Editor. `start` names a template or preset. */
export async function startUniversity(page: Page, start: string | RegExp = 'Type the weights') {
  await openTab(page, 'Universities');
  await button(page, 'Add university').click();
  await page.getByRole('button', { name: start }).click();
}

/** In the University Editor. */
export async function typeUniversity(page: Page, { name, faculty, target, points, byArea }: TypedUniversity) {
  await field(page, 'University name').fill(name);
  if (faculty) await field(page, 'Faculty').fill(faculty);
  if (byArea) await radio(page, 'By subject area').click();
  for (const [row, worth] of Object.entries(points)) await field(page, `Points for ${row}`).fill(String(worth));
  if (target !== undefined) await field(page, 'Target total').fill(String(target));
}

/** In the University Editor, and ends on the Universities tab. */
export async function saveUniversity(page: Page) {
  await button(page, 'Save').click();
  await expect(title(page, 'Universities')).toBeVisible();
}

/** From any tab, and ends on the Universities tab. */
export async function addUniversity(page: Page, university: TypedUniversity) {
  await startUniversity(page);
  await typeUniversity(page, university);
  await saveUniversity(page);
}

/** A university's row on the Universities tab or in the comparison. */
export const universityRow = (page: Page, name: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^\\d+ ?${name}`) });

/** On the Universities tab. */
export async function chooseAction(page: Page, university: string, action: string) {
  await button(page, `Actions for ${university}`).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
