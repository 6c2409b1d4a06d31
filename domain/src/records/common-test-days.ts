import type { Library } from './library';
import { liveRecords } from './select';

const DAY_MS = 86_400_000;
/** Day 1, day 2, and the Monday on which schools have students mark their papers. */
const DAYS_ON = 3;

/** Whether one of the student's own countdowns says that they have just sat the common test. */
export function isCommonTestOn(library: Library, today: string): boolean {
  return liveRecords(library.countdownEvent).some(({ data: { kind, at } }) => {
    const daysSince = (Date.parse(today) - Date.parse(at.slice(0, 10))) / DAY_MS;
    return kind === 'commonTest' && daysSince >= 0 && daysSince < DAYS_ON;
  });
}
