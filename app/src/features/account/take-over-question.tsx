import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { AccountPage } from './account-page';
import { EraseButton } from './erase-button';

/** After a server has lost an account, this device may hold the only copy of its records. */
export function TakeOverQuestion({ onAnswer }: { readonly onAnswer: (take: boolean) => Promise<void> }): ReactElement {
  const { t } = useTranslation('account');
  const save = useSave();
  return (
    <AccountPage>
      <Section padded title={t('takeOver.title')}>
        <Text>{t('takeOver.explain')}</Text>
        <Button kind="primary" label={t('takeOver.take')} onPress={() => save(() => onAnswer(true))} />
        <EraseButton kind="danger" label={t('takeOver.discard')} erase={() => onAnswer(false)} />
      </Section>
    </AccountPage>
  );
}
