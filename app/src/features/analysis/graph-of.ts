import type { Analysis, SubjectLine } from '@grade/domain/progress/analysis';
import { examTypeOf, type Measure } from '@grade/domain/progress/analysis-filter';
import { latestOf, type Series } from '@grade/domain/progress/series';
import type { UniversityProgress } from '@grade/domain/progress/university-progress';
import { DEVIATION_POSSIBLE } from '@grade/domain/records/result';
import { formatPlain } from '../../i18n/format';
import { type Graph, type LegendEntry, type Pen, targetPen } from '../../ui/charts/graph-shapes';
import { subjectColor } from '../../ui/subject-color';
import { COLORS } from '../../ui/tokens';
import { valueText, type Wording } from './wording';

const RANGES = {
  percent: { leastSpan: 20, ceiling: 100 },
  deviation: { leastSpan: 10, ceiling: DEVIATION_POSSIBLE.max },
} as const;
const DASHES = [undefined, '6 3', '2 3', '9 3 2 3'];

interface Cohorts {
  penOf(strand: string, color?: string): Pen;
  legend(color?: string): LegendEntry[];
}

/** Each provider gets a marker and a dash of its own. The one with the most points has the plain line. */
function cohortsOf(series: Series, { t, names, scheme }: Wording): Cohorts {
  const found = new Map<string, { strand: string; label: string; points: number }>();
  for (const { strand, value, result } of series) {
    if (strand === null || value === null) continue;
    const cohort = found.get(strand) ?? {
      strand,
      label: names.provider(result) || t(`common:examType.${examTypeOf(result)}`),
      points: 0,
    };
    found.set(strand, { ...cohort, points: cohort.points + 1 });
  }
  const cohorts = [...found.values()].sort((a, b) => b.points - a.points);
  const penOf = (strand: string, color?: string): Pen => {
    const marker = cohorts.findIndex((each) => each.strand === strand);
    return {
      color: color ?? COLORS[scheme][marker ? 'pencil' : 'accent'],
      marker,
      dash: DASHES[marker % DASHES.length],
    };
  };
  return { penOf, legend: (color) => cohorts.map(({ strand, label }) => ({ label, pen: penOf(strand, color) })) };
}

function totalGraph(series: Series, measure: Measure, wording: Wording): Graph {
  if (measure === 'deviation') {
    const cohorts = cohortsOf(series, wording);
    return { ...RANGES.deviation, lines: [{ series, penOf: cohorts.penOf }], legend: cohorts.legend() };
  }
  const pen = { color: COLORS[wording.scheme].accent, marker: 0 };
  const legend = [
    { label: wording.t('total'), pen },
    { label: wording.t('oneSubject'), pen: null },
  ];
  const someAlone = series.some(({ strand }) => strand === null);
  return { ...RANGES.percent, lines: [{ series, penOf: () => pen }], legend: someAlone ? legend : [] };
}

function subjectsGraph(subjectLines: readonly SubjectLine[], measure: Measure, wording: Wording): Graph {
  const { names, scheme } = wording;
  const cohorts =
    measure === 'deviation'
      ? cohortsOf(
          subjectLines.flatMap(({ series }) => series),
          wording,
        )
      : null;
  const lines = subjectLines.map(({ subject, series }, index) => {
    const pen = { color: subjectColor(subject, scheme), marker: cohorts ? undefined : index };
    const latest = latestOf(series);
    const label = `${names.subject(subject)} ${latest ? valueText(latest.value, measure) : ''}`;
    return { series, penOf: (strand: string) => cohorts?.penOf(strand, pen.color) ?? pen, entry: { label, pen } };
  });
  const legend = [...lines.map(({ entry }) => entry), ...(cohorts?.legend(COLORS[scheme].pencil) ?? [])];
  return { ...RANGES[measure], lines, legend };
}

function universityGraph({ series, latest }: UniversityProgress, { t, scheme }: Wording): Graph | null {
  if (!latest?.verdict.score) return null;
  const { target, score } = latest.verdict;
  const pen = { color: COLORS[scheme].accent, marker: 0 };
  const legend: LegendEntry[] = [{ label: t('weighted'), pen }];
  if (target !== null) {
    legend.push({ label: t('standing:target', { target: formatPlain(target) }), pen: targetPen(COLORS[scheme]) });
  }
  const range = { leastSpan: score.fullTotal / 5, ceiling: score.fullTotal };
  return { ...range, target, lines: [{ series, penOf: () => pen }], legend };
}

/** Null for a view that has no line graph. */
export function graphOf({ figure, measure }: Analysis, wording: Wording): Graph | null {
  switch (figure.kind) {
    case 'total':
      return totalGraph(figure.series, measure, wording);
    case 'subjects':
      return subjectsGraph(figure.lines, measure, wording);
    case 'university':
      return figure.progress && universityGraph(figure.progress, wording);
    case 'balance':
      return null;
  }
}
