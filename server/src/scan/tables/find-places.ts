import { type Box, centreX, overlapX } from '../geometry';
import { cheapest } from '../statistics';
import { joinFigures } from '../text/join-pairs';
import type { Figure, Text } from '../text/token';
import { USUAL_FULL_MARKS } from '../values/parse-figure';
import type { Row } from './find-rows';
import type { Table } from './find-tables';

export interface Place {
  readonly box: Box;
  /** Absent where nothing was found, which may be a lone digit that was missed. */
  readonly figure?: Figure;
  readonly column: number;
  readonly keys: readonly Text[];
}

/** The row's figures and gaps, each under its column. */
export function placesIn(row: Row, { columns, size }: Table): Place[] {
  const places: Place[] = [];
  const columnOf = (figure: Box): number => {
    const nearest = cheapest(columns, (box) => Math.abs(centreX(box) - centreX(figure)) / 100 - overlapX(box, figure));
    return nearest && overlapX(nearest, figure) > 0 ? columns.indexOf(nearest) : -1;
  };
  for (const [at, { figure, keys }] of row.figures.entries()) {
    // The brackets of 53 (100) push the score out of a column of centred figures.
    const next = row.figures[at + 1]?.figure;
    const pushed = columnOf(figure.box) < 0 && next?.bracketed && next.box.left - figure.box.right < size;
    const column = columnOf(pushed ? next.box : figure.box);
    if (column < 0 && keys.length === 0 && (!figure.unit || places.length > 2)) continue;
    const last = places.at(-1);
    const before = last?.column === column && keys.length === 0 ? last.figure : undefined;
    if (last && before && isHalfOf(before, figure)) places[places.length - 1] = { ...last, ...joined(before, figure) };
    else places.push({ box: figure.box, figure, keys, column });
  }
  const explained = row.figures.filter(({ keys, figure }) => keys.length > 0 || figure.unit === 'points');
  if (explained.length >= row.figures.length / 3) return places;
  const widened = places.map((place) => {
    const column = columns[place.column];
    const alone = places.filter((other) => other.column === place.column).length === 1 && place.keys.length === 0;
    return column && alone ? { ...place, box: widenTo(place.box, column, size) } : place;
  });
  const holes = columns.flatMap(({ left, right }, column) =>
    places.some((place) => place.column === column)
      ? []
      : [{ box: { ...row.box, left: left - 0.25 * size, right: right + 0.25 * size }, column, keys: [] }],
  );
  return [...widened, ...holes].sort((a, b) => a.column - b.column);
}

/** The detector may find only part of a figure, so a second look takes in the rest of its column. */
function widenTo(box: Box, column: Box, size: number): Box {
  const reach = (room: number): number => (room > 0.1 * size ? Math.min(size, room + 0.2 * size) : 0);
  return { ...box, left: box.left - reach(box.left - column.left), right: box.right + reach(column.right - box.right) };
}

/** In a plain line there are no columns to tell a pair that lost its slash, but its full marks do. */
export function placesAlong({ figures }: Row, { size }: Table): Place[] {
  const places: Place[] = [];
  for (const { figure, keys } of figures) {
    const last = places.at(-1);
    const near = last && keys.length === 0 && figure.box.left - last.box.right < 0.7 * size;
    if (near && last.figure && isHalfOf(last.figure, figure) && USUAL_FULL_MARKS.test(figure.text) && !figure.unit)
      places[places.length - 1] = { ...last, ...joined(last.figure, figure) };
    else places.push({ box: figure.box, figure, keys, column: places.length });
  }
  return places;
}

function joined(first: Figure, second: Figure): Pick<Place, 'box' | 'figure'> {
  const figure = joinFigures(first, second);
  return { box: figure.box, figure };
}

/** A pair that lost its slash, or a decimal that lost its point, comes as two figures in one column. */
function isHalfOf(first: Figure, second: Figure): boolean {
  return !first.unit && !second.bracketed && /^\d+( [17])?$/.test(first.text) && /^\/? ?\d/.test(second.text);
}
