import { type Change, put } from '@grade/domain/records/change';
import { scoreId } from '@grade/domain/records/ids';

/** A result with the same score in each subject. */
export function resultChanges(resultId: string, subjectIds: readonly string[], raw: number, name = '模試'): Change[] {
  return [
    put('result', resultId, {
      name,
      examType: 'choiceMock',
      date: '2026-11-03',
      progress: 'official',
      source: 'manual',
    }),
    ...subjectIds.map((subjectId) =>
      put('score', scoreId(resultId, subjectId), { resultId, subjectId, raw, fullMarks: 100 }),
    ),
  ];
}
