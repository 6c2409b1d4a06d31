import { paperOfLabel } from '@grade/domain/catalog/match-label';
import { DEVIATION_USUAL } from '@grade/domain/records/result';
import { sum } from '../statistics';
import { nameOf } from '../tables/gather-entries';
import { isFullMarks, standingOf } from './parse-figure';
import type { Values } from './read-values';
import type { Verdict } from './vote';

/** Uses what a card tells twice to confirm a value, to swap it for a rival reading, or to doubt it. */
export function crossCheck(lines: readonly Values[]): Values[] {
  // Written mocks, which have no line for リスニング, mark a paper out of up to twice what the common test does.
  const scale = lines.some(({ entry }) => paperOfLabel(nameOf(entry.label))?.id === 'listening') ? 1 : 2;
  const ranged = checkZeros(lines).map((line) => checkRanges(line, scale));
  return checkGrades(checkTotal(ranged.map(checkPercent)));
}

/** Keeps a value that passes, else takes a rival that does. Either way a failed value is no longer sure. */
function mustPass<T>(verdict: Verdict<T> | undefined, passes: (value: T) => boolean): Verdict<T> | undefined {
  if (!verdict || passes(verdict.value)) return verdict;
  return { ...verdict, value: verdict.rivals.find(passes) ?? verdict.value, sure: false, firm: false };
}

const confirmed = <T>(value: T): Verdict<T> => ({ value, sure: true, firm: true, confirmed: true, rivals: [] });

/** Some typefaces slash their zeros, which blur into eights. Full marks of 108 give that away for the whole card. */
function checkZeros(lines: readonly Values[]): readonly Values[] {
  if (!lines.some(({ full }) => full && full.value % 10 === 8)) return lines;
  const doubted = (verdict?: Verdict<number>): Verdict<number> | undefined =>
    mustPass(verdict && { ...verdict, rivals: [] }, (value) => !String(value).includes('8'));
  return lines.map(({ full, ...line }) => ({
    ...line,
    raw: doubted(line.raw),
    deviation: doubted(line.deviation),
    full: full && { ...full, ...doubted(full), value: Number(String(full.value).replace(/(?<=.)8/g, '0')) },
  }));
}

function checkRanges(line: Values, scale: number): Values {
  const full = mustPass(line.full, isFullMarks);
  const paper = paperOfLabel(nameOf(line.entry.label));
  const most =
    full?.value ?? (paper ? scale * paper.fullMarks : line.entry.label.total ? Number.POSITIVE_INFINITY : 200);
  return {
    ...line,
    full,
    raw: mustPass(line.raw, (raw) => raw <= most && Number.isInteger(2 * raw)),
    deviation: mustPass(line.deviation, (value) => value >= DEVIATION_USUAL.min && value <= DEVIATION_USUAL.max),
  };
}

function checkPercent(line: Values): Values {
  const { raw, full, percent } = line;
  if (!raw || !full || !percent) return line;
  const rounding = Number.isInteger(percent.value) ? 1 : 0.1;
  const match = [raw.value, ...raw.rivals].find(
    (value) => Math.abs((100 * value) / full.value - percent.value) < rounding,
  );
  if (match !== undefined) return { ...line, raw: confirmed(match) };
  return percent.sure ? { ...line, raw: { ...raw, sure: false } } : line;
}

function checkTotal(lines: readonly Values[]): readonly Values[] {
  const papers = new Set(lines.map(({ entry }) => paperOfLabel(nameOf(entry.label))?.id));
  const parts = lines.filter(({ entry: { label }, raw }) => {
    const whole = paperOfLabel(nameOf(label))?.partOf;
    return raw && !label.total && !(whole && papers.has(whole));
  });
  const [total] = lines
    .filter(({ entry, raw }) => entry.label.total && raw)
    .sort((a, b) => (b.raw?.value ?? 0) - (a.raw?.value ?? 0));
  if (!total?.raw || parts.length < 2) return lines;

  const missing = total.raw.value - sum(parts.map(({ raw }) => raw?.value ?? 0));
  const mendable = parts.filter(({ raw }) => raw?.rivals.includes(raw.value + missing));
  if (missing === 0 || mendable.length === 1)
    return lines.map((line) =>
      line.raw && parts.includes(line)
        ? { ...line, raw: confirmed(line.raw.value + (mendable.includes(line) ? missing : 0)) }
        : line,
    );

  // A total may leave papers out or weight them, so a mismatch counts only where the full marks add up.
  const comparable = total.full
    ? total.full.value === sum(parts.map(({ full }) => full?.value ?? 0))
    : Math.abs(missing) < 100;
  if (!comparable || !total.raw.sure) return lines;
  return lines.map((line) =>
    line.raw && parts.includes(line) && !line.raw.firm ? { ...line, raw: { ...line.raw, sure: false } } : line,
  );
}

/** Grades rise with deviation. Their bounds differ a little from paper to paper, hence the slack. */
const GRADE_SLACK = 3;

function checkGrades(lines: readonly Values[]): Values[] {
  const graded = lines.flatMap((line) =>
    line.grade && line.deviation ? [{ line, grade: line.grade.value, deviation: line.deviation.value }] : [],
  );
  const clashes = (line: Values, grade: string, deviation: number): number =>
    graded.filter((other) => {
      const apart = deviation - other.deviation;
      return (
        other.line !== line &&
        Math.abs(apart) > GRADE_SLACK &&
        apart * (standingOf(grade) - standingOf(other.grade)) < 0
      );
    }).length;
  const odd = graded.filter(({ line, grade, deviation }) => clashes(line, grade, deviation) > 1);
  // Where many clash, the card's grades do not follow deviation at all.
  if (odd.length > 2) return [...lines];
  return lines.map((line) => {
    const own = odd.find((each) => each.line === line);
    return own ? { ...line, grade: mustPass(line.grade, (grade) => clashes(line, grade, own.deviation) === 0) } : line;
  });
}
