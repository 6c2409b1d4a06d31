import type { Route } from '../../ui/route';
import { SimulationScreen } from './simulation-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Simulation: { universityId?: string; resultId?: string } | undefined;
    }
  }
}

export const simulationRoutes: readonly Route[] = [
  { name: 'Simulation', path: 'simulation', screen: SimulationScreen },
];
