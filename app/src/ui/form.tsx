import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from '../i18n/use-translation';
import { Button } from './button';
import { Choice, type ChoiceProps } from './chips';
import { DateField, type DateFieldProps } from './date-field';
import { TextField, type TextFieldProps } from './input';
import { Notice } from './notice';
import { Toggle, type ToggleProps } from './toggle';

// The kit's controls, bound to a react-hook-form field. Each redraws alone as it is typed in.

type Bound<F extends FieldValues, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  readonly control: Control<F>;
  readonly name: FieldPath<F>;
};

export function FormText<F extends FieldValues>({ control, name, ...rest }: Bound<F, TextFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<F extends FieldValues>({ control, name, ...rest }: Bound<F, DateFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <DateField {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormChoice<F extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<F, ChoiceProps<string>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <Choice {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormToggle<F extends FieldValues>({ control, name, ...rest }: Bound<F, ToggleProps>): ReactElement {
  const { field } = useController({ control, name });
  return <Toggle {...rest} value={field.value} onChange={field.onChange} />;
}

/** Tells the student that the form holds what they typed earlier and have not saved. */
export function DraftNotice({ onDiscard }: { readonly onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice message={t('draftRestored')}>
      <Button kind="plain" label={t('discardDraft')} onPress={onDiscard} />
    </Notice>
  );
}
