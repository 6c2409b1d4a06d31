import { type Box, boxAt, type Mapping, type Point, union } from '../geometry';
import type { Patch } from '../ocr/find-text';
import { cheapest, median } from '../statistics';
import { type Clue, fitCurve, weigh } from './fit-curve';

export interface FlatPage {
  /** The patches, with every row level and every column upright. */
  readonly boxes: readonly Box[];
  readonly toView: Mapping;
}

/** How far a point is pushed, as a weighted sum of terms in its place on the page (both from -1 to 1). */
type Terms = (x: number, y: number) => number[];

// Tilt and perspective come first, then the waves of a curled sheet.
const RISE: Terms = (x, y) => [x, x * y, x * x, x ** 3, x ** 4, x ** 5, x ** 6, x * x * y, x ** 3 * y, x * y * y];
const RISE_LIMITS = [0.1, 0.05, 0.05, 0.05, 0.05, 0.03, 0.02, 0.01, 0.005, 0.005];
const LEAN: Terms = (x, y) => [y, x * y, y * y, y ** 3, x * x * y];
const LEAN_LIMITS = [0.05, 0.05, 0.01, 0.005, 0.003];

/** Neighbours are trusted first, and the fit that they give decides which farther patches share a row. */
const REACHES = [2, 5, 10, 20, 60];

/** Undoes what tilt, perspective and curl are left in a roughly upright view, from the way its text lines up. */
export function flattenPage(found: readonly Patch[]): FlatPage {
  const patches = found.map(laidLevel);
  const area = union(patches.map(({ centre, length }) => boxAt(centre, length, 1)));
  const radius = Math.max(area.right - area.left, area.bottom - area.top, 1) / 2;
  const termsAt = (terms: Terms, { x, y }: Point): number[] =>
    terms((x - (area.left + area.right) / 2) / radius, (y - (area.top + area.bottom) / 2) / radius).map(
      (term) => term * radius,
    );
  const clue = (terms: Terms, from: Point, to: Point, axis: 'x' | 'y', error: number): Clue => {
    const start = termsAt(terms, from);
    return {
      terms: termsAt(terms, to).map((term, at) => term - (start[at] ?? 0)),
      target: to[axis] - from[axis],
      error,
    };
  };

  const size = median(patches.map((patch) => patch.thickness));
  const slopes = patches
    .filter((patch) => patch.length > 2 * patch.thickness)
    .map((patch) => clue(RISE, endOf(patch, -0.8), endOf(patch, 0.8), 'y', 0.08 * patch.thickness));
  let rise = fitCurve(slopes, RISE_LIMITS, []);
  let lean: number[] = [];
  const push = (point: Point): Point => ({
    x: weigh(lean, termsAt(LEAN, point)),
    y: weigh(rise, termsAt(RISE, point)),
  });
  const place = (): Placed[] =>
    patches.map((patch) => {
      const by = push(patch.centre);
      return { ...patch, x: patch.centre.x - by.x, y: patch.centre.y - by.y };
    });

  for (const reach of REACHES) {
    const rows = pairs(place(), (a, b) => gapInRow(a, b, reach * size));
    const level = rows.map(([a, b]) => clue(RISE, a.centre, b.centre, 'y', 0.06 * size));
    rise = fitCurve([...slopes, ...level], RISE_LIMITS, rise);
  }
  const upright = pairs(place(), gapInColumn).map(([a, b]) => clue(LEAN, a.centre, b.centre, 'x', 0.08 * size));
  lean = fitCurve(upright, LEAN_LIMITS, lean);

  return {
    boxes: place().map((patch) => boxAt(patch, patch.length, patch.thickness)),
    toView: (flat) => {
      let point = flat;
      for (let round = 0; round < 3; round++) {
        const by = push(point);
        point = { x: flat.x + by.x, y: flat.y + by.y };
      }
      return point;
    },
  };
}

type Placed = Patch & Point;

/** A lone digit is taller than it is wide, and its long side says nothing about its row. */
function laidLevel(patch: Patch): Patch {
  return Math.abs(patch.angle) < Math.PI / 4
    ? patch
    : { ...patch, angle: 0, length: patch.thickness, thickness: patch.length };
}

function endOf({ centre, angle, length, thickness }: Patch, side: number): Point {
  const reach = (side * (length - thickness / 2)) / 2;
  return { x: centre.x + reach * Math.cos(angle), y: centre.y + reach * Math.sin(angle) };
}

function pairs(patches: readonly Placed[], gapOf: (a: Placed, b: Placed) => number): [Placed, Placed][] {
  return patches.flatMap((a): [Placed, Placed][] => {
    const b = cheapest(patches, (other) => gapOf(a, other));
    return b ? [[a, b]] : [];
  });
}

function gapInRow(a: Placed, b: Placed, reach: number): number {
  const gap = b.x - a.x - (a.length + b.length) / 2;
  const level = Math.abs(a.y - b.y) < 0.45 * Math.min(a.thickness, b.thickness);
  return b.x > a.x && gap < reach && level ? gap : Number.POSITIVE_INFINITY;
}

/** Texts of one width line up the same way whether their column is set left, right or centre. */
function gapInColumn(a: Placed, b: Placed): number {
  const gap = b.y - a.y;
  const alike = Math.abs(a.length - b.length) < 0.25 * a.thickness && Math.abs(a.x - b.x) < 0.2 * gap + 2;
  return gap > 0.5 * a.thickness && gap < 6 * a.thickness && alike ? gap : Number.POSITIVE_INFINITY;
}
