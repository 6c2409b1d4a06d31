import { heightOf } from '../geometry';
import { align } from './align';
import { isCardKanji } from './card-letters';
import { foldLetter } from './fold-letter';
import { isFigures } from './second-reading';
import { type Letter, UNREAD, type Word } from './word';

const JAPANESE = /[\u3041-\u30ff\u4e00-\u9fff]/;
const KANA = /[\u3041-\u30fa\u30fc]/;
/** Only a particle stands alone. Tesseract reads a wide Ａ as ん. */
const STRAY_HIRAGANA = /(?<![ぁ-ヺー])(?![のはとをがにで])[ぁ-ん](?![ぁ-ヺー])/g;

/** Joins Tesseract's text into PP-OCRv4's word, letter by letter, and keeps both where they differ. */
export function mergeReadings(word: Word, secondText: string): Word {
  const second = [...secondText.replace(STRAY_HIRAGANA, '')].map(foldLetter).filter((letter) => letter !== ' ');
  const first = word.letters;
  const { steps } = align(first, second, {
    pair: (letter, other) => (letter.text === other ? 0 : mismatch(letter, other)),
    onlyFirst: () => 1,
    onlySecond: (other) => (KANA.test(other) ? 0.6 : 1),
  });
  // Figures are left alone unless they turn out to be a misread kana word, or no letter at all.
  const isWord =
    second.filter((letter) => /[ァ-ヺ]/.test(letter)).length > 2 || (first.length === 0 && second.some(isCardKanji));
  if (isFigures(word) && !isWord) return word;

  const letters = steps.flatMap(([letter, other]): Letter[] => {
    const telling = other !== undefined && (KANA.test(other) || isCardKanji(other));
    if (!letter) return other && (telling || other === '+') ? [{ text: other, x: Number.NaN, chance: 0.5 }] : [];
    if (!other) return [letter];
    if (letter.text === other) return [{ ...letter, chance: 1 - (1 - letter.chance) / 5 }];
    return [
      telling && letter.chance <= chanceToStand(letter, other)
        ? { text: other, others: { ...letter.others, [letter.text]: 1 }, x: letter.x, chance: 0.5 }
        : { ...letter, others: { ...letter.others, [other]: 1 - 0.9 * letter.chance } },
    ];
  });
  const placed = placeAdded(letters, word);
  return { box: word.box, letters: placeAdded([...placed, ...unread(placed, word)], word) };
}

/** How sure PP-OCRv4 must be of its letter for it to stand against Tesseract's. */
function chanceToStand({ text }: Letter, other: string): number {
  if (isCardKanji(text)) return KANA.test(other) ? 0.8 : 0.3;
  return /[!-~Ⅰ-Ⅲ]/.test(text) && !KANA.test(other) ? 0.3 : 0.98;
}

/** Stands in for the end of a word that neither reader made out, so that 英語リスニング is not taken for 英語. */
function unread(letters: readonly Letter[], { box }: Word): Letter[] {
  const pitch = 0.8 * heightOf(box);
  const room = Math.floor((box.right - (letters.at(-1)?.x ?? box.left - pitch / 2)) / pitch - 0.8);
  return Array.from({ length: room > 1 ? Math.min(8, room) : 0 }, () => ({
    text: UNREAD,
    x: Number.NaN,
    chance: 0,
  }));
}

function mismatch(letter: Letter, other: string): number {
  if (letter.text === ' ') return 3;
  return JAPANESE.test(letter.text) === JAPANESE.test(other) && !KANA.test(other) ? 1 : 1.1 + 0.45 * letter.chance;
}

/** Spreads the letters that only Tesseract saw between their neighbours, and drops them where no letter would fit. */
function placeAdded(letters: readonly Letter[], { box }: Word): Letter[] {
  const height = heightOf(box);
  return letters.flatMap((letter, at) => {
    if (!Number.isNaN(letter.x)) return [letter];
    const before = letters.findLastIndex((each, index) => index < at && !Number.isNaN(each.x));
    const found = letters.findIndex((each, index) => index > at && !Number.isNaN(each.x));
    const after = found < 0 ? letters.length : found;
    const from = letters[before]?.x ?? box.left - 0.2 * height;
    const to = letters[after]?.x ?? box.right + 0.2 * height;
    // A run of kana is real, and it is the letter beside it that was paired with the wrong place.
    const kana = letters.slice(before + 1, after).filter(({ text }) => KANA.test(text)).length;
    return to - from < 1.05 * height && kana < 2
      ? []
      : [{ ...letter, x: from + ((to - from) * (at - before)) / (after - before) }];
  });
}
