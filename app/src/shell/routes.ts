import type { LinkingOptions } from '@react-navigation/native';
import { analysisRoutes } from '../features/analysis/routes';
import { countdownsRoutes } from '../features/countdowns/routes';
import { resultsRoutes } from '../features/results/routes';
import { scanRoutes } from '../features/scan/routes';
import { settingsRoutes } from '../features/settings/routes';
import { simulationRoutes } from '../features/simulation/routes';
import { subjectsRoutes } from '../features/subjects/routes';
import { transferRoutes } from '../features/transfer/routes';
import { universitiesRoutes } from '../features/universities/routes';
import type { Route } from '../ui/route';

export const ROUTES: readonly Route[] = [
  ...subjectsRoutes,
  ...resultsRoutes,
  ...scanRoutes,
  ...universitiesRoutes,
  ...simulationRoutes,
  ...analysisRoutes,
  ...countdownsRoutes,
  ...settingsRoutes,
  ...transferRoutes,
];

export const LINKING: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['grade-management://'],
  config: {
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Results: 'results',
          Universities: 'universities',
          Analysis: 'analysis',
          Settings: 'settings',
        },
      },
      ...Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])),
    },
  },
};
