import { problemMessage, textProblem } from '@grade/domain/records/form-fields';
import { SUBJECT_NAME_MAX } from '@grade/domain/records/subject';
import { nameKey } from '@grade/domain/records/typed-text';
import { subjectsOfLine } from '@grade/domain/scoring/form/line';
import { emptyLine, nextKey } from '@grade/domain/scoring/form/table-form';
import type { UniversityForm } from '@grade/domain/scoring/form/university-form';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../../i18n/use-translation';
import { newId } from '../../../platform/new-id';
import { Button } from '../../../ui/button';
import { Field } from '../../../ui/field';
import { Input } from '../../../ui/input';
import { Inline, Stack } from '../../../ui/layout';

interface AddPaperProps {
  readonly form: UseFormReturn<UniversityForm>;
  readonly guide: SubjectGuide;
}

/** Adds a row for a second-stage paper that the usual ones leave out, such as 実技. */
export function AddPaper({ form, guide }: AddPaperProps): ReactElement {
  const { t } = useTranslation('universities');
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  const add = (): void => {
    const { secondStage, newSubjects } = form.getValues();
    const inUse = [...guide.offered, ...secondStage.lines.flatMap(subjectsOfLine).map(guide.of)];
    const taken = inUse.some((facts) => Object.values(facts.name).some((each) => nameKey(each) === nameKey(name)));
    const problem = textProblem(name, SUBJECT_NAME_MAX, true) ?? (taken ? ({ code: 'nameTaken' } as const) : null);
    setError(problem ? problemMessage(problem) : undefined);
    if (problem) return;

    const id = newId();
    const data = { name: name.trim(), category: 'other', fullMarks: 100, archived: false, secondStage: true };
    const line = emptyLine({ options: [{ [id]: 1 }], count: 1 }, nextKey(secondStage.lines), guide);
    form.setValue('newSubjects', [...newSubjects, { id, data }]);
    form.setValue('secondStage', { ...secondStage, lines: [...secondStage.lines, line] });
    setName('');
  };

  return (
    <Field label={t('editor.newPaper')} error={error}>
      <Inline>
        <Stack grow>
          <Input
            label={t('editor.newPaper')}
            invalid={Boolean(error)}
            value={name}
            onChangeText={setName}
            onSubmitEditing={add}
          />
        </Stack>
        <Button kind="plain" icon={Plus} label={t('editor.addPaper')} onPress={add} />
      </Inline>
    </Field>
  );
}
