import { line } from 'd3-shape';
import { type DateAxis, dateAxis, dayOf, type ValueAxis, type ValueRange, valueAxis } from './chart-axes';
import type { Series, SeriesPoint } from './series';

export interface ChartInput extends ValueRange {
  readonly lines: readonly Series[];
  readonly target?: number | null;
}

export interface Dot {
  readonly x: number;
  readonly y: number;
  readonly value: number;
  readonly resultId: string;
  /** Off every line. */
  readonly alone: boolean;
}

export interface LineGeometry {
  /** Each has an SVG path, broken at its gaps. */
  readonly strands: readonly { readonly key: string; readonly path: string; readonly dots: readonly Dot[] }[];
  readonly dots: readonly Dot[];
}

export interface ChartGeometry {
  readonly plot: { readonly left: number; readonly top: number; readonly right: number; readonly bottom: number };
  readonly values: ValueAxis;
  readonly dates: DateAxis;
  readonly lines: readonly LineGeometry[];
  readonly targetY: number | null;
}

const MARGIN = { left: 36, top: 20, right: 4, bottom: 38 };
/** Keeps the first and last points, and their labels, off the axis and the edge. */
const INSET = 18;

function lineGeometry(series: Series, dates: DateAxis, values: ValueAxis): LineGeometry {
  const strands = new Map<string, (Dot | null)[]>();
  const dots: Dot[] = [];
  const place = ({ result, value, strand }: SeriesPoint): Dot | null =>
    value === null
      ? null
      : {
          x: dates.scale(dayOf(result.data.date)),
          y: values.scale(value),
          value,
          resultId: result.id,
          alone: strand === null,
        };

  for (const point of series) {
    const dot = place(point);
    if (dot) dots.push(dot);
    if (point.strand === null) continue;
    if (!strands.has(point.strand)) strands.set(point.strand, []);
    strands.get(point.strand)?.push(dot);
  }

  // Straight segments: a smoothed curve would show scores that nobody got.
  const draw = line<Dot | null>(
    (dot) => dot?.x ?? 0,
    (dot) => dot?.y ?? 0,
  )
    .defined((dot) => dot !== null)
    .digits(1);
  const drawn = [...strands].map(([key, points]) => ({
    key,
    path: draw(points) ?? '',
    dots: points.filter((dot) => dot !== null),
  }));
  return { strands: drawn.filter(({ path }) => path), dots };
}

/** Null when no line has a value. */
export function chartGeometry(input: ChartInput, width: number, height: number): ChartGeometry | null {
  let [low, high] = [input.target ?? Infinity, input.target ?? -Infinity];
  let first: string | undefined;
  let last: string | undefined;
  for (const { result, value } of input.lines.flat()) {
    if (value === null) continue;
    low = Math.min(low, value);
    high = Math.max(high, value);
    if (!first || result.data.date < first) first = result.data.date;
    if (!last || result.data.date > last) last = result.data.date;
  }
  if (!first || !last) return null;

  const plot = { left: MARGIN.left, top: MARGIN.top, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const values = valueAxis(low, high, input, plot.top, plot.bottom);
  const dates = dateAxis(dayOf(first), dayOf(last), plot.left + INSET, plot.right - INSET);
  return {
    plot,
    values,
    dates,
    lines: input.lines.map((series) => lineGeometry(series, dates, values)),
    targetY: typeof input.target === 'number' ? values.scale(input.target) : null,
  };
}

/** A thumb's reach: every point answers within a circle 48 wide. */
const REACH = 24;

export function dotNear(geometry: ChartGeometry, x: number, y: number): Dot | undefined {
  let nearest: Dot | undefined;
  let least = REACH;
  for (const dot of geometry.lines.flatMap(({ dots }) => dots)) {
    const distance = Math.hypot(dot.x - x, dot.y - y);
    if (distance <= least) [nearest, least] = [dot, distance];
  }
  return nearest;
}

/** One dot for each square of `size` that holds any: the rest would be drawn on top of it. */
export function distinctDots(dots: readonly Dot[], size: number): Dot[] {
  return [...new Map(dots.map((dot) => [Math.round(dot.x / size) * 4096 + Math.round(dot.y / size), dot])).values()];
}
