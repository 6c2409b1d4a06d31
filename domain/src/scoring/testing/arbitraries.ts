import fc from 'fast-check';
import { paperById } from '../../catalog/papers';
import type { TableRules } from '../table-rules';
import { id } from './students';

/** Few enough that slots compete, with every kind of paper: parts, both sittings, 基礎 and English. */
const POOL = [
  'japanese',
  'modernJapanese',
  'classicalJapanese',
  'classicalChinese',
  'geography',
  'ethics',
  'math1A',
  'basicPhysics',
  'basicBiology',
  'physics',
  'chemistry',
  'reading',
  'listening',
];

const paper = fc.constantFrom(...POOL);
const option = fc.oneof(
  { weight: 3, arbitrary: paper.map((each) => ({ [id(each)]: 1 })) },
  fc.constantFrom({ [id('reading')]: 4, [id('listening')]: 1 }, { [id('basicPhysics')]: 1, [id('basicBiology')]: 1 }),
  fc.dictionary(paper.map(id), fc.constantFrom(1, 3, 7, 0.5, 110), { minKeys: 1, maxKeys: 3, noNullPrototype: true }),
);
const adjust = fc.record(
  { atLeast: fc.constantFrom(0.6, 0.85, 1), base: fc.constantFrom(0.1, 0.25), factor: fc.constantFrom(0, 0.75, 1.25) },
  { requiredKeys: [], noNullPrototype: true },
);
const slot = fc.record(
  {
    points: fc.constantFrom(0, 12.5, 25, 33.3, 50, 100, 100, 200),
    options: fc.array(option, { minLength: 1, maxLength: 4 }),
    firstAnswered: fc.constantFrom(false, false, true),
    adjust: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, adjust),
  },
  { noNullPrototype: true },
);

/** Tables with every rule, some with a slot repeated as in "the best two". */
export const anyTable: fc.Arbitrary<TableRules> = fc
  .tuple(fc.array(slot, { minLength: 1, maxLength: 4 }), fc.boolean(), fc.constantFrom(null, null, 110, 250))
  .map(([slots, repeat, rescaleTo]) => ({ slots: repeat ? [...slots, slots[0]!] : slots, rescaleTo }));

const markOf = (name: string) =>
  fc.oneof(
    { weight: 8, arbitrary: fc.integer({ min: 0, max: paperById(name)!.fullMarks }) },
    fc.constantFrom(null, null, 'notSat' as const, 20.5),
  );

export const anyMarks = fc.record(Object.fromEntries(POOL.map((name) => [name, markOf(name)])), {
  requiredKeys: [],
  noNullPrototype: true,
}) as fc.Arbitrary<Record<string, number | null | 'notSat'>>;

export const anyOrder = fc
  .tuple(fc.constantFrom('', '', 'geography', 'ethics'), fc.constantFrom('', '', 'physics', 'basicBiology'))
  .map((first) => first.filter(Boolean));

export const RUNS = { seed: 2027, numRuns: 400 };
