import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, Suspense, useCallback } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type Pace, PaceContext } from '../data/use-paced-store';
import { Page } from './page';
import { CrashedScreen, OpeningScreen } from './start-screens';

/** A screen's `layout`. */
export const framed = ({ children }: { readonly children: ReactElement }): ReactElement => (
  <Page>
    <ScreenFrame>{children}</ScreenFrame>
  </Page>
);

/** Wraps every screen: a crash stays inside it, and it hears of changed records only while it is in front. */
function ScreenFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const navigation = useNavigation();

  // Otherwise each save would redraw every screen ever opened, and take longer the more there are.
  const whileInFront = useCallback<Pace>(
    (subscribe) => (notify) => {
      let frame = 0;
      const stopStore = subscribe(() => {
        cancelAnimationFrame(frame);
        // In time for the next paint, and late enough that an editor which closes on saving is not redrawn first.
        if (navigation.isFocused()) frame = requestAnimationFrame(notify);
      });
      const stopFocus = navigation.addListener('focus', notify);
      return () => {
        cancelAnimationFrame(frame);
        stopStore();
        stopFocus();
      };
    },
    [navigation],
  );

  return (
    <PaceContext value={whileInFront}>
      <ErrorBoundary
        FallbackComponent={CrashedScreen}
        onReset={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      >
        <Suspense fallback={<OpeningScreen />}>{children}</Suspense>
      </ErrorBoundary>
    </PaceContext>
  );
}
