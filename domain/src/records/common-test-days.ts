import { daysBetween } from './calendar';
import type { Library } from './library';
import { allResults, liveRecords } from './select';

/** Day 1, day 2, and the Monday on which schools have students mark their papers. */
const DAYS_ON = 3;

/** Whether the student's own countdowns or results say that they have just sat the common test. */
export function isCommonTestOn(library: Library, today: string): boolean {
  const isOnSince = (date: string): boolean => date <= today && daysBetween(date, today) < DAYS_ON;
  return (
    liveRecords(library.countdownEvent).some(
      ({ data }) => data.kind === 'commonTest' && isOnSince(data.at.slice(0, 10)),
    ) || allResults(library).some(({ data }) => data.examType === 'commonTest' && isOnSince(data.date))
  );
}
