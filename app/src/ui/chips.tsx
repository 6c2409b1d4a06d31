import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Box } from '../platform/elements';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { RADIUS, space } from './tokens';
import { Touchable } from './touchable';

export interface Option<V extends string> {
  readonly value: V;
  readonly label: string;
  readonly detail?: string;
}

interface ChipProps {
  readonly label: string;
  readonly checked: boolean;
  readonly onPress: () => void;
  readonly role?: 'checkbox' | 'radio';
  readonly disabled?: boolean;
  /** A SubjectTab, say. */
  readonly leading?: ReactNode;
  /** It is as wide as what holds it. */
  readonly fills?: boolean;
}

/** A choice that is on or off. Lay several out in `<Inline wrap>`. */
export function Chip({ label, checked, role = 'checkbox', leading, fills, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked, fills && styles.filling]}
    >
      {leading}
      {checked && role === 'checkbox' && <Icon glyph={Check} size={16} />}
      <Text bold={checked} tone={checked ? 'accent' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<V extends string> extends FieldProps {
  readonly options: readonly Option<V>[];
  readonly value: V | null;
  readonly onChange: (value: V) => void;
  /** Keeps the label for screen readers only, where the options speak for themselves. */
  readonly hideLabel?: boolean;
}

/** One of a few, all on view. For many, use Select. */
export function Choice<V extends string>({
  options,
  value,
  onChange,
  hideLabel,
  columns,
  ...field
}: ChoiceProps<V> & { readonly columns?: number }): ReactElement {
  const styles = useStyles();
  const group = (
    <Inline wrap role="radiogroup" aria-label={field.label} {...(columns && { gap: 'none', style: styles.grid })}>
      {options.map((option) => {
        const chip = (
          <Chip
            key={option.value}
            role="radio"
            fills={Boolean(columns)}
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        );
        // A column is the least that a chip takes, so that large text wraps to fewer on a line.
        return columns ? (
          <Box key={option.value} style={[styles.cell, { minWidth: `${Math.floor(100 / columns)}%` }]}>
            {chip}
          </Box>
        ) : (
          chip
        );
      })}
    </Inline>
  );
  return hideLabel ? group : <Field {...field}>{group}</Field>;
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
  },
  checked: { backgroundColor: colors.tint, borderColor: colors.accent, borderWidth: 2, paddingHorizontal: space.m - 1 },
  filling: { paddingHorizontal: 2 },
  grid: { margin: -space.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: space.xs },
  label: { flexShrink: 1 },
}));
