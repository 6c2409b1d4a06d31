import { type ReactElement, useState } from 'react';
import type { SignedOut } from '../../data/account-state';
import { useAccountState, useAccounts } from '../../data/use-accounts';
import { useTranslation } from '../../i18n/use-translation';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/section';
import { Sketch } from '../../ui/sketch';
import { Text } from '../../ui/text';
import { AccountPage } from './account-page';
import { CredentialsForm } from './credentials-form';
import { EraseButton } from './erase-button';
import { PlatformButtons } from './platform-buttons';
import { TakeOverQuestion } from './take-over-question';
import { useAuthOptions } from './use-auth-options';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const accounts = useAccounts();
  const state = useAccountState();
  const { reason, email, erase, takeOver }: Partial<SignedOut> = state.phase === 'signedOut' ? state : {};
  const [serverUrl, setServerUrl] = useState(accounts.serverUrl);
  const options = useAuthOptions(serverUrl);
  const chooseServer = (address: string): void => {
    if (address === serverUrl) return;
    accounts.setServerUrl(address);
    setServerUrl(address);
  };

  if (takeOver) return <TakeOverQuestion onAnswer={takeOver} />;
  return (
    <AccountPage>
      {reason === 'refused' || reason === 'accountDeleted' ? (
        <Notice kind={reason === 'refused' ? 'warning' : 'info'} message={t(reason)} />
      ) : (
        <Panel>
          <Sketch of="graph" />
          <Text size="title" bold>
            {t('tagline')}
          </Text>
        </Panel>
      )}
      <CredentialsForm
        key={email}
        email={email ?? ''}
        serverUrl={serverUrl}
        onServer={chooseServer}
        canMail={options?.mail}
      />
      <PlatformButtons providers={options?.providers ?? []} />
      {erase && <EraseButton kind="plain" label={t('erase')} erase={erase} />}
    </AccountPage>
  );
}
