import type { Mark, Sheet } from '../sheet';
import { capOf, type Gains, papersInPlay } from './gains';
import { type Goal, sharesOf, simulate } from './simulation';

type Split =
  | { readonly reachable: true; readonly gains: Gains }
  /** `shortBy` is what full marks on every scored paper would still leave. */
  | { readonly reachable: false; readonly shortBy: number };

const wholeCap = (mark: Mark): number => Math.floor(capOf(mark));

/**
 * A weighted share in proportion to points × room left is the same fraction of every paper's open raw points, so
 * one number, from 0 to 1, sets all the gains.
 */
const gainsAt = (papers: readonly Mark[], share: number): Record<string, number> =>
  Object.fromEntries(papers.map((mark) => [mark.subjectId, Math.round(wholeCap(mark) * share)]));

/** Enough to tell apart the steps of any two papers of up to 1,000 marks. */
const HALVINGS = 22;

/** Whole raw points that reach the target and leave nothing spare. Null if the table gives no total. */
export function suggestSplit(goal: Goal, sheet: Sheet): Split | null {
  const now = simulate(goal, sheet);
  if (!now) return null;
  if (now.gap === 0) return { reachable: true, gains: {} };
  const reaches = (gains: Gains): boolean => simulate(goal, sheet, gains)?.gap === 0;

  const scored = papersInPlay(goal.table, sheet).filter((mark) => mark.state === 'scored');
  const shares = sharesOf(now.score);
  const counting = scored.filter((mark) => shares.has(mark.subjectId));
  // A paper that does not count yet is asked for only when the target needs it to overtake another.
  const papers = [counting, scored].find((each) => reaches(gainsAt(each, 1)));
  if (!papers) {
    const best = simulate(goal, sheet, gainsAt(scored, 1));
    return best && { reachable: false, shortBy: best.gap };
  }

  let [low, high] = [0, 1];
  for (let round = 0; round < HALVINGS; round++) {
    const middle = (low + high) / 2;
    if (reaches(gainsAt(papers, middle))) high = middle;
    else low = middle;
  }

  // Spare points are taken back in turn. One that is needed stays needed, as the others only go down.
  const gains = gainsAt(papers, high);
  for (let loose = Object.keys(gains); loose.length > 0; ) {
    loose = loose.filter((id) => {
      const fewer = (gains[id] ?? 0) - 1;
      if (fewer < 0 || !reaches({ ...gains, [id]: fewer })) return false;
      gains[id] = fewer;
      return true;
    });
  }
  return { reachable: true, gains: Object.fromEntries(Object.entries(gains).filter(([, gain]) => gain > 0)) };
}
