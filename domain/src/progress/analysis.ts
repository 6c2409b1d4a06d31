import type { Library } from '../records/library';
import { allResults, allUniversities, type Result, type Subject } from '../records/select';
import { type AnalysisFilter, filterChoices, type Measure, matchingResults, RECENT_RESULTS } from './analysis-filter';
import { type Balance, subjectBalance } from './balance';
import { measuredSubjects, type Series, subjectSeries, totalSeries } from './series';
import { type UniversityProgress, universityProgress } from './university-progress';

export const VIEW_KINDS = ['total', 'subjects', 'university', 'balance'] as const;
export type ViewKind = (typeof VIEW_KINDS)[number];

/** What the student has chosen. Any of it may name something that has since been deleted. */
export interface AnalysisView extends AnalysisFilter {
  readonly kind: ViewKind;
  readonly measure: Measure;
  /** Until the student picks, the first subject that has a value. */
  readonly subjectIds?: readonly string[];
  readonly universityId?: string;
}

export interface SubjectLine {
  readonly subject: Subject;
  readonly series: Series;
}

type Figure =
  | { readonly kind: 'total'; readonly series: Series }
  | { readonly kind: 'subjects'; readonly lines: readonly SubjectLine[] }
  | { readonly kind: 'university'; readonly progress: UniversityProgress | null }
  | { readonly kind: 'balance'; readonly balance: Balance | null };

/** Everything that the screen and its share image draw, so that the two cannot disagree. */
export interface Analysis {
  readonly filter: AnalysisFilter;
  readonly measure: Measure;
  /** Newest first. */
  readonly results: readonly Result[];
  /** How many pass the filter. More than `results` holds when only the recent ones are drawn. */
  readonly matching: number;
  readonly subjects: readonly Subject[];
  readonly figure: Figure;
}

function figureOf(library: Library, view: AnalysisView, results: Result[], subjects: Subject[]): Figure {
  const { kind, measure, subjectIds, universityId } = view;
  switch (kind) {
    case 'total':
      return { kind, series: totalSeries(library, results, measure) };
    case 'subjects': {
      const picked = subjects.filter(({ id }) => subjectIds?.includes(id));
      const shown = picked.length > 0 || subjectIds?.length === 0 ? picked : subjects.slice(0, 1);
      const lineOf = (subject: Subject) => ({ subject, series: subjectSeries(library, results, subject, measure) });
      return { kind, lines: shown.map(lineOf) };
    }
    case 'university': {
      const universities = allUniversities(library);
      const university = universities.find(({ id }) => id === universityId) ?? universities[0];
      return { kind, progress: university ? universityProgress(library, results, university) : null };
    }
    case 'balance':
      return { kind, balance: subjectBalance(library, results, measure) };
  }
}

export function analyse(library: Library, view: AnalysisView): Analysis {
  const { examTypes, providers } = filterChoices(allResults(library));
  // A choice whose last result is gone is no longer offered, and would otherwise filter unseen.
  const filter = {
    examType: examTypes.find((type) => type === view.examType),
    provider: providers.has(view.provider ?? '') ? view.provider : undefined,
    everything: view.everything,
  };
  const matching = matchingResults(allResults(library), filter);
  const results = filter.everything ? matching : matching.slice(0, RECENT_RESULTS);
  const measure = view.kind === 'university' ? 'percent' : view.measure;
  const subjects = measuredSubjects(library, results, measure);
  const figure = figureOf(library, view, results, subjects);
  return { filter, measure, results, matching: matching.length, subjects, figure };
}

export function hasFigure({ figure }: Analysis): boolean {
  switch (figure.kind) {
    case 'total':
      return figure.series.length > 0;
    case 'subjects':
      return figure.lines.length > 0;
    case 'university':
      return figure.progress?.latest !== undefined;
    case 'balance':
      return figure.balance !== null;
  }
}
