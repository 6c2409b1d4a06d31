import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, View, type ViewProps } from 'react-native';

// react-native-web readies every View and Text for touches, measuring and some 150 props, which was half the cost of
// drawing a screen. Most have only a style and children, and those become bare elements with the same classes.

const resolve = StyleSheet as unknown as (styles: unknown) => [className: string, inline?: CSSProperties];

const isEmpty = (props: object): boolean => Object.keys(props).length === 0;

export function Box(props: ViewProps): ReactElement {
  const { style, children, 'aria-hidden': hidden, ...rest } = props;
  if (!isEmpty(rest)) return <View {...props} />;
  const [className, inline] = resolve([defaults.box$raw, style]);
  return (
    <div className={className} style={inline} aria-hidden={hidden}>
      {children}
    </div>
  );
}

export function Words(props: TextProps): ReactElement {
  const { style, children, numberOfLines = 0, maxFontSizeMultiplier: _phonesOnly, ...rest } = props;
  if (!isEmpty(rest) || numberOfLines > 1) return <Text {...props} />;
  const [className, inline] = resolve([defaults.words$raw, numberOfLines === 1 && defaults.oneLine, style]);
  return (
    <span className={className} style={inline}>
      {children}
    </span>
  );
}

// React Native's defaults. `$raw` makes each one class, which any other style overrides.
const defaults = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    position: 'relative',
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    border: '0 solid',
  } as object,
  words$raw: {
    position: 'relative',
    boxSizing: 'border-box',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as object,
});
