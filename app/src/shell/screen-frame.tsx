import type { Library } from '@grade/domain/records/library';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWorkspace, WorkspaceContext } from '../data/use-workspace';
import type { Workspace } from '../data/workspace';
import { CrashedScreen, OpeningScreen } from './start-screens';

/** Wraps every screen: a crash stays inside it, and it hears of changed records only while it is in front. */
export function ScreenFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();

  // Otherwise each save would redraw every screen ever opened, and take longer the more there are.
  const whileInFront = useMemo((): Workspace => {
    const { library } = workspace;
    const subscribe = (listener: (now: Library, before: Library) => void): (() => void) => {
      const stopStore = library.subscribe((now, before) => navigation.isFocused() && listener(now, before));
      const stopFocus = navigation.addListener('focus', () => listener(library.getState(), library.getState()));
      return () => {
        stopStore();
        stopFocus();
      };
    };
    return {
      library: { ...library, subscribe },
      drafts: workspace.drafts,
      allRecords: workspace.allRecords,
      write: (...args) => workspace.write(...args),
    };
  }, [workspace, navigation]);

  return (
    <WorkspaceContext value={whileInFront}>
      <ErrorBoundary
        FallbackComponent={CrashedScreen}
        onReset={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      >
        <Suspense fallback={<OpeningScreen />}>{children}</Suspense>
      </ErrorBoundary>
    </WorkspaceContext>
  );
}
