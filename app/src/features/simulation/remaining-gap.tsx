import type { ReactElement } from 'react';
import { formatPoints, formatSigned } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { PinnedLine } from '../../ui/pinned-line';
import { Text } from '../../ui/text';
import { usePlanned } from './planned';

export function RemainingGap({ hasTarget }: { readonly hasTarget: boolean }): ReactElement | null {
  const { t } = useTranslation('simulation');
  const { outcome, hasGains } = usePlanned();
  if (!outcome) return null;
  const reached = hasTarget && outcome.gap === 0;
  return (
    <PinnedLine>
      {hasTarget && (
        <Text bold size="title" aria-live="polite">
          {t('remaining', { gap: formatPoints(outcome.gap) })}
        </Text>
      )}
      {hasGains && (
        <Text bold={reached} tone={reached ? 'over' : 'ink'}>
          {t('planned', { total: formatPoints(outcome.total) })}
          {reached ? ` (${formatSigned(outcome.margin)})` : ''}
        </Text>
      )}
    </PinnedLine>
  );
}
