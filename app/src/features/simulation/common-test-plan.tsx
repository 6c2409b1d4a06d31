import { type Result, tableOf } from '@grade/domain/records/select';
import { tidy } from '@grade/domain/scoring/exact';
import { secondStageNeed } from '@grade/domain/scoring/planning/second-stage';
import { sheetOf } from '@grade/domain/scoring/sheet';
import type { Standing } from '@grade/domain/scoring/standing';
import type { ReactElement, ReactNode } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { formatPlain, formatPoints, formatSigned } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Headline } from '../../ui/headline';
import { Inline } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { totalText, VerdictReason, VerdictText } from '../../ui/verdict';
import { CutOffLine } from './cut-off-line';
import { NextStep } from './next-step';
import { OtherUniversities } from './other-universities';
import { PlanPage } from './plan-page';
import { TargetButton } from './target-button';

interface CommonTestPlanProps {
  readonly standing: Standing;
  readonly result: Result;
  readonly choices: ReactNode;
}

export function CommonTestPlan({ standing, result, choices }: CommonTestPlanProps): ReactElement {
  const { t } = useTranslation('simulation');
  const library = useLibrary();
  const { university, score, status, target, margin } = standing;
  const sheet = sheetOf(library, result);
  const table = tableOf(library, university.id, 'commonTest')?.data;
  const need = secondStageNeed(library, standing);
  const toScore = status === 'incomplete' && target !== null ? tidy(target - standing.score.total) : 0;

  const summary = (
    <>
      {choices}
      <Panel>
        {margin === null ? (
          <VerdictText bold verdict={standing} />
        ) : (
          <Text bold tone={margin >= 0 ? 'over' : 'ink'}>
            {t(margin >= 0 ? 'reached' : 'gap')}
          </Text>
        )}
        {score && (
          <Inline wrap spread>
            {margin === null ? (
              <Headline value={formatPoints(score.total)} suffix={`/ ${formatPlain(score.fullTotal)}`} />
            ) : (
              <Headline value={margin >= 0 ? formatSigned(margin) : formatPoints(-margin)} suffix={t('points')} />
            )}
            <TargetButton university={university} fullTotal={score.fullTotal} />
          </Inline>
        )}
        {margin !== null && <Text>{t('now', { total: totalText(standing), target: formatPlain(target ?? 0) })}</Text>}
        {status === 'noTarget' && <Text>{t('noTarget')}</Text>}
        <VerdictReason verdict={standing} library={library} />
        {status === 'incomplete' && standing.score.orderNeeded && <Caption>{t('lowerCounted')}</Caption>}
        {score && toScore > 0 && toScore <= score.pointsOpen && (
          <Text>{t('stillToScore', { points: formatPoints(toScore) })}</Text>
        )}
        {need.status === 'commonTestOnly' && (
          <Text>{t('againstPassing', { passing: formatPlain(need.passing), margin: formatSigned(need.margin) })}</Text>
        )}
        <CutOffLine standing={standing} />
        <NextStep status={status} universityId={university.id} resultId={result.id} />
      </Panel>
    </>
  );

  if (!table || !score) return <Screen title={t('title')}>{summary}</Screen>;
  return (
    <PlanPage
      key={`${university.id} ${result.id}`}
      universityId={university.id}
      resultId={result.id}
      stage="commonTest"
      table={table}
      sheet={sheet}
      target={margin === null ? null : target}
      summary={summary}
      effects={<OtherUniversities exceptId={university.id} before={sheet} />}
    />
  );
}
