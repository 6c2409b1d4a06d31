import { calendarDate } from '@grade/domain/records/calendar';
import { allResults } from '@grade/domain/records/select';
import { backupText, readBackup } from '@grade/domain/transfer/backup/backup-file';
import { planRestore, restoreChanges } from '@grade/domain/transfer/backup/plan-restore';
import { BACKUP_BYTES_MAX, checkSize } from '@grade/domain/transfer/file-problem';
import { resultsCsv } from '@grade/domain/transfer/results-csv';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import { type ReactElement, useState } from 'react';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { type FileKind, readChosenFile, saveTextFile } from '../../platform/files';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { type OpenedBackup, RestorePreview } from './restore-preview';
import { FailureNotice, WorkingScreen, WrittenPanel } from './transfer-status';
import { useTransfer } from './use-transfer';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const language = useLanguage();
  const workspace = useWorkspace();
  const results = useLibrary(allResults).length;
  const transfer = useTransfer('restore');
  const [opened, setOpened] = useState<OpenedBackup | null>(null);

  const exportFile = (stem: string, kind: FileKind, makeText: () => string | Promise<string>): Promise<void> =>
    transfer.attempt('cannotWrite', async (begin) => {
      await begin();
      const name = `${stem}-${calendarDate(new Date())}`;
      await saveTextFile(name, kind, await makeText());
      showToast({ message: t('export.made', { name: `${name}.${kind}` }) });
    });
  const exportBackup = (): Promise<void> =>
    exportFile('grades-backup', 'json', async () => backupText(await workspace.allRecords(), new Date().toISOString()));
  const exportCsv = (): Promise<void> =>
    exportFile('grades', 'csv', () => resultsCsv(workspace.library.getState(), language));

  const chooseBackup = (): Promise<void> =>
    transfer.attempt('cannotRead', (begin) =>
      readChosenFile(async (file) => {
        checkSize(file.size, BACKUP_BYTES_MAX);
        await begin();
        const backup = readBackup(await file.text());
        setOpened({ backup, plan: planRestore(backup, await workspace.allRecords()), replaced: new Set() });
      }),
    );

  async function restore({ backup, plan, replaced }: OpenedBackup): Promise<void> {
    // Worked out again, so that a record which arrived during the preview is not replaced unasked.
    const changes = async () => restoreChanges(planRestore(backup, await workspace.allRecords()), replaced);
    if (await transfer.write(changes, { added: plan.added.length, changed: replaced.size })) setOpened(null);
  }

  if (transfer.progress !== null) return <WorkingScreen title={t('export.title')} progress={transfer.progress} />;
  if (opened) return <RestorePreview opened={opened} onChange={setOpened} onRestore={() => restore(opened)} />;
  return (
    <Screen title={t('export.title')}>
      <FailureNotice failure={transfer.failure} />
      <WrittenPanel kind="restore" transfer={transfer} />
      <Section title={t('export.backupTitle')} padded>
        <Text>{t('export.backupHint')}</Text>
        <Button kind="primary" icon={Download} label={t('export.backup')} onPress={exportBackup} />
      </Section>
      <Section title={t('export.csvTitle')} padded>
        <Text>{results > 0 ? t('export.csvHint', { count: results }) : t('export.noResults')}</Text>
        <Button icon={Sheet} label={t('export.csv')} disabled={results === 0} onPress={exportCsv} />
      </Section>
      <Section title={t('restore.title')} padded>
        <Text>{t('restore.hint')}</Text>
        <Button icon={ArchiveRestore} label={t('restore.choose')} onPress={chooseBackup} />
      </Section>
    </Screen>
  );
}
