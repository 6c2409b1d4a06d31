import { STAGES } from '@grade/domain/records/university';
import { adjustsByOutsideTest } from '@grade/domain/scoring/form/line';
import { rulesOf } from '@grade/domain/scoring/form/table-form';
import { guideFor, type UniversityForm } from '@grade/domain/scoring/form/university-form';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { defaultBaseResult } from '@grade/domain/scoring/standing';
import { fullTotalOf } from '@grade/domain/scoring/table-rules';
import { verdictOf } from '@grade/domain/scoring/verdict';
import type { ReactElement } from 'react';
import { useLibrary } from '../../../data/use-workspace';
import { formatPlain } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/use-translation';
import { Notice } from '../../../ui/notice';
import { TextRow } from '../../../ui/row';
import { Panel, Section } from '../../../ui/section';
import { universityTitle } from '../../../ui/standing';
import { Caption, Text } from '../../../ui/text';
import { totalText, VerdictReason } from '../../../ui/verdict';
import { useLineWords } from '../use-line-words';

/** A table that is not saved yet, in the student's own subjects and with their latest result through it. */
export function TablePreview({ form }: { readonly form: UniversityForm }): ReactElement {
  const { t } = useTranslation('universities');
  const library = useLibrary();
  const guide = guideFor(library, form.newSubjects);
  const words = useLineWords(guide);
  const base = defaultBaseResult(library);
  const verdict = base && verdictOf(rulesOf(form.commonTest, guide), sheetOf(library, base), null);
  const tables = STAGES.map((stage) => ({
    stage,
    lines: form[stage].lines.filter((line) => line.points !== ''),
    full: formatPlain(fullTotalOf(rulesOf(form[stage], guide))),
  })).filter(({ lines }) => lines.length > 0);
  const hasOutsideTest = tables.some(({ lines }) =>
    lines.some((line) => line.factor && adjustsByOutsideTest(line, guide)),
  );

  return (
    <>
      <Panel>
        <Text size="title" bold>
          {[universityTitle(form), form.admissionYear].filter(Boolean).join(' ')}
        </Text>
        {verdict?.score && <Text bold>{t('editor.yourScore', { total: totalText(verdict) })}</Text>}
        {verdict && <VerdictReason verdict={verdict} library={library} />}
        <Caption>{t('receive.check')}</Caption>
      </Panel>
      {hasOutsideTest && <Notice message={t('receive.outsideTestOff')} />}
      {tables.map(({ stage, lines, full }) => (
        <Section
          key={stage}
          title={t(`receive.stage.${stage}`)}
          action={<Text>{t(form[stage].rescaleTo ? 'receive.rescaled' : 'editor.fullTotal', { full })}</Text>}
        >
          {lines.map((line) => (
            <TextRow key={line.key} title={words.title(line)} detail={words.summary(line)} value={line.points} />
          ))}
        </Section>
      ))}
    </>
  );
}
