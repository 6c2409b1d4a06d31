import { type Change, put, remove } from './change';
import { paperSubjectId, scoreId } from './ids';
import type { Library } from './library';
import type { ScoreData } from './result';
import { allSubjects, liveRecord, liveRecords, type Subject, scoresOf, tableNames } from './select';
import { nameKey } from './typed-text';

export interface Twins {
  readonly kept: Subject;
  readonly dropped: Subject;
}

/** Tables name a paper by its catalog id, so of two twins the one tied to the catalog is kept. */
const tie = ({ id, data }: Subject): number => (data.paper ? 1 + Number(id === paperSubjectId(data.paper)) : 0);

/** Pairs of subjects with one name, as two devices make when each adds it offline. */
export function twinSubjects(library: Library): Twins[] {
  const firsts = new Map<string, Subject>();
  const twins: Twins[] = [];
  for (const subject of [...allSubjects(library)].sort((a, b) => tie(b) - tie(a))) {
    const key = `${Boolean(subject.data.secondStage)} ${nameKey(subject.data.name)}`;
    const kept = firsts.get(key);
    if (!kept) firsts.set(key, subject);
    else if (!subject.data.paper || subject.data.paper === kept.data.paper) twins.push({ kept, dropped: subject });
  }
  return twins;
}

const content = ({ raw, fullMarks, notSat, deviation, grade, comment }: ScoreData): string =>
  JSON.stringify([raw, fullMarks, Boolean(notSat), deviation ?? null, grade || null, comment || null]);

/** The name of a result or university that tells the two apart, where merging would lose a score or change a total. */
export function mergeObstacle(library: Library, { kept, dropped }: Twins): string | undefined {
  const result = liveRecords(library.result).find(({ id }) => {
    const [a, b] = [kept, dropped].map((subject) => scoresOf(library, id).get(subject.id));
    return a && b && content(a.data) !== content(b.data);
  });
  const universities = liveRecords(library.weightTable)
    .filter((table) => tableNames(table, kept.id) && tableNames(table, dropped.id))
    .map((table) => liveRecord(library.university, table.data.universityId));
  return (result ?? universities.find(Boolean))?.data.name;
}

/** Moves everything that names the dropped twin to the kept one. Check `mergeObstacle` first. */
export function mergeSubjects(library: Library, { kept, dropped }: Twins): Change[] {
  const renamed = (id: string): string => (id === dropped.id ? kept.id : id);
  const rekeyed = (numbers: Record<string, number>): Record<string, number> =>
    Object.fromEntries(Object.entries(numbers).map(([id, value]) => [renamed(id), value]));
  const changes = [
    put('subject', kept.id, { ...kept.data, archived: kept.data.archived && dropped.data.archived }),
    remove('subject', dropped.id),
  ];

  for (const { id, data, deleted } of library.result.values()) {
    const scores = scoresOf(library, id);
    const score = scores.get(dropped.id);
    // A deleted result that holds both keeps both, in case it is restored.
    if (!score || (deleted && scores.has(kept.id))) continue;
    changes.push(put('score', scoreId(id, kept.id), { ...score.data, subjectId: kept.id }), remove('score', score.id));
    if (data.firstAnswered?.includes(dropped.id)) {
      changes.push(put('result', id, { ...data, firstAnswered: data.firstAnswered.map(renamed) }));
      if (deleted) changes.push(remove('result', id));
    }
  }
  for (const table of liveRecords(library.weightTable)) {
    if (!tableNames(table, dropped.id) || tableNames(table, kept.id)) continue;
    const slots = table.data.slots.map((slot) => ({ ...slot, options: slot.options.map(rekeyed) }));
    changes.push(put('weightTable', table.id, { ...table.data, slots }));
  }
  for (const { id, data } of liveRecords(library.plan)) {
    if (dropped.id in data.gains) changes.push(put('plan', id, { ...data, gains: rekeyed(data.gains) }));
  }
  for (const { id, data } of liveRecords(library.labelAlias)) {
    if (data.subjectId === dropped.id) changes.push(put('labelAlias', id, { ...data, subjectId: kept.id }));
  }
  return changes;
}
