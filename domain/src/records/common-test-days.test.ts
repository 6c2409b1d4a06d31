import { expect, test } from 'vitest';
import { exam, libraryOf, record } from '../progress/testing/library-of';
import { newResultForm } from './result-form';

test('a new result starts as the common test from its first day to the Monday after', () => {
  const library = libraryOf(exam('2027-01-04', { physics: 80 }), [
    record('countdownEvent', 'test', { title: '本番', at: '2027-01-16T09:30:00+09:00', kind: 'commonTest' }),
    record('countdownEvent', 'mock', { title: '模試', at: '2027-01-15T09:00:00+09:00', kind: 'mock' }),
  ]);
  const types = ['15', '16', '18', '19'].map((day) => newResultForm(library, `2027-01-${day}`).examType);
  expect(types).toEqual(['choiceMock', 'commonTest', 'commonTest', 'choiceMock']);
});

test('day 2 follows a saved day 1, and the practice of the week after is no common test', () => {
  const library = libraryOf(exam('2027-01-16', { physics: 80 }, { examType: 'commonTest' }));
  const types = ['17', '21'].map((day) => newResultForm(library, `2027-01-${day}`).examType);
  expect(types).toEqual(['commonTest', 'pastPaper']);
});
