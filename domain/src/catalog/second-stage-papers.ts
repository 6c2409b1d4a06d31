import { derivedId } from '../records/ids';
import type { Category } from '../records/subject';
import type { Language } from './papers';

/** A usual part of a second stage. It becomes one of the student's subjects once a table gives it points. */
export interface SecondStagePaper {
  readonly subjectId: string;
  readonly category: Category;
  readonly name: Readonly<Record<Language, string>>;
}

const paper = (key: string, category: Category, ja: string, en: string): SecondStagePaper => ({
  subjectId: derivedId('subject', 'secondStage', key),
  category,
  name: { ja, en },
});

// The names differ from the common test's, because two subjects of one name are offered a merge.
export const SECOND_STAGE_PAPERS = {
  japanese: paper('japanese', 'japanese', '国語（二次）', 'Japanese (2nd stage)'),
  social: paper('social', 'social', '地歴（二次）', 'Social Studies (2nd stage)'),
  math: paper('math', 'math', '数学（二次）', 'Math (2nd stage)'),
  science: paper('science', 'science', '理科（二次）', 'Science (2nd stage)'),
  foreign: paper('foreign', 'foreign', '英語（二次）', 'English (2nd stage)'),
  essay: paper('essay', 'other', '小論文', 'Essay'),
  interview: paper('interview', 'other', '面接', 'Interview'),
  documents: paper('documents', 'other', '調査書', 'Documents'),
} as const;

export const secondStagePaperOf = (subjectId: string): SecondStagePaper | undefined =>
  Object.values(SECOND_STAGE_PAPERS).find((each) => each.subjectId === subjectId);
