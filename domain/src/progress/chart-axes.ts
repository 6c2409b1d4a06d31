import { type ScaleLinear, scaleLinear } from 'd3-scale';

const DAY_MS = 86_400_000;

/** Calendar dates are placed as UTC days, so that no time zone moves a point. */
export const dayOf = (date: string): number => Date.parse(date) / DAY_MS;
const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

export interface ValueRange {
  /** The axis covers at least this much, so that a wobble of one point does not look like a cliff. */
  readonly leastSpan: number;
  /** The highest value possible. The axis stops there, as it does at 0. */
  readonly ceiling: number;
}

export interface ValueAxis {
  readonly scale: ScaleLinear<number, number>;
  readonly ticks: readonly { readonly y: number; readonly value: number }[];
}

export function valueAxis(low: number, high: number, range: ValueRange, top: number, bottom: number): ValueAxis {
  const room = Math.max((range.leastSpan - (high - low)) / 2, (high - low) * 0.08);
  const [from = low, to = high] = scaleLinear([low - room, high + room], [0, 1])
    .nice(5)
    .domain();
  const scale = scaleLinear([Math.max(0, from), Math.min(Math.max(range.ceiling, high), to)], [bottom, top]);
  return { scale, ticks: scale.ticks(5).map((value) => ({ y: scale(value), value })) };
}

export type DateUnit = 'day' | 'month' | 'year';

export interface DateAxis {
  readonly scale: ScaleLinear<number, number>;
  readonly unit: DateUnit;
  readonly ticks: readonly { readonly x: number; readonly date: string }[];
}

const TICK_ROOM = 44;
const LONGEST_IN_DAYS = 70;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 600, 2400, 12_000, 60_000];

function monthStarts(first: number, last: number, most: number): { days: number[]; unit: DateUnit } {
  const monthOf = (day: number): number => Number(dateOf(day).slice(0, 4)) * 12 + Number(dateOf(day).slice(5, 7)) - 1;
  const [from, to] = [monthOf(first), monthOf(last)];
  const step = MONTH_STEPS.find((each) => (last - first) / (each * 30.4) <= most) ?? to;
  const days: number[] = [];
  for (let month = Math.ceil(from / step) * step; month <= to; month += step) {
    days.push(new Date(0).setUTCFullYear(0, month, 1) / DAY_MS);
  }
  return { days: days.filter((day) => day >= first), unit: step < 12 ? 'month' : 'year' };
}

/** Ticks fall on month starts, or on whole days over a short stretch. A lone date sits in the middle. */
export function dateAxis(first: number, last: number, left: number, right: number): DateAxis {
  const scale = scaleLinear([first, last], [left, right]);
  const most = Math.max(2, Math.floor((right - left) / TICK_ROOM));
  const step = Math.max(1, Math.ceil((last - first) / (most - 1)));
  const { days, unit } =
    last - first > LONGEST_IN_DAYS
      ? monthStarts(first, last, most)
      : {
          days: Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step),
          unit: 'day' as const,
        };
  return { scale, unit, ticks: days.map((day) => ({ x: scale(day), date: dateOf(day) })) };
}
