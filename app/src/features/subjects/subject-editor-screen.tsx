import { type Change, put, remove } from '@grade/domain/records/change';
import { paperSubjectId } from '@grade/domain/records/ids';
import { isSubjectUsed, type Subject, subjectsById } from '@grade/domain/records/select';
import { CATEGORIES } from '@grade/domain/records/subject';
import { addSubjects } from '@grade/domain/records/subject-changes';
import {
  linkablePaper,
  subjectDataOf,
  subjectFormOf,
  subjectFormSchema,
  withEdits,
} from '@grade/domain/records/subject-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDraftForm } from '../../data/use-draft-form';
import { useEditedRecord } from '../../data/use-edited-record';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { newId } from '../../platform/new-id';
import { Button } from '../../ui/button';
import { focusField } from '../../ui/focus-field';
import { DraftNotice, FormChoice, FormText, FormToggle } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { NotFound } from '../../ui/not-found';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { useSave } from '../../ui/use-save';

export function SubjectEditorScreen({ route }: RouteProps<'SubjectEditor'>): ReactElement {
  const { t } = useTranslation('subjects');
  const id = route.params?.id;
  const subject = useEditedRecord(id, (library, each) => subjectsById(library).get(each));
  return id && !subject ? <NotFound title={t('editor.editTitle')} /> : <SubjectEditor key={id} subject={subject} />;
}

function SubjectEditor({ subject }: { readonly subject: Subject | undefined }): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const navigation = useNavigation();
  const language = useLanguage();
  const library = useLibrary();
  const { write } = useWorkspace();
  const save = useSave();
  const discardDraft = `subject:${subject?.id ?? 'new'}`;
  const { form, opened, restored, discard } = useDraftForm(
    discardDraft,
    () => subjectFormOf(subject),
    zodResolver(subjectFormSchema(library, subject)),
  );
  const { control } = form;
  const values = form.watch();
  const paper = linkablePaper(library, subject, values);
  // Tables know a catalog subject by its id, so it cannot stop being that paper.
  const fromCatalog = subject?.data.paper ? subject.id === paperSubjectId(subject.data.paper) : false;

  async function finish(changes: readonly Change[], undoMessage?: string): Promise<void> {
    if (await save(() => write(changes, { discardDraft }), undoMessage)) navigation.goBack();
  }
  const submit = form.handleSubmit((typed) => {
    const data = subjectDataOf(library, subject, withEdits(subject, opened, typed));
    const id = subject?.id ?? (data.paper ? paperSubjectId(data.paper) : newId());
    return finish(subject ? [put('subject', id, data)] : addSubjects(library, [{ id, data }]));
  });
  function link(linked: boolean): void {
    form.setValue('linked', linked);
    if (!linked || !paper) return;
    form.setValue('category', paper.category);
    if (!subject) form.setValue('fullMarks', String(paper.fullMarks));
  }

  return (
    <Screen
      title={t(subject ? 'editor.editTitle' : 'editor.addTitle')}
      footer={<Button grow kind="primary" label={t('common:save')} onPress={submit} />}
    >
      {restored && <DraftNotice onDiscard={discard} />}
      <FormText
        control={control}
        name="name"
        label={t('editor.name')}
        autoFocus={!subject}
        onNext={() => focusField(control, 'fullMarks')}
      />
      {paper && !fromCatalog && (
        <Toggle
          label={t('editor.link', { paper: paper.name[language] })}
          hint={t('editor.linkHint')}
          value={values.linked}
          onChange={link}
        />
      )}
      <FormText
        numeric
        control={control}
        name="fullMarks"
        label={t('common:fullMarks')}
        hint={subject && t('editor.fullMarksHint')}
      />
      <FormChoice
        control={control}
        name="category"
        label={t('editor.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`common:category.${value}`) }))}
      />
      {!fromCatalog && (
        <FormToggle
          control={control}
          name="secondStage"
          label={t('editor.secondStage')}
          hint={t('editor.secondStageHint')}
        />
      )}
      {subject && <Removal subject={subject} finish={finish} />}
    </Screen>
  );
}

interface RemovalProps {
  readonly subject: Subject;
  finish(changes: readonly Change[], undoMessage?: string): Promise<void>;
}

function Removal({ subject: { id, data }, finish }: RemovalProps): ReactElement {
  const { t } = useTranslation('subjects');
  const used = useLibrary((library) => isSubjectUsed(library, id));
  const { name, archived } = data;
  const flipArchived = [put('subject', id, { ...data, archived: !archived })];
  return (
    <Stack>
      {archived && <Button label={t('editor.unarchive')} onPress={() => finish(flipArchived)} />}
      {used && !archived && (
        <>
          <Caption>{t('editor.used')}</Caption>
          <Button label={t('editor.archive')} onPress={() => finish(flipArchived, t('editor.archivedNow', { name }))} />
        </>
      )}
      {!used && (
        <Button
          kind="danger"
          label={t('editor.delete')}
          onPress={() => finish([remove('subject', id)], t('editor.deleted', { name }))}
        />
      )}
    </Stack>
  );
}
