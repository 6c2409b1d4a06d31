import { record, subject } from '@grade/domain/progress/testing/library-of';
import { derivedId } from '@grade/domain/records/ids';
import type { Page } from '@playwright/test';
import { button, field, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Asia/Tokyo' });

const event = (name: string, at: string) =>
  record('countdownEvent', derivedId('event', name), { title: name, at, kind: 'other' });

/** Signs in with the device's clock set to `now`, from where it runs on. */
async function startAt(page: Page, serverUrl: string, now: string, events: ReturnType<typeof event>[] = []) {
  await page.clock.install({ time: now });
  await signInWith(page, serverUrl, [subject('physics'), ...events]);
}

const card = (page: Page) => button(page, /^Countdowns: /);
const timer = (page: Page) => page.getByRole('timer');

test('Acceptance 8: a pinned event ticks on Home each second, then shows Finished', { tag: '@analysis' }, async ({
  page,
  server,
}) => {
  await startAt(page, server.url, '2026-12-01T09:00:00+09:00', [
    event('Sooner', '2026-12-01T09:11:00+09:00'),
    event('Later', '2026-12-03T09:12:00+09:00'),
  ]);
  await card(page).click();
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Mock exam');
  await field(page, 'Date').fill('2026-12-01');
  await field(page, 'Time').fill('09:12');
  await page.getByRole('switch', { name: 'Pin to Home' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Pinned to Home')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page)).toContainText('Mock exam');

  await page.clock.pauseAt('2026-12-01T09:10:00+09:00');
  await expect(timer(page)).toHaveText(/^0\sd\s+00\sh\s+02\smin\s+00\ss/);
  for (const seconds of [59, 58, 57]) {
    await page.clock.runFor(1000);
    await expect(timer(page)).toHaveText(new RegExp(`01\\smin\\s+${seconds}\\ss`));
  }

  // As after sleep: the time passes, and no timer fires meanwhile.
  await page.clock.fastForward(116_000);
  await expect(timer(page)).toHaveText(/00\smin\s+01\ss/);
  await page.clock.runFor(1000);
  await expect(card(page)).toContainText(/Mock exam.*Finished.*Next: Later.*2 d 00:00:00/);
});

test('one tap adds the national dates that are still ahead, and can be undone', { tag: '@analysis' }, async ({
  page,
  server,
}) => {
  await startAt(page, server.url, '2027-01-18T12:00:00+09:00');
  await button(page, /^Count down to your exam/).click();
  await expect(text(page, 'Common test, day')).toHaveCount(0);
  await button(page, 'Add the national dates').click();

  await expect(page.getByRole('switch')).toHaveCount(4);
  await expect(button(page, /^Last day for national applications, Wed 3 Feb 2027.*Application deadline/)).toBeVisible();
  await expect(button(page, 'Add the national dates')).toBeHidden();
  await expect(button(page, 'Add Common test make-up')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(text(page, 'No events yet.')).toBeVisible();
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an event keeps its instant through an edit, a delete and an undo', { tag: '@analysis' }, async ({
    page,
    server,
  }) => {
    await startAt(page, server.url, '2027-01-13T00:00:00Z', [event('Exam', '2027-01-16T09:30:00+09:00')]);
    await expect(card(page)).toContainText(/Fri 15 Jan 2027, 16:303\sd\s+00\sh/);

    await card(page).click();
    await button(page, /^Exam, /).click();
    await field(page, 'Title').fill(' ');
    await button(page, 'Save').click();
    await expect(text(page, 'Fill this in')).toBeVisible();
    await field(page, 'Title').fill('Day 1');
    await button(page, 'Save').click();

    const row = button(page, /^Day 1, Fri 15 Jan 2027, 16:30/);
    await row.click();
    await button(page, 'Delete').click();
    await expect(title(page, 'Countdowns')).toBeVisible();
    await expect(row).toBeHidden();
    await button(page, 'Undo').click();
    await expect(row).toBeVisible();
  });
});
