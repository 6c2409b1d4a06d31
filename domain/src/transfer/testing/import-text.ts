import type { Change } from '../../records/change';
import { EMPTY_LIBRARY, type Library, withRecords } from '../../records/library';
import { type AnyRecord, dataProblem } from '../../records/record';
import { allResults, allSubjects, scoresOf } from '../../records/select';
import { importChanges } from '../import/import-changes';
import { ownVocabulary } from '../import/match-subjects';
import { type ImportChoices, planImport } from '../import/plan-import';
import { findTables } from '../sheet/find-tables';
import { gridOfFile, gridOfText } from '../sheet/read-grid';
import { readSheet, type SheetContext } from '../sheet/read-sheet';

type Options = ImportChoices & Pick<SheetContext, 'answers' | 'corrections'> & { library?: Library };

export function recordsOf(changes: readonly Change[]): AnyRecord[] {
  return changes.map((change) => {
    if (change.kind !== 'put') throw new Error('A transfer never removes a record');
    const { type, id, data } = change;
    const problem = dataProblem(type, data);
    if (problem) throw new Error(`Invalid ${type}: ${problem}`);
    return { type, id, data, updatedAt: '2027-01-06T00:00:00.000Z', deleted: false };
  });
}

/** Runs a sheet through every step of an import. `library` is unchanged when the plan is not ready. */
export function importText(
  source: string | Uint8Array,
  { library = EMPTY_LIBRARY, answers, corrections, ...choices }: Options = {},
) {
  const words = ownVocabulary(library);
  const layout = findTables(typeof source === 'string' ? gridOfText(source) : gridOfFile(source), words);
  const sheet = readSheet(layout, { words, today: '2027-01-06', answers, corrections });
  const plan = planImport(sheet, library, choices);
  const changes = plan.ready ? importChanges(plan, library, choices) : [];
  return { sheet, plan, changes, library: withRecords(library, recordsOf(changes)) };
}

/** One line for each result, oldest first: `2026-05-03 全統 [choiceMock] 国語 150/200 d61.2 B`. */
export function summary(library: Library): string[] {
  const words = (...parts: unknown[]) => parts.filter((part) => part || part === 0).join(' ');
  const deviation = (value: unknown) => typeof value === 'number' && `d${value}`;
  return [...allResults(library)].reverse().map(({ id, data }) => {
    const scores = allSubjects(library).flatMap((subject) => {
      const score = scoresOf(library, id).get(subject.id)?.data;
      if (!score) return [];
      const marks = `${score.notSat ? '欠' : (score.raw ?? '')}/${score.fullMarks}`;
      const first = data.firstAnswered?.includes(subject.id) && 'first';
      return words(subject.data.name, marks, deviation(score.deviation), score.grade, first, score.comment);
    });
    return words(
      data.date,
      data.name,
      `[${words(data.examType, data.provider, deviation(data.overallDeviation), data.overallGrade)}]`,
      scores.join(', '),
    );
  });
}
