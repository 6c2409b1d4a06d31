import type { ChartGeometry, Dot } from './chart-geometry';

export interface DotLabel {
  readonly dot: Dot;
  /** The text's middle and its baseline. */
  readonly x: number;
  readonly y: number;
}

const HALF_WIDTH = 15;
const HEIGHT = 10;
const MOST_LABELLED = 30;
/** Over the point, under it, then a little to either side of those. */
const PLACES = [
  [0, -9],
  [0, 18],
  [-12, -8],
  [12, 17],
  [12, -8],
  [-12, 17],
] as const;

type Spot = Pick<Dot, 'x' | 'y'>;

/** Spots every few pixels along the segments that join the dots. */
function spotsAlong(dots: readonly Dot[]): Spot[] {
  return dots.slice(1).flatMap((to, index) => {
    const from = dots[index] ?? to;
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / 4);
    return Array.from({ length: steps }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    }));
  });
}

/**
 * The latest value first, then those that find a place clear of every line, point and other label. A graph of several
 * subjects gets none, since nobody could tell whose number it is.
 */
export function dotLabels({ lines: [line, ...others], plot, targetY }: ChartGeometry): DotLabel[] {
  const newestFirst = others.length === 0 ? (line?.dots.filter((dot) => !dot.alone).reverse() ?? []) : [];
  const [latest] = newestFirst;
  if (!line || !latest) return [];
  const overLatest = { dot: latest, x: latest.x, y: latest.y - 9 };
  if (newestFirst.length > MOST_LABELLED) return [overLatest];

  const ink = line.strands.flatMap(({ dots }) => spotsAlong(dots));
  const labels: DotLabel[] = [];
  const isClear = ({ x, y }: Spot): boolean => {
    const covers = (spot: Spot, margin: number): boolean =>
      Math.abs(spot.x - x) < HALF_WIDTH + margin && Math.abs(spot.y - (y - HEIGHT / 2)) < HEIGHT / 2 + margin;
    return (
      y < plot.bottom &&
      x - HALF_WIDTH > plot.left - 4 &&
      x + HALF_WIDTH <= plot.right &&
      !(targetY !== null && covers({ x, y: targetY }, 1)) &&
      !ink.some((spot) => covers(spot, 0)) &&
      !line.dots.some((dot) => covers(dot, 3)) &&
      labels.every((label) => Math.abs(label.x - x) >= 2 * HALF_WIDTH + 3 || Math.abs(label.y - y) >= HEIGHT + 4)
    );
  };

  for (const dot of newestFirst) {
    const place = PLACES.map(([right, down]) => ({ dot, x: dot.x + right, y: dot.y + down })).find(isClear);
    if (place ?? dot === latest) labels.push(place ?? overLatest);
  }
  return labels;
}
