import type { Subject } from '../../records/select';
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

/** Two cells that give one thing different values are a problem, since taking either would be a guess. */
export function gatherValues(
  exam: SheetExam,
  subjectsByLabel: ReadonlyMap<string, Subject | undefined>,
  problems: CellProblem[],
): Gathered {
  const facts: Values = {};
  const papers = new Map<string, Gathered['papers'][number]>();

  for (const value of exam.values) {
    const { label, kind, cell, text } = value;
    let values = facts;
    if (label !== undefined) {
      const subject = subjectsByLabel.get(label);
      if (!subject) continue;
      values = papers.get(subject.id)?.values ?? {};
      if (!papers.has(subject.id)) papers.set(subject.id, { subject, values });
    }
    const earlier = values[kind];
    if (!earlier) values[kind] = value;
    else if (earlier.value !== value.value) {
      problems.push({ code: 'conflict', other: earlier.cell, cell, text, examName: exam.name, label });
    }
  }
  return { facts, papers: [...papers.values()] };
}
