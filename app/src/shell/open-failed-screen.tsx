import { type ReactElement, useState } from 'react';
import type { Failed } from '../data/account-state';
import { NewerDatabaseError } from '../data/store/migrate';
import { useTranslation } from '../i18n/use-translation';
import { Confirm } from '../ui/dialog';
import { StoppedScreen } from './start-screens';

export function OpenFailedScreen({ error, retry, repair }: Failed): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const [asking, setAsking] = useState(false);
  if (!repair) {
    const why = error instanceof NewerDatabaseError ? 'newerData' : 'openFailed';
    return <StoppedScreen why={why} action={{ label: t('common:retry'), onPress: retry }} />;
  }
  return (
    <>
      <StoppedScreen
        why="damaged"
        action={{ label: t('repair'), onPress: async () => setAsking((await repair(false)) === 'wouldLose') }}
      />
      {asking && (
        <Confirm
          destructive
          title={t('lossQuestion')}
          message={t('lossMessage')}
          confirmLabel={t('acceptLoss')}
          onConfirm={() => repair(true)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
