import { known } from '@grade/domain/records/fields';
import { problemMessage } from '@grade/domain/records/form-fields';
import { EXAM_TYPES } from '@grade/domain/records/result';
import { allSubjects } from '@grade/domain/records/select';
import { IGNORE, NEW_SUBJECT } from '@grade/domain/transfer/import/match-subjects';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../../data/use-workspace';
import { useTranslation } from '../../../i18n/use-translation';
import { FieldError } from '../../../ui/field';
import { Input } from '../../../ui/input';
import { Stack } from '../../../ui/layout';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Select } from '../../../ui/select';
import { ShowMore } from '../../../ui/show-more';
import { SubjectTab } from '../../../ui/subject-tab';
import { Caption, Text } from '../../../ui/text';
import { shortened } from './cell-words';
import { fullMarksProblem, type PreviewProps, withChoices } from './use-preview';

export function SubjectMatches({ opened, plan, onChange }: PreviewProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const subjects = useLibrary(allSubjects);
  if (plan.labels.length === 0) return null;
  const options = [
    ...subjects.map(({ id, data }) => ({ value: id, label: data.name })),
    { value: NEW_SUBJECT, label: t('subjects.new') },
    { value: IGNORE, label: t('subjects.ignore') },
  ];
  const choose = (label: string, target: string): void =>
    onChange(withChoices(opened, { subjects: { ...opened.choices.subjects, [label]: target } }));

  return (
    <Section title={t('subjects.title')}>
      <ShowMore items={plan.labels} first={40}>
        {({ label, target, subject, sure, samples }) => (
          <Row key={label}>
            <SubjectTab subject={subject} />
            <Stack gap="none" grow>
              <Text tone={subject ? 'ink' : 'pencil'}>{shortened(label)}</Text>
              <Caption numberOfLines={1}>{samples.map(shortened).join(', ')}</Caption>
              {!sure && <Caption tone="under">{t('subjects.check')}</Caption>}
            </Stack>
            <Select
              grow
              hideLabel
              label={shortened(label)}
              options={options}
              value={target}
              onChange={(chosen) => choose(label, chosen)}
            />
          </Row>
        )}
      </ShowMore>
    </Section>
  );
}

export function AssumedFullMarks({ opened, plan, onChange }: PreviewProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const { typedFullMarks } = opened;
  if (plan.assumptions.length === 0) return null;
  return (
    <Section title={t('fullMarks.title')} padded>
      <Caption>{t('fullMarks.hint')}</Caption>
      <Stack gap="none">
        <ShowMore items={plan.assumptions} first={60}>
          {({ key, examType, subject, fullMarks }) => {
            const type = t(`common:examType.${known(EXAM_TYPES, examType)}`);
            const problem = fullMarksProblem(typedFullMarks[key]);
            return (
              <Row key={key}>
                <SubjectTab subject={subject} />
                <Stack gap="none" grow>
                  <Text>{subject.data.name}</Text>
                  <Caption>{type}</Caption>
                  <FieldError error={problem ? problemMessage(problem) : undefined} />
                </Stack>
                <Input
                  numeric
                  label={t('fullMarks.field', { subject: subject.data.name, type })}
                  invalid={!!problem}
                  value={typedFullMarks[key] ?? String(fullMarks)}
                  onChangeText={(typed) => onChange({ ...opened, typedFullMarks: { ...typedFullMarks, [key]: typed } })}
                  style={styles.marks}
                />
              </Row>
            );
          }}
        </ShowMore>
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({ marks: { width: '32%' } });
