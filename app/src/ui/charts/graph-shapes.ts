import type { Language } from '@grade/domain/catalog/papers';
import type { DateAxis, ValueRange } from '@grade/domain/progress/chart-axes';
import { type ChartGeometry, chartGeometry, distinctDots } from '@grade/domain/progress/chart-geometry';
import { dotLabels } from '@grade/domain/progress/dot-labels';
import type { Series } from '@grade/domain/progress/series';
import { formatDayOfYear, formatMonth, formatPlain, formatPoints } from '../../i18n/format';
import type { Colors } from '../tokens';
import { across, markers, type Picture, type Shape } from './shapes';

/** How a line is told from the others. */
export interface Pen {
  readonly color: string;
  readonly marker?: number;
  readonly dash?: string;
}

export interface GraphLine {
  readonly series: Series;
  penOf(strand: string): Pen;
}

export interface LegendEntry {
  readonly label: string;
  /** Null is the hollow point that stands off the line. */
  readonly pen: Pen | null;
}

export interface Graph extends ValueRange {
  readonly lines: readonly GraphLine[];
  readonly target?: number | null;
  readonly legend: readonly LegendEntry[];
}

export interface Paper {
  readonly colors: Colors;
  readonly language: Language;
}

const TEXT = 12;
export const SWATCH = { width: 26, height: 14 } as const;
export const targetPen = (colors: Colors): Pen => ({ color: colors.ink, dash: '6 4' });

const hollow = (dots: Parameters<typeof markers>[0], colors: Colors): Shape => ({
  d: markers(dots, 0, 3),
  fill: colors.page,
  stroke: colors.pencil,
  width: 1.2,
});

export function swatch(pen: Pen | null, colors: Colors): Picture {
  const middle = { x: SWATCH.width / 2, y: SWATCH.height / 2 };
  if (!pen) return { ...SWATCH, shapes: [hollow([middle], colors)] };
  const line = { d: across(0, SWATCH.width, middle.y), stroke: pen.color, width: 2, dash: pen.dash };
  const point = pen.marker === undefined ? [] : [{ d: markers([middle], pen.marker, 3.5), fill: pen.color }];
  return { ...SWATCH, shapes: [line, ...point] };
}

/** The year stands under the first tick and wherever it changes. */
function dateLabels({ ticks, unit }: DateAxis, bottom: number, { colors, language }: Paper): Shape[] {
  return ticks.flatMap(({ x, date }, index) => {
    const year = date.slice(0, 4);
    const within = unit === 'year' ? [] : [(unit === 'day' ? formatDayOfYear : formatMonth)(date, language)];
    const lines = ticks[index - 1]?.date.startsWith(year) ? within : [...within, year];
    return lines.map((text, line) => ({
      text,
      x,
      y: bottom + 18 + line * 14,
      size: TEXT,
      color: colors.pencil,
      anchor: 'middle',
    }));
  });
}

function axes({ plot, values, dates }: ChartGeometry, paper: Paper): Shape[] {
  const { rule, pencil } = paper.colors;
  const dateMarks = dates.ticks.map(({ x }) => `M${x},${plot.bottom}v4`).join('');
  return [
    { d: values.ticks.map(({ y }) => across(plot.left, plot.right, y)).join(''), stroke: rule, width: 0.75 },
    { d: across(plot.left, plot.right, plot.bottom) + dateMarks, stroke: pencil, width: 1 },
    ...values.ticks.map(
      ({ y, value }): Shape => ({
        text: formatPlain(value),
        x: plot.left - 6,
        y: y + 4,
        size: TEXT,
        color: pencil,
        anchor: 'end',
      }),
    ),
    ...dateLabels(dates, plot.bottom, paper),
  ];
}

function lines(graph: Graph, geometry: ChartGeometry, colors: Colors): Shape[] {
  return geometry.lines.flatMap(({ strands, dots }, index) => {
    const isDense = dots.length > (geometry.plot.right - geometry.plot.left) / 6;
    const radius = isDense ? 2 : 3.5;
    const alone = dots.filter((dot) => dot.alone);
    const joined = strands.flatMap((strand): Shape[] => {
      const pen = graph.lines[index]?.penOf(strand.key);
      return [
        { d: strand.path, stroke: pen?.color, width: isDense ? 1 : 2, dash: pen?.dash },
        { d: markers(distinctDots(strand.dots, radius), pen?.marker ?? 0, radius), fill: pen?.color },
      ];
    });
    return alone.length > 0 ? [hollow(distinctDots(alone, 3), colors), ...joined] : joined;
  });
}

function valueLabels(geometry: ChartGeometry, colors: Colors): Shape[] {
  return dotLabels(geometry).map(({ dot, x, y }, index) => ({
    text: formatPoints(dot.value),
    x,
    y,
    size: index === 0 ? TEXT : TEXT - 1,
    bold: index === 0,
    color: index === 0 ? colors.ink : colors.pencil,
    anchor: 'middle',
    halo: colors.page,
  }));
}

interface DrawnGraph extends Picture {
  readonly geometry: ChartGeometry;
}

export function drawGraph(graph: Graph, width: number, height: number, paper: Paper): DrawnGraph | null {
  const geometry = chartGeometry({ ...graph, lines: graph.lines.map(({ series }) => series) }, width, height);
  if (!geometry) return null;
  const { plot, targetY } = geometry;
  const { color, dash } = targetPen(paper.colors);
  const target =
    targetY === null ? [] : [{ d: across(plot.left, plot.right, targetY), stroke: color, width: 1.5, dash }];
  const shapes = [
    ...axes(geometry, paper),
    ...target,
    ...lines(graph, geometry, paper.colors),
    ...valueLabels(geometry, paper.colors),
  ];
  return { width, height, shapes, geometry };
}
