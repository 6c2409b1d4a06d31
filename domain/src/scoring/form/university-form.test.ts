import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PRESETS } from '../../catalog/presets';
import { TEMPLATES } from '../../catalog/templates';
import { libraryOf, subject } from '../../progress/testing/library-of';
import { derivedId } from '../../records/ids';
import { activeSubjects, allUniversities, tableOf } from '../../records/select';
import { guideOf } from '../subject-name';
import { fullTotalOf } from '../table-rules';
import { anyMarks, anyOrder, anyTable, RUNS } from '../testing/arbitraries';
import { anyOf, id, SCIENCE_STUDENT, scored, sheetWith, universityWith, written } from '../testing/students';
import { editLine } from './line';
import { picksOf, togglePick, withMethod } from './line-picks';
import { lineProblems } from './line-problems';
import { saveUniversity } from './save-university';
import { rulesOf, tableFormOf, withLayout } from './table-form';
import { formProblems, openForm, startFrom } from './university-form';

const subjects = Object.keys(SCIENCE_STUDENT).map(subject);
const student = libraryOf(subjects);
const guide = guideOf(student);
const sheet = sheetWith(SCIENCE_STUDENT);
const NEW = derivedId('new');
const byCategory = withLayout(openForm(student).commonTest, 'category', 'commonTest', guide);
const [japanese, , math, science, foreign, information] = byCategory.lines.map((line) =>
  editLine(line, { points: '100' }),
);
const totalOf = (...lines) => scored(rulesOf({ ...byCategory, lines }, guide), sheet).total;

describe('opening and saving', () => {
  test('keeps every slot as it was stored, in either layout and through a draft', () => {
    const sorted = (slots) =>
      slots
        .filter((slot) => slot.points > 0)
        .map((slot) => JSON.stringify(slot))
        .sort();
    fc.assert(
      fc.property(anyTable, fc.constantFrom('subject', 'category'), (table, layout) => {
        const draft = JSON.stringify(withLayout(tableFormOf(table, 'commonTest', guide), layout, 'commonTest', guide));
        const saved = rulesOf(JSON.parse(draft), guide);
        expect([sorted(saved.slots), saved.rescaleTo]).toEqual([sorted(table.slots), table.rescaleTo]);
      }),
      RUNS,
    );
  });

  test("keeps every rule when each line is rebuilt from the form's own fields", () => {
    fc.assert(
      fc.property(anyTable, anyMarks, anyOrder, (table, marks, first) => {
        const form = tableFormOf(table, 'commonTest', guide);
        const touched = form.lines.map((line) => editLine(line, {}));
        fc.pre(touched.every((line) => lineProblems(line).options !== 'tooFewSubjects'));
        const [before, after] = [table, rulesOf({ ...form, lines: touched }, guide)].map((each) =>
          scored(each, sheetWith(marks, first)),
        );
        expect([after!.exactTotal.toFraction(), after!.fullTotal]).toEqual([
          before!.exactTotal.toFraction(),
          before!.fullTotal,
        ]);
      }),
      RUNS,
    );
  });

  test("writes only what was edited, so another device's edit survives", () => {
    const library = libraryOf(subjects, universityWith({ note: 'old' }, PRESETS[1]!.tables));
    const university = allUniversities(library)[0]!;
    const opened = openForm(library, startFrom(library, university));
    const pulled = libraryOf(subjects, universityWith({ note: 'newer' }, PRESETS[0]!.tables));
    const changes = saveUniversity(pulled, university.id, { opened, form: { ...opened, targetScore: '１８０' } }, 'ja');
    expect(changes).toMatchObject([{ type: 'university', data: { note: 'newer', targetScore: 180 } }]);
  });

  test('leaves a table with an unknown rule alone, and a duplicate copies it whole', () => {
    const slots = [{ ...anyOf(100, 'physics'), cap: 90 }];
    const library = libraryOf(subjects, universityWith({ targetScore: 80 }, { commonTest: { slots } }));
    const university = allUniversities(library)[0]!;
    const form = openForm(library, startFrom(library, university));
    expect(formProblems(library, university.id, form)).toEqual({});
    expect(saveUniversity(library, university.id, { form, opened: form }, 'ja').map((change) => change.type)).toEqual([
      'university',
    ]);
    const copied = written(library, saveUniversity(library, NEW, { form, opened: form }, 'ja'));
    expect(tableOf(copied, NEW, 'commonTest')?.data.slots).toEqual(slots);
  });

  test('a preset creates its second-stage subjects after the others, and takes the priority typed', () => {
    const library = libraryOf(subjects, universityWith({}, {}));
    const opened = openForm(library, { data: PRESETS[0]!.heading.ja, tables: PRESETS[0]!.tables });
    const saved = written(library, saveUniversity(library, NEW, { opened, form: { ...opened, priority: '1' } }, 'ja'));
    expect(allUniversities(saved).map(({ data }) => data.name)).toEqual(['京都大学', 'A']);
    expect(
      activeSubjects(saved)
        .slice(9)
        .map(({ data }) => [data.name, data.fullMarks, data.secondStage]),
    ).toEqual([
      ['国語（二次）', 100, true],
      ['数学（二次）', 250, true],
      ['理科（二次）', 250, true],
      ['英語（二次）', 200, true],
    ]);
  });
});

describe('typing a table', () => {
  test('starts as one row for each subject', () => {
    const { lines } = openForm(student).commonTest;
    expect(lines.flatMap((line) => Object.keys(line.options[0]!))).toEqual(
      activeSubjects(student).map((each) => each.id),
    );
  });

  test('by 教科 adds papers by their full marks, counts two sciences and takes an English ratio', () => {
    expect([totalOf(math), totalOf(science), totalOf(editLine(foreign!, { reading: '4' }))]).toEqual([73, 81, 82]);
    expect(totalOf(editLine(foreign!, { listening: '0' }))).toBe(85);
    const withMath = picksOf(japanese!, guide, false).find((pick) => pick.id === id('math2BC'))!;
    expect(totalOf(togglePick(japanese!, withMath, guide))).toBe(72);
  });

  test('reaches best-of, first-answered, a base score and an outside test', () => {
    expect(totalOf(withMethod(math!, 'best', 1, guide))).toBe(80);
    expect(totalOf(withMethod(science!, 'first', 1, guide))).toBe(74);
    expect(totalOf(withMethod(science!, 'together', 1, guide))).toBe(81);
    expect(totalOf(editLine(information!, { adjusting: true, base: '50' }))).toBe(89.5);
    expect(totalOf(editLine(foreign!, { adjusting: true, base: '10' }))).toBe(87.5);
    expect(totalOf(editLine(foreign!, { adjusting: true, atLeast: '80' }))).toBe(82.5);
  });

  test.each([
    [{ points: 'abc' }, { points: { code: 'notNumber' } }],
    [{ count: 3 }, { points: 'unevenPoints' }],
    [{ options: [] }, { options: 'noSubjects' }],
    [{ count: 5 }, { options: 'tooFewSubjects' }],
    [{ adjusting: true, base: '120' }, { base: { code: 'outOfRange', min: 0, max: 100 } }],
  ])('%j is refused at its field', (change, problems) =>
    expect(lineProblems(editLine(science!, change))).toEqual(problems),
  );

  test('a target, cut-off or passing total above its full total is refused', () => {
    const form = openForm(student, { tables: PRESETS[0]!.tables });
    const typed = { ...form, targetScore: '225.1', cutOffScore: '226', passingValue: '1026', priority: '2' };
    expect(formProblems(student, NEW, typed)).toEqual({
      name: { code: 'required' },
      priority: { code: 'outOfRange', min: 1, max: 1 },
      targetScore: { code: 'overFullTotal', max: 225 },
      cutOffScore: { code: 'overFullTotal', max: 225 },
      passingValue: { code: 'overFullTotal', max: 1025 },
    });
  });
});

test('templates add up to the full marks of their papers', () => {
  expect(Object.values(TEMPLATES).map((slots) => fullTotalOf({ slots }))).toEqual([1000, 1000, 500, 500, 400]);
});
