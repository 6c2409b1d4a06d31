import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Words } from '../platform/elements';
import { FONT_FAMILY, scaled } from '../platform/typeface';
import { themedStyles } from './theme';
import { fontSize } from './tokens';

export type Tone = 'ink' | 'pencil' | 'accent' | 'onAccent' | 'over' | 'under' | 'danger';

export interface TextProps extends NativeTextProps {
  readonly size?: keyof typeof fontSize;
  readonly tone?: Tone;
  readonly bold?: boolean;
}

export function typeStyle(size: number, leading = 1.5): TextStyle {
  return {
    fontFamily: FONT_FAMILY,
    fontSize: scaled(size),
    lineHeight: scaled(Math.round(size * leading)),
    fontVariant: ['tabular-nums'],
  };
}

export function Text({ size = 'body', tone = 'ink', bold = false, style, ...rest }: TextProps): ReactElement {
  const styles = useStyles();
  return <Words {...rest} style={[styles[size], styles[tone], bold && styles.bold, style]} />;
}

/** The small grey line that explains or qualifies. */
export function Caption(props: TextProps): ReactElement {
  return <Text size="caption" tone="pencil" {...props} />;
}

const useStyles = themedStyles((colors) => ({
  caption: typeStyle(fontSize.caption),
  body: typeStyle(fontSize.body),
  title: typeStyle(fontSize.title),
  heading: typeStyle(fontSize.heading, 1.35),
  headline: typeStyle(fontSize.headline, 1.2),
  bold: { fontWeight: '700' },
  ink: { color: colors.ink },
  pencil: { color: colors.pencil },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  over: { color: colors.over },
  under: { color: colors.under },
  danger: { color: colors.danger },
}));
