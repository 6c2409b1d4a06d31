import { paperOfLabel } from '../catalog/match-label';
import type { Language } from '../catalog/papers';
import { type Change, put } from '../records/change';
import type { Library } from '../records/library';
import { LABEL_MAX } from '../records/preference';
import type { ScannedResult } from '../records/scanned-result';
import { activeSubjects, allSubjects, scoresOf } from '../records/select';
import { SUBJECT_NAME_MAX } from '../records/subject';
import { addSubjects, type NewSubject, subjectForPaper } from '../records/subject-changes';
import { nameKey, parseTypedNumber } from '../records/typed-text';
import { usualFullMarks } from '../records/usual-papers';
import { aliasIdOf, type LineStatus, lineStatus, NEW_SUBJECT, type ReviewLine, type ValueField } from './review-line';

export interface Review {
  readonly examType: string;
  /** The saved result that the card is being read into. */
  readonly resultId?: string;
  readonly name: string | null;
  readonly date: string | null;
  readonly lines: readonly ReviewLine[];
}

/** The full marks of a line whose card prints none. */
function assumedFullMarks(
  library: Library,
  { examType, resultId = '' }: Review,
  { target, label }: ReviewLine,
): number {
  if (!target || !library.subject.has(target)) return paperOfLabel(label)?.fullMarks ?? 100;
  return scoresOf(library, resultId).get(target)?.data.fullMarks ?? usualFullMarks(library, examType, target);
}

export interface ReviewedLine {
  /** Its place in the review's lines. */
  readonly at: number;
  readonly line: ReviewLine;
  readonly assumed: number;
  readonly status: LineStatus;
}

export function reviewRows(library: Library, review: Review): ReviewedLine[] {
  return review.lines.map((line, at) => {
    const assumed = assumedFullMarks(library, review, line);
    return { at, line, assumed, status: lineStatus(line, review.lines, assumed) };
  });
}

function subjectForLabel(
  library: Library,
  label: string,
  fullMarks: number,
  language: Language,
  id: string,
): NewSubject {
  const name = label.trim().slice(0, SUBJECT_NAME_MAX) || '?';
  const namesake = allSubjects(library).find(({ data }) => nameKey(data.name) === nameKey(name));
  if (namesake) return { id: namesake.id, data: { ...namesake.data, archived: false } };
  const paper = paperOfLabel(label);
  const forPaper = paper && subjectForPaper(library, paper, language);
  // The student asked for a new subject, so one that they already use for this paper will not do.
  if (forPaper && !activeSubjects(library).some((subject) => subject.id === forPaper.id)) return forPaper;
  return { id, data: { name, category: paper?.category ?? 'other', fullMarks, archived: false } };
}

/** The new subjects and remembered labels to store, and the scores for the editor. Nothing is stored before this. */
export function confirmReview(
  library: Library,
  review: Review,
  language: Language,
  newId: () => string,
): { readonly changes: readonly Change[]; readonly scanned: ScannedResult } {
  const made = new Map<string, NewSubject>();
  const aliases = new Map<string, Change>();
  const read = new Map<string, { line: ReviewLine; assumed: number }[]>();

  for (const { line, assumed, status } of reviewRows(library, review)) {
    if (status !== 'read' && status !== 'uncertain') continue;

    const key = nameKey(line.label);
    if (line.target === NEW_SUBJECT && !made.has(key)) {
      made.set(
        key,
        subjectForLabel(library, line.label, parseTypedNumber(line.fullMarks) ?? assumed, language, newId()),
      );
    }
    const subjectId = (line.target === NEW_SUBJECT ? made.get(key)?.id : line.target) as string;
    if (line.assigned && key && line.label.length <= LABEL_MAX) {
      aliases.set(key, put('labelAlias', aliasIdOf(line.label), { label: line.label, subjectId }));
    }
    read.set(subjectId, [...(read.get(subjectId) ?? []), { line, assumed }]);
  }

  const rows = [...read].map(([subjectId, lines]) => {
    const printed = (field: ValueField): string => lines.map(({ line }) => line[field].trim()).find(Boolean) ?? '';
    const fullMarks = printed('fullMarks') || String(lines[0]?.assumed);
    return [subjectId, { raw: printed('raw'), fullMarks, deviation: printed('deviation'), grade: printed('grade') }];
  });

  const { examType, name, date } = review;
  return {
    changes: [...addSubjects(library, [...made.values()]), ...aliases.values()],
    scanned: { examType, name, date, rows: Object.fromEntries(rows) },
  };
}
