import { calendarDate } from '@grade/domain/records/calendar';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLibrary } from '../../../data/use-workspace';
import { shareDrawing } from '../../../platform/share';
import { Button } from '../../../ui/button';
import { Drawing } from '../../../ui/charts/drawing';
import { textsOf } from '../../../ui/charts/shapes';
import { EmptyState } from '../../../ui/notice';
import type { RouteProps } from '../../../ui/route';
import { Screen } from '../../../ui/screen';
import { themedStyles, useColors } from '../../../ui/theme';
import { hideErrorToast, showToast } from '../../../ui/toast';
import { Toggle } from '../../../ui/toggle';
import { space } from '../../../ui/tokens';
import { useWording } from '../use-wording';
import { cardFor } from './card-for';
import { drawCard } from './draw-card';

const WIDEST = 540;

export function ShareScreen({ route: { params } }: RouteProps<'Share'>): ReactElement {
  const library = useLibrary();
  const [hidden, setHidden] = useState(true);
  const wording = useWording(hidden ? library : undefined);
  const { t, language } = wording;
  const colors = useColors();
  const styles = useStyles();
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * space.l - 2);
  const preview = useRef<View>(null);
  const sharing = useRef(false);

  const picture = useMemo(() => {
    const card = cardFor(library, params, wording);
    return card && drawCard(card, wording.t('common:appName'), { colors, language });
  }, [library, params, wording, colors, language]);

  if (!picture) {
    return (
      <Screen title={t('share.title')}>
        <EmptyState message={t('share.nothing')} />
      </Screen>
    );
  }

  // The image is taken from the preview at this moment, so it can never be one from before the switch was moved.
  async function share(): Promise<void> {
    if (sharing.current || !preview.current) return;
    sharing.current = true;
    try {
      const outcome = await shareDrawing(preview.current, `scores-${calendarDate(new Date())}`);
      hideErrorToast();
      if (outcome === 'downloaded') showToast({ message: t('share.downloaded') });
    } catch {
      showToast({ message: t('share.failed'), error: true });
    } finally {
      sharing.current = false;
    }
  }

  return (
    <Screen
      title={t('share.title')}
      footer={<Button grow kind="primary" icon={Share} label={t('share.send')} onPress={() => void share()} />}
    >
      <Toggle label={t('share.hide')} hint={t('share.hideHint')} value={hidden} onChange={setHidden} />
      <View
        accessible
        role="img"
        aria-label={t('share.preview', { text: textsOf(picture.shapes).join(', ') })}
        style={styles.frame}
      >
        {/* Android drops a view that only holds another, and then has nothing to capture. */}
        <View ref={preview} collapsable={false}>
          <Drawing picture={picture} scale={width / picture.width} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignSelf: 'center', borderWidth: 1, borderColor: colors.rule },
}));
