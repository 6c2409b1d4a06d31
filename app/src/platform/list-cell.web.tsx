import { type ReactElement, useEffect, useRef } from 'react';
import { type CellRendererProps, type LayoutChangeEvent, View } from 'react-native';

/**
 * A browser reports a row that changes size but not one that only moves, as all do under a new result. The list then
 * finds a gap where its window should end, and goes on to draw every row that it has. So each reports its place anew.
 */
export function ListCell<T>({ style, children, onLayout, onFocusCapture }: CellRendererProps<T>): ReactElement {
  const cell = useRef<View>(null);
  useEffect(() => {
    // Not `measure`, which walks up to the root of the page twice for each row.
    const timer = setTimeout(() => {
      const element = cell.current as unknown as HTMLElement | null;
      if (!element?.offsetParent) return;
      const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = element;
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
    });
    return () => clearTimeout(timer);
  });
  return (
    <View ref={cell} style={style} onLayout={onLayout} {...{ onFocusCapture }}>
      {children}
    </View>
  );
}
