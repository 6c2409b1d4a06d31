import { daysBetween } from './calendar';
import type { Library } from './library';
import { isBlankRow, type ResultForm, type ScoreRow } from './result-form';
import { allResults, type Result } from './select';

/** How far apart two dates of one exam can be. School tests and past papers come several to a day, so never match. */
const DAYS_APART: Partial<Record<string, number>> = { commonTest: 120, choiceMock: 0, writtenMock: 0 };

/** The saved result that a new one would continue or repeat: day 1 of the common test, or a mock marked by hand. */
export function sameExam(library: Library, examType: string, date: string): Result | undefined {
  const most = DAYS_APART[examType];
  if (most === undefined) return undefined;
  return allResults(library).find(
    ({ data }) => data.examType === examType && Math.abs(daysBetween(data.date, date)) <= most,
  );
}

function rowWith(saved: ScoreRow | undefined, typed: ScoreRow): ScoreRow {
  if (!saved || isBlankRow(saved)) return typed;
  const { raw, fullMarks, notSat } = typed.notSat || typed.raw.trim() ? typed : saved;
  const { deviation, confirmedDeviation } = typed.deviation.trim() ? typed : saved;
  const comment = [...new Set([saved.comment, typed.comment])].filter(Boolean).join('\n');
  return { raw, fullMarks, notSat, deviation, confirmedDeviation, grade: typed.grade || saved.grade, comment };
}

/** The saved result's form, with everything that was typed or scanned into a new one laid over it. */
export function continuedWith(library: Library, saved: ResultForm, typed: ResultForm): ResultForm {
  const scores = { ...saved.scores };
  for (const [id, row] of Object.entries(typed.scores)) if (!isBlankRow(row)) scores[id] = rowWith(scores[id], row);
  const sittingOf = (subjectId: string): string | undefined => library.subject.get(subjectId)?.data.category;
  const answered = typed.firstAnswered.map(sittingOf);
  const { deviation, confirmedDeviation } = typed.deviation.trim() ? typed : saved;
  return {
    ...saved,
    name: typed.name.trim() || saved.name,
    progress: typed.progress === 'official' ? typed.progress : saved.progress,
    source: typed.source === 'scan' ? typed.source : saved.source,
    provider: typed.provider.trim() || saved.provider,
    overallGrade: typed.overallGrade || saved.overallGrade,
    deviation,
    confirmedDeviation,
    firstAnswered: [...saved.firstAnswered.filter((id) => !answered.includes(sittingOf(id))), ...typed.firstAnswered],
    scores,
  };
}
