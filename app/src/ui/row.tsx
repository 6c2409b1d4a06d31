import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Box } from '../platform/elements';
import { type Glyph, Icon } from './icon';
import { Stack } from './layout';
import { Caption, Text, type Tone } from './text';
import { themedStyles } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

interface RowProps {
  readonly children: ReactNode;
  /** Makes the row a button, named by its text. */
  readonly onPress?: () => void;
  /** Other controls. They stand beside the row's button, since controls cannot nest. */
  readonly controls?: ReactNode;
}

/** One ruled line of a list. */
export function Row({ children, onPress, controls }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {children}
          {!controls && <Icon glyph={ChevronRight} tone="pencil" size={16} />}
        </Touchable>
      ) : (
        <Box style={styles.content}>{children}</Box>
      )}
      {controls}
      <Rule />
    </Box>
  );
}

/** The pale line along the bottom of its parent. */
export function Rule(): ReactElement {
  const styles = useStyles();
  // iOS draws a dotted border only when all four sides have it, so a whole box is drawn and clipped.
  return (
    <Box style={styles.clip}>
      <Box style={styles.dots} />
    </Box>
  );
}

interface TextRowProps extends Omit<RowProps, 'children'> {
  readonly title: string;
  readonly detail?: string;
  readonly value?: string;
  readonly icon?: Glyph;
  readonly tone?: Tone;
}

export function TextRow({ title, detail, value, icon, tone, ...rest }: TextRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row {...rest}>
      {icon && <Icon glyph={icon} tone={tone} />}
      <Stack gap="none" grow>
        <Text tone={tone}>{title}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Stack>
      {value ? (
        <Text tone="pencil" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.m,
    minHeight: 52,
    paddingVertical: space.s,
  },
  value: { maxWidth: '55%', textAlign: 'right' },
  clip: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1, overflow: 'hidden' },
  dots: { height: 4, borderWidth: 1, borderStyle: 'dotted', borderColor: colors.rule },
}));
