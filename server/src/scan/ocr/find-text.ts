import { type Box, heightOf, type Mapping, type Point, widthOf } from '../geometry';
import { cut, type GrayImage } from '../image/gray-image';
import type { PaddleModels } from './paddle-models';

/** A stretch of text, found but not yet read. */
export interface Patch {
  readonly centre: Point;
  /** Of its long side, within a quarter turn either way. */
  readonly angle: number;
  readonly length: number;
  readonly thickness: number;
}

const CORE_CHANCE = 0.25;
const LEAST_MEAN_CHANCE = 0.5;
/** The network marks only the core of a line; this is PaddleOCR's ratio for growing it back. */
const GROWTH = 1.6;

/** Finds the text in `area` of a view, looking at it `zoom` times enlarged. */
export async function findText(
  models: PaddleModels,
  image: GrayImage,
  toImage: Mapping,
  area: Box,
  zoom: number,
): Promise<Patch[]> {
  const [width = 0, height = 0] = [widthOf(area), heightOf(area)].map((side) => Math.ceil((side * zoom) / 32) * 32);
  const padded = { ...area, right: area.left + width / zoom, bottom: area.top + height / zoom };
  const [chances = new Float32Array()] = await models.detect([cut(image, toImage, padded, width, height)]);
  return coresOf(chances, width).map((core) => {
    const { centre, angle, length, thickness } = measure(core);
    const margin = (GROWTH * length * thickness) / (length + thickness);
    return {
      centre: { x: area.left + centre.x / zoom, y: area.top + centre.y / zoom },
      angle,
      length: (length + margin) / zoom,
      thickness: (thickness + margin) / zoom,
    };
  });
}

/** The connected areas of likely pixels. Clears `chances` as it goes. */
function coresOf(chances: Float32Array, width: number): Point[][] {
  const cores: Point[][] = [];
  for (let start = 0; start < chances.length; start++) {
    if ((chances[start] ?? 0) < CORE_CHANCE) continue;
    const core: Point[] = [];
    let total = 0;
    const waiting = [start];
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const chance = chances[at] ?? 0;
      if (chance < CORE_CHANCE) continue;
      chances[at] = 0;
      total += chance;
      const x = at % width;
      core.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
      waiting.push(at - width, at + width, x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at);
    }
    if (core.length >= 8 && total / core.length >= LEAST_MEAN_CHANCE) cores.push(core);
  }
  return cores;
}

function measure(core: readonly Point[]): Patch {
  const mean = (of: (point: Point) => number): number =>
    core.reduce((total, point) => total + of(point), 0) / core.length;
  const x = mean((point) => point.x);
  const y = mean((point) => point.y);
  const spreadX = mean((point) => (point.x - x) ** 2);
  const spreadY = mean((point) => (point.y - y) ** 2);
  const shared = mean((point) => (point.x - x) * (point.y - y));
  const angle = Math.atan2(2 * shared, spreadX - spreadY) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [first, last] = [0, 0];
  for (const point of core) {
    const along = (point.x - x) * cos + (point.y - y) * sin;
    first = Math.min(first, along);
    last = Math.max(last, along);
  }
  const middle = (first + last) / 2;
  const length = last - first + 1;
  // Area over length stays true for a line that curls, where the height of a box round it would not.
  return { centre: { x: x + middle * cos, y: y + middle * sin }, angle, length, thickness: core.length / length };
}
