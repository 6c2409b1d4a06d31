import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { AnalysisScreen } from '../features/analysis/analysis-screen';
import { CountdownCard } from '../features/countdowns/countdown-card';
import { HomeScreen } from '../features/home/home-screen';
import { ResultsScreen } from '../features/results/results-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { UniversitiesScreen } from '../features/universities/universities-screen';
import { Box } from '../platform/elements';
import { BEHIND } from '../platform/out-of-view';
import { useIsWide } from '../ui/layout';
import type { TabName } from '../ui/route';
import { InTabContext } from '../ui/screen';
import { ScreenFrame } from './screen-frame';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator();
// Not `useNavigationState`, which misses a tab chosen from another screen and would leave its page hidden.
const ChosenKey = createContext<string | undefined>(undefined);

const SCREENS = Object.entries({
  Home: () => <HomeScreen countdown={<CountdownCard />} />,
  Results: ResultsScreen,
  Universities: UniversitiesScreen,
  Analysis: AnalysisScreen,
  Settings: SettingsScreen,
} satisfies Record<TabName, ComponentType>);

export function Tabs(): ReactElement {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';

  // The tabs behind are drawn one after another in spare time, which any input interrupts, so that a tap finds them ready.
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn < SCREENS.length) startTransition(() => setDrawn(drawn + 1));
  }, [drawn]);

  return (
    <InTabContext value={true}>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={(props) => <TabBar {...props} />}
        layout={({ state, children }) => <ChosenKey value={state.routes[state.index]?.key}>{children}</ChosenKey>}
        screenLayout={framed}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        {SCREENS.map(([name, screen], index) => (
          <Tab.Screen key={name} name={name} component={screen} options={{ lazy: index >= drawn }} />
        ))}
      </Tab.Navigator>
    </InTabContext>
  );
}

const framed = ({ children }: { readonly children: ReactElement }): ReactElement => (
  <TabPage>
    <ScreenFrame>{children}</ScreenFrame>
  </TabPage>
);

function TabPage({ children }: { readonly children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const chosen = useContext(ChosenKey) === key;
  return <Box style={[styles.page, !chosen && styles.behind]}>{children}</Box>;
}

const styles = StyleSheet.create({
  // The navigator switches `pointerEvents`, and a browser would restyle every element that inherits it.
  page: { flex: 1, pointerEvents: 'auto' },
  behind: BEHIND,
});
