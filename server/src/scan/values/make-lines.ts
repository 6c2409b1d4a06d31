import { matchLabels, meaningOfLabel } from '@grade/domain/catalog/match-label';
import type { ScanLine } from '@grade/domain/protocol/scan';
import type { Box } from '../geometry';
import { nameOf } from '../tables/gather-entries';
import { isNotSat, type Values } from './read-values';

const REPORTED = ['raw', 'full', 'deviation', 'grade'] as const;

export interface PlacedLine extends ScanLine {
  readonly box: Box;
}

/** Gives each line that has a value its subject, and says whether the student should check it. */
export function makeLines(all: readonly Values[], subjects: readonly string[]): PlacedLine[] {
  const sat = ({ entry, raw, deviation, grade }: Values): boolean =>
    !isNotSat(entry.sources.raw) && Boolean(raw ?? deviation ?? grade ?? entry.sources.raw?.figure);
  // The best claims to a subject come first. A paper not sat still says what 英語 means beside it.
  const claim = (line: Values): number => (!sat(line) ? 2 : line.entry.label.subject?.sure ? 0 : 1);
  const ranked = all.toSorted((a, b) => claim(a) - claim(b));
  const matches = matchLabels(
    ranked.map(({ entry }) => nameOf(entry.label)),
    subjects,
  );
  const meaningOf = ({ entry }: Values): string =>
    nameOf(entry.label) === '英語' ? '英語' : meaningOfLabel(nameOf(entry.label));

  return all.flatMap((line) => {
    const { label, sources, box } = line.entry;
    const { subject = null, sure = false } = matches[ranked.indexOf(line)] ?? {};
    if (!sat(line) || (label.total && subject === null)) return [];
    const shaky = REPORTED.some((field) => {
      const [source, verdict] = [sources[field], line[field]];
      const filled = all.filter((other) => other[field]).length / all.length;
      if (!verdict) return !isNotSat(source) && (source?.figure || (source && field === 'raw') || filled > 0.6);
      return !verdict.sure || source?.doubt === 'contested' || (source?.doubt && !verdict.confirmed) || filled < 0.25;
    });
    const twice = all.some((other) => other !== line && sat(other) && meaningOf(other) === meaningOf(line));
    return [
      {
        label: nameOf(label),
        subject,
        raw: line.raw?.value ?? null,
        full: line.full?.value ?? null,
        deviation: line.deviation?.value ?? null,
        grade: line.grade?.value ?? null,
        uncertain: shaky || twice || label.subject?.sure === false || (subject !== null && !sure),
        box,
      },
    ];
  });
}
