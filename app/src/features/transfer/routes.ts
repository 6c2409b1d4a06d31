import { lazy } from 'react';
import type { Route } from '../../ui/route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: undefined;
      Export: undefined;
    }
  }
}

// The CSV and encoding libraries load with these screens, not with the app.
const ImportScreen = lazy(async () => ({ default: (await import('./screens')).ImportScreen }));
const ExportScreen = lazy(async () => ({ default: (await import('./screens')).ExportScreen }));

export const transferRoutes: readonly Route[] = [
  { name: 'Import', path: 'import', screen: ImportScreen },
  { name: 'Export', path: 'export', screen: ExportScreen },
];
