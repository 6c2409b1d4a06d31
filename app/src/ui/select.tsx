import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import type { ChoiceProps } from './chips';
import { Dialog } from './dialog';
import { Field } from './field';
import { Icon } from './icon';
import { boxStyle } from './input';
import { Stack } from './layout';
import { Rule } from './row';
import { ShowMore } from './show-more';
import { Caption, Text } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

/** One of many: a button named "label: value" that opens a dialog of radio buttons. */
export function Select<V extends string>({
  options,
  value,
  onChange,
  hideLabel,
  ...field
}: ChoiceProps<V>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? t('choose');
  const choose = (chosen: V): void => {
    setOpen(false);
    onChange(chosen);
  };

  const control = (
    <>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.line]}
      >
        <Text numberOfLines={2} style={styles.grow}>
          {shown}
        </Text>
        <Icon glyph={ChevronDown} size={18} />
      </Touchable>
      {open && (
        <Dialog title={field.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={field.label}>
            <ShowMore items={options} first={40}>
              {(option) => (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-checked={option.value === value}
                  onPress={() => choose(option.value)}
                  style={styles.line}
                >
                  <Stack gap="none" grow>
                    <Text bold={option.value === value}>{option.label}</Text>
                    {option.detail ? <Caption>{option.detail}</Caption> : null}
                  </Stack>
                  {option.value === value && <Icon glyph={Check} />}
                  <Rule />
                </Touchable>
              )}
            </ShowMore>
          </View>
        </Dialog>
      )}
    </>
  );
  return hideLabel ? <Stack grow={field.grow}>{control}</Stack> : <Field {...field}>{control}</Field>;
}

const useStyles = themedStyles((colors) => ({
  box: boxStyle(colors),
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  grow: { flex: 1 },
}));
