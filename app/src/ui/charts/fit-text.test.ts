import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitText, textWidth } from './fit-text';

const font = { size: 10 };

test('English breaks between words, and Japanese anywhere but before punctuation', () => {
  expect(fitText('Common test mock exam', font, 75, 2)).toEqual(['Common test', 'mock exam']);
  expect(fitText('漢文は満点。小説', font, 50, 2)).toEqual(['漢文は満', '点。小説']);
});

test('what does not fit ends in an ellipsis', () => {
  expect(fitText('第一回全統共通テスト模試', font, 50, 2)).toEqual(['第一回全統', '共通テス…']);
});

test('any text stays within its box and is legal in XML', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80 }),
    fc.string({ maxLength: 200 }),
    fc.constant('a\ud800'),
  );
  fc.assert(
    fc.property(text, fc.integer({ min: 20, max: 300 }), (typed, width) => {
      const lines = fitText(typed, font, width, 2);
      expect(lines.length).toBeLessThanOrEqual(2);
      for (const line of lines) expect(textWidth(line, font)).toBeLessThanOrEqual(width);
      expect(lines.join('')).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    }),
    { seed: 3 },
  );
});
