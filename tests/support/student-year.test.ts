import { dataProblem } from '@grade/domain/records/record';
import { expect, test } from 'vitest';
import { studentYear } from './student-year';

test.each([
  { seed: 1, today: '2027-01-06' },
  { seed: 2, today: '2027-06-30' },
  { seed: 3, today: '2027-01-06', results: 300, universities: 200 },
])('the sample year is valid, repeatable and in the past: %o', (options) => {
  const records = studentYear(options);
  expect(records.map(({ type, data }) => dataProblem(type, data)).filter(Boolean)).toEqual([]);
  expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  expect(records.filter(({ type, data }) => type === 'result' && String(data.date) > options.today)).toEqual([]);
  expect(studentYear(options)).toEqual(records);
});
