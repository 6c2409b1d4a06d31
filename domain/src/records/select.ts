import { preferenceId } from './ids';
import type { Library, Shelf } from './library';
import { memoizeByObject, memoizeLast } from './memoize';
import type { PreferenceKey } from './preference';
import type { RecordOf, RecordType } from './record';
import type { Stage } from './university';

// Every selector returns the same object until its records change, so each is safe to pass to `useLibrary`.

export type Subject = RecordOf<'subject'>;
export type Result = RecordOf<'result'>;
export type Score = RecordOf<'score'>;
export type University = RecordOf<'university'>;
export type WeightTable = RecordOf<'weightTable'>;
export type CountdownEvent = RecordOf<'countdownEvent'>;

const NO_IDS: readonly string[] = [];
const NO_SCORES: ReadonlyMap<string, Score> = new Map();

export function liveRecords<T extends RecordType>(shelf: Shelf<T>): RecordOf<T>[] {
  return [...shelf.values()].filter((record) => !record.deleted);
}

export function liveRecord<T extends RecordType>(shelf: Shelf<T>, id: string | undefined): RecordOf<T> | undefined {
  const record = id === undefined ? undefined : shelf.get(id);
  return record?.deleted ? undefined : record;
}

const PREFERENCE_IDS: Record<PreferenceKey, string> = {
  subjectOrder: preferenceId('subjectOrder'),
  universityOrder: preferenceId('universityOrder'),
  pinnedEvent: preferenceId('pinnedEvent'),
};

export function preferredIds(library: Library, key: PreferenceKey): readonly string[] {
  return liveRecord(library.preference, PREFERENCE_IDS[key])?.data.ids ?? NO_IDS;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** Listed records first. The rest follow by name, which every device agrees on. */
function inOrder<R extends Subject | University>(records: R[], order: readonly string[]): readonly R[] {
  const positions = new Map(order.map((id, position) => [id, position]));
  const position = (record: R): number => positions.get(record.id) ?? order.length;
  return records.sort(
    (a, b) => position(a) - position(b) || compareText(a.data.name, b.data.name) || compareText(a.id, b.id),
  );
}

const newestFirst = memoizeByObject((shelf: Shelf<'result'>): readonly Result[] =>
  liveRecords(shelf).sort(
    (a, b) => compareText(b.data.date, a.data.date) || compareText(b.data.name, a.data.name) || compareText(a.id, b.id),
  ),
);

/** Live results, newest first. */
export const allResults = (library: Library): readonly Result[] => newestFirst(library.result);

const bySubject = memoizeByObject(
  (shelf: Shelf<'score'>): ReadonlyMap<string, Score> =>
    new Map(liveRecords(shelf).map((score) => [score.data.subjectId, score])),
);

/** A result's live scores by subject id. */
export function scoresOf(library: Library, resultId: string): ReadonlyMap<string, Score> {
  const shelf = library.scoresByResult.get(resultId);
  return shelf ? bySubject(shelf) : NO_SCORES;
}

const orderedUniversities = memoizeLast((shelf: Shelf<'university'>, order: readonly string[]) =>
  inOrder(liveRecords(shelf), order),
);

/** Live universities, first choice first. Priority is the position plus one. */
export const allUniversities = (library: Library): readonly University[] =>
  orderedUniversities(library.university, preferredIds(library, 'universityOrder'));

const tablesByOwner = memoizeByObject(
  (shelf: Shelf<'weightTable'>): ReadonlyMap<string, WeightTable> =>
    new Map(liveRecords(shelf).map((table) => [`${table.data.universityId} ${table.data.stage}`, table])),
);

export function tableOf(library: Library, universityId: string, stage: Stage): WeightTable | undefined {
  return tablesByOwner(library.weightTable).get(`${universityId} ${stage}`);
}

/** Whether a live result holds a score for the subject. */
function hasScores(library: Library, subjectId: string): boolean {
  return allResults(library).some((result) => scoresOf(library, result.id).has(subjectId));
}

export const tableNames = ({ data }: WeightTable, subjectId: string): boolean =>
  data.slots.some((slot) => slot.options.some((option) => subjectId in option));

/** A subject that a live score or table uses can only be archived. */
export function isSubjectUsed(library: Library, subjectId: string): boolean {
  return (
    liveRecords(library.weightTable).some(
      (table) => liveRecord(library.university, table.data.universityId) && tableNames(table, subjectId),
    ) || hasScores(library, subjectId)
  );
}

const deletedSubjects = memoizeByObject((shelf: Shelf<'subject'>) => [...shelf.values()].filter((s) => s.deleted));

const deletedButUsed = memoizeByObject((library: Library): string =>
  deletedSubjects(library.subject)
    .filter((subject) => isSubjectUsed(library, subject.id))
    .map((subject) => subject.id)
    .join(),
);

const orderedSubjects = memoizeLast((shelf: Shelf<'subject'>, order: readonly string[], stillUsed: string) =>
  inOrder(
    [...shelf.values()]
      .filter((subject) => !subject.deleted || stillUsed.includes(subject.id))
      .map((subject) =>
        subject.deleted ? { ...subject, deleted: false, data: { ...subject.data, archived: true } } : subject,
      ),
    order,
  ),
);

/** Active and archived subjects in the student's order. One deleted elsewhere but used here reads as archived. */
export const allSubjects = (library: Library): readonly Subject[] =>
  orderedSubjects(library.subject, preferredIds(library, 'subjectOrder'), deletedButUsed(library));

const unarchived = memoizeByObject((subjects: readonly Subject[]): readonly Subject[] =>
  subjects.filter((subject) => !subject.data.archived),
);

export const activeSubjects = (library: Library): readonly Subject[] => unarchived(allSubjects(library));

const indexed = memoizeByObject(
  (subjects: readonly Subject[]): ReadonlyMap<string, Subject> => new Map(subjects.map((each) => [each.id, each])),
);

export const subjectsById = (library: Library): ReadonlyMap<string, Subject> => indexed(allSubjects(library));
