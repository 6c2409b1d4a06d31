import { totalOfScores } from '@grade/domain/progress/result-total';
import type { ResultForm } from '@grade/domain/records/result-form';
import { allUniversities, subjectsById, type University } from '@grade/domain/records/select';
import { converts, standingOf } from '@grade/domain/scoring/standing';
import { createContext, memo, type ReactElement, type ReactNode, useContext } from 'react';
import type { Control } from 'react-hook-form';
import { FlatList } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { formatPlain } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Box } from '../../platform/elements';
import { ListCell } from '../../platform/list-cell';
import { scaled } from '../../platform/typeface';
import { universityTitle } from '../../ui/standing';
import { Caption, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { totalText, VerdictText } from '../../ui/verdict';
import { type TypedSheet, useTypedSheet } from './use-typed-sheet';

interface LiveTotalsProps {
  readonly control: Control<ResultForm>;
  readonly examType: string;
}

// A keystroke reaches the cells through this, past the list, which would take longer to redraw than they do.
const TypedContext = createContext<TypedSheet | null>(null);
const useTyped = (): TypedSheet => useContext(TypedContext) as TypedSheet;

/** The strip over the form: the raw total, then each university's. Only those near the view are worked out. */
export const LiveTotals = memo(function LiveTotals({ control, examType }: LiveTotalsProps): ReactElement {
  return (
    <TypedContext value={useTypedSheet(control)}>
      <Strip weighted={converts(examType)} />
    </TypedContext>
  );
});

const Strip = memo(function Strip({ weighted }: { readonly weighted: boolean }): ReactElement {
  const { t } = useTranslation('results');
  const universities = useLibrary(allUniversities);
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('editor.liveTotals')}
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      CellRendererComponent={ListCell}
      data={weighted ? universities : []}
      initialNumToRender={3}
      windowSize={2}
      ListHeaderComponent={RawTotal}
      renderItem={({ item }) => <WeightedTotal university={item} />}
    />
  );
});

function RawTotal(): ReactElement {
  const { t } = useTranslation('results');
  const total = totalOfScores(useLibrary(subjectsById), useTyped().scores);
  return (
    <Cell narrow title={t('editor.total')} figure={total ? `${total.percent.toFixed(1)}%` : '—'}>
      <Caption>{total ? `${formatPlain(total.raw)} / ${total.fullMarks}` : ' '}</Caption>
    </Cell>
  );
}

function WeightedTotal({ university }: { readonly university: University }): ReactElement {
  const standing = standingOf(useLibrary(), university, useTyped().sheet);
  return (
    <Cell title={universityTitle(university.data)} figure={totalText(standing)}>
      <VerdictText verdict={standing} size="caption" numberOfLines={1} />
    </Cell>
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
    <Box style={narrow ? styles.first : styles.cell}>
      <Caption numberOfLines={1}>{title}</Caption>
      <Text size="title" bold>
        {figure}
      </Text>
      {children}
    </Box>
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
