import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useSession } from '../data/use-accounts';
import { STACKED } from '../platform/out-of-view';
import { forgetAddress } from '../platform/page';
import { useColors } from '../ui/theme';
import { hideErrorToast, hideToast } from '../ui/toast';
import { Page, pages } from './page';
import { LINKING, ROUTES } from './routes';
import { framed } from './screen-frame';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

const paged = ({ children }: { readonly children: ReactElement }): ReactElement => <Page>{children}</Page>;

export function Navigator(): ReactElement {
  const { workspace, firstPullDone } = useSession();
  const [ready, setReady] = useState(false);
  const navigation = useNavigationContainerRef();
  const { page } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);

  // Signing out must leave nothing of this student behind, an Undo included.
  useEffect(
    () => () => {
      hideToast();
      forgetAddress();
    },
    [],
  );

  // Before the first pull, no subjects may only mean that they are on their way.
  useEffect(() => {
    const isNew = ready && firstPullDone && workspace.library.getState().subject.size === 0;
    if (isNew && navigation.getCurrentRoute()?.name === 'Home') navigation.navigate('Subjects');
  }, [ready, firstPullDone, workspace, navigation]);

  // An error belongs to its screen. An Undo follows the student back, but in a new screen would seem to be about that.
  const depth = useRef(0);
  function leaveToastBehind(state: NavigationState | undefined): void {
    const deeper = (state?.index ?? 0) > depth.current;
    depth.current = state?.index ?? 0;
    if (deeper) hideToast();
    else hideErrorToast();
  }

  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={leaveToastBehind}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator layout={pages} screenOptions={{ headerShown: false, ...STACKED }}>
        <Stack.Screen name="Tabs" component={Tabs} layout={paged} />
        {ROUTES.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} layout={framed} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
