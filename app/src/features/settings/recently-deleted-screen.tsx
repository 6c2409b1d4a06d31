import type { AnyRecord } from '@grade/domain/records/record';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { recentlyDeleted, restoreDeleted, restoreReplaced } from '../../data/restore';
import { keyOf } from '../../data/store/rows';
import type { ReplacedEdit } from '../../data/sync/history';
import { useSession, useSyncStatus } from '../../data/use-accounts';
import { useLibrary } from '../../data/use-workspace';
import type { Undo } from '../../data/workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { Caption, Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { differences, recordName, typeName } from './describe-record';
import { formatMoment } from './format-moment';
import { useSyncHistory } from './use-sync-history';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { workspace } = useSession();
  const library = useLibrary();
  // Stamps follow the server's clock, and the device's may be a year out.
  const deleted = recentlyDeleted(library, useSyncStatus((status) => status.lastSyncAt) ?? Date.now());
  const hasReplaced = useSyncStatus((status) => status.replaced > 0);
  const replaced = useSyncHistory('replaced');

  return (
    <Screen title={t('restore.title')}>
      {!hasReplaced && deleted.length === 0 && <EmptyState message={t('restore.empty')} />}
      {hasReplaced && (
        <Section padded title={t('restore.replaced')}>
          {replaced ? (
            <Caption>{t('restore.replacedExplain')}</Caption>
          ) : (
            <Notice kind="error" message={t('restore.unavailable')} />
          )}
          <Stack gap="none">
            <ShowMore items={replaced ?? []} first={10}>
              {(edit) => <ReplacedRow key={edit.number} {...edit} />}
            </ShowMore>
          </Stack>
        </Section>
      )}
      {deleted.length > 0 && (
        <Section title={t('restore.deleted')}>
          <ShowMore items={deleted} first={20}>
            {(record) => (
              <RestoreRow
                key={keyOf(record)}
                record={record}
                restore={() => workspace.write(restoreDeleted(library, record))}
              />
            )}
          </ShowMore>
        </Section>
      )}
    </Screen>
  );
}

function ReplacedRow({ number, record }: ReplacedEdit): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { workspace, sync } = useSession();
  const library = useLibrary();
  const save = useSave();

  async function restore(): Promise<Undo> {
    const undo = await workspace.write(restoreReplaced(library, record));
    await sync.forgetReplaced(number);
    return undo;
  }
  const dismiss = (
    <IconButton
      icon={X}
      tone="pencil"
      label={t('restore.dismissNamed', { name: recordName(library, record, t) })}
      onPress={() => save(() => sync.forgetReplaced(number))}
    />
  );
  return <RestoreRow record={record} restore={restore} lines={differences(library, record, t)} dismiss={dismiss} />;
}

interface RestoreRowProps {
  readonly record: AnyRecord;
  readonly restore: () => Promise<Undo>;
  readonly lines?: readonly string[];
  readonly dismiss?: ReactNode;
}

function RestoreRow({ record, restore, lines = [], dismiss }: RestoreRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const language = useLanguage();
  const save = useSave();
  const name = useLibrary((library) => recordName(library, record, t));
  const controls = (
    <>
      <Button
        kind="plain"
        label={t('restore.restore')}
        fullLabel={t('restore.restoreNamed', { name })}
        onPress={() => save(restore, t('restore.restored', { name }))}
      />
      {dismiss}
    </>
  );
  return (
    <Row controls={controls}>
      <Stack gap="none" grow>
        <Text bold>{name}</Text>
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Caption>{`${typeName(record, t)} · ${formatMoment(record.updatedAt, language)}`}</Caption>
      </Stack>
    </Row>
  );
}
