import type { Photo } from './photos';

/** On a canvas, because expo-image-manipulator's web version resamples in JavaScript and turns transparency black. */
export async function shrinkPhoto(uri: string, longSide: number, quality: number): Promise<Photo> {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
    const scale = Math.min(1, longSide / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(image, 0, 0, width, height);
    return { base64: canvas.toDataURL('image/jpeg', quality).split(',')[1] as string, width, height };
  } finally {
    URL.revokeObjectURL(uri);
  }
}
