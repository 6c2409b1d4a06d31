import type { Route } from '../../ui/route';
import type { ShareParams } from './share/card-for';
import { ShareScreen } from './share/share-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Share: ShareParams;
    }
  }
}

export const analysisRoutes: readonly Route[] = [{ name: 'Share', path: 'share/:of', screen: ShareScreen }];
