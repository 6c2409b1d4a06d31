import { EXAM_TYPES } from '@grade/domain/records/result';
import { liveRecord, type Result } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useEditedRecord } from '../../data/use-edited-record';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chips';
import { focusField } from '../../ui/focus-field';
import { DraftNotice, FormDate, FormText } from '../../ui/form';
import { Columns, Stack } from '../../ui/layout';
import { NotFound } from '../../ui/not-found';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { AnswerOrder } from './answer-order';
import { ExamNotice } from './exam-notice';
import { LiveTotals } from './live-totals';
import { ScoreRows } from './score-rows';
import { useResultForm } from './use-result-form';
import { WholeExamFields } from './whole-exam-fields';

export function ResultEditorScreen({ route }: RouteProps<'ResultEditor'>): ReactElement {
  const { t } = useTranslation('results');
  const id = route.params?.id;
  const result = useEditedRecord(id, (library, each) => liveRecord(library.result, each));
  return id && !result ? <NotFound title={t('editor.editTitle')} /> : <ResultEditor key={id} result={result} />;
}

function ResultEditor({ result }: { readonly result: Result | undefined }): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const {
    form,
    examType,
    defaultName,
    subjectIds,
    restored,
    startsBlank,
    discard,
    setExamType,
    addRow,
    continueIn,
    submit,
  } = useResultForm(result);
  const { control } = form;
  const scan = (): void => navigation.navigate('Scan', { ...(result && { resultId: result.id }), examType });

  const examAndScores = (
    <>
      {restored && <DraftNotice onDiscard={discard} />}
      <Stack>
        <Choice
          hideLabel
          columns={3}
          label={t('editor.examType')}
          options={EXAM_TYPES.map((value) => ({ value, label: t(`common:examType.${value}`) }))}
          value={examType}
          onChange={setExamType}
        />
        <ExamNotice control={control} onContinue={result ? undefined : continueIn} />
        <FormText
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={defaultName}
          autoFocus={startsBlank}
          onNext={() => focusField(control, `scores.${subjectIds[0]}.raw`)}
        />
        <FormDate control={control} name="date" label={t('editor.date')} />
      </Stack>
      <ScoreRows subjectIds={subjectIds} onAdd={addRow} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        wide
        title={t(result ? 'editor.editTitle' : 'add')}
        actions={<Button kind="plain" icon={ScanLine} label={t('editor.scan')} onPress={scan} />}
        pinned={<LiveTotals control={control} examType={examType} />}
        footer={<Button grow kind="primary" label={t('common:save')} onPress={submit} />}
      >
        <Columns
          longFirst
          first={examAndScores}
          second={
            <>
              <AnswerOrder examType={examType} />
              <WholeExamFields />
            </>
          }
        />
      </Screen>
    </FormProvider>
  );
}
