import { allEvents, isOver, pinnedEvent, secondsUntil } from '@grade/domain/progress/countdown';
import type { CountdownEvent } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { Text } from '../../ui/text';
import { EventRow } from './event-row';
import { NationalDates } from './national-dates';
import { useNow } from './use-now';

export function CountdownsScreen(): ReactElement {
  const { t } = useTranslation('countdowns');
  const navigation = useNavigation();
  const events = useLibrary(allEvents);
  const add = (
    <Button grow kind="primary" icon={Plus} label={t('add')} onPress={() => navigation.navigate('EventEditor')} />
  );
  return (
    <Screen title={t('title')} footer={add}>
      {events.length > 0 ? <TickingLists events={events} /> : <Text tone="pencil">{t('empty')}</Text>}
      <NationalDates events={events} />
    </Screen>
  );
}

function TickingLists({ events }: { readonly events: readonly CountdownEvent[] }): ReactElement {
  const { t } = useTranslation('countdowns');
  const pinned = useLibrary(pinnedEvent);
  const now = useNow();
  const list = (title: string, items: readonly CountdownEvent[], first: number): ReactElement | false =>
    items.length > 0 && (
      <Section title={title}>
        <ShowMore items={items} first={first}>
          {(event) => (
            <EventRow
              key={event.id}
              event={event}
              seconds={secondsUntil(event, now)}
              over={isOver(event, now)}
              pinned={event === pinned}
            />
          )}
        </ShowMore>
      </Section>
    );
  const upcoming = events.filter((event) => !isOver(event, now));
  return (
    <>
      {list(t('upcoming'), upcoming, 20)}
      {list(t('past'), events.filter((event) => isOver(event, now)).reverse(), 5)}
    </>
  );
}
