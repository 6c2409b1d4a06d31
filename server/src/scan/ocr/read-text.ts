import { type Box, heightOf, type Mapping, widthOf } from '../geometry';
import { cut, type GrayImage, inkOnWhite } from '../image/gray-image';
import { foldLetter } from '../text/fold-letter';
import type { Word } from '../text/word';
import type { PaddleModels } from './paddle-models';

const LINE_HEIGHT = 48;
const STEP = 8;
const WIDEST = 1600;

export interface ReadOptions {
  /** Widens the crop. Another width makes other mistakes, and parts narrow letters. */
  readonly stretch?: number;
  /** Only these letters can be answered. */
  readonly only?: RegExp;
}

/** Reads the one line of text in `box` of a view. */
export async function readText(
  models: PaddleModels,
  image: GrayImage,
  toImage: Mapping,
  box: Box,
  { stretch = 1, only }: ReadOptions = {},
): Promise<Word> {
  const natural = (stretch * LINE_HEIGHT * widthOf(box)) / heightOf(box);
  const width = Math.min(WIDEST, Math.max(2, Math.round(natural / STEP)) * STEP);
  const chances = await models.recognize(inkOnWhite(cut(image, toImage, box, width, LINE_HEIGHT)));
  const { letters } = models;
  const allowed = only && letters.flatMap((letter, index) => (index === 0 || only.test(letter) ? [index] : []));
  const steps = chances.length / letters.length;

  const read: { text: string; x: number; chance: number }[] = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const row = chances.subarray(step * letters.length, (step + 1) * letters.length);
    const best = likeliest(row, allowed);
    const chance = row[best] ?? 0;
    const last = read.at(-1);
    if (best !== 0 && best === previous && last) last.chance = Math.max(last.chance, chance);
    else if (best !== 0)
      read.push({ text: foldLetter(letters[best] ?? ''), x: box.left + ((step + 0.5) * widthOf(box)) / steps, chance });
    previous = best;
  }
  return { box, letters: read };
}

function likeliest(row: Float32Array, allowed: readonly number[] | undefined): number {
  let best = 0;
  if (allowed) for (const index of allowed) best = (row[index] ?? 0) > (row[best] ?? 0) ? index : best;
  else if ((row[0] ?? 0) < 0.5)
    for (let index = 1; index < row.length; index++) if ((row[index] ?? 0) > (row[best] ?? 0)) best = index;
  return best;
}
