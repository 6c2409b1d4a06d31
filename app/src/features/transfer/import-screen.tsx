import { checkSize, SHEET_BYTES_MAX } from '@grade/domain/transfer/file-problem';
import { importChanges } from '@grade/domain/transfer/import/import-changes';
import type { Grid } from '@grade/domain/transfer/sheet/cell';
import { gridOfFile, gridOfText } from '@grade/domain/transfer/sheet/read-grid';
import FileInput from 'lucide-react-native/icons/file-input';
import { type ReactElement, useState } from 'react';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { readChosenFile } from '../../platform/files';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/input';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { ImportPreview } from './preview/import-preview';
import { type OpenedSheet, openSheet, type Preview } from './preview/use-preview';
import { SheetExample } from './sheet-example';
import { FailureNotice, WorkingScreen, WrittenPanel } from './transfer-status';
import { useTransfer } from './use-transfer';

const PASTE_DRAFT = 'import';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const { library, drafts } = useWorkspace();
  const transfer = useTransfer('import');
  const [pasted, setPasted] = useState(() => String(drafts.read(PASTE_DRAFT) ?? ''));
  const [opened, setOpened] = useState<OpenedSheet | null>(null);

  function paste(text: string): void {
    setPasted(text);
    // Storage that refuses a draft refuses the import too, which is where the student is told.
    (text ? drafts.save(PASTE_DRAFT, text) : drafts.discard(PASTE_DRAFT)).catch(() => {});
  }

  const open = (name: string, grid: Grid): void => setOpened(openSheet(name, grid, library.getState()));
  const chooseFile = (): Promise<void> =>
    transfer.attempt('cannotRead', (begin) =>
      readChosenFile(async (file) => {
        checkSize(file.size, SHEET_BYTES_MAX);
        await begin();
        open(file.name, gridOfFile(await file.bytes()));
      }),
    );
  const readPasted = (): Promise<void> =>
    transfer.attempt('cannotRead', async (begin) => {
      await begin();
      open(t('import.pastedCells'), gridOfText(pasted));
    });

  async function write({ plan, choices }: Preview): Promise<void> {
    const counts = { added: plan.added.length, changed: plan.differing.filter(({ changes }) => changes).length };
    if (!(await transfer.write(() => importChanges(plan, library.getState(), choices), counts))) return;
    setOpened(null);
    paste('');
  }

  if (transfer.progress !== null) return <WorkingScreen title={t('import.title')} progress={transfer.progress} />;
  if (opened)
    return <ImportPreview opened={opened} onChange={setOpened} onImport={write} onClose={() => setOpened(null)} />;
  return (
    <Screen title={t('import.title')}>
      <FailureNotice failure={transfer.failure} />
      <WrittenPanel kind="import" transfer={transfer} />
      <Stack>
        <Text>{t('import.intro')}</Text>
        <Button kind="primary" icon={FileInput} label={t('import.chooseFile')} onPress={chooseFile} />
      </Stack>
      <Section title={t('import.pasteTitle')} padded>
        <TextField
          multiline
          numberOfLines={4}
          autoCorrect={false}
          label={t('import.pastedCells')}
          hint={t('import.pasteHint')}
          value={pasted}
          onChangeText={paste}
        />
        <Button label={t('import.readPasted')} disabled={pasted.trim() === ''} onPress={readPasted} />
      </Section>
      <Section title={t('import.exampleTitle')} padded>
        <SheetExample />
        <Caption>{t('import.exampleHint')}</Caption>
      </Section>
    </Screen>
  );
}
