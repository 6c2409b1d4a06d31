import { PAPERS, type Paper, paperById, paperOfSubjectId } from '../catalog/papers';
import { paperSubjectId } from '../records/ids';
import { memoizeByObject } from '../records/memoize';
import type { Subject } from '../records/select';

/** The two sittings of the common test that have an answer order. */
export const SITTINGS = ['social', 'science'] as const;
export type Sitting = (typeof SITTINGS)[number];

/** One paper that can hold a score: a catalog paper, or a subject that is linked to none. */
export interface Seat {
  readonly index: number;
  /** The student's subject for the paper, or else the catalog's id. */
  readonly subjectId: string;
  readonly active: boolean;
  readonly fullMarks: number;
  readonly sitting: Sitting | undefined;
  /** Equal for papers answered in one turn: all 基礎 papers together are one science paper. */
  readonly turn: number;
  /** The seats that counting this one uses up: itself, or its parts. */
  readonly covers: readonly number[];
}

/** Numbers the catalog and one student's subjects, so that scoring runs on arrays and not on ids. */
export interface Roster {
  readonly seats: readonly Seat[];
  /** By the student's subject ids and by the catalog's ids. */
  readonly seatOf: ReadonlyMap<string, Seat>;
}

export const isBasicScience = (paper: Paper): boolean => paper.id.startsWith('basic');

/** The common-test paper that a subject is, whether it was picked from the catalog or typed and linked. */
function paperOfSubject(subject: Subject): Paper | undefined {
  return subject.data.secondStage ? undefined : (paperById(subject.data.paper) ?? paperOfSubjectId(subject.id));
}

const sittingOf = (category: string): Sitting | undefined => SITTINGS.find((each) => each === category);

const CATALOG_SEATS: readonly Seat[] = PAPERS.map((paper, index) => {
  const parts = PAPERS.flatMap((each, position) => (each.partOf === paper.id ? [position] : []));
  return {
    index,
    subjectId: paperSubjectId(paper.id),
    active: false,
    fullMarks: paper.fullMarks,
    sitting: sittingOf(paper.category),
    turn: isBasicScience(paper) ? PAPERS.findIndex(isBasicScience) : index,
    covers: parts.length > 0 ? parts : [index],
  };
});

export const rosterOf = memoizeByObject((subjects: readonly Subject[]): Roster => {
  const seats = [...CATALOG_SEATS];
  const indexOf = new Map(seats.map((seat) => [seat.subjectId, seat.index]));

  for (const subject of subjects) {
    const { archived, fullMarks, category, secondStage } = subject.data;
    const paper = paperOfSubject(subject);
    const index = paper ? PAPERS.indexOf(paper) : seats.length;
    const sitting = secondStage ? undefined : sittingOf(category);
    const seat = seats[index] ?? { index, active: false, sitting, turn: index, covers: [index] };
    if (!seat.active) seats[index] = { ...seat, subjectId: subject.id, active: !archived, fullMarks };
    indexOf.set(subject.id, index);
  }

  return { seats, seatOf: new Map([...indexOf].map(([id, index]) => [id, seats[index] as Seat])) };
});
