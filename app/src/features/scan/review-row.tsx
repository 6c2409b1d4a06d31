import { problemMessage } from '@grade/domain/records/form-fields';
import { activeSubjects, subjectsById } from '@grade/domain/records/select';
import {
  IGNORED,
  type LineStatus,
  NEW_SUBJECT,
  type ReviewLine,
  type ValueField,
  valueProblems,
} from '@grade/domain/review/review-line';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { moveFocus } from '../../platform/move-focus';
import { Button } from '../../ui/button';
import { Facts } from '../../ui/facts';
import { TextField } from '../../ui/input';
import { Inline, Stack } from '../../ui/layout';
import { Rule } from '../../ui/row';
import { Select } from '../../ui/select';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ReviewRowProps {
  readonly line: ReviewLine;
  readonly status: LineStatus;
  readonly assumed: number;
  readonly open: boolean;
  onToggle(): void;
  /** Called once it is open, to be scrolled into view. */
  onOpened(row: View): void;
  onChange(change: Partial<ReviewLine>): void;
  /** A change that may be all that the line needed. */
  onSettle(change: Partial<ReviewLine>): void;
}

const TONES = { uncertain: 'under', unmapped: 'under', invalid: 'danger', clash: 'danger', ignored: 'pencil' } as const;

export function ReviewRow(props: ReviewRowProps): ReactElement {
  const { line, status, assumed, open, onToggle, onOpened } = props;
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const subject = useLibrary(subjectsById).get(line.target ?? '');
  const tone = status === 'read' ? undefined : TONES[status];
  const name = subject?.data.name ?? (line.target === NEW_SUBJECT ? t('newNamed', { label: line.label }) : line.label);
  const notes = [
    line.deviation && `${t('common:deviation')} ${line.deviation}`,
    line.grade && `${t('common:grade')} ${line.grade}`,
    line.fullMarks.trim() === '' && line.raw !== '' && t('assumed', { fullMarks: assumed }),
  ].flatMap((note) => note || []);

  const header = useRef<View>(null);
  const reveal = useEffectEvent((row: View) => {
    moveFocus(row);
    onOpened(row);
  });
  useEffect(() => {
    if (open && header.current) reveal(header.current);
  }, [open]);

  return (
    <View style={tone && tone !== 'pencil' && [styles.flagged, styles[tone]]}>
      <Touchable ref={header} aria-expanded={open} onPress={onToggle} style={styles.line}>
        <SubjectTab subject={subject} />
        <Stack gap="none" grow>
          <Text bold tone={status === 'ignored' ? 'pencil' : 'ink'}>
            {name}
          </Text>
          {subject && subject.data.name !== line.label && <Caption>{t('printedAs', { label: line.label })}</Caption>}
          <Facts facts={notes} />
          {status !== 'read' && (
            <Caption bold tone={tone}>
              {t(`status.${status}`)}
            </Caption>
          )}
        </Stack>
        <Text size="title" bold tone={status === 'ignored' ? 'pencil' : 'ink'}>
          {line.raw || '—'}
          <Caption>{` / ${line.fullMarks || assumed}`}</Caption>
        </Text>
      </Touchable>
      {open && <LineFields {...props} />}
      <Rule />
    </View>
  );
}

function LineFields({ line, status, assumed, onChange, onSettle }: ReviewRowProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const subjects = useLibrary(activeSubjects);
  const problems = valueProblems(line, assumed);
  const bound = (field: ValueField) => ({
    grow: true,
    value: line[field],
    error: problems[field] ? problemMessage(problems[field]) : undefined,
    onChangeText: (typed: string) => onChange({ [field]: typed }),
  });
  const assign = (target: string): Partial<ReviewLine> => ({ target, assigned: true });

  return (
    <Stack style={styles.fields}>
      <Select
        label={t('subject')}
        value={line.target}
        onChange={(target) => onChange(assign(target))}
        options={[
          { value: IGNORED, label: t('ignore') },
          { value: NEW_SUBJECT, label: t('newSubject'), detail: line.label },
          ...subjects.map(({ id, data }) => ({ value: id, label: data.name })),
        ]}
      />
      <Inline align="top">
        <TextField numeric label={t('raw')} {...bound('raw')} />
        <TextField numeric label={t('common:fullMarks')} placeholder={String(assumed)} {...bound('fullMarks')} />
      </Inline>
      <Inline align="top">
        <TextField numeric label={t('common:deviation')} {...bound('deviation')} />
        <TextField autoCapitalize="characters" autoCorrect={false} label={t('common:grade')} {...bound('grade')} />
      </Inline>
      <Inline wrap>
        {status === 'uncertain' && (
          <Button grow label={t('looksRight')} onPress={() => onSettle({ uncertain: false })} />
        )}
        {status === 'unmapped' && <Button grow label={t('newSubject')} onPress={() => onSettle(assign(NEW_SUBJECT))} />}
        {status !== 'ignored' && <Button grow label={t('ignore')} onPress={() => onSettle(assign(IGNORED))} />}
      </Inline>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, minHeight: 52, paddingVertical: space.s },
  flagged: { paddingHorizontal: space.s, backgroundColor: colors.tint, borderLeftWidth: 3 },
  under: { borderColor: colors.under },
  danger: { borderColor: colors.danger },
  fields: { paddingBottom: space.l },
}));
