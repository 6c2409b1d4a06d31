import { expect, test } from 'vitest';
import { subject } from '../progress/testing/library-of';
import { subjectFormOf, withEdits } from './subject-form';

test("a form that was opened before another device's edit saves only what was typed", () => {
  const before = subject('physics');
  const opened = subjectFormOf(before);
  const now = { ...before, data: { ...before.data, fullMarks: 150 } };
  expect(withEdits(now, opened, { ...opened, name: '物' })).toEqual({ ...opened, name: '物', fullMarks: '150' });
});
