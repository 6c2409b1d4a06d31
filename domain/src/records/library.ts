import { type AnyRecord, isKnownType, RECORD_TYPES, type RecordOf, type RecordType } from './record';

export type Shelf<T extends RecordType> = ReadonlyMap<string, RecordOf<T>>;

/**
 * One student's records at one moment, deleted ones included. A shelf keeps its identity until one of its records
 * changes, which is what lets selectors and screens skip work.
 */
export type Library = { readonly [T in Exclude<RecordType, 'score'>]: Shelf<T> } & {
  /** Scores by result id and then by their own id: a save copies one result's scores, not all of them. */
  readonly scoresByResult: ReadonlyMap<string, Shelf<'score'>>;
};

export const EMPTY_LIBRARY = Object.fromEntries(
  RECORD_TYPES.map((type) => [type === 'score' ? 'scoresByResult' : type, new Map()]),
) as unknown as Library;

/** Takes records that have already passed their schema. Those of unknown types are left out. */
export function withRecords(library: Library, records: Iterable<AnyRecord>): Library {
  const shelves = new Map<string, Map<string, AnyRecord>>();
  const scoreShelves = new Map<string, Map<string, AnyRecord>>();

  for (const record of records) {
    if (!isKnownType(record.type)) continue;
    if (record.type === 'score') {
      const { resultId } = (record as RecordOf<'score'>).data;
      copyOnce(scoreShelves, resultId, library.scoresByResult.get(resultId)).set(record.id, record);
    } else {
      copyOnce(shelves, record.type, library[record.type]).set(record.id, record);
    }
  }

  if (shelves.size === 0 && scoreShelves.size === 0) return library;
  const scoresByResult = new Map<string, ReadonlyMap<string, AnyRecord>>(
    scoreShelves.size ? library.scoresByResult : [],
  );
  for (const [resultId, shelf] of scoreShelves) scoresByResult.set(resultId, shelf);
  return { ...library, ...Object.fromEntries(shelves), ...(scoreShelves.size > 0 && { scoresByResult }) } as Library;
}

function copyOnce(
  copies: Map<string, Map<string, AnyRecord>>,
  key: string,
  original: ReadonlyMap<string, AnyRecord> | undefined,
): Map<string, AnyRecord> {
  let copy = copies.get(key);
  if (!copy) {
    copy = new Map(original);
    copies.set(key, copy);
  }
  return copy;
}
