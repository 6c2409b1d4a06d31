import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from '../i18n/use-translation';
import { Button } from '../ui/button';
import { EmptyState, Waiting } from '../ui/notice';
import { Screen } from '../ui/screen';

export function OpeningScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <Screen title={t('common:appName')}>
      <Waiting message={t('opening')} />
    </Screen>
  );
}

interface StoppedProps {
  readonly why: 'otherTab' | 'insecure' | 'denied' | 'openFailed' | 'newerData' | 'damaged' | 'crashed';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function StoppedScreen({ why, action }: StoppedProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <Screen title={t('common:appName')}>
      <EmptyState message={t(why)}>{action && <Button kind="primary" {...action} />}</EmptyState>
    </Screen>
  );
}

export function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('shell');
  return <StoppedScreen why="crashed" action={{ label: t('backHome'), onPress: () => resetErrorBoundary() }} />;
}
