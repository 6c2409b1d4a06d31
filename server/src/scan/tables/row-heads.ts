import { centreY, overlapX, overlapY } from '../geometry';
import { cheapest } from '../statistics';
import { describesFigures, namesLine, type Text } from '../text/token';
import type { Table } from './find-tables';
import { spreadHeads } from './spread-heads';

/** The heads of each row, nearest first. */
export function rowHeads({ rows, beside, size }: Table): Text[][] {
  // A subject that spans rows headed 全国 and 校内 may be level with a figure that spans them too.
  const describing = rows.flatMap(({ head }) => (head && describesFigures(head) ? [head.box.left] : []));
  const spans = (text: Text): boolean =>
    namesLine(text) && describing.length > rows.length / 2 && text.box.right < Math.min(...describing);
  const slots = rows.map(({ box, head }) => ({
    from: box.top / size,
    to: box.bottom / size,
    heads: head && !spans(head) ? [head] : [],
  }));
  const inner = slots.flatMap(({ heads }) => heads);
  const listEnd = rows.every(({ head }) => head?.subject)
    ? Math.max(...inner.map(({ box }) => box.left)) + size
    : Number.POSITIVE_INFINITY;
  let outer = beside.filter((text) => !inner.includes(text) && text.box.left < listEnd);

  // A name among the rows' own heads is a row without figures, or half of a name that wraps.
  outer = outer.filter((text) => {
    const own = rows.findIndex((row) => Math.abs(centreY(row.box) - centreY(text.box)) < 0.4 * size);
    const among = inner.filter((head) => overlapX(head.box, text.box) > 0.5 * size).length > inner.length / 2;
    if (among && own >= 0) slots[own]?.heads.push(text);
    return !among;
  });
  for (let next = outer[0]; next; next = outer[0]) {
    const { box } = cheapest(outer, (text) => -text.box.right) ?? next;
    const level = outer.filter((text) => text.box === box || overlapX(text.box, box) > 0);
    outer = outer.filter((text) => !level.includes(text));
    spreadHeads(
      level
        .map((text) => ({ text, from: text.box.top / size, to: text.box.bottom / size }))
        .sort((a, b) => a.from - b.from),
      // A row whose own head starts where this level does, as 得点 does over 平均点, is spanned by none of it.
      slots.map((slot) => ({ ...slot, closed: slot.heads.some((head) => overlapX(head.box, box) > 0.5 * size) })),
    );
  }
  return slots.map(({ heads }) => {
    const [near, far, ...rest] = heads;
    return near?.trails && far?.header.roles[0] && overlapY(near.box, far.box) > 0.5 * size
      ? [far, near, ...rest]
      : heads;
  });
}
