import { tidy } from './exact';
import { type NoTotal, scoreTable, type TableScore } from './score-table';
import type { Sheet } from './sheet';
import type { TableRules } from './table-rules';

/** A total held against a line. Only a total that can be trusted has a margin, so none reads as a false shortfall. */
export type Verdict = { readonly target: number | null } & (
  | {
      /** noTable: the stage carries no points, as on a route that uses the common test only as a gate. */
      readonly status: 'noTable' | NoTotal;
      readonly score: null;
      readonly margin: null;
    }
  | {
      readonly status: 'requirementNotMet' | 'incomplete' | 'noTarget';
      readonly score: TableScore;
      readonly margin: null;
    }
  | {
      /** The lower paper is counted until the student says which came first. The margin is that of the lower. */
      readonly status: 'orderNeeded';
      readonly score: TableScore;
      readonly margin: number | null;
    }
  | { readonly status: 'reached' | 'short'; readonly score: TableScore; readonly margin: number }
);

export type Status = Verdict['status'];

/** Whether the total is missing or could still be far off, so that nothing should be worked out from it. */
export const isUnsettled = ({ status }: Verdict): boolean =>
  status === 'incomplete' || status === 'requirementNotMet' || status === 'needsUpdate' || status === 'tooComplex';

export function verdictOf(table: TableRules | undefined, sheet: Sheet, target: number | null): Verdict {
  const score = table ? scoreTable(table, sheet) : 'noTable';
  if (typeof score === 'string') return { status: score, score: null, target, margin: null };
  if (score.fullTotal === 0) return { status: 'noTable', score: null, target, margin: null };
  if (!score.requirementMet) return { status: 'requirementNotMet', score, target, margin: null };
  if (!score.complete) return { status: 'incomplete', score, target, margin: null };

  const margin = target === null ? null : tidy(score.total - target);
  if (score.orderNeeded) return { status: 'orderNeeded', score, target, margin };
  if (margin === null) return { status: 'noTarget', score, target, margin };
  return { status: margin >= 0 ? 'reached' : 'short', score, target, margin };
}
