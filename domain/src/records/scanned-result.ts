import type { Library } from './library';
import { blankRow, type ResultForm, rowsForExamType, type ScoreRow } from './result-form';

/** What a confirmed review hands to the Result Editor. */
export interface ScannedResult {
  readonly examType: string;
  readonly name: string | null;
  readonly date: string | null;
  /** By subject id. */
  readonly rows: Readonly<Record<string, Pick<ScoreRow, 'raw' | 'fullMarks' | 'deviation' | 'grade'>>>;
}

/** The draft through which it travels, so that it survives a reload on the way. */
export const scannedDraftKey = (resultId: string | undefined): string => `scanned:${resultId ?? 'new'}`;

/** What the card does not print stays as the student typed it. `opened` is the form before any typing. */
export function withScanned(
  library: Library,
  form: ResultForm,
  opened: ResultForm,
  scanned: ScannedResult,
): ResultForm {
  const isNew = opened.name === '';
  const scores = rowsForExamType(library, form, scanned.examType, isNew);
  for (const [subjectId, read] of Object.entries(scanned.rows)) {
    const row = scores[subjectId] ?? blankRow(library, scanned.examType, subjectId);
    scores[subjectId] = {
      ...row,
      ...(read.raw !== '' && { raw: read.raw, notSat: false }),
      ...((read.raw !== '' || row.raw === '') && { fullMarks: read.fullMarks }),
      deviation: read.deviation || row.deviation,
      grade: read.grade || row.grade,
    };
  }
  const date = isNew && form.date === opened.date ? (scanned.date ?? form.date) : form.date;
  // The common test's own marks come only in April, so a sheet of them is the student's marking.
  const progress = form.progress === opened.progress && scanned.examType !== 'commonTest' ? 'official' : form.progress;
  const name = form.name || (scanned.name ?? '');
  return { ...form, examType: scanned.examType, source: 'scan', name, date, progress, scores };
}
