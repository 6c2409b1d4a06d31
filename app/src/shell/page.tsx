import { type NavigationState, useRoute } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../platform/elements';
import { BEHIND } from '../platform/out-of-view';

// Not `useNavigationState`, which misses a tab chosen from another screen and would leave its page hidden.
const ChosenKey = createContext<string | undefined>(undefined);

interface PagesProps {
  readonly state: NavigationState;
  readonly children: ReactNode;
}

/** A navigator's `layout`, which tells each `Page` in it whether it is the one on view. */
export const pages = ({ state, children }: PagesProps): ReactElement => (
  <ChosenKey value={state.routes[state.index]?.key}>{children}</ChosenKey>
);

export function Page({ children }: { readonly children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const chosen = useContext(ChosenKey) === key;
  return <Box style={[styles.page, !chosen && styles.behind]}>{children}</Box>;
}

const styles = StyleSheet.create({
  // The navigator switches `pointerEvents`, and a browser would restyle every element that inherits it.
  page: { flex: 1, pointerEvents: 'auto' },
  behind: BEHIND,
});
