import { type Box, centreY, heightOf, overlapX, union } from '../geometry';
import { cheapest, median } from '../statistics';
import { describesFigures, namesLine, type Text } from '../text/token';
import type { Row } from './find-rows';

const WIDEST_ROW_GAP = 7;

/** Puts each row, from the top down, under the rows that it carries on. `loose` are the texts that no row holds. */
export function stackRows(rows: readonly Row[], loose: readonly Text[]): Row[][] {
  const stacks: Row[][] = [];
  for (const row of rows) {
    const stack = cheapest(stacks, (each) => costOfJoining(each, row, loose));
    if (stack) stack.push(row);
    else stacks.push([row]);
  }
  return stacks.map(withoutHeadingFigures).flatMap(partFooter);
}

/** Figures may head some columns, as 0~19 does in a distribution. They have no name, and stand clear of the first column. */
function withoutHeadingFigures(stack: Row[]): Row[] {
  const start = stack.findIndex(({ head }) => head);
  const end = stack[start]?.figures[0]?.figure.box.right ?? 0;
  return start > 0 && stack.slice(0, start).every(({ box }) => box.left > end) ? stack.slice(start) : stack;
}

/** A short line under a wide table, such as 総合得点 678/1000, is no row of it. */
function partFooter(stack: Row[]): Row[][] {
  const usual = median(stack.map(({ figures }) => figures.length));
  const across = stack.filter(({ head }) => head && describesFigures(head)).length > stack.length / 2;
  const end = stack.findLastIndex(({ figures }) => !across || figures.length > usual / 3) + 1;
  return [stack.slice(0, end), ...stack.slice(end).map((row) => [row])];
}

const extentOf = (row: Row): Box => union(row.head ? [row.head.box, row.box] : [row.box]);

function costOfJoining(stack: readonly Row[], row: Row, loose: readonly Text[]): number {
  // A few rows may have run on into the table beside them.
  const figures = { ...union(stack.map(({ box }) => box)), right: median(stack.map(({ box }) => box.right)) };
  const whole = { ...union(stack.map(extentOf)), right: figures.right };
  const gap = row.box.top - figures.bottom;
  const keyed = [row, ...stack.slice(-1)].some(({ head }) => head && describesFigures(head));
  const shared = keyed ? overlapX(whole, extentOf(row)) : overlapX(figures, row.box);
  const headsAligned = stack.slice(-1).some(({ head }) => head && row.head && overlapX(head.box, row.head.box) > 0);
  // A lone figure, such as a candidate number, is also parted by headers that stand only over the row.
  const partable = stack.length === 1 ? union([figures, row.box]) : figures;
  const parted = loose.some(
    (text) =>
      centreY(text.box) > figures.bottom &&
      centreY(text.box) < row.box.top &&
      text.box.left < row.box.right + heightOf(row.box) &&
      (text.header.aside ||
      text.header.stub ||
      (namesLine(text) && !(row.head && (namesLine(row.head) || stack.length > 1)))
        ? overlapX(text.box, whole) > 0 && (!namesLine(text) || isCaption(text, row, stack))
        : (namesLine(text) || describesFigures(text)) && overlapX(text.box, partable) > 0),
  );
  // A table beside this one has its names where this one has figures.
  const amid = (a?: Row, b?: Row): boolean =>
    a?.head !== undefined && b?.head !== undefined && a.head.box.left > b.box.left;
  if (
    parted ||
    startsAgain(stack, row) ||
    (row.figures.some(({ keys }) => keys.length > 0) &&
      stack.every(({ head, figures }) => !head && figures.length > 3)) ||
    amid(row, stack[0]) ||
    amid(stack[0], row) ||
    gap > WIDEST_ROW_GAP * heightOf(row.box) ||
    (shared <= 0 && !headsAligned)
  )
    return Number.POSITIVE_INFINITY;
  return gap - shared / 10;
}

/** After a wide gap, a subject that the table already has is the start of another. */
function startsAgain(stack: readonly Row[], row: Row): boolean {
  const [gap = 0, ...earlier] = stack
    .map((each, at) => centreY((stack[at + 1] ?? row).box) - centreY(each.box))
    .reverse();
  const name = row.head?.subject?.name;
  return (
    earlier.length > 1 && gap > 1.8 * median(earlier) && stack.some(({ head }) => name && head?.subject?.name === name)
  );
}

/** A subject between two rows heads what follows, unless it stands clear to their left and so spans them. */
function isCaption(text: Text, row: Row, stack: readonly Row[]): boolean {
  const startOf = (each: Row): number => (!row.head && each.head?.subject ? each.box : extentOf(each)).left;
  return text.box.right > Math.min(...[row, ...stack].map(startOf));
}
