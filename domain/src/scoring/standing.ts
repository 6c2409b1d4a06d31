import type { Library } from '../records/library';
import { memoizeByObject, memoizeLast } from '../records/memoize';
import { allResults, allUniversities, liveRecord, type Result, tableOf, type University } from '../records/select';
import type { Sheet } from './sheet';
import { type Verdict, verdictOf } from './verdict';

/** Where one sheet stands with one university: the common-test total against the target. Switch on `status`. */
export type Standing = Verdict & {
  readonly university: University;
  /** The first-stage cut-off, on its own table or else the main one. Null when the university has neither. */
  readonly cutOff: Verdict | null;
  /** Two devices' edits can merge into a target above the full total. It is flagged and never refused. */
  readonly targetOverFull: boolean;
};

export function standingOf(library: Library, university: University, sheet: Sheet): Standing {
  const { targetScore, cutOffScore = null } = university.data;
  const main = tableOf(library, university.id, 'commonTest')?.data;
  const gate = tableOf(library, university.id, 'cutOff')?.data;
  const { status, score, target, margin } = verdictOf(main, sheet, targetScore);
  const cutOff = gate || cutOffScore !== null ? verdictOf(gate ?? main, sheet, cutOffScore) : null;
  const targetOverFull = score !== null && target !== null && target > score.fullTotal;
  return { status, score, target, margin, university, cutOff, targetOverFull } as Standing;
}

const lastStandings = memoizeByObject((sheet: Sheet) =>
  memoizeLast((library: Library) => allUniversities(library).map((each) => standingOf(library, each, sheet))),
);

/** Every university, first choice first. The same array for the same library and sheet. */
export const standings = (library: Library, sheet: Sheet): readonly Standing[] => lastStandings(sheet)(library);

/** The margin as a share of the full total, which compares a 110-point table with a 1000-point one. */
export const marginShare = ({ margin, score }: Verdict): number | null =>
  margin === null ? null : margin / score.fullTotal;

/** Null when no standing has a margin. With just one, it is both best and worst. */
export function bestAndWorst(all: readonly Standing[]): { readonly best: Standing; readonly worst: Standing } | null {
  const ranked = all
    .filter((each) => each.margin !== null)
    .sort((a, b) => (marginShare(b) ?? 0) - (marginShare(a) ?? 0));
  const [best] = ranked;
  return best ? { best, worst: ranked.at(-1) ?? best } : null;
}

/** Whether results of this type go through common-test tables. */
export const converts = (examType: string): boolean =>
  examType === 'commonTest' || examType === 'choiceMock' || examType === 'pastPaper';

const latestBase = memoizeByObject((results: readonly Result[]): Result | undefined => {
  const latest = (examType: string) => results.find((result) => result.data.examType === examType);
  return latest('commonTest') ?? latest('choiceMock');
});

/** The latest common test or, until there is one, the latest multiple-choice mock. */
export const defaultBaseResult = (library: Library): Result | undefined => latestBase(allResults(library));

/** The result asked for if it converts, or else the default, or else any that converts. */
export function baseResultOf(library: Library, resultId: string | undefined): Result | undefined {
  const asked = liveRecord(library.result, resultId);
  if (asked && converts(asked.data.examType)) return asked;
  return defaultBaseResult(library) ?? allResults(library).find((result) => converts(result.data.examType));
}
