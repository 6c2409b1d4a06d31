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
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { Button } from '../../ui/button';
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
  onChange(change: Partial<ReviewLine>): void;
}

const TONES = { uncertain: 'under', unmapped: 'under', invalid: 'danger', clash: 'danger', ignored: 'pencil' } as const;

export function ReviewRow(props: ReviewRowProps): ReactElement {
  const { line, status, assumed, open, onToggle } = props;
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const subject = useLibrary(subjectsById).get(line.target ?? '');
  const tone = status === 'read' ? undefined : TONES[status];
  const name = subject?.data.name ?? (line.target === NEW_SUBJECT ? t('newNamed', { label: line.label }) : line.label);
  const notes = [
    subject && subject.data.name !== line.label && t('printedAs', { label: line.label }),
    line.deviation && `${t('common:deviation')} ${line.deviation}`,
    line.grade && `${t('common:grade')} ${line.grade}`,
    line.fullMarks.trim() === '' && line.raw !== '' && t('assumed', { fullMarks: assumed }),
  ].filter(Boolean);

  return (
    <View style={tone && tone !== 'pencil' && [styles.flagged, styles[tone]]}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.line}>
        <SubjectTab subject={subject} />
        <Stack gap="none" grow>
          <Text bold tone={status === 'ignored' ? 'pencil' : 'ink'}>
            {name}
          </Text>
          {notes.length > 0 && <Caption>{notes.join(' · ')}</Caption>}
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

function LineFields({ line, status, assumed, onToggle, onChange }: ReviewRowProps): ReactElement {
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
  const settle = (): void => {
    onChange({ uncertain: false });
    onToggle();
  };

  return (
    <Stack style={styles.fields}>
      <Select
        label={t('subject')}
        value={line.target}
        onChange={(target) => onChange({ target, assigned: true })}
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
      {status === 'uncertain' && <Button label={t('looksRight')} onPress={settle} />}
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
