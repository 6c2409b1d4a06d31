import { type Box, heightOf, type Mapping, widthOf } from '../geometry';

export interface GrayImage {
  readonly width: number;
  readonly height: number;
  /** Row by row, 0 black to 255 white. */
  readonly pixels: Uint8Array;
}

function sample({ width, height, pixels }: GrayImage, atX: number, atY: number): number {
  const x = Math.min(Math.max(atX - 0.5, 0), width - 1.001);
  const y = Math.min(Math.max(atY - 0.5, 0), height - 1.001);
  const at = (y | 0) * width + (x | 0);
  const right = x - (x | 0);
  const down = y - (y | 0);
  const upper = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 1] ?? 0) * right;
  const lower = (pixels[at + width] ?? 0) * (1 - right) + (pixels[at + width + 1] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}

/** Draws `box` of a straightened view at the given size. Upright lines of the box are taken to stay straight. */
export function cut(image: GrayImage, toImage: Mapping, box: Box, width: number, height: number): GrayImage {
  const pixels = new Uint8Array(width * height);
  // Shrinking from single samples would drop thin strokes, such as a decimal point.
  const offsets = heightOf(box) / height > 1.3 ? [0.25, 0.75] : [0.5];
  const column = new Float32Array(height);
  for (let x = 0; x < width; x++) {
    column.fill(0);
    for (const offset of offsets) {
      const across = box.left + ((x + offset) * widthOf(box)) / width;
      const top = toImage({ x: across, y: box.top });
      const bottom = toImage({ x: across, y: box.bottom });
      for (let y = 0; y < height; y++) {
        const share = (y + offset) / height;
        column[y] =
          (column[y] ?? 0) + sample(image, top.x + (bottom.x - top.x) * share, top.y + (bottom.y - top.y) * share);
      }
    }
    for (let y = 0; y < height; y++) pixels[y * width + x] = (column[y] ?? 0) / offsets.length + 0.5;
  }
  return { width, height, pixels };
}

/** The shades below which the given shares of the pixels lie. */
export function shadesAt({ pixels }: GrayImage, shares: readonly number[]): number[] {
  const counts = new Uint32Array(256);
  for (const shade of pixels) counts[shade] = (counts[shade] ?? 0) + 1;
  return shares.map((share) => {
    let seen = 0;
    return counts.findIndex((count) => {
      seen += count;
      return seen >= share * pixels.length;
    });
  });
}

/** Below this spread of shades a crop is bare paper, and stretching it would turn noise into strokes. */
const LEAST_CONTRAST = 40;

/** Makes a crop dark ink on light paper. Clipping the shades to black and white would cost the faint strokes. */
export function inkOnWhite(crop: GrayImage): GrayImage {
  const [dark = 0, ground = 0, light = 0] = shadesAt(crop, [0.005, 0.5, 0.995]);
  const lightInk = light + dark - 2 * ground + 4 * (meanShade(crop, 0.25, 0.75) - edgeShade(crop)) > 0;
  const [paper, sign] = lightInk ? [dark, -1] : [light, 1];
  const range = sign * Math.max(light - dark, LEAST_CONTRAST);
  const pixels = crop.pixels.map((shade) => Math.min(255, Math.max(0, 235 - (170 * (paper - shade)) / range)));
  return { ...crop, pixels };
}

function meanShade({ width, height, pixels }: GrayImage, from: number, to: number): number {
  const band = pixels.subarray(Math.round(from * height) * width, Math.round(to * height) * width);
  return band.reduce((total, shade) => total + shade, 0) / band.length;
}

/** Text runs along the middle of a crop, so this is near the shade of its ground. */
const edgeShade = (crop: GrayImage): number => (meanShade(crop, 0, 0.12) + meanShade(crop, 0.88, 1)) / 2;

/** Makes the paper pure white. Tesseract reads the least grain in it as strokes. */
export function bleach(crop: GrayImage): GrayImage {
  const [ink = 0, paper = 0] = shadesAt(crop, [0.01, 0.6]);
  const range = Math.max(1, 0.85 * (paper - ink));
  return { ...crop, pixels: crop.pixels.map((shade) => Math.min(255, Math.max(0, (255 * (shade - ink)) / range))) };
}
