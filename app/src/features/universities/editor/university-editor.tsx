import type { Library } from '@grade/domain/records/library';
import type { University } from '@grade/domain/records/select';
import type { Stage } from '@grade/domain/records/university';
import { isLocked } from '@grade/domain/scoring/form/save-university';
import { guideFor, type UniversityForm } from '@grade/domain/scoring/form/university-form';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useLibrary } from '../../../data/use-workspace';
import { useTranslation } from '../../../i18n/use-translation';
import { Button } from '../../../ui/button';
import { Disclosure } from '../../../ui/disclosure';
import { focusField } from '../../../ui/focus-field';
import { DraftNotice, FormText } from '../../../ui/form';
import { Columns, Inline, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { useDeleteUniversity } from '../use-delete-university';
import { GoalFields } from './goal-fields';
import { LiveTotal } from './live-total';
import { StageTable } from './stage-table';
import { useUniversityForm } from './use-university-form';

interface UniversityEditorProps {
  readonly draftKey: string;
  /** Absent for a new one. */
  readonly university?: University;
  readonly open: (library: Library) => UniversityForm;
  /** What to check about the table that the form starts from. */
  readonly notice?: string;
  readonly onBack?: () => void;
}

export function UniversityEditor({ draftKey, university, open, notice, onBack }: UniversityEditorProps): ReactElement {
  const { t } = useTranslation(['universities', 'common']);
  const navigation = useNavigation();
  const library = useLibrary();
  const deleteUniversity = useDeleteUniversity();
  const { form, id, opened, restored, discard, submit } = useUniversityForm(draftKey, university?.id, open);
  const { control } = form;
  const { errors } = form.formState;
  // The parts below watch what is typed, so that a keystroke never redraws the whole form.
  const newSubjects = useWatch({ control, name: 'newSubjects' });
  const lockedAtStart = useWatch({ control, name: 'locked' });
  const guide = useMemo(() => guideFor(library, newSubjects), [library, newSubjects]);
  const locked = (stage: Stage): boolean => Boolean(lockedAtStart[stage]) || isLocked(library, id, stage);

  const first = (
    <>
      <Stack>
        {restored && <DraftNotice onDiscard={discard} />}
        {notice ? <Notice message={notice} /> : null}
        <FormText
          control={control}
          name="name"
          label={t('editor.name')}
          autoFocus={!opened.name && !restored}
          onNext={() => focusField(form.control, 'faculty')}
        />
        <FormText control={control} name="faculty" label={t('editor.faculty')} />
        <Disclosure
          label={t('editor.more')}
          startsOpen={Boolean(university ? opened.note : opened.name && !notice)}
          forceOpen={Boolean(errors.route ?? errors.admissionYear ?? errors.note)}
        >
          <Inline align="top">
            <FormText grow control={control} name="route" label={t('editor.route')} />
            <FormText grow numeric control={control} name="admissionYear" label={t('editor.admissionYear')} />
          </Inline>
          <FormText multiline control={control} name="note" label={t('editor.note')} />
        </Disclosure>
      </Stack>
      <Section padded title={t('editor.weights')}>
        <StageTable form={form} stage="commonTest" guide={guide} locked={locked('commonTest')} />
      </Section>
    </>
  );

  const second = (
    <>
      <GoalFields form={form} guide={guide} locked={locked} />
      {university && (
        <Button
          kind="danger"
          label={t('editor.delete')}
          onPress={async () => {
            if (await deleteUniversity(university)) navigation.goBack();
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      wide
      title={t(university ? 'editor.editTitle' : 'editor.newTitle')}
      onBack={onBack}
      pinned={!locked('commonTest') && <LiveTotal control={control} guide={guide} />}
      footer={<Button grow kind="primary" label={t('common:save')} onPress={submit} />}
    >
      <Columns longFirst first={first} second={second} />
    </Screen>
  );
}
