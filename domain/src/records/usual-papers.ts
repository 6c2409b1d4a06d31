import { paperById } from '../catalog/papers';
import type { Library } from './library';
import { activeSubjects, allResults, liveRecords, type Result, type Subject, scoresOf, tableNames } from './select';

/** The full marks last used for a subject in this type of exam, else the subject's own. */
export function usualFullMarks(library: Library, examType: string, subjectId: string): number {
  const own = library.subject.get(subjectId)?.data.fullMarks ?? 100;
  // The real test is always out of the subject's full marks, so editing the subject takes effect at once.
  if (examType === 'commonTest') return own;
  for (const result of allResults(library)) {
    const score = result.data.examType === examType && scoresOf(library, result.id).get(subjectId);
    if (score) return score.data.fullMarks;
  }
  return own;
}

/** The subjects that a new result of this type starts with, in the student's order. */
export function usualSubjects(library: Library, examType: string): readonly Subject[] {
  const active = activeSubjects(library);
  const firstStage = active.filter((subject) => !subject.data.secondStage);
  // These are scored against every university, so a paper left out of the last one must not go missing.
  if (examType === 'commonTest' || examType === 'choiceMock') {
    return firstStage.filter((subject) => isForCommonTest(library, subject));
  }

  const last = allResults(library).find((result) => result.data.examType === examType);
  // A past paper is a different subject each time.
  const repeated = last && examType !== 'pastPaper' ? active.filter((each) => wasIn(library, last, each)) : [];
  if (repeated.length > 0) return repeated;
  if (examType === 'pastPaper') return active;

  const secondStage = active.filter((subject) => subject.data.secondStage);
  return (examType === 'secondStage' || examType === 'writtenMock') && secondStage.length > 0
    ? secondStage
    : firstStage;
}

const wasIn = (library: Library, result: Result, subject: Subject): boolean =>
  scoresOf(library, result.id).has(subject.id);

/** A typed subject that has only ever been in school tests (論理国語, 数学Ⅲ) is a course, unless a table counts it. */
function isForCommonTest(library: Library, subject: Subject): boolean {
  if (paperById(subject.data.paper)) return true;
  if (liveRecords(library.weightTable).some((table) => tableNames(table, subject.id))) return true;
  const sat = allResults(library).filter((result) => wasIn(library, result, subject));
  return sat.length === 0 || sat.some((result) => result.data.examType !== 'schoolTest');
}
