import type { Route } from '../../ui/route';
import { ScanScreen } from './scan-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Scan: { resultId?: string; examType?: string } | undefined;
    }
  }
}

export const scanRoutes: readonly Route[] = [{ name: 'Scan', path: 'results/scan', screen: ScanScreen }];
