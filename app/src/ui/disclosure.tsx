import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

interface DisclosureProps {
  readonly label: string;
  readonly startsOpen?: boolean;
  /** Opens it, for when a field inside has an error. It stays open afterwards. */
  readonly forceOpen?: boolean;
  readonly children: ReactNode;
}

/** Keeps what is seldom needed one tap away. */
export function Disclosure({ label, startsOpen = false, forceOpen, children }: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <Stack gap="s">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
        <Icon glyph={open ? ChevronUp : ChevronDown} size={18} />
        <Text tone="accent" bold style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {open && <Stack>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
});
