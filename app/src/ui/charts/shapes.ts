/** A picture as plain data, so that a chart is laid out once for the screen and for a share image. */
export type Shape = PathShape | TextShape | GroupShape;

export interface PathShape {
  readonly d: string;
  readonly fill?: string;
  readonly stroke?: string;
  readonly width?: number;
  readonly dash?: string;
}

export interface TextShape {
  readonly text: string;
  readonly x: number;
  /** The baseline. */
  readonly y: number;
  readonly size: number;
  readonly color: string;
  readonly bold?: boolean;
  readonly anchor?: 'start' | 'middle' | 'end';
  /** The page's colour, to clear the lines behind the text. */
  readonly halo?: string;
}

export interface GroupShape {
  readonly left: number;
  readonly top: number;
  readonly shapes: readonly Shape[];
}

export interface Picture {
  readonly width: number;
  readonly height: number;
  readonly shapes: readonly Shape[];
}

export const box = (x: number, y: number, width: number, height: number, fill: string): PathShape => ({
  d: `M${x},${y}h${width}v${height}h${-width}z`,
  fill,
});

export const across = (left: number, right: number, y: number): string => `M${left},${y}H${right}`;

const MARKERS: readonly ((r: number) => string)[] = [
  (r) => `m${-r},0a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`,
  (r) => `m${-r},${-r}h${2 * r}v${2 * r}h${-2 * r}z`,
  (r) => `m0,${-r - 1}l${r + 1},${2 * r + 1}h${-2 * r - 2}z`,
  (r) => `m0,${-r - 1}l${r + 1},${r + 1}l${-r - 1},${r + 1}l${-r - 1},${-r - 1}z`,
  (r) => `m0,${r + 1}l${r + 1},${-2 * r - 1}h${-2 * r - 2}z`,
];

/** Any number of points as one path. `marker` picks the outline, so that colour is never the only cue. */
export function markers(points: readonly { x: number; y: number }[], marker: number, radius: number): string {
  const outline = MARKERS[marker % MARKERS.length]?.(radius);
  return points.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}${outline}`).join('');
}

export function textsOf(shapes: readonly Shape[]): string[] {
  return shapes.flatMap((shape) => ('shapes' in shape ? textsOf(shape.shapes) : 'text' in shape ? [shape.text] : []));
}
