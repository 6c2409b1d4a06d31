import { type Box, union } from '../geometry';
import { groupBy, sum } from '../statistics';
import { FOREIGN, type Role } from '../text/header-words';
import type { Figure, Text } from '../text/token';
import type { Fact } from './assign-roles';

export type Field = Exclude<Role, 'other'>;
export const FIELDS: readonly Field[] = ['raw', 'full', 'deviation', 'grade', 'percent'];

/** Where one value is printed. The two values of a pair share one. */
export interface Source {
  readonly box: Box;
  readonly figure?: Figure;
  readonly roles: readonly Role[];
  /** How far it is from the wanted figure, by its headers. */
  readonly distance: number;
  /** Why this may be the wrong place: no header says that it is the right one, or another place looks as right. */
  readonly doubt?: 'guessed' | 'contested';
}

/** One subject or total, and where its values are. */
export interface Entry {
  readonly label: Text;
  readonly box: Box;
  readonly sources: Readonly<Partial<Record<Field, Source>>>;
}

export const nameOf = ({ subject, text }: Text): string => subject?.name ?? text;

/** Picks, for each subject of one table, the cell that holds each wanted value. */
export function gatherEntries(all: readonly Fact[]): Entry[] {
  const sat = all.filter(
    ({ figure, roles }) => roles[0] !== 'other' && roles[0] !== 'full' && /\d/.test(figure?.text ?? ''),
  );
  const latest = Math.max(...sat.flatMap(({ sitting }) => sitting ?? []));
  const facts = all.filter(({ sitting }) => sitting === undefined || sitting === latest);
  // A guess yields to a header, unless that header says that its figures are not the wanted ones.
  const told = facts.filter(({ guessed, figure }) => figure && !guessed);
  const usable = facts.filter(
    ({ roles: [role], guessed, distance }) =>
      !guessed ||
      !told.some((fact) => role && fact.roles.includes(role) && fact.distance < Math.max(0, distance) + 0.5),
  );

  return groupBy(usable, (fact) => fact.label).flatMap((group) => {
    const label = group[0]?.label;
    if (!label) return [];
    const sources: Partial<Record<Field, Source>> = {};
    for (const field of FIELDS) {
      // Another pair than the score's, such as a rank under a misread header, says nothing of its full marks.
      const fits = ({ roles, box, figure }: Fact): boolean =>
        field !== 'full' || roles.length < 2 || (figure?.lines?.[0].box ?? box) === sources.raw?.box;
      sources[field] = bestSource(group.filter(fits), field);
    }
    // A column under 全国 whose role went unread may be the wanted one, and this a narrower scope's.
    const national = facts.some((fact) => fact.label === label && fact.roles[0] === 'deviation' && fact.distance <= -1);
    if (national && sources.deviation && sources.deviation.distance >= 0)
      sources.deviation = { ...sources.deviation, doubt: 'contested' };
    const printedFull =
      label.full ?? group.find(({ roles }) => roles[0] === 'raw')?.heads.find((head) => head.full)?.full;
    if (printedFull && !sources.full?.figure)
      sources.full = { box: printedFull.box, figure: printedFull, roles: ['full'], distance: 0 };
    const boxes = FIELDS.flatMap((field) => (field === 'percent' ? [] : (sources[field]?.box ?? [])));
    return boxes.length > 0 ? [{ label, sources, box: union([label.box, ...boxes]) }] : [];
  });
}

function bestSource(facts: readonly Fact[], field: Field): Source | undefined {
  // Full marks beside a converted score are still likely to be the paper's, but a pair beside the score is surer.
  const costOf = (fact: Fact): number =>
    fact.distance +
    (fact.sitting === undefined ? 0 : 0.1) -
    (fact.roles.length > 1 ? 0.2 : 0) +
    (fact.figure ? 0 : 0.05);
  const [best, ...others] = facts.filter(({ roles }) => roles.includes(field)).sort((a, b) => costOf(a) - costOf(b));
  if (!best || best.distance >= FOREIGN - 1) return undefined;
  const rivals = others.filter(
    (other) => costOf(other) === costOf(best) && other.figure && other.figure.text !== best.figure?.text,
  );
  // So many scores of one subject are those of its single questions.
  if (rivals.length > 1 && rivals.every(({ series }) => series === best.series)) return undefined;
  const parts = [best, ...others].filter((part) => costOf(part) === costOf(best));
  const whole = parts.length > 1 && others.find((other) => isSumOf(parts, other));
  if (whole) return sourceOf(whole, field);
  return { ...sourceOf(best, field), doubt: rivals.length > 0 ? 'contested' : best.guessed ? 'guessed' : undefined };
}

const isSumOf = (parts: readonly Fact[], { heads, figure }: Fact): boolean =>
  heads.some(({ total }) => total) &&
  Number.parseInt(figure?.text ?? '', 10) === sum(parts.map((part) => Number.parseInt(part.figure?.text ?? '', 10)));

function sourceOf({ box, figure, roles, distance }: Fact, field: Field): Source {
  const line = figure?.lines?.[roles.indexOf(field)];
  return line ? { box: line.box, figure: line, roles: [field], distance } : { box, figure, roles, distance };
}
