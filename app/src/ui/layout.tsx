import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { Box } from '../platform/elements';
import { space, WIDE_FROM } from './tokens';

interface BoxProps extends ViewProps {
  readonly gap?: keyof typeof space | 'none';
  /** Takes the space left in its row, and shrinks so that long text wraps. */
  readonly grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'm', grow, style, ...rest }: BoxProps): ReactElement {
  return <Box {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

interface InlineProps extends BoxProps {
  readonly wrap?: boolean;
  readonly spread?: boolean;
  readonly align?: 'center' | 'baseline' | 'top';
}

/** Children side by side. */
export function Inline({ gap = 's', grow, wrap, spread, align = 'center', style, ...rest }: InlineProps): ReactElement {
  const flow = [styles[align], wrap && styles.wrap, spread && styles.spread];
  return <Box {...rest} style={[flow, gaps[gap], grow && styles.grow, style]} />;
}

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

interface ColumnsProps {
  readonly first: ReactNode;
  readonly second: ReactNode;
  /** The first column fills a phone's screen, so the screen need not wait for the second before it shows. */
  readonly longFirst?: boolean;
}

/** Two columns on a tablet or laptop, one on a phone. */
export function Columns({ first, second, longFirst = false }: ColumnsProps): ReactElement {
  const wide = useIsWide();
  const waiting = useDeferredValue(false, longFirst && !wide);
  return (
    <Box style={wide ? [styles.top, gaps.xxl] : gaps.xl}>
      <Stack gap="xl" grow={wide}>
        {first}
      </Stack>
      <Stack gap="xl" grow={wide}>
        {!waiting && second}
      </Stack>
    </Box>
  );
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  center: { flexDirection: 'row', alignItems: 'center' },
  baseline: { flexDirection: 'row', alignItems: 'baseline' },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
