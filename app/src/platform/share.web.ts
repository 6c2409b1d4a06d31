import type { View } from 'react-native';
import { download } from './download.web';
import type { ShareOutcome } from './share';

const IMAGE_WIDTH = 1080;

/** The browser draws the SVG afresh at the image's size, so it is as sharp from a laptop as from a phone. */
async function pngOf(svg: SVGSVGElement): Promise<Blob> {
  const { width, height } = svg.viewBox.baseVal;
  const canvas = document.createElement('canvas');
  canvas.width = IMAGE_WIDTH;
  canvas.height = Math.round((height * IMAGE_WIDTH) / width);

  const copy = svg.cloneNode(true) as SVGSVGElement;
  copy.setAttribute('width', String(canvas.width));
  copy.setAttribute('height', String(canvas.height));
  // Outside the page, only this picks the Japanese forms of kanji.
  copy.setAttribute('lang', 'ja');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
  await image.decode();

  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!png) throw new Error('The browser could not encode the image');
  return png;
}

export async function shareDrawing(view: View, fileName: string): Promise<ShareOutcome> {
  const svg = (view as unknown as HTMLElement).querySelector('svg');
  if (!svg) throw new Error('There is no drawing to share');
  const files = [new File([await pngOf(svg)], `${fileName}.png`, { type: 'image/png' })] as const;

  if (navigator.canShare?.({ files: [...files] })) {
    try {
      await navigator.share({ files: [...files] });
      return 'handedOver';
    } catch (error) {
      // Closing the sheet is the student's own choice. After any other refusal they still get the image.
      if ((error as Error).name === 'AbortError') return 'handedOver';
    }
  }
  download(files[0]);
  return 'downloaded';
}
