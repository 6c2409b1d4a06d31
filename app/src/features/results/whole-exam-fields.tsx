import { OVERALL_GRADES, PROGRESS_STATES } from '@grade/domain/records/result';
import type { ResultForm } from '@grade/domain/records/result-form';
import { allResults } from '@grade/domain/records/select';
import { type ReactElement, useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { FormChoice, FormText } from '../../ui/form';
import { Inline } from '../../ui/layout';
import { Section } from '../../ui/section';
import { ConfirmDeviation } from './confirm-deviation';

export function WholeExamFields(): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const { control, setValue } = useFormContext<ResultForm>();
  const results = useLibrary(allResults);
  // Offered again so that one provider keeps one spelling, and so one line in a graph.
  const providers = useMemo(
    () => [...new Set(results.flatMap(({ data }) => data.provider || []))].slice(0, 4),
    [results],
  );

  return (
    <Section padded title={t('editor.whole')}>
      <FormChoice
        control={control}
        name="progress"
        label={t('editor.progress')}
        options={PROGRESS_STATES.map((value) => ({ value, label: t(`common:progress.${value}`) }))}
      />
      <FormChoice
        control={control}
        name="overallGrade"
        label={t('editor.overallGrade')}
        options={[{ value: '', label: t('common:none') }, ...OVERALL_GRADES.map((value) => ({ value, label: value }))]}
      />
      <FormText numeric control={control} name="deviation" label={t('editor.overallDeviation')} />
      <ConfirmDeviation prefix="" />
      <FormText control={control} name="provider" label={t('editor.provider')} hint={t('editor.providerHint')} />
      <Inline wrap>
        {providers.map((provider) => (
          <Button key={provider} kind="plain" label={provider} onPress={() => setValue('provider', provider)} />
        ))}
      </Inline>
    </Section>
  );
}
