import { known } from '@grade/domain/records/fields';
import type { ReactElement } from 'react';
import { keyOf } from '../../data/store/rows';
import { useSyncStatus } from '../../data/use-accounts';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { Caption, Text } from '../../ui/text';
import { recordName } from './describe-record';
import { useSyncHistory } from './use-sync-history';

const CODES = ['invalid', 'too_large', 'clock_ahead', 'account_full'] as const;

export function RejectedRecords(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const { library } = useWorkspace();
  const count = useSyncStatus((status) => status.rejected);
  const rejected = useSyncHistory('rejected');
  if (count === 0) return null;

  return (
    <Section title={t('rejected.title', { n: count })}>
      <Row>
        <Stack grow>
          <Caption>{t(rejected ? 'rejected.explain' : 'restore.unavailable')}</Caption>
        </Stack>
      </Row>
      <ShowMore items={rejected ?? []} first={3}>
        {({ record, code, reason }) => (
          <Row key={keyOf(record)}>
            <Stack gap="none" grow>
              <Text>{recordName(library.getState(), record, t)}</Text>
              <Caption tone="danger">{t(`rejected.${known(CODES, code)}`)}</Caption>
              <Caption>{reason}</Caption>
            </Stack>
          </Row>
        )}
      </ShowMore>
    </Section>
  );
}
