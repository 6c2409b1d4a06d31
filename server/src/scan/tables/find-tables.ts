import { type Box, centreX, centreY, heightOf, overlapX, overlapY, union } from '../geometry';
import { median, quantile } from '../statistics';
import { describesFigures, isLegend, isText, isUnderstood, namesLine, type Text, type Token } from '../text/token';
import { findColumns } from './find-columns';
import { findRows, type Row } from './find-rows';
import { joinAcrossWords } from './join-stacks';
import { stackRows } from './stack-rows';

export interface Table {
  readonly rows: readonly Row[];
  /** Where the figures stand, left to right. */
  readonly columns: readonly Box[];
  /** Headers and captions, from just over the first row upwards. */
  readonly above: readonly Text[];
  /** The texts at the left of the figures. */
  readonly beside: readonly Text[];
  /** The page's notes on what stands in brackets, or above and below in a cell. */
  readonly legends: readonly Text[];
  /** The height of a line of its text, in which all distances are measured. */
  readonly size: number;
}

const TALLEST_HEADER = 9;

/** Stacks rows into tables. Ruled lines play no part, since many cards have none. */
export function findTables(tokens: readonly Token[]): Table[] {
  const rows = findRows(tokens).sort((a, b) => centreY(a.box) - centreY(b.box));
  const used = new Set(rows.flatMap((row) => [row.head, ...row.figures.flatMap(({ keys }) => keys)]));
  const legends = tokens.filter(isText).filter(isLegend);
  const loose = tokens.filter(isText).filter((text) => !used.has(text) && !legends.includes(text));

  const stacks = joinAcrossWords(stackRows(rows, loose), loose);
  return stacks.map((stack) => {
    const size = median(stack.map((row) => heightOf(row.box)));
    const others = stacks.filter((other) => other !== stack && !isStray(other)).flat();
    // A figure by itself, such as a room's number under a name, hides nothing that stands beyond it.
    const walls = stacks.filter((other) => other !== stack && (other.length > 1 || other[0]?.head?.subject));
    const beside = textsBeside(stack, walls.flat(), loose, size);
    const area = union([...stack, ...beside].map(({ box }) => box));
    // Where a few rows run on into a table beside this one, that table is no ceiling to its headers.
    const inLine = others.filter(({ box }) => box.left < median(stack.map((row) => row.box.right)));
    const above = textsAbove({ ...area, top: stack[0]?.box.top ?? 0 }, inLine, loose, size).filter(
      (text) => !beside.includes(text),
    );
    return {
      rows: stack,
      columns: findColumns(stack),
      above: namesUnder(stack, above, loose) ?? above.filter((text) => !isAboutBlocks(text, above)),
      beside,
      legends,
      size,
    };
  });
}

const isStray = ([row, ...more]: readonly Row[]): boolean =>
  more.length === 0 &&
  row?.figures.length === 1 &&
  !(row.head && isUnderstood(row.head)) &&
  !row.figures[0]?.figure.text.includes('/');

function textsBeside(rows: readonly Row[], others: readonly Row[], loose: readonly Text[], size: number): Text[] {
  const figures = union(rows.map(({ box }) => box));
  const level = (box: Box): boolean => centreY(box) > figures.top - 0.25 * size && centreY(box) < figures.bottom;
  const walls = others.filter(({ box }) => level(box) && box.right < figures.left).map(({ box }) => box.right);
  const start = quantile(
    rows.map(({ box }) => box.left),
    0.7,
  );
  // In a list, the lines under a subject may come between it and a figure that is set far to its right.
  const leads = ({ box, subject }: Text): boolean =>
    subject !== undefined &&
    rows.some(({ head }) => head && describesFigures(head) && overlapY(head.box, box) > 0.6 * size) &&
    others.every((other) => overlapY(other.box, box) < 0.2 * size);
  const spanning = loose.filter(
    (text) =>
      level(text.box) && centreX(text.box) < start && (text.box.left > Math.max(...walls) - size || leads(text)),
  );
  const own = [...rows.flatMap((row) => row.head ?? []), ...spanning];
  // Rows headed only 校内 and 全国 share the subjects of the table at their left.
  const scoped = rows.filter(({ head }) => head && describesFigures(head)).length;
  const shared = others.flatMap(({ head, box }) => (head && level(box) && box.right < figures.left ? [head] : []));
  return !own.some(namesLine) && scoped > 1.5 * shared.length && shared.length > 2 ? [...own, ...shared] : own;
}

function textsAbove(area: Box, others: readonly Row[], loose: readonly Text[], size: number): Text[] {
  const over = (box: Box): boolean => centreY(box) < area.top && overlapX(box, area) > -3 * size;
  const ceilings = others
    .filter(({ box }) => over(box) && overlapX(box, area) > 0)
    .map(({ box }) => centreY(box) + 0.4 * size);
  const ceiling = Math.max(area.top - TALLEST_HEADER * size, ...ceilings);
  return loose.filter(({ box }) => over(box) && centreY(box) > ceiling).sort((a, b) => centreY(b.box) - centreY(a.box));
}

/** A tab or a word such as 大問別 that stands over a subject's name is not about the first figures under that name. */
const isAboutBlocks = ({ text, box }: Text, above: readonly Text[]): boolean =>
  (/[設大][問間]|分野/.test(text) ||
    above.some(
      (other) => other.text.startsWith('今回の') && other.box.right < box.left && overlapY(other.box, box) > 0,
    )) &&
  (text.includes('科目') || above.some((name) => name.subject && name.box.top > box.bottom));

/** Tiles may print each subject under its figures. Such names stand nearer to them than any names over them do. */
function namesUnder(rows: readonly Row[], above: readonly Text[], loose: readonly Text[]): Text[] | undefined {
  const figures = union(rows.map(({ box }) => box));
  const gapOver = Math.min(...above.filter(namesLine).map(({ box }) => figures.top - centreY(box)));
  const names = loose.filter((text) => {
    const gap = centreY(text.box) - figures.bottom;
    const near = gap > 0 && gap < Math.min(0.8 * gapOver, 3.5 * heightOf(text.box));
    return near && namesLine(text) && overlapX(text.box, figures) > 0;
  });
  if (above.filter(({ header }) => header.roles.length > 0).length > 1) return undefined;
  return names.length > (Number.isFinite(gapOver) ? 0 : 1) && rows.every(({ head }) => !head) ? names : undefined;
}
