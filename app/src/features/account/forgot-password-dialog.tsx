import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { typedEmail } from '../../data/auth/form-fields';
import { useAccounts } from '../../data/use-accounts';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FormText } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useServerCall } from '../../ui/use-server-call';
import { EMAIL_INPUT } from './email-input';

const resolver = zodResolver(z.object({ email: typedEmail }));

interface ForgotPasswordProps {
  readonly email: string;
  /** Undefined while the server has not said. */
  readonly canMail: boolean | undefined;
  readonly onClose: () => void;
}

export function ForgotPasswordDialog({ email, canMail, onClose }: ForgotPasswordProps): ReactElement {
  const { t } = useTranslation('account');
  const accounts = useAccounts();
  const language = useLanguage();
  const call = useServerCall();
  const [sent, setSent] = useState(false);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email } });
  const submit = handleSubmit(async (form) =>
    setSent(await call.run(() => accounts.requestReset(form.email, language))),
  );

  if (sent || canMail === false) {
    return (
      <Dialog title={t('forgot.title')} onClose={onClose}>
        <Text role="status">{t(canMail === false ? 'forgot.noMail' : 'forgot.sent')}</Text>
      </Dialog>
    );
  }
  const send = <Button grow kind="primary" label={t('forgot.send')} disabled={call.busy} onPress={submit} />;
  return (
    <Dialog title={t('forgot.title')} onClose={onClose} footer={send}>
      <Text>{t('forgot.explain')}</Text>
      <FormText {...EMAIL_INPUT} control={control} name="email" label={t('email')} onSubmitEditing={submit} />
      {call.error && <Notice kind="error" message={call.error} />}
    </Dialog>
  );
}
