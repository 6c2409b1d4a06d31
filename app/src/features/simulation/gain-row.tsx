import { subjectsById } from '@grade/domain/records/select';
import { numberIn } from '@grade/domain/scoring/form/line';
import type { PaperShare, PlanRow } from '@grade/domain/scoring/planning/simulation';
import { subjectName } from '@grade/domain/scoring/subject-name';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { formatPlain } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Facts } from '../../ui/facts';
import { FieldError } from '../../ui/field';
import { Inline, Stack } from '../../ui/layout';
import { PointsInput, type useNextDown } from '../../ui/points-input';
import { Row } from '../../ui/row';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { Plan } from './use-plan';

interface GainRowProps {
  readonly row: PlanRow;
  readonly plan: Plan;
  readonly input: ReturnType<ReturnType<typeof useNextDown>>;
  readonly fromZero: boolean;
  /** The paper's weighted points now and with the plan. Absent while it does not count. */
  readonly now: PaperShare | undefined;
  readonly planned: PaperShare | undefined;
  /** Its part of the suggested split. */
  readonly needed: number | undefined;
}

const short = (points: number): string => formatPlain(Math.round(points * 100 + 1e-6) / 100);

export function GainRow({ row, plan, input, fromZero, now, planned, needed }: GainRowProps): ReactElement {
  const { t } = useTranslation('simulation');
  const library = useLibrary();
  const { subjectId, raw, fullMarks, cap, pointWorth } = row;
  const name = subjectName(library, subjectId, useLanguage());
  const typed = plan.typed[subjectId] ?? '';
  const error = plan.errorOf(row);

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
        {!fromZero && planned && planned.earned !== now?.earned && (
          <Caption tone="ink">{t('becomes', { earned: short(planned.earned) })}</Caption>
        )}
        {raw !== null && numberIn(typed) > cap && (
          <Caption tone="under">{t('capped', { cap: formatPlain(cap) })}</Caption>
        )}
        <FieldError error={error} />
      </Stack>
      {raw !== null && (
        <PointsInput
          {...input}
          label={t(fromZero ? 'markFor' : 'gainFor', { name })}
          placeholder={fromZero ? undefined : '+0'}
          invalid={Boolean(error)}
          value={typed}
          onChangeText={(text) => plan.type(subjectId, text)}
          onBlur={() => numberIn(typed) > cap && plan.type(subjectId, formatPlain(cap))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ apart: { columnGap: space.s } });
