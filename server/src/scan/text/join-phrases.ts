import { centreY, heightOf, overlapY, union } from '../geometry';
import { median } from '../statistics';
import { type Letter, textOf, type Word } from './word';

const NARROW = /[!-~]/;
const UNIT = /^(?:点(?![数差])|位|%)/;

/** Joins words that follow each other closely, and puts a space wherever two letters stand apart. */
export function joinPhrases(words: readonly Word[]): Word[] {
  const phrases: Word[][] = [];
  for (const word of words.filter(({ letters }) => letters.length > 0).sort((a, b) => a.box.left - b.box.left)) {
    const phrase = phrases.find((each) => each.slice(-1).some((last) => follows(last, word)));
    if (phrase) phrase.push(word);
    else phrases.push([word]);
  }
  return phrases.map((phrase) => {
    const letters = phrase.flatMap((word, at) => {
      // Boxes that overlap both read the letter between them, and a letter that an edge cuts is read off its place.
      const end = phrase[at - 1]?.letters.at(-1)?.x ?? Number.NEGATIVE_INFINITY;
      const all = spaced(word);
      const height = heightOf(word.box);
      const own = all.filter(({ x }) => x > end + (x < word.box.left + 0.2 * height ? 0.35 : 0.2) * height);
      return at > 0 && own.length === all.length ? [space(word.box.left), ...own] : own;
    });
    return { box: union(phrase.map((word) => word.box)), letters: withZeros(letters) };
  });
}

function follows({ box: a, letters: before }: Word, { box: b, letters: after }: Word): boolean {
  const height = Math.min(heightOf(a), heightOf(b));
  const gap = b.left - a.right;
  // A form prints the unit outside the box that holds the number.
  const reach = /\d$/.test(textOf(before)) && UNIT.test(textOf(after)) ? 1.5 : 0.5;
  // Small print that runs into large shares its baseline, not its middle.
  const level = Math.abs(centreY(a) - centreY(b)) < 0.4 * height || (gap < 0 && overlapY(a, b) > 0.7 * height);
  return level && gap < reach * height && gap > -1.5 * height;
}

/** In a line of English, 100 is often read as 1o0. */
function withZeros(letters: readonly Letter[]): Letter[] {
  const text = textOf(letters).replace(/(?<=\d)o+(?![a-oq-z])/gi, (run) => '0'.repeat(run.length));
  return letters.map((letter, at) => (letter.text === text[at] ? letter : { ...letter, text: '0' }));
}

const space = (x: number): Letter => ({ text: ' ', x, chance: 1 });

function spaced({ letters, box }: Word): Letter[] {
  // Wide digits in a tight box would otherwise fall apart, and 37 be read as 7.
  const advances = letters.flatMap(({ text, x }, at) => {
    const before = letters[at - 1];
    return before && /\d\d/.test(before.text + text) ? [x - before.x] : [];
  });
  const size = Math.max(heightOf(box), advances.length > 2 ? 1.55 * median(advances) : 0);
  const halfWidth = (letter: Letter): number => (NARROW.test(letter.text) ? 0.3 : 0.5) * size;
  return letters.flatMap((letter, at) => {
    const before = letters[at - 1];
    if (!before || before.text === ' ' || letter.text === ' ') return [letter];
    // The place of a doubtful letter is doubtful too.
    if (Math.min(before.chance, letter.chance) <= 0.5) return [letter];
    const gap = letter.x - before.x - halfWidth(letter) - halfWidth(before);
    return gap > (/\d\d/.test(before.text + letter.text) ? 0.5 : 0.42) * size
      ? [space((letter.x + before.x) / 2), letter]
      : [letter];
  });
}
