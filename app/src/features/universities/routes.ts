import type { Route } from '../../ui/route';
import { ComparisonScreen } from './comparison-screen';
import { UniversityEditorScreen } from './editor/university-editor-screen';
import { NewUniversityScreen } from './new-university-screen';
import { RECEIVE_PATH, ReceiveTableScreen } from './sharing/receive-table-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewUniversity: undefined;
      /** A new university can start `from` a template, a preset, or another university's id. */
      UniversityEditor: { id?: string; from?: string } | undefined;
      ReceiveTable: undefined;
      Comparison: { resultId?: string } | undefined;
    }
  }
}

export const universitiesRoutes: readonly Route[] = [
  { name: 'NewUniversity', path: 'universities/new', screen: NewUniversityScreen },
  { name: 'UniversityEditor', path: 'universities/edit/:id?', screen: UniversityEditorScreen },
  { name: 'ReceiveTable', path: RECEIVE_PATH, screen: ReceiveTableScreen },
  { name: 'Comparison', path: 'universities/compare', screen: ComparisonScreen },
];
