import * as z from 'zod/mini';

export const idField = z.uuid();

export const textField = (min: number, max: number): z.ZodMiniString<string> =>
  z.string().check(z.minLength(min), z.maxLength(max));

export const numberField = (min: number, max: number): z.ZodMiniNumber<number> =>
  z.number().check(z.gte(min), z.lte(max));

/** Stored as any short word, so that a value from a newer app passes through this one. Read it with `known`. */
export const openEnumField = textField(1, 40);

export function known<T extends string>(values: readonly T[], value: string): T | 'other' {
  return values.find((each) => each === value) ?? 'other';
}
