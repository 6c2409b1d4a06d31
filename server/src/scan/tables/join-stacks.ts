import { centreY, heightOf, overlapX, union } from '../geometry';
import { cheapest } from '../statistics';
import { isUnderstood, type Text } from '../text/token';
import type { Row } from './find-rows';

type Stack = readonly Row[];

/** A column of words, such as remarks or 観点 letters, cuts every row of a table in two. This mends the rows. */
export function joinAcrossWords(all: readonly Stack[], loose: readonly Text[]): Stack[] {
  let stacks = [...all];
  for (const rest of all.toSorted((a, b) => areaOf(a).left - areaOf(b).left)) {
    if (standsAlone(rest, loose)) continue;
    const start = cheapest(stacks, (stack) => {
      const mended = stack.filter((row) => row.head?.subject && restOf(row, rest)).length;
      const fits = mended > Math.max(2, 0.7 * stack.length, 0.7 * rest.length);
      return fits ? areaOf(rest).left - areaOf(stack).right : Number.POSITIVE_INFINITY;
    });
    if (!start) continue;
    const whole = start.map((row) => {
      const more = restOf(row, rest);
      return more ? { ...row, figures: [...row.figures, ...more.figures], box: union([row.box, more.box]) } : row;
    });
    stacks = stacks.filter((stack) => stack !== rest).map((stack) => (stack === start ? whole : stack));
  }
  return stacks;
}

const areaOf = (stack: Stack): Row['box'] => union(stack.map(({ box }) => box));

const restOf = ({ box }: Row, stack: Stack): Row | undefined =>
  stack.find((row) => row.box.left > box.right && Math.abs(centreY(row.box) - centreY(box)) < 0.3 * heightOf(box));

/** A table of its own has names that are known, or a header for them, or lists universities. */
function standsAlone(stack: Stack, loose: readonly Text[]): boolean {
  const heads = stack.flatMap(({ head }) => head ?? []);
  const area = union([...heads, ...stack].map(({ box }) => box));
  const over = loose.filter(
    ({ box }) => overlapX(box, area) > 0 && box.top < area.top && area.top - box.bottom < 4 * heightOf(box),
  );
  return (
    heads.some((head) => isUnderstood(head) || /大学|学部/.test(head.text)) ||
    over.some(({ header, text }) => (header.aside && header.distance === 0) || header.stub || /大学|志望/.test(text))
  );
}
