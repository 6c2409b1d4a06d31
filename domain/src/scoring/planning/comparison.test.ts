import { expect, test } from 'vitest';
import { exam, libraryOf, university } from '../../progress/testing/library-of';
import { allResults, allUniversities } from '../../records/select';
import { standings } from '../standing';
import { id, sheetWith, written } from '../testing/students';
import { favourOf, trackRecord, unweightedPercent } from './comparison';
import { savedGains, savePlan } from './gains';

const mathHeavy = university({ name: 'A', targetScore: 300 }, { japanese: 100, math1A: 300 });

test('the unweighted percentage counts 国語 once', () => {
  expect(unweightedPercent(sheetWith({ japanese: 100, modernJapanese: 100, math1A: 80, physics: null }))).toBe(60);
});

test('a table that weights the strong subject favours the student, once the total is complete', () => {
  const favour = (math1A) => {
    const sheet = sheetWith({ japanese: 100, math1A });
    return favourOf(standings(libraryOf(mathHeavy), sheet)[0]!, sheet);
  };
  expect([favour(80), favour(null)]).toEqual([12.5, null]);
});

test('the track record counts complete, convertible results only', () => {
  const library = libraryOf(
    mathHeavy,
    exam('2026-06-01', { japanese: 100, math1A: 90 }),
    exam('2026-07-01', { japanese: 100, math1A: 50 }),
    exam('2026-08-01', { japanese: 100 }),
    exam('2026-09-01', { japanese: 200, math1A: 100 }, { examType: 'schoolTest' }),
  );
  expect(trackRecord(library, allUniversities(library)[0]!)).toEqual({ met: 1, of: 2 });
});

test("saving one stage's plan keeps the other's, and clearing both removes the plan", () => {
  let library = libraryOf(mathHeavy, exam('2026-06-01', { math1A: 90 }));
  const key = [allUniversities(library)[0]!.id, allResults(library)[0]!.id] as const;
  const save = (gains) => {
    library = written(library, savePlan(library, ...key, gains));
    return savedGains(library, ...key);
  };
  save({ [id('math1A')]: 3 });
  expect(save({ [id('essay')]: 40 })).toEqual({ [id('math1A')]: 3, [id('essay')]: 40 });
  expect(save({ [id('essay')]: 0, [id('math1A')]: 0 })).toEqual({});
});
