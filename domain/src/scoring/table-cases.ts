import * as z from 'zod/mini';
import { PAPERS, paperById } from '../catalog/papers';
import { paperSubjectId } from '../records/ids';
import type { Subject } from '../records/select';
import { scoreTable } from './score-table';
import { buildSheet } from './sheet';
import { rulesSchema, type TableRules, unknownRules } from './table-rules';

const caseSchema = z.object({
  name: z.string(),
  table: z.looseObject({ slots: z.array(z.looseObject({ options: z.array(z.record(z.string(), z.number())) })) }),
  sheet: z.strictObject({
    scores: z.record(z.string(), z.nullable(z.number())),
    firstAnswered: z.nullish(z.array(z.string())),
  }),
  total: z.nullish(z.union([z.string(), z.number()])),
  totalToFourPlaces: z.nullish(z.union([z.string(), z.number()])),
});

interface CaseOutcome {
  readonly name: string;
  readonly total: string;
  readonly totalToFourPlaces: string;
  /** One line for each stated total that differs. */
  readonly differences: readonly string[];
}

function checked<T>(schema: z.ZodMiniType<T>, value: unknown, prefix: readonly string[] = []): T {
  const parsed = schema.safeParse(value, { error: z.locales.en().localeError });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Error(`${[...prefix, ...(issue?.path ?? [])].join('.') || 'case'}: ${issue?.message}`);
}

function idOf(paper: string): string {
  if (paperById(paper)) return paperSubjectId(paper);
  throw new Error(`unknown paper "${paper}"; the papers are ${PAPERS.map((each) => each.id).join(', ')}`);
}

const NO_SUBJECTS: readonly Subject[] = [];

/** Scores one case, whose table and sheet name catalog papers. Throws an error that names what is wrong with it. */
export function runCase(input: unknown): CaseOutcome {
  const stated = checked(caseSchema, input);
  const slots = stated.table.slots.map((slot) => ({
    ...slot,
    options: slot.options.map((option) => Object.fromEntries(Object.entries(option).map(([p, w]) => [idOf(p), w]))),
  }));
  const table = { ...stated.table, slots } as TableRules;
  checked(rulesSchema, table, ['table']);

  const scores = Object.entries(stated.sheet.scores).map(([paper, raw]) => {
    const subjectId = idOf(paper);
    const fullMarks = paperById(paper)?.fullMarks ?? 0;
    if (raw !== null && (raw < 0 || raw > fullMarks)) throw new Error(`${paper} is ${raw}, outside 0–${fullMarks}`);
    return { subjectId, raw, fullMarks };
  });

  const score = scoreTable(table, buildSheet(NO_SUBJECTS, scores, stated.sheet.firstAnswered?.map(idOf)));
  if (score === 'needsUpdate') throw new Error(`unknown rule "${unknownRules(table).join('", "')}"`);
  if (score === 'tooComplex') throw new Error('too many overlapping blends to find the best filling');

  const totals = { total: score.total.toFixed(1), totalToFourPlaces: score.totalToFourPlaces.toFixed(4) };
  const differences = (['total', 'totalToFourPlaces'] as const)
    .filter((key) => stated[key] != null && Number(stated[key]) !== Number(totals[key]))
    .map((key) => `${key} is ${totals[key]}, but the case states ${stated[key]}`);
  return { name: stated.name, ...totals, differences };
}
