import { type Box, centreX, overlapX, union } from '../geometry';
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

export function listCells(table: Table): Cell[] {
  const ofColumns = columnHeads(table);
  const ofRows = rowHeads(table);
  const subjectsIn = (heads: readonly Text[][]): number =>
    heads.filter((each) => each.some((text) => text.subject)).length;
  const captions = table.above.filter((text) => text.subject);
  const across = subjectsIn(ofColumns) > Math.max(1, subjectsIn(ofRows));
  const caption = subjectsIn(ofRows) === 0 && !across ? captions[0] : undefined;

  let previous: Text | undefined;
  return table.rows.flatMap((row, rowAt) => {
    const ofRow = ofRows[rowAt] ?? [];
    const continues = ofRow.every(describesFigures) && (ofRow.length > 0 || caption !== undefined);
    const rowLabel = labelAmong(ofRow) ?? (continues ? (caption ?? previous) : undefined);
    previous = rowLabel;
    return placesIn(row, table).flatMap(({ column, keys, ...place }) => {
      const ofColumn = ofColumns[column] ?? [];
      const label = across ? labelAmong(ofColumn) : rowLabel;
      const heads = [...keys, ...(across ? [...ofRow, ...ofColumn] : [...ofColumn, ...ofRow])];
      const own = heads.filter(
        (text) => text !== label && !text.subject && (across || isUnderstood(text) || !ofRow.includes(text)),
      );
      return label ? [{ ...place, label, heads: own, series: across ? rowAt : column }] : [];
    });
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
  if (row.figures.some(({ keys, figure }) => keys.length > 0 || figure.unit === 'points')) return places;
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
