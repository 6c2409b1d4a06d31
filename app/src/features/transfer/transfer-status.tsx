import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Confirm } from '../../ui/dialog';
import { Inline, Stack } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import type { Failure, Transfer, TransferKind } from './use-transfer';

export function WorkingScreen({
  title,
  progress,
}: {
  readonly title: string;
  readonly progress: number;
}): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Screen title={title}>
      <Stack>
        <Text role="status">{t('working')}</Text>
        <Meter share={progress} label={t('working')} />
      </Stack>
    </Screen>
  );
}

export function FailureNotice({ failure }: { readonly failure: Failure | null }): ReactElement | null {
  const { t } = useTranslation('transfer');
  return (
    failure && <Notice kind="error" message={t(`failure.${failure.code}`, { max: 0, row: 0, where: '', ...failure })} />
  );
}

/** What the last import or restore did, with the way to take it back. */
export function WrittenPanel({
  kind,
  transfer,
}: {
  readonly kind: TransferKind;
  readonly transfer: Transfer;
}): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  if (!transfer.written) return null;
  const { added, changed } = transfer.written;
  const undo = async (): Promise<void> => {
    if (await transfer.undo()) showToast({ message: t('written.undone') });
  };

  return (
    <Panel>
      <Text role="status" size="title" bold>
        {t(`written.${kind}`, { added, changed })}
      </Text>
      <Inline wrap>
        <Button
          grow
          label={t('written.seeResults')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Results' }, { pop: true })}
        />
        <Button grow label={t('common:undo')} onPress={() => setAsking(true)} />
      </Inline>
      {asking && (
        <Confirm
          title={t('written.undoTitle')}
          message={t('written.undoMessage')}
          confirmLabel={t('common:undo')}
          onConfirm={undo}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
