import {
  BASIC_SCIENCE_PAIRS,
  ENGLISH,
  INFORMATION,
  JAPANESE,
  MATH,
  type Option,
  SCIENCE,
  SOCIAL,
} from '../../catalog/options';
import { SECOND_STAGE_PAPERS } from '../../catalog/second-stage-papers';
import { type FieldProblem, numberProblem } from '../../records/form-fields';
import { CATEGORIES, type Category } from '../../records/subject';
import { parseTypedNumber } from '../../records/typed-text';
import { POINTS_MAX, SLOTS_MAX, type Stage } from '../../records/university';
import { isBasicScience } from '../roster';
import type { SubjectFacts, SubjectGuide } from '../subject-guide';
import type { TableRules } from '../table-rules';
import { categoryOfLine, type Line, lineOf, linesOf, numberText, slotsOf, subjectsOfLine } from './line';
import { together } from './line-picks';
import { isLineValid } from './line-problems';

/** Which empty lines are offered: one for each subject, or one for each 教科. Lines with points are in both. */
export type Layout = 'subject' | 'category';

export interface TableForm {
  readonly layout: Layout;
  readonly lines: readonly Line[];
  readonly rescaleTo: string;
}

interface Shape {
  readonly options: readonly Option[];
  readonly count: number;
}

const USUAL: Partial<Record<Category, readonly Option[]>> = {
  japanese: JAPANESE,
  social: SOCIAL,
  math: MATH,
  science: SCIENCE,
  foreign: ENGLISH,
  information: INFORMATION,
};

const alone = ({ key }: Pick<SubjectFacts, 'key'>): Shape => ({ options: [{ [key]: 1 }], count: 1 });

function categoryShape(
  category: Category,
  usual: readonly Option[],
  own: readonly SubjectFacts[],
  guide: SubjectGuide,
): Shape {
  const named = subjectsOfLine({ options: usual });
  const basics = own.filter(({ paper }) => paper && isBasicScience(paper));
  const others = own.filter((facts) => !named.includes(facts.key) && !basics.includes(facts) && !facts.paper?.partOf);
  if (category === 'social' || category === 'science') {
    const options = [
      ...usual,
      ...(basics.length > 0 ? BASIC_SCIENCE_PAIRS : []),
      ...others.flatMap((each) => alone(each).options),
    ];
    const papersSat = own.length - basics.length + Math.min(1, basics.length);
    return { options, count: papersSat >= 2 ? 2 : 1 };
  }
  // A student who sits none of the usual papers (German, or subjects typed by hand) gets their own in their place.
  const replaced = others.length > 0 && others.length === own.length;
  return {
    options: replaced
      ? [
          together(
            others.map(({ key }) => key),
            guide,
          ),
        ]
      : usual,
    count: 1,
  };
}

const isPlain = (line: Line): boolean => subjectsOfLine(line).length === 1 && line.method === 'together';

function offeredFor(stage: Stage, guide: SubjectGuide): readonly SubjectFacts[] {
  const own = guide.offered.filter((facts) => facts.secondStage === (stage === 'secondStage'));
  if (stage !== 'secondStage') return own;
  const usual = Object.values(SECOND_STAGE_PAPERS).map((paper) => guide.of(paper.subjectId));
  const isNew = (facts: SubjectFacts): boolean =>
    !own.some(({ key, name }) => key === facts.key || name.ja === facts.name.ja || name.en === facts.name.en);
  return [...own, ...usual.filter((facts) => !facts.archived && isNew(facts))];
}

export const nextKey = (lines: readonly Line[]): number => Math.max(-1, ...lines.map((line) => line.key)) + 1;

export const emptyLine = ({ options, count }: Shape, key: number, guide: SubjectGuide): Line =>
  lineOf({ points: 0, options: [...options] }, count, key, guide);

/** Keeps every line that has points, and offers empty lines for the rest. */
export function withLayout(table: TableForm, layout: Layout, stage: Stage, guide: SubjectGuide): TableForm {
  const kept = table.lines.filter((line) => (parseTypedNumber(line.points) ?? 0) !== 0 || line.source?.points);
  const used = new Set(kept.flatMap(subjectsOfLine));
  const offered = offeredFor(stage, guide);
  const unused = offered.filter(({ key }) => !used.has(key));

  const byCategory = (category: Category): Shape[] => {
    const usual = USUAL[category];
    const lines = kept.filter((line) => categoryOfLine(line, guide) === category);
    const own = offered.filter((facts) => facts.category === category);
    if (usual && lines.length === 0) return [categoryShape(category, usual, own, guide)];
    return lines.every(isPlain) ? own.filter((each) => unused.includes(each) && !each.paper?.partOf).map(alone) : [];
  };
  const shapes = layout === 'subject' ? unused.map(alone) : CATEGORIES.flatMap(byCategory);
  const lines = [...kept, ...shapes.map((shape, at) => emptyLine(shape, nextKey(table.lines) + at, guide))];

  const rank = (line: Line): number => {
    const ids = subjectsOfLine(line);
    const at =
      layout === 'subject' && stage !== 'secondStage'
        ? offered.findIndex(({ key }) => ids.includes(key))
        : CATEGORIES.indexOf(categoryOfLine(line, guide) ?? 'other');
    return at < 0 ? offered.length + CATEGORIES.length : at;
  };
  return { ...table, layout, lines: lines.sort((a, b) => rank(a) - rank(b)) };
}

export function tableFormOf(table: TableRules | undefined, stage: Stage, guide: SubjectGuide): TableForm {
  const lines = linesOf(table?.slots ?? [], guide);
  const layout = stage === 'secondStage' || lines.every(isPlain) ? 'subject' : 'category';
  return withLayout({ layout, lines, rescaleTo: numberText(table?.rescaleTo) }, layout, stage, guide);
}

export const rescaleProblem = ({ rescaleTo }: TableForm): FieldProblem | null =>
  numberProblem(rescaleTo, { min: 0, max: POINTS_MAX });

/** What the form says so far. Lines and a rescale that have a problem are left out. */
export function rulesOf(table: TableForm, guide: SubjectGuide): TableRules {
  return {
    slots: table.lines.filter(isLineValid).flatMap((line) => slotsOf(line, guide)),
    rescaleTo: rescaleProblem(table) ? null : parseTypedNumber(table.rescaleTo),
  };
}

export const hasTooManySlots = (table: TableForm, guide: SubjectGuide): boolean =>
  rulesOf(table, guide).slots.length > SLOTS_MAX;

export const isTableValid = (table: TableForm, guide: SubjectGuide): boolean =>
  table.lines.every(isLineValid) && !rescaleProblem(table) && !hasTooManySlots(table, guide);
