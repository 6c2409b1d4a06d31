import type { Stage } from '@grade/domain/records/university';
import { percentOf, tidy } from '@grade/domain/scoring/exact';
import { numberIn } from '@grade/domain/scoring/form/line';
import { rulesOf } from '@grade/domain/scoring/form/table-form';
import type { UniversityForm } from '@grade/domain/scoring/form/university-form';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import { fullTotalOf } from '@grade/domain/scoring/table-rules';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { formatPlain } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/use-translation';
import { Disclosure } from '../../../ui/disclosure';
import { FormChoice, FormText } from '../../../ui/form';
import { Inline } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Caption } from '../../../ui/text';
import { AddPaper } from './add-paper';
import { StageTable } from './stage-table';

interface GoalFieldsProps {
  readonly form: UseFormReturn<UniversityForm>;
  readonly guide: SubjectGuide;
  readonly locked: (stage: Stage) => boolean;
}

/** The target, the second stage and the cut-off. */
export function GoalFields(props: GoalFieldsProps): ReactElement {
  // Only the hints need these, and they can follow a keystroke. Each box watches its own value.
  const values = useDeferredValue(useWatch({ control: props.form.control }) as UniversityForm);
  return <Fields {...props} values={values} />;
}

const Fields = memo(function Fields(props: GoalFieldsProps & { readonly values: UniversityForm }): ReactElement {
  const { form, guide, locked, values } = props;
  const { t } = useTranslation('universities');
  const { control } = form;
  const { errors } = useFormState({ control });

  const full = (stage: Stage): number => fullTotalOf(rulesOf(values[stage], guide));
  const started = (stage: Stage): boolean => locked(stage) || full(stage) > 0;
  const outOf = (key: 'passingHint' | 'outOf', points: number): string | undefined =>
    points > 0 ? t(`editor.${key}`, { full: formatPlain(points) }) : undefined;
  const targetPercent = percentOf(numberIn(values.targetScore), full('commonTest'));

  return (
    <Section padded title={t('editor.goal')}>
      <Inline align="top">
        <FormText
          grow
          numeric
          control={control}
          name="targetScore"
          label={t('editor.target')}
          hint={
            targetPercent > 0
              ? t('editor.targetHint', { percent: targetPercent.toFixed(1) })
              : outOf('outOf', full('commonTest'))
          }
        />
        <FormText
          grow
          numeric
          control={control}
          name="priority"
          label={t('editor.priority')}
          hint={t('editor.priorityHint')}
        />
      </Inline>
      <Disclosure
        label={t('editor.secondStage')}
        startsOpen={started('secondStage') || values.passingValue !== ''}
        forceOpen={Boolean(errors.secondStage ?? errors.passingValue)}
      >
        <Caption>{t('editor.secondStageHint')}</Caption>
        <StageTable form={form} stage="secondStage" guide={guide} locked={locked('secondStage')} />
        {!locked('secondStage') && <AddPaper form={form} guide={guide} />}
        <FormText
          numeric
          control={control}
          name="passingValue"
          label={t('editor.passing')}
          hint={outOf('passingHint', tidy(full('commonTest') + full('secondStage')))}
        />
        <FormChoice
          hideLabel
          control={control}
          name="passingUnit"
          label={t('editor.passingUnit')}
          options={(['points', 'percent'] as const).map((value) => ({ value, label: t(`editor.${value}`) }))}
        />
      </Disclosure>
      <Disclosure
        label={t('editor.cutOff')}
        startsOpen={started('cutOff') || values.cutOffScore !== ''}
        forceOpen={Boolean(errors.cutOff ?? errors.cutOffScore)}
      >
        <FormText
          numeric
          control={control}
          name="cutOffScore"
          label={t('editor.cutOffScore')}
          hint={outOf('outOf', full('cutOff') || full('commonTest'))}
        />
        <Disclosure
          label={t('editor.cutOffOwnTable')}
          startsOpen={started('cutOff')}
          forceOpen={Boolean(errors.cutOff)}
        >
          <Caption>{t('editor.cutOffOwnTableHint')}</Caption>
          <StageTable form={form} stage="cutOff" guide={guide} locked={locked('cutOff')} />
        </Disclosure>
      </Disclosure>
    </Section>
  );
});
