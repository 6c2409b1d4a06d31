import { paperById } from '../../catalog/papers';
import type { Tables } from '../../catalog/presets';
import { record, subject } from '../../progress/testing/library-of';
import type { Change } from '../../records/change';
import { derivedId, paperSubjectId, weightTableId } from '../../records/ids';
import { type Library, withRecords } from '../../records/library';
import { dataProblem } from '../../records/record';
import type { Slot, UniversityData } from '../../records/university';
import { scoreTable, type TableScore } from '../score-table';
import { buildSheet, type Sheet } from '../sheet';
import type { TableRules } from '../table-rules';

export const id = paperSubjectId;

/** A student who takes exactly these papers. Null is blank. */
export function sheetWith(marks: Record<string, number | null | 'notSat'>, first: string[] = []): Sheet {
  const scores = Object.entries(marks).map(([paper, raw]) => ({
    subjectId: id(paper),
    raw: raw === 'notSat' ? null : raw,
    notSat: raw === 'notSat',
    fullMarks: paperById(paper)?.fullMarks ?? 100,
  }));
  return buildSheet(Object.keys(marks).map(subject), scores, first.map(id));
}

/** A slot that takes any one of these papers. */
export const anyOf = (points: number, ...papers: string[]): Slot => ({
  points,
  options: papers.map((paper) => ({ [id(paper)]: 1 })),
});

export function scored(table: TableRules, sheet: Sheet): TableScore {
  const score = scoreTable(table, sheet);
  if (typeof score === 'string') throw new Error(score);
  return score;
}

export function universityWith(data: Partial<UniversityData>, tables: Tables) {
  const universityId = derivedId('university', data.name ?? 'A');
  return [
    record('university', universityId, { name: 'A', targetScore: null, ...data }),
    ...Object.entries(tables).map(([stage, table]) =>
      record('weightTable', weightTableId(universityId, stage), { ...table, universityId, stage }),
    ),
  ];
}

/** Applies a write as the store would: through JSON, and refusing data that breaks its schema. */
export function written(library: Library, changes: readonly Change[]): Library {
  const records = changes.map((change) => {
    const shelves = change.type === 'score' ? [...library.scoresByResult.values()] : [library[change.type]];
    const stored = shelves.map((shelf) => shelf.get(change.id)).find(Boolean);
    const data = change.kind === 'put' ? JSON.parse(JSON.stringify(change.data)) : stored?.data;
    const problem = dataProblem(change.type, data);
    if (problem) throw new Error(problem);
    return { type: change.type, id: change.id, updatedAt: '', deleted: change.kind === 'remove', data };
  });
  return withRecords(library, records);
}

export const SCIENCE_STUDENT = {
  japanese: 150,
  geography: 71,
  math1A: 80,
  math2BC: 66,
  physics: 88,
  chemistry: 74,
  reading: 85,
  listening: 70,
  information: 79,
};
