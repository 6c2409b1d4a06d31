import type { University } from '@grade/domain/records/select';
import { parseTypedNumber } from '@grade/domain/records/typed-text';
import { formProblems, openForm, startFrom } from '@grade/domain/scoring/form/university-form';
import { type ReactElement, useState } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { GoalDialog } from './goal-dialog';

export function PassingTotalButton({ university }: { readonly university: University }): ReactElement {
  const { t } = useTranslation(['simulation', 'universities']);
  const library = useLibrary();
  const [open, setOpen] = useState(false);
  const form = open && openForm(library, startFrom(library, university));
  return (
    <Inline>
      <Button
        label={t(university.data.passingTotal ? 'changePassing' : 'enterPassing')}
        onPress={() => setOpen(true)}
      />
      {form && (
        <GoalDialog
          university={university}
          label={t('universities:editor.passing')}
          opened={{ value: form.passingValue, unit: form.passingUnit }}
          hint={() => t('passingHint')}
          problem={({ value, unit }) =>
            formProblems(library, university.id, { ...form, passingValue: value, passingUnit: unit }).passingValue
          }
          change={({ value: typed, unit }) => {
            const value = parseTypedNumber(typed);
            return { passingTotal: value === null ? null : { value, unit } };
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Inline>
  );
}
