import { cut, type GrayImage } from './gray-image';

const TILE = 16;
/** Darker ground than this is a desk or a dark screen; lifting it fully would only lift noise. */
const DARKEST_PAPER = 70;

/** Takes out shadows and dimness by dividing each pixel by the brightest shade near it. */
export function levelLight(photo: GrayImage): GrayImage {
  const width = Math.ceil(photo.width / TILE);
  const height = Math.ceil(photo.height / TILE);
  const brightest = new Uint8Array(width * height).fill(DARKEST_PAPER);
  for (let y = 0; y < photo.height; y++)
    for (let x = 0; x < photo.width; x++) {
      const tile = ((y / TILE) | 0) * width + ((x / TILE) | 0);
      brightest[tile] = Math.max(brightest[tile] ?? 0, photo.pixels[y * photo.width + x] ?? 0);
    }
  const whole = { left: 0, top: 0, right: photo.width / TILE, bottom: photo.height / TILE };
  const light = cut(spread({ width, height, pixels: brightest }), (point) => point, whole, photo.width, photo.height);
  return {
    ...photo,
    pixels: photo.pixels.map((shade, at) => Math.min(255, (250 * shade) / (light.pixels[at] ?? 255))),
  };
}

/** Lends each tile its brightest neighbour's shade, so that a tile inside a thick stroke or a dark header has paper. */
function spread(tiles: GrayImage): GrayImage {
  const { width, pixels } = tiles;
  return {
    ...tiles,
    pixels: pixels.map((own, at) => {
      const sides = [at % width > 0 ? -1 : 0, 0, at % width < width - 1 ? 1 : 0];
      return Math.max(...[-width, 0, width].flatMap((row) => sides.map((side) => pixels[at + row + side] ?? own)));
    }),
  };
}
