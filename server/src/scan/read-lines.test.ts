import { describe, expect, test } from 'vitest';
import { linesOf, summaryOf, wordAt } from './testing/typeset';

const read = (page, subjects = ['国語', '数ⅠA', '物理']) => summaryOf(page, subjects);

describe('labels', () => {
  test('英語 beside リスニング is reading, and totals and papers not sat give no line', async () => {
    const page = `科目 | 得点 | 満点
      英語 | 84 | 100
      リスニング | 67 | 100
      英語+L | 151 | 200
      第1 化学 | 71 | 100
      第2 物理 | 欠 | 100
      地学 | - | 100
      総合 | 222 | 300`;
    expect(await read(page, ['英語R', '英語L', 'Chemistry', '物理', '地学'])).toEqual([
      '英語R 84 100 - -',
      '英語L 67 100 - -',
      'Chemistry 71 100 - -',
    ]);
  });

  test("a subject that the student does not take is never snapped to one of the student's", async () => {
    const page = `科目 | 得点
      地学基礎 | 41
      数学Ⅲ | 66
      国語 | 142`;
    expect(await read(page, ['地学', '数学', '国語'])).toEqual([
      '(地学基礎) 41 - - -',
      '(数学Ⅲ) 66 - - -',
      '国語 142 - - -',
    ]);
  });

  test('tiles may print each name under its score', async () => {
    const page = '142/200 | 76/100\n国語 | 数学ⅠA\n\n55/100 | 60/100\n物理 | 化学';
    expect(await read(page)).toEqual(['国語 142 200 - -', '数ⅠA 76 100 - -', '物理 55 100 - -', '(化学) 60 100 - -']);
  });

  test('a grade that was lost after ランク is looked for, and its line is doubted', async () => {
    const page = '国語 142/200 ランクB\n数学ⅠA 76/100 ランクA\n物理 55/100 ランク';
    expect(await read(page)).toEqual(['国語 142 200 - B', '数ⅠA 76 100 - A', '物理 55 100 - - ?']);
  });

  test('two names that were found as one are parted', async () => {
    const words = [
      wordAt('得点', -90, 50),
      wordAt('リーディングリスニング'),
      wordAt('84', 60, 50),
      wordAt('67', 190, 50),
    ];
    expect(await linesOf(words, ['英語R', '英語L'])).toMatchObject([
      { subject: '英語R', raw: 84 },
      { subject: '英語L', raw: 67 },
    ]);
  });

  test('a whole line of names with a total among them is parted', async () => {
    const scores = ['84', '67', '151', '76', '142'].map((score, at) => wordAt(score, [15, 90, 170, 275, 345][at], 50));
    const words = [wordAt('得点', -90, 50), wordAt('英語R 英語L 英語合計 数学ⅠA 国語'), ...scores];
    const lines = await linesOf(words, ['英語R', '英語L', '数ⅠA', '国語']);
    expect(lines.map(({ subject, raw }) => `${subject} ${raw}`)).toEqual([
      '英語R 84',
      '英語L 67',
      '数ⅠA 76',
      '国語 142',
    ]);
  });

  test('a line of headers tells the figures of plain lines by their order', async () => {
    const page = `科目 平均点 得点 偏差値
      国語 110.5 142 58.4
      リーディング 51.0 76 63.2
      物理基礎 27.3 25 48.9`;
    expect(await read(page, ['国語', '英語R', '物理基礎'])).toEqual([
      '国語 142 - 58.4 -',
      '英語R 76 - 63.2 -',
      '物理基礎 25 - 48.9 -',
    ]);
  });

  test('a subject printed twice with two scores goes to one line, in doubt', async () => {
    const lines = await read('科目 | 得点\n国語 | 142\n国語 | 120\n物理 | 55');
    expect(lines).toEqual(['国語 142 - - - ?', '(国語) 120 - - - ?', '物理 55 - - -']);
  });
});

describe('what a card tells twice', () => {
  const card = (row) => `科目 | 得点 | 満点 | 得点率 | 偏差値 | 評価
    国語 | 142 | 200 | 71.0 | 58.4 | B
    ${row}
    物理 | 55 | 100 | 55.0 | 48.9 | D
    化学 | 60 | 100 | 60.0 | 53.0 | C`;

  test.each([
    ['a lost decimal point is restored', '数学ⅠA | 76 | 100 | 76.0 | 632 | A', '数ⅠA 76 100 63.2 A'],
    ['a score over its full marks is doubted', '数学ⅠA | 176 | 100 | | 63.2 | A', '数ⅠA 176 100 63.2 A ?'],
    ['a score in tenths is doubted', '数学ⅠA | 76.3 | 100 | | 63.2 | A', '数ⅠA 76.3 100 63.2 A ?'],
    ['a score that its percentage belies is doubted', '数学ⅠA | 78 | 100 | 76.0 | 63.2 | A', '数ⅠA 78 100 63.2 A ?'],
    ['a grade that its deviation belies is doubted', '数学ⅠA | 76 | 100 | 76.0 | 63.2 | F', '数ⅠA 76 100 63.2 F ?'],
    ['a value that every other line has is missed', '数学ⅠA | 76 | 100 | 76.0 | | A', '数ⅠA 76 100 - A ?'],
  ])('%s', async (_, row, line) => {
    expect(await read(card(row))).toEqual(['国語 142 200 58.4 B', line, '物理 55 100 48.9 D', '(化学) 60 100 53 C']);
  });
});

test("beside リスニング, a score over the common test's full marks is doubted", async () => {
  expect(await read('科目 | 得点\nリスニング | 67\n数学ⅠA | 176', ['英語L', '数ⅠA'])).toEqual([
    '英語L 67 - - -',
    '数ⅠA 176 - - - ?',
  ]);
});

test('a column of full marks is never taken for the scores, nor one of tick boxes for grades', async () => {
  const subjects = ['物理', '化学', '生物', '地学', '倫理'];
  const rows = subjects.map((name, at) => `${name} | ${61 + 3 * at} | 100 | D`);
  const lines = await read(['科目 | | 得点 | 確認', ...rows].join('\n'), subjects);
  expect(lines.map((line) => line.replace(' ?', ''))).toEqual(
    subjects.map((name, at) => `${name} ${61 + 3 * at} 100 - -`),
  );
});

test.each([
  ['a receipt', '見本書店 領収書\n国語 | 1点 | ¥1280\n物理 | 点 | ¥980\n数学ⅠA | 1点 | ¥1480'],
  ['a timetable', '| 月 | 火\n1 | 国語~101 | 物理~114\n2 | 数学ⅠA~120 | 国語~101'],
  ['a schedule', '科目 | 開始 | 試験時間 | 配点\n国語 | 9:30 | 90分 | 200点\n物理 | 11:30 | 60分 | 100点'],
  ['pages to revise', 'テストの範囲\n国語 | 58 | 88\n数学ⅠA | 12 | 40\n物理 | 30 | 65'],
  ['a reading log', '今月の読書の記録\n国語 | 12/20\n数学ⅠA | 8/20\n物理 | 15/20'],
  ['prose', '国語は毎日30分、物理は2題ずつ解きましょう。'],
])('%s gives no line', async (_, page) => expect(await read(page)).toEqual([]));
