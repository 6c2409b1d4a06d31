import { isUnusualDeviation } from '@grade/domain/records/check-result-form';
import type { ResultForm } from '@grade/domain/records/result-form';
import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from '../../i18n/use-translation';
import { Toggle } from '../../ui/toggle';

/** Once a deviation outside the usual range has blocked the save, lets the student vouch for it. */
export function ConfirmDeviation({ prefix }: { readonly prefix: '' | `scores.${string}.` }): ReactElement | null {
  const { t } = useTranslation('results');
  const { control, trigger } = useFormContext<ResultForm>();
  const name = `${prefix}deviation` as const;
  const value = useWatch({ control, name }) ?? '';
  const { field } = useController({ control, name: `${prefix}confirmedDeviation` });
  const { isSubmitted } = useFormState({ control });
  if (!isSubmitted || !isUnusualDeviation(value)) return null;

  const confirm = (confirmed: boolean): void => {
    field.onChange(confirmed ? value : '');
    void trigger(name);
  };
  return <Toggle label={t('editor.confirmDeviation', { value })} value={field.value === value} onChange={confirm} />;
}
