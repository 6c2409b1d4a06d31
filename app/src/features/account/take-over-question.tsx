import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Confirm } from '../../ui/dialog';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { AccountPage } from './account-page';

/** After a server has lost an account, this device may hold the only copy of its records. */
export function TakeOverQuestion({ onAnswer }: { readonly onAnswer: (take: boolean) => Promise<void> }): ReactElement {
  const { t } = useTranslation('account');
  const save = useSave();
  const [confirming, setConfirming] = useState(false);
  return (
    <AccountPage>
      <Section padded title={t('takeOver.title')}>
        <Text>{t('takeOver.explain')}</Text>
        <Button kind="primary" label={t('takeOver.take')} onPress={() => save(() => onAnswer(true))} />
        <Button kind="danger" label={t('takeOver.discard')} onPress={() => setConfirming(true)} />
      </Section>
      {confirming && (
        <Confirm
          destructive
          title={t('takeOver.discard')}
          message={t('takeOver.confirm')}
          confirmLabel={t('takeOver.discard')}
          onConfirm={() => save(() => onAnswer(false))}
          onClose={() => setConfirming(false)}
        />
      )}
    </AccountPage>
  );
}
