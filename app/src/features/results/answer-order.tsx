import type { ResultForm } from '@grade/domain/records/result-form';
import { orderQuestions } from '@grade/domain/scoring/sheet';
import { converts } from '@grade/domain/scoring/standing';
import { deepEqual } from 'fast-equals';
import { memo, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Choice } from '../../ui/chips';
import { useSubjectNames } from '../../ui/verdict';
import { useTypedSheet } from './use-typed-sheet';

/** Asks which paper came first, for each sitting in which two were sat. */
export function AnswerOrder({ examType }: { readonly examType: string }): ReactElement[] {
  const { sheet } = useTypedSheet(useFormContext<ResultForm>().control);
  return (converts(examType) ? orderQuestions(sheet) : []).map((question) => (
    <Question
      key={question.sitting}
      {...question}
      otherSitting={sheet.firstAnswered.filter((id) => sheet.roster.seatOf.get(id)?.sitting !== question.sitting)}
    />
  ));
}

type QuestionProps = ReturnType<typeof orderQuestions>[number] & { readonly otherSitting: readonly string[] };

// Compared by value, since each keystroke makes a new sheet and few of them change a question.
const Question = memo(function Question({ sitting, papers, first, otherSitting }: QuestionProps): ReactElement {
  const { t } = useTranslation('results');
  const { setValue } = useFormContext<ResultForm>();
  const names = useSubjectNames(useLibrary());
  const options = papers.map((ids) => ({ value: ids[0] ?? '', label: names.list(ids) }));
  return (
    <Choice
      label={t(`editor.firstAnswered.${sitting}`)}
      hint={t('editor.firstAnsweredHint')}
      options={options}
      value={options[first ?? -1]?.value ?? null}
      onChange={(id) => setValue('firstAnswered', [...otherSitting, id])}
    />
  );
}, deepEqual);
