import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { typedNewPassword } from '../../data/auth/form-fields';
import { useAccounts } from '../../data/use-accounts';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { FormPassword } from '../../ui/password-field';
import { Text } from '../../ui/text';
import { useServerCall } from '../../ui/use-server-call';
import { AccountPage } from './account-page';

const resolver = zodResolver(z.object({ password: typedNewPassword }));

interface ResetPasswordProps {
  /** From the mailed link. */
  readonly token: string;
  /** Called once the student is signed in with the new password, or has given up. */
  readonly onDone: () => void;
}

export function ResetPasswordScreen({ token, onDone }: ResetPasswordProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const accounts = useAccounts();
  const call = useServerCall();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: '' } });
  const submit = handleSubmit(async ({ password }) => {
    const confirm = (): Promise<void> => accounts.confirmReset(token, password);
    if (await call.run(confirm, { invalid_request: 'invalid_reset_link' })) onDone();
  });

  return (
    <AccountPage title={t('reset.title')}>
      <Stack>
        <Text>{t('reset.explain')}</Text>
        <FormPassword isNew autoFocus control={control} name="password" label={t('newPassword')} onSubmit={submit} />
        {call.error && <Notice kind="error" message={call.error} />}
        <Button kind="primary" label={t('reset.submit')} disabled={call.busy} onPress={submit} />
        <Button kind="plain" label={t('common:cancel')} onPress={onDone} />
      </Stack>
    </AccountPage>
  );
}
