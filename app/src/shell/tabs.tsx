import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, type ReactElement, startTransition, useEffect, useState } from 'react';
import { AnalysisScreen } from '../features/analysis/analysis-screen';
import { CountdownCard } from '../features/countdowns/countdown-card';
import { HomeScreen } from '../features/home/home-screen';
import { ResultsScreen } from '../features/results/results-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { UniversitiesScreen } from '../features/universities/universities-screen';
import { useIsWide } from '../ui/layout';
import type { TabName } from '../ui/route';
import { InTabContext } from '../ui/screen';
import { pages } from './page';
import { framed } from './screen-frame';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator();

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
        layout={pages}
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
