import { problemMessage } from '@grade/domain/records/form-fields';
import { subjectsById } from '@grade/domain/records/select';
import { numberIn } from '@grade/domain/scoring/form/line';
import type { Gains } from '@grade/domain/scoring/planning/gains';
import { type PaperShare, type PlanRow, sharesOf } from '@grade/domain/scoring/planning/simulation';
import { subjectName } from '@grade/domain/scoring/subject-name';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { formatPlain } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Box } from '../../platform/elements';
import { Facts } from '../../ui/facts';
import { FieldError } from '../../ui/field';
import { Inline, Stack } from '../../ui/layout';
import { PointsInput, useNextDown } from '../../ui/points-input';
import { Row } from '../../ui/row';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { usePlanned } from './planned';
import { gainProblem, type Plan } from './use-plan';

interface GainRowsProps {
  readonly rows: readonly PlanRow[];
  readonly onType: Plan['type'];
  readonly fromZero: boolean;
  /** Each paper's weighted points before the plan. Absent for one that does not count. */
  readonly shares: ReadonlyMap<string, PaperShare> | undefined;
  readonly suggested: Gains;
}

export function GainRows({ rows, shares, suggested, ...shared }: GainRowsProps): ReactElement {
  const nextDown = useNextDown();
  const { typed, outcome } = usePlanned();
  const planned = outcome && sharesOf(outcome.score);
  return (
    <Box>
      {rows.map((row, index) => (
        <GainRow
          key={row.subjectId}
          {...shared}
          {...{ row, index, nextDown }}
          typed={typed[row.subjectId] ?? ''}
          now={shares?.get(row.subjectId)}
          earned={planned?.get(row.subjectId)?.earned}
          needed={suggested[row.subjectId]}
        />
      ))}
    </Box>
  );
}

interface GainRowProps extends Pick<GainRowsProps, 'onType' | 'fromZero'> {
  readonly row: PlanRow;
  readonly index: number;
  readonly nextDown: ReturnType<typeof useNextDown>;
  readonly typed: string;
  readonly now: PaperShare | undefined;
  /** Its weighted points with the plan. */
  readonly earned: number | undefined;
  /** Its part of the suggested split. */
  readonly needed: number | undefined;
}

const short = (points: number): string => formatPlain(Math.round(points * 100 + 1e-6) / 100);

const GainRow = memo(function GainRow(props: GainRowProps): ReactElement {
  const { row, index, nextDown, typed, onType, fromZero, now, earned, needed } = props;
  const { t } = useTranslation('simulation');
  const library = useLibrary();
  const { subjectId, raw, fullMarks, cap, pointWorth } = row;
  const name = subjectName(library, subjectId, useLanguage());
  const problem = gainProblem(typed, row);
  const error = problem ? problemMessage(problem) : undefined;

  const weighted = now ? t('weighted', { earned: short(now.earned), points: short(now.points) }) : t('notCounted');
  const marks = fromZero ? [t('outOf', { full: fullMarks })] : [t('raw', { raw: raw ?? 0, full: fullMarks }), weighted];
  const facts: string[] = raw === null ? [t('blank')] : marks;
  if (pointWorth > 0 && pointWorth !== 1) facts.push(t('worth', { worth: formatPlain(pointWorth) }));

  return (
    <Row>
      <SubjectTab subject={subjectsById(library).get(subjectId)} />
      <Stack gap="none" grow>
        <Inline wrap align="baseline" gap="none" style={styles.apart}>
          <Text bold>{name}</Text>
          {needed ? (
            <Caption bold tone="under">
              {t(fromZero ? 'neededMark' : 'neededGain', { gain: needed })}
            </Caption>
          ) : null}
        </Inline>
        <Facts facts={facts} />
        {!fromZero && earned !== undefined && earned !== now?.earned && (
          <Caption tone="ink">{t('becomes', { earned: short(earned) })}</Caption>
        )}
        {raw !== null && numberIn(typed) > cap && (
          <Caption tone="under">{t('capped', { cap: formatPlain(cap) })}</Caption>
        )}
        <FieldError error={error} />
      </Stack>
      {raw !== null && (
        <PointsInput
          {...nextDown(index)}
          label={t(fromZero ? 'markFor' : 'gainFor', { name })}
          placeholder={fromZero ? undefined : '+0'}
          invalid={Boolean(error)}
          value={typed}
          onChangeText={(text) => onType(subjectId, text)}
          onBlur={() => numberIn(typed) > cap && onType(subjectId, formatPlain(cap))}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ apart: { columnGap: space.s } });
