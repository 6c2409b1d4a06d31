import { type ReactElement, useEffect, useRef } from 'react';
import { type CellRendererProps, type LayoutChangeEvent, View } from 'react-native';

/**
 * A browser reports a row that changes size but not one that only moves, as all do under a new result. The list then
 * finds a gap where its window should end, and goes on to draw every row that it has. So each reports its place anew.
 */
export function ListCell<T>({ style, children, onLayout, onFocusCapture }: CellRendererProps<T>): ReactElement {
  const cell = useRef<View>(null);
  useEffect(() => {
    cell.current?.measure((x, y, width, height) =>
      onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent),
    );
  });
  return (
    <View ref={cell} style={style} onLayout={onLayout} {...{ onFocusCapture }}>
      {children}
    </View>
  );
}
