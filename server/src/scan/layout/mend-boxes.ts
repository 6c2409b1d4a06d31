import { type Box, boxAt, centreX, centreY, heightOf, overlapX, overlapY, union, widthOf } from '../geometry';
import { median } from '../statistics';

/** Mends what the detector does to a column of figures that it half takes for a line of vertical text. */
export function mendBoxes(boxes: readonly Box[]): Box[] {
  const size = median(boxes.map(heightOf));
  const isSplinter = (box: Box): boolean =>
    heightOf(box) < (widthOf(box) < size ? 0.8 : widthOf(box) < 2 * size ? 0.6 : 0) * size;
  const isFragment = (a: Box, b: Box): boolean => Math.max(widthOf(a), widthOf(b)) < 1.3 * size;
  const belong = (a: Box, b: Box): boolean =>
    (isSplinter(a) || isSplinter(b) || isFragment(a, b)) &&
    overlapX(a, b) > -0.1 * size &&
    overlapY(a, b) > 0.5 * Math.min(heightOf(a), heightOf(b));

  let groups: Box[][] = [];
  for (const box of boxes) {
    const joined = groups.filter((group) => group.some((other) => belong(box, other)));
    groups = [...groups.filter((group) => !joined.includes(group)), [...joined.flat(), box]];
  }
  return groups.map((group) => {
    const box = union(group);
    const broken = group.length > 1 && heightOf(box) < size;
    return broken ? boxAt({ x: centreX(box), y: centreY(box) }, widthOf(box) + 0.5 * size, size) : box;
  });
}
