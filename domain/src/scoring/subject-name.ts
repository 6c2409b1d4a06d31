import { type Language, paperOfSubjectId } from '../catalog/papers';
import type { Library } from '../records/library';
import { allSubjects, subjectsById } from '../records/select';
import { rosterOf } from './roster';

const UNKNOWN = { ja: '不明な科目', en: 'Unknown subject' } as const;

/** The student's own name for a subject or paper, or else the catalog's name for a paper that they do not take. */
export function subjectName(library: Library, subjectId: string, language: Language): string {
  const subjects = subjectsById(library);
  const ownId = rosterOf(allSubjects(library)).seatOf.get(subjectId)?.subjectId ?? subjectId;
  return (
    (subjects.get(subjectId) ?? subjects.get(ownId))?.data.name ??
    paperOfSubjectId(subjectId)?.name[language] ??
    library.subject.get(subjectId)?.data.name ??
    UNKNOWN[language]
  );
}
