import type { ResultTotal } from '@grade/domain/progress/result-total';
import { known } from '@grade/domain/records/fields';
import { EXAM_TYPES, type ResultData } from '@grade/domain/records/result';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, formatPlain } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { useTranslation } from '../i18n/use-translation';
import { Box } from '../platform/elements';
import { Stack } from './layout';
import { Caption, Text } from './text';

/** "マーク模試 · 2026年8月9日" */
export function useResultFacts(): (result: ResultData) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ examType, date }) => `${t(`examType.${known(EXAM_TYPES, examType)}`)} · ${formatDate(date, language)}`;
}

/** A result's name, date and total: the inside of a Row. */
export function ResultLine({
  result,
  total,
}: {
  readonly result: ResultData;
  readonly total: ResultTotal | null;
}): ReactElement {
  const facts = useResultFacts();
  return (
    <>
      <Stack gap="none" grow>
        <Text bold>{result.name}</Text>
        <Caption>{facts(result)}</Caption>
      </Stack>
      {total && (
        <Box style={styles.figures}>
          <Text size="title" bold>{`${total.percent.toFixed(1)}%`}</Text>
          <Caption>{`${formatPlain(total.raw)} / ${total.fullMarks}`}</Caption>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
