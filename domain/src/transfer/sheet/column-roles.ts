import { isTotalLabel } from '../../catalog/match-label';
import { nameKey } from '../../records/typed-text';
import type { Grid } from './cell';
import { type Field, type Heading, type Measure, measureOf, type Vocabulary } from './heading';
import { isBlank, readValue } from './read-value';
import { readDate } from './sheet-date';

/** A column of values. Without a label, each line names its own subject. */
export interface ValueColumn {
  readonly index: number;
  readonly label?: string;
  readonly measure?: Exclude<Measure, 'other'>;
  readonly full?: number;
}

export interface ColumnRoles {
  /** `measure` is a column that says whether a line holds 得点 or 偏差値. `area` is the 教科 beside a 科目. */
  readonly fields: Readonly<Partial<Record<Field | 'measure' | 'area', number>>>;
  readonly values: readonly ValueColumn[];
  /** The headings of columns that hold something which the app does not keep. */
  readonly unused: readonly string[];
  /** Beside 換算 or 満点, 配点 is what a university allots to a paper. Alone, it is the paper's full marks. */
  readonly hasWeights: boolean;
}

const SAMPLE_LINES = 200;
const BESIDE_WEIGHTS = /^満点$|^.{0,12}(?:換算|傾斜).{0,5}$/;
const QUANTITY = /^[\d０-９.]+\s*(?:分|時間|位|人|[%％]|min)$/;

export const isWeight = ({ hasWeights }: Pick<ColumnRoles, 'hasWeights'>, title: string): boolean =>
  hasWeights && title.includes('配点');

/** Joins a column's heading cells. A merged cell is stored in its first column only, so it carries to the right. */
function stackedHeadings(rows: Grid, width: number, words: Vocabulary): Heading[] {
  const carried: Heading[] = [];
  return Array.from({ length: width }, (_, index) =>
    rows.reduce<Heading>((above, row, level) => {
      const own = words.heading(row[index] ?? '');
      if (row[index]) carried[level] = own;
      const group = carried[level - 1];
      const joined = `${above.label ?? group?.label ?? ''} ${own.label}`.trim();
      const joins = own.label && (words.isSubject(joined) || (above.label && !words.isSubject(own.label)));
      return {
        field: above.field ?? own.field,
        label: joins ? joined : (own.label ?? above.label),
        measure: own.measure ?? above.measure ?? (own.label && !group?.label ? group?.measure : undefined),
        full: own.full ?? above.full,
      };
    }, {}),
  );
}

const isText = (text: string): boolean => {
  const reading = readValue('raw', text);
  return reading !== null && 'code' in reading && reading.code === 'notScore';
};

function findFields(
  headings: readonly Heading[],
  lines: Grid,
  bySubject: boolean,
  words: Vocabulary,
): ColumnRoles['fields'] {
  const sample = lines.slice(0, SAMPLE_LINES);
  const filled = headings.map((_, index) => sample.map((line) => line[index] ?? '').filter((text) => !isBlank(text)));
  const fields: Partial<Record<keyof ColumnRoles['fields'], number>> = {};
  for (const [index, { field }] of headings.entries()) {
    if (!field || (field === 'subject' && !bySubject)) continue;
    const earlier = fields[field];
    if (field === 'subject') Object.assign(fields, { subject: index, area: earlier });
    else if (earlier === undefined || (filled[index]?.length ?? 0) > (filled[earlier]?.length ?? 0))
      fields[field] = index;
  }

  // Corner cells are often blank or say something else, so these three are also known by what they hold.
  const holding = (test: (text: string) => unknown): number | undefined => {
    const counts = headings.map(({ label, measure }, index) => {
      const texts = filled[index] ?? [];
      const free = !measure && !words.isSubject(label) && !Object.values(fields).includes(index);
      const passing = free ? texts.filter(test) : [];
      return passing.length * 2 >= texts.length ? new Set(passing).size : 0;
    });
    const most = counts.reduce((a, b) => Math.max(a, b), 0);
    return most > 0 ? counts.indexOf(most) : undefined;
  };
  const measures = bySubject ? undefined : holding(measureOf);
  if (measures !== undefined && filled[measures]?.some((text) => measureOf(text) === 'raw')) fields.measure = measures;
  fields.date ??= fields.month ?? holding((text) => !/^\d+\.\d+$/.test(text) && readDate(text));
  fields.name ??= holding((text) => isText(text) && !QUANTITY.test(text));
  return fields;
}

const labelsOf = (headings: readonly Heading[]): string[] =>
  headings.flatMap(({ label, field }) => (label && !field ? [label] : []));

/** Whether a measure stands alone just before each subject and nowhere else: 偏差値, 国語, 偏差値, 物理. */
function leadsEachSubject(headings: readonly Heading[], measure: Measure | undefined): boolean {
  const after = headings.filter((_, index) => headings[index - 1]?.measure === measure);
  const count = labelsOf(headings).length;
  return (
    count > 1 &&
    labelsOf(after).length === count &&
    headings.filter((each) => each.measure === measure).length === count
  );
}

/** The subject beside a bare 偏差値, unless it is the only one and no subject comes after: then it is the exam's. */
function ownerOf(headings: readonly Heading[], index: number, words: Vocabulary): string | undefined {
  if (leadsEachSubject(headings, headings[index]?.measure)) return headings[index + 1]?.label;
  const before = labelsOf(headings.slice(0, index));
  const owner = before.at(-1);
  const alone = headings.filter(({ measure }) => measure === headings[index]?.measure).length === 1;
  const last = !headings.slice(index).some(({ label }) => words.isSubject(label));
  const several = new Set(before.map(nameKey)).size > 1;
  return alone && last && several && owner && !isTotalLabel(owner) ? undefined : owner;
}

export function columnRoles(headingRows: Grid, lines: Grid, bySubject: boolean, words: Vocabulary): ColumnRoles {
  const width = [...headingRows, ...lines].reduce((most, line) => Math.max(most, line.length), 0);
  const stacked = stackedHeadings(headingRows, width, words);
  const fields = { ...findFields(stacked, lines, bySubject, words) };
  const taken = new Set(Object.values(fields));
  const headings = stacked.map((heading, index): Heading => (taken.has(index) ? {} : heading));
  const values: ValueColumn[] = [];
  const unused: string[] = [];
  const hasWeights = [...headingRows, ...lines.slice(0, SAMPLE_LINES)].flat().some((text) => BESIDE_WEIGHTS.test(text));

  for (const [index, { label: written, measure, full, field }] of headings.entries()) {
    if (taken.has(index)) continue;
    const label = written ?? (measure && !bySubject ? ownerOf(headings, index, words) : undefined);
    const heading = headingRows
      .map((row) => row[index] ?? '')
      .join(' ')
      .trim();
    // A score has one comment, so a 備考 beside a コメント is left out.
    const spare = measure === 'comment' && values.some((each) => each.measure === measure && each.label === label);
    const weight = isWeight({ hasWeights }, heading);
    const kept = !field && !spare && measure !== 'other' && !(weight && measure === 'full');
    if (kept && (bySubject ? measure && !label : label || !heading)) {
      values.push({ index, label, measure, full: weight ? undefined : full });
    } else if (!label && measure === 'deviation') fields.overallDeviation ??= index;
    else if (!label && measure === 'grade') fields.overallGrade ??= index;
    else if (heading && lines.some((line) => line[index])) unused.push(heading);
  }
  // Columns past the sheet's edge, where the student can type what it lacks.
  if (fields.date === undefined) Object.assign(fields, { name: fields.name ?? width + 1, date: width });
  return { fields, values, unused, hasWeights };
}
