import { describe, expect, test } from 'vitest';
import { english, SOCIAL } from '../catalog/options';
import { PRESETS } from '../catalog/presets';
import { libraryOf, record, subject } from '../progress/testing/library-of';
import { derivedId } from '../records/ids';
import { allSubjects } from '../records/select';
import { scoreTable } from './score-table';
import { buildSheet, orderQuestions } from './sheet';
import { subjectName } from './subject-name';
import { anyOf, id, SCIENCE_STUDENT, scored, sheetWith } from './testing/students';

const [engineering, letters, economics] = PRESETS.map((preset) => preset.tables.commonTest!);

describe('totals', () => {
  test('are rounded once, half up, where floats would round down', () => {
    expect(scored({ slots: [anyOf(25, 'math1A')] }, sheetWith({ math1A: 29 })).total).toBe(7.3);
  });

  test.each([
    // 18.75 + 35.5 + 18.25 + 11 + 9.25 + 38.75 + 39.5
    [engineering!, 171, 225],
    // (37.5 + 17.75 + 36.5 + 40.5 + 40.625 + 11.85) × 250 ÷ 265
    [letters!, 174.2689, 250],
    // 37.5 + 35.5 + 36.5 + 37 + 40.625 + 39.5
    [economics!, 226.625, 300],
  ])('of the Kyoto presets match a sum done apart (%#)', (table, total, fullTotal) => {
    const score = scored(table, sheetWith(SCIENCE_STUDENT, ['chemistry']));
    expect([score.totalToFourPlaces, score.fullTotal]).toEqual([total, fullTotal]);
  });

  // Figures published at arishima.hatenadiary.jp/entry/2020/02/19/173000.
  test.each([
    [4, 148],
    [3, 145],
    [1, 130],
  ])('of reading 80 and listening 50 at %i : 1 are the published %i', (reading, total) => {
    const table = { slots: [{ points: 200, options: [english(reading, 1)] }] };
    expect(scored(table, sheetWith({ reading: 80, listening: 50 })).total).toBe(total);
  });

  test('come from the best filling, not from filling slots in order', () => {
    const table = { slots: [anyOf(100, 'physics', 'chemistry'), anyOf(100, 'physics', 'information')] };
    const score = scored(table, sheetWith({ physics: 90, chemistry: 80, information: 10 }));
    expect(score.slots.map((slot) => [slot.papers[0]!.subjectId, slot.earned])).toEqual([
      [id('chemistry'), 80],
      [id('physics'), 90],
    ]);
  });

  test('are withheld for a rule from a newer app, wherever it stands', () => {
    const slot = anyOf(100, 'physics');
    const tables = [
      { slots: [slot], cap: 90 },
      { slots: [{ ...slot, bonus: 1 }] },
      { slots: [{ ...slot, adjust: { base: 0, curve: 2 } }] },
    ];
    expect(tables.map((table) => scoreTable(table, sheetWith({ physics: 50 })))).toEqual(Array(3).fill('needsUpdate'));
  });
});

describe('what is missing', () => {
  test('is named with the points still open, and a 0 is not missing', () => {
    const score = scored(engineering!, sheetWith({ ...SCIENCE_STUDENT, math2BC: null, information: null, physics: 0 }));
    expect([score.complete, score.requirementMet, score.pointsOpen]).toEqual([false, true, 62.5]);
    expect(score.missing).toEqual([id('math2BC'), id('information')]);
  });

  test('leaves out a blank that cannot raise the total', () => {
    const table = { slots: [anyOf(100, 'physics', 'chemistry')] };
    expect(scored(table, sheetWith({ physics: 100, chemistry: null, ethics: null })).complete).toBe(true);
    expect(scored(table, sheetWith({ physics: 99, chemistry: null })).complete).toBe(false);
  });

  test('is a requirement, not a blank, for a paper not sat or not taken', () => {
    const { information, ...rest } = SCIENCE_STUDENT;
    for (const marks of [rest, { ...rest, information: 'notSat' as const }]) {
      const score = scored(engineering!, sheetWith(marks));
      expect([score.complete, score.requirementMet]).toEqual([true, false]);
      expect(score.slots.filter((slot) => !slot.requirementMet).map((slot) => slot.candidates)).toEqual([
        [id('information')],
      ]);
    }
  });

  test('is the blank part, for a student who takes 国語 in parts', () => {
    const sheet = sheetWith({ modernJapanese: 80, classicalJapanese: 30, classicalChinese: null });
    expect(scored({ slots: [anyOf(200, 'japanese')] }, sheet).missing).toEqual([id('classicalChinese')]);
  });
});

describe('answer order', () => {
  const table = { slots: [{ points: 100, options: SOCIAL, firstAnswered: true }] };

  test('counts the lower paper and asks, until it is recorded', () => {
    const marks = { geography: 90, ethics: 60 };
    expect(scored(table, sheetWith(marks))).toMatchObject({ total: 60, orderNeeded: true });
    expect(scored(table, sheetWith(marks, ['geography']))).toMatchObject({ total: 90, orderNeeded: false });
  });

  test('takes a lone paper as first', () => {
    expect(scored(table, sheetWith({ geography: 90, ethics: 'notSat' }, ['ethics'])).total).toBe(90);
  });

  test('is asked only where two papers were sat, and two 基礎 are one', () => {
    expect(orderQuestions(sheetWith({ geography: 1, ethics: null, basicPhysics: 1, basicBiology: 1 }))).toEqual([]);
    expect(orderQuestions(sheetWith({ basicPhysics: 1, basicBiology: 1, chemistry: 1 }, ['chemistry']))).toEqual([
      { sitting: 'science', papers: [[id('basicPhysics'), id('basicBiology')], [id('chemistry')]], first: 1 },
    ]);
  });
});

test('a typed subject linked to a paper counts and is named as that paper, and only once', () => {
  const typed = record('subject', derivedId('typed'), { ...subject('physics').data, name: 'ぶつり' });
  const library = libraryOf([typed]);
  const sheet = buildSheet(allSubjects(library), [{ subjectId: typed.id, raw: 40, fullMarks: 50 }]);
  expect(scored({ slots: [anyOf(100, 'physics'), { points: 10, options: [{ [typed.id]: 1 }] }] }, sheet).total).toBe(
    80,
  );
  expect([subjectName(library, id('physics'), 'en'), subjectName(library, id('ethics'), 'en')]).toEqual([
    'ぶつり',
    'Ethics',
  ]);
});
