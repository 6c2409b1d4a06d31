import { type Box, heightOf, type Mapping, type Point, widthOf } from '../geometry';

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

/** A view bends so little that it is taken as straight over this many pixels. */
const STRAIGHT_RUN = 16;

/** Draws `box` of a straightened view at the given size. Upright lines of the box are taken to stay straight. */
export function cut(image: GrayImage, toImage: Mapping, box: Box, width: number, height: number): GrayImage {
  const pixels = new Uint8Array(width * height);
  // Shrinking from single samples would drop thin strokes, such as a decimal point.
  const spread = heightOf(box) / height > 1.3 ? 0.25 : 0;
  const at = (x: number, y: number): Point => toImage({ x: box.left + (x * widthOf(box)) / width, y });
  for (let from = 0; from < width; from += STRAIGHT_RUN) {
    const [start, end] = [at(from, box.top), at(from + STRAIGHT_RUN, box.top)];
    const foot = at(from, box.bottom);
    const [acrossX, acrossY] = [(end.x - start.x) / STRAIGHT_RUN, (end.y - start.y) / STRAIGHT_RUN];
    const [downX, downY] = [(foot.x - start.x) / height, (foot.y - start.y) / height];
    const [offX, offY] = [spread * (acrossX + downX), spread * (acrossY + downY)];
    const run = Math.min(STRAIGHT_RUN, width - from);
    for (let row = 0; row < height; row++)
      for (let step = 0; step < run; step++) {
        const x = start.x + (step + 0.5) * acrossX + (row + 0.5) * downX;
        const y = start.y + (step + 0.5) * acrossY + (row + 0.5) * downY;
        const shade = sample(image, x - offX, y - offY);
        pixels[row * width + from + step] = 0.5 + (spread ? (shade + sample(image, x + offX, y + offY)) / 2 : shade);
      }
  }
  return { width, height, pixels };
}

/** Averages each pixel with those round it, which takes the grain out of a dim photo and some edge off a sharp one. */
export function soften(image: GrayImage): GrayImage {
  const along = (from: Uint8Array, step: number): Uint8Array => {
    const to = from.slice();
    for (let at = step; at < to.length - step; at++)
      to[at] = ((from[at - step] ?? 0) + 2 * (from[at] ?? 0) + (from[at + step] ?? 0) + 2) >> 2;
    return to;
  };
  return { ...image, pixels: along(along(image.pixels, 1), image.width) };
}

function reshaded(image: GrayImage, shadeFor: (shade: number) => number): GrayImage {
  const shades = new Uint8Array(256).map((_, shade) => Math.min(255, Math.max(0, shadeFor(shade))));
  const pixels = new Uint8Array(image.pixels.length);
  for (let at = 0; at < pixels.length; at++) pixels[at] = shades[image.pixels[at] ?? 0] ?? 0;
  return { width: image.width, height: image.height, pixels };
}

/** The shades below which the given shares of the pixels lie. */
export function shadesAt({ pixels }: GrayImage, shares: readonly number[]): number[] {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) {
    const shade = pixels[at] ?? 0;
    counts[shade] = (counts[shade] ?? 0) + 1;
  }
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
  return reshaded(crop, (shade) => 235 - (170 * (paper - shade)) / range);
}

function meanShade({ width, height, pixels }: GrayImage, from: number, to: number): number {
  const band = pixels.subarray(Math.round(from * height) * width, Math.round(to * height) * width);
  let total = 0;
  for (let at = 0; at < band.length; at++) total += band[at] ?? 0;
  return total / band.length;
}

/** Text runs along the middle of a crop, so this is near the shade of its ground. */
const edgeShade = (crop: GrayImage): number => (meanShade(crop, 0, 0.12) + meanShade(crop, 0.88, 1)) / 2;

/** Makes the paper pure white. Tesseract reads the least grain in it as strokes. */
export function bleach(crop: GrayImage): GrayImage {
  const [ink = 0, paper = 0] = shadesAt(crop, [0.01, 0.6]);
  const range = Math.max(1, 0.85 * (paper - ink));
  return reshaded(crop, (shade) => (255 * (shade - ink)) / range);
}
