import * as z from 'zod/mini';
import { type Slot, type WeightTableData, weightTableSchema } from '../records/university';
import { tidy } from './exact';

/** The part of a weight table that decides a total. */
export type TableRules = Pick<WeightTableData, 'slots' | 'rescaleTo'>;

export const rulesSchema = z.pick(weightTableSchema, { slots: true, rescaleTo: true });

const TABLE_KEYS = ['universityId', 'stage', 'slots', 'rescaleTo'];
const SLOT_KEYS = ['points', 'options', 'firstAnswered', 'adjust'];
const ADJUST_KEYS = ['atLeast', 'base', 'factor'];

const strangers = (object: object, keys: readonly string[]): string[] =>
  Object.entries(object).flatMap(([key, value]) => (keys.includes(key) || value == null ? [] : [key]));

/** The names of rules from a newer app. Leaving one out would give a wrong total, so such a table gives none. */
export function unknownRules(table: TableRules): readonly string[] {
  return [
    ...strangers(table, TABLE_KEYS),
    ...table.slots.flatMap((slot) => [...strangers(slot, SLOT_KEYS), ...strangers(slot.adjust ?? {}, ADJUST_KEYS)]),
  ];
}

export const sumOfPoints = (slots: readonly Slot[]): number => tidy(slots.reduce((sum, slot) => sum + slot.points, 0));

export function fullTotalOf({ slots, rescaleTo }: TableRules): number {
  const points = sumOfPoints(slots);
  return points > 0 ? (rescaleTo ?? points) : 0;
}

/** Every subject id that the slots name, once each. */
export const subjectIdsOf = (slots: readonly Slot[]): string[] => [
  ...new Set(slots.flatMap((slot) => slot.options.flatMap(Object.keys))),
];
