import type { CSSProperties, ReactElement } from 'react';
import type { DateInputProps } from './date-input';

export function DateInput({ label, mode, value, onChange, boxStyle, textStyle }: DateInputProps): ReactElement {
  const { paddingHorizontal, paddingVertical, ...box } = boxStyle;
  const style = {
    ...box,
    ...textStyle,
    fontVariant: 'tabular-nums',
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
  } as CSSProperties;
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '2100-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
