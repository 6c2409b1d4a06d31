import { known } from '@grade/domain/records/fields';
import { EXAM_TYPES, type ExamType, PROGRESS_STATES } from '@grade/domain/records/result';
import type { Difference } from '@grade/domain/transfer/import/merge-exam';
import { DEFAULT_EXAM_TYPE, type ExamPlan } from '@grade/domain/transfer/import/plan-import';
import { NOT_SAT } from '@grade/domain/transfer/sheet/read-value';
import type { ReactElement, ReactNode } from 'react';
import { formatDate } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useTranslation } from '../../../i18n/use-translation';
import { Stack } from '../../../ui/layout';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Select } from '../../../ui/select';
import { ShowMore } from '../../../ui/show-more';
import { Caption, Text } from '../../../ui/text';
import { Toggle } from '../../../ui/toggle';
import { shortened, type Words } from './cell-words';
import { type PreviewProps, withChoices } from './use-preview';

function ResultRow({
  exam: { result },
  children,
}: {
  readonly exam: ExamPlan;
  readonly children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(result.date, useLanguage());
  return (
    <Row>
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text bold>{result.name}</Text>
          <Caption>{`${date} · ${t(`examType.${known(EXAM_TYPES, result.examType)}`)}`}</Caption>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

export function AddedResults({ opened, plan, onChange }: PreviewProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const { choices } = opened;
  if (plan.added.length === 0) return null;
  const options = EXAM_TYPES.map((value) => ({ value, label: t(`common:examType.${value}`) }));
  const names = new Map(plan.labels.map(({ subject }) => [subject?.id, subject?.data.name]));
  const scoreLine = ({ scores }: ExamPlan): string =>
    scores
      .map(({ subjectId, raw, fullMarks, notSat, deviation }) => {
        const marks = notSat ? t('common:notSat') : raw !== null && `${raw}/${fullMarks}`;
        return [names.get(subjectId), marks, typeof deviation === 'number' && `(${deviation})`]
          .filter(Boolean)
          .join('\u00A0');
      })
      .join(t('common:listSeparator'));
  const chooseType = (key: string, examType: ExamType): void =>
    onChange(withChoices(opened, { examTypes: { ...choices.examTypes, [key]: examType } }));

  return (
    <Section title={t('added.title')} padded>
      {plan.added.filter(({ typeFrom }) => typeFrom === 'default').length > 1 && (
        <Select
          label={t('added.otherType')}
          options={options}
          value={choices.otherExamType ?? DEFAULT_EXAM_TYPE}
          onChange={(otherExamType) => onChange(withChoices(opened, { otherExamType }))}
        />
      )}
      <Stack gap="none">
        <ShowMore items={plan.added} first={10}>
          {(exam) => (
            <ResultRow key={exam.key} exam={exam}>
              <Text>{scoreLine(exam)}</Text>
              {exam.typeFrom !== 'sheet' && (
                <Select
                  hideLabel
                  label={t('added.typeOf', { name: exam.result.name })}
                  options={options}
                  value={exam.result.examType as ExamType}
                  onChange={(examType) => chooseType(exam.key, examType)}
                />
              )}
            </ResultRow>
          )}
        </ShowMore>
      </Stack>
    </Section>
  );
}

function differenceWords({ subject, field, before, after }: Difference, t: Words): string {
  const word = (value: Difference['before']): string => {
    if (value === null) return t('differing.blank');
    if (field === 'progress') return t(`common:progress.${known(PROGRESS_STATES, String(value))}`);
    return field === 'raw' && value === NOT_SAT ? t('common:notSat') : shortened(String(value));
  };
  return `${[subject?.data.name, t(`field.${field}`)].filter(Boolean).join(' ')}: ${word(before)} → ${word(after)}`;
}

export function DifferingResults({ opened, plan, onChange }: PreviewProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  if (plan.differing.length === 0) return null;
  return (
    <Section title={t('differing.title')} padded>
      <Toggle
        label={t('differing.replace')}
        hint={t('differing.hint')}
        value={!opened.choices.keepRecorded}
        onChange={(replace) => onChange(withChoices(opened, { keepRecorded: !replace }))}
      />
      <Stack gap="none">
        <ShowMore items={plan.differing} first={10}>
          {(exam) => (
            <ResultRow key={exam.key} exam={exam}>
              <Text>{exam.differences.map((difference) => differenceWords(difference, t)).join('\n')}</Text>
            </ResultRow>
          )}
        </ShowMore>
      </Stack>
    </Section>
  );
}
