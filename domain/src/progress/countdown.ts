import { NATIONAL_DATES, type NationalDate } from '../catalog/dates';
import type { Library, Shelf } from '../records/library';
import { memoizeByObject } from '../records/memoize';
import { type CountdownEvent, liveRecord, liveRecords, preferredIds } from '../records/select';

export interface TimeLeft {
  readonly days: number;
  readonly hours: number;
  readonly minutes: number;
  readonly seconds: number;
}

export interface HomeCountdown {
  readonly event: CountdownEvent;
  /** What comes next, when `event` is pinned and finished. */
  readonly next?: CountdownEvent;
}

const instantOf = memoizeByObject((event: CountdownEvent) => Date.parse(event.data.at));

/** Rounded up, so that 0 is never shown early. */
export function secondsUntil(event: CountdownEvent, nowMs: number): number {
  return Math.max(0, Math.ceil((instantOf(event) - nowMs) / 1000));
}

const DAY_MS = 86_400_000;
const DAY_STARTS = new Map(NATIONAL_DATES.filter(({ at }) => at.includes('T00:00')).map(({ id, at }) => [id, at]));

/** A national date that still has no hour of its own, and so lasts its whole day. */
export const isWholeDay = (id: string, at: string): boolean => DAY_STARTS.get(id) === at;

/** The last day to apply must not read as finished on its own morning. */
export const isOver = (event: CountdownEvent, nowMs: number): boolean =>
  nowMs >= instantOf(event) + (isWholeDay(event.id, event.data.at) ? DAY_MS : 0);

export function timeLeft(seconds: number): TimeLeft {
  return {
    days: Math.floor(seconds / 86_400),
    hours: Math.floor(seconds / 3600) % 24,
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
}

const soonestFirst = memoizeByObject((shelf: Shelf<'countdownEvent'>): readonly CountdownEvent[] =>
  liveRecords(shelf).sort((a, b) => instantOf(a) - instantOf(b) || (a.id < b.id ? -1 : 1)),
);

/** Live events in the order of their instants, whichever time zone each was written in. */
export const allEvents = (library: Library): readonly CountdownEvent[] => soonestFirst(library.countdownEvent);

export const pinnedEvent = (library: Library): CountdownEvent | undefined =>
  liveRecord(library.countdownEvent, preferredIds(library, 'pinnedEvent')[0]);

/** The pinned event, else the nearest, else the one that finished last. Null when there is no event. */
export function homeCountdown(
  events: readonly CountdownEvent[],
  pinned: CountdownEvent | undefined,
  nowMs: number,
): HomeCountdown | null {
  const nearest = events.find((event) => !isOver(event, nowMs));
  if (pinned) return isOver(pinned, nowMs) ? { event: pinned, next: nearest } : { event: pinned };
  const event = nearest ?? events.at(-1);
  return event ? { event } : null;
}

const dayInJapan = (instant: number): number => Math.floor((instant / 3_600_000 + 9) / 24);

/** The national dates that are still ahead and not among the events, whether added here or typed by hand. */
export function nationalDatesToOffer(events: readonly CountdownEvent[], nowMs: number): NationalDate[] {
  return NATIONAL_DATES.filter(({ id, at, kind }) => {
    const instant = Date.parse(at);
    const isSame = (event: CountdownEvent): boolean =>
      event.id === id || (event.data.kind === kind && dayInJapan(instantOf(event)) === dayInJapan(instant));
    return instant > nowMs && !events.some(isSame);
  });
}
