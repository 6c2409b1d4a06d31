import type { Library } from '../records/library';
import { type Result, tableOf, type University } from '../records/select';
import { sheetOf } from '../scoring/sheet';
import { converts } from '../scoring/standing';
import { type Status, type Verdict, verdictOf } from '../scoring/verdict';
import { ONLY_STRAND, type Series } from './series';

export interface WeighedResult {
  readonly result: Result;
  readonly verdict: Verdict;
}

export interface UniversityProgress {
  readonly university: University;
  /** Newest first, those with no point on the line included. */
  readonly rows: readonly WeighedResult[];
  readonly latest: WeighedResult | undefined;
  readonly series: Series;
}

/** A total that lacks a paper is lower for that reason alone, and must not be drawn as a drop. */
const DRAWN: readonly Status[] = ['reached', 'short', 'noTarget', 'orderNeeded'];
const isDrawn = ({ verdict }: WeighedResult): boolean => DRAWN.includes(verdict.status);

/** The common-test total of each result that converts. A past paper of a few subjects is left out altogether. */
export function universityProgress(
  library: Library,
  newestFirst: readonly Result[],
  university: University,
): UniversityProgress {
  const table = tableOf(library, university.id, 'commonTest')?.data;
  const rows = newestFirst
    .filter((result) => converts(result.data.examType))
    .map((result) => ({ result, verdict: verdictOf(table, sheetOf(library, result), university.data.targetScore) }))
    .filter((row) => isDrawn(row) || row.result.data.examType !== 'pastPaper');
  const series = rows
    .map((row) => ({
      result: row.result,
      value: isDrawn(row) ? (row.verdict.score?.total ?? null) : null,
      strand: ONLY_STRAND,
    }))
    .reverse();
  return { university, rows, latest: rows.find(isDrawn), series };
}
