import * as z from 'zod/mini';
import { parseTypedNumber } from './typed-text';

/** Why a typed value was refused. It travels as the issue's message, and the app words it. */
export type FieldProblem =
  | { readonly code: 'required' | 'notNumber' | 'notWhole' | 'notDate' | 'notTime' | 'notEmail' | 'nameTaken' }
  | { readonly code: 'tooLong' | 'overFullTotal' | 'tooPrecise'; readonly max: number }
  | { readonly code: 'tooShort'; readonly min: number }
  | { readonly code: 'outOfRange' | 'unusualDeviation'; readonly min: number; readonly max: number };

export const problemMessage = (problem: FieldProblem): string => JSON.stringify(problem);

/** Null for a message that is already words. */
export function problemOf(message: string): FieldProblem | null {
  return message.startsWith('{"code"') ? (JSON.parse(message) as FieldProblem) : null;
}

export interface NumberRule {
  readonly min: number;
  readonly max: number;
  readonly whole?: boolean;
  readonly required?: boolean;
}

export function numberProblem(typed: string, { min, max, whole, required }: NumberRule): FieldProblem | null {
  const value = parseTypedNumber(typed);
  if (value === null) return required ? { code: 'required' } : null;
  if (Number.isNaN(value)) return { code: 'notNumber' };
  if (value < min || value > max) return { code: 'outOfRange', min, max };
  if (whole && !Number.isInteger(value)) return { code: 'notWhole' };
  return Number(value.toFixed(4)) === value ? null : { code: 'tooPrecise', max: 4 };
}

export function textProblem(typed: string, max: number, required = false): FieldProblem | null {
  const { length } = typed.trim();
  if (length > max) return { code: 'tooLong', max };
  return required && length === 0 ? { code: 'required' } : null;
}

/** A form field that keeps its text as typed and is judged by `findProblem`. */
export function typedField(findProblem: (typed: string) => FieldProblem | null): z.ZodMiniString<string> {
  return z.string().check(
    z.superRefine((typed, context) => {
      const problem = findProblem(typed);
      if (problem) context.addIssue({ code: 'custom', message: problemMessage(problem) });
    }),
  );
}

export const typedNumber = (rule: NumberRule): z.ZodMiniString<string> =>
  typedField((typed) => numberProblem(typed, rule));

export const typedText = (max: number, required = false): z.ZodMiniString<string> =>
  typedField((typed) => textProblem(typed, max, required));

export const typedDate = typedField((typed) => (z.iso.date().safeParse(typed).success ? null : { code: 'notDate' }));
