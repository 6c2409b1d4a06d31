import type { Library } from '../../records/library';
import { memoizeByObject } from '../../records/memoize';
import { allResults, type Result, tableOf, type University } from '../../records/select';
import { percentOf, tidy } from '../exact';
import { type Sheet, sheetOf } from '../sheet';
import { converts, type Standing } from '../standing';
import { verdictOf } from '../verdict';

/** Raw points over full marks across the common-test papers scored, with 国語 counted once. Null with no scores. */
export const unweightedPercent = memoizeByObject(({ roster, marks, subjects }: Sheet): number | null => {
  const secondStage = new Set(subjects.filter((subject) => subject.data.secondStage).map((subject) => subject.id));
  const scored = roster.seats.filter(
    (seat) => marks[seat.index]?.state === 'scored' && !secondStage.has(seat.subjectId),
  );
  const parts = new Set(scored.flatMap((seat) => (seat.covers.length > 1 ? seat.covers : [])));
  const counted = scored.flatMap((seat) => (parts.has(seat.index) ? [] : (marks[seat.index] ?? [])));
  const sum = (key: 'raw' | 'fullMarks'): number => tidy(counted.reduce((total, mark) => total + (mark[key] ?? 0), 0));
  return counted.length > 0 ? percentOf(sum('raw'), sum('fullMarks')) : null;
});

/** Percentage points by which the table lifts or lowers this mix of scores. Null until the total is complete. */
export function favourOf({ score }: Standing, sheet: Sheet): number | null {
  const plain = unweightedPercent(sheet);
  return score?.complete && score.requirementMet && plain !== null ? tidy(score.percent - plain) : null;
}

const RECENT = 10;
const LOOK_BACK = 50;

const convertible = memoizeByObject((results: readonly Result[]) =>
  results.filter((result) => converts(result.data.examType)),
);

/** The results that go through common-test tables, newest first. */
export const convertibleResults = (library: Library): readonly Result[] => convertible(allResults(library));

/** How many of the last ten results with a settled total met the target. It is a record, and no probability. */
export function trackRecord(library: Library, university: University): { readonly met: number; readonly of: number } {
  const table = tableOf(library, university.id, 'commonTest')?.data;
  const record = { met: 0, of: 0 };
  for (const result of convertibleResults(library).slice(0, LOOK_BACK)) {
    const { margin, status } = verdictOf(table, sheetOf(library, result), university.data.targetScore);
    // With the order unrecorded, a miss by the lower paper may have been a hit.
    if (margin === null || (status === 'orderNeeded' && margin < 0)) continue;
    record.met += Number(margin >= 0);
    if (++record.of === RECENT) break;
  }
  return record;
}
