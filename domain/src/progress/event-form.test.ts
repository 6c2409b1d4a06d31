import { afterEach, expect, test, vi } from 'vitest';
import { eventChanges, eventFormSchema, openEventForm, zonedTime } from './event-form';
import { libraryOf, record } from './testing/library-of';

afterEach(() => vi.unstubAllEnvs());

const event = record('countdownEvent', 'id', { title: '本番', at: '2027-01-16T09:30:15+09:00', kind: 'fromNewerApp' });
const library = libraryOf([event]);

test.each([
  ['Asia/Tokyo', '2027-01-16', '09:30', '2027-01-16T09:30:00+09:00'],
  ['America/New_York', '2027-01-16', '09:30', '2027-01-16T09:30:00-05:00'],
  ['America/New_York', '2027-07-16', '09:30', '2027-07-16T09:30:00-04:00'],
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T03:30:00-04:00'],
  ['Asia/Kathmandu', '2027-01-16', '00:00', '2027-01-16T00:00:00+05:45'],
])('in %s, %s %s is stored as %s', (zone, date, time, stored) => {
  vi.stubEnv('TZ', zone);
  expect(zonedTime(date, time)).toBe(stored);
});

test('renaming an event abroad keeps its instant, and a kind that this app does not know', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const opened = openEventForm(library, event, new Date(0));
  expect(opened).toMatchObject({ date: '2027-01-15', time: '16:30' });
  expect(eventChanges(library, 'id', opened, { ...opened, title: ' 共通テスト ' })).toEqual([
    { kind: 'put', type: 'countdownEvent', id: 'id', data: { ...event.data, title: '共通テスト' } },
  ]);
});

test('pinning is saved with the event', () => {
  const opened = openEventForm(library, event, new Date(0));
  expect(eventChanges(library, 'id', opened, { ...opened, pinned: true })[1]).toMatchObject({ data: { ids: ['id'] } });
});

test('a blank title, a date that does not exist and a blank time are each refused', () => {
  const { error } = eventFormSchema.safeParse({
    title: ' ',
    date: '2027-02-30',
    time: '',
    kind: 'mock',
    pinned: false,
  });
  expect(error?.issues.map(({ path }) => path[0])).toEqual(['title', 'date', 'time']);
});
