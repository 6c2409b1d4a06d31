import type { Language } from '@grade/domain/catalog/papers';
import type { Analysis } from '@grade/domain/progress/analysis';
import type { Measure } from '@grade/domain/progress/analysis-filter';
import type { Names, StandIns } from '@grade/domain/progress/share-names';
import type { Result, University } from '@grade/domain/records/select';
import type { Verdict } from '@grade/domain/scoring/verdict';
import type { TFunction } from 'i18next';
import { formatDate, formatPoints, formatSigned } from '../../i18n/format';
import type { Scheme } from '../../ui/tokens';

export const NAMESPACES = ['analysis', 'common', 'standing'] as const;

/** What turns figures into words and colours, for the screen and for a share image alike. */
export interface Wording {
  readonly t: TFunction<typeof NAMESPACES>;
  readonly names: Names;
  readonly language: Language;
  readonly scheme: Scheme;
}

export interface Remark {
  readonly text: string;
  readonly tone?: 'over' | 'under';
}

export const valueText = (value: number, measure: Measure): string =>
  formatPoints(value) + (measure === 'percent' ? '%' : '');

export const figureTitle = ({ figure, measure }: Analysis, { t }: Wording): string =>
  t(`figure.${figure.kind}`, { measure: t(`measure.${measure}`).toLowerCase() });

export const nameAndDate = (result: Result, { names, language }: Wording): { name: string; date: string } => ({
  name: names.result(result),
  date: formatDate(result.data.date, language),
});

export const universityText = (university: University, { names }: Wording): string =>
  `${names.university(university)} ${names.course(university)}`.trim();

export function verdictRemark({ status, margin }: Pick<Verdict, 'status' | 'margin'>, { t }: Wording): Remark {
  return {
    text: t(`standing:${status}`, { margin: formatSigned(margin ?? 0) }),
    tone: status === 'reached' ? 'over' : status === 'short' ? 'under' : undefined,
  };
}

export const standIns = (t: Wording['t']): StandIns => ({
  choice: (number) => t('share.choice', { number }),
  provider: (number) => t('share.provider', { number }),
  examType: (type) => t(`common:examType.${type}`),
  category: (category) => t(`common:category.${category}`),
});
