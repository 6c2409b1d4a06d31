import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addResult, finishSetUp, pickPapers } from './support/results';
import { ANSWERED_SCANS, answerNextScan, CARD, choosePhoto, line } from './support/scan';
import { button, choose, field, openTab, register, text, title } from './support/student';
import { expect, test } from './support/test';

const printed = JSON.parse(readFileSync('tests/fixtures/report-card.json', 'utf8'));
const rawOf = (subject) => String(printed.lines.find((line) => line.subject === subject).raw);
const UNREADABLE = "Couldn't read this image — try again in better light or enter by hand.";

async function openScan(page: Page, without: string[] = []) {
  await register(page);
  await pickPapers(page, 'Science set', without);
  await finishSetUp(page);
  await button(page, 'Scan report card').click();
}

const reviewShows = (page: Page) => expect(title(page, 'Check the scores')).toBeVisible({ timeout: 45_000 });

test.use(ANSWERED_SCANS);

test.describe('scanning', { tag: '@scan' }, () => {
  test('Acceptance 5: a clear card gives a review, and nothing is saved until Confirm', async ({ page }) => {
    await openScan(page, ['Chemistry']);
    await choosePhoto(page, CARD);
    await reviewShows(page);
    await button(page, /^Physics/).click();
    await expect(page.getByRole('img', { name: /with 物理 marked/ })).toBeVisible();
    await button(page, /^化学.*Choose a subject/).click();
    await choose(page, 'Subject', 'Make it a new subject');

    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await openTab(page, 'Results');
    await expect(text(page, 'No results yet.')).toBeVisible();
    await button(page, 'Add result').click();
    await expect(field(page, 'Physics')).toHaveValue('');
    await expect(field(page, 'Chemistry')).toHaveCount(0);

    await button(page, 'Scan').click();
    await choosePhoto(page, CARD);
    await reviewShows(page);
    await button(page, /^化学.*Choose a subject/).click();
    await choose(page, 'Subject', 'Make it a new subject');
    await button(page, 'Confirm').click();

    const names = {
      Japanese: '国語',
      'Math IA': '数学ⅠA',
      'English Listening': '英語L',
      Physics: '物理',
      Chemistry: '化学',
    };
    for (const [name, subject] of Object.entries(names)) await expect(field(page, name)).toHaveValue(rawOf(subject));
    await expect(field(page, 'Date')).toHaveValue(printed.examDate);
    await expect(page.locator('img[src^="data:"]')).toHaveCount(0);
    await button(page, 'Save').click();
    // A gap in Japanese print may be read as no space, and the app takes both for one name.
    await expect(title(page, new RegExp(`^${printed.examName.replaceAll(' ', ' ?')}$`))).toBeVisible();
  });

  test('Acceptance 6: offline, Scan says that it needs a connection, and entry by hand saves', async ({
    page,
    context,
  }) => {
    await register(page);
    await pickPapers(page, 'Science set');
    await finishSetUp(page);
    await openTab(page, 'Settings');
    await expect(text(page, 'Everything is synced')).toBeVisible();
    await context.setOffline(true);

    await openTab(page, 'Home');
    await button(page, 'Scan report card').click();
    await expect(text(page, 'Scanning needs a connection')).toBeVisible();
    await button(page, 'Enter by hand').click();
    await expect(title(page, 'Add result')).toBeVisible();
    await button(page, 'Back').click();
    await addResult(page, { name: 'On the train', scores: { Japanese: 150, Physics: 80 } });
    await button(page, 'Back').click();
    await openTab(page, 'Settings');
    await expect(text(page, 'Offline — 1 change waiting')).toBeVisible();
  });

  test('a large photo goes shrunk, upright and without its location', async ({ page }) => {
    await openScan(page);
    const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 1/1 0/1' } };
    const photo = await sharp(CARD)
      .resize(4000, 4000, { fit: 'inside' })
      .rotate(270)
      .withExif(location)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const [request] = await Promise.all([page.waitForRequest('**/scan'), choosePhoto(page, photo)]);

    const sent = await sharp(Buffer.from(request.postDataJSON().image, 'base64')).metadata();
    const card = await sharp(CARD).metadata();
    expect([sent.format, Math.max(sent.width, sent.height), sent.exif]).toEqual(['jpeg', 1600, undefined]);
    expect(sent.width / sent.height).toBeCloseTo(card.width / card.height, 1);
    await reviewShows(page);
  });

  test('a photo of something else, a file that is no image and the daily limit each say so', async ({ page }) => {
    await openScan(page);
    await choosePhoto(page, readFileSync('tests/fixtures/not-a-card.jpg'));
    await expect(text(page, UNREADABLE)).toBeVisible({ timeout: 45_000 });

    await answerNextScan(page, { error: { code: 'scan_limit', message: '' } }, 429);
    await choosePhoto(page, CARD);
    await expect(text(page, 'You have used today’s 30 scans.')).toBeVisible();

    await choosePhoto(page, Buffer.from('not an image'));
    await expect(text(page, UNREADABLE)).toBeVisible();
  });

  test('can be cancelled', async ({ page, context }) => {
    await openScan(page);
    await context.route('**/scan', () => {});
    await Promise.all([page.waitForRequest('**/scan'), choosePhoto(page, CARD)]);
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().endsWith('/scan')),
      button(page, 'Cancel').click(),
    ]);
    await expect(button(page, 'Take a photo')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('doubtful lines stand out, a second page adds, and a corrected label is remembered', async ({ page }) => {
    await openScan(page);
    await answerNextScan(page, {
      lines: [
        line('国語', 'Japanese', 15, { uncertain: true }),
        line('物理', 'Physics', 180),
        line('理科Ｂ', null, 77),
      ],
    });
    await choosePhoto(page, CARD);
    await expect(text(page, '3 lines need a look.')).toBeVisible();
    await expect(button(page, /^Physics.*Out of range/)).toBeVisible();
    await button(page, /^Japanese.*Assuming full marks of 200.*Unsure/).click();
    await field(page, 'Raw score').fill('151');
    await button(page, 'This is right').click();
    await expect(button(page, /^Physics/)).toBeFocused();
    await button(page, 'Next to check').click();
    await expect(button(page, 'Make it a new subject')).toBeInViewport();
    await choose(page, 'Subject', 'Chemistry');

    await answerNextScan(page, { lines: [line('国語', 'Japanese', 99)] });
    await choosePhoto(page, CARD);
    await expect(button(page, /^Japanese.*Another line/)).toHaveCount(2);
    await button(page, 'Confirm').click();
    await expect(text(page, 'Correct or ignore one of them.')).toBeVisible();
    await button(page, 'Remove page 2').click();

    await answerNextScan(page, { lines: [line('数学', 'Math IA', 130, { full: 150 })] });
    await choosePhoto(page, CARD);
    await expect(button(page, /^Math IA/)).toBeVisible();
    await button(page, 'Confirm').click();
    await expect(text(page, 'Not filled in: 物理')).toBeVisible();
    await button(page, 'Continue').click();
    for (const [name, raw] of Object.entries({ Japanese: '151', Physics: '', Chemistry: '77', 'Math IA': '130' })) {
      await expect(field(page, name)).toHaveValue(raw);
    }
    await expect(text(page, '/ 150')).toBeVisible();

    await button(page, 'Scan').click();
    await answerNextScan(page, { lines: [line('理科Ｂ', null, 81)], examName: '2学期 期末考査' });
    await choosePhoto(page, CARD);
    await expect(button(page, 'Exam type: School test')).toBeVisible();
    await expect(button(page, /^Chemistry.*81/)).toBeVisible();
  });
});
