import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { screenAddresses } from '../support/screens';
import { studentYear } from '../support/student-year';
import { deeperStates } from './support/deeper-states';
import { ANSWERED_SCANS } from './support/scan';
import { signInWith, title } from './support/student';
import { expect, test } from './support/test';

const year = studentYear({ seed: 3, today: '2027-01-06' });

type Check = (screen: string) => Promise<void>;

/** Runs `check` on the sign-in screen and then on each screen behind it. */
async function everyScreen(page: Page, serverUrl: string, check: Check) {
  await page.goto('/');
  await expect(page.getByRole('textbox').first()).toBeVisible();
  await check('Sign-in');
  await signInWith(page, serverUrl, year);
  for (const [screen, address] of Object.entries(screenAddresses(year))) {
    await page.goto(address);
    await expect(title(page, /^(?!Grade Management$|成績管理$)/)).toBeVisible();
    if (address !== '/') await expect(title(page, /^(Home|ホーム)$/)).toBeHidden();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await check(screen);
  }
}

async function everyState(page: Page, serverUrl: string, check: Check) {
  await signInWith(page, serverUrl, year);
  for await (const state of deeperStates(page, year)) await check(state);
}

async function expectAccessible(page: Page, screen: string) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      grave.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      screen,
    )
    .toEqual([]);
}

/** Text and controls that stick out of the window, other than in a strip that scrolls sideways. */
const stickingOut = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir], input, button')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
      })
      .map((element) => element.textContent || element.ariaLabel);
  });

const smallTargets = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]')]
      .filter((element) => {
        const { width, height } = element.getBoundingClientRect();
        return width > 0 && Math.min(width, height) < 43.5;
      })
      .map((element) => element.ariaLabel || element.textContent),
  );

for (const [what, visitAll] of Object.entries({
  'every screen': everyScreen,
  'every preview and dialog': everyState,
})) {
  test.describe(what, { tag: '@polish' }, () => {
    test.slow();
    test.use(ANSWERED_SCANS);

    test.describe('in Japanese, dark, at 320 px', () => {
      test.use({ locale: 'ja-JP', colorScheme: 'dark', viewport: { width: 320, height: 640 } });

      test('passes axe, fits, has thumb-sized targets and shows no English', async ({ page, server }) => {
        await visitAll(page, server.url, async (screen) => {
          await expectAccessible(page, screen);
          expect.soft(await stickingOut(page), screen).toEqual([]);
          expect.soft(await smallTargets(page), screen).toEqual([]);
          const words = (await page.locator('body').innerText()).replace(/\S+@\S+|English|Excel|Google|Shift_JIS/g, '');
          expect.soft(words.match(/\S*(?:[a-z]{4}|\{\{)\S*/g), screen).toBeNull();
        });
      });
    });

    test.describe('in English, light, on a laptop', () => {
      test.use({ viewport: { width: 1280, height: 800 } });

      test('passes axe and shows no Japanese but the student’s own', async ({ page, server }) => {
        const JAPANESE = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}ー]+/gu;
        const own = `${JSON.stringify(year)} 日本語`;
        await visitAll(page, server.url, async (screen) => {
          await expectAccessible(page, screen);
          const words = await page.locator('body').innerText();
          expect
            .soft(
              (words.match(JAPANESE) ?? []).filter((word) => !own.includes(word)),
              screen,
            )
            .toEqual([]);
          expect.soft(words, screen).not.toMatch(/\{\{|undefined|NaN|\b[a-z]+\.[a-z]+[A-Z]/);
        });
      });
    });

    test('fits at 200% text', async ({ page, context, server }) => {
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await visitAll(page, server.url, async (screen) => {
        const size = await page
          .getByRole('heading', { level: 1 })
          .evaluate((heading) => getComputedStyle(heading).fontSize);
        expect(Number.parseFloat(size)).toBeGreaterThanOrEqual(34);
        expect.soft(await stickingOut(page), screen).toEqual([]);
      });
    });
  });
}
