import { useFocusEffect } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useCallback, useState } from 'react';
import { useSession, useSyncStatus } from '../../data/use-accounts';
import { useTranslation } from '../../i18n/use-translation';
import { Confirm } from '../../ui/dialog';
import { TextRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { useSave } from '../../ui/use-save';
import { ChangePasswordDialog, DeleteAccountDialog, DisplayNameDialog } from './account-dialogs';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { user, reloadProfile } = useSession();
  const [dialog, setDialog] = useState<'name' | 'password' | 'delete'>();
  const close = (): void => setDialog(undefined);

  // The profile is no record, so a name changed on another device does not come with a pull.
  const online = useSyncStatus((status) => status.online);
  useFocusEffect(
    useCallback(() => {
      if (online) reloadProfile().catch(() => undefined);
    }, [online, reloadProfile]),
  );

  return (
    <Section title={t('account.title')}>
      {user.email && <TextRow icon={Mail} title={user.email} />}
      <TextRow
        icon={UserRound}
        title={t('account.displayName')}
        value={user.displayName || t('account.notSet')}
        onPress={() => setDialog('name')}
      />
      {user.hasPassword && (
        <TextRow icon={KeyRound} title={t('account.changePassword')} onPress={() => setDialog('password')} />
      )}
      <SignOutRow />
      <TextRow icon={Trash} tone="danger" title={t('account.delete')} onPress={() => setDialog('delete')} />
      {dialog === 'name' && <DisplayNameDialog onClose={close} />}
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Section>
  );
}

function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut, signOutDiscardingChanges } = useSession();
  const unsent = useSyncStatus(({ waiting, rejected }) => waiting + rejected);
  const save = useSave();
  const [step, setStep] = useState<'sending' | 'asking'>();

  async function start(): Promise<void> {
    setStep('sending');
    let signedOut = true;
    try {
      signedOut = await signOut();
    } finally {
      setStep(signedOut ? undefined : 'asking');
    }
  }

  return (
    <>
      <TextRow
        icon={LogOut}
        title={t('account.signOut')}
        detail={t(step === 'sending' ? 'account.sending' : 'account.signOutHint')}
        onPress={() => save(start)}
      />
      {step === 'asking' && (
        <Confirm
          destructive
          title={t(unsent > 0 ? 'account.unsentTitle' : 'account.unconfirmedTitle')}
          message={unsent > 0 ? t('account.unsent', { n: unsent }) : t('account.unconfirmed')}
          confirmLabel={t(unsent > 0 ? 'account.signOutAnyway' : 'account.signOutUnconfirmed')}
          onConfirm={() => save(signOutDiscardingChanges)}
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  );
}
