import { known } from '../records/fields';
import { memoizeByObject } from '../records/memoize';
import { EXAM_TYPES, type ExamType } from '../records/result';
import type { Result } from '../records/select';
import { nameKey } from '../records/typed-text';

export type Measure = 'percent' | 'deviation';
export type ShownExamType = ExamType | 'other';

export interface AnalysisFilter {
  readonly examType?: ShownExamType;
  /** A key from `filterChoices`. */
  readonly provider?: string;
  /** Lifts the limit of `RECENT_RESULTS`. */
  readonly everything?: boolean;
}

export interface FilterChoices {
  readonly examTypes: readonly ShownExamType[];
  /** Key to the provider's name as it was last typed. */
  readonly providers: ReadonlyMap<string, string>;
}

/** More than a busy student's year, and about as many points as a phone's width can tell apart. */
export const RECENT_RESULTS = 200;

export const examTypeOf = (result: Result): ShownExamType => known(EXAM_TYPES, result.data.examType);

/** Empty when the result names no provider. */
export const providerKey = memoizeByObject(({ data }: Result): string => (data.provider ? nameKey(data.provider) : ''));

/** Only what some result has, so that no single choice leads to an empty graph. */
export const filterChoices = memoizeByObject((newestFirst: readonly Result[]): FilterChoices => {
  const types = new Set<ShownExamType>();
  const spellings = new Set<string>();
  for (const result of newestFirst) {
    types.add(examTypeOf(result));
    spellings.add(result.data.provider ?? '');
  }
  const providers = new Map<string, string>();
  for (const spelling of spellings) {
    const key = nameKey(spelling);
    if (key && !providers.has(key)) providers.set(key, spelling.trim());
  }
  return { examTypes: [...EXAM_TYPES, 'other' as const].filter((type) => types.has(type)), providers };
});

export function matchingResults(newestFirst: readonly Result[], { examType, provider }: AnalysisFilter): Result[] {
  return newestFirst.filter(
    (result) => (!examType || examTypeOf(result) === examType) && (!provider || providerKey(result) === provider),
  );
}

/** Deviations compare only within one provider's field of candidates. With no provider, the exam type stands in. */
export const cohortOf = (result: Result): string => providerKey(result) || ` ${examTypeOf(result)}`;
