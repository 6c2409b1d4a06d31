import { readFileSync } from 'node:fs';
import type { AnyRecord } from '@grade/domain/records/record';
import type { Page } from '@playwright/test';
import Encoding from 'encoding-japanese';
import { studentYear } from '../support/student-year';
import { button, choose, field, openTab, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';
import { pickFile, savedFile } from './support/transfer';

const YEAR = studentYear({ seed: 1, today: '2026-01-06' });
const SUBJECTS = YEAR.filter(({ type, data }) => type === 'subject' || data.key === 'subjectOrder');
const RESULTS = YEAR.filter(({ type }) => type === 'result').length;

async function open(page: Page, screen: 'Import a spreadsheet' | 'Export and restore') {
  await openTab(page, 'Settings');
  await button(page, screen).click();
  await expect(title(page, screen)).toBeVisible();
}

async function paste(page: Page, ...rows: string[]) {
  await field(page, 'Pasted cells').fill(rows.map((row) => row.replaceAll(',', '\t')).join('\n'));
  await button(page, 'Preview').click();
}

async function undo(page: Page) {
  await button(page, 'Undo').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await expect(text(page, 'Undone.')).toBeVisible();
}

const contents = (records: readonly AnyRecord[]) => Object.fromEntries(records.map(({ id, data }) => [id, data]));
const savedRecords = async (page: Page): Promise<AnyRecord[]> =>
  JSON.parse(String(await savedFile(page, 'Save a backup'))).records;

test.describe('import and export', { tag: '@analysis' }, () => {
  test('a Shift_JIS file imports once, and can be undone after a look at the results', async ({ page, server }) => {
    const csv =
      '模試の記録\r\n\r\n模試名,実施日,国語,数ⅠA,合計\r\n春のマーク,令和7年5月3日,１５０,80点,230\r\n夏のマーク,2025/7/26,162,欠,162\r\n平均,,156,80,196\r\n';
    const file = Buffer.from(Encoding.convert(Encoding.stringToCode(csv), 'SJIS', 'UNICODE'));
    await signInWith(page, server.url, SUBJECTS);
    await open(page, 'Import a spreadsheet');

    await pickFile(page, 'Choose a CSV file', '成績.csv', file);
    await expect(text(page, '2 new results')).toBeVisible();
    await expect(button(page, '数ⅠA: 数学ⅠA')).toBeVisible();
    await expect(button(page, '合計: Ignore')).toBeVisible();
    await expect(field(page, 'Full marks of 国語 (Multiple-choice mock)')).toHaveValue('200');
    await expect(text(page, '国語 150/200, 数学ⅠA 80/100')).toBeVisible();
    await button(page, 'Import').click();
    await expect(text(page, 'Imported: 2 added, 0 updated')).toBeVisible();

    await pickFile(page, 'Choose a CSV file', '成績.csv', file);
    await expect(text(page, '0 with differences · 2 already recorded')).toBeVisible();
    await expect(button(page, 'Import')).toBeDisabled();
    await button(page, 'Back').click();
    await button(page, 'See results').click();
    await expect(button(page, /のマーク/)).toHaveCount(2);

    await open(page, 'Import a spreadsheet');
    await undo(page);
    await button(page, 'Back').click();
    await openTab(page, 'Results');
    await expect(title(page, 'Results')).toBeVisible();
    await expect(button(page, /のマーク/)).toHaveCount(0);
  });

  test('pasted cells: open points are settled first, and differences are shown', async ({ page, server }) => {
    await signInWith(page, server.url, SUBJECTS);
    await open(page, 'Import a spreadsheet');
    await paste(page, ',中間,期末', '日付,5/20,7/3', '国語,72,8O', 'ぶつり,65,70');

    await expect(button(page, 'Import')).toBeDisabled();
    await page.getByRole('button', { name: /When are dates without a year/ }).click();
    await page.getByRole('radio', { name: 'The twelve months up to today' }).click();
    await expect(button(page, 'Import')).toBeDisabled();
    await button(page, /Row 3, column C.*“8O” is not a score/).click();
    await field(page, 'Cell').fill('80');
    await button(page, 'Fix').click();
    await page.goBack();
    await expect(page.getByRole('dialog')).toBeVisible();
    await button(page, 'Cancel').click();
    await choose(page, 'ぶつり', '物理');
    await field(page, 'Full marks of 国語 (School test)').fill('0');
    await expect(button(page, 'Import')).toBeDisabled();
    await field(page, 'Full marks of 国語 (School test)').fill('100');
    await expect(text(page, '国語 80/100, 物理 70/100')).toBeVisible();
    await button(page, 'Import').click();
    await expect(text(page, 'Imported: 2 added, 0 updated')).toBeVisible();

    await paste(page, '試験名,日付,国語,ぶつり', '期末,7/3,,75');
    await page.getByRole('button', { name: /When are dates without a year/ }).click();
    await page.getByRole('radio', { name: 'The twelve months up to today' }).click();
    await expect(text(page, '物理 score: 70 → 75')).toBeVisible();
    await button(page, 'Import').click();
    await button(page, 'See results').click();
    await button(page, /期末/).click();
    await expect(text(page, /^80\s*\/\s*100$/)).toBeVisible();
    await expect(text(page, /^75\s*\/\s*100$/)).toBeVisible();
  });

  test('a workbook, an empty or binary file and a damaged backup are refused with what to do', async ({
    page,
    server,
  }) => {
    await signInWith(page, server.url, SUBJECTS);
    await open(page, 'Import a spreadsheet');
    await pickFile(page, 'Choose a CSV file', '成績.xlsx', Buffer.from([0x50, 0x4b, 3, 4, 20, 0]));
    await expect(page.getByRole('alert')).toContainText('Use Save As and pick CSV');
    for (const [content, message] of [
      ['', 'It is empty.'],
      [readFileSync('tests/fixtures/report-card.jpg'), 'This does not look like a table'],
      ['\n \n', 'It is empty.'],
      ['\x1b[32m試験名,日付,国語\x1b[0m\n\x1b[32m模試,2026/5/3,150\x1b[0m', 'This does not look like a table'],
    ]) {
      await pickFile(page, 'Choose a CSV file', '成績.csv', Buffer.from(content));
      await expect(page.getByRole('alert')).toContainText(message);
    }

    await button(page, 'Back').click();
    await open(page, 'Export and restore');
    await pickFile(page, 'Choose a backup', 'backup.json', (await savedFile(page, 'Save a backup')).subarray(0, 500));
    await expect(page.getByRole('alert')).toContainText('damaged, so nothing was restored');
  });

  test('the CSV export imports into another account as equal scores', async ({ page, server, newDevice }) => {
    await signInWith(page, server.url, YEAR);
    await open(page, 'Export and restore');
    const csv = await savedFile(page, 'Save as CSV');
    expect(String(csv)).toContain('第1回 京大入試オープン,Written mock');

    const other = await newDevice();
    await signInWith(other, server.url, SUBJECTS);
    await open(other, 'Import a spreadsheet');
    await pickFile(other, 'Choose a CSV file', 'grades.csv', csv);
    await button(other, 'Import').click();
    await expect(text(other, `Imported: ${RESULTS} added`)).toBeVisible();
    await button(other, 'Back').click();
    await open(other, 'Export and restore');
    expect(String(await savedFile(other, 'Save as CSV'))).toBe(String(csv));
  });

  test('a backup restores into another account, asks before replacing, and can be undone', async ({
    page,
    server,
    newDevice,
  }) => {
    const fromNewerApp = { ...YEAR[0]!, type: 'studyLog', id: crypto.randomUUID(), data: { minutes: 90 } };
    await signInWith(page, server.url, [...YEAR, fromNewerApp]);
    await open(page, 'Export and restore');
    const backup = await savedFile(page, 'Save a backup');

    const own = { ...SUBJECTS[0]!, data: { ...SUBJECTS[0]!.data, name: 'こくご' } };
    const other = await newDevice();
    await signInWith(other, server.url, [own]);
    await open(other, 'Export and restore');
    await pickFile(other, 'Choose a backup', 'backup.json', backup);
    const replace = other.getByRole('switch', { name: /こくご → 国語/ });
    await expect(replace).not.toBeChecked();
    await replace.click();
    await button(other, 'Restore').click();
    await expect(text(other, /^Restored: \d+ added, 1 replaced$/)).toBeVisible();
    expect(contents(await savedRecords(other))).toEqual(contents([...YEAR, fromNewerApp]));

    await undo(other);
    expect(contents(await savedRecords(other))).toEqual(contents([own]));
  });
});
