import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { setAppearance, useAppearance } from '../../ui/appearance';
import { Choice } from '../../ui/chips';
import { Columns } from '../../ui/layout';
import { TextRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { AccountSection } from './account-section';
import { RejectedRecords } from './rejected-records';
import { SyncPanel } from './sync-panel';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen wide title={t('title')}>
      <Columns
        first={
          <>
            <SyncPanel />
            <RejectedRecords />
            <RecordsSection />
          </>
        }
        second={
          <>
            <DisplaySection />
            <AccountSection />
          </>
        }
      />
    </Screen>
  );
}

function RecordsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Section title={t('records.title')}>
      <TextRow icon={BookOpen} title={t('records.subjects')} onPress={() => navigation.navigate('Subjects')} />
      <TextRow icon={Timer} title={t('records.countdowns')} onPress={() => navigation.navigate('Countdowns')} />
      <TextRow icon={FileInput} title={t('records.import')} onPress={() => navigation.navigate('Import')} />
      <TextRow icon={FileOutput} title={t('records.export')} onPress={() => navigation.navigate('Export')} />
      <TextRow
        icon={ArchiveRestore}
        title={t('restore.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Section>
  );
}

function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const appearance = useAppearance();
  const system = { value: 'system', label: t('display.system') } as const;
  return (
    <Section padded title={t('display.title')}>
      <Choice
        label={t('display.language')}
        options={[system, { value: 'ja', label: '日本語' }, { value: 'en', label: 'English' }]}
        value={appearance.language}
        onChange={(language) => setAppearance({ language })}
      />
      <Choice
        label={t('display.theme')}
        options={[system, { value: 'light', label: t('display.light') }, { value: 'dark', label: t('display.dark') }]}
        value={appearance.scheme}
        onChange={(scheme) => setAppearance({ scheme })}
      />
    </Section>
  );
}
