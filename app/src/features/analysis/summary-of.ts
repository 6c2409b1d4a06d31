import type { Analysis } from '@grade/domain/progress/analysis';
import type { Measure } from '@grade/domain/progress/analysis-filter';
import type { Balance } from '@grade/domain/progress/balance';
import { latestOf, type Series } from '@grade/domain/progress/series';
import { DEVIATION_USUAL } from '@grade/domain/records/result';
import { formatPlain, formatPoints, formatSigned } from '../../i18n/format';
import { subjectColor } from '../../ui/subject-color';
import { nameAndDate, type Remark, valueText, verdictRemark, type Wording } from './wording';

/** The one figure that a view leads with. */
export interface Summary {
  readonly caption: string;
  readonly value: string;
  readonly suffix?: string;
  readonly remark?: Remark;
}

/** One ruled line: a name, a figure and perhaps a bar. */
export interface Entry {
  readonly key: string;
  readonly label: string;
  /** The subject's colour. */
  readonly color?: string;
  readonly value: string;
  readonly bar?: { readonly share: number; readonly mark?: number | null };
  readonly detail?: string;
  readonly remark?: Remark;
  readonly comment?: string;
}

function seriesSummary(series: Series, measure: Measure, wording: Wording): Summary | null {
  const latest = latestOf(series);
  if (!latest) return null;
  const { t } = wording;
  const { result, value, change, partial } = latest;
  const key = measure === 'percent' ? 'change' : 'changeInCohort';
  const remark = partial ? t('partial') : change !== null && t(key, { change: formatSigned(change) });
  return {
    caption: t('latest', nameAndDate(result, wording)),
    value: formatPoints(value),
    suffix: measure === 'percent' ? '%' : undefined,
    remark: remark ? { text: remark } : undefined,
  };
}

/** Null for a view of several subjects, where no one figure leads. */
export function summaryOf({ figure, measure }: Analysis, wording: Wording): Summary | null {
  if (figure.kind === 'total') return seriesSummary(figure.series, measure, wording);
  const latest = figure.kind === 'university' ? figure.progress?.latest : undefined;
  if (!latest?.verdict.score) return null;
  return {
    caption: wording.t('latest', nameAndDate(latest.result, wording)),
    value: formatPoints(latest.verdict.score.total),
    suffix: `/ ${formatPlain(latest.verdict.score.fullTotal)}`,
    remark: verdictRemark(latest.verdict, wording),
  };
}

export function balanceCaptions({ latest, previous }: Balance, wording: Wording): string[] {
  const { t } = wording;
  return [
    t('latest', nameAndDate(latest, wording)),
    previous ? t('against', nameAndDate(previous, wording)) : t('noPrevious'),
  ];
}

export function balanceEntries({ rows }: Balance, measure: Measure, { t, names, scheme }: Wording): Entry[] {
  const { min, max } = measure === 'percent' ? { min: 0, max: 100 } : DEVIATION_USUAL;
  const share = (value: number): number => (value - min) / (max - min);
  return rows.map(({ subject, value, before, change }) => ({
    key: subject.id,
    label: names.subject(subject),
    color: subjectColor(subject, scheme),
    value: valueText(value, measure),
    bar: { share: share(value), mark: before === null ? null : share(before) },
    detail: before === null ? undefined : t('before', { value: valueText(before, measure) }),
    remark:
      change === null
        ? undefined
        : { text: formatSigned(change), tone: change > 0 ? 'over' : change < 0 ? 'under' : undefined },
  }));
}
