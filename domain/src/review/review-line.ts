import type { ScanLine } from '../protocol/scan';
import { rawProblem } from '../records/check-result-form';
import { type FieldProblem, numberProblem, textProblem } from '../records/form-fields';
import { labelAliasId } from '../records/ids';
import type { Library } from '../records/library';
import { DEVIATION_POSSIBLE, GRADE_MAX } from '../records/result';
import { activeSubjects, liveRecord } from '../records/select';
import { FULL_MARKS_RULE } from '../records/subject-form';
import { nameKey, parseTypedNumber } from '../records/typed-text';

export const NEW_SUBJECT = 'new';
export const IGNORED = 'ignored';

/** One line of a card as the student checks it. Values are text, and blank where the card prints none. */
export interface ReviewLine {
  readonly page: number;
  readonly label: string;
  readonly outline: ScanLine['outline'];
  /** A subject's id, NEW_SUBJECT, IGNORED, or null until the student chooses. */
  readonly target: string | null;
  /** The student chose the target, so it is remembered for this label. */
  readonly assigned: boolean;
  readonly uncertain: boolean;
  readonly raw: string;
  readonly fullMarks: string;
  readonly deviation: string;
  readonly grade: string;
}

const VALUE_FIELDS = ['raw', 'fullMarks', 'deviation', 'grade'] as const;
export type ValueField = (typeof VALUE_FIELDS)[number];

export const aliasIdOf = (label: string): string => labelAliasId(nameKey(label));

/** A correction that the student made for an earlier card wins over the recogniser's match. */
export function reviewLines(library: Library, lines: readonly ScanLine[], page: number): ReviewLine[] {
  const subjects = activeSubjects(library);
  return lines.map(({ label, subject, outline, uncertain, raw, full, deviation, grade }) => {
    const remembered = liveRecord(library.labelAlias, aliasIdOf(label))?.data.subjectId;
    const match = subjects.find(({ id }) => id === remembered) ?? subjects.find(({ data }) => data.name === subject);
    const values = {
      raw: `${raw ?? ''}`,
      fullMarks: `${full ?? ''}`,
      deviation: `${deviation ?? ''}`,
      grade: grade ?? '',
    };
    return { page, label, outline, target: match?.id ?? null, assigned: false, uncertain, ...values };
  });
}

export function valueProblems(line: ReviewLine, assumedFullMarks: number): Record<ValueField, FieldProblem | null> {
  const fullMarks = line.fullMarks.trim() || String(assumedFullMarks);
  return {
    raw: rawProblem({ raw: line.raw, fullMarks }),
    fullMarks: numberProblem(fullMarks, FULL_MARKS_RULE),
    deviation: numberProblem(line.deviation, DEVIATION_POSSIBLE),
    grade: textProblem(line.grade, GRADE_MAX),
  };
}

const comparable = (line: ReviewLine, field: ValueField): string =>
  field === 'grade' ? nameKey(line.grade) : `${parseTypedNumber(line[field]) ?? ''}`;

/** A second page may repeat a subject or add to it. Only two different values for one subject are a clash. */
function clash(a: ReviewLine, b: ReviewLine): boolean {
  const sameSubject = a.target === b.target && (a.target !== NEW_SUBJECT || nameKey(a.label) === nameKey(b.label));
  return (
    sameSubject &&
    VALUE_FIELDS.some(
      (field) => comparable(a, field) && comparable(b, field) && comparable(a, field) !== comparable(b, field),
    )
  );
}

/** Only `read` and `uncertain` lines are filled in, and a `clash` must be settled first. */
export type LineStatus = 'read' | 'uncertain' | 'invalid' | 'clash' | 'unmapped' | 'ignored';

export function lineStatus(line: ReviewLine, all: readonly ReviewLine[], assumedFullMarks: number): LineStatus {
  if (line.target === IGNORED) return 'ignored';
  if (line.target === null) return 'unmapped';
  if (Object.values(valueProblems(line, assumedFullMarks)).some(Boolean)) return 'invalid';
  if (all.some((other) => clash(line, other))) return 'clash';
  return line.uncertain ? 'uncertain' : 'read';
}

export const needsLook = (status: LineStatus): boolean => status !== 'read' && status !== 'ignored';

/** The lines of the other pages, renumbered. */
export function withoutPage(lines: readonly ReviewLine[], page: number): ReviewLine[] {
  return lines
    .filter((line) => line.page !== page)
    .map((line) => (line.page > page ? { ...line, page: line.page - 1 } : line));
}
