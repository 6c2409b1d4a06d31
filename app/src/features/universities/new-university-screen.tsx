import { PRESETS } from '@grade/domain/catalog/presets';
import { TEMPLATE_IDS } from '@grade/domain/catalog/templates';
import { StackActions, useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { TextRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { universityTitle } from '../../ui/standing';

export function NewUniversityScreen(): ReactElement {
  const { t } = useTranslation('universities');
  const language = useLanguage();
  const navigation = useNavigation();
  // Replaced, so that saving goes back to where the student came from and not to this list.
  const edit = (from?: string) => (): void =>
    navigation.dispatch(StackActions.replace('UniversityEditor', from ? { from } : undefined));

  return (
    <Screen title={t('add')}>
      <View>
        <TextRow icon={Pencil} title={t('start.blank')} detail={t('start.blankDetail')} onPress={edit()} />
        <TextRow
          icon={ClipboardPaste}
          title={t('start.shared')}
          detail={t('start.sharedDetail')}
          onPress={() => navigation.dispatch(StackActions.replace('ReceiveTable'))}
        />
      </View>
      <Section title={t('start.templates')}>
        {TEMPLATE_IDS.map((id) => (
          <TextRow key={id} title={t(`template.${id}.name`)} detail={t(`template.${id}.detail`)} onPress={edit(id)} />
        ))}
      </Section>
      <Section title={t('start.presets')}>
        {PRESETS.map(({ id, heading, source }) => (
          <TextRow
            key={id}
            title={universityTitle(heading[language])}
            detail={t('start.presetDetail', { year: heading[language].admissionYear ?? '', source: source[language] })}
            onPress={edit(id)}
          />
        ))}
      </Section>
    </Screen>
  );
}
