import { dotNear } from '@grade/domain/progress/chart-geometry';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { Inline, Stack, useIsWide } from '../layout';
import { Caption } from '../text';
import { useColors } from '../theme';
import { space } from '../tokens';
import { Drawing } from './drawing';
import { drawGraph, type Graph, swatch } from './graph-shapes';

interface LineGraphProps {
  readonly graph: Graph;
  /** What a screen reader says in place of the picture. */
  readonly label: string;
  readonly onOpen: (resultId: string) => void;
}

/** A tap opens the nearest point. Points lie too close to be controls, so the keyboard uses the table beside it. */
export function LineGraph({ graph, label, onOpen }: LineGraphProps): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const wide = useIsWide();
  const height = wide ? 320 : 240;
  // A phone's width is known before layout, which saves drawing twice.
  const guess = useWindowDimensions().width - 2 * space.l;
  const [measured, setMeasured] = useState(0);
  const width = measured || (wide ? 0 : guess);
  const drawn = useMemo(
    () => (width > 0 ? drawGraph(graph, width, height, { colors, language }) : null),
    [graph, width, height, colors, language],
  );
  // On the web only the start of a press says where it is.
  const touched = useRef<string | undefined>(undefined);

  return (
    <Stack gap="xs">
      <Pressable
        role="img"
        aria-label={label}
        tabIndex={-1}
        style={{ height }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && layout.width !== width && setMeasured(layout.width)
        }
        onPressIn={({ nativeEvent: { locationX, locationY } }) => {
          touched.current = drawn ? dotNear(drawn.geometry, locationX, locationY)?.resultId : undefined;
        }}
        onPress={() => touched.current && onOpen(touched.current)}
      >
        <View style={styles.picture}>{drawn && <Drawing picture={drawn} />}</View>
      </Pressable>
      <Inline wrap style={styles.legend}>
        {graph.legend.map(({ label: words, pen }) => (
          <Inline key={words + JSON.stringify(pen)} gap="xs" style={styles.entry}>
            <View>
              <Drawing picture={swatch(pen, colors)} />
            </View>
            <Caption style={styles.entry}>{words}</Caption>
          </Inline>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', pointerEvents: 'none' },
  legend: { columnGap: space.l, rowGap: 2 },
  entry: { flexShrink: 1, maxWidth: '100%' },
});
