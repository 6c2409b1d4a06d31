import type { Route } from '../../ui/route';
import { CountdownsScreen } from './countdowns-screen';
import { EventEditorScreen } from './event-editor-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Countdowns: undefined;
      EventEditor: { eventId?: string } | undefined;
    }
  }
}

export const countdownsRoutes: readonly Route[] = [
  { name: 'Countdowns', path: 'countdowns', screen: CountdownsScreen },
  { name: 'EventEditor', path: 'countdowns/edit/:eventId?', screen: EventEditorScreen },
];
