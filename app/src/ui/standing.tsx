import type { Library } from '@grade/domain/records/library';
import type { UniversityData } from '@grade/domain/records/university';
import type { Standing } from '@grade/domain/scoring/standing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPlain, formatPoints } from '../i18n/format';
import { useTranslation } from '../i18n/use-translation';
import { Headline } from './headline';
import { Inline, Stack } from './layout';
import { Meter } from './meter';
import { Caption, Text } from './text';
import { totalText, VerdictReason, VerdictText } from './verdict';

export const universityTitle = ({ name, faculty, route }: Pick<UniversityData, 'name' | 'faculty' | 'route'>): string =>
  [name, faculty, route].filter(Boolean).join(' ');

interface StandingProps {
  readonly standing: Standing;
  readonly library: Library;
}

/** One university's total, target and margin: the inside of a Row. */
export function StandingLine({ label, standing, library }: StandingProps & { readonly label?: string }): ReactElement {
  return (
    <Stack gap="none" grow>
      {label ? <Caption>{label}</Caption> : null}
      <Inline wrap spread align="baseline" gap="none" style={styles.apart}>
        <Text bold style={styles.shrinks}>
          {universityTitle(standing.university.data)}
        </Text>
        {standing.score && (
          <Text size="title" bold style={styles.end}>
            {totalText(standing)}
          </Text>
        )}
      </Inline>
      <AgainstTarget standing={standing} library={library} size="caption" />
    </Stack>
  );
}

/** The same as a screen's headline: the inside of a Panel. */
export function StandingHeadline({ standing, library }: StandingProps): ReactElement {
  const { score, university } = standing;
  return (
    <Stack gap="xs">
      <Text size="title" bold>
        {universityTitle(university.data)}
      </Text>
      {score && <Headline value={formatPoints(score.total)} suffix={`/ ${formatPlain(score.fullTotal)}`} />}
      <AgainstTarget standing={standing} library={library} size="body" />
    </Stack>
  );
}

function AgainstTarget({
  standing,
  library,
  size,
}: StandingProps & { readonly size: 'caption' | 'body' }): ReactElement {
  const { t } = useTranslation('standing');
  const { score, target, cutOff } = standing;
  return (
    <>
      {score && (
        <Meter
          share={score.total / score.fullTotal}
          open={standing.status === 'incomplete' ? score.pointsOpen / score.fullTotal : 0}
          mark={target === null ? null : target / score.fullTotal}
        />
      )}
      <Inline wrap spread gap="none" style={styles.apart}>
        {target !== null && <Caption size={size}>{t('target', { target: formatPlain(target) })}</Caption>}
        <VerdictText verdict={standing} size={size} />
      </Inline>
      <VerdictReason verdict={standing} library={library} />
      {cutOff && (
        <Inline wrap spread gap="none" style={styles.apart}>
          <Caption>{`${t('cutOff')} ${totalText(cutOff)}`}</Caption>
          {cutOff.status !== 'noTarget' && <VerdictText cutOff verdict={cutOff} size="caption" />}
        </Inline>
      )}
      {standing.targetOverFull && <Caption tone="danger">{t('targetOverFull')}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { columnGap: 12 },
  shrinks: { flexShrink: 1 },
  end: { marginLeft: 'auto' },
});
