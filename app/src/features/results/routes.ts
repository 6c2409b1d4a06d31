import type { Route } from '../../ui/route';
import { ResultDetailScreen } from './result-detail-screen';
import { ResultEditorScreen } from './result-editor-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ResultEditor: { id?: string } | undefined;
      ResultDetail: { id: string };
    }
  }
}

export const resultsRoutes: readonly Route[] = [
  { name: 'ResultEditor', path: 'results/edit/:id?', screen: ResultEditorScreen },
  { name: 'ResultDetail', path: 'results/view/:id', screen: ResultDetailScreen },
];
