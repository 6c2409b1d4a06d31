import { type CSSProperties, createElement, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, View, type ViewProps } from 'react-native';

// react-native-web readies every View and Text for touches, measuring and some 150 props, which was half the cost of
// drawing a screen. Most have only a style, a role and children, and become bare elements with the same classes.

const resolve = StyleSheet as unknown as (styles: unknown) => [className: string, inline?: CSSProperties];

/** What a browser takes under the same name. A control's role always comes with other props. */
const PLAIN = new Set(['role', 'aria-hidden', 'aria-label', 'aria-level', 'aria-live']);

const arePlain = (props: object): boolean => Object.keys(props).every((name) => PLAIN.has(name));

export function Box(props: ViewProps): ReactElement {
  const { style, children, ...rest } = props;
  if (!arePlain(rest)) return <View {...props} />;
  const [className, inline] = resolve([defaults.box$raw, style]);
  return createElement(rest.role === 'main' ? 'main' : 'div', { ...rest, className, style: inline }, children);
}

export function Words(props: TextProps & { readonly 'aria-level'?: number }): ReactElement {
  const { style, children, numberOfLines = 0, maxFontSizeMultiplier: _phonesOnly, ...rest } = props;
  if (!arePlain(rest) || numberOfLines > 1) return <Text {...props} />;
  const [className, inline] = resolve([defaults.words$raw, numberOfLines === 1 && defaults.oneLine, style]);
  const tag = rest.role === 'heading' ? `h${rest['aria-level'] ?? 1}` : 'span';
  return createElement(tag, { ...rest, className, style: inline }, children);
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
    margin: 0,
    border: '0 solid',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  } as object,
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as object,
});
