import { useState } from 'react';
import { Animated, type ScrollViewProps, type ViewStyle } from 'react-native';

export interface StickyColumn {
  /** For an `Animated.ScrollView`. */
  readonly onScroll?: ScrollViewProps['onScroll'];
  /** For an `Animated.View` in each row. */
  readonly style: Animated.WithAnimatedObject<ViewStyle>;
}

/** Holds a table's first column in place while the rest scrolls sideways. */
export function useStickyColumn(): StickyColumn {
  const [sticky] = useState((): StickyColumn => {
    const x = new Animated.Value(0);
    return {
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
      style: { zIndex: 1, transform: [{ translateX: x }] },
    };
  });
  return sticky;
}
