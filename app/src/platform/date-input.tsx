import { calendarDate, clockTime } from '@grade/domain/records/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text, type TextStyle, type ViewStyle } from 'react-native';

export interface DateInputProps {
  readonly label: string;
  readonly mode: 'date' | 'time';
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly language: string;
  readonly scheme: 'light' | 'dark';
  readonly boxStyle: ViewStyle;
  readonly textStyle: TextStyle;
}

export function DateInput(props: DateInputProps): ReactElement {
  const { label, mode, value, onChange, language, scheme, boxStyle, textStyle } = props;
  // A date and time with no offset is read in the device's zone, as the picker shows it.
  const moment = value ? new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-01T${value}:00`) : new Date();
  const picker = {
    mode,
    value: moment,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mode === 'date' ? calendarDate(picked) : clockTime(picked)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale={language}
        themeVariant={scheme}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      style={({ pressed }) => [boxStyle, { justifyContent: 'center', opacity: pressed ? 0.6 : 1 }]}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      <Text style={textStyle}>{value.replaceAll('-', '/')}</Text>
    </Pressable>
  );
}
