import { readFile } from 'node:fs/promises';
import { exam, subject, university } from '@grade/domain/progress/testing/library-of';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { standInShareSheet, textInImage } from './support/shared-image';
import { button, choose, openTab, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';

const mock = (date: string, name: string, provider: string, reading: number, math: number, overallDeviation: number) =>
  exam(
    date,
    { reading: { raw: reading, comment: `${name}の反省` }, 京大数学: math },
    { name, provider, overallDeviation },
  );

const RECORDS = [
  ...new Map(
    [
      ...university({ name: '京都大学', faculty: '工学部', targetScore: 200 }, { reading: 100, 京大数学: 200 }),
      ...university({ name: '早稲田大学', faculty: '教育学部', targetScore: 120 }, { reading: 100, 京大数学: 100 }),
      ...mock('2026-05-03', '春の模試', '河合塾', 60, 50, 55),
      ...mock('2026-07-26', '夏の模試', '駿台', 80, 40, 50),
      ...exam('2026-09-01', { 京大数学: 20 }, { name: '過去問演習', examType: 'pastPaper' }),
      ...mock('2026-11-01', '京大入試オープン', '河合塾', 75, 60, 58),
    ].map((record) => [record.id, record]),
  ).values(),
];

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const examsInTable = (page: Page) => page.getByRole('table').getByRole('rowheader');

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('Acceptance 9: the share sheet receives an image with no university names', { tag: '@analysis' }, async ({
    page,
    server,
  }) => {
    const received = await standInShareSheet(page);
    const { email } = await signInWith(page, server.url, RECORDS);
    await openTab(page, '分析');
    await radio(page, '科目別').click();
    await page.getByRole('checkbox', { name: 'すべて' }).click();
    await button(page, '共有').click();

    async function shareAndRead() {
      received.length = 0;
      await button(page, '画像を共有').click();
      await expect.poll(() => received.length).toBe(1);
      expect(received[0]).toMatchObject({ type: 'image/png', name: expect.stringMatching(/^scores-[\d-]+\.png$/) });
      return textInImage(received[0]!.bytes);
    }

    const hide = page.getByRole('switch', { name: '大学名を隠す' });
    await expect(hide).toBeChecked();
    await hide.click();
    const named = await shareAndRead();
    for (const name of ['京都大学', '工学部', '早稲田大学', '京大入試オープン', '京大数学'])
      expect(named).toContain(name);
    expect(named).not.toContain(email.split('@')[1]);

    await hide.click();
    const hidden = await shareAndRead();
    expect(hidden).not.toMatch(/京|早稲田|大学|学部|オープン/);
    for (const kept of ['第1志望', '195.0', '数学']) expect(hidden).toContain(kept);
  });
});

test.describe('with a few results', { tag: '@analysis' }, () => {
  test.beforeEach(async ({ page, server }) => {
    await signInWith(page, server.url, RECORDS);
    await openTab(page, 'Analysis');
  });

  test('a point opens its result, and so does its row by keyboard', async ({ page }) => {
    // The highest total is the last, so its label stands just over the point.
    const label = (await page
      .getByRole('img', { name: /^Graph/ })
      .getByText('67.5')
      .last()
      .boundingBox())!;
    await page.mouse.click(label.x + label.width / 2, label.y + label.height + 6);
    await expect(title(page, '京大入試オープン')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, /^夏の模試\s*26 Jul 2026$/).press('Enter');
    await expect(title(page, '夏の模試')).toBeVisible();
  });

  test('the total passes over a one-subject paper, and filters narrow the table and comments', async ({ page }) => {
    await expect(text(page, '+7.5 from previous')).toBeVisible();
    await expect(examsInTable(page)).toHaveCount(4);
    await radio(page, 'Deviation').click();
    await expect(text(page, '+3.0 from this provider’s previous')).toBeVisible();

    await choose(page, 'Provider', '河合塾');
    await expect(examsInTable(page)).toHaveText([/京大入試オープン/, /春の模試/]);
    await expect(text(page, 'の反省')).toHaveText(['京大入試オープンの反省', '春の模試の反省']);

    await choose(page, 'Exam type', 'Past paper');
    await expect(text(page, 'No result matches these filters.')).toBeVisible();
    await expect(button(page, 'Share')).toBeDisabled();
    await button(page, 'Clear filters').click();
    await expect(examsInTable(page)).toHaveCount(3);
  });

  test('each university is followed against its target, and the balance against the result before', async ({
    page,
  }) => {
    await radio(page, 'University').click();
    await expect(button(page, /^京大入試オープン\s*195\.0 \/ 300.*−5\.0 short/)).toBeVisible();
    await choose(page, 'University', '早稲田大学');
    await expect(button(page, /^京大入試オープン\s*135\.0 \/ 200.*\+15\.0 reached/)).toBeVisible();
    await expect(text(page, 'Target 120')).toBeVisible();

    await radio(page, 'Balance').click();
    await expect(text(page, '(the upright mark): 26 Jul 2026, 夏の模試')).toBeVisible();
    await expect(text(page, /^\+20\.0$/)).toBeVisible();
  });

  test('a plan is shared as it was typed', async ({ page }) => {
    await page.goto('/simulation');
    await page.getByRole('textbox', { name: /京大数学/ }).fill('3');
    await button(page, 'Save and share').click();
    await expect(page.getByRole('img', { name: /^Preview: Choice \d.*201\.0, \/ 300, \+1\.0 reached/ })).toBeVisible();
  });

  test("a result's image is downloaded where the browser cannot share files", async ({ page }) => {
    await button(page, /^夏の模試\s*26 Jul 2026$/).click();
    await button(page, /^Share/).click();
    await expect(page.getByRole('img', { name: /^Preview: Multiple-choice mock.*120, \/ 200/ })).toBeVisible();
    const download = page.waitForEvent('download');
    await button(page, 'Share image').click();
    const image = await readFile(await (await download).path());
    expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1080 });
  });
});

test('with no result, Analysis says what to do', { tag: '@analysis' }, async ({ page, server }) => {
  await signInWith(page, server.url, [subject('physics')]);
  await openTab(page, 'Analysis');
  await expect(text(page, 'Add a result to see your graphs.')).toBeVisible();
});
