import { align } from './align';
import { isCardKanji, isKanji } from './card-letters';
import { foldLetter } from './fold-letter';
import { type Letter, textOf } from './word';

const NUMERALS = 'ⅠⅡⅢ';
const STROKES = /[Il1|![\]Ⅰ-Ⅲ]+|(?<=[学数報現ュン])[23]/g;
const SILENT = /[^\p{L}\p{N}+]/u;
/** Letters that PP-OCRv4 cannot write, so it drops them or writes another. */
const UNWRITABLE = /[\u3041-\u30ff礎歴総経済論]/;

/** Case, and the small marks that tell ベ from ペ, do not survive a blurred photo. */
const bare = (letter: string): string =>
  letter.replace(/[A-Zァ-ヺ]/, (plain) => plain.toLowerCase().normalize('NFD').charAt(0));

/** Drops punctuation and case, and makes one numeral of each run of upright strokes. */
export function shapeOf(letters: readonly Letter[]): Letter[] {
  const text = textOf(letters);
  const shaped: (Letter | undefined)[] = [...letters];
  for (const { 0: run, index } of text.matchAll(STROKES)) {
    const inLatinWord = /[a-z]/.test(text.charAt(index + run.length)) || /^[a-z]l/.test(text.charAt(index - 1) + run);
    const parts = letters.slice(index, index + run.length);
    if (inLatinWord || !parts[0]) continue;
    const count = run.replace(/[Ⅱ2]/g, 'II').replace(/[Ⅲ3]/g, 'III').length;
    const chance = Math.min(...parts.map((part) => part.chance));
    shaped.fill(undefined, index, index + run.length);
    shaped[index] = { ...parts[0], text: NUMERALS.charAt(Math.min(count, 3) - 1), chance };
  }
  return shaped.flatMap((letter) => {
    if (!letter || SILENT.test(letter.text)) return [];
    const others = Object.fromEntries(Object.entries(letter.others ?? {}).map(([other, odds]) => [bare(other), odds]));
    return [{ ...letter, text: bare(letter.text), others }];
  });
}

export const shapeOfName = (name: string): string[] =>
  shapeOf([...name].map((letter) => ({ text: foldLetter(letter), x: 0, chance: 1 }))).map(({ text }) => text);

/** How unlikely it is that a name was read as these letters: about 1 for each wrong letter, and infinite past `most`. */
export function misreadingCosts(seen: readonly Letter[]): (name: readonly string[], most: number) => number {
  const possible = new Set(seen.flatMap(({ text, others }) => [text, ...Object.keys(others ?? {})]));
  return (name, most) => {
    // Aligning is slow, and most names are ruled out by the least that their missing and extra letters can cost.
    const missing = name.filter((wanted) => !possible.has(wanted));
    const least =
      0.4 * missing.filter((wanted) => !NUMERALS.includes(wanted)).length +
      0.25 * Math.max(0, seen.length - name.length);
    const cost =
      missing.length < name.length && least <= most ? align(seen, name, COSTS).cost : Number.POSITIVE_INFINITY;
    return cost <= most ? cost : Number.POSITIVE_INFINITY;
  };
}

export function toleranceFor(name: readonly string[]): number {
  const weight = /^[ -~Ⅰ-Ⅲ]+$/.test(name.join('')) ? 0.16 : 0.32;
  return name.length === 1 ? 0 : Math.min(2.8, weight * name.length + 0.1);
}

function costOfSwap(seen: Letter, wanted: string): number {
  const doubt = seen.chance ** 2 * (isKanji(seen.text) && !isCardKanji(seen.text) ? 0.5 : 1);
  if (NUMERALS.includes(wanted))
    return NUMERALS.includes(seen.text)
      ? 0.1 * Math.abs(NUMERALS.indexOf(wanted) - NUMERALS.indexOf(seen.text)) + 0.05 + 0.45 * doubt
      : 0.15 + 0.7 * doubt;
  return UNWRITABLE.test(wanted) ? 0.4 + 0.3 * doubt : 0.45 + 0.55 * doubt;
}

const COSTS = {
  pair: (seen: Letter, wanted: string): number =>
    seen.text === wanted ? 0 : Math.min(costOfSwap(seen, wanted), 0.08 - 0.07 * Math.log(seen.others?.[wanted] ?? 0)),
  onlyFirst: (seen: Letter): number => 0.25 + 0.75 * seen.chance ** 2,
  onlySecond: (wanted: string): number => (NUMERALS.includes(wanted) ? 0.4 : UNWRITABLE.test(wanted) ? 0.5 : 1),
};
