import { roundExact, tidy } from '../exact';
import { scoreTable, type TableScore } from '../score-table';
import type { Mark, Sheet } from '../sheet';
import type { TableRules } from '../table-rules';
import { capOf, type Gains, papersInPlay, withGains } from './gains';

/** What a plan aims at. In the second stage, `carried` is the common test and `target` the passing total. */
export interface Goal {
  readonly table: TableRules;
  readonly target: number;
  readonly carried?: TableScore | null;
}

export const totalToward = ({ carried }: Pick<Goal, 'carried'>, score: TableScore): number =>
  carried ? score.plus(carried) : score.total;

interface PlannedTotal {
  readonly score: TableScore;
  readonly total: number;
  readonly margin: number;
  /** What is still to be found. It never goes below 0. */
  readonly gap: number;
}

/** Re-scores the plan through the table, because a gain can change which paper counts. Null if it gives no total. */
export function simulate(goal: Goal, sheet: Sheet, gains?: Gains): PlannedTotal | null {
  const score = scoreTable(goal.table, gains ? withGains(sheet, gains) : sheet);
  if (typeof score === 'string') return null;
  const total = totalToward(goal, score);
  const margin = tidy(total - goal.target);
  return { score, total, margin, gap: Math.max(0, tidy(-margin)) };
}

export interface PaperShare {
  readonly earned: number;
  readonly points: number;
}

/** The weighted points of each paper that counts. A 国語 made of parts is shared out among them. */
export function sharesOf(score: TableScore): ReadonlyMap<string, PaperShare> {
  const papers = score.slots.flatMap((slot) => slot.papers);
  return new Map(
    papers.flatMap(({ subjectId, parts, raw, fullMarks, earned, points }): [string, PaperShare][] => {
      if (!parts) return [[subjectId, { earned, points }]];
      return parts.map((part) => [
        part.subjectId,
        {
          earned: tidy(earned * (raw ? (part.raw ?? 0) / raw : part.fullMarks / fullMarks)),
          points: tidy((points * part.fullMarks) / fullMarks),
        },
      ]);
    }),
  );
}

export interface PlanRow extends Mark {
  readonly cap: number;
  /** What the next raw point adds to the total, or the last one at full marks. */
  readonly pointWorth: number;
}

/** One row for each of the student's papers that the table can count, in the table's order. */
export function planRows(table: TableRules, sheet: Sheet): readonly PlanRow[] {
  const now = scoreTable(table, sheet);
  if (typeof now === 'string') return [];
  const { exactTotal } = now;
  return papersInPlay(table, sheet).map((mark) => {
    const cap = capOf(mark);
    const moved = scoreTable(table, withGains(sheet, { [mark.subjectId]: cap >= 1 ? 1 : -Math.min(1, mark.raw ?? 0) }));
    const pointWorth = typeof moved === 'string' ? 0 : roundExact(moved.exactTotal.sub(exactTotal).abs(), 4);
    return { ...mark, cap, pointWorth };
  });
}
