import { groupBy } from '../statistics';
import { standingOf } from '../values/parse-figure';
import type { Fact } from './assign-roles';

/** Less than the step between two scopes, so a header that was read still counts for more. */
const GRADED_LEAD = 0.5;

const GRADE = /^(?:[SA-G][1-3]?|10|[1-9])$/i;

/**
 * A card's grades are cut from its national deviation values, and from no other column. So their order proves a
 * column whose header could not be read, and picks between two whose scopes could not.
 */
export function weighDeviations(facts: readonly Fact[]): Fact[] {
  const seriesOf = (test: (fact: Fact) => boolean): Fact[][] => groupBy(facts.filter(test), ({ series }) => series);
  const deviations = seriesOf(({ roles }) => roles[0] === 'deviation');
  const told = facts.filter(({ roles }) => roles[0] === 'grade');
  const unheaded = told.length > 0 ? [] : seriesOf(({ guessed }) => guessed);
  const grades = unheaded.find((series) => deviations.some((values) => follow(series, values))) ?? told;

  const graded = deviations.filter((values) => follow(grades, values));
  const proved = graded.length === 1 ? (graded[0] ?? []) : [];
  return facts.map((fact) => {
    if (proved.includes(fact)) return { ...fact, guessed: false, distance: fact.distance - GRADED_LEAD };
    return graded.length > 0 && grades.includes(fact) ? { ...fact, roles: ['grade'], guessed: false } : fact;
  });
}

function follow(grades: readonly Fact[], deviations: readonly Fact[]): boolean {
  const pairs = deviations.flatMap(({ label, figure }) => {
    const grade = grades.find((fact) => fact.label === label && GRADE.test(fact.figure?.text ?? ''))?.figure?.text;
    const value = Number(figure?.text);
    return grade && value < 100 ? [{ standing: standingOf(grade.toUpperCase()), value }] : [];
  });
  const orders = pairs.flatMap((a) => pairs.filter((b) => a.standing > b.standing).map((b) => a.value > b.value));
  return orders.length >= 10 && orders.filter(Boolean).length >= 0.93 * orders.length;
}
