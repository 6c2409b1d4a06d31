import type { Stage } from '@grade/domain/records/university';
import type { TableForm } from '@grade/domain/scoring/form/table-form';
import type { UniversityForm } from '@grade/domain/scoring/form/university-form';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import { memo, type ReactElement, useCallback } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n/use-translation';
import { Notice } from '../../../ui/notice';
import { TableEditor } from './table-editor';

interface StageTableProps {
  readonly form: UseFormReturn<UniversityForm>;
  readonly stage: Stage;
  readonly guide: SubjectGuide;
  readonly locked: boolean;
}

/** One stage's table, bound to the form. It redraws only when it is the one being typed in. */
export const StageTable = memo(function StageTable({ form, stage, guide, locked }: StageTableProps): ReactElement {
  const { t } = useTranslation('universities');
  const { control, getValues, setValue, trigger } = form;
  const table = useWatch({ control, name: stage });
  const { isSubmitted } = useFormState({ control });
  const change = useCallback(
    (edit: (table: TableForm) => TableForm): void => {
      setValue(stage, edit(getValues(stage)));
      // A table decides whether the target fits, so an error shown there may have come or gone.
      if (isSubmitted) void trigger();
    },
    [stage, getValues, setValue, trigger, isSubmitted],
  );

  if (locked) return <Notice kind="warning" message={t('editor.locked')} />;
  return <TableEditor stage={stage} guide={guide} table={table} change={change} />;
});
