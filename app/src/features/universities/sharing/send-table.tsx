import type { University } from '@grade/domain/records/select';
import { shareTables } from '@grade/domain/scoring/sharing/shared-table';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useAccounts } from '../../../data/use-accounts';
import { useLibrary } from '../../../data/use-workspace';
import { useTranslation } from '../../../i18n/use-translation';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/input';
import { Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { universityTitle } from '../../../ui/standing';
import { Text } from '../../../ui/text';
import { RECEIVE_PATH } from './receive-table-screen';

export function SendTable({ university }: { readonly university: University }): ReactElement {
  const { t } = useTranslation('universities');
  const accounts = useAccounts();
  const shared = shareTables(useLibrary(), university);
  const [outcome, setOutcome] = useState<'copied' | 'copyFailed'>();
  if (typeof shared === 'string') return <Notice kind="warning" message={t(`send.${shared}`)} />;

  // A browser never sends the fragment, so the table reaches no server's log.
  const link = `${accounts.serverUrl()}/${RECEIVE_PATH}#${shared.code}`;
  const message = t('send.message', { name: universityTitle(university.data), code: shared.code });
  const copy = async (text: string): Promise<void> =>
    setOutcome((await setStringAsync(text).catch(() => false)) ? 'copied' : 'copyFailed');

  return (
    <>
      <Text>{t('send.explain')}</Text>
      <TextField readOnly selectTextOnFocus label={t('send.link')} value={link} />
      <Inline wrap>
        <Button grow kind="primary" label={t('send.copyLink')} onPress={() => void copy(link)} />
        <Button grow label={t('send.copyText')} onPress={() => void copy(message)} />
      </Inline>
      {outcome && (
        <Text role="alert" tone={outcome === 'copied' ? 'over' : 'danger'}>
          {t(`send.${outcome}`)}
        </Text>
      )}
    </>
  );
}
