import { problemMessage } from '@grade/domain/records/form-fields';
import type { Library } from '@grade/domain/records/library';
import { saveUniversity } from '@grade/domain/scoring/form/save-university';
import { formProblems, type UniversityForm } from '@grade/domain/scoring/form/university-form';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Resolver } from 'react-hook-form';
import { type DraftForm, useDraftForm } from '../../../data/use-draft-form';
import { useWorkspace } from '../../../data/use-workspace';
import { useLanguage } from '../../../i18n/language';
import { newId } from '../../../platform/new-id';
import { useRefusal } from '../../../ui/use-refusal';
import { useSave } from '../../../ui/use-save';

export interface UniversityDraft extends Omit<DraftForm<UniversityForm>, 'submit'> {
  readonly id: string;
  submit(): void;
}

export function useUniversityForm(
  draftKey: string,
  storedId: string | undefined,
  open: (library: Library) => UniversityForm,
): UniversityDraft {
  const language = useLanguage();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const save = useSave();
  const [id] = useState(() => storedId ?? newId());

  const resolver: Resolver<UniversityForm> = (values) => {
    const errors = Object.entries(formProblems(workspace.library.getState(), id, values)).map(([name, problem]) => [
      name,
      { type: 'rule', message: typeof problem === 'string' ? problem : problemMessage(problem) },
    ]);
    return errors.length > 0 ? { values: {}, errors: Object.fromEntries(errors) } : { values, errors: {} };
  };
  const draft = useDraftForm(draftKey, () => open(workspace.library.getState()), resolver);

  async function store(form: UniversityForm): Promise<void> {
    const changes = saveUniversity(workspace.library.getState(), id, { form, opened: draft.opened }, language);
    if (await save(() => workspace.write(changes, { discardDraft: draftKey }))) navigation.goBack();
  }
  const refused = useRefusal(draft.form);
  return { ...draft, id, submit: () => void draft.submit(store, refused) };
}
