import { planRows, sharesOf, simulate } from '@grade/domain/scoring/planning/simulation';
import { suggestSplit } from '@grade/domain/scoring/planning/suggest-split';
import type { TableScore } from '@grade/domain/scoring/score-table';
import type { Sheet } from '@grade/domain/scoring/sheet';
import type { TableRules } from '@grade/domain/scoring/table-rules';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { formatPoints } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Button, IconButton } from '../../ui/button';
import { DraftNotice } from '../../ui/form';
import { Columns, Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Caption } from '../../ui/text';
import { GainRows } from './gain-rows';
import { PlannedProvider } from './planned';
import { RemainingGap } from './remaining-gap';
import { gainsOf, hasGains, type Plan, type PlanKey, usePlan } from './use-plan';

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
  /** Follows the gains, and can read them with `usePlanned`. */
  readonly effects?: ReactNode;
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
  const { goal, rows, shares, split } = useMemo(() => {
    const goal = { table, target: target ?? 0, carried };
    const now = simulate(goal, sheet);
    return {
      goal,
      rows: planRows(table, sheet),
      shares: now ? sharesOf(now.score) : undefined,
      split: suggestSplit(goal, sheet),
    };
  }, [table, sheet, target, carried]);
  const plan = usePlan(key, rows);
  const navigation = useNavigation();
  const saveAndShare = async (): Promise<void> => {
    const params = { of: 'plan', universityId: key.universityId, resultId: key.resultId } as const;
    if (await plan.save()) navigation.navigate('Share', { ...params, ...(commonId && { commonId }) });
  };

  const suggested = split?.reachable ? split.gains : {};
  const hasSplit = Object.keys(suggested).length > 0;
  // With a target the line is always there, and a keystroke need not reach the page at all.
  const pinnedForGains = useWatch({
    control: plan.control,
    name: 'typed',
    compute: (typed) => target === null && hasGains(gainsOf(typed, rows)),
  });
  const clear = <ClearButton plan={plan} />;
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
        <GainRows rows={rows} onType={plan.type} fromZero={fromZero} shares={shares} suggested={suggested} />
        {!hasSplit && <Inline>{clear}</Inline>}
      </Section>
      {effects}
    </>
  );

  return (
    <PlannedProvider plan={plan} rows={rows} goal={goal} sheet={sheet}>
      <Screen
        wide
        title={t('title')}
        pinned={(target !== null || pinnedForGains) && <RemainingGap hasTarget={target !== null} />}
        actions={<IconButton icon={Share} label={t('saveAndShare')} onPress={() => void saveAndShare()} />}
        footer={<Button grow kind="primary" label={t('save')} onPress={() => void plan.save()} />}
      >
        <Columns first={summary} second={gains} />
      </Screen>
    </PlannedProvider>
  );
}

function ClearButton({ plan }: { readonly plan: Plan }): ReactElement {
  const { t } = useTranslation('simulation');
  const blank = useWatch({
    control: plan.control,
    name: 'typed',
    compute: (typed) => !Object.values(typed).some(Boolean),
  });
  return <Button label={t('clear')} disabled={blank} onPress={() => plan.replace({})} />;
}
