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
  const merged: Box[] = [];
  for (const column of columns) {
    const last = merged.at(-1);
    const near = last && column.left - last.right < 1.5 * heightOf(rows[0]?.box ?? column);
    if (near && !rowsOf(last).some((row) => rowsOf(column).includes(row))) merged.splice(-1, 1, union([last, column]));
    else merged.push(column);
  }
  // Among many rows, a figure alone in its column is a speck or a piece of a name.
  return merged.filter((column) => rows.length < 6 || cores.filter((core) => overlapX(core, column) > 0).length > 1);
}
