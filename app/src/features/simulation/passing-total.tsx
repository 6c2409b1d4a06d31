import { put } from '@grade/domain/records/change';
import { problemMessage } from '@grade/domain/records/form-fields';
import type { University } from '@grade/domain/records/select';
import { parseTypedNumber } from '@grade/domain/records/typed-text';
import { formProblems, openForm, startFrom } from '@grade/domain/scoring/form/university-form';
import { type ReactElement, useState } from 'react';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chips';
import { Dialog } from '../../ui/dialog';
import { TextField } from '../../ui/input';
import { Inline } from '../../ui/layout';
import { universityTitle } from '../../ui/standing';
import { useSave } from '../../ui/use-save';

interface PassingTotalProps {
  readonly university: University;
}

/** After the common test a student tries several years' passing totals, and the editor keeps that field far down. */
export function PassingTotalButton({ university }: PassingTotalProps): ReactElement {
  const { t } = useTranslation('simulation');
  const [open, setOpen] = useState(false);
  return (
    <Inline>
      <Button
        label={t(university.data.passingTotal ? 'changePassing' : 'enterPassing')}
        onPress={() => setOpen(true)}
      />
      {open && <PassingTotalDialog university={university} onClose={() => setOpen(false)} />}
    </Inline>
  );
}

function PassingTotalDialog({ university, onClose }: PassingTotalProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['universities', 'simulation', 'common']);
  const library = useLibrary();
  const { write } = useWorkspace();
  const save = useSave();
  const [form, setForm] = useState(() => openForm(library, startFrom(library, university)));
  const problem = formProblems(library, university.id, form).passingValue;

  async function submit(): Promise<void> {
    if (problem) return;
    const value = parseTypedNumber(form.passingValue);
    const passingTotal = value === null ? null : { value, unit: form.passingUnit };
    if (await save(() => write([put('university', university.id, { ...university.data, passingTotal })]))) onClose();
  }

  return (
    <Dialog
      title={universityTitle(university.data)}
      onClose={onClose}
      footer={<Button grow kind="primary" label={t('common:save')} disabled={Boolean(problem)} onPress={submit} />}
    >
      <TextField
        numeric
        autoFocus
        label={t('editor.passing')}
        hint={t('simulation:passingHint')}
        error={problem && problemMessage(problem)}
        value={form.passingValue}
        onChangeText={(passingValue) => setForm({ ...form, passingValue })}
        onSubmitEditing={submit}
      />
      <Choice
        hideLabel
        label={t('editor.passingUnit')}
        options={(['points', 'percent'] as const).map((value) => ({ value, label: t(`editor.${value}`) }))}
        value={form.passingUnit}
        onChange={(passingUnit) => setForm({ ...form, passingUnit })}
      />
    </Dialog>
  );
}
