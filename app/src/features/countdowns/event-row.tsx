import { putPreference } from '@grade/domain/records/change';
import { EVENT_KINDS } from '@grade/domain/records/countdown-event';
import { known } from '@grade/domain/records/fields';
import type { CountdownEvent } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Rule } from '../../ui/row';
import { Caption, Text } from '../../ui/text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useSave } from '../../ui/use-save';
import { useEventWords } from './event-words';

interface EventRowProps {
  readonly event: CountdownEvent;
  readonly seconds: number;
  readonly over: boolean;
  readonly pinned: boolean;
}

export const EventRow = memo(function EventRow({ event, seconds, over, pinned }: EventRowProps): ReactElement {
  const { t } = useTranslation('countdowns');
  const styles = useStyles();
  const words = useEventWords();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const save = useSave();
  const { title, at, kind } = event.data;
  const about = `${words.moment(event.id, at)} · ${t(`kind.${known(EVENT_KINDS, kind)}`)}`;
  const togglePin = (): void =>
    void save(() => workspace.write([putPreference('pinnedEvent', pinned ? [] : [event.id])]));

  return (
    <Inline>
      <Touchable
        aria-label={`${title}, ${about}, ${words.spoken(seconds, over)}`}
        onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        style={styles.event}
      >
        <Text bold>{title}</Text>
        <Caption>{about}</Caption>
        <Inline wrap spread align="baseline">
          <Text size={over ? 'body' : 'heading'} bold tone={over ? 'pencil' : 'ink'}>
            {words.left(seconds, over)}
          </Text>
          {pinned && <Caption>{t('pinned')}</Caption>}
        </Inline>
      </Touchable>
      <Touchable role="switch" aria-checked={pinned} aria-label={t('pin', { title })} onPress={togglePin}>
        <View style={[styles.pin, pinned && styles.pinned]}>
          <Icon glyph={Pin} tone={pinned ? 'onAccent' : 'accent'} />
        </View>
      </Touchable>
      <Rule />
    </Inline>
  );
});

const useStyles = themedStyles((colors) => ({
  event: { flex: 1, paddingVertical: space.m },
  pin: { alignSelf: 'center', padding: space.s, borderRadius: RADIUS },
  pinned: { backgroundColor: colors.accent },
}));
