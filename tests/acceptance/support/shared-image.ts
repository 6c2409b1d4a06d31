import type { Page } from '@playwright/test';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { japaneseDataFolder } from '../../../server/src/scan/ocr/paddle-models';

export interface SharedFile {
  readonly name: string;
  readonly type: string;
  readonly bytes: Buffer;
}

/** Desktop Chromium has no share sheet, so this stands in for it. Call it before the page loads. */
export async function standInShareSheet(page: Page): Promise<SharedFile[]> {
  const received: SharedFile[] = [];
  await page.exposeFunction('receiveShare', (name: string, type: string, url: string) => {
    received.push({ name, type, bytes: Buffer.from(url.split(',')[1]!, 'base64') });
  });
  await page.addInitScript(`
    navigator.canShare = ({ files }) => files.length > 0;
    navigator.share = async ({ files: [file] }) => {
      const reader = new FileReader();
      reader.onload = () => receiveShare(file.name, file.type, reader.result);
      reader.readAsDataURL(file);
    };`);
  return received;
}

/** The text that is in the pixels, with spaces taken out. */
export async function textInImage(image: Buffer): Promise<string> {
  const worker = await createWorker('jpn', OEM.LSTM_ONLY, { langPath: japaneseDataFolder(), cacheMethod: 'none' });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
    return (await worker.recognize(image)).data.text.normalize('NFKC').replace(/\s/g, '');
  } finally {
    await worker.terminate();
  }
}
