import { PASSWORD_MIN } from '@grade/domain/protocol/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { IconButton } from './button';
import { Field } from './field';
import { Input, type InputProps } from './input';
import { TARGET } from './tokens';

interface FormPasswordProps<F extends FieldValues> extends Pick<InputProps, 'label' | 'autoFocus' | 'onNext'> {
  readonly control: Control<F>;
  readonly name: FieldPath<F>;
  /** A password being chosen, which password managers offer to make and keep. */
  readonly isNew?: boolean;
  /** The server's objection. */
  readonly error?: string;
  readonly onSubmit?: () => void;
}

/** It can be shown, so a new password need not be typed twice. */
export function FormPassword<F extends FieldValues>(props: FormPasswordProps<F>): ReactElement {
  const { control, name, isNew, error: refusal, onSubmit, ...input } = props;
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name });
  const [shown, setShown] = useState(false);
  const error = fieldState.error?.message ?? refusal;
  const hint = isNew ? t('passwordHint', { min: PASSWORD_MIN }) : undefined;

  return (
    <Field label={input.label} hint={hint} error={error}>
      <View>
        <Input
          {...input}
          {...(onSubmit && { enterKeyHint: 'go', onSubmitEditing: onSubmit })}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          invalid={Boolean(error)}
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          style={styles.input}
        />
        <View style={styles.eye}>
          <IconButton
            label={t(shown ? 'conceal' : 'reveal')}
            icon={shown ? EyeOff : Eye}
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: TARGET },
  eye: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
