import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { type Motif, Sketch } from './sketch';
import { Text } from './text';
import { themedStyles, useColors } from './theme';
import { RADIUS, space } from './tokens';

interface MessageProps {
  readonly message: string;
  /** What the student can do about it. */
  readonly children?: ReactNode;
}

const TONES = { info: 'pencil', warning: 'under', error: 'danger' } as const;

/** A remark in the flow of a screen. An error is announced to screen readers. */
export function Notice({
  kind = 'info',
  message,
  children,
}: MessageProps & { readonly kind?: keyof typeof TONES }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // A phone does not read out `role="alert"` when it appears, as a browser does.
  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [kind, message]);
  return (
    <View style={[styles.notice, { borderColor: kind === 'info' ? colors.rule : colors[TONES[kind]] }]}>
      <View style={styles.icon}>
        <Icon glyph={kind === 'info' ? Info : CircleAlert} tone={TONES[kind]} size={18} />
      </View>
      <Stack gap="s" grow>
        <Text role={kind === 'error' ? 'alert' : undefined}>{message}</Text>
        {children}
      </Stack>
    </View>
  );
}

/** One sentence and one action, under a sketch where it fills a screen. */
export function EmptyState({ message, sketch, children }: MessageProps & { readonly sketch?: Motif }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {sketch && <Sketch of={sketch} />}
      <Text size="title" tone="pencil" style={styles.centred}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function Waiting({ message, children }: MessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <ActivityIndicator aria-label={message} color={useColors().accent} />
      <Text tone="pencil" style={styles.centred}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderWidth: 1, borderRadius: RADIUS },
  icon: { paddingTop: 2 },
  empty: { alignItems: 'center', gap: space.l, paddingVertical: space.xxl },
  centred: { textAlign: 'center' },
}));
