import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useSession } from '../data/use-accounts';
import { AnalysisScreen } from '../features/analysis/analysis-screen';
import { CountdownCard } from '../features/countdowns/countdown-card';
import { HomeScreen } from '../features/home/home-screen';
import { ResultsScreen } from '../features/results/results-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { UniversitiesScreen } from '../features/universities/universities-screen';
import { forgetAddress } from '../platform/page';
import { useIsWide } from '../ui/layout';
import { InTabContext } from '../ui/screen';
import { useColors } from '../ui/theme';
import { hideToast } from '../ui/toast';
import { LINKING, ROUTES } from './routes';
import { ScreenFrame } from './screen-frame';
import { TabBar } from './tab-bar';

// On by default on phones. It takes the tabs behind out of the page, and so out of the keyboard's way.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const framed = ({ children }: { readonly children: ReactElement }): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);
const Home = (): ReactElement => <HomeScreen countdown={<CountdownCard />} />;

function Tabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <InTabContext value={true}>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={framed}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        <Tab.Screen name="Home" component={Home} />
        <Tab.Screen name="Results" component={ResultsScreen} />
        <Tab.Screen name="Universities" component={UniversitiesScreen} />
        <Tab.Screen name="Analysis" component={AnalysisScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </InTabContext>
  );
}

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
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {ROUTES.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} layout={framed} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
