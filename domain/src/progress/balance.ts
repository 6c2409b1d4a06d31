import type { Library } from '../records/library';
import { allSubjects, type Result, type Subject } from '../records/select';
import { cohortOf, type Measure } from './analysis-filter';
import { difference, isOneSubject, subjectValue } from './series';

export interface BalanceRow {
  readonly subject: Subject;
  readonly value: number;
  readonly before: number | null;
  readonly change: number | null;
}

export interface Balance {
  readonly latest: Result;
  readonly previous?: Result;
  readonly rows: readonly BalanceRow[];
}

/**
 * The latest result against the last one before it that shares a subject. One-subject results are passed over while
 * there are others, and deviations are set only against the same provider's.
 */
export function subjectBalance(library: Library, newestFirst: readonly Result[], measure: Measure): Balance | null {
  const subjects = allSubjects(library);
  const isMeasured = (result: Result): boolean =>
    subjects.some((subject) => subjectValue(library, result, subject, measure) !== null);
  const isBroad = (result: Result): boolean => isMeasured(result) && !isOneSubject(library, result);
  const counts = newestFirst.some(isBroad) ? isBroad : isMeasured;

  const latest = newestFirst.find(counts);
  if (!latest) return null;
  const inLatest = subjects.filter((subject) => subjectValue(library, latest, subject, measure) !== null);
  const compares = (result: Result): boolean =>
    (measure === 'percent' || cohortOf(result) === cohortOf(latest)) &&
    inLatest.some((subject) => subjectValue(library, result, subject, measure) !== null);
  const previous = newestFirst.find((result) => result !== latest && counts(result) && compares(result));

  const rows = subjects.flatMap((subject): BalanceRow[] => {
    const value = subjectValue(library, latest, subject, measure);
    if (value === null) return [];
    const before = previous ? subjectValue(library, previous, subject, measure) : null;
    return [{ subject, value, before, change: before === null ? null : difference(value, before) }];
  });
  return { latest, previous, rows };
}
