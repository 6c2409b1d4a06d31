import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from './layout';
import { Caption, Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

export interface ToggleProps {
  readonly label: string;
  readonly hint?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** A switch whose whole line is the target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.line}>
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {hint ? <Caption>{hint}</Caption> : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  track: { width: 46, padding: 3, borderRadius: 14, alignItems: 'flex-start', backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.page },
}));
