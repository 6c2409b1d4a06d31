import type { Subject } from '../../records/select';
import { rosterOf, type Sitting } from '../../scoring/roster';
import type { CellProblem } from '../sheet/cell';
import type { SheetValue } from '../sheet/line-values';
import type { SheetExam } from '../sheet/read-sheet';
import type { ValueKind } from '../sheet/read-value';

export type Values = Partial<Record<ValueKind, SheetValue>>;

/** What a sheet says of one exam, once its labels have become subjects. */
export interface Gathered {
  readonly facts: Values;
  readonly papers: readonly { readonly subject: Subject; readonly values: Values }[];
}

/** Each mark of a second paper as its sitting's first, with the mark that it contradicts. */
function rivalFirsts(papers: Gathered['papers']): [SheetValue, SheetValue][] {
  const marked = papers.flatMap(({ subject, values: { first } }) => (first ? [{ subject, first }] : []));
  if (marked.length < 2) return [];
  const { seatOf } = rosterOf(marked.map(({ subject }) => subject));
  const firsts = new Map<Sitting, { turn: number; first: SheetValue }>();
  return marked.flatMap(({ subject, first }): [SheetValue, SheetValue][] => {
    const seat = seatOf.get(subject.id);
    if (!seat?.sitting) return [];
    const earlier = firsts.get(seat.sitting) ?? { turn: seat.turn, first };
    firsts.set(seat.sitting, earlier);
    return earlier.turn === seat.turn ? [] : [[first, earlier.first]];
  });
}

/** Two cells that give one thing different values are a problem, since taking either would be a guess. */
export function gatherValues(
  exam: SheetExam,
  subjectsByLabel: ReadonlyMap<string, Subject | undefined>,
  problems: CellProblem[],
): Gathered {
  const facts: Values = {};
  const papers = new Map<string, Gathered['papers'][number]>();
  const conflict = ({ cell, text, label }: SheetValue, earlier: SheetValue): number =>
    problems.push({ code: 'conflict', other: earlier.cell, cell, text, examName: exam.name, label });

  for (const value of exam.values) {
    const { label, kind } = value;
    let values = facts;
    if (label !== undefined) {
      const subject = subjectsByLabel.get(label);
      if (!subject) continue;
      values = papers.get(subject.id)?.values ?? {};
      if (!papers.has(subject.id)) papers.set(subject.id, { subject, values });
    }
    const earlier = values[kind];
    if (!earlier) values[kind] = value;
    else if (earlier.value !== value.value) conflict(value, earlier);
  }
  for (const [value, earlier] of rivalFirsts([...papers.values()])) conflict(value, earlier);
  return { facts, papers: [...papers.values()] };
}
