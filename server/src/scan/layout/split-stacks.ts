import { type Box, heightOf, type Mapping, widthOf } from '../geometry';
import { cut, type GrayImage, inkOnWhite } from '../image/gray-image';
import { median } from '../statistics';

/** The height at which a line is examined, and the shade under which a pixel is ink. */
const LINE_PIXELS = 32;
const INK = 150;

/** Parts the short lines that the detector joins when they stand close one over another, at the blank between them. */
export function splitStacks(boxes: readonly Box[], photo: GrayImage, toPhoto: Mapping): Box[] {
  const size = median(boxes.map(heightOf));
  const zoom = LINE_PIXELS / size;
  return boxes.flatMap((box) => {
    if (heightOf(box) < 1.45 * size || widthOf(box) > 8 * size) return [box];
    const crop = cut(photo, toPhoto, box, Math.ceil(zoom * widthOf(box)), Math.ceil(zoom * heightOf(box)));
    const lines = inkedBands(inkOnWhite(crop)).filter(({ top, bottom }) => bottom - top > 0.3 * LINE_PIXELS);
    if (lines.length < 2 || lines.some(({ top, bottom }) => bottom - top > 1.1 * LINE_PIXELS)) return [box];
    return lines.map(({ left, right, top, bottom }) => {
      const middle = box.top + (top + bottom) / 2 / zoom;
      return {
        left: box.left + left / zoom - 0.2 * size,
        right: box.left + right / zoom + 0.2 * size,
        top: middle - size / 2,
        bottom: middle + size / 2,
      };
    });
  });
}

/** The ink of each run of inked rows. Columns that are inked from top to bottom are rules, and do not count. */
function inkedBands({ width, height, pixels }: GrayImage): Box[] {
  const inked = (x: number, y: number): boolean => (pixels[y * width + x] ?? 255) < INK;
  const rows = Array.from({ length: height }, (_, y) => y);
  const columns = Array.from({ length: width }, (_, x) => x).filter(
    (x) => rows.filter((y) => inked(x, y)).length < 0.85 * height,
  );
  const bands: Box[] = [];
  for (const y of rows) {
    const ink = columns.filter((x) => inked(x, y));
    if (ink.length < 2) continue;
    const last = bands.at(-1)?.bottom === y ? bands.pop() : undefined;
    bands.push({
      left: Math.min(...ink, last?.left ?? width),
      right: Math.max(...ink, last?.right ?? 0),
      top: last?.top ?? y,
      bottom: y + 1,
    });
  }
  return bands;
}
