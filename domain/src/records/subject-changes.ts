import { type Language, PAPERS, type Paper } from '../catalog/papers';
import { type Change, put, putPreference } from './change';
import { paperSubjectId } from './ids';
import type { Library } from './library';
import { allSubjects, type Subject } from './select';
import type { SubjectData } from './subject';
import { nameKey } from './typed-text';

/** The student's subject for a catalog paper, an active one before an archived one. */
export function subjectOfPaper(library: Library, paperId: string): Subject | undefined {
  const linked = allSubjects(library).filter((subject) => subject.data.paper === paperId);
  return linked.find((subject) => !subject.data.archived) ?? linked[0];
}

export interface NewSubject {
  readonly id: string;
  readonly data: SubjectData;
}

/** The subject that taking a paper gives. An archived one comes back, and a typed one of its name is linked. */
export function subjectForPaper(library: Library, paper: Paper, language: Language): NewSubject {
  const name = paper.name[language];
  const existing =
    subjectOfPaper(library, paper.id) ??
    allSubjects(library).find(({ data }) => !data.paper && !data.secondStage && nameKey(data.name) === nameKey(name));
  if (existing) return { id: existing.id, data: { ...existing.data, paper: paper.id, archived: false } };
  const data = { name, category: paper.category, fullMarks: paper.fullMarks, archived: false, paper: paper.id };
  return { id: paperSubjectId(paper.id), data };
}

/** Puts new subjects after the student's own, which would otherwise be sorted among them by name. */
export const listLast = (library: Library, ids: readonly string[]): Change =>
  putPreference('subjectOrder', [...new Set([...allSubjects(library).map((subject) => subject.id), ...ids])]);

/** Puts the subjects, and lists the new ones last in the student's order. */
export function addSubjects(library: Library, subjects: readonly NewSubject[]): Change[] {
  if (subjects.length === 0) return [];
  const ids = subjects.map(({ id }) => id);
  return [...subjects.map(({ id, data }) => put('subject', id, data)), listLast(library, ids)];
}

export function addPapers(library: Library, paperIds: readonly string[], language: Language): Change[] {
  const papers = PAPERS.filter((paper) => paperIds.includes(paper.id));
  return addSubjects(
    library,
    papers.map((paper) => subjectForPaper(library, paper, language)),
  );
}
