import { type Box, centreX, centreY, overlapX, overlapY, union } from '../geometry';
import { cheapest } from '../statistics';
import { align } from '../text/align';
import { describesFigures, isUnderstood, namesLine, type Text } from '../text/token';
import type { Table } from './find-tables';
import { levelsOf } from './header-lines';
import { belie, most, PAIR } from './looks-of-figures';
import { type Slot, spreadHeads } from './spread-heads';

const MOST_LEVELS = 4;
/** In lines of text: how much farther a header goes to find figures that look like its own. */
const MISFIT = 2;

/** The headers of each column, nearest first. */
export function columnHeads({ rows, columns, above, beside, size }: Table): Text[][] {
  const stubEnd = Math.max(
    ...beside.map(({ box }) => box.right).filter((right) => right < (columns[0]?.left ?? 0) + size),
  );
  // Names of exams head columns only where several stand side by side.
  const isCaption = (text: Text): boolean =>
    text.title === true &&
    !above.some((other) => other.title && overlapY(text.box, other.box) > 0 && differ(text, other));
  const isOverFigures = ({ box, subject }: Text): boolean =>
    centreX(box) > stubEnd || (subject !== undefined && columns.some((column) => overlapX(column, box) > 0));
  const heads = above.filter(
    (text) => isOverFigures(text) && !(text.header.stub && !describesFigures(text)) && !isCaption(text),
  );
  const slots = columns.map((box) => ({
    box,
    figures: rows.flatMap(({ figures }) => figures.filter(({ figure }) => overlapX(figure.box, box) > 0)),
    heads: [] as Text[],
  }));
  const misfit = ({ header }: Text, { figures }: (typeof slots)[number]): number =>
    header.roles.length > 0 && header.roles.every((role) => belie(figures, role)) ? MISFIT : 0;

  // 順位 and 人数 share a column only if it holds pairs. The slash between them may not have been read.
  const overPairs = (a: Text, b: Text): boolean =>
    slots.some(({ box, figures }) => overlapX(box, a.box) > 0 && overlapX(box, b.box) > 0 && most(figures, PAIR));
  const touches = (a: Text, b: Text): boolean =>
    a !== b && !namesLine(a) && overlapX(a.box, b.box) > (overPairs(a, b) ? -1.3 : -0.7) * size;
  const costOfSharing = (a: Text, b: Text): number =>
    a.header.roles[0] && b.header.roles[0] && !a.trails && !b.trails && !overPairs(a, b) ? 1.2 : 0.2;

  const isOverWords = ({ header, box }: Text): boolean =>
    header.roles[0] === 'other' && columns.every((column) => overlapX(column, box) < -size);

  let lowest: readonly Text[] = [];
  for (const level of levelsOf(heads, size).slice(0, MOST_LEVELS)) {
    const open = slots.filter((slot) => slot.heads.length === 0);
    const first = open.length === slots.length;
    if (first && !level.some(isUnderstood) && heads.some(isUnderstood) && level.length < 2) continue;
    // Over other headers, 全国 or 2学期 spans columns even where one lacks its own header. So does 偏差値 over 全国.
    const needsRole = ([own]: readonly Text[]): boolean =>
      own !== undefined && describesFigures(own) && own.header.roles.length === 0;
    const spans = (text: Text, slot: (typeof slots)[number]): boolean =>
      text.header.roles.length === 0
        ? describesFigures(text)
        : [-1, 1].some((by) => {
            const heads = slots[slots.indexOf(slot) + by]?.heads ?? [];
            return needsRole(heads) && heads.every(({ box }) => centreY(box) - centreY(text.box) > size);
          });
    const { steps } = align(level, open, {
      pair: (text, slot) =>
        !first && spans(text, slot)
          ? Number.POSITIVE_INFINITY
          : costOfHeading(text.box, slot.box, columns) / size + misfit(text, slot),
      onlyFirst: (text) =>
        Math.min(
          isOverWords(text) ? 1 : first && isUnderstood(text) ? 5 : 2.5,
          ...level.flatMap((other) => (touches(text, other) ? [costOfSharing(text, other)] : [])),
        ),
      onlySecond: () => 0.8,
    });
    const placed = steps.flatMap(([text, slot]) => (text && slot ? [{ text, slot }] : []));
    for (const { text, slot } of placed) slot.heads.push(text);

    if (first) lowest = placed.map(({ text }) => text);
    // A header that stands between two rows of headers fills both, so the upper row does not span it.
    const reachesUp = ([own]: readonly Text[]): boolean =>
      own !== undefined && !lowest.includes(own) && level.every(({ box }) => centreY(own.box) - centreY(box) < size);

    const spanning: Text[] = [];
    for (const text of level.filter((each) => !placed.some((pair) => pair.text === each))) {
      // 得点 and /配点 over one column of pairs, or 全国 and 偏差値 with a space between them.
      const mate = cheapest(placed, (pair) =>
        touches(text, pair.text)
          ? misfit(text, pair.slot) - overlapX(text.box, pair.text.box) / size
          : Number.POSITIVE_INFINITY,
      );
      if (mate)
        mate.slot.heads.splice(centreX(text.box) < centreX(mate.text.box) ? 0 : mate.slot.heads.length, 0, text);
      else if (!first) spanning.push(text);
    }
    spreadHeads(
      spanning.map((text) => ({ text, from: text.box.left / size, to: text.box.right / size })),
      slots.map((slot): Slot => {
        const { left, right } = union([slot.box, ...slot.heads.slice(0, 1).map(({ box }) => box)]);
        return {
          from: left / size,
          to: right / size,
          heads: slot.heads,
          closed: placed.some((pair) => pair.slot === slot) || reachesUp(slot.heads),
        };
      }),
    );
  }
  return slots.map((slot) => slot.heads);
}

const differ = ({ header: a }: Text, { header: b }: Text): boolean =>
  a.sitting !== undefined && b.sitting !== undefined && a.sitting !== b.sitting;

/** A centred header can stand well clear of right-aligned figures, but never beyond the next column. */
function costOfHeading(head: Box, column: Box, columns: readonly Box[]): number {
  const at = columns.indexOf(column);
  const [before, after] = [columns[at - 1], columns[at + 1]];
  const inside = (other?: Box): boolean => other !== undefined && head.left >= other.left && head.right <= other.right;
  if (inside(before) || inside(after)) return Number.POSITIVE_INFINITY;
  const beyond = (before && centreX(head) < centreX(before)) || (after && centreX(head) > centreX(after));
  const gap = Math.max(0, -overlapX(head, column)) * (centreX(head) > centreX(column) ? 1.5 : 1);
  return beyond ? Number.POSITIVE_INFINITY : gap + 0.1 * Math.abs(centreX(head) - centreX(column));
}
