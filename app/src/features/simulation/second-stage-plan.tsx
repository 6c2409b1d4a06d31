import type { Result } from '@grade/domain/records/select';
import { tidy } from '@grade/domain/scoring/exact';
import {
  type SecondStageNeed,
  secondStageNeed,
  secondStageResults,
  startingSheet,
} from '@grade/domain/scoring/planning/second-stage';
import { totalToward } from '@grade/domain/scoring/planning/simulation';
import { sheetOf } from '@grade/domain/scoring/sheet';
import type { Standing } from '@grade/domain/scoring/standing';
import type { TableRules } from '@grade/domain/scoring/table-rules';
import { isUnsettled, verdictOf } from '@grade/domain/scoring/verdict';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { formatPlain, formatPoints, formatSigned } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Headline } from '../../ui/headline';
import { Stack } from '../../ui/layout';
import { ResultSelect } from '../../ui/result-select';
import { Screen } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { totalText, VerdictReason } from '../../ui/verdict';
import { CutOffLine } from './cut-off-line';
import { NextStep } from './next-step';
import { PassingTotalButton } from './passing-total-button';
import { PlanPage } from './plan-page';

interface SecondStagePlanProps {
  readonly standing: Standing;
  /** The common-test result that the second stage is added to. */
  readonly result: Result;
  readonly table: TableRules;
  readonly choices: ReactNode;
}

export function SecondStagePlan({ standing, result, table, choices }: SecondStagePlanProps): ReactElement {
  const { t } = useTranslation(['simulation', 'standing']);
  const library = useLibrary();
  const [chosenId, setChosenId] = useState<string>();
  const written = useMemo(() => secondStageResults(library, table), [library, table]);
  // A past paper in one subject would leave the other papers blank, with nothing to plan.
  const latestWhole = useMemo(
    () => written.find((each) => !isUnsettled(verdictOf(table, sheetOf(library, each), null))),
    [library, table, written],
  );
  const second = chosenId === '' ? undefined : (written.find(({ id }) => id === chosenId) ?? latestWhole);
  const sheet = useMemo(
    () => (second ? sheetOf(library, second) : startingSheet(library, table)),
    [library, second, table],
  );

  const universityId = standing.university.id;
  const need = secondStageNeed(library, standing);
  const verdict = verdictOf(table, sheet, null);
  const top = (
    <>
      {choices}
      <Panel>
        <NeedHeadline need={need} standing={standing} />
        <VerdictReason verdict={standing} library={library} />
        <CutOffLine standing={standing} />
        {(isUnsettled(standing) || standing.status === 'orderNeeded') && (
          <NextStep status={standing.status} universityId={universityId} resultId={result.id} />
        )}
        {need.status !== 'needsUpdate' && <PassingTotalButton university={standing.university} />}
      </Panel>
    </>
  );
  if (!verdict.score || isUnsettled(standing)) return <Screen title={t('title')}>{top}</Screen>;

  const carried = standing.score;
  const passing = 'goal' in need && !isUnsettled(verdict) ? need.goal.target : null;
  const combined = totalToward({ carried }, verdict.score);
  const margin = passing === null ? null : tidy(combined - passing);
  const full = formatPlain(verdict.score.fullTotal + (carried?.fullTotal ?? 0));

  const summary = (
    <>
      {top}
      {written.length > 0 && (
        <Stack gap="xs">
          <ResultSelect
            label={t('secondResult')}
            noneLabel={t('fromZero')}
            results={written}
            value={second?.id ?? ''}
            onChange={setChosenId}
          />
          {second && (
            <>
              <Text size="title" bold>
                {t('combined', { total: formatPoints(combined), full })}
              </Text>
              <Caption>{t('secondOnly', { total: totalText(verdict) })}</Caption>
              {margin !== null && (
                <Text bold tone={margin >= 0 ? 'over' : 'under'}>
                  {t(margin >= 0 ? 'standing:reached' : 'standing:short', { margin: formatSigned(margin) })}
                </Text>
              )}
              <VerdictReason verdict={verdict} library={library} />
            </>
          )}
        </Stack>
      )}
    </>
  );

  return (
    <PlanPage
      key={`${universityId} ${(second ?? result).id}`}
      universityId={universityId}
      resultId={(second ?? result).id}
      stage="secondStage"
      table={table}
      sheet={sheet}
      target={passing}
      carried={carried}
      commonId={result.id}
      fromZero={!second}
      summary={summary}
    />
  );
}

function NeedHeadline({
  need,
  standing,
}: {
  readonly need: SecondStageNeed;
  readonly standing: Standing;
}): ReactElement {
  const { t } = useTranslation(['simulation', 'standing']);
  if (need.status === 'needsUpdate') return <Text bold>{t('standing:needsUpdate')}</Text>;
  if (!('goal' in need)) return <Text>{t(need.status === 'waiting' ? 'waiting' : 'noPassingTotal')}</Text>;
  const passing = { passing: formatPlain(need.goal.target), full: formatPlain(need.combinedFull) };
  return (
    <>
      <Text bold>{t('need')}</Text>
      <Headline value={formatPoints(need.points)} suffix={`/ ${formatPlain(need.fullTotal)}`} />
      <Text bold tone={need.status === 'secured' ? 'over' : 'ink'}>
        {need.status === 'secured' ? t('secured') : t('needPercent', { percent: need.percent.toFixed(1) })}
      </Text>
      <Caption>
        {standing.score ? t('needFrom', { ...passing, common: totalText(standing) }) : t('needGateOnly', passing)}
      </Caption>
    </>
  );
}
