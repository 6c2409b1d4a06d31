import { eventChanges, eventFormSchema, openEventForm } from '@grade/domain/progress/event-form';
import { remove } from '@grade/domain/records/change';
import { EVENT_KINDS } from '@grade/domain/records/countdown-event';
import { type CountdownEvent, liveRecord } from '@grade/domain/records/select';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useDraftForm } from '../../data/use-draft-form';
import { useEditedRecord } from '../../data/use-edited-record';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { newId } from '../../platform/new-id';
import { Button } from '../../ui/button';
import { DraftNotice, FormChoice, FormDate, FormText, FormToggle } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { NotFound } from '../../ui/not-found';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { useSave } from '../../ui/use-save';

export function EventEditorScreen({ route }: RouteProps<'EventEditor'>): ReactElement {
  const { t } = useTranslation('countdowns');
  const eventId = route.params?.eventId;
  const event = useEditedRecord(eventId, (library, id) => liveRecord(library.countdownEvent, id));
  return eventId && !event ? <NotFound title={t('edit')} /> : <EventEditor key={eventId} event={event} />;
}

function EventEditor({ event }: { readonly event: CountdownEvent | undefined }): ReactElement {
  const { t } = useTranslation(['countdowns', 'common']);
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const save = useSave();
  const [id] = useState(() => event?.id ?? newId());
  const discardDraft = `event ${event?.id ?? 'new'}`;
  const { form, opened, restored, discard } = useDraftForm(
    discardDraft,
    () => openEventForm(workspace.library.getState(), event, new Date()),
    zodResolver(eventFormSchema),
  );
  const { control } = form;

  const submit = form.handleSubmit(async (typed) => {
    const write = () =>
      workspace.write(eventChanges(workspace.library.getState(), id, opened, typed), { discardDraft });
    if (await save(write)) navigation.goBack();
  });
  const deleteEvent = async ({ data }: CountdownEvent): Promise<void> => {
    const write = () => workspace.write([remove('countdownEvent', id)], { discardDraft });
    if (await save(write, t('deleted', { title: data.title }))) navigation.goBack();
  };

  return (
    <Screen
      title={t(event ? 'edit' : 'add')}
      footer={<Button grow kind="primary" label={t('common:save')} onPress={() => void submit()} />}
    >
      {restored && <DraftNotice onDiscard={discard} />}
      <Stack gap="l">
        <FormText control={control} name="title" label={t('field.title')} autoFocus={!event} />
        <FormDate control={control} name="date" label={t('field.date')} />
        <FormDate control={control} name="time" mode="time" label={t('field.time')} />
        <FormChoice
          control={control}
          name="kind"
          label={t('field.kind')}
          options={EVENT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
        <FormToggle control={control} name="pinned" label={t('field.pinned')} />
      </Stack>
      {event && <Button kind="danger" label={t('common:delete')} onPress={() => void deleteEvent(event)} />}
    </Screen>
  );
}
