import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

export type TabName = 'Home' | 'Results' | 'Universities' | 'Analysis' | 'Settings';

declare global {
  namespace ReactNavigation {
    /** Each feature's routes.ts adds its screens, so features navigate to each other without importing. */
    interface RootParamList {
      Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
    }
  }
}

export type RouteName = keyof ReactNavigation.RootParamList;

/** Params come from the web address too, so they are strings and may name nothing. */
export interface RouteProps<N extends RouteName> {
  readonly route: { readonly params: ReactNavigation.RootParamList[N] };
}

/** A screen that opens over the tabs, with its web address. */
export type Route = {
  [N in RouteName]: { readonly name: N; readonly path: string; readonly screen: ComponentType<RouteProps<N>> };
}[RouteName];
