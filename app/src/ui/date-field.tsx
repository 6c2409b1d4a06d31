import type { ReactElement } from 'react';
import { useLanguage } from '../i18n/language';
import { DateInput } from '../platform/date-input';
import { Field, type FieldProps } from './field';
import { boxStyle } from './input';
import { typeStyle } from './text';
import { useColors, useScheme } from './theme';
import { fontSize } from './tokens';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD for a date and HH:MM for a time, in no time zone. */
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly mode?: 'date' | 'time';
}

/** The platform's own date or time picker. */
export function DateField({ value, onChange, mode = 'date', ...field }: DateFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Field {...field}>
      <DateInput
        label={field.label}
        mode={mode}
        value={value}
        onChange={onChange}
        language={useLanguage()}
        scheme={useScheme()}
        boxStyle={boxStyle(colors)}
        textStyle={{ ...typeStyle(fontSize.title, 1.3), color: colors.ink }}
      />
    </Field>
  );
}
