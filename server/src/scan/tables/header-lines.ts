import { centreY } from '../geometry';
import { describesFigures, type Text } from '../text/token';
import type { Table } from './find-tables';

/** The lines of headers, lowest first. A name that wraps goes by its last line. */
export function levelsOf(texts: readonly Text[], size: number): Text[][] {
  const placeOf = ({ box, subject }: Text): number =>
    Math.max(centreY(box), subject ? box.bottom - 0.6 * size : box.top);
  const levels: Text[][] = [];
  for (const text of texts.toSorted((a, b) => placeOf(b) - placeOf(a))) {
    const level = levels.at(-1);
    if (level?.[0] && placeOf(level[0]) - placeOf(text) < 0.42 * size) level.push(text);
    else levels.push([text]);
  }
  return levels.map((level) => level.sort((a, b) => a.box.left - b.box.left));
}

/** Over plain lines, a line such as 科目/得点/偏差値 tells their figures by order and not by place. */
export function headsInOrder({ above, rows, size }: Table): Text[][] {
  const line = levelsOf(above, size).find((level) => level.filter(describesFigures).length > 1) ?? [];
  const paired = rows[0]?.figures.map(({ figure }) => figure.text.includes('/')) ?? [];
  const heads: Text[][] = [];
  for (const text of line.filter(describesFigures)) {
    const last = heads.at(-1);
    const told = last?.filter(({ header }) => header.roles.length > 0).length;
    if (last && (told === 0 || (told === 1 && paired[heads.length - 1] && text.trails))) last.push(text);
    else heads.push([text]);
  }
  return heads;
}
