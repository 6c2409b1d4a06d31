import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Result } from '../records/select';
import { chartGeometry, distinctDots, dotNear } from './chart-geometry';
import { dotLabels } from './dot-labels';
import type { SeriesPoint } from './series';

const point = (date: string, value: number | null, strand: string | null = 'all'): SeriesPoint => ({
  result: { id: date, data: { date } } as Result,
  value,
  strand,
});
const draw = (series: SeriesPoint[], target?: number) =>
  chartGeometry({ lines: [series], target, leastSpan: 20, ceiling: 100 }, 358, 240)!;
const dateAfter = (days: number) => new Date(Date.UTC(2026, 0, 1 + days)).toISOString().slice(0, 10);

test('uneven dates are spaced by time, and every rise and fall is kept', () => {
  const days = [0, 1, 3, 100, 101, 200];
  const { lines, dates } = draw([50, 90, 40, 70, 65, 80].map((value, at) => point(dateAfter(days[at]!), value)));
  const { dots, strands } = lines[0]!;
  const width = dots[5]!.x - dots[0]!.x;
  for (const [at, dot] of dots.entries()) expect((dot.x - dots[0]!.x) / width).toBeCloseTo(days[at]! / 200);
  expect(dots.slice(1).map((dot, at) => dot.y < dots[at]!.y)).toEqual([true, false, true, false, true]);
  expect(strands[0]!.path).toMatch(/^M[\d.,]+(L[\d.,]+){5}$/);
  expect(dates.ticks.map(({ date }) => date)).toEqual(['2026-01-01', '2026-03-01', '2026-05-01', '2026-07-01']);
});

test('a gap breaks the line and has no dot, where 0 has one', () => {
  const { dots, strands } = draw([60, 0, null, 70, 75].map((value, at) => point(dateAfter(at), value))).lines[0]!;
  expect(dots.map(({ value }) => value)).toEqual([60, 0, 70, 75]);
  expect(strands[0]!.path.match(/M/g)).toHaveLength(2);
});

test('strands are separate paths, and a point that stands alone is on none', () => {
  const { dots, strands } = draw([
    point('2026-01-01', 60, 'a'),
    point('2026-01-02', 50, 'b'),
    point('2026-01-03', 20, null),
    point('2026-01-04', 62, 'a'),
  ]).lines[0]!;
  expect(strands.map(({ key, path }) => [key, path.split('L').length])).toEqual([
    ['a', 2],
    ['b', 1],
  ]);
  expect(dots.map(({ alone }) => alone)).toEqual([false, false, true, false]);
});

test('a single point sits in the middle, over its date', () => {
  const { lines, plot, dates, values } = draw([point('2026-05-03', 100)]);
  expect(lines[0]!.dots[0]).toMatchObject({ x: (plot.left + plot.right) / 2, y: plot.top });
  expect(dates.ticks).toEqual([{ x: lines[0]!.dots[0]!.x, date: '2026-05-03' }]);
  expect(values.ticks.at(-1)?.value).toBe(100);
});

test('no value gives no chart, even with a target', () => {
  expect(draw([point('2026-05-03', null)], 80)).toBeNull();
});

test('a tap finds the nearest point within reach', () => {
  const geometry = draw([point('2026-01-01', 50), point('2026-01-03', 52), point('2026-03-01', 80)]);
  const { x, y } = geometry.lines[0]!.dots[1]!;
  expect(dotNear(geometry, x + 5, y - 5)?.resultId).toBe('2026-01-03');
  expect(dotNear(geometry, x + 100, y)).toBeUndefined();
});

test('a value is written over a peak and under a dip, clear of the line', () => {
  const labels = dotLabels(draw([60, 80, 50, 75].map((value, at) => point(dateAfter(at * 10), value))));
  expect(labels.map(({ dot, y }) => [dot.value, y < dot.y])).toEqual([
    [75, true],
    [50, false],
    [80, true],
    [60, false],
  ]);
});

test('3,000 results keep every point on the line, with few ticks, labels and drawn dots', () => {
  const geometry = draw(Array.from({ length: 3000 }, (_, at) => point(dateAfter(at), 60 + ((at * 7) % 11))));
  const line = geometry.lines[0]!;
  expect(line.strands[0]!.path.split('L')).toHaveLength(3000);
  expect(geometry.dates.unit).toBe('year');
  expect(geometry.dates.ticks.length).toBeLessThanOrEqual(7);
  expect(dotLabels(geometry).map(({ dot }) => dot)).toEqual([line.dots[2999]]);
  expect(distinctDots(line.dots, 4).length).toBeLessThan(1000);
});

test('points, the target and the ticks always lie inside the plot, and dates never crowd', () => {
  const day = fc.oneof(fc.nat(60), fc.nat(400), fc.integer({ min: -700_000, max: 2_000_000 }));
  fc.assert(
    fc.property(fc.array(fc.tuple(day, fc.nat(1000)), { minLength: 1 }), fc.nat(120), (points, target) => {
      const { plot, lines, targetY, dates, values } = draw(
        points.map(([days, tenths]) => point(dateAfter(days), tenths / 10)),
        target,
      );
      for (const { x } of [...lines[0]!.dots, ...dates.ticks]) expect(x > plot.left && x < plot.right).toBe(true);
      for (const { y } of [...lines[0]!.dots, ...values.ticks, { y: targetY! }]) {
        expect(y > plot.top - 0.01 && y < plot.bottom + 0.01).toBe(true);
      }
      expect(dates.ticks.length).toBeGreaterThan(0);
      expect(values.ticks.length).toBeGreaterThan(1);
      for (const [at, { x }] of dates.ticks.slice(1).entries()) expect(x - dates.ticks[at]!.x).toBeGreaterThan(40);
    }),
    { seed: 6, numRuns: 300 },
  );
});
