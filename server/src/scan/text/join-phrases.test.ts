import { expect, test } from 'vitest';
import { joinPhrases } from './join-phrases';
import { textOf } from './word';

const phraseOf = (text, places) => {
  const letters = [...text].map((letter, at) => ({ text: letter, x: places[at], chance: 0.99 }));
  return textOf(joinPhrases([{ box: { left: 0, right: 400, top: 0, bottom: 32 }, letters }])[0].letters);
};

test('wide digits in a tight box stay one number', () => {
  expect(phraseOf('37点(100', [10, 45, 73, 102, 119, 147, 170])).toBe('37点(100');
});

test('two cells that were found as one are parted', () => {
  expect(phraseOf('76100', [10, 26, 80, 96, 112])).toBe('76 100');
});
