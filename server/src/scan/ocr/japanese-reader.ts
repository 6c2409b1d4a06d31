import { createWorker, OEM, PSM } from 'tesseract.js';
import { type Box, heightOf, type Mapping, widthOf } from '../geometry';
import { bleach, cut, type GrayImage, inkOnWhite } from '../image/gray-image';
import { japaneseDataFolder } from './paddle-models';

/** Reads one line with Tesseract, which is poor at numbers but knows the kana that PP-OCRv4 lacks. */
export type JapaneseReader = (image: GrayImage, toImage: Mapping, box: Box) => Promise<string>;

const LINE_HEIGHT = 48;
const WIDEST = 1600;
const BORDER = 6;

export async function openJapaneseReader(): Promise<JapaneseReader> {
  // Without these two settings it would download the language and keep a copy in the working folder.
  const worker = await createWorker('jpn', OEM.LSTM_ONLY, { langPath: japaneseDataFolder(), cacheMethod: 'none' });
  // Left to find the line in a crop, it gives up on about one in six.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, user_defined_dpi: '300', tessedit_do_invert: '0' });
  return async (image, toImage, box) => {
    const width = Math.min(WIDEST, Math.ceil((LINE_HEIGHT * widthOf(box)) / heightOf(box)));
    const { data } = await worker.recognize(
      framedPgm(bleach(inkOnWhite(cut(image, toImage, box, width, LINE_HEIGHT)))),
    );
    return data.text.trim().replace(/(?<![\w.]) +| +(?![\w.])/g, '');
  };
}

function framedPgm({ width, height, pixels }: GrayImage): Buffer {
  const framedWidth = width + 2 * BORDER;
  const framed = Buffer.alloc(framedWidth * (height + 2 * BORDER), 255);
  for (let y = 0; y < height; y++)
    framed.set(pixels.subarray(y * width, (y + 1) * width), (y + BORDER) * framedWidth + BORDER);
  return Buffer.concat([Buffer.from(`P5\n${framedWidth} ${height + 2 * BORDER}\n255\n`), framed]);
}
