import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useSession } from '../data/use-accounts';
import { STACKED } from '../platform/out-of-view';
import { forgetAddress } from '../platform/page';
import { useColors } from '../ui/theme';
import { hideToast } from '../ui/toast';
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

  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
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
