import {
  allEvents,
  homeCountdown,
  isOver,
  pinnedEvent,
  secondsUntil,
  timeLeft,
} from '@grade/domain/progress/countdown';
import type { CountdownEvent } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Rule, TextRow } from '../../ui/row';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { twoDigits, useEventWords } from './event-words';
import { useNow } from './use-now';

export function CountdownCard(): ReactElement {
  const { t } = useTranslation('countdowns');
  const navigation = useNavigation();
  const events = useLibrary(allEvents);
  const open = (): void => navigation.navigate('Countdowns');
  if (events.length > 0) return <TickingCard events={events} onPress={open} />;
  return <TextRow icon={Timer} tone="accent" title={t('invite')} detail={t('inviteDetail')} onPress={open} />;
}

interface TickingCardProps {
  readonly events: readonly CountdownEvent[];
  readonly onPress: () => void;
}

function TickingCard({ events, onPress }: TickingCardProps): ReactElement | null {
  const { t } = useTranslation('countdowns');
  const words = useEventWords();
  const now = useNow();
  const shown = homeCountdown(events, useLibrary(pinnedEvent), now);
  if (!shown) return null;

  const { event, next } = shown;
  const seconds = secondsUntil(event, now);
  const spoken = [event, next].flatMap((each) =>
    each ? [each.data.title, words.spoken(secondsUntil(each, now), isOver(each, now))] : [],
  );
  return (
    <Touchable aria-label={`${t('title')}: ${spoken.join(', ')}`} onPress={onPress}>
      <Stack gap="none" style={styles.card}>
        <Inline>
          <Stack gap="none" grow>
            <Text bold size="title" numberOfLines={2}>
              {event.data.title}
            </Text>
            <Caption>{words.moment(event.id, event.data.at)}</Caption>
          </Stack>
          <Icon glyph={ChevronRight} size={18} />
        </Inline>
        {seconds > 0 ? (
          <Clock seconds={seconds} />
        ) : (
          <Text size="heading" bold>
            {words.left(seconds, isOver(event, now))}
          </Text>
        )}
        {next && (
          <Inline wrap spread>
            <Text numberOfLines={2}>{t('next', { title: next.data.title })}</Text>
            <Text bold>{words.left(secondsUntil(next, now), false)}</Text>
          </Inline>
        )}
      </Stack>
      <Rule />
    </Touchable>
  );
}

function Clock({ seconds }: { readonly seconds: number }): ReactElement {
  const { t } = useTranslation('countdowns');
  const left = timeLeft(seconds);
  return (
    <Text role="timer" aria-live="off" size="headline" bold maxFontSizeMultiplier={1.5}>
      {left.days}
      <Text size="title">{`\u00a0${t('unit.days')}  `}</Text>
      {(['hours', 'minutes', 'seconds'] as const).map((unit) => (
        <Text key={unit} size="heading" bold>
          {twoDigits(left[unit])}
          <Caption>{`\u00a0${t(`unit.${unit}`)}  `}</Caption>
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.m } });
