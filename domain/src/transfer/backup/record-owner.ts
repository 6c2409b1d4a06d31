import type { Library } from '../../records/library';
import type { AnyRecord, RecordOf } from '../../records/record';

interface Owner {
  readonly type: 'result' | 'university';
  readonly id: string;
}

/** The records that this one is a part of, the closest first. */
export function ownersOf(record: AnyRecord): readonly Owner[] {
  switch (record.type) {
    case 'score':
      return [{ type: 'result', id: (record as RecordOf<'score'>).data.resultId }];
    case 'weightTable':
      return [{ type: 'university', id: (record as RecordOf<'weightTable'>).data.universityId }];
    case 'plan': {
      const { universityId, baseResultId } = (record as RecordOf<'plan'>).data;
      return [
        { type: 'university', id: universityId },
        { type: 'result', id: baseResultId },
      ];
    }
    default:
      return [];
  }
}

/** Children count only under a live parent. */
export function countsIn(library: Library, record: AnyRecord): boolean {
  return !record.deleted && ownersOf(record).every(({ type, id }) => library[type].get(id)?.deleted === false);
}
