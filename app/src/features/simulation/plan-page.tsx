import { withGains } from '@grade/domain/scoring/planning/gains';
import { planRows, sharesOf, simulate } from '@grade/domain/scoring/planning/simulation';
import { suggestSplit } from '@grade/domain/scoring/planning/suggest-split';
import type { TableScore } from '@grade/domain/scoring/score-table';
import type { Sheet } from '@grade/domain/scoring/sheet';
import type { TableRules } from '@grade/domain/scoring/table-rules';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPoints, formatSigned } from '../../i18n/format';
import { Button, IconButton } from '../../ui/button';
import { DraftNotice } from '../../ui/form';
import { Columns, Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PinnedLine } from '../../ui/pinned-line';
import { useNextDown } from '../../ui/points-input';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { GainRow } from './gain-row';
import { type PlanKey, usePlan } from './use-plan';

interface PlanPageProps extends PlanKey {
  readonly table: TableRules;
  readonly sheet: Sheet;
  /** Null where a gap would mislead: with no target, or on a total that is not complete. */
  readonly target: number | null;
  readonly carried?: TableScore | null;
  /** Every paper starts at 0, so a gain is the mark to aim for. */
  readonly fromZero?: boolean;
  /** In the second stage, the common-test result that `carried` comes from. */
  readonly commonId?: string;
  readonly summary: ReactNode;
  readonly effects?: (planned: Sheet) => ReactNode;
}

/** The gains by subject, for either stage, with the remaining gap kept in view. */
export function PlanPage({
  table,
  sheet,
  target,
  carried,
  fromZero = false,
  commonId,
  summary,
  effects,
  ...key
}: PlanPageProps): ReactElement {
  const { t } = useTranslation('simulation');
  const nextDown = useNextDown();
  const { goal, rows, now, split } = useMemo(() => {
    const goal = { table, target: target ?? 0, carried };
    return { goal, rows: planRows(table, sheet), now: simulate(goal, sheet), split: suggestSplit(goal, sheet) };
  }, [table, sheet, target, carried]);
  const plan = usePlan(key, rows);
  const navigation = useNavigation();
  const saveAndShare = async (): Promise<void> => {
    const params = { of: 'plan', universityId: key.universityId, resultId: key.resultId } as const;
    if (await plan.save()) navigation.navigate('Share', { ...params, ...(commonId && { commonId }) });
  };

  const plannedSheet = withGains(sheet, plan.gains);
  const planned = simulate(goal, plannedSheet);
  const [sharesNow, sharesPlanned] = [now, planned].map((each) => each && sharesOf(each.score));
  const suggested = split?.reachable ? split.gains : {};
  const hasGains = Object.values(plan.gains).some((gain) => gain > 0);

  const pinned = planned && (
    <PinnedLine>
      {target !== null && (
        <Text bold size="title" aria-live="polite">
          {t('remaining', { gap: formatPoints(planned.gap) })}
        </Text>
      )}
      {hasGains && (
        <Text bold={target !== null && planned.gap === 0} tone={target !== null && planned.gap === 0 ? 'over' : 'ink'}>
          {t('planned', { total: formatPoints(planned.total) })}
          {target !== null && planned.gap === 0 ? ` (${formatSigned(planned.margin)})` : ''}
        </Text>
      )}
    </PinnedLine>
  );

  const hasSplit = Object.keys(suggested).length > 0;
  const clear = (
    <Button
      label={t('clear')}
      disabled={Object.values(plan.typed).every((text) => !text)}
      onPress={() => plan.replace({})}
    />
  );
  const gains = (
    <>
      <Section padded title={t('bySubject')} action={<Caption>{t(fromZero ? 'markColumn' : 'gainColumn')}</Caption>}>
        {plan.restored && <DraftNotice onDiscard={plan.discard} />}
        {split && !split.reachable && (
          <Notice kind="warning" message={t('outOfReach', { points: formatPoints(split.shortBy) })} />
        )}
        {hasSplit && (
          <Inline wrap>
            <Button grow label={t('takeSplit')} onPress={() => plan.replace(suggested)} />
            {clear}
          </Inline>
        )}
        <View>
          {rows.map((row, index) => (
            <GainRow
              key={row.subjectId}
              row={row}
              plan={plan}
              input={nextDown(index)}
              fromZero={fromZero}
              now={sharesNow?.get(row.subjectId)}
              planned={sharesPlanned?.get(row.subjectId)}
              needed={suggested[row.subjectId]}
            />
          ))}
        </View>
        {!hasSplit && <Inline>{clear}</Inline>}
      </Section>
      {effects?.(plannedSheet)}
    </>
  );

  return (
    <Screen
      wide
      title={t('title')}
      pinned={(target !== null || hasGains) && pinned}
      actions={<IconButton icon={Share} label={t('saveAndShare')} onPress={() => void saveAndShare()} />}
      footer={<Button grow kind="primary" label={t('save')} onPress={() => void plan.save()} />}
    >
      <Columns first={summary} second={gains} />
    </Screen>
  );
}
