import { type Box, centreY, heightOf, overlapX, union } from '../geometry';
import { cheapest, median } from '../statistics';
import { describesFigures, isUnderstood, namesLine, type Text } from '../text/token';
import { columnHeads } from './column-heads';
import { type Place, placesAlong, placesIn } from './find-places';
import type { Row } from './find-rows';
import type { Table } from './find-tables';
import { findTiers, headsOfTier } from './find-tiers';
import { headsInOrder } from './header-lines';
import { rowHeads } from './row-heads';
import { withoutNotes, withSubjectSums } from './tidy-heads';

/** One place in a table, with everything that is said about it. */
export interface Cell extends Pick<Place, 'box' | 'figure'> {
  /** The subject or total that it belongs to. */
  readonly label: Text;
  /** Its keys and headers, the most telling first. */
  readonly heads: readonly Text[];
  /** Cells of one kind share this: their column, or their row where subjects run across. */
  readonly series: string;
}

/** `labels` are all the subjects and totals of the page. */
export function listCells(table: Table, labels: readonly Text[]): Cell[] {
  const ofColumns = withSubjectSums(columnHeads(table));
  const tiers = findTiers(table);
  const ofRows = withSubjectSums(withoutNotes(rowHeads(table)));
  const subjectsIn = (heads: typeof ofRows): number =>
    new Set(heads.flatMap((each) => each.find((text) => text.subject) ?? [])).size;
  // Where figures carry their own words, the names over them head blocks and not columns.
  const figures = table.rows.flatMap((row) => row.figures);
  const keyed = figures.filter(({ keys }) => keys.length > 0).length > 0.3 * figures.length;
  const namedUnder = table.above.some(({ box }) => table.rows.every((row) => centreY(box) > row.box.bottom));
  const across = !keyed && subjectsIn(ofColumns) > Math.max(namedUnder ? 0 : 1, subjectsIn(ofRows));
  const ragged = isRagged(table);
  const inOrder = ragged && !keyed ? headsInOrder(table) : [];
  const headed = ofColumns.some((heads) => heads.some(describesFigures));
  const ruled = across || (!ragged && !isBarChart(table) && (headed || isAligned(table)));
  const listed = ofRows.filter((heads) => heads.some((text) => text.subject)).length > table.rows.length / 2;

  return table.rows.flatMap((row, rowAt) => {
    const tier = across ? undefined : tiers.get(rowAt);
    // A name over the figures is not beside them: each figure finds its own block.
    const ofRow = tier
      ? [tier.label]
      : (ofRows[rowAt] ?? []).filter(({ box }) => row.head || overlapX(box, row.box) <= 0);
    // Among subjects, a head that is only like a header is a badly read name.
    const misread = listed && row.head?.respelt ? row.head : undefined;
    // In a list of subjects, a row with no head is one whose name was missed.
    const adoptable =
      ofRow.every(describesFigures) && (ofRow.length > 0 || !listed || ofRow.length < (ofRows[rowAt]?.length ?? 0));
    const places = ruled ? placesIn(row, table) : placesAlong(row, table);
    return places.flatMap(({ column, keys, ...place }) => {
      // A figure in brackets shares the header of the figure before it, as in 偏差値(ランク).
      const shares = place.figure?.bracketed && ofColumns[column]?.length === 0;
      const over =
        (ruled ? ofColumns : places.length === inOrder.length ? inOrder : [])[ruled && shares ? column - 1 : column] ??
        [];
      const ofColumn = tier ? headsOfTier(over, tier, table.legends) : over;
      const label = across
        ? labelAmong(ofColumn)
        : (misread ?? labelAmong(ofRow) ?? (adoptable ? ownerOf(row, place.box, labels, table) : undefined));
      const legends = place.figure?.bracketed ? table.legends.filter(({ text }) => text.includes('内は')) : [];
      const heads = [...keys, ...legends, ...(across ? [...ofRow, ...ofColumn] : [...ofColumn, ...ofRow])];
      const own = heads.filter(
        (text) => text !== label && !text.subject && (across || isUnderstood(text) || !ofRow.includes(text)),
      );
      const series = across ? `${rowAt} ${ofColumn[0]?.header.roles ?? ''}` : `${column} ${tier?.upper ?? false}`;
      return label ? [{ ...place, label, heads: own, series }] : [];
    });
  });
}

/** Plain lines put each figure wherever its name ends, and so make more columns than any row has figures. */
const isAligned = ({ rows, columns }: Table): boolean =>
  columns.length <= Math.max(...rows.map(({ figures }) => figures.length)) &&
  rows.every(({ figures }) => figures.every(({ figure }) => columns.some((box) => overlapX(box, figure.box) > 0)));

/** Each row's figures start where its name ends, however long that is. */
function isRagged({ rows, size }: Table): boolean {
  const starts = rows.flatMap(({ head, box }) => (head && box.left - head.box.right < 2 * size ? [box.left] : []));
  const astray = starts.filter((start) => Math.abs(start - median(starts)) > 0.6 * size);
  return starts.length > 0.7 * rows.length && astray.length > Math.max(1, 0.25 * starts.length);
}

/** Each figure stands where its bar ends, so what stands over them is a legend. */
const isBarChart = ({ rows }: Table): boolean =>
  rows.length > 3 &&
  rows.every(({ figures }) => figures.length === 1 && figures[0]?.figure.unit === 'points') &&
  rows.filter(({ box }, at) => Math.abs(box.right - (rows[at - 1] ?? { box }).box.right) > heightOf(box) / 2).length >
    rows.length / 2;

/** In lines of text: how far over its figures a subject may stand. */
const TALLEST_BLOCK = 12;

/** The subject that heads the block in which a figure stands: the nearest one over it or at its upper left. */
function ownerOf(row: Row, figure: Box, labels: readonly Text[], { size }: Table): Text | undefined {
  const line = union([row.head?.box ?? row.box, figure]);
  // A list may show each grade as a badge before the name.
  const badge = !row.head && row.figures.every((each) => /^[SA-Gsc]/.test(each.figure.text));
  return cheapest(labels, ({ box }) => {
    const rise = (centreY(figure) - centreY(box)) / size;
    if (badge && Math.abs(rise) < 1 && box.left > figure.left && box.left - figure.right < 3 * size) return -1;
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
