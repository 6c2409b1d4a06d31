import type { Analysis, SubjectLine } from '@grade/domain/progress/analysis';
import { examTypeOf, type Measure } from '@grade/domain/progress/analysis-filter';
import { EXAM_STYLES, latestOf, type Series } from '@grade/domain/progress/series';
import type { UniversityProgress } from '@grade/domain/progress/university-progress';
import { DEVIATION_POSSIBLE } from '@grade/domain/records/result';
import { formatPlain } from '../../i18n/format';
import { type Graph, type LegendEntry, type Pen, targetPen } from '../../ui/charts/graph-shapes';
import { subjectColor } from '../../ui/subject-color';
import { COLORS, type Scheme } from '../../ui/tokens';
import { valueText, type Wording } from './wording';

const RANGES = {
  percent: { leastSpan: 20, ceiling: 100 },
  deviation: { leastSpan: 10, ceiling: DEVIATION_POSSIBLE.max },
} as const;
const DASHES = [undefined, '6 3', '2 3', '9 3 2 3'];

/** The first is the pen's plain blue line. The rest are in pencil, each with its own marker and dash. */
const nthPen = (marker: number, scheme: Scheme, color = COLORS[scheme][marker ? 'pencil' : 'accent']): Pen => ({
  color,
  marker,
  dash: DASHES[marker % DASHES.length],
});

interface Cohorts {
  penOf(strand: string, color?: string): Pen;
  legend(color?: string): LegendEntry[];
}

/** A pen for each provider. The one with the most points comes first. */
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
  const penOf = (strand: string, color?: string): Pen =>
    nthPen(
      cohorts.findIndex((each) => each.strand === strand),
      scheme,
      color,
    );
  return { penOf, legend: (color) => cohorts.map(({ strand, label }) => ({ label, pen: penOf(strand, color) })) };
}

function totalGraph(series: Series, measure: Measure, wording: Wording): Graph {
  if (measure === 'deviation') {
    const cohorts = cohortsOf(series, wording);
    return { ...RANGES.deviation, lines: [{ series, penOf: cohorts.penOf }], legend: cohorts.legend() };
  }
  const { t, scheme } = wording;
  const styles = EXAM_STYLES.filter((style) => series.some(({ strand, value }) => strand === style && value !== null));
  const penOf = (strand: string): Pen => nthPen(Math.max(0, styles.indexOf(strand as (typeof styles)[number])), scheme);
  const legend: LegendEntry[] = styles.map((style) => ({ label: t(`style.${style}`), pen: penOf(style) }));
  if (series.some(({ strand }) => strand === null)) {
    if (styles.length === 0) legend.push({ label: t('total'), pen: nthPen(0, scheme) });
    legend.push({ label: t('oneSubject'), pen: null });
  }
  return { ...RANGES.percent, lines: [{ series, penOf }], legend };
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
    const label = names.subject(subject) + (latest ? ` · ${valueText(latest.value, measure)}` : '');
    return { series, penOf: (strand: string) => cohorts?.penOf(strand, pen.color) ?? pen, entry: { label, pen } };
  });
  const legend = [...lines.map(({ entry }) => entry), ...(cohorts?.legend(COLORS[scheme].pencil) ?? [])];
  return { ...RANGES[measure], lines, legend };
}

function universityGraph({ series, latest }: UniversityProgress, { t, scheme }: Wording): Graph | null {
  if (!latest?.verdict.score) return null;
  const { target, score } = latest.verdict;
  const pen = nthPen(0, scheme);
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
