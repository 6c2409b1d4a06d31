import type { AnyRecord } from '@grade/domain/records/record';
import { backupText } from '@grade/domain/transfer/backup/backup-file';
import { expect, type Page } from '@playwright/test';
import { screenAddresses } from '../../support/screens';
import { answerNextScan, CARD, choosePhoto, line } from './scan';
import { button, field } from './student';
import { pickFile } from './transfer';

// Only words that the sample student has typed, so that the checks for untranslated text hold.
const SHEET = 'Exam,Date,国語,物理,数学\n模試,5/20,8O,#N/A,70\n模試,7/3,150,71,60';
const OUTLINE = [
  { x: 0.1, y: 0.3 },
  { x: 0.9, y: 0.3 },
  { x: 0.9, y: 0.35 },
  { x: 0.1, y: 0.35 },
];

/** Walks to each state that has no address of its own, in either language, and yields its name while it is on view. */
export async function* deeperStates(page: Page, records: readonly AnyRecord[]): AsyncGenerator<string> {
  const addresses = screenAddresses(records);
  const dialog = page.getByRole('dialog');
  async function* inDialog(state: string, opener: RegExp): AsyncGenerator<string> {
    await button(page, opener).first().click();
    await expect(dialog).toBeVisible();
    yield state;
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  await page.goto(addresses.Scan);
  await button(page, /^(Choose a photo|写真を選ぶ)$/).waitFor();
  await answerNextScan(page, {
    lines: [
      line('国語', '国語', 15, { uncertain: true, deviation: 58.4, grade: 'B', outline: OUTLINE }),
      line('物理', '物理', 180),
      line('数学', null, 77),
    ],
  });
  await choosePhoto(page, CARD);
  await button(page, /^(Next to check|要確認の行へ)$/).click();
  yield 'Scan review';
  yield* inDialog('A list to choose from', /^(Subject|科目): /);
  yield* inDialog('Unchecked lines', /^(Confirm|確定して入力)$/);

  await page.goto(addresses.Import);
  await field(page, /^(Pasted cells|貼り付けたセル)$/).fill(SHEET);
  await button(page, /^(Preview|内容を確認する)$/).click();
  await expect(button(page, /8O/)).toBeVisible();
  yield 'Import preview';
  yield* inDialog('Correcting a cell', /8O/);

  await page.goto(addresses.Export);
  const changed = records.map((record) =>
    record.type === 'university' ? { ...record, data: { ...record.data, targetScore: 100 } } : record,
  );
  const backup = Buffer.from(backupText(changed, '2027-01-06T00:00:00.000Z'));
  await pickFile(page, /^(Choose a backup|バックアップを選ぶ)$/, 'backup.json', backup);
  await expect(page.getByRole('switch').first()).toBeVisible();
  yield 'Restore preview';

  await page.goto(addresses['Result Detail']);
  yield* inDialog('Breakdown of a total', /^京都大学/);
  yield* inDialog('Deleting a result', /^(Delete result|成績を削除)$/);

  await page.goto(addresses.Universities);
  yield* inDialog("A university's actions", /^Actions for|の操作$/);
  await button(page, /^(Reorder|並べ替え)$/).click();
  yield 'Reordering';

  await page.goto(addresses['Pass Simulation']);
  await page.getByRole('radio', { name: /^(Common test|共通テスト)$/ }).click();
  yield* inDialog('The target', /^(Change target|目標点を変更)$/);
  await page.getByRole('radio', { name: /^(Second stage|二次試験)$/ }).click();
  yield 'Second-stage plan';
  yield* inDialog('The passing total', /the passing total$|^合格最低点を/);

  await page.goto(addresses.Analysis);
  for (const name of [/^(Subjects|科目別)$/, /^(University|志望校)$/, /^(Balance|バランス)$/]) {
    await page.getByRole('radio', { name }).click();
    yield `Analysis: ${name}`;
  }

  await page.goto(addresses.Settings);
  yield* inDialog('Changing the password', /^(Change password|パスワードを変更)$/);
  yield* inDialog('Deleting the account', /^(Delete account|アカウントを削除)$/);
}
