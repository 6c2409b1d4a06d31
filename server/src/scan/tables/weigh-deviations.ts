import { groupBy } from '../statistics';
import { standingOf } from '../values/parse-figure';
import type { Fact } from './assign-roles';

/** Less than the step between two scopes, so a header that was read still counts for more. */
const GRADED_LEAD = 0.5;

/**
 * A card's grades are cut from its national deviation values, and from no other column. So their order proves a
 * column whose header could not be read, and picks between two whose scopes could not.
 */
export function weighDeviations(facts: readonly Fact[]): Fact[] {
  const grades = new Map(
    facts
      .filter(({ roles, figure }) => roles[0] === 'grade' && /^(?:[SA-G][1-3]?|\d+)$/i.test(figure?.text ?? ''))
      .map(({ label, figure }) => [label, standingOf(figure?.text.toUpperCase() ?? '')] as const)
      .reverse(),
  );
  const deviations = facts.filter(({ roles }) => roles[0] === 'deviation');
  const graded = groupBy(deviations, ({ series }) => series).filter((series) => {
    const pairs = series.flatMap(({ label, figure }) => {
      const [grade, value] = [grades.get(label), Number(figure?.text)];
      return grade !== undefined && value < 100 ? [{ grade, value }] : [];
    });
    const orders = pairs.flatMap((a) => pairs.filter((b) => a.grade > b.grade).map((b) => a.value > b.value));
    return orders.length >= 10 && orders.filter(Boolean).length >= 0.93 * orders.length;
  });
  const proved = new Set(graded.length === 1 ? graded[0] : []);
  return facts.map((fact) =>
    proved.has(fact) ? { ...fact, guessed: false, distance: fact.distance - GRADED_LEAD } : fact,
  );
}
