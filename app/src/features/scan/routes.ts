import type { Route } from '../../ui/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Scan: { resultId?: string; examType?: string } | undefined;
    }
  }
}

export const scanRoutes: readonly Route[] = [];
