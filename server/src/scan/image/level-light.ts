import { cut, type GrayImage } from './gray-image';

const TILE = 16;
/** Darker ground than this is a desk or a dark screen; lifting it fully would only lift noise. */
const DARKEST_PAPER = 70;
/** In tiles: half the height of the tallest dark header, which must not be taken for a shadow. */
const REACH = 5;

/** Takes out shadows and dimness by dividing each pixel by the shade of the paper round it. */
export function levelLight(photo: GrayImage): GrayImage {
  const width = Math.ceil(photo.width / TILE);
  const height = Math.ceil(photo.height / TILE);
  const brightest = new Uint8Array(width * height).fill(DARKEST_PAPER);
  for (let y = 0; y < photo.height; y++)
    for (let x = 0; x < photo.width; x++) {
      const tile = ((y / TILE) | 0) * width + ((x / TILE) | 0);
      brightest[tile] = Math.max(brightest[tile] ?? 0, photo.pixels[y * photo.width + x] ?? 0);
    }
  // Spreading the light and drawing it back fills dark bands, and leaves the edge of a shadow where it was.
  const paper = spread(spread({ width, height, pixels: brightest }, Math.max), Math.min);
  const whole = { left: 0, top: 0, right: photo.width / TILE, bottom: photo.height / TILE };
  const light = cut(paper, (point) => point, whole, Math.ceil(photo.width / 2), Math.ceil(photo.height / 2));
  const pixels = new Uint8Array(photo.pixels.length);
  for (let y = 0, at = 0; y < photo.height; y++)
    for (let x = 0; x < photo.width; x++, at++)
      pixels[at] = Math.min(
        255,
        (250 * (photo.pixels[at] ?? 0)) / (light.pixels[(y >> 1) * light.width + (x >> 1)] ?? 255),
      );
  return { ...photo, pixels };
}

function spread(tiles: GrayImage, pick: (a: number, b: number) => number): GrayImage {
  const { width, height } = tiles;
  const along = (pixels: Uint8Array, step: number, placeOf: (at: number) => number, length: number): Uint8Array =>
    pixels.map((own, at) => {
      let shade = own;
      for (let by = -Math.min(REACH, placeOf(at)); by <= Math.min(REACH, length - 1 - placeOf(at)); by++)
        shade = pick(shade, pixels[at + by * step] ?? own);
      return shade;
    });
  const rows = along(tiles.pixels, 1, (at) => at % width, width);
  return { ...tiles, pixels: along(rows, width, (at) => Math.floor(at / width), height) };
}
