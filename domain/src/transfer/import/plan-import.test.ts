import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paperSubjectId } from '../../records/ids';
import { withRecords } from '../../records/library';
import { allResults, allSubjects } from '../../records/select';
import { UnreadableFile } from '../file-problem';
import { cellName } from '../sheet/cell';
import { importText, summary } from '../testing/import-text';

const HEAD = '試験名,日付,国語,物理\n';
const { library } = importText(`${HEAD}第1回マーク,2026/5/3,150,80`);
const problems = (...args: Parameters<typeof importText>) =>
  importText(...args).plan.problems.map(({ code, cell }) => `${cellName(cell)} ${code}`);

test('importing twice writes nothing the second time, however the name is spaced', () => {
  const again = importText(`${HEAD}第１回 マーク,2026-05-03,150,80`, { library });
  expect(again.plan).toMatchObject({ added: [], differing: [], unchanged: 1, assumptions: [] });
  expect(again.changes).toEqual([]);
});

test('another stated type is another result', () => {
  expect(importText('試験名,日付,種類,国語\n第1回マーク,2026/5/3,過去問,150', { library }).plan.added).toHaveLength(1);
});

test('two devices that import one sheet make the same records', () => {
  const csv = '試験名,日付,国語,数学Ⅲ\n期末,2026/7/1,70,80';
  expect(importText(csv).changes).toEqual(importText(csv).changes);
});

test('a result that was renamed since its import is not overwritten', () => {
  const [result] = allResults(library);
  const renamed = withRecords(library, [{ ...result!, data: { ...result!.data, name: '全統' } }]);
  expect(allResults(importText(`${HEAD}第1回マーク,2026/5/3,1,2`, { library: renamed }).library)).toHaveLength(2);
});

test('differences are listed, a blank never erases, and recorded values can be kept', () => {
  const csv = '試験名,日付,国語,国語 偏差値,物理\n第1回マーク,2026/5/3,155,61,';
  const replaced = importText(csv, { library });
  expect(replaced.plan.differing[0]?.differences).toMatchObject([
    { field: 'raw', before: 150, after: 155 },
    { field: 'deviation', before: null, after: 61 },
  ]);
  expect(summary(replaced.library)).toEqual(['2026-05-03 第1回マーク [choiceMock] 国語 155/200 d61, 物理 80/100']);
  expect(summary(importText(csv, { library, keepRecorded: true }).library)[0]).toContain('国語 150/200 d61');
});

test('full marks are assumed from the last exam of that type, and can be changed', () => {
  const first = importText('試験名,日付,国語\n中間,2026/5/20,70', { library });
  const [assumption] = first.plan.assumptions;
  expect(assumption).toMatchObject({ examType: 'schoolTest', fullMarks: 200 });
  const chosen = importText('試験名,日付,国語\n中間,2026/5/20,70', { library, fullMarks: { [assumption!.key]: 100 } });
  const next = importText('試験名,日付,国語\n期末,2026/7/1,75', { library: chosen.library });
  expect(summary(next.library).at(-1)).toBe('2026-07-01 期末 [schoolTest] 国語 75/100');
});

test('labels go to the same paper, a new subject or nowhere, and a choice is remembered', () => {
  const csv = '試験名,日付,国,ぶつり,数ⅠA,合計,会場\n第2回,2026/7/26,140,70,60,270,梅田';
  expect(importText(csv, { library }).plan.labels).toMatchObject([
    { label: '国', target: paperSubjectId('japanese'), sure: true },
    { label: 'ぶつり', target: 'new', sure: false },
    { label: '数ⅠA', target: 'new', subject: { id: paperSubjectId('math1A') } },
    { label: '合計', target: 'ignore' },
    { label: '会場', target: 'ignore' },
  ]);
  const chosen = importText(csv, { library, subjects: { ぶつり: paperSubjectId('physics') } });
  expect(summary(chosen.library).at(-1)).toContain('国語 140/200, 物理 70/100, 数ⅠA 60/100');
  expect(importText(csv, { library: chosen.library }).changes).toEqual([]);
});

test('英語 alone is not taken for the reading paper', () => {
  const paperOfEnglish = (csv: string) => allSubjects(importText(csv).library)[0]?.data.paper;
  expect(paperOfEnglish('試験名,日付,英語\n模試1,2026/5/3,170')).toBeUndefined();
  expect(paperOfEnglish('試験名,日付,英語,リスニング\n模試1,2026/5/3,70,60')).toBe('reading');
  const withReading = importText('試験名,日付,英語R\n模試1,2026/5/3,70').library;
  const labelOf = (raw: number) =>
    importText(`試験名,日付,英語\n模試2,2026/6/3,${raw}`, { library: withReading }).plan.labels[0];
  expect(labelOf(70)).toMatchObject({ target: paperSubjectId('reading'), sure: false });
  expect(labelOf(170)).toMatchObject({ target: 'new' });
});

test('bad cells are named by row and column, and stop the whole import', () => {
  const csv = `題\n\n${HEAD}A,2026/5/3,15O,101\nB,2026/2/30,-5,90/80\n,2026/6/1,1,2\nD,2026/7/1,1,2\nD,2026/7/1,1,3`;
  expect(problems(csv, { library })).toEqual([
    'C4 notScore',
    'D4 overAssumedMarks',
    'B5 notDate',
    'C5 outOfRange',
    'A6 missingName',
    'D8 conflict',
  ]);
  expect(importText(csv, { library }).changes).toEqual([]);
  expect(problems('試験名,A,B\n日付,2026/5/3,2026/6/1\n国語,150,x\n物理,90/80,1')).toEqual([
    'C3 notScore',
    'B4 overFullMarks',
  ]);
});

test('a problem goes when its cell is corrected, its line left out or its label ignored', () => {
  const csv = `${HEAD}A,2026/5/3,15O,80\nB,2026/6/1,140,70`;
  expect(summary(importText(csv, { corrections: { cells: { C2: '150' } } }).library)[0]).toContain('国語 150/200');
  expect(summary(importText(csv, { corrections: { leftOut: [2] } }).library)).toHaveLength(1);
  expect(problems(csv, { subjects: { 国語: 'ignore' } })).toEqual([]);
});

test('a sheet without dates or names takes them from the student', () => {
  const card = '科目,得点\n国語,150\n物理,80';
  expect(problems(card)).toEqual(['C2 missingDate', 'D2 missingName']);
  expect(summary(importText(card, { corrections: { cells: { C2: '2026/5/3', D2: '第1回マーク' } } }).library)).toEqual(
    summary(library),
  );
});

test('numbers under no heading are a problem, and an unusual deviation is pointed out', () => {
  expect(problems(`${HEAD}A,2026/5/3,150,80,70`)).toEqual(['E2 missingSubject']);
  expect(importText('試験名,日付,国語 偏差値\nA,2026/5/3,19.4').plan.unusualDeviations).toMatchObject([
    { text: '19.4' },
  ]);
});

test('any sheet is refused, questioned, or imported as valid records that a second import leaves alone', () => {
  const headings = fc.shuffledSubarray(
    '国語,物理,英語,数ⅠA,数学IA,合計,科目,得点,満点,偏差値,判定,コメント,第1解答,種類,謎,'.split(','),
    { maxLength: 5 },
  );
  const cells = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('', '0', '55', '62.5', '70/80', '欠') },
    { weight: 1, arbitrary: fc.oneof(fc.constantFrom('国語', 'A', '過去問', '150', '偏差値'), fc.string()) },
  );
  const rows = fc.array(
    fc.tuple(
      fc.constantFrom('A,2026/5/3', 'B,2026/5/3', 'C,2026/6/1', '満点,', ','),
      fc.array(cells, { maxLength: 5 }),
    ),
    { maxLength: 4 },
  );
  let imported = 0;
  fc.assert(
    fc.property(headings, rows, (top, lines) => {
      const csv = [
        `試験名,日付,${top}`,
        ...lines.map(([exam, values]) => `${exam},${values.slice(0, top.length)}`),
      ].join('\n');
      try {
        const first = importText(csv, { library });
        if (first.changes.length === 0) return;
        imported += 1;
        expect(importText(csv, { library: first.library }).changes).toEqual([]);
      } catch (error) {
        if (!(error instanceof UnreadableFile)) throw error;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(imported).toBeGreaterThan(100);
});
