import { type Box, centreX, centreY, overlapX, union } from '../geometry';
import { cheapest } from '../statistics';
import { describesFigures, type Figure, isUnderstood, namesLine, type Text } from '../text/token';
import { columnHeads, rowHeads } from './find-heads';
import type { Row } from './find-rows';
import type { Table } from './find-tables';

/** One place in a table, with everything that is said about it. */
export interface Cell {
  readonly box: Box;
  /** Absent where nothing was found, which may be a lone digit that was missed. */
  readonly figure?: Figure;
  /** The subject or total that it belongs to. */
  readonly label: Text;
  /** Its keys and headers, the most telling first. */
  readonly heads: readonly Text[];
  /** Cells of one kind share this: their column, or their row where subjects run across. */
  readonly series: number;
}

/** `labels` are all the subjects and totals of the page. */
export function listCells(table: Table, labels: readonly Text[]): Cell[] {
  const ofColumns = columnHeads(table);
  const ofRows = rowHeads(table);
  const subjectsIn = (heads: readonly Text[][]): number =>
    heads.filter((each) => each.some((text) => text.subject)).length;
  const across = subjectsIn(ofColumns) > Math.max(1, subjectsIn(ofRows));
  const ruled = across || ofColumns.some((heads) => heads.some(describesFigures)) || isAligned(table);
  const listed = subjectsIn(ofRows) > table.rows.length / 2;

  return table.rows.flatMap((row, rowAt) => {
    const ofRow = ofRows[rowAt] ?? [];
    // In a list of subjects, a row with no head is one whose name was missed.
    const adoptable = ofRow.every(describesFigures) && (ofRow.length > 0 || !listed);
    const places = ruled
      ? placesIn(row, table)
      : row.figures.map((each, column) => ({ ...each, box: each.figure.box, column }));
    return places.flatMap(({ column, keys, ...place }) => {
      const ofColumn = ruled ? (ofColumns[column] ?? []) : [];
      const label = across
        ? labelAmong(ofColumn)
        : (labelAmong(ofRow) ?? (adoptable ? ownerOf(row, place.box, labels, table) : undefined));
      const heads = [...keys, ...(across ? [...ofRow, ...ofColumn] : [...ofColumn, ...ofRow])];
      const own = heads.filter(
        (text) => text !== label && !text.subject && (across || isUnderstood(text) || !ofRow.includes(text)),
      );
      return label ? [{ ...place, label, heads: own, series: across ? rowAt : column }] : [];
    });
  });
}

/** Plain lines put each figure wherever its name ends, and so make more columns than any row has figures. */
const isAligned = ({ rows, columns }: Table): boolean =>
  columns.length <= Math.max(...rows.map(({ figures }) => figures.length)) &&
  rows.every(({ figures }) => figures.every(({ figure }) => columns.some((box) => overlapX(box, figure.box) > 0)));

/** In lines of text: how far over its figures a subject may stand. */
const TALLEST_BLOCK = 12;

/** The subject that heads the block in which a figure stands: the nearest one over it or at its upper left. */
function ownerOf(row: Row, figure: Box, labels: readonly Text[], { size }: Table): Text | undefined {
  const line = union([row.head?.box ?? row.box, figure]);
  return cheapest(labels, ({ box }) => {
    const rise = (centreY(figure) - centreY(box)) / size;
    const possible = rise > -0.4 && rise < TALLEST_BLOCK && box.left < Math.max(row.box.right, figure.right) + size;
    return possible
      ? rise + Math.max(0, -overlapX(box, line)) / size + Math.max(0, -overlapX(box, figure)) / (10 * size)
      : Number.POSITIVE_INFINITY;
  });
}

/** The nearest head that names something. An unknown name counts, or its row would fall to the subject area beside it. */
function labelAmong(heads: readonly Text[]): Text | undefined {
  const named = heads.find((text) => namesLine(text) || (!isUnderstood(text) && text.text.length > 1));
  const subject = heads.find(namesLine);
  // Beside 物理 there may be a note such as 必修, which is no subject of its own.
  return named && subject && !namesLine(named) && /^(?:必修|選択|必須|第.*|マーク|記述)$/.test(named.text)
    ? subject
    : named;
}

interface Place extends Pick<Cell, 'box' | 'figure'> {
  readonly column: number;
  readonly keys: readonly Text[];
}

function placesIn(row: Row, { columns, size }: Table): Place[] {
  const places: Place[] = [];
  for (const { figure, keys } of row.figures) {
    const nearest = cheapest(
      columns,
      (box) => Math.abs(centreX(box) - centreX(figure.box)) / 100 - overlapX(box, figure.box),
    );
    const column = nearest && overlapX(nearest, figure.box) > 0 ? columns.indexOf(nearest) : -1;
    if (column < 0 && keys.length === 0 && !figure.unit) continue;
    const last = places.at(-1);
    const before = last?.column === column && keys.length === 0 ? last.figure : undefined;
    if (last && before && isHalfOf(before, figure)) {
      const box = union([before.box, figure.box]);
      const text = `${before.text} ${figure.text}`;
      places[places.length - 1] = {
        ...last,
        box,
        figure: { ...before, box, text, chance: Math.min(before.chance, figure.chance) },
      };
    } else places.push({ box: figure.box, figure, keys, column });
  }
  const explained = row.figures.filter(({ keys, figure }) => keys.length > 0 || figure.unit === 'points');
  if (explained.length >= row.figures.length / 3) return places;
  const holes = columns.flatMap(({ left, right }, column) =>
    places.some((place) => place.column === column)
      ? []
      : [{ box: { ...row.box, left: left - 0.25 * size, right: right + 0.25 * size }, column, keys: [] }],
  );
  return [...places, ...holes].sort((a, b) => a.column - b.column);
}

/** A pair that lost its slash, or a decimal that lost its point, comes as two figures in one column. */
function isHalfOf(first: Figure, second: Figure): boolean {
  return !first.unit && !second.bracketed && /^\d+$/.test(first.text) && /^\/? ?\d/.test(second.text);
}
