import { centreX, heightOf } from '../geometry';
import { align } from './align';
import { foldLetter } from './fold-letter';
import { chanceOf, type Letter, textOf, UNREAD, type Word } from './word';

const JAPANESE = /[\u3041-\u30ff\u4e00-\u9fff]/;
const KANA = /[\u3041-\u30fa\u30fc]/;
const FIGURES = /^[\d./ ()%+-]+$|^[SA-F][1-3]?$/;

/** Whether Tesseract can add anything: it knows more Japanese than PP-OCRv4, and reads figures worse. */
export function needsSecondReader({ letters }: Word): boolean {
  const text = textOf(letters);
  if (FIGURES.test(text)) return text.length < 6 && chanceOf(letters) < 0.6;
  return !/^[ -~]{5,}$/.test(text) || chanceOf(letters) < 0.7;
}

/** Joins Tesseract's text into PP-OCRv4's word, letter by letter, and keeps both where they differ. */
export function mergeReadings(word: Word, secondText: string): Word {
  const second = [...secondText].map(foldLetter).filter((letter) => letter !== ' ');
  const first = word.letters;
  const { steps } = align(first, second, {
    pair: (letter, other) => (letter.text === other ? 0 : mismatch(letter, other)),
    onlyFirst: () => 1,
    onlySecond: (other) => (KANA.test(other) ? 0.6 : 1),
  });
  // Figures are left alone unless they turn out to be a misread kana word.
  if (FIGURES.test(textOf(first)) && second.filter((letter) => /[ァ-ヺ]/.test(letter)).length < 3) return word;

  const letters = steps.flatMap(([letter, other]): Letter[] => {
    if (!letter) {
      const wanted = other && (JAPANESE.test(other) || other === '+');
      return wanted ? [{ text: other, x: Number.NaN, chance: KANA.test(other) ? 0.5 : 0.3 }] : [];
    }
    if (!other) return [letter];
    if (letter.text === other) return [{ ...letter, chance: 1 - (1 - letter.chance) / 5 }];
    const trusted = letter.chance > (KANA.test(other) ? 0.98 : /[!-~Ⅰ-Ⅲ]/.test(letter.text) ? 0.3 : 0.7);
    return [
      trusted || !JAPANESE.test(other)
        ? { ...letter, others: { ...letter.others, [other]: 1 - 0.9 * letter.chance } }
        : { text: other, others: { ...letter.others, [letter.text]: 1 }, x: letter.x, chance: 0.5 },
    ];
  });
  return { box: word.box, letters: placeAdded([...letters, ...unread(letters, word)], word) };
}

/** Stands in for the end of a word that neither reader made out, so that 英語リスニング is not taken for 英語. */
function unread(letters: readonly Letter[], { box }: Word): Letter[] {
  const pitch = 0.8 * heightOf(box);
  const room = Math.floor((box.right - (letters.at(-1)?.x ?? box.left - pitch / 2)) / pitch - 0.8);
  return Array.from({ length: Number.isNaN(room) ? 0 : Math.min(8, room) }, () => ({
    text: UNREAD,
    x: Number.NaN,
    chance: 0,
  }));
}

function mismatch(letter: Letter, other: string): number {
  if (letter.text === ' ') return 3;
  return JAPANESE.test(letter.text) === JAPANESE.test(other) && !KANA.test(other) ? 1 : 1.1 + 0.45 * letter.chance;
}

/** Spreads the letters that only Tesseract saw between their neighbours. */
function placeAdded(letters: readonly Letter[], { box }: Word): Letter[] {
  return letters.map((letter, at) => {
    if (!Number.isNaN(letter.x)) return letter;
    const before = letters.findLastIndex((each, index) => index < at && !Number.isNaN(each.x));
    const found = letters.findIndex((each, index) => index > at && !Number.isNaN(each.x));
    const after = found < 0 ? letters.length : found;
    const from = letters[before]?.x ?? box.left;
    const to = letters[after]?.x ?? box.right;
    return {
      ...letter,
      x: letters.length === 1 ? centreX(box) : from + ((to - from) * (at - before)) / (after - before),
    };
  });
}
