import Encoding from 'encoding-japanese';
import { describe, expect, test } from 'vitest';
import { importText, summary } from '../testing/import-text';

const read = (source: string | Uint8Array, options = {}) => {
  const { plan, library } = importText(source, options);
  expect(plan.problems).toEqual([]);
  return summary(library);
};
const turned = (csv: string) => {
  const rows = csv.split('\n').map((row) => row.split(','));
  const width = Math.max(...rows.map((row) => row.length));
  return Array.from({ length: width }, (_, column) => rows.map((row) => row[column] ?? '').join(',')).join('\n');
};

const PLAIN = '試験名,日付,国語,数学ⅠA\n第1回マーク,2026/5/3,150,80\n第2回マーク,2026/7/26,162,0';
const SCORES = [
  '2026-05-03 第1回マーク [choiceMock] 国語 150/200, 数学ⅠA 80/100',
  '2026-07-26 第2回マーク [choiceMock] 国語 162/200, 数学ⅠA 0/100',
];
const DEVIATIONS = [
  '2026-05-03 第1回マーク [choiceMock] 国語 150/200 d61.2, 数学ⅠA 80/100 d58',
  '2026-07-26 第2回マーク [choiceMock] 国語 162/200 d64, 数学ⅠA 0/100 d25.5',
];

describe.each([
  ['rows', (csv: string) => csv],
  ['columns', turned],
])('exams in %s', (_, lay) => {
  test.each([
    ['plain headings', PLAIN],
    [
      'titles and empty lines',
      `高3 模試の記録\n作成日,2026/12/1\n\n${PLAIN.replace('\n第2', '\n,,,\n第2')}\n\n※ 自己採点を含む`,
    ],
    ['a margin and no corner headings', ',,,国語,数学ⅠA\n,第1回マーク,2026/5/3,150,80\n,第2回マーク,2026/7/26,162,0'],
    [
      'totals, averages and ranks',
      'No.,模試名,実施日,国語,数学ⅠA,合計,得点率,順位\n1,第1回マーク,2026/5/3,150,80,230,77%,12\n2,第2回マーク,2026/7/26,162,0,162,54%,80\n,平均,,156,40,196\n,目標,,170,90,260',
    ],
    [
      'typed numbers',
      '試験名,日付,国語,数学ⅠA\n第1回マーク,令和8年5月3日,１５０点, 80/100 \n第2回マーク,7月26日,１６２／２００,0',
    ],
    ['a line of units', PLAIN.replace('\n', '\n,,（点）,-\n')],
    ['a line of remarks', `${PLAIN}\n備考,確認済み,よい,苦手`],
    ['an exam still to come', `${PLAIN}\n第3回マーク,2027/2/1,-,－`],
    ['a date in three cells', '年,月,日,模試,国語,数学ⅠA\n2026,5,3,第1回マーク,150,80\n2026,7,26,第2回マーク,162,0'],
    [
      'a second table in another order',
      '試験名,日付,国語,数学ⅠA\n第1回マーク,2026/5/3,150,80\n\n夏\n日付,試験名,数学ⅠA,国語\n2026/7/26,第2回マーク,0,162',
    ],
  ])('%s', (_, csv) => expect(read(lay(csv), { answers: { year: 2026 } })).toEqual(SCORES));

  const lines = '\n第1回マーク,2026/5/3,150,61.2,80,58\n第2回マーク,2026/7/26,162,64,0,25.5';
  test.each([
    ['two heading rows', `試験名,日付,国語,,数学ⅠA,\n,,得点,偏差値,得点,偏差値${lines}`],
    ['the exam headings in the lower row', `,,国語,,数学ⅠA,\n試験名,日付,得点,偏差値,得点,偏差値${lines}`],
    ['a bare 偏差値 after each subject', `試験名,日付,国語,偏差値,数学ⅠA,偏差値${lines}`],
    ['joined headings', `試験名,日付,国語（点）,国語偏差値,数学ⅠA 得点,偏差値（数学ⅠA）${lines}`],
    [
      'measures over subjects',
      ',,得点,,偏差値,\n試験名,日付,国語,数学ⅠA,国語,数学ⅠA\n第1回マーク,2026/5/3,150,80,61.2,58\n第2回マーク,2026/7/26,162,0,64,25.5',
    ],
    [
      'a line for each measure',
      '試験名,日付,科目,国語,数学ⅠA\n第1回マーク,2026/5/3,得点,150,80\n,,偏差値,61.2,58\n,,平均点,110,52\n第2回マーク,2026/7/26,得点,162,0\n,,偏差値,64,25.5',
    ],
    [
      'a line for each subject',
      '試験名,日付,教科,科目,得点,偏差値,順位\n第1回マーク,2026/5/3,国語,,150,61.2,9\n,,数学,数学ⅠA,80,58,20\n,,合計,,230\n第2回マーク,2026/7/26,国語,国語,162,64\n第2回マーク,2026/7/26,数学,数学IA,0,25.5',
    ],
    [
      'a 偏差値 line under each exam',
      '試験名,日付,国語,数学ⅠA\n第1回マーク,2026/5/3,150,80\n偏差値,,61.2,58\n全国平均,2026/5/3,110,52\n第2回マーク,2026/7/26,162,0\n偏差値,,64,25.5',
    ],
    [
      'a 偏差値 line that repeats the date',
      '試験名,日付,国語,数学ⅠA\n第1回マーク,2026/5/3,150,80\n偏差値,2026/5/3,61.2,58\n第2回マーク,2026/7/26,162,0\n偏差値,2026/7/26,64,25.5',
    ],
    [
      'a bare 偏差値 before each subject',
      '試験名,日付,偏差値,国語,偏差値,数学ⅠA\n第1回マーク,2026/5/3,61.2,150,58,80\n第2回マーク,2026/7/26,64,162,25.5,0',
    ],
    [
      'a table of their own under a title',
      `${PLAIN}\n\n2026年度 偏差値の推移\n試験名,日付,国語,数学ⅠA\n第1回マーク,2026/5/3,61.2,58\n第2回マーク,2026/7/26,64,25.5`,
    ],
    ['such a title over scores too', `偏差値の推移\n試験名,日付,国語,偏差値,数学ⅠA,偏差値${lines}`],
  ])('deviations with %s', (_, csv) => expect(read(lay(csv))).toEqual(DEVIATIONS));

  test('full marks come from the cell, a 満点 line or the heading', () => {
    const csv =
      '試験名,日付,国語(100),物理,化学 50点満点\n満点,,,120\n中間,2026/5/20,85,110,40\n期末,2026/7/1,120/150,欠,-';
    expect(read(lay(csv))).toEqual([
      '2026-05-20 中間 [schoolTest] 国語 85/100, 物理 110/120, 化学 40/50',
      '2026-07-01 期末 [schoolTest] 国語 120/150, 物理 欠/120',
    ]);
  });

  test.each([
    ['over', '満点,,200,100\n中間,2026/5/20,85,40\n満点,,100,50\n期末,2026/7/1,80,45'],
    ['under', '中間,2026/5/20,85,40\n満点,,200,100\n期末,2026/7/1,80,45\n満点,,100,50\n学年末,2027/2/1,-'],
    ['dated, under', '中間,2026/5/20,85,40\n満点,2026/5/20,200,100\n期末,2026/7/1,80,45\n満点,2026/7/1,100,50'],
  ])('a 満点 line %s each exam', (_, rows) =>
    expect(read(lay(`試験名,日付,国語,物理\n${rows}`))).toEqual([
      '2026-05-20 中間 [schoolTest] 国語 85/200, 物理 40/100',
      '2026-07-01 期末 [schoolTest] 国語 80/100, 物理 45/50',
    ]),
  );

  test('a bad cell in a 満点 line stops the import', () => {
    const { plan } = importText(lay('試験名,日付,国語,物理,合計\n満点,,15O,100,1100\n中間,2026/5/20,85,40,125'));
    expect(plan.problems).toMatchObject([{ code: 'notFullMarks', text: '15O' }]);
  });

  test.each([
    ['偏差値の推移', ['2026-05-03 全統 [choiceMock] 国語 /200 d61, 物理 /100 d55']],
    ['模試の偏差値一覧\n', ['2026-05-03 全統 [choiceMock] 国語 /200 d61, 物理 /100 d55']],
    ['得点率の推移', []],
    ['得点と偏差値の記録', ['2026-05-03 全統 [choiceMock] 国語 61/200, 物理 55/100']],
    ['目標は偏差値65', ['2026-05-03 全統 [choiceMock] 国語 61/200, 物理 55/100']],
  ])('figures under the title %s', (title, expected) =>
    expect(read(lay(`${title}\n試験名,日付,国語,物理\n全統,2026/5/3,61,55`))).toEqual(expected),
  );

  test('a lone 偏差値 or 判定 at the end belongs to the exam', () => {
    const expected = ['2026-05-03 全統 [writtenMock d60.5 B] 国語 150/200, 物理 80/100'];
    expect(read(lay('模試,日付,種類,国語,物理,偏差値,判定\n全統,2026/5/3,記述,150,80,60.5,B判定'))).toEqual(expected);
    expect(read(lay('模試,日付,種類,国語,物理,合計,偏差値,判定\n全統,2026/5/3,記述,150,80,230,60.5,ｂ'))).toEqual(
      expected,
    );
  });

  test('papers stand under their subject area', () => {
    const csv = '試験名,日付,英語,,理科,\n,,R,L,物理,化学\nマーク,2026/5/3,81,72,63,54';
    expect(read(lay(csv))).toEqual([
      '2026-05-03 マーク [choiceMock] 英語 R 81/100, 英語 L 72/100, 物理 63/100, 化学 54/100',
    ]);
  });
});

test('subjects under their areas, with full marks beside them and the student above', () => {
  const csv =
    '学年,3\n\n教科,科目,満点,中間\n,日付,,2026/5/20\n国語,国語,100,70\n数学,ⅠA,120,71\n,ⅡBC,80,60\n合計,,300,201';
  expect(read(csv)).toEqual(['2026-05-20 中間 [schoolTest] 国語 70/100, 数学 ⅠA 71/120, 数学 ⅡBC 60/80']);
});

test('a second column of comments is left out and named', () => {
  const { sheet, library } = importText('試験名,日付,科目,得点,コメント,備考\nマーク,2026/5/3,国語,150,よい,確認済み');
  expect(summary(library)).toEqual(['2026-05-03 マーク [choiceMock] 国語 150/200 よい']);
  expect(sheet.unusedHeadings).toEqual(['備考']);
});

test('a small table for each exam, named in the row above it', () => {
  const table = '科目,得点\n国語,150\n数学ⅠA,80';
  expect(read(`第1回マーク,2026/5/3\n${table}\n\n第2回マーク（2026年7月26日）\n科目,得点\n国語,162\n数学ⅠA,0`)).toEqual(
    SCORES,
  );
});

test('exams are named by their round or by the year of the past paper', () => {
  expect(read('模試,回,日付,国語\nマーク,1,2026/5/3,150\n,2,2026/7/26,162')[1]).toBe(
    '2026-07-26 マーク 第2回 [choiceMock] 国語 162/200',
  );
  expect(read('実施日,年度,国語,時間\n2026/11/3,2023,150,90分\n2026/11/3,2022,140,85分')[0]).toBe(
    '2026-11-03 2022年度 [pastPaper] 国語 140/200',
  );
});

test.each([
  ['pasted cells', `成績\n${PLAIN.replaceAll(',', '\t')}\n`],
  [
    'pasted cells with commas in them',
    '試験名\t日付\t国語\t数学ⅠA\t合計\t得点率\t順位\n第1回マーク\t2026/5/3\t150\t80\t230\t77%\t1,200 / 30,500 (1,900 / 45,000)\n第2回マーク\t2026/7/26\t162\t0\t162\t54%\t9,800 / 31,000\n',
  ],
  ['semicolons', PLAIN.replaceAll(',', ';')],
  ['UTF-8 with a mark', Buffer.from(`\uFEFF${PLAIN}`)],
  [
    'Shift_JIS',
    new Uint8Array(Encoding.convert(Encoding.stringToCode(PLAIN.replaceAll('\n', '\r\n')), 'SJIS', 'UNICODE')),
  ],
  ["Excel's Unicode text", Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
])('reads %s', (_, source) => expect(read(source)).toEqual(SCORES));

test.each([
  ['workbook', new Uint8Array([0x50, 0x4b, 3, 4, 0])],
  ['notText', new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 0x0d, 0xff, 0])],
  ['tooLarge', new Uint8Array(21 * 1024 * 1024)],
  ['empty', new Uint8Array()],
  ['empty', '\n,,\n'],
  ['noHeadings', '1,2,3\n4,5,6'],
  ['brokenQuotes', `${PLAIN}\n"第3回,2026/9/1,1,2\n第4回,2026/10/1,3,4`],
  ['tooManyCells', `${'a,'.repeat(2000)}${'\nb,c'.repeat(2000)}`],
])('refuses a file as %s', (code, source) => expect(() => importText(source)).toThrow(code));

test('a failed formula is a blank that the student is told of, and a number may be in exponent form', () => {
  const { sheet, library } = importText(
    '試験名,日付,国語,物理,化学\nA模試,2026/5/3,1.52E+02,#N/A,NaN\nB模試,2026/6/3,#VALUE!,71,60',
  );
  expect(summary(library).map((line) => line.split('] ')[1])).toEqual(['国語 152/200', '物理 71/100, 化学 60/100']);
  expect(sheet.failedFormulas).toEqual([
    { cell: { row: 2, column: 4 }, text: '#N/A' },
    { cell: { row: 2, column: 5 }, text: 'NaN' },
    { cell: { row: 3, column: 3 }, text: '#VALUE!' },
  ]);
});

const scoresIn = (csv: string) => summary(importText(csv).library).map((line) => line.split('] ')[1]);
const inOrder = (physics: string, chemistry: string, suffix = '') =>
  `試験名,日付,科目,得点,第1解答\n模試,2026/5/3,物理${suffix},80,${physics}\n,,化学${suffix},60,${chemistry}`;

test.each([
  ['○', ''],
  ['✔️', '×'],
  ['第一', '第二'],
  ['１', '２'],
  ['①', '②'],
  ['Y', 'N'],
  ['1st', '2nd'],
  ['物理', '物理'],
])('under 第1解答, %j beside %j is the paper answered first', (physics, chemistry) => {
  expect(scoresIn(inOrder(physics, chemistry))).toEqual(['物理 80/100 first, 化学 60/100']);
});

test('a 第1解答 cell that names papers marks those, and not the one beside it', () => {
  expect(scoresIn('試験名,日付,物理,化学,第1解答,地理\n模試,2026/5/3,80,60,物理・地理,70')).toEqual([
    '物理 80/100 first, 化学 60/100, 地理 70/100 first',
  ]);
});

test('an unknown word records no order, and two firsts in a sitting stop the import unless both are 基礎', () => {
  expect(scoresIn(inOrder('不明', '不明'))).toEqual(['物理 80/100, 化学 60/100']);
  expect(importText(inOrder('○', '○')).plan.problems).toMatchObject([
    { code: 'conflict', cell: { row: 3, column: 5 }, other: { row: 2, column: 5 } },
  ]);
  expect(importText(inOrder('○', '○', '基礎').replace(/[68]0/g, '40')).plan.ready).toBe(true);
});

test.each([
  ['columns of weighted scores', '試験名,日付,国語,国語(換算),物理,換算得点\n模試,2026/5/3,150,37.5,80,160'],
  ['a 配点 column beside 換算', '試験名,日付,科目,素点,配点,換算点\n模試,2026/5/3,国語,150,300,225\n,,物理,80,200,160'],
  ['a 配点 column beside 満点', '試験名,日付,科目,得点,満点,配点\n模試,2026/5/3,国語,150,200,300\n,,物理,80,100,200'],
  ['配点 in a heading beside 換算', '試験名,日付,国語(配点300),換算,物理(配点200),換算\n模試,2026/5/3,150,225,80,160'],
  ['a 配点 line under 満点', '試験名,日付,国語,物理\n満点,,200,100\n配点,,300,200\n模試,2026/5/3,150,80'],
  ['配点 and dated 換算 lines', '試験名,日付,国語,物理\n配点,,300,200\n模試,2026/5/3,150,80\n換算,2026/5/3,225,160'],
  ['lines of measures', '試験名,日付,,国語,物理\n模試,2026/5/3,得点,150,80\n,,配点,300,200\n,,傾斜後,225,160'],
])("a university's weights are neither scores nor full marks: %s", (_, csv) => {
  expect(scoresIn(csv)).toEqual(['国語 150/200, 物理 80/100']);
});

test('配点 alone is the full marks', () => {
  expect(scoresIn('試験名,日付,科目,得点,配点\n模試,2026/5/3,物理,80,150')).toEqual(['物理 80/150']);
});
