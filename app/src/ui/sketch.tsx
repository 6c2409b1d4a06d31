import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../platform/elements';
import { Drawing } from './charts/drawing';
import { across, box, markers, type Shape } from './charts/shapes';
import { useColors } from './theme';
import type { Colors } from './tokens';

const LINES = [44, 62, 80];

const sheet = ({ page, outline }: Colors): Shape[] => [
  { ...box(24, 10, 104, 84, page), stroke: outline, width: 1.5 },
  { d: [26, ...LINES].map((y) => across(18, 30, y)).join(''), stroke: outline, width: 2.5 },
];

const scores = ({ ink, accent, rule, highlighter }: Colors): Shape[] => [
  box(38, 23, 48, 8, highlighter),
  { d: across(40, 74, 24), stroke: ink, width: 6 },
  { d: LINES.map((y) => across(40, 92, y)).join(''), stroke: rule, width: 4 },
  { d: LINES.map((y) => across(100, 116, y)).join(''), stroke: accent, width: 4 },
];

const POINTS = [76, 58, 64, 30].map((y, index) => ({ x: 44 + 22 * index, y }));

const MOTIFS = {
  scores,
  graph: ({ accent, rule, highlighter }) => [
    { d: [26, ...LINES].map((y) => across(38, 118, y)).join(''), stroke: rule, width: 1 },
    { d: markers(POINTS.slice(-1), 0, 10), fill: highlighter },
    { d: `M${POINTS.map(({ x, y }) => `${x},${y}`).join('L')}`, stroke: accent, width: 2.5 },
    { d: markers(POINTS, 0, 4), fill: accent },
  ],
  targets: ({ ink, accent, rule }) =>
    [44, 66, 56].flatMap((length, index) => {
      const y = 28 + 22 * index;
      return [box(40, y, 76, 5, rule), box(40, y, length, 5, accent), box(100 - 6 * index, y - 4, 2.5, 13, ink)];
    }),
  photo: (colors) => [
    ...scores(colors),
    { d: 'M8,20V2H28M124,2H144V20M144,84V102H124M28,102H8V84', stroke: colors.accent, width: 3 },
  ],
} satisfies Record<string, (colors: Colors) => Shape[]>;

export type Motif = keyof typeof MOTIFS;

/** A notebook page that hints at what a screen will hold. */
export function Sketch({ of }: { readonly of: Motif }): ReactElement {
  const colors = useColors();
  return (
    <Box style={styles.centred}>
      <Drawing picture={{ width: 152, height: 104, shapes: [...sheet(colors), ...MOTIFS[of](colors)] }} />
    </Box>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' } });
