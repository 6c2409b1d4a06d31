import type { Standing } from '@grade/domain/scoring/standing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPlain } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Stack } from '../../ui/layout';
import { universityTitle } from '../../ui/standing';
import { Caption, Text } from '../../ui/text';

export function Priority({ position }: { readonly position: number }): ReactElement {
  return (
    <Text size="title" bold tone="pencil" style={styles.priority}>
      {position + 1}
    </Text>
  );
}

/** A university with no score beside it: before the first result, and while the list is being reordered. */
export function UnscoredLine({ standing }: { readonly standing: Standing }): ReactElement {
  const { t } = useTranslation(['universities', 'standing']);
  const { university, score, status, target } = standing;
  const facts = [
    score ? t('fullTotalOnly', { full: formatPlain(score.fullTotal) }) : t(`standing:${status}`, { margin: '' }),
    target !== null && t('standing:target', { target: formatPlain(target) }),
  ];
  return (
    <Stack gap="none" grow>
      <Text bold>{universityTitle(university.data)}</Text>
      <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({ priority: { minWidth: 14, alignSelf: 'flex-start' } });
