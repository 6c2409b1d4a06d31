import type { Language } from '../catalog/papers';
import type { Library } from '../records/library';
import { memoizeByObject } from '../records/memoize';
import { allSubjects, type Subject } from '../records/select';
import { type SubjectGuide, subjectGuide } from './subject-guide';

const guides = memoizeByObject((subjects: readonly Subject[]) => subjectGuide(subjects));

export const guideOf = (library: Library): SubjectGuide => guides(allSubjects(library));

/** The student's own name for a subject or paper, or else the catalog's name for a paper that they do not take. */
export const subjectName = (library: Library, subjectId: string, language: Language): string =>
  guideOf(library).of(subjectId).name[language];
