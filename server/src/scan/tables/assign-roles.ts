import { overlapY } from '../geometry';
import { groupBy, sum } from '../statistics';
import { FOREIGN, LONE_SCORE_WORDS, type Role } from '../text/header-words';
import { describesFigures, isUnderstood, type Text } from '../text/token';
import { isFullMarks, USUAL_FULL_MARKS } from '../values/parse-figure';
import type { Cell } from './list-cells';
import { areFullMarks, belie, endsInFullMarks, LETTER_GRADE, most, PAIR, startsWithLarger } from './looks-of-figures';

/** A cell, and what it holds. */
export interface Fact extends Cell {
  /** Two for a pair such as 78/100. */
  readonly roles: readonly Role[];
  readonly distance: number;
  readonly sitting?: number;
  /** No header says so: the role comes from how the figures look. */
  readonly guessed: boolean;
}

const PAIR_WITHOUT_SLASH = /^1?\d\d[12]00$|^\d+ (?:[17] )?(?:[12]00|50)$/;

export function assignRoles(cells: readonly Cell[]): Fact[] {
  const sittings = new Set(cells.flatMap(({ heads }) => heads.flatMap(({ header }) => header.sitting ?? [])));
  const series = new Map(groupBy(cells, (cell) => cell.series).map((group) => [group[0]?.series, group]));
  const facts = cells.map((cell): Fact => {
    const alike = series.get(cell.series) ?? [];
    const told = toldRoles(cell, alike);
    // Over pairs, the 平均点 of 得点/平均点 speaks only of the second figure.
    const [first, second] = cell.heads;
    const ofSecond = told?.[1] === 'other' && first && second && overlapY(first.box, second.box) > 0;
    const headers = cell.heads.filter((head) => !ofSecond || head !== second).map(({ header }) => header);
    const orders = headers.flatMap(({ sitting }) => sitting ?? []);
    const question = cell.heads.some(
      (head, at) => (at === 0 && head.header.aside && !describesFigures(head)) || /[設大][問間](?!別)/.test(head.text),
    );
    // A sum may add class work to the exam, and 本人 may span anything, so a plainly headed score comes first.
    const vague =
      cell.heads.some(({ total }) => total) || (first && LONE_SCORE_WORDS.test(first.text)) || (!told && isNamed(cell));
    return {
      ...cell,
      ...(told ? { roles: told, guessed: false } : guessRoles(cell, alike)),
      distance:
        sum(headers.map(({ distance }) => distance)) + (question ? FOREIGN : 0) + (vague ? 0.3 : told ? 0 : 0.02),
      sitting: sittings.size > 1 && orders.length > 0 ? orders.reduce((a, b) => a + b) : undefined,
    };
  });
  return facts.map((fact, at) => (lostItsSlash(facts[at - 1], fact) ? { ...fact, roles: ['full'] } : fact));
}

/** In 得点 53 100, one word leads up to both figures. */
function lostItsSlash(score: Fact | undefined, { label, roles, figure, heads: [head], box }: Fact): boolean {
  const key = score?.heads[0];
  const keyed = key && overlapY(key.box, box) > 0 && (!head || head.box.left <= key.box.left);
  const scores = score?.label === label && [score.roles, roles].every((each) => each.join() === 'raw');
  return Boolean(keyed && scores && USUAL_FULL_MARKS.test(figure?.text ?? ''));
}

function toldRoles(cell: Cell, alike: readonly Cell[]): readonly Role[] | undefined {
  const { figure, heads } = cell;
  // 本人 means a score only if no header over it says more.
  const vague = ({ text }: Text): number => Number(LONE_SCORE_WORDS.test(text));
  const [first, ...rest] = heads
    .toSorted((a, b) => vague(a) - vague(b))
    .flatMap(({ header }) => header.roles)
    .filter((role) => suits(role, cell, alike));
  if (figure?.unit === 'points' && (figure.text.includes('中') || endsInFullMarks(figure.text))) return ['raw', 'full'];
  if (figure?.unit === 'other') return ['other'];
  if (figure?.unit && figure.unit !== 'points' && !figure.text.includes('/') && first !== 'other') return [figure.unit];
  if (figure?.text.startsWith('/')) return [first === 'other' || first === 'deviation' ? first : 'full'];
  if (first === 'raw' || first === 'deviation') {
    // A key also stands before the grade that trails its figure, and a row's head before all of its figures.
    if (figure && LETTER_GRADE.test(figure.text) && most(alike, LETTER_GRADE)) return ['grade'];
    if (figure?.bracketed && !heads[0]?.text.includes('内は')) return [rest[0] ?? 'other'];
  }
  const paired = PAIR.test(figure?.text ?? '') || (!figure?.unit && most(alike, PAIR));
  if (first === 'raw' && (paired || (rest[0] === 'full' && most(alike, (text) => text.length > 3))))
    return ['raw', rest[0] === 'other' && !most(alike, endsInFullMarks) ? 'other' : 'full'];
  if (first === 'full' && paired) return most(alike, startsWithLarger) ? ['full', 'raw'] : ['raw', 'full'];
  if (first === 'deviation' && paired) return ['deviation', 'other'];
  return first && [first];
}

/** A header that the figures under it belie was misread, or belongs to other figures. */
function suits(role: Role, { figure }: Cell, alike: readonly Cell[]): boolean {
  const belied = (pattern: RegExp): boolean => pattern.test(figure?.text ?? '') || (!figure && most(alike, pattern));
  if (role === 'full' || role === 'percent')
    return !belie(alike, role) || (figure !== undefined && !belie([{ figure }], role) && !most(alike, /\.|^\D/));
  if (role === 'raw') return !areFullMarks(alike);
  if (role === 'deviation') return !endsInFullMarks(figure?.text ?? '') || /\./.test(figure?.text ?? '');
  return role !== 'grade' || !belied(/^\/? ?\d\d[.,]?\d|\d\d ?\/ ?\d\d/);
}

/** A header that was read well and is not known most likely names something that is not wanted. */
const isNamed = ({ heads: [head] }: Cell): boolean => head !== undefined && !isUnderstood(head) && head.chance > 0.8;

function guessRoles(cell: Cell, alike: readonly Cell[]): Pick<Fact, 'roles' | 'guessed'> {
  const { figure, heads } = cell;
  const text = figure?.text ?? '';
  const named = isNamed(cell);
  if (text.includes('中') || endsInFullMarks(text) || (figure?.unit === undefined && most(alike, endsInFullMarks)))
    return { roles: ['raw', 'full'], guessed: named };
  if (heads.length === 0 && PAIR_WITHOUT_SLASH.test(text)) return { roles: ['raw', 'full'], guessed: true };
  if (figure?.bracketed && /^\d/.test(text))
    return {
      roles: [isFullMarks(Number(text)) && most(alike, (each) => isFullMarks(Number(each))) ? 'full' : 'other'],
      guessed: false,
    };
  if (figure?.unit === 'points') return { roles: ['raw'], guessed: named };
  // A column of tick boxes is read as D or C all the way down.
  const ticks =
    alike.length > 3 && new Set(alike.flatMap((each) => each.figure?.text.match(/[A-Z]/i) ?? [])).size === 1;
  if (ticks && most(alike, /^[CDc0]$/)) return { roles: ['other'], guessed: true };
  if (LETTER_GRADE.test(text) || most(alike, LETTER_GRADE)) return { roles: ['grade'], guessed: named };
  if (alike.length > 2 && most(alike, USUAL_FULL_MARKS)) return { roles: ['full'], guessed: named };
  // Percentages of 100 or 200 marks all end in .0 or .5.
  const round = alike.length > 2 && alike.every((each) => !/\.[1-46-9]/.test(each.figure?.text ?? ''));
  if (!named && !round && most(alike, /^[2-8]\d\.\d$/)) return { roles: ['deviation'], guessed: true };
  // Under the name of an exam, such as 中間, or under 計 after its questions, a whole number is its score.
  const ofExam =
    heads.length > 0 &&
    heads.every((head) => head.total || head.header.sitting !== undefined || head.text.includes('今回'));
  return { roles: [most(alike, /^1?\d\d$/) ? 'raw' : 'other'], guessed: !ofExam };
}
