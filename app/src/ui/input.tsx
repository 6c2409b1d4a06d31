import i18next from 'i18next';
import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';
import { SELECT_ON_FOCUS } from '../platform/select-on-focus';
import { Field, type FieldProps } from './field';
import { typeStyle } from './text';
import { themedStyles, useColors } from './theme';
import { type Colors, fontSize, RADIUS, space, TARGET } from './tokens';

export interface InputProps extends TextInputProps {
  readonly label: string;
  readonly invalid?: boolean;
  /** A number pad, with the digits set to the right. */
  readonly numeric?: boolean;
  /** Makes the return key Next, which keeps the keyboard open. */
  readonly onNext?: () => void;
  readonly ref?: Ref<TextInput>;
}

const NUMERIC: TextInputProps = { ...SELECT_ON_FOCUS, inputMode: 'decimal', autoComplete: 'off', autoCorrect: false };

/** A bare box, for a row that shows the label itself. Otherwise use TextField. */
export function Input({ label, invalid, numeric, onNext, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const next: TextInputProps | undefined = onNext && {
    enterKeyHint: 'next',
    // The bar over an iPhone's number pad would say Next in every language.
    inputAccessoryViewButtonLabel: i18next.t('next'),
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: onNext,
  };
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={useColors().pencil}
      {...(numeric && NUMERIC)}
      // iOS brings a field of several lines above the keyboard only if it grows and does not scroll.
      {...(rest.multiline && !rest.numberOfLines && { scrollEnabled: false })}
      {...next}
      {...rest}
      style={[styles.box, numeric && styles.numeric, rest.multiline && styles.lines, invalid && styles.invalid, style]}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ hint, error, grow, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={input.label} hint={hint} error={error} grow={grow}>
      <Input {...input} invalid={Boolean(error)} />
    </Field>
  );
}

/** The outline that every typed or picked value sits in. */
export const boxStyle = (colors: Colors): TextStyle & ViewStyle => ({
  minHeight: TARGET,
  minWidth: 0,
  paddingHorizontal: space.m,
  paddingVertical: space.s,
  backgroundColor: colors.page,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: RADIUS,
});

// Given a line height, iOS sets a field's text below its centre.
const OWN_LEADING = Platform.OS === 'ios' ? { lineHeight: undefined } : {};

const useStyles = themedStyles((colors) => ({
  // Safari zooms the page on a field whose text is under 16 px.
  box: { ...boxStyle(colors), ...typeStyle(fontSize.title, 1.3), ...OWN_LEADING, color: colors.ink },
  numeric: { textAlign: 'right' },
  lines: { minHeight: 2 * TARGET, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
