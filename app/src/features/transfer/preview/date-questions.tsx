import type { DateAnswers, DateQuestion } from '@grade/domain/transfer/sheet/settle-dates';
import type { ReactElement } from 'react';
import { formatDate } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useTranslation } from '../../../i18n/use-translation';
import { Choice } from '../../../ui/chips';
import { Section } from '../../../ui/section';
import { Select } from '../../../ui/select';
import { Toggle } from '../../../ui/toggle';
import { placeName } from './cell-words';
import { type PreviewProps, reread } from './use-preview';

const YEARS_OFFERED = 6;

export function DateQuestions({ opened, onChange }: PreviewProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const language = useLanguage();
  const { answers = {}, today } = opened.context;
  if (opened.sheet.questions.length === 0) return null;
  const answer = (change: DateAnswers): void => onChange(reread(opened, { answers: { ...answers, ...change } }));
  const schoolYear = Number(today.slice(0, 4)) - Number(today.slice(5) < '04');
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => schoolYear - back);

  function ask(question: DateQuestion): ReactElement {
    const label = t(`dates.${question.kind}`, { text: question.text, place: placeName(question.cell, t) });
    if (question.kind === 'order') {
      const options = [...question.readings].map(([value, date]) => ({
        value,
        label: `${formatDate(date, language)} (${t(`dates.orders.${value}`)})`,
      }));
      return (
        <Choice
          key="order"
          label={label}
          options={options}
          value={answers.order ?? null}
          onChange={(order) => answer({ order })}
        />
      );
    }
    if (question.kind === 'day') {
      return (
        <Toggle
          key="day"
          label={label}
          value={!!answers.firstOfMonth}
          onChange={(firstOfMonth) => answer({ firstOfMonth })}
        />
      );
    }
    const options = [
      ...years.map((year) => ({ value: String(year), label: t('dates.schoolYear', { year, next: year + 1 }) })),
      { value: 'recent', label: t('dates.recent') },
    ];
    const choose = (year: string): void => answer({ year: year === 'recent' ? year : Number(year) });
    return (
      <Select
        key="year"
        label={label}
        options={options}
        value={answers.year ? String(answers.year) : null}
        onChange={choose}
      />
    );
  }

  return (
    <Section title={t('dates.title')} padded>
      {opened.sheet.questions.map(ask)}
    </Section>
  );
}
