import sharp from 'sharp';
import { INVALID_PHOTO, MOST_PIXELS } from '../check-photo';
import { ScanError } from '../scan-recognizer';
import type { GrayImage } from './gray-image';

const LONGEST_SIDE = 2000;
const SHORTEST_SIDE = 32;

// The cache would keep photos in memory, and other loaders (SVG above all) do more than decode.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

export async function decodePhoto(file: Uint8Array): Promise<GrayImage> {
  const { data, info } = await Promise.resolve()
    .then(() =>
      sharp(file, { limitInputPixels: MOST_PIXELS, autoOrient: true })
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true }),
    )
    .catch(() => {
      throw new ScanError('invalid_image', INVALID_PHOTO);
    });
  if (Math.min(info.width, info.height) < SHORTEST_SIDE)
    throw new ScanError('invalid_image', 'The image is too small to hold text.');
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}
