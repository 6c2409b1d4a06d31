import { SCANS_PER_DAY } from '@grade/domain/protocol/scan';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Notice, Waiting } from '../../ui/notice';
import type { Scanner } from './use-scanner';

const ICONS = { camera: Camera, library: Images };

/** Takes or chooses a photo, and shows the reading and whatever stands in its way. */
export function PhotoButtons({ scanner, main }: { readonly scanner: Scanner; readonly main?: boolean }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { reading, trouble, sources } = scanner;
  if (reading) {
    return (
      <Waiting message={t('reading')}>
        <Button label={t('common:cancel')} onPress={scanner.cancel} />
      </Waiting>
    );
  }
  return (
    <Stack>
      {trouble && (
        <Notice kind="error" message={t(`trouble.${trouble}`, { limit: SCANS_PER_DAY })}>
          {trouble.endsWith('Denied') && (
            <Button label={t('openSettings')} onPress={() => void Linking.openSettings()} />
          )}
        </Notice>
      )}
      <Inline wrap>
        {sources.map((source, index) => (
          <Button
            grow
            key={source}
            kind={main && index === 0 ? 'primary' : 'secondary'}
            icon={ICONS[source]}
            label={t(source)}
            onPress={() => scanner.scan(source)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
