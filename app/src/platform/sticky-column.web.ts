import type { StickyColumn } from './sticky-column';

// react-native-web passes `sticky` through, though React Native's types lack it.
const STICKY: StickyColumn = { style: { position: 'sticky' as 'relative', left: 0, zIndex: 1 } };

export const useStickyColumn = (): StickyColumn => STICKY;
