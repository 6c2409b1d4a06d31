import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import * as z from 'zod/mini';
import { typedEmail, typedNewPassword, typedPassword } from '../../data/auth/form-fields';
import { parseServerAddress } from '../../data/auth/server-address';
import { useAccounts } from '../../data/use-accounts';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { focusField } from '../../ui/focus-field';
import { FormText } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { FormPassword } from '../../ui/password-field';
import { Section } from '../../ui/section';
import { useServerCall } from '../../ui/use-server-call';
import { EMAIL_INPUT } from './email-input';
import { ForgotPasswordDialog } from './forgot-password-dialog';

interface CredentialsFormProps {
  readonly email: string;
  readonly serverUrl: string;
  readonly onServer: (address: string) => void;
  readonly canMail: boolean | undefined;
}

export function CredentialsForm({ email, serverUrl, onServer, canMail }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation('account');
  const accounts = useAccounts();
  const call = useServerCall();
  const [isNew, setIsNew] = useState(false);
  const [forgot, setForgot] = useState(false);
  const [hadServer] = useState(serverUrl !== '');
  const schema = z.object({
    server: z.string().check(z.refine((typed) => parseServerAddress(typed) !== null, t('notAddress'))),
    email: typedEmail,
    password: isNew ? typedNewPassword : typedPassword,
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { server: serverUrl, email, password: '' } });
  const { control, formState } = form;

  function applyServer(): void {
    const address = parseServerAddress(form.getValues('server'));
    if (address) onServer(address);
  }
  const submit = form.handleSubmit(({ email, password }) => {
    applyServer();
    return call.run(() => (isNew ? accounts.register : accounts.signIn)({ email, password }));
  });
  const switchMode = (): void => {
    setIsNew(!isNew);
    form.clearErrors();
    call.clear();
  };
  const openForgot = async (): Promise<void> => {
    applyServer();
    setForgot(await form.trigger('server', { shouldFocus: true }));
  };

  const serverField = (
    <FormText
      control={control}
      name="server"
      label={t('server')}
      hint={t('serverHint')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      onEndEditing={applyServer}
      onNext={() => focusField(form.control, 'email')}
    />
  );
  const action = t(isNew ? 'register' : 'signIn');

  return (
    <Section padded title={action}>
      {!hadServer && serverField}
      <FormText
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('email')}
        onNext={() => focusField(form.control, 'password')}
      />
      <FormPassword control={control} name="password" label={t('password')} isNew={isNew} onSubmit={submit} />
      {call.error && <Notice kind="error" message={call.error} />}
      <Button kind="primary" label={action} disabled={call.busy} onPress={submit} />
      <Stack gap="xs">
        <Button
          kind={isNew ? 'plain' : 'secondary'}
          label={t(isNew ? 'toSignIn' : 'toRegister')}
          onPress={switchMode}
        />
        {!isNew && <Button kind="plain" label={t('forgot.title')} onPress={openForgot} />}
      </Stack>
      {hadServer && Platform.OS !== 'web' && (
        <Disclosure label={t('serverShown', { address: serverUrl })} forceOpen={Boolean(formState.errors.server)}>
          {serverField}
        </Disclosure>
      )}
      {forgot && (
        <ForgotPasswordDialog email={form.getValues('email')} canMail={canMail} onClose={() => setForgot(false)} />
      )}
    </Section>
  );
}
