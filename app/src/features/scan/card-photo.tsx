import type { ReviewLine } from '@grade/domain/review/review-line';
import { type ReactElement, useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslation } from '../../i18n/use-translation';
import type { Photo } from '../../platform/photos';
import { COLORS } from '../../ui/tokens';

interface CardPhotoProps {
  readonly photo: Photo;
  readonly page: number;
  /** Zooms to this line and marks it. */
  readonly line: ReviewLine | undefined;
  readonly frameHeight: number;
}

const MARGIN = 0.015;
const LOOSENESS = 0.3;

/** The part of the photo to show, as shares of its width and height. */
function regionOf(outline: ReviewLine['outline']): { x: number; y: number; width: number; height: number } {
  if (!outline?.length) return { x: 0.5, y: 0.5, width: 1, height: 1 };
  const [left, right, top, bottom] = (['x', 'y'] as const).flatMap((axis) => {
    const along = outline.map((corner) => corner[axis]);
    return [Math.min(...along) - MARGIN, Math.max(...along) + MARGIN];
  }) as [number, number, number, number];
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

type Point = readonly [x: number, y: number];

/** Moves each corner away from the one across the line's height, so that the mark clears the digits. */
function loosened(corners: readonly Point[]): Point[] {
  return corners.map(([x, y]) => {
    const distance = (other: Point): number => Math.hypot(other[0] - x, other[1] - y);
    const [acrossX, acrossY] = [...corners].sort((a, b) => distance(a) - distance(b))[1] ?? [x, y];
    return [x + (x - acrossX) * LOOSENESS, y + (y - acrossY) * LOOSENESS];
  });
}

export function CardPhoto({ photo, page, line, frameHeight }: CardPhotoProps): ReactElement {
  const { t } = useTranslation('scan');
  const [frameWidth, setFrameWidth] = useState(0);
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photo.base64}` }), [photo]);

  const region = regionOf(line?.outline);
  const scale = Math.min(1, frameWidth / (region.width * photo.width), frameHeight / (region.height * photo.height));
  const [width, height] = [photo.width * scale, photo.height * scale];
  const [left, top] = [frameWidth / 2 - region.x * width, frameHeight / 2 - region.y * height];
  const corners = loosened(line?.outline?.map(({ x, y }) => [left + x * width, top + y * height]) ?? []).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={line && corners ? t('photoMarked', { page, label: line.label }) : t('photo', { page })}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height: frameHeight }]}
    >
      <Image source={source} style={[styles.photo, { left, top, width, height }]} />
      {corners ? (
        <Svg width={frameWidth} height={frameHeight} style={StyleSheet.absoluteFill}>
          {/* The card is white paper in either theme. */}
          <Path
            d={`M0,0 H${frameWidth} V${frameHeight} H0 Z M${corners} Z`}
            fillRule="evenodd"
            fill={COLORS.light.ink}
            fillOpacity={0.25}
          />
          <Path d={`M${corners} Z`} fill="none" stroke={COLORS.light.highlighter} strokeWidth={2} />
        </Svg>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, photo: { position: 'absolute' } });
