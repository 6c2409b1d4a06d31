import { expect, type Locator, type Page } from '@playwright/test';
import { field } from './student';

const PRESSES_MAX = 150;

/** Which way Tab must go to reach the control, and what is wrong with where the focus is now. */
function lookFrom(control: Element) {
  const focused = document.activeElement ?? document.body;
  // A date field rings its own parts.
  const isControl = focused.matches(
    'button, input:not([type=date], [type=time]), textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  const unmarked = isControl && getComputedStyle(focused).outlineStyle === 'none';
  const hidden = focused.closest('[aria-hidden=true]') !== null;
  return {
    arrived: focused === control,
    backwards: Boolean(control.compareDocumentPosition(focused) & Node.DOCUMENT_POSITION_FOLLOWING),
    fault: hidden || unmarked ? focused.outerHTML.slice(0, 300) : null,
  };
}

/** Tabs to the control. No stop on the way may be hidden, or a control with no focus ring. */
async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  await expect(control).toBeEnabled();
  for (let presses = 0; presses < PRESSES_MAX; presses++) {
    const { arrived, backwards, fault } = await control.evaluate(lookFrom);
    if (presses > 0) expect(fault).toBeNull();
    if (arrived) return;
    await page.keyboard.press(backwards ? 'Shift+Tab' : 'Tab');
  }
  throw new Error(`Tab never reached ${control}`);
}

export async function press(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

/** Replaces what the field holds. */
export async function type(page: Page, label: string | RegExp, words: string) {
  await press(page, field(page, label), 'ControlOrMeta+a');
  await page.keyboard.type(words);
}

/** Picks from a Select. */
export async function pick(page: Page, label: string, option: string | RegExp) {
  await press(page, page.getByRole('button', { name: `${label}: ` }));
  await press(page, page.getByRole('dialog').getByRole('radio', { name: option }).first(), 'Space');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickFileByKeys(page: Page, control: Locator, name: string, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, control)]);
  await chooser.setFiles({ name, mimeType, buffer });
}
