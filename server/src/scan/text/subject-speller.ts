import { KNOWN_LABELS, matchLabels, paperOfLabel } from '@grade/domain/catalog/match-label';
import { labelKey } from '@grade/domain/catalog/match-label-key';
import { cheapest } from '../statistics';
import { align } from './align';
import { foldLetter } from './fold-letter';
import { type Letter, textOf } from './word';

export interface Spelling {
  /** A known subject, or one of the student's, as it is properly written. */
  readonly name: string;
  readonly sure: boolean;
}

/** Says which subject some misread letters spell, if any. */
export type SubjectSpeller = (letters: readonly Letter[]) => Spelling | undefined;

const NUMERALS = 'ⅠⅡⅢ';
const STROKES = /[Il1|![\]Ⅰ-Ⅲ]+|(?<=[学数報現ュン])[23]/g;
const SILENT = /[^\p{L}\p{N}+]/u;
/** Letters that PP-OCRv4 cannot write, so it drops them or writes another. */
const UNWRITABLE = /[\u3041-\u30ff礎歴総経済論]/;
/** How much better another subject must fit before it beats one that the student takes. */
const OWN_SUBJECT_LEAD = 0.45;

/**
 * Compares with every known subject as well as the student's own. Against the student's alone, 地学基礎 would be
 * taken for a misread 地学.
 */
export function subjectSpeller(subjects: readonly string[]): SubjectSpeller {
  const meaningOf = (name: string): string => paperOfLabel(name)?.id ?? labelKey(name);
  const own = new Set(subjects.map(meaningOf));
  const entries = [...new Set([...KNOWN_LABELS, ...subjects])]
    .map((name) => ({
      name,
      meaning: meaningOf(name),
      shape: shapeOf([...name].map((letter) => ({ text: foldLetter(letter), x: 0, chance: 1 }))).map(
        ({ text }) => text,
      ),
    }))
    .filter(({ shape }) => shape.length > 1 || (shape.length === 1 && /[^ -~Ⅰ-Ⅲ]/.test(shape.join())));

  return (letters) => {
    const seen = shapeOf(letters);
    const seenLetters = new Set(seen.flatMap(({ text, other }) => [text, other]));
    const fits = entries
      .filter(
        ({ shape }) => Math.abs(shape.length - seen.length) < 9 && shape.some((letter) => seenLetters.has(letter)),
      )
      .map((entry) => ({ ...entry, cost: align(seen, entry.shape, COSTS).cost }))
      .filter(({ shape, cost }) => cost <= toleranceFor(shape));
    const best = cheapest(fits, ({ cost, meaning }) => cost - (own.has(meaning) ? OWN_SUBJECT_LEAD : 0));
    if (!best || best.cost > 0) {
      const name = textOf(letters).trim();
      const known = name.length > 1 && (paperOfLabel(name) || matchLabels([name], subjects)[0]?.sure);
      if (known && (!best || best.meaning === meaningOf(name) || best.cost > 0.6)) return { name, sure: true };
    }
    if (!best) return undefined;
    const rivals = fits.filter(({ meaning }) => meaning !== best.meaning);
    const contested = rivals.some(({ cost, meaning }) => cost < best.cost + (own.has(meaning) ? 0.2 : -0.05));
    return { name: best.name, sure: !contested && best.cost <= 0.75 * toleranceFor(best.shape) };
  };
}

function toleranceFor(shape: readonly string[]): number {
  const weight = /^[ -~Ⅰ-Ⅲ]+$/.test(shape.join('')) ? 0.16 : 0.3;
  return shape.length === 1 ? 0 : Math.min(2.6, weight * shape.length + 0.1);
}

/** Drops punctuation and case, and makes one numeral of each run of upright strokes. */
function shapeOf(letters: readonly Letter[]): Letter[] {
  const text = textOf(letters);
  const shaped: (Letter | undefined)[] = [...letters];
  for (const { 0: run, index } of text.matchAll(STROKES)) {
    const inLatinWord = /[a-z]/.test(text.charAt(index + run.length)) || /^[a-z]l/.test(text.charAt(index - 1) + run);
    const parts = letters.slice(index, index + run.length);
    if (inLatinWord || !parts[0]) continue;
    const count = [...run].reduce(
      (total, stroke) => total + (/[Ⅱ2]/.test(stroke) ? 2 : /[Ⅲ3]/.test(stroke) ? 3 : 1),
      0,
    );
    shaped.fill(undefined, index, index + run.length);
    const chance = Math.min(...parts.map((part) => part.chance));
    shaped[index] = { text: NUMERALS.charAt(Math.min(count, 3) - 1), x: parts[0].x, chance };
  }
  return shaped.flatMap((letter) =>
    letter && !SILENT.test(letter.text)
      ? [
          {
            ...letter,
            text: letter.text.replace(/[A-Z]/, (capital) => capital.toLowerCase()),
            other: letter.other?.toLowerCase(),
          },
        ]
      : [],
  );
}

const COSTS = {
  pair(seen: Letter, wanted: string): number {
    if (seen.text === wanted) return 0;
    if (seen.other === wanted) return 0.1 + 0.2 * seen.chance;
    if (NUMERALS.includes(wanted) && NUMERALS.includes(seen.text))
      return 0.2 * Math.abs(NUMERALS.indexOf(wanted) - NUMERALS.indexOf(seen.text)) + 0.3 * seen.chance;
    if (NUMERALS.includes(wanted)) return 0.15 + 0.7 * seen.chance ** 2;
    return (UNWRITABLE.test(wanted) ? 0.4 : 0.45) + (UNWRITABLE.test(wanted) ? 0.3 : 0.55) * seen.chance ** 2;
  },
  onlyFirst: (seen: Letter): number => 0.25 + 0.75 * seen.chance ** 2,
  onlySecond: (wanted: string): number => (NUMERALS.includes(wanted) ? 0.4 : UNWRITABLE.test(wanted) ? 0.5 : 1),
};
