import { type Language, PAPERS, type Paper, paperOfSubjectId } from '../catalog/papers';
import { secondStagePaperOf } from '../catalog/second-stage-papers';
import { known } from '../records/fields';
import type { Subject } from '../records/select';
import { CATEGORIES, type Category, type SubjectData } from '../records/subject';
import { rosterOf } from './roster';

/** A subject that a table names and the student does not have yet. Saving the table creates it. */
export interface NewSubject {
  readonly id: string;
  readonly data: SubjectData;
}

export interface SubjectFacts {
  /** The id that every id of one paper shares: the catalog's, where there is one. */
  readonly key: string;
  /** The student's id for it, or else `key`. */
  readonly ownId: string;
  readonly name: Readonly<Record<Language, string>>;
  readonly category: Category;
  readonly fullMarks: number;
  readonly paper: Paper | undefined;
  readonly secondStage: boolean;
  readonly taken: boolean;
  readonly archived: boolean;
}

/** Answers for any id that a table can hold: the student's subjects, the catalog's papers and new subjects. */
export interface SubjectGuide {
  /** The student's active subjects in their order, then the new ones. */
  readonly offered: readonly SubjectFacts[];
  of(subjectId: string): SubjectFacts;
}

const UNKNOWN = { ja: '不明な科目', en: 'Unknown subject' } as const;
const CATALOG_IDS = rosterOf([]).seats.map((seat) => seat.subjectId);

export function subjectGuide(subjects: readonly Subject[], added: readonly NewSubject[] = []): SubjectGuide {
  const { seatOf } = rosterOf(subjects);
  const dataOf = new Map([...added, ...subjects].map(({ id, data }) => [id, data]));

  const of = (id: string): SubjectFacts => {
    const seat = seatOf.get(id);
    const ownId = seat?.subjectId ?? id;
    const data = dataOf.get(ownId);
    const paper = seat ? PAPERS[seat.index] : paperOfSubjectId(id);
    const listed = paper ?? secondStagePaperOf(id);
    return {
      key: CATALOG_IDS[seat?.index ?? -1] ?? id,
      ownId,
      name: data ? { ja: data.name, en: data.name } : (listed?.name ?? UNKNOWN),
      category: listed?.category ?? known(CATEGORIES, data?.category ?? 'other'),
      fullMarks: paper?.fullMarks ?? data?.fullMarks ?? 100,
      paper,
      secondStage: Boolean(data?.secondStage ?? secondStagePaperOf(id)),
      taken: seat?.active ?? false,
      archived: data?.archived ?? false,
    };
  };

  const offered = [...subjects.filter((subject) => !subject.data.archived), ...added].map(({ id }) => of(id));
  return { offered: [...new Map(offered.map((facts) => [facts.key, facts])).values()], of };
}
