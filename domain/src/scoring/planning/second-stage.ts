import type { Library } from '../../records/library';
import { allResults, allSubjects, type Result, scoresOf, tableOf } from '../../records/select';
import { FULL_MARKS_MAX } from '../../records/subject';
import type { UniversityData } from '../../records/university';
import { exact, percentOf, tidy } from '../exact';
import { buildSheet, type Sheet, type SheetScore } from '../sheet';
import type { Standing } from '../standing';
import { guideOf } from '../subject-name';
import { fullTotalOf, subjectIdsOf, type TableRules, unknownRules } from '../table-rules';
import { isUnsettled } from '../verdict';
import type { Goal } from './simulation';

/** The passing total in points, raised to the tenth that a total can show. Null if unset or in an unknown unit. */
function passingPoints(passing: UniversityData['passingTotal'], combinedFull: number): number | null {
  if (passing?.unit !== 'points' && passing?.unit !== 'percent') return null;
  const value = exact(passing.value);
  return (passing.unit === 'points' ? value : value.mul(exact(combinedFull)).div(100)).ceil(1).valueOf();
}

/** What the second stage must bring for a standing to reach the passing total. */
export type SecondStageNeed =
  /** none: no second stage and no passing total. waiting: the common-test total cannot be trusted yet. */
  | { readonly status: 'none' | 'needsUpdate' | 'noPassingTotal' | 'waiting' }
  | { readonly status: 'commonTestOnly'; readonly passing: number; readonly margin: number }
  | {
      /** secured: the common test alone passes. outOfReach: more is needed than the second stage holds. */
      readonly status: 'needed' | 'secured' | 'outOfReach';
      readonly points: number;
      readonly percent: number;
      readonly fullTotal: number;
      readonly combinedFull: number;
      readonly goal: Goal;
    };

export function secondStageNeed(library: Library, standing: Standing): SecondStageNeed {
  const { university, score, status } = standing;
  const { passingTotal } = university.data;
  const table = tableOf(library, university.id, 'secondStage')?.data;
  if (table && unknownRules(table).length > 0) return { status: 'needsUpdate' };

  const fullTotal = table ? fullTotalOf(table) : 0;
  if (!passingTotal) return { status: fullTotal > 0 ? 'noPassingTotal' : 'none' };
  if (status === 'needsUpdate') return { status };
  if (isUnsettled(standing)) return { status: 'waiting' };

  const combinedFull = tidy(fullTotal + (score?.fullTotal ?? 0));
  const passing = passingPoints(passingTotal, combinedFull);
  if (passing === null) return { status: 'needsUpdate' };
  if (!table || fullTotal === 0) {
    return score ? { status: 'commonTestOnly', passing, margin: tidy(score.total - passing) } : { status: 'none' };
  }

  const points = Math.max(0, tidy(passing - (score?.total ?? 0)));
  return {
    status: points === 0 ? 'secured' : points > fullTotal ? 'outOfReach' : 'needed',
    points,
    percent: percentOf(points, fullTotal),
    fullTotal,
    combinedFull,
    goal: { table, target: passing, carried: score },
  };
}

const WRITTEN = ['secondStage', 'writtenMock', 'pastPaper'];

/** The second-stage results, written mocks and past papers that hold a score for one of the table's papers. */
export function secondStageResults(library: Library, { slots }: TableRules): readonly Result[] {
  const ids = subjectIdsOf(slots).flatMap((id) => [id, guideOf(library).of(id).ownId]);
  return allResults(library).filter(
    ({ id, data }) =>
      WRITTEN.includes(data.examType) && ids.some((each) => scoresOf(library, id).get(each)?.data.raw != null),
  );
}

/** Every paper at 0 out of the points that the table gives it, so that a split of the need reads in those points. */
export function startingSheet(library: Library, { slots }: TableRules): Sheet {
  const scores = slots.flatMap(({ points, options }) =>
    options.flatMap((option): SheetScore[] => {
      const weights = Object.values(option).reduce((sum, weight) => sum + weight, 0);
      return Object.entries(option).map(([subjectId, weight]) => {
        const fullMarks = Math.min(FULL_MARKS_MAX, Math.max(1, Math.round((points * weight) / weights)));
        return { subjectId, raw: 0, fullMarks };
      });
    }),
  );
  return buildSheet(allSubjects(library), [...new Map(scores.map((score) => [score.subjectId, score])).values()]);
}
