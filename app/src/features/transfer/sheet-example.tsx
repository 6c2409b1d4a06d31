import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';

const EXAM_COLUMNS = 2;

/** A small drawn spreadsheet, to show the kind of table that is meant. */
export function SheetExample(): ReactElement {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  return (
    <View role="table" aria-label={t('import.exampleTitle')} style={styles.table}>
      {t('import.example')
        .split('\n')
        .map((row, at) => (
          <View key={row} role="row" style={[styles.row, at === 0 && styles.headings]}>
            {row.split(',').map((cell, column) => (
              <View
                key={cell}
                role={at === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, column < EXAM_COLUMNS && styles.wide]}
              >
                <Text size="caption" bold={at === 0}>
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.rule },
  row: { flexDirection: 'row' },
  headings: { backgroundColor: colors.tint },
  cell: { flex: 3, padding: space.xs, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  wide: { flex: 4 },
}));
