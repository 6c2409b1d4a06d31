import type { Analysis } from '@grade/domain/progress/analysis';
import type { Measure } from '@grade/domain/progress/analysis-filter';
import { isMarked, resultTotal } from '@grade/domain/progress/result-total';
import { subjectValue, totalValue } from '@grade/domain/progress/series';
import type { Library } from '@grade/domain/records/library';
import { type Result, type Subject, scoresOf } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { formatDate, formatPlain } from '../../i18n/format';
import { Box } from '../../platform/elements';
import { type StickyColumn, useStickyColumn } from '../../platform/sticky-column';
import { scaled } from '../../platform/typeface';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { subjectColor } from '../../ui/subject-color';
import { Caption, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useWording } from './use-wording';
import { valueText } from './wording';

const FIRST_ROWS = 8;
const MORE_ROWS = 20;
/** Room for 政治・経済, or for Mathematics, unbroken. */
const CELL_WIDTH = { ja: 78, en: 86 } as const;

/** The subjects on the graph come first, beside the exam's name. */
function columnsOf({ figure, subjects }: Analysis): readonly Subject[] {
  const drawn = figure.kind === 'subjects' ? figure.lines.map(({ subject }) => subject) : [];
  return [...new Set([...drawn, ...subjects])];
}

interface ResultsTableProps {
  readonly library: Library;
  readonly analysis: Analysis;
}

export function ResultsTable({ library, analysis }: ResultsTableProps): ReactElement | null {
  const { t, scheme, language } = useWording();
  const styles = useStyles();
  const sticky = useStickyColumn();
  const [shown, setShown] = useState(FIRST_ROWS);
  const cell = [styles.cell, { width: scaled(CELL_WIDTH[language] * useWindowDimensions().fontScale) }];
  const { measure } = analysis;
  const subjects = columnsOf(analysis);
  const hasDeviation = (result: Result): boolean =>
    totalValue(library, result, measure) !== null ||
    subjects.some((subject) => subjectValue(library, result, subject, measure) !== null);
  const results = measure === 'deviation' ? analysis.results.filter(hasDeviation) : analysis.results;
  if (results.length === 0) return null;

  return (
    <Section belowFold title={t('table')}>
      <Animated.ScrollView horizontal onScroll={sticky.onScroll} scrollEventThrottle={16} bounces={false}>
        <Box role="table" aria-label={t('table')}>
          <Box role="row" style={styles.row}>
            <Animated.View role="columnheader" style={[styles.exam, sticky.style]}>
              <Caption bold>{t('exam')}</Caption>
            </Animated.View>
            <Caption role="columnheader" bold style={[cell, styles.heading]}>
              {t('total')}
            </Caption>
            {subjects.map((subject) => (
              <Caption
                key={subject.id}
                role="columnheader"
                bold
                style={[cell, styles.heading, { borderColor: subjectColor(subject, scheme) }]}
              >
                {subject.data.name}
              </Caption>
            ))}
          </Box>
          {results.slice(0, shown).map((result) => (
            <ResultRow key={result.id} {...{ library, result, subjects, measure, sticky, cell }} />
          ))}
        </Box>
      </Animated.ScrollView>
      {results.length > shown && (
        <Button
          kind="plain"
          label={t('common:showMore', { left: results.length - shown })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Section>
  );
}

interface ResultRowProps {
  readonly library: Library;
  readonly result: Result;
  readonly subjects: readonly Subject[];
  readonly measure: Measure;
  readonly sticky: StickyColumn;
  readonly cell: object;
}

function ResultRow({ library, result, subjects, measure, sticky, cell }: ResultRowProps): ReactElement {
  const { t, language } = useWording();
  const styles = useStyles();
  const navigation = useNavigation();

  const figures = (value: number | null, marks: { raw: number; fullMarks: number } | null): ReactNode =>
    value === null
      ? '—'
      : [
          valueText(value, measure),
          marks && measure === 'percent' && (
            <Caption key="marks">{`\n${formatPlain(marks.raw)}/${marks.fullMarks}`}</Caption>
          ),
        ];

  return (
    <Box role="row" style={styles.row}>
      <Animated.View role="rowheader" style={[styles.exam, sticky.style]}>
        <Touchable onPress={() => navigation.navigate('ResultDetail', { id: result.id })}>
          <Text size="caption" tone="accent" bold numberOfLines={3}>
            {result.data.name}
          </Text>
          <Caption>{formatDate(result.data.date, language)}</Caption>
        </Touchable>
      </Animated.View>
      <Text role="cell" bold style={cell}>
        {figures(totalValue(library, result, measure), resultTotal(library, result))}
      </Text>
      {subjects.map((subject) => {
        const score = scoresOf(library, result.id).get(subject.id)?.data;
        return (
          <Text key={subject.id} role="cell" style={cell}>
            {score?.notSat
              ? t('common:notSat')
              : figures(subjectValue(library, result, subject, measure), isMarked(score) ? score : null)}
          </Text>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  exam: {
    width: 136,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingRight: space.xs,
    backgroundColor: colors.page,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  cell: { alignSelf: 'center', marginLeft: space.xs, textAlign: 'right' },
  heading: { alignSelf: 'flex-end', paddingVertical: space.xs, borderBottomWidth: 3, borderColor: colors.ink },
}));
