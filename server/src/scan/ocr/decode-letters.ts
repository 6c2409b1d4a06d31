import { type Box, heightOf, widthOf } from '../geometry';
import { isCardKanji, isKanji } from '../text/card-letters';
import { foldLetter } from '../text/fold-letter';
import type { Letter } from '../text/word';

/** Turns each letter's chance at each step along `box` into letters, of which `only` lists the possible ones. */
export type LetterDecoder = (chances: Float32Array, box: Box, only?: string) => Letter[];

/** How much likelier a kanji of report cards is than any other, before looking. */
const CARD_KANJI_ODDS = 25;
const LEAST_CHANCE = 0.001;
const BLANK = '';

/** `dictionary` starts with the blank between letters. */
export function letterDecoder(dictionary: readonly string[]): LetterDecoder {
  const folded = dictionary.map(foldLetter);

  function candidatesAt(row: Float32Array): Map<string, number> {
    const candidates = new Map<string, number>();
    for (let index = 0, left = 1; index < row.length && left >= LEAST_CHANCE; index++) {
      const chance = row[index] ?? 0;
      left -= chance;
      const letter = folded[index] ?? BLANK;
      if (chance >= LEAST_CHANCE) candidates.set(letter, chance + (candidates.get(letter) ?? 0));
    }
    return candidates;
  }

  return (chances, box, only) => {
    const count = chances.length / dictionary.length;
    const steps = Array.from({ length: count }, (_, step) =>
      [...candidatesAt(chances.subarray(step * dictionary.length, (step + 1) * dictionary.length))]
        .filter(([letter]) => only?.includes(letter) ?? true)
        .sort(([, a], [, b]) => b - a),
    );
    const japanese = steps.some(([top]) => top && isKanji(top[0]));
    const letters = steps.map((candidates, step) =>
      letterAt(candidates, box.left + ((step + 0.5) * widthOf(box)) / count, japanese),
    );
    return withoutEchoes(letters, heightOf(box));
  };
}

function letterAt(candidates: readonly [string, number][], x: number, japanese: boolean): Letter {
  const [top = BLANK] = candidates[0] ?? [];
  const favours = japanese && (top === BLANK || isKanji(top));
  const weighed = candidates
    .map(([text, chance]) => ({ text, chance, weight: chance * (favours && isCardKanji(text) ? CARD_KANJI_ODDS : 1) }))
    .sort((a, b) => b.weight - a.weight);
  const [best = { text: BLANK, chance: 1, weight: 1 }, ...others] = weighed;
  const odds = others.filter(({ text }) => text !== BLANK).map(({ text, weight }) => [text, weight / best.weight]);
  return { text: best.text, x, chance: best.chance, others: Object.fromEntries(odds) };
}

/** One printed letter shows at several steps: as itself next door, and for a kanji as any kanji within its width. */
function withoutEchoes(steps: readonly Letter[], height: number): Letter[] {
  const echoes = (at: number, of: number): boolean => {
    const [letter, source] = [steps[at], steps[of]];
    if (!letter || !source || source.chance < letter.chance || (source.chance === letter.chance && of >= at))
      return false;
    const run = steps.slice(Math.min(at, of), Math.max(at, of) + 1);
    const overlaps = isKanji(letter.text) && source.text !== BLANK && Math.abs(source.x - letter.x) < 0.4 * height;
    return run.every(({ text }) => text === letter.text) || (overlaps && letter.chance < 0.5);
  };
  return steps.filter(({ text }, at) => text !== BLANK && ![-3, -2, -1, 1, 2, 3].some((by) => echoes(at, at + by)));
}
