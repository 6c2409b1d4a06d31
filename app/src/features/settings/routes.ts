import type { Route } from '../../ui/route';
import { RecentlyDeletedScreen } from './recently-deleted-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RecentlyDeleted: undefined;
    }
  }
}

export const settingsRoutes: readonly Route[] = [
  { name: 'RecentlyDeleted', path: 'settings/deleted', screen: RecentlyDeletedScreen },
];
