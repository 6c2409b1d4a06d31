import { type Box, centreY, heightOf, overlapX, union, widthOf } from '../geometry';
import type { Row } from './find-rows';

/** A column is a stretch that many rows fill, so one figure that bridges two columns does not join them. */
export function findColumns(rows: readonly Row[]): Box[] {
  const boxes = rows.flatMap((row) =>
    row.figures.map(({ figure, keys }) => union([figure, ...keys].map(({ box }) => box))),
  );
  const coreOf = (box: Box): Box => {
    const margin = Math.min(0.2 * heightOf(box), 0.3 * widthOf(box));
    return { ...box, left: box.left + margin, right: box.right - margin };
  };
  const cores = boxes.map(coreOf);
  const bridges = (box: Box): boolean => {
    const under = cores.filter((other) => overlapX(box, other) > 0);
    const split = under.filter((a) =>
      under.some((b) => b.left > a.right && Math.abs(centreY(a) - centreY(b)) < heightOf(a) / 2),
    );
    return split.length > Math.max(1, rows.length / 2);
  };
  const columns: Box[] = [];
  for (const box of cores.filter((core) => !bridges(core)).sort((a, b) => a.left - b.left)) {
    const last = columns.at(-1);
    if (last && overlapX(last, box) > 0) columns[columns.length - 1] = union([last, box]);
    else columns.push(box);
  }
  // Centred grades stand beside the figures that are set right in their column, and share no row with them.
  const rowsOf = (column: Box): Row[] =>
    rows.filter(({ figures }) => figures.some(({ figure }) => overlapX(coreOf(figure.box), column) > 0));
  const ranks = columnsByRank(rows.map(({ figures }) => figures.map(({ figure }) => coreOf(figure.box))));
  const rankOf = (column: Box): number => ranks.findIndex((box) => overlapX(box, column) > 0);
  const belong = (a: Box, b: Box): boolean =>
    rankOf(a) >= 0 && rankOf(b) >= 0 ? rankOf(a) === rankOf(b) : b.left - a.right < 1.5 * heightOf(rows[0]?.box ?? a);
  const merged: Box[] = [];
  for (const column of columns) {
    const last = merged.at(-1);
    if (last && belong(last, column) && !rowsOf(last).some((row) => rowsOf(column).includes(row)))
      merged.splice(-1, 1, union([last, column]));
    else merged.push(column);
  }
  // Among many rows, a figure alone in its column is a speck or a piece of a name.
  return merged.filter((column) => rows.length < 6 || cores.filter((core) => overlapX(core, column) > 0).length > 1);
}

/** Where most rows are full, their first figures make the first column and so on, however each row is set. */
function columnsByRank(rows: readonly (readonly Box[])[]): Box[] {
  const length = Math.max(...rows.map((row) => row.length));
  const full = rows.filter((row) => row.length === length);
  const columns = Array.from({ length }, (_, at) => union(full.flatMap((row) => row[at] ?? [])));
  const apart = columns.every((column, at) => column.left > (columns[at - 1]?.right ?? Number.NEGATIVE_INFINITY));
  return apart && full.length > Math.max(1, rows.length / 2) ? columns : [];
}
