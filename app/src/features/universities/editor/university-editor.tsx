import type { Library } from '@grade/domain/records/library';
import type { University } from '@grade/domain/records/select';
import type { Stage } from '@grade/domain/records/university';
import { percentOf, tidy } from '@grade/domain/scoring/exact';
import { numberIn } from '@grade/domain/scoring/form/line';
import { isLocked } from '@grade/domain/scoring/form/save-university';
import { rulesOf } from '@grade/domain/scoring/form/table-form';
import { guideFor, type UniversityForm } from '@grade/domain/scoring/form/university-form';
import { fullTotalOf } from '@grade/domain/scoring/table-rules';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../../data/use-workspace';
import { formatPlain } from '../../../i18n/format';
import { Button } from '../../../ui/button';
import { Disclosure } from '../../../ui/disclosure';
import { focusField } from '../../../ui/focus-field';
import { DraftNotice, FormChoice, FormText } from '../../../ui/form';
import { Columns, Inline, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Caption } from '../../../ui/text';
import { useDeleteUniversity } from '../use-delete-university';
import { AddPaper } from './add-paper';
import { LiveTotal } from './live-total';
import { TableEditor } from './table-editor';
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
  const { control, formState } = form;
  const { errors } = formState;
  const values = useWatch({ control }) as UniversityForm;
  const guide = useMemo(() => guideFor(library, values.newSubjects), [library, values.newSubjects]);

  const locked = (stage: Stage): boolean => Boolean(values.locked[stage]) || isLocked(library, id, stage);
  const full = (stage: Stage): number => fullTotalOf(rulesOf(values[stage], guide));
  const started = (stage: Stage): boolean => locked(stage) || full(stage) > 0;
  const outOf = (key: 'passingHint' | 'cutOffHint', points: number): string | undefined =>
    points > 0 ? t(`editor.${key}`, { full: formatPlain(points) }) : undefined;
  const table = (stage: Stage): ReactElement =>
    locked(stage) ? (
      <Notice kind="warning" message={t('editor.locked')} />
    ) : (
      <TableEditor
        stage={stage}
        guide={guide}
        value={values[stage]}
        onChange={(next) => {
          form.setValue(stage, next);
          // A table decides whether the target fits, so an error shown there may have come or gone.
          if (formState.isSubmitted) void form.trigger();
        }}
      />
    );
  const targetPercent = percentOf(numberIn(values.targetScore), full('commonTest'));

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
        {table('commonTest')}
      </Section>
    </>
  );

  const second = (
    <>
      <Section padded title={t('editor.goal')}>
        <Inline align="top">
          <FormText
            grow
            numeric
            control={control}
            name="targetScore"
            label={t('editor.target')}
            hint={targetPercent > 0 ? t('editor.targetHint', { percent: targetPercent.toFixed(1) }) : undefined}
          />
          <FormText
            grow
            numeric
            control={control}
            name="priority"
            label={t('editor.priority')}
            hint={t('editor.priorityHint')}
          />
        </Inline>
        <Disclosure
          label={t('editor.secondStage')}
          startsOpen={started('secondStage') || values.passingValue !== ''}
          forceOpen={Boolean(errors.secondStage ?? errors.passingValue)}
        >
          <Caption>{t('editor.secondStageHint')}</Caption>
          {table('secondStage')}
          {!locked('secondStage') && <AddPaper form={form} guide={guide} />}
          <FormText
            numeric
            control={control}
            name="passingValue"
            label={t('editor.passing')}
            hint={outOf('passingHint', tidy(full('commonTest') + full('secondStage')))}
          />
          <FormChoice
            hideLabel
            control={control}
            name="passingUnit"
            label={t('editor.passingUnit')}
            options={(['points', 'percent'] as const).map((value) => ({ value, label: t(`editor.${value}`) }))}
          />
        </Disclosure>
        <Disclosure
          label={t('editor.cutOff')}
          startsOpen={started('cutOff') || values.cutOffScore !== ''}
          forceOpen={Boolean(errors.cutOff ?? errors.cutOffScore)}
        >
          <FormText
            numeric
            control={control}
            name="cutOffScore"
            label={t('editor.cutOffScore')}
            hint={outOf('cutOffHint', full('cutOff') || full('commonTest'))}
          />
          <Disclosure
            label={t('editor.cutOffOwnTable')}
            startsOpen={started('cutOff')}
            forceOpen={Boolean(errors.cutOff)}
          >
            <Caption>{t('editor.cutOffOwnTableHint')}</Caption>
            {table('cutOff')}
          </Disclosure>
        </Disclosure>
      </Section>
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
      pinned={
        !locked('commonTest') && <LiveTotal rules={rulesOf(values.commonTest, guide)} target={values.targetScore} />
      }
      footer={<Button grow kind="primary" label={t('common:save')} onPress={submit} />}
    >
      <Columns longFirst first={first} second={second} />
    </Screen>
  );
}
