import { numberIn } from '@grade/domain/scoring/form/line';
import { rulesOf } from '@grade/domain/scoring/form/table-form';
import type { UniversityForm } from '@grade/domain/scoring/form/university-form';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { defaultBaseResult } from '@grade/domain/scoring/standing';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import { fullTotalOf } from '@grade/domain/scoring/table-rules';
import { verdictOf } from '@grade/domain/scoring/verdict';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useLibrary } from '../../../data/use-workspace';
import { formatPlain, formatPoints } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/use-translation';
import { PinnedLine } from '../../../ui/pinned-line';
import { Text } from '../../../ui/text';
import { VerdictText } from '../../../ui/verdict';

interface LiveTotalProps {
  readonly control: Control<UniversityForm>;
  readonly guide: SubjectGuide;
}

/** The full total, and the student's latest result through the table as it stands. */
export function LiveTotal({ control, guide }: LiveTotalProps): ReactElement {
  const { t } = useTranslation('universities');
  const library = useLibrary();
  const [table, target] = useWatch({ control, name: ['commonTest', 'targetScore'] });
  const rules = rulesOf(table, guide);
  const base = defaultBaseResult(library);
  const verdict = base && verdictOf(rules, sheetOf(library, base), numberIn(target) || null);
  return (
    <PinnedLine>
      <Text bold>{t('editor.fullTotal', { full: formatPlain(fullTotalOf(rules)) })}</Text>
      {verdict?.score && <Text bold>{t('editor.yourScore', { total: formatPoints(verdict.score.total) })}</Text>}
      {verdict && verdict.status !== 'noTable' && verdict.status !== 'noTarget' && (
        <VerdictText verdict={verdict} size="caption" />
      )}
    </PinnedLine>
  );
}
