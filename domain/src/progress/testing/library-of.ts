import { paperById } from '../../catalog/papers';
import { derivedId, paperSubjectId, scoreId, weightTableId } from '../../records/ids';
import { EMPTY_LIBRARY, type Library, withRecords } from '../../records/library';
import type { DataOf, RecordOf, RecordType } from '../../records/record';
import type { ResultData, ScoreData } from '../../records/result';
import type { UniversityData } from '../../records/university';

type Records = RecordOf<RecordType>[];

export function record<T extends RecordType>(type: T, id: string, data: DataOf<T>): RecordOf<T> {
  return { type, id, updatedAt: '2026-04-01T00:00:00.000Z', deleted: false, data };
}

/** `key` is a catalog paper, or else the name of a typed subject out of 100. */
export function subject(key: string): RecordOf<'subject'> {
  const paper = paperById(key);
  return record('subject', paperSubjectId(key), {
    name: paper?.name.ja ?? key,
    category: paper?.category ?? 'other',
    fullMarks: paper?.fullMarks ?? 100,
    archived: false,
    paper: paper?.id,
  });
}

/** A multiple-choice mock unless `more` says otherwise, with its scores and their subjects. */
export function exam(
  date: string,
  scores: Record<string, number | Partial<ScoreData>>,
  more: Partial<ResultData> = {},
): Records {
  const data = { name: date, examType: 'choiceMock', date, progress: 'official', source: 'manual', ...more };
  const resultId = derivedId('result', date, data.name);
  return [
    record('result', resultId, data),
    ...Object.entries(scores).flatMap(([key, score]) => {
      const { id: subjectId, data: about } = subject(key);
      const marks = { raw: null, fullMarks: about.fullMarks, ...(typeof score === 'number' ? { raw: score } : score) };
      return [subject(key), record('score', scoreId(resultId, subjectId), { resultId, subjectId, ...marks })];
    }),
  ];
}

/** A university whose common-test table gives each subject the stated points. */
export function university(data: UniversityData, points: Record<string, number>): Records {
  const universityId = derivedId('university', data.name);
  const slots = Object.entries(points).map(([key, worth]) => ({ points: worth, options: [{ [subject(key).id]: 1 }] }));
  return [
    record('university', universityId, data),
    record('weightTable', weightTableId(universityId, 'commonTest'), { universityId, stage: 'commonTest', slots }),
  ];
}

export const libraryOf = (...groups: Records[]): Library => withRecords(EMPTY_LIBRARY, groups.flat());
