import type { ResultForm } from '@grade/domain/records/result-form';
import { orderQuestions } from '@grade/domain/scoring/sheet';
import { converts } from '@grade/domain/scoring/standing';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/use-workspace';
import { Choice } from '../../ui/chips';
import { useSubjectNames } from '../../ui/verdict';
import { useTypedSheet } from './use-typed-sheet';

/** Asks which paper came first, for each sitting in which two were sat. */
export function AnswerOrder({ examType }: { readonly examType: string }): ReactElement[] {
  const { t } = useTranslation('results');
  const { setValue } = useFormContext<ResultForm>();
  const names = useSubjectNames(useLibrary());
  const { sheet } = useTypedSheet();

  return (converts(examType) ? orderQuestions(sheet) : []).map(({ sitting, papers, first }) => {
    const options = papers.map((ids) => ({ value: ids[0] ?? '', label: names.list(ids) }));
    const otherSitting = sheet.firstAnswered.filter((id) => sheet.roster.seatOf.get(id)?.sitting !== sitting);
    return (
      <Choice
        key={sitting}
        label={t(`editor.firstAnswered.${sitting}`)}
        hint={t('editor.firstAnsweredHint')}
        options={options}
        value={options[first ?? -1]?.value ?? null}
        onChange={(id) => setValue('firstAnswered', [...otherSitting, id])}
      />
    );
  });
}
