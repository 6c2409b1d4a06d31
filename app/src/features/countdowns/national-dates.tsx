import type { NationalDate } from '@grade/domain/catalog/dates';
import { nationalDatesToOffer } from '@grade/domain/progress/countdown';
import { put } from '@grade/domain/records/change';
import type { CountdownEvent } from '@grade/domain/records/select';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { TextRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Caption } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { useEventWords } from './event-words';

export function NationalDates({ events }: { readonly events: readonly CountdownEvent[] }): ReactElement | null {
  const { t } = useTranslation('countdowns');
  const language = useLanguage();
  const words = useEventWords();
  const workspace = useWorkspace();
  const save = useSave();
  const offered = nationalDatesToOffer(events, Date.now());
  if (offered.length === 0) return null;

  const forEveryone = offered.filter((date) => !date.optional);
  const add = (dates: readonly NationalDate[]): void => {
    const changes = dates.map(({ id, title, at, kind }) =>
      put('countdownEvent', id, { title: title[language], at, kind }),
    );
    void save(() => workspace.write(changes), t('national.added'));
  };

  return (
    <Section padded title={t('national.title')}>
      {forEveryone.length > 1 && (
        <Button icon={CalendarPlus} label={t('national.add')} onPress={() => add(forEveryone)} />
      )}
      <Stack gap="none">
        {offered.map((date) => {
          const title = date.title[language];
          return (
            <TextRow
              key={date.id}
              title={title}
              detail={words.moment(date.id, date.at)}
              controls={<IconButton icon={Plus} label={t('national.addOne', { title })} onPress={() => add([date])} />}
            />
          );
        })}
      </Stack>
      <Caption>{t('national.hint')}</Caption>
    </Section>
  );
}
