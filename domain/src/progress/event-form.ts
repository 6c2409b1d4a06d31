import * as z from 'zod/mini';
import { calendarDate, clockTime } from '../records/calendar';
import { type Change, put, putPreference } from '../records/change';
import { EVENT_TITLE_MAX } from '../records/countdown-event';
import { typedDate, typedField, typedText } from '../records/form-fields';
import type { Library } from '../records/library';
import type { CountdownEvent } from '../records/select';
import { pinnedEvent } from './countdown';

/** The date and time are those of the device's own clock. */
export const eventFormSchema = z.object({
  title: typedText(EVENT_TITLE_MAX, true),
  date: typedDate,
  time: typedField((typed) => (z.iso.time().safeParse(typed).success ? null : { code: 'notTime' })),
  kind: z.string(),
  pinned: z.boolean(),
});
export type EventForm = z.infer<typeof eventFormSchema>;

export function openEventForm(library: Library, event: CountdownEvent | undefined, now: Date): EventForm {
  if (!event) return { title: '', date: calendarDate(now), time: '09:00', kind: 'mock', pinned: false };
  const { title, at, kind } = event.data;
  const moment = new Date(at);
  const pinned = pinnedEvent(library)?.id === event.id;
  return { title, date: calendarDate(moment), time: clockTime(moment), kind, pinned };
}

/** The instant at which the device's clock reads so, written with the offset that holds on that day. */
export function zonedTime(date: string, time: string): string {
  const moment = new Date(`${date}T${time}`);
  const east = -Math.round(moment.getTimezoneOffset());
  const offset = new Date(Math.abs(east) * 60_000).toISOString().slice(11, 16);
  const wallClock = new Date(moment.getTime() + east * 60_000).toISOString().slice(0, 19);
  return `${wallClock}${east < 0 ? '-' : '+'}${offset}`;
}

/** Only what was typed over is written, so another device's edit survives, as does a time set in another zone. */
export function eventChanges(library: Library, id: string, opened: EventForm, typed: EventForm): Change[] {
  const stored = library.countdownEvent.get(id)?.data;
  const sameTime = typed.date === opened.date && typed.time === opened.time;
  const event = put('countdownEvent', id, {
    title: stored && typed.title === opened.title ? stored.title : typed.title.trim(),
    at: stored && sameTime ? stored.at : zonedTime(typed.date, typed.time),
    kind: stored && typed.kind === opened.kind ? stored.kind : typed.kind,
  });
  const pinChanges = typed.pinned !== opened.pinned && typed.pinned !== (pinnedEvent(library)?.id === id);
  return pinChanges ? [event, putPreference('pinnedEvent', typed.pinned ? [id] : [])] : [event];
}
