import { type CellText, cellName } from '@grade/domain/transfer/sheet/cell';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from '../../../i18n/use-translation';
import { Button } from '../../../ui/button';
import { Confirm } from '../../../ui/dialog';
import { Headline } from '../../../ui/headline';
import { Columns } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Panel, Section } from '../../../ui/section';
import { Caption, Text } from '../../../ui/text';
import { CellProblems } from './cell-problems';
import { lineName, shortened } from './cell-words';
import { DateQuestions } from './date-questions';
import { AddedResults, DifferingResults } from './result-lists';
import { AssumedFullMarks, SubjectMatches } from './subject-matches';
import { type Preview, type PreviewProps, usePreview } from './use-preview';

interface ImportPreviewProps extends Omit<PreviewProps, 'plan'> {
  readonly onImport: (preview: Preview) => void;
  readonly onClose: () => void;
}

const LISTED_MAX = 20;

export function ImportPreview({ opened, onChange, onImport, onClose }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const preview = usePreview(opened);
  const [leaving, setLeaving] = useState(false);
  const { plan, ready } = preview;
  const { sheet, context } = opened;
  const corrected = context.corrections?.cells !== undefined;
  // Android's Back and the browser's do not pass through the title bar's button.
  usePreventRemove(corrected, () => setLeaving(true));
  const parts = { opened, plan, onChange };
  // Until its date is settled, an exam cannot be told from one that is already recorded.
  const count = (plan.ready ? plan.added : sheet.exams).length;
  const hasWork = plan.added.length > 0 || plan.differing.some(({ changes }) => changes);
  const list = (items: readonly string[]): string =>
    [...items.slice(0, LISTED_MAX), ...(items.length > LISTED_MAX ? ['…'] : [])].join(t('common:listSeparator'));
  const skipped = [
    ...sheet.skippedLines.map(({ line, text }) => `${lineName(sheet.examsIn, line, t)} (${shortened(text)})`),
    ...sheet.unusedHeadings,
  ];
  const warning = (about: 'unusual' | 'failedFormulas', cells: readonly CellText[]): ReactElement | false =>
    cells.length > 0 && (
      <Notice
        kind="warning"
        message={t(`preview.${about}`, { cells: list(cells.map(({ cell, text }) => `${text} (${cellName(cell)})`)) })}
      />
    );

  const first = (
    <>
      <Panel>
        <Caption>{opened.name}</Caption>
        <Headline value={String(count)} suffix={t(plan.ready ? 'preview.added' : 'preview.found', { count })} />
        {plan.ready && (
          <Text>{t('preview.others', { differing: plan.differing.length, unchanged: plan.unchanged })}</Text>
        )}
      </Panel>
      {!ready && <Notice kind="warning" message={t('preview.notReady')} />}
      {ready && !hasWork && (
        <Notice message={t(plan.unchanged + plan.differing.length > 0 ? 'preview.nothingNew' : 'preview.noScores')} />
      )}
      {warning('unusual', plan.unusualDeviations)}
      {warning('failedFormulas', sheet.failedFormulas)}
      <DateQuestions {...parts} />
      <CellProblems {...parts} />
      <SubjectMatches {...parts} />
    </>
  );
  const second = (
    <>
      <AssumedFullMarks {...parts} />
      <DifferingResults {...parts} />
      <AddedResults {...parts} />
      {skipped.length > 0 && (
        <Section title={t('preview.skipped')} padded>
          <Caption>{list(skipped)}</Caption>
        </Section>
      )}
    </>
  );
  const footer = (
    <Button
      grow
      kind="primary"
      label={t('preview.import')}
      disabled={!ready || !hasWork}
      onPress={() => onImport(preview)}
    />
  );

  return (
    <Screen wide title={t('preview.title')} footer={footer} onBack={corrected ? () => setLeaving(true) : onClose}>
      <Columns first={first} second={second} />
      {leaving && (
        <Confirm
          destructive
          title={t('preview.leaveTitle')}
          message={t('preview.leaveMessage')}
          confirmLabel={t('common:discardDraft')}
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
