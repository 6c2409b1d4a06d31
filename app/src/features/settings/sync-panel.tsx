import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useSession, useSyncStatus } from '../../data/use-accounts';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { describeSync } from './describe-sync';
import { formatMoment } from './format-moment';

const ICONS = {
  done: { glyph: CloudCheck, tone: 'over' },
  busy: { glyph: CloudUpload, tone: 'pencil' },
  offline: { glyph: CloudOff, tone: 'under' },
  trouble: { glyph: CloudAlert, tone: 'danger' },
} as const;

export function SyncPanel(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const navigation = useNavigation();
  const { sync } = useSession();
  const status = useSyncStatus();
  const [asked, setAsked] = useState(false);
  const { headline, why, mood } = describeSync(status, t);
  const { lastSyncAt, replaced, unreadable } = status;

  async function syncNow(): Promise<void> {
    setAsked(true);
    await sync.retry();
    setAsked(false);
  }

  return (
    <Stack>
      <Panel>
        <Inline>
          <Icon {...ICONS[mood]} size={24} />
          <Stack grow>
            <Text role="status" size="title" bold>
              {headline}
            </Text>
          </Stack>
        </Inline>
        {why && <Text>{why}</Text>}
        <Inline wrap spread>
          <Caption>
            {lastSyncAt === null ? t('sync.never') : t('sync.last', { time: formatMoment(lastSyncAt, language) })}
          </Caption>
          <Button kind="plain" icon={RefreshCw} label={t(asked ? 'sync.starting' : 'sync.now')} onPress={syncNow} />
        </Inline>
      </Panel>
      {unreadable > 0 && <Notice kind="warning" message={t('sync.unreadable', { n: unreadable })} />}
      {replaced > 0 && (
        <Notice message={t('sync.replacedNotice', { n: replaced })}>
          <Button kind="plain" label={t('sync.review')} onPress={() => navigation.navigate('RecentlyDeleted')} />
        </Notice>
      )}
    </Stack>
  );
}
