import { KNOWN_LABELS, meaningOfLabel } from '@grade/domain/catalog/match-label';
import { cheapest } from '../statistics';
import { misreadingCosts, shapeOf, shapeOfName, toleranceFor } from './misreading';
import { type Letter, textOf } from './word';

export interface Spelling {
  /** A known subject or total, or one of the student's subjects, as it is properly written. */
  readonly name: string;
  readonly sure: boolean;
  /** The student takes it. */
  readonly own: boolean;
  /** 0 when it was read exactly so. */
  readonly cost: number;
}

/** Says which subject some misread letters spell, if any. */
export type SubjectSpeller = (letters: readonly Letter[]) => Spelling | undefined;

/** Without these, a misread 英語+L would be nearest to 英語L. */
const TOTALS =
  '総合 合計 英語+L 英語+リスニング 英語R+L 英語計 英語合計 数学計 数学合計 数学①② 理科計 理科基礎計 5教科総合 6教科総合'.split(
    ' ',
  );
/** How much better another subject must fit before it beats one that the student takes. */
const OWN_SUBJECT_LEAD = 0.45;

/**
 * Compares with every known subject as well as the student's own. Against the student's alone, 地学基礎 would be
 * taken for a misread 地学.
 */
export function subjectSpeller(subjects: readonly string[]): SubjectSpeller {
  const own = new Set(subjects.map(meaningOfLabel));
  const entries = [...new Set([...KNOWN_LABELS, ...TOTALS, ...subjects])]
    .map((name) => ({
      name,
      meaning: meaningOfLabel(name),
      shape: shapeOfName(name),
      short: /^[ -~Ⅰ-Ⅲ]{1,3}$/.test(name),
    }))
    .map((entry) => ({ ...entry, tolerance: toleranceFor(entry.shape) }))
    .filter(({ shape }) => shape.length > 1 || /[^ -~Ⅰ-Ⅲ]/.test(shape.join()));
  const meanings = new Set(entries.map(({ meaning }) => meaning));

  return (letters) => {
    const asRead = textOf(letters).trim();
    // A lone letter is a grade, however near A comes to ⅠA.
    if (/^[A-Za-z]$/.test(asRead)) return undefined;
    const seen = shapeOf(letters);
    // Stray strokes come near to any short Latin name, such as IA.
    const japanese = /[^ -~Ⅰ-Ⅲ]/.test(textOf(seen));
    const costOf = misreadingCosts(seen);
    const fits = entries.flatMap((entry) => {
      const cost = japanese && entry.short ? Number.POSITIVE_INFINITY : costOf(entry.shape, entry.tolerance);
      return Number.isFinite(cost) ? [{ ...entry, cost }] : [];
    });
    const best = cheapest(fits, ({ cost, meaning }) => cost - (own.has(meaning) ? OWN_SUBJECT_LEAD : 0));

    const meant = meaningOfLabel(asRead);
    if (asRead.length > 2 && meanings.has(meant) && (!best || best.cost > (best.meaning === meant ? 0 : 0.6)))
      return { name: asRead, sure: true, own: own.has(meant), cost: 0 };
    if (!best) return undefined;
    const contested = fits.some(
      ({ cost, meaning }) => meaning !== best.meaning && cost < best.cost + (own.has(meaning) ? 0.2 : -0.05),
    );
    const sure = !contested && best.cost <= 0.75 * best.tolerance;
    return { name: best.name, cost: best.cost, own: own.has(best.meaning), sure };
  };
}
