import { AppState } from 'react-native';
import { create } from 'zustand';

/** Whether the app is on view. On the web AppState follows the page's visibility. */
export const useIsForeground = create<boolean>(() => AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => useIsForeground.setState(state !== 'background', true));
