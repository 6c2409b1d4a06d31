import { Fragment, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { FONT_FAMILY } from '../../platform/typeface';
import type { Picture, Shape, TextShape } from './shapes';

function drawText({ text, x, y, size, color, bold, anchor, halo }: TextShape, key: number): ReactElement {
  const fontWeight = bold ? '700' : '400';
  const common = { x, y, fontSize: size, fontFamily: FONT_FAMILY, fontWeight, textAnchor: anchor } as const;
  return (
    <Fragment key={key}>
      {halo && (
        <Text {...common} fill={halo} stroke={halo} strokeWidth={3} strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...common} fill={color}>
        {text}
      </Text>
    </Fragment>
  );
}

function draw(shape: Shape, key: number): ReactElement {
  if ('text' in shape) return drawText(shape, key);
  if ('shapes' in shape) {
    return (
      <G key={key} transform={`translate(${shape.left} ${shape.top})`}>
        {shape.shapes.map(draw)}
      </G>
    );
  }
  const { d, fill = 'none', stroke, width, dash } = shape;
  return (
    <Path
      key={key}
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinejoin="round"
    />
  );
}

/** Says nothing to a screen reader: whatever holds it gives the words. */
export function Drawing({ picture, scale = 1 }: { readonly picture: Picture; readonly scale?: number }): ReactElement {
  const { width, height, shapes } = picture;
  return (
    <Svg aria-hidden width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      {shapes.map(draw)}
    </Svg>
  );
}
