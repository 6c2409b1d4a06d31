import { totalOfScores } from '@grade/domain/progress/result-total';
import { allUniversities, subjectsById } from '@grade/domain/records/select';
import { converts, standingOf } from '@grade/domain/scoring/standing';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { formatPlain } from '../../i18n/format';
import { scaled } from '../../platform/typeface';
import { universityTitle } from '../../ui/standing';
import { Caption, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { totalText, VerdictText } from '../../ui/verdict';
import { useTypedSheet } from './use-typed-sheet';

/** The strip over the form: the raw total, then each university's. Only those near the view are worked out. */
export function LiveTotals({ examType }: { readonly examType: string }): ReactElement {
  const { t } = useTranslation('results');
  const library = useLibrary();
  const { scores, sheet } = useTypedSheet();
  const total = totalOfScores(subjectsById(library), scores);

  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('editor.liveTotals')}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      data={converts(examType) ? allUniversities(library) : []}
      extraData={sheet}
      keyExtractor={(university) => university.id}
      initialNumToRender={3}
      windowSize={2}
      ListHeaderComponent={
        <Cell narrow title={t('editor.total')} figure={total ? `${total.percent.toFixed(1)}%` : '—'}>
          <Caption>{total ? `${formatPlain(total.raw)} / ${total.fullMarks}` : ' '}</Caption>
        </Cell>
      }
      renderItem={({ item }) => {
        const standing = standingOf(library, item, sheet);
        return (
          <Cell title={universityTitle(item.data)} figure={totalText(standing)}>
            <VerdictText verdict={standing} size="caption" numberOfLines={1} />
          </Cell>
        );
      }}
    />
  );
}

interface CellProps {
  readonly title: string;
  readonly figure: string;
  readonly narrow?: boolean;
  readonly children: ReactNode;
}

function Cell({ title, figure, narrow, children }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={narrow ? styles.first : styles.cell}>
      <Caption numberOfLines={1}>{title}</Caption>
      <Text size="title" bold>
        {figure}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  first: { minWidth: scaled(84), paddingVertical: space.xs, paddingRight: space.s },
  cell: {
    minWidth: scaled(140),
    maxWidth: scaled(176),
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
}));
