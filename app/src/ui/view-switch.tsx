import type { ReactElement } from 'react';
import { Box } from '../platform/elements';
import type { ChoiceProps } from './chips';
import { Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

type ViewSwitchProps<V extends string> = Pick<ChoiceProps<V>, 'label' | 'options' | 'value' | 'onChange'>;

/** Chooses what the rest of the page shows. It is ruled and not boxed, to stand apart from the fields under it. */
export function ViewSwitch<V extends string>({ label, options, value, onChange }: ViewSwitchProps<V>): ReactElement {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={label} style={styles.line}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.view, checked && styles.checked]}
          >
            <Text bold tone={checked ? 'accent' : 'pencil'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  view: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.s,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  checked: { paddingBottom: 0, borderBottomWidth: 3, borderColor: colors.accent },
}));
