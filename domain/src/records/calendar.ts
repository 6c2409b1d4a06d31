const two = (value: number): string => String(value).padStart(2, '0');

/** The day that it is at `moment` where the device is, as YYYY-MM-DD. */
export function calendarDate(moment: Date): string {
  return `${moment.getFullYear()}-${two(moment.getMonth() + 1)}-${two(moment.getDate())}`;
}

/** The device's wall clock at `moment`, as HH:MM. */
export function clockTime(moment: Date): string {
  return `${two(moment.getHours())}:${two(moment.getMinutes())}`;
}

const DAY_MS = 86_400_000;

/** Whole days from one YYYY-MM-DD to another, negative when `to` is the earlier. */
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;
