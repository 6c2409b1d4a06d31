import { rawProblem } from '@grade/domain/records/check-result-form';
import { problemMessage } from '@grade/domain/records/form-fields';
import type { ResultForm } from '@grade/domain/records/result-form';
import type { Subject } from '@grade/domain/records/select';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { type Control, useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { Box } from '../../platform/elements';
import { scaled } from '../../platform/typeface';
import { IconButton } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { FormText, FormToggle } from '../../ui/form';
import { Input } from '../../ui/input';
import { Inline, Stack } from '../../ui/layout';
import { Rule } from '../../ui/row';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { ConfirmDeviation } from './confirm-deviation';

interface ScoreRowProps {
  readonly control: Control<ResultForm>;
  readonly subjectId: string;
  readonly subject: Subject | undefined;
  readonly name: string;
  readonly onNext: ((subjectId: string) => void) | undefined;
}

export const ScoreRow = memo(function ScoreRow({ control, subjectId, subject, name, onNext }: ScoreRowProps) {
  const { t } = useTranslation(['results', 'common']);
  const path = `scores.${subjectId}` as const;
  const row = useWatch({ control, name: path });
  const { field } = useController({ control, name: `${path}.raw` });
  const { raw: _shownAsTyped, ...hiddenErrors } =
    useFormState({ control, name: path }).errors.scores?.[subjectId] ?? {};
  const [open, setOpen] = useState(false);
  if (!open && Object.keys(hiddenErrors).length > 0) setOpen(true);
  const opener = useMemo(
    () => (
      <IconButton
        label={t('editor.details', { name })}
        icon={open ? ChevronUp : ChevronDown}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
    ),
    [t, name, open],
  );
  // Another exam type has taken this row away, and the list is about to follow.
  if (row?.fullMarks === undefined) return null;

  const problem = row.notSat ? null : rawProblem(row);
  const summary = [row.deviation && `${t('common:deviation')} ${row.deviation}`, row.grade, row.comment]
    .filter(Boolean)
    .join(' · ');

  return (
    <Box style={styles.row}>
      <Inline wrap gap="xs">
        <Inline style={styles.name}>
          <SubjectTab subject={subject} />
          <Stack gap="none" grow>
            <Text bold>{name}</Text>
            {summary && !open ? <Caption numberOfLines={1}>{summary}</Caption> : null}
          </Stack>
        </Inline>
        <Inline gap="xs" style={styles.end}>
          <Input
            numeric
            ref={field.ref}
            label={name}
            value={row.notSat ? '' : row.raw}
            placeholder={row.notSat ? '—' : undefined}
            readOnly={row.notSat}
            invalid={problem !== null}
            onChangeText={field.onChange}
            onNext={onNext && (() => onNext(subjectId))}
            style={styles.raw}
          />
          <Caption style={styles.fullMarks}>{row.notSat ? t('common:notSat') : `/ ${row.fullMarks}`}</Caption>
          {opener}
        </Inline>
      </Inline>
      <FieldError error={problem ? problemMessage(problem) : undefined} />
      {open && <ScoreDetails path={path} name={name} />}
      <Rule />
    </Box>
  );
});

function ScoreDetails({ path, name }: { readonly path: `scores.${string}`; readonly name: string }): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const { control } = useFormContext<ResultForm>();
  const labelled = (field: string) => ({ control, label: field, 'aria-label': t('editor.fieldOf', { name, field }) });
  return (
    <Stack style={styles.details}>
      <Inline align="top">
        <FormText grow numeric name={`${path}.deviation`} {...labelled(t('common:deviation'))} />
        <FormText
          grow
          autoCapitalize="characters"
          autoCorrect={false}
          name={`${path}.grade`}
          {...labelled(t('common:grade'))}
        />
        <FormText grow numeric name={`${path}.fullMarks`} {...labelled(t('common:fullMarks'))} />
      </Inline>
      <ConfirmDeviation prefix={`${path}.`} />
      <FormText
        multiline
        placeholder={t('editor.commentHint')}
        name={`${path}.comment`}
        {...labelled(t('editor.comment'))}
      />
      <FormToggle control={control} name={`${path}.notSat`} label={t('editor.notSat')} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(88) },
  end: { marginLeft: 'auto' },
  raw: { width: scaled(76) },
  fullMarks: { minWidth: scaled(42) },
  details: { paddingVertical: space.s, paddingLeft: space.l },
});
