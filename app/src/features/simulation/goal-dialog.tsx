import { put } from '@grade/domain/records/change';
import { type FieldProblem, problemMessage } from '@grade/domain/records/form-fields';
import type { University } from '@grade/domain/records/select';
import type { TypedGoal } from '@grade/domain/records/typed-goal';
import type { UniversityData } from '@grade/domain/records/university';
import { type ReactElement, useState } from 'react';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chips';
import { Dialog } from '../../ui/dialog';
import { TextField } from '../../ui/input';
import { universityTitle } from '../../ui/standing';
import { useSave } from '../../ui/use-save';

interface GoalDialogProps {
  readonly university: University;
  readonly label: string;
  readonly opened: TypedGoal;
  hint(typed: TypedGoal): string;
  problem(typed: TypedGoal): FieldProblem | null | undefined;
  /** What a goal with no problem changes in the university. */
  change(typed: TypedGoal): Partial<UniversityData>;
  onClose(): void;
}

/** Asks for one line to reach, in points or as a percentage. Students try several, and the editor keeps them far down. */
export function GoalDialog({ university, label, opened, onClose, ...rules }: GoalDialogProps): ReactElement {
  const { t } = useTranslation(['universities', 'simulation', 'common']);
  const { write } = useWorkspace();
  const save = useSave();
  const [typed, setTyped] = useState(opened);
  const problem = rules.problem(typed);

  async function submit(): Promise<void> {
    if (problem) return;
    const data = { ...university.data, ...rules.change(typed) };
    if (await save(() => write([put('university', university.id, data)]))) onClose();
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
        label={label}
        hint={rules.hint(typed)}
        error={problem ? problemMessage(problem) : undefined}
        value={typed.value}
        onChangeText={(value) => setTyped({ ...typed, value })}
        onSubmitEditing={submit}
      />
      <Choice
        hideLabel
        columns={2}
        label={t('simulation:unit')}
        options={(['points', 'percent'] as const).map((value) => ({ value, label: t(`editor.${value}`) }))}
        value={typed.unit}
        onChange={(unit) => setTyped({ ...typed, unit })}
      />
    </Dialog>
  );
}
