import { scanResponseSchema } from '@grade/domain/protocol/scan';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf, summaryOf, typeset, wordAt } from './testing/typeset';

const RUNS = { seed: 20270116, numRuns: 150 };
const SUBJECTS = ['国語', '数学ⅠA', '数学ⅡBC', '物理', '化学', '地理', '情報Ⅰ', 'リスニング'];

const deviationOf = ({ raw, full }) => (30 + (40 * raw) / full).toFixed(1);
const COLUMNS = {
  raw: [['得点', '素点', '点数', 'Score'], ({ raw }) => raw],
  full: [['満点', '配点'], ({ full }) => full],
  deviation: [['偏差値', '全国偏差値', 'SS'], deviationOf],
  grade: [['評価', 'ランク', '判定'], ({ raw, full }) => 'EDCBAA'[Math.floor((5 * raw) / full)]],
  mean: [['平均点', '学年平均'], ({ noise }) => `${noise}.5`],
  rank: [['順位', '校内順位'], ({ noise }) => `${noise}/200`],
  converted: [['換算得点', '目標点', '前回得点'], ({ noise }) => noise],
  spread: [['標準偏差', '前回偏差値'], ({ noise }) => `${20 + (noise % 50)}.1`],
};

const mark = fc
  .record({ full: fc.constantFrom(50, 100, 200), share: fc.integer({ min: 20, max: 100 }), noise: fc.nat(99) })
  .map(({ full, share, noise }) => ({ full, noise, raw: Math.round((full * share) / 100) }));
const card = fc
  .record({
    names: fc.shuffledSubarray(SUBJECTS, { minLength: 3 }),
    marks: fc.array(mark, { minLength: SUBJECTS.length, maxLength: SUBJECTS.length }),
    others: fc.shuffledSubarray(Object.keys(COLUMNS).slice(1)),
    rawAt: fc.nat(7),
    synonym: fc.nat(11),
    across: fc.boolean(),
  })
  // Beside リスニング, a score over 100 with no full marks is rightly doubted.
  .filter(
    ({ names, marks, others }) =>
      others.includes('full') || !names.includes('リスニング') || marks.every(({ raw }) => raw <= 100),
  )
  .map(({ names, marks, others, rawAt, synonym, across }) => {
    const kinds = others.toSpliced(rawAt, 0, 'raw');
    const printed = (kind, at) => (kinds.includes(kind) ? COLUMNS[kind][1](marks[at]) : '-');
    const grid = [
      ['科目', ...kinds.map((kind) => COLUMNS[kind][0][synonym % COLUMNS[kind][0].length])],
      ...names.map((name, at) => [name, ...kinds.map((kind) => printed(kind, at))]),
    ];
    const rows = across ? grid[0].map((_, at) => grid.map((row) => row[at])) : grid;
    const lines = names.map((name, at) =>
      [name, ...['raw', 'full', 'deviation', 'grade'].map((kind) => printed(kind, at))].join(' ').replace('.0', ''),
    );
    return { page: rows.map((row) => row.join('|')).join('\n'), lines };
  });

test('any order of columns, down or across, gives what is printed and no doubt', async () => {
  await fc.assert(
    fc.asyncProperty(card, async ({ page, lines }) => {
      expect(await summaryOf(page, SUBJECTS)).toEqual(lines);
    }),
    RUNS,
  );
});

test('when some figures go unread, no line is sure of a value that is not its own', async () => {
  await fc.assert(
    fc.asyncProperty(card, fc.array(fc.nat(), { maxLength: 4 }), async ({ page, lines }, lost) => {
      const all = typeset(page);
      const figures = all.filter(({ letters }) => /\d/.test(letters[0].text));
      const words = all.filter((word) => !lost.some((at) => figures[at % figures.length] === word));
      for (const line of await linesOf(words, SUBJECTS)) {
        const printed = lines.find((each) => each.startsWith(`${line.subject} `)).split(' ');
        for (const [at, value] of [line.raw, line.full, line.deviation, line.grade].entries())
          if (value !== null && !line.uncertain) expect(String(value)).toBe(printed[at + 1]);
      }
    }),
    RUNS,
  );
});

test('scattered words give lines that fit the contract, with each subject once at most', async () => {
  const piece = fc.oneof(
    fc.constantFrom(...SUBJECTS, ...Object.values(COLUMNS).flatMap(([headers]) => headers), '合計', '第1回', '欠', '-'),
    fc.stringMatching(/^[\d./() 点中%A-F]{1,9}$/),
    fc.nat(200).map(String),
  );
  const word = fc
    .tuple(piece, fc.nat(12), fc.nat(30), fc.double({ min: 0, max: 1, noNaN: true }))
    .map(([text, column, row, chance]) => wordAt(text, 70 * column, 14 * row, chance));
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 80, size: 'max' }), async (words) => {
      const lines = await linesOf(words, SUBJECTS);
      const named = lines.flatMap(({ subject }) => subject ?? []);
      expect(new Set(named).size).toBe(named.length);
      expect(scanResponseSchema.safeParse({ lines }).success).toBe(lines.length > 0);
    }),
    RUNS,
  );
});
