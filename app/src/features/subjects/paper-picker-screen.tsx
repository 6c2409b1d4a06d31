import { PAPER_SETS } from '@grade/domain/catalog/paper-sets';
import { PAPERS } from '@grade/domain/catalog/papers';
import { activeSubjects } from '@grade/domain/records/select';
import { CATEGORIES } from '@grade/domain/records/subject';
import { addPapers } from '@grade/domain/records/subject-changes';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chips';
import { Inline } from '../../ui/layout';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';

export function PaperPickerScreen({ route }: RouteProps<'PaperPicker'>): ReactElement {
  const { t } = useTranslation(['subjects', 'common']);
  const navigation = useNavigation();
  const language = useLanguage();
  const library = useLibrary();
  const { write } = useWorkspace();
  const save = useSave();
  const set = Object.entries(PAPER_SETS).find(([name]) => name === route.params?.set)?.[1];
  const [picked, setPicked] = useState(set ?? []);
  const taken = new Set(activeSubjects(library).map((subject) => subject.data.paper));
  const adding = picked.filter((id) => !taken.has(id));

  const toggle = (id: string): void =>
    setPicked(picked.includes(id) ? picked.filter((each) => each !== id) : [...picked, id]);
  async function add(): Promise<void> {
    if (await save(() => write(addPapers(library, adding, language)))) navigation.goBack();
  }

  return (
    <Screen
      title={t('picker.title')}
      footer={
        <Button
          grow
          kind="primary"
          label={t('picker.add', { count: adding.length })}
          disabled={adding.length === 0}
          onPress={add}
        />
      }
    >
      {set && <Text>{t('picker.hint')}</Text>}
      {CATEGORIES.filter((category) => category !== 'other').map((category) => (
        <Section key={category} padded title={t(`common:category.${category}`)}>
          <Inline wrap>
            {PAPERS.filter((paper) => paper.category === category).map(({ id, name }) => (
              <Chip
                key={id}
                label={name[language]}
                checked={picked.includes(id) || taken.has(id)}
                disabled={taken.has(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </Inline>
          {category === 'japanese' && <Caption>{t('picker.parts')}</Caption>}
        </Section>
      ))}
    </Screen>
  );
}
