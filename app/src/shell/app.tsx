import { StatusBar } from 'expo-status-bar';
import i18next from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { speak } from '../i18n/language';
import { useTranslation } from '../i18n/use-translation';
import { watchForUpdate } from '../platform/app-update';
import { setPageLanguage, setPageScheme } from '../platform/page';
import { takeStorageFromOtherTab, useStorageAccess } from '../platform/storage-access';
import { useAppearance } from '../ui/appearance';
import { SchemeContext } from '../ui/theme';
import { showToast } from '../ui/toast';
import { COLORS } from '../ui/tokens';
import { AccountGate } from './account-gate';
import { CrashedScreen, OpeningScreen, StoppedScreen } from './start-screens';

setPageLanguage(speak(useAppearance.getState().language));
useAppearance.subscribe(({ language }) => setPageLanguage(speak(language)));

watchForUpdate((apply) =>
  showToast({
    message: i18next.t('updateReady', { ns: 'shell' }),
    action: { label: i18next.t('update', { ns: 'shell' }), onPress: apply },
  }),
);

export function App(): ReactElement {
  const chosen = useAppearance((appearance) => appearance.scheme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  useEffect(() => setPageScheme(chosen, COLORS[scheme].page), [chosen, scheme]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary FallbackComponent={CrashedScreen}>
          <StorageGate />
        </ErrorBoundary>
      </SchemeContext>
    </SafeAreaProvider>
  );
}

function StorageGate(): ReactElement {
  const { t } = useTranslation('shell');
  const access = useStorageAccess();
  if (access === 'granted') return <AccountGate />;
  if (access === 'asking') return <OpeningScreen />;
  const useHere = { label: t('useHere'), onPress: takeStorageFromOtherTab };
  return <StoppedScreen why={access} action={access === 'otherTab' ? useHere : undefined} />;
}
