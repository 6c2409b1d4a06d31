import { PAPER_SETS } from '@grade/domain/catalog/paper-sets';
import { paperById } from '@grade/domain/catalog/papers';
import { putPreference } from '@grade/domain/records/change';
import { known } from '@grade/domain/records/fields';
import { activeSubjects, allSubjects, type Subject } from '@grade/domain/records/select';
import { CATEGORIES } from '@grade/domain/records/subject';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Facts } from '../../ui/facts';
import { Stack } from '../../ui/layout';
import { ReorderButtons } from '../../ui/reorder-buttons';
import { Row, TextRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { NeededPapers, TwinNotices } from './subject-notices';

export function SubjectsScreen(): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const navigation = useNavigation();
  const { write } = useWorkspace();
  const save = useSave();
  const all = useLibrary(allSubjects);
  const active = useLibrary(activeSubjects);
  const [reordering, setReordering] = useState(false);
  const archived = all.filter((subject) => subject.data.archived);
  const ids = active.map((subject) => subject.id);
  const reorder = (order: readonly string[]): void =>
    void save(() => write([putPreference('subjectOrder', [...order, ...archived.map((subject) => subject.id)])]));

  return (
    <Screen
      title={t('title')}
      footer={
        all.length > 0 && <Button grow kind="primary" label={t('common:done')} onPress={() => navigation.goBack()} />
      }
    >
      <TwinNotices />
      {active.length === 0 ? (
        <PaperSets />
      ) : (
        <Section
          title={t('yours')}
          action={
            active.length > 1 && (
              <Button
                kind="plain"
                label={t(reordering ? 'stopReordering' : 'common:reorder')}
                onPress={() => setReordering(!reordering)}
              />
            )
          }
        >
          {active.map((subject, index) => (
            <SubjectRow key={subject.id} subject={subject}>
              {reordering && <ReorderButtons name={subject.data.name} ids={ids} index={index} onReorder={reorder} />}
            </SubjectRow>
          ))}
        </Section>
      )}
      <Stack gap="none">
        <TextRow
          icon={ListChecks}
          tone="accent"
          title={t('pickPapers')}
          onPress={() => navigation.navigate('PaperPicker')}
        />
        <TextRow icon={Plus} tone="accent" title={t('addOwn')} onPress={() => navigation.navigate('SubjectEditor')} />
      </Stack>
      <NeededPapers />
      {archived.length > 0 && (
        <Section title={t('archived')}>
          {archived.map((subject) => (
            <SubjectRow key={subject.id} subject={subject} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function PaperSets(): ReactElement {
  const { t } = useTranslation('subjects');
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <Stack gap="s">
      <Text size="title">{t('empty')}</Text>
      {(['science', 'humanities'] as const).map((set) => (
        <Row key={set} onPress={() => navigation.navigate('PaperPicker', { set })}>
          <Stack gap="xs" grow>
            <Text size="heading" tone="accent" bold>
              {t(`set.${set}`)}
            </Text>
            <Facts facts={PAPER_SETS[set].flatMap((id) => paperById(id)?.name[language] ?? [])} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function SubjectRow({ subject, children }: { readonly subject: Subject; readonly children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const navigation = useNavigation();
  const { name, category, fullMarks, secondStage } = subject.data;
  const facts = [
    secondStage && t('secondStage'),
    t(`common:category.${known(CATEGORIES, category)}`),
    t('outOf', { fullMarks }),
  ];
  return (
    <Row controls={children} onPress={() => navigation.navigate('SubjectEditor', { id: subject.id })}>
      <SubjectTab subject={subject} />
      <Stack gap="none" grow>
        <Text bold>{name}</Text>
        <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
      </Stack>
    </Row>
  );
}
