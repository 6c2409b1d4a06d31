import { imageDimensionsFromData } from 'image-dimensions';

export const MOST_PIXELS = 50_000_000;
export const INVALID_PHOTO = 'The image must be a whole JPEG or PNG of at most 50 megapixels.';

const END_MARKS: Partial<Record<string, Buffer>> = { jpeg: Buffer.from([0xff, 0xd9]), png: Buffer.from('IEND') };

/**
 * Lets a file be refused before it takes a scan or waits in the queue. Nothing is decoded in the server's own process,
 * so damage in the middle of a file is left for the recogniser to find.
 */
export function mayBePhoto(file: Buffer): boolean {
  const header = imageDimensionsFromData(file);
  const endMark = header && END_MARKS[header.type];
  return endMark ? header.width * header.height <= MOST_PIXELS && file.includes(endMark) : false;
}
