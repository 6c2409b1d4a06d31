import type { ResultForm } from '@grade/domain/records/result-form';
import { sameExam } from '@grade/domain/records/same-exam';
import type { Result } from '@grade/domain/records/select';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useLibrary } from '../../data/use-workspace';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

interface ExamNoticeProps {
  readonly control: Control<ResultForm>;
  /** Given for a new result. */
  readonly onContinue: ((saved: Result) => void) | undefined;
}

/** Heads off the two slips that put a wrong result behind every total: one exam saved twice, or a mock as the real one. */
export function ExamNotice({ control, onContinue }: ExamNoticeProps): ReactElement | null {
  const { t } = useTranslation('results');
  const language = useLanguage();
  const library = useLibrary();
  const [examType, date] = useWatch({ control, name: ['examType', 'date'] });
  const saved = onContinue && sameExam(library, examType, date);

  if (saved) {
    return (
      <Notice message={t('editor.recorded', { name: saved.data.name, date: formatDate(saved.data.date, language) })}>
        <Button label={t('editor.continueRecorded')} onPress={() => onContinue(saved)} />
      </Notice>
    );
  }
  const outOfSeason = examType === 'commonTest' && date !== '' && date.slice(5, 7) !== '01';
  return outOfSeason ? <Notice kind="warning" message={t('editor.realTestOnly')} /> : null;
}
