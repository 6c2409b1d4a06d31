import { matchLabels } from '@grade/domain/catalog/match-label';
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
  // Papers not sat come last: they still say what 英語 means, but take no subject from a line with a score.
  const lines = [...all.filter(sat), ...all.filter((line) => !sat(line))];
  const matches = matchLabels(
    lines.map(({ entry }) => nameOf(entry.label)),
    subjects,
  );

  return lines.flatMap((line, at) => {
    const { label, sources, box } = line.entry;
    const { subject = null, sure = false } = matches[at] ?? {};
    if (!sat(line) || (label.total && subject === null)) return [];
    const shaky = REPORTED.some((field) => {
      const source = sources[field];
      if (!source) return false;
      return line[field]
        ? source.doubtful || !line[field].sure
        : !isNotSat(source) && (field === 'raw' || source.figure !== undefined || isFilledElsewhere(field, all));
    });
    const twice = lines.some((other) => other !== line && sat(other) && nameOf(other.entry.label) === nameOf(label));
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

const isFilledElsewhere = (field: (typeof REPORTED)[number], lines: readonly Values[]): boolean =>
  lines.filter((line) => line[field]).length > 0.7 * lines.length;
