import pLimit from 'p-limit';
import { type Box, heightOf, type Mapping, widthOf } from '../geometry';
import { cut, type GrayImage, inkOnWhite } from '../image/gray-image';
import { groupBy } from '../statistics';
import type { Word } from '../text/word';
import type { PaddleModels } from './paddle-models';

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
  /** Reads a smaller picture of it in under half the time, which is enough for clear print. */
  readonly quick?: boolean;
  /** Only these letters can be answered. */
  readonly only?: string;
}

/** Gives each crop's word as soon as it is read. */
export type TextReader = (crops: readonly Crop[]) => Promise<Word>[];

/** Crops of one width are read together. None is padded, so a reading never depends on the rest of its batch. */
export function textReader(models: PaddleModels, image: GrayImage): TextReader {
  const inTurn = pLimit(1);
  async function readBatch(batch: readonly Crop[]): Promise<Word[]> {
    const outputs = await models.recognize(
      batch.map((crop) => inkOnWhite(cut(image, crop.toImage, crop.box, widthToRead(crop), heightToRead(crop)))),
    );
    return batch.map(({ box, only }, at) => ({
      box,
      letters: models.decode(outputs[at] ?? new Float32Array(), box, only),
    }));
  }

  return (crops) => {
    const words = new Map<Crop, Promise<Word>>();
    // Names are wider than figures, and the second reader can start on them meanwhile.
    const widestFirst = crops.toSorted((a, b) => widthToRead(b) - widthToRead(a));
    for (const alike of groupBy(widestFirst, (crop) => `${widthToRead(crop)} ${heightToRead(crop)}`))
      for (let first = alike[0]; first; first = alike[0]) {
        const batch = alike.splice(0, Math.ceil(BATCH_WIDTH / widthToRead(first)));
        const read = inTurn(readBatch, batch);
        for (const [at, crop] of batch.entries())
          words.set(
            crop,
            read.then((all) => all[at] ?? { box: crop.box, letters: [] }),
          );
      }
    return crops.flatMap((crop) => words.get(crop) ?? []);
  };
}

const heightToRead = ({ quick }: Crop): number => (quick ? 32 : 48);

/** The natural width, moved by up to an eighth so that there are only four widths to each doubling. */
function widthToRead(crop: Crop): number {
  const { box, stretch = 1 } = crop;
  const natural = Math.min(WIDEST, Math.max(2 * STEP, (stretch * heightToRead(crop) * widthOf(box)) / heightOf(box)));
  const unit = Math.max(STEP, 2 ** Math.floor(Math.log2(natural)) / 4);
  return Math.round(natural / unit) * unit;
}
