import type { Library } from '../records/library';
import { memoizeByObject } from '../records/memoize';
import type { ScoreData } from '../records/result';
import { allSubjects, type Result, type Subject, scoresOf } from '../records/select';
import { tidy } from './exact';
import { type Roster, rosterOf, type Seat, SITTINGS, type Sitting } from './roster';

export type SheetScore = Pick<ScoreData, 'subjectId' | 'raw' | 'fullMarks' | 'notSat'>;

export interface Mark {
  readonly subjectId: string;
  /** Blank is an active subject with no score yet. A paper that the student does not take is notTaken. */
  readonly state: 'scored' | 'blank' | 'notSat' | 'notTaken';
  readonly raw: number | null;
  readonly fullMarks: number;
  /** Set on a 国語 that has no score of its own and stands for its parts. */
  readonly parts?: readonly Mark[];
}

/** One result's scores, ready to go through any number of weight tables. */
export interface Sheet {
  readonly subjects: readonly Subject[];
  readonly scores: readonly SheetScore[];
  readonly firstAnswered: readonly string[];
  readonly roster: Roster;
  /** By seat. */
  readonly marks: readonly Mark[];
  /** The turns that may have come first in each sitting: none before it is scored, several until it is recorded. */
  readonly firstTurns: Readonly<Record<Sitting, readonly number[]>>;
}

const emptyMarks = memoizeByObject(({ seats }: Roster): readonly Mark[] =>
  seats.map(({ subjectId, active, fullMarks }) => ({
    subjectId,
    state: active ? 'blank' : 'notTaken',
    raw: null,
    fullMarks,
  })),
);

const wholes = memoizeByObject(({ seats }: Roster) => seats.filter((seat) => seat.covers.length > 1));

function fromParts(whole: Mark, parts: readonly Mark[]): Mark {
  if (whole.state === 'scored' || whole.state === 'notSat') return whole;
  if (parts.every((part) => part.state === 'scored')) {
    const raw = tidy(parts.reduce((sum, part) => sum + (part.raw ?? 0), 0));
    return { ...whole, state: 'scored', raw, fullMarks: parts.reduce((sum, part) => sum + part.fullMarks, 0), parts };
  }
  const onlyParts = whole.state === 'notTaken' && parts.every(({ state }) => state === 'scored' || state === 'blank');
  return onlyParts ? { ...whole, state: 'blank', parts } : whole;
}

/** `subjects` is `allSubjects(library)`, archived ones included. Each score must lie within its full marks. */
export function buildSheet(
  subjects: readonly Subject[],
  scores: Iterable<SheetScore>,
  firstAnswered?: readonly string[] | null,
): Sheet {
  const roster = rosterOf(subjects);
  const marks = emptyMarks(roster).slice();
  const given = [...scores];
  const firstTurns: Record<Sitting, number[]> = { social: [], science: [] };

  for (const { subjectId, raw, fullMarks, notSat } of given) {
    const seat = roster.seatOf.get(subjectId);
    const held = seat && marks[seat.index];
    if (!seat || !held) continue;
    const scored = raw !== null && !notSat;
    // Two subjects can be linked to one paper. The better score stands, whichever order they come in.
    if (held.raw !== null && (!scored || raw / fullMarks <= held.raw / held.fullMarks)) continue;
    if (scored) {
      marks[seat.index] = { subjectId, state: 'scored', raw, fullMarks };
      if (seat.sitting && !firstTurns[seat.sitting].includes(seat.turn)) firstTurns[seat.sitting].push(seat.turn);
    } else if (notSat) marks[seat.index] = { subjectId, state: 'notSat', raw: null, fullMarks };
  }

  for (const { index, covers } of wholes(roster)) {
    const parts = covers.map((part) => marks[part] as Mark);
    marks[index] = fromParts(marks[index] as Mark, parts);
  }

  for (const subjectId of firstAnswered ?? []) {
    const seat = roster.seatOf.get(subjectId);
    if (seat?.sitting && marks[seat.index]?.state !== 'notSat') firstTurns[seat.sitting] = [seat.turn];
  }

  return { subjects, scores: given, firstAnswered: firstAnswered ?? [], roster, marks, firstTurns };
}

const sheets = new WeakMap<Result, { readonly scores: object; readonly sheet: Sheet }>();

/** The same object until the result, its scores or the subjects change. */
export function sheetOf(library: Library, result: Result): Sheet {
  const subjects = allSubjects(library);
  const scores = scoresOf(library, result.id);
  const known = sheets.get(result);
  if (known?.scores === scores && known.sheet.subjects === subjects) return known.sheet;
  const data = Array.from(scores.values(), (score) => score.data);
  const sheet = buildSheet(subjects, data, result.data.firstAnswered);
  sheets.set(result, { scores, sheet });
  return sheet;
}

const blankSheets = memoizeByObject((subjects: readonly Subject[]) => buildSheet(subjects, []));

/** For a student with no result yet: it still gives each table's full total and unmet requirements. */
export const blankSheet = (library: Library): Sheet => blankSheets(allSubjects(library));

interface OrderQuestion {
  readonly sitting: Sitting;
  /** The subject ids of each paper sat; two 基礎 share an entry. Record an entry's first id in `firstAnswered`. */
  readonly papers: readonly (readonly string[])[];
  /** The position in `papers` of the one recorded as first, or null. */
  readonly first: number | null;
}

/** The sittings in which two papers were sat, where the editor asks which was answered first. */
export function orderQuestions({ roster, marks, firstTurns }: Sheet): readonly OrderQuestion[] {
  return SITTINGS.flatMap((sitting) => {
    const recorded = firstTurns[sitting].length === 1 ? firstTurns[sitting][0] : undefined;
    const isScored = (seat: Seat): boolean => marks[seat.index]?.state === 'scored';
    const seats = roster.seats.filter((seat) => seat.sitting === sitting);
    const turns = [...new Set(seats.filter((seat) => isScored(seat) || seat.turn === recorded).map((s) => s.turn))];
    const papers = turns.map((turn) => {
      const together = seats.filter((seat) => seat.turn === turn);
      const shown = [together.filter(isScored), together.filter((seat) => seat.active), together];
      return (shown.find((each) => each.length > 0) ?? []).map((seat) => (marks[seat.index] as Mark).subjectId);
    });
    return turns.length < 2
      ? []
      : [{ sitting, papers, first: recorded === undefined ? null : turns.indexOf(recorded) }];
  });
}
