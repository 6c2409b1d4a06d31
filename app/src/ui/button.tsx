import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Text, type Tone } from './text';
import { themedStyles } from './theme';
import { RADIUS, space } from './tokens';
import { Touchable } from './touchable';

type Kind = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** One primary button a screen. */
  readonly kind?: Kind;
  readonly icon?: Glyph;
  readonly disabled?: boolean;
  /** Shares its row with the buttons beside it. */
  readonly grow?: boolean;
  /** A fuller name for screen readers where several buttons read alike. It must contain the label. */
  readonly fullLabel?: string;
}

const TONES: Record<Kind, Tone> = { primary: 'onAccent', secondary: 'accent', plain: 'accent', danger: 'danger' };

export function Button({ label, kind = 'secondary', icon, grow, fullLabel, ...rest }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={fullLabel} style={[styles.button, styles[kind], grow && styles.grow]}>
      {icon && <Icon glyph={icon} tone={TONES[kind]} size={18} />}
      <Text bold tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  readonly label: string;
  readonly icon: Glyph;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly disabled?: boolean;
  readonly expanded?: boolean;
  readonly ref?: Ref<View>;
}

export function IconButton({ label, icon, tone, expanded, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} aria-expanded={expanded} style={useStyles().icon}>
      <Icon glyph={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  grow: { flexGrow: 1, paddingHorizontal: space.xs },
  primary: { backgroundColor: colors.accent, minHeight: 48 },
  secondary: { borderWidth: 1, borderColor: colors.accent, minHeight: 48 },
  danger: { borderWidth: 1, borderColor: colors.danger, minHeight: 48 },
  plain: { paddingHorizontal: space.s, gap: space.xs },
  icon: { alignItems: 'center' },
}));
