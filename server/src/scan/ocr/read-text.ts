import { type Box, heightOf, type Mapping, widthOf } from '../geometry';
import { cut, type GrayImage, inkOnWhite } from '../image/gray-image';
import { foldLetter } from '../text/fold-letter';
import type { Letter, Word } from '../text/word';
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

  const read: Letter[] = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const row = chances.subarray(step * letters.length, (step + 1) * letters.length);
    const best = likeliest(row, allowed);
    const chance = row[best] ?? 0;
    const repeated = best === previous ? read.at(-1) : undefined;
    if (best !== 0 && chance > (repeated?.chance ?? 0)) {
      if (repeated) read.pop();
      const x = box.left + ((step + 0.5) * widthOf(box)) / steps;
      read.push({ text: foldLetter(letters[best] ?? ''), x, chance, others: runnersUp(row, best, letters) });
    }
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

const LEAST_ODDS = 0.005;

function runnersUp(row: Float32Array, best: number, letters: readonly string[]): Letter['others'] {
  const top = row[best] ?? 1;
  if (top > 1 - LEAST_ODDS) return undefined;
  const others: Record<string, number> = {};
  for (let index = 1; index < row.length; index++) {
    const odds = (row[index] ?? 0) / top;
    if (odds < LEAST_ODDS || index === best) continue;
    const letter = foldLetter(letters[index] ?? '');
    others[letter] = Math.min(1, odds + (others[letter] ?? 0));
  }
  return others;
}
