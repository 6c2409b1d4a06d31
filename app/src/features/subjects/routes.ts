import type { Route } from '../../ui/route';
import { PaperPickerScreen } from './paper-picker-screen';
import { SubjectEditorScreen } from './subject-editor-screen';
import { SubjectsScreen } from './subjects-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Subjects: undefined;
      PaperPicker: { set?: string } | undefined;
      SubjectEditor: { id?: string } | undefined;
    }
  }
}

export const subjectsRoutes: readonly Route[] = [
  { name: 'Subjects', path: 'subjects', screen: SubjectsScreen },
  { name: 'PaperPicker', path: 'subjects/papers', screen: PaperPickerScreen },
  { name: 'SubjectEditor', path: 'subjects/edit/:id?', screen: SubjectEditorScreen },
];
