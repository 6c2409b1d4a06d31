import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { pressOnSpace } from '../platform/press-on-space';
import { TARGET } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
  readonly ref?: Ref<View>;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ role = 'button', style, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && pressOnSpace(rest.onPress))}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
