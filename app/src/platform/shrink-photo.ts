import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Photo } from './photos';

/** `uri` is the picker's copy in the app's cache. It and the shrunk copy are deleted: the photo lives in memory only. */
export async function shrinkPhoto(uri: string, longSide: number, quality: number): Promise<Photo> {
  try {
    const context = ImageManipulator.manipulate(uri);
    // Measured after loading, when the camera's rotation has been applied.
    const whole = await context.renderAsync();
    if (Math.max(whole.width, whole.height) > longSide) {
      context.resize(whole.width >= whole.height ? { width: longSide } : { height: longSide });
    }
    const saved = await (await context.renderAsync()).saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    new File(saved.uri).delete();
    return { base64: saved.base64 as string, width: saved.width, height: saved.height };
  } finally {
    new File(uri).delete();
  }
}
