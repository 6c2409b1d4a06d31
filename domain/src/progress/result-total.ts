import { paperById } from '../catalog/papers';
import type { Library } from '../records/library';
import { memoizeByObject } from '../records/memoize';
import type { ScoreData } from '../records/result';
import { type Result, type Score, type Subject, scoresOf, subjectsById } from '../records/select';
import { percentOf } from '../scoring/exact';

type Subjects = ReadonlyMap<string, Subject>;

export interface ResultTotal {
  readonly raw: number;
  /** Of the papers with a score, so a blank paper never pulls the percentage down. */
  readonly fullMarks: number;
  readonly percent: number;
  /** The parts of 国語 are one paper. */
  readonly papers: number;
}

export type MarkedScore = ScoreData & { readonly raw: number };

// Sums are taken in whole millionths, where 0.1 + 0.2 is 0.3. Forms accept four places.
const MILLIONTHS = 1_000_000;
const inMillionths = (value: number): number => Math.round(value * MILLIONTHS);

export const isMarked = (score: ScoreData | undefined): score is MarkedScore =>
  score !== undefined && score.raw !== null && !score.notSat;

/** Null when no paper has a score. The parts of 国語 count only while 国語 itself is blank. */
export function totalOfScores(subjects: Subjects, scores: Iterable<ScoreData>): ResultTotal | null {
  const marked = [...scores]
    .filter((score): score is MarkedScore => isMarked(score) && subjects.has(score.subjectId))
    .map((score) => ({ score, paper: paperById(subjects.get(score.subjectId)?.data.paper) }))
    .sort((a, b) => b.score.raw / b.score.fullMarks - a.score.raw / a.score.fullMarks);

  let millionths = 0;
  let fullMarks = 0;
  const papers = new Set<string>();
  for (const { score, paper } of marked) {
    if (paper?.partOf && marked.some((other) => other.paper?.id === paper.partOf)) continue;
    // Of two subjects linked to one paper the better stands, as it does in a university's total.
    if (paper && marked.find((other) => other.paper === paper)?.score !== score) continue;
    millionths += inMillionths(score.raw);
    fullMarks += score.fullMarks;
    papers.add(paper?.partOf ?? score.subjectId);
  }

  const raw = millionths / MILLIONTHS;
  return papers.size === 0 ? null : { raw, fullMarks, percent: percentOf(raw, fullMarks), papers: papers.size };
}

const totalsUnder = memoizeByObject((subjects: Subjects) =>
  memoizeByObject((scores: ReadonlyMap<string, Score>) =>
    totalOfScores(
      subjects,
      Array.from(scores.values(), (score) => score.data),
    ),
  ),
);

/** The same object until the result's scores or the subjects change. */
export function resultTotal(library: Library, result: Result): ResultTotal | null {
  return totalsUnder(subjectsById(library))(scoresOf(library, result.id));
}
