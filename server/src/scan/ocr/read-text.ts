import { type Box, heightOf, type Mapping, widthOf } from '../geometry';
import { cut, type GrayImage, inkOnWhite } from '../image/gray-image';
import { groupBy } from '../statistics';
import type { Word } from '../text/word';
import type { PaddleModels } from './paddle-models';

const LINE_HEIGHT = 48;
const STEP = 8;
const WIDEST = 1600;
/** Two threads share a batch well, and a single crop hardly at all. Past this width there is no more to gain. */
const BATCH_WIDTH = 1000;

/** One line of text to read. */
export interface Crop {
  /** Where it stands in a view of the image. */
  readonly box: Box;
  readonly toImage: Mapping;
  /** Widens the crop. Another width makes other mistakes, and parts narrow letters. */
  readonly stretch?: number;
  /** Only these letters can be answered. */
  readonly only?: string;
}

export type TextReader = (crops: readonly Crop[]) => Promise<Word[]>;

/** Crops of one width are read together. None is padded, so a reading never depends on the rest of its batch. */
export function textReader(models: PaddleModels, image: GrayImage): TextReader {
  return async (crops) => {
    const words = new Map<Crop, Word>();
    for (const alike of groupBy(crops, widthToRead))
      for (let first = alike[0]; first; first = alike[0]) {
        const width = widthToRead(first);
        const batch = alike.splice(0, Math.ceil(BATCH_WIDTH / width));
        const outputs = await models.recognize(
          batch.map(({ box, toImage }) => inkOnWhite(cut(image, toImage, box, width, LINE_HEIGHT))),
        );
        batch.forEach((crop, at) => {
          const letters = models.decode(outputs[at] ?? new Float32Array(), crop.box, crop.only);
          words.set(crop, { box: crop.box, letters });
        });
      }
    return crops.flatMap((crop) => words.get(crop) ?? []);
  };
}

/** The natural width, moved by up to an eighth so that there are only four widths to each doubling. */
function widthToRead({ box, stretch = 1 }: Crop): number {
  const natural = Math.min(WIDEST, Math.max(2 * STEP, (stretch * LINE_HEIGHT * widthOf(box)) / heightOf(box)));
  const unit = Math.max(STEP, 2 ** Math.floor(Math.log2(natural)) / 4);
  return Math.round(natural / unit) * unit;
}
