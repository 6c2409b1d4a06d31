import { known } from '@grade/domain/records/fields';
import { EXAM_TYPES } from '@grade/domain/records/result';
import type { Result } from '@grade/domain/records/select';
import { type ReactElement, useMemo } from 'react';
import { formatDate } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { useTranslation } from '../i18n/use-translation';
import { Select } from './select';

interface ResultSelectProps {
  readonly label: string;
  readonly results: readonly Result[];
  readonly value: string;
  readonly onChange: (resultId: string) => void;
  /** Offers a first choice, whose value is '', for using no result. */
  readonly noneLabel?: string;
}

export function ResultSelect({ results, noneLabel, ...select }: ResultSelectProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useMemo(() => {
    const types = t('examType', { returnObjects: true });
    const listed = results.map(({ id, data }) => ({
      value: id,
      label: data.name,
      detail: `${formatDate(data.date, language)} · ${types[known(EXAM_TYPES, data.examType)]}`,
    }));
    return noneLabel ? [{ value: '', label: noneLabel }, ...listed] : listed;
  }, [results, noneLabel, language, t]);
  return <Select {...select} options={options} />;
}
