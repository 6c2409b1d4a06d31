import { expect, test } from 'vitest';
import { targetPoints } from './typed-goal';

test.each([
  ['180', 'points', 225, 180],
  ['８２', 'percent', 225, 184.5],
  ['29', 'percent', 25, 7.3],
  ['100', 'percent', 112.25, 112.25],
  ['101', 'percent', 225, null],
  ['226', 'points', 225, null],
  ['', 'percent', 225, null],
])('a target of "%s" %s out of %d is %s', (value, unit, fullTotal, expected) =>
  expect(targetPoints({ value, unit }, fullTotal)).toBe(expected),
);
