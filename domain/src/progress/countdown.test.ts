import { expect, test } from 'vitest';
import { NATIONAL_DATES } from '../catalog/dates';
import { dataProblem } from '../records/record';
import { allEvents, homeCountdown, isOver, nationalDatesToOffer, secondsUntil, timeLeft } from './countdown';
import { libraryOf, record } from './testing/library-of';

const event = (title: string, at: string, kind = 'other') => record('countdownEvent', title, { title, at, kind });
const mock = event('mock', '2026-12-01T09:00:00+09:00');
const test1 = event('test', '2027-01-16T09:30:00+09:00');
const at = Date.parse;

test('counts to the instant, and is finished exactly then', () => {
  expect(timeLeft(secondsUntil(test1, at('2027-01-13T21:25:55Z')))).toEqual({
    days: 2,
    hours: 3,
    minutes: 4,
    seconds: 5,
  });
  expect(secondsUntil(test1, at('2027-01-16T00:29:59.999Z'))).toBe(1);
  expect(secondsUntil(test1, at('2027-01-15T19:30:00-05:00'))).toBe(0);
  expect(secondsUntil(test1, at('2030-01-01'))).toBe(0);
});

test('events are ordered by instant and not by their text', () => {
  const abroad = event('abroad', '2027-01-15T23:00:00-08:00');
  expect(allEvents(libraryOf([abroad, test1, { ...mock, deleted: true }]))).toEqual([test1, abroad]);
});

test('Home shows the pinned event, else the nearest', () => {
  const events = [mock, test1];
  expect(homeCountdown(events, undefined, at('2026-11-01'))).toEqual({ event: mock });
  expect(homeCountdown(events, test1, at('2026-11-01'))).toEqual({ event: test1 });
  expect(homeCountdown(events, undefined, at('2026-12-02'))).toEqual({ event: test1 });
  expect(homeCountdown(events, mock, at('2026-12-02'))).toEqual({ event: mock, next: test1 });
  expect(homeCountdown(events, undefined, at('2027-02-01'))).toEqual({ event: test1 });
  expect(homeCountdown([], undefined, 0)).toBeNull();
});

test('national dates that are past or already there are not offered', () => {
  const offered = (now: string, ...events: (typeof mock)[]) =>
    nationalDatesToOffer(events, at(now)).map((date) => date.at.slice(5, 10));
  expect(offered('2026-04-01')).toEqual(['01-16', '01-17', '01-23', '01-25', '02-03', '02-25', '03-12']);
  expect(offered('2027-01-26')).toEqual(['02-03', '02-25', '03-12']);
  expect(offered('2027-01-26', { ...mock, id: NATIONAL_DATES.at(-1)!.id })).toEqual(['02-03', '02-25']);
  expect(offered('2026-04-01', event('本番', '2027-01-15T23:00:00Z', 'commonTest'))).not.toContain('01-16');
  expect(offered('2027-04-01')).toEqual([]);
});

test('every national date is a valid event with its own id', () => {
  for (const { title, at, kind } of NATIONAL_DATES) {
    expect(dataProblem('countdownEvent', { title: title.en, at, kind })).toBeNull();
  }
  expect(new Set(NATIONAL_DATES.map(({ id }) => id)).size).toBe(NATIONAL_DATES.length);
});

test('a national date with no hour lasts its whole day, until the student gives it a time', () => {
  const { id, at: midnight } = NATIONAL_DATES.find(({ kind }) => kind === 'applicationDeadline')!;
  const lastDay = { ...event('last day', midnight), id };
  const firstRound = event('first round', '2027-02-25T09:00:00+09:00');
  const evening = at('2027-02-03T23:59:59+09:00');
  expect(homeCountdown([lastDay, firstRound], undefined, evening)).toEqual({ event: lastDay });
  expect(isOver(lastDay, evening + 1000)).toBe(true);
  expect(isOver({ ...event('timed', '2027-02-03T17:00:00+09:00'), id }, evening)).toBe(true);
  expect(isOver(event('typed', midnight), evening)).toBe(true);
});
