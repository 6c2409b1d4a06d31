import fc from 'fast-check';
import { expect, test } from 'vitest';
import { english } from '../../catalog/options';
import { PAPERS } from '../../catalog/papers';
import { PRESETS } from '../../catalog/presets';
import { libraryOf, record, subject } from '../../progress/testing/library-of';
import { derivedId } from '../../records/ids';
import { allUniversities } from '../../records/select';
import { editLine } from '../form/line';
import { rulesOf } from '../form/table-form';
import { openForm, withOutsideTestsOff } from '../form/university-form';
import { guideOf } from '../subject-name';
import { anyMarks, anyOrder, anyTable, RUNS } from '../testing/arbitraries';
import { anyOf, id, scored, sheetWith, universityWith } from '../testing/students';
import { matchSubjects, withMatches } from './match-subjects';
import { readSharedTable, type SharedTable, shareTables } from './shared-table';
import { packCode, unpackCode } from './table-code';

function codeOf(data, tables, subjects = [subject('physics')]): string {
  const library = libraryOf(subjects, universityWith(data, tables));
  return (shareTables(library, allUniversities(library)[0]!) as { code: string }).code;
}
const read = (text: string) => readSharedTable(text) as SharedTable;
const kyoto = codeOf(PRESETS[0]!.heading.ja, PRESETS[0]!.tables);

test('a shared table scores the same after the round trip', () => {
  fc.assert(
    fc.property(anyTable, anyMarks, anyOrder, (commonTest, marks, first) => {
      const sheet = sheetWith(marks, first);
      const shared = read(`見て https://example.com/t#${codeOf({}, { commonTest })} 。`);
      const arrived = withMatches(shared, matchSubjects(shared, guideOf(libraryOf([...sheet.subjects])))).tables
        .commonTest!;
      expect(scored(arrived, sheet).exactTotal.toFraction()).toBe(scored(commonTest, sheet).exactTotal.toFraction());
    }),
    RUNS,
  );
});

test('the code is short, and holds no target, note or id', () => {
  const secrets = { targetScore: 181.5, cutOffScore: 77, passingTotal: { value: 654, unit: 'points' }, note: 'secret' };
  const code = codeOf({ name: 'A', ...secrets }, { commonTest: { slots: [anyOf(200, 'mine')] } }, [subject('mine')]);
  expect(unpackCode(code)).toEqual({
    payload: [['A', '', '', null], [[[[200, [100]]], null], null, null], [['mine', 'other', 100, false]]],
  });
  expect(kyoto.length).toBeLessThan(400);
});

test('papers keep the numbers that codes already sent rely on', () => {
  expect(
    PAPERS.slice(0, 28)
      .map((paper) => paper.id)
      .join(' '),
  ).toBe(
    'japanese modernJapanese classicalJapanese classicalChinese geography japaneseHistory worldHistory ethics politics generalSocial math1A math1 math2BC basicPhysics basicChemistry basicBiology basicEarthScience physics chemistry biology earthScience reading listening german french chinese korean information',
  );
});

test('typed subjects are matched by name, and the rest arrive as new', () => {
  const slots = [anyOf(1, 'ＭＹ math'), anyOf(1, '化学'), anyOf(1, '実技'), anyOf(1, 'physics')];
  const shared = read(codeOf({}, { commonTest: { slots } }, ['ＭＹ math', '化学', '実技'].map(subject)));
  const own = ['my Math', '物理'].map((name) => record('subject', derivedId('own', name), subject(name).data));
  const arrived = withMatches(shared, matchSubjects(shared, guideOf(libraryOf(own))));
  expect(arrived.typedSubjects.map(({ data }) => data.name)).toEqual(['実技']);
  expect(arrived.tables.commonTest!.slots.flatMap((slot) => Object.keys(slot.options[0]!))).toEqual([
    own[0]!.id,
    id('chemistry'),
    arrived.typedSubjects[0]!.id,
    own[1]!.id,
  ]);
});

test("the sender's outside English test arrives switched off, and a base score stays on", () => {
  const slots = [
    { points: 200, options: [english(3, 1)], adjust: { atLeast: 1 } },
    { ...anyOf(100, 'information'), adjust: { base: 0.5, factor: 0.5 } },
  ];
  const library = libraryOf();
  const { commonTest } = withOutsideTestsOff(library, openForm(library, read(codeOf({}, { commonTest: { slots } }))));
  const total = (table) =>
    scored(rulesOf(table, guideOf(library)), sheetWith({ reading: 50, listening: 50, information: 0 })).total;
  expect(total(commonTest)).toBe(150);
  const lines = commonTest.lines.map((line) => (line.atLeast ? editLine(line, { adjusting: true }) : line));
  expect(total({ ...commonTest, lines })).toBe(250);
});

test('every cut and every changed character is caught', () => {
  for (let at = 'haiten1-'.length; at < kyoto.length; at++) {
    expect(readSharedTable(kyoto.slice(0, at))).toBe('damaged');
    expect(readSharedTable(`${kyoto.slice(0, at)}${kyoto[at] === 'a' ? 'b' : 'a'}${kyoto.slice(at + 1)}`)).toBe(
      'damaged',
    );
  }
});

const withSlot = (slot) => packCode([['A', '', '', null], [[[slot], null], null, null], []]);

test.each([
  ['plain text', 'こんにちは', 'notFound'],
  ['an oversized text', kyoto + 'a'.repeat(30_000), 'tooLarge'],
  ['a newer format', kyoto.replace('haiten1', 'haiten2'), 'newer'],
  ['a paper that this version lacks', withSlot([100, [40]]), 'newer'],
  ['negative points', withSlot([-1, [0]]), 'damaged'],
  ['a rule in an extra place', withSlot([100, [0], 0, [null, null, null], 5]), 'damaged'],
  ['another shape', packCode({ slots: [] }), 'damaged'],
])('%s is refused', (_, text, problem) => expect(readSharedTable(text)).toBe(problem));

test('a table with an unknown rule is not shared without it', () => {
  const library = libraryOf(universityWith({}, { commonTest: { slots: [{ ...anyOf(1, 'physics'), cap: 1 }] } }));
  expect(shareTables(library, allUniversities(library)[0]!)).toBe('newer');
});
