import { DISPLAY_NAME_MAX } from '@grade/domain/protocol/auth';
import { typedText } from '@grade/domain/records/form-fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { typedNewPassword, typedPassword } from '../../data/auth/form-fields';
import { useSession } from '../../data/use-accounts';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { focusField } from '../../ui/focus-field';
import { FormText } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { FormPassword } from '../../ui/password-field';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { type ServerCall, useServerCall } from '../../ui/use-server-call';

interface Closable {
  readonly onClose: () => void;
}

interface ServerDialogProps extends Closable {
  readonly title: string;
  readonly call: ServerCall;
  readonly onSubmit: () => void;
  /** The label of a button that deletes. Without it the button saves. */
  readonly danger?: string;
  readonly children: ReactNode;
}

function ServerDialog({ title, call, onSubmit, danger, onClose, children }: ServerDialogProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow label={t('cancel')} onPress={onClose} />
      <Button
        grow
        kind={danger ? 'danger' : 'primary'}
        label={danger ?? t('save')}
        disabled={call.busy}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      {children}
      {call.error && call.code !== 'wrong_password' && <Notice kind="error" message={call.error} />}
    </Dialog>
  );
}

const wrongPassword = (call: ServerCall): string | undefined =>
  call.code === 'wrong_password' ? call.error : undefined;

const nameResolver = zodResolver(z.object({ name: typedText(DISPLAY_NAME_MAX) }));

export function DisplayNameDialog({ onClose }: Closable): ReactElement {
  const { t } = useTranslation('settings');
  const { user, rename } = useSession();
  const call = useServerCall();
  const { control, handleSubmit } = useForm({ resolver: nameResolver, defaultValues: { name: user.displayName } });
  const submit = handleSubmit(async ({ name }) => {
    if (await call.run(() => rename(name.trim()))) onClose();
  });
  return (
    <ServerDialog title={t('account.changeName')} call={call} onSubmit={submit} onClose={onClose}>
      <FormText autoFocus control={control} name="name" label={t('account.displayName')} onSubmitEditing={submit} />
    </ServerDialog>
  );
}

const passwordResolver = zodResolver(z.object({ current: typedPassword, next: typedNewPassword }));

export function ChangePasswordDialog({ onClose }: Closable): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const { changePassword } = useSession();
  const call = useServerCall();
  const form = useForm({ resolver: passwordResolver, defaultValues: { current: '', next: '' } });
  const submit = form.handleSubmit(async ({ current, next }) => {
    if (!(await call.run(() => changePassword(current, next)))) return;
    onClose();
    showToast({ message: t('account.passwordChanged') });
  });
  return (
    <ServerDialog title={t('account.changePassword')} call={call} onSubmit={submit} onClose={onClose}>
      <FormPassword
        autoFocus
        control={form.control}
        name="current"
        label={t('account:currentPassword')}
        error={wrongPassword(call)}
        onNext={() => focusField(form.control, 'next')}
      />
      <FormPassword isNew control={form.control} name="next" label={t('account:newPassword')} onSubmit={submit} />
    </ServerDialog>
  );
}

export function DeleteAccountDialog({ onClose }: Closable): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const { user, deleteAccount } = useSession();
  const call = useServerCall();
  const resolver = zodResolver(z.object({ password: user.hasPassword ? typedPassword : z.string() }));
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: '' } });
  const submit = handleSubmit(({ password }) => call.run(() => deleteAccount(password || undefined)));
  return (
    <ServerDialog
      title={t('account.delete')}
      danger={t('account.deleteForGood')}
      call={call}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text>{t('account.deleteExplain')}</Text>
      {user.hasPassword && (
        <FormPassword control={control} name="password" label={t('account:password')} error={wrongPassword(call)} />
      )}
    </ServerDialog>
  );
}
