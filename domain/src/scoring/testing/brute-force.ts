import Fraction from 'fraction.js';
import { PAPERS, paperOfSubjectId } from '../../catalog/papers';
import type { Slot } from '../../records/university';
import type { TableRules } from '../table-rules';

type Marks = Record<string, number | null | 'notSat'>;

const f = (value: number) => new Fraction(String(value));
const add = (values: Fraction[]) => values.reduce((sum, each) => sum.add(each), f(0));
const most = (values: Fraction[]) => values.reduce((a, b) => (a.gt(b) ? a : b));
const least = (values: Fraction[]) => values.reduce((a, b) => (a.lt(b) ? a : b));
const PARTS = ['modernJapanese', 'classicalJapanese', 'classicalChinese'];
const catalog = (name: string) => PAPERS.find((paper) => paper.id === name)!;
const turnOf = (name: string) => (name.startsWith('basic') ? 'basic' : name);

/** The written rules, followed literally and sharing no code with the engine: every order, every filling, in fractions. */
export function bruteForce({ slots, rescaleTo }: TableRules, marks: Marks, first: string[]): Fraction {
  const isScored = (name: string) => typeof marks[name] === 'number';
  const rate = (name: string): Fraction | null => {
    if (isScored(name)) return f(marks[name] as number).div(catalog(name).fullMarks);
    const summed = name === 'japanese' && marks[name] !== 'notSat' && PARTS.every(isScored);
    return summed ? add(PARTS.map((part) => f(marks[part] as number))).div(200) : null;
  };
  const adjusted = (value: Fraction | null, { adjust }: Slot) =>
    value === null
      ? f(0)
      : least([f(1), most([f(adjust?.atLeast ?? 0), f(adjust?.base ?? 0).add(value.mul(f(adjust?.factor ?? 1)))])]);

  const firsts = (category: string) => {
    const inSitting = (name: string) => catalog(name).category === category;
    const recorded = first.filter((name) => inSitting(name) && marks[name] !== 'notSat');
    const sat = Object.keys(marks).filter((name) => inSitting(name) && isScored(name));
    return (recorded.length > 0 ? recorded : sat.length > 0 ? sat : ['none']).map(turnOf);
  };

  const best = (at: number, used: string[], order: Record<string, string>): Fraction => {
    const slot = slots[at];
    if (!slot) return f(0);
    const totals = slot.options.flatMap((option) => {
      const terms = Object.entries(option).map(([id, weight]) => [paperOfSubjectId(id)!.id, f(weight)] as const);
      const names = [...used, ...terms.flatMap(([name]) => (name === 'japanese' ? PARTS : [name]))];
      const late = terms.some(([name]) => (order[catalog(name).category] ?? turnOf(name)) !== turnOf(name));
      if (new Set(names).size < names.length || (slot.firstAnswered && late)) return [];
      const blended = add(terms.map(([name, weight]) => adjusted(rate(name), slot).mul(weight)));
      const earned = blended.div(add(terms.map(([, weight]) => weight))).mul(f(slot.points));
      return [earned.add(best(at + 1, names, order))];
    });
    return most([best(at + 1, used, order), ...totals]);
  };

  const total = least(
    firsts('social').flatMap((social) => firsts('science').map((science) => best(0, [], { social, science }))),
  );
  const points = add(slots.map((slot) => f(slot.points)));
  return rescaleTo != null && points.gt(0) ? total.mul(f(rescaleTo)).div(points) : total;
}
