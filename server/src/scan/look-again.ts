import { type Box, grow, heightOf } from './geometry';
import type { ReadOptions } from './ocr/read-text';
import { type Entry, FIELDS, type Source } from './tables/gather-entries';
import { chanceOf, textOf, type Word } from './text/word';
import { gradeScaleOf, isNotSat, type ReadingsOf } from './values/read-values';
import type { Reading } from './values/vote';

/** Margins, in heights of the line, and widths that differ enough to make different mistakes. */
const LOOKS = [
  { x: 0.12, y: 0.08, stretch: 1.35 },
  { x: 0, y: -0.06, stretch: 1 },
  { x: 0.05, y: 0, stretch: 1.7 },
];
const DIGITS = /^[\d./]$/;
const LETTERS = /^[SA-G1-3sc+-]$/;

/** Reads each wanted cell again, knowing what it may hold, until two clear looks agree. */
export async function lookAgain(
  entries: readonly Entry[],
  read: (box: Box, options: ReadOptions) => Promise<Word>,
): Promise<ReadingsOf> {
  const lettered = gradeScaleOf(entries) !== 'number';
  const byBox = new Map<Box, Reading[]>();
  for (const source of entries.flatMap(({ sources }) => FIELDS.flatMap((field) => sources[field] ?? []))) {
    if (byBox.has(source.box) || isNotSat(source)) continue;
    const readings: Reading[] = source.figure ? [source.figure] : [];
    byBox.set(source.box, readings);
    for (const { x, y, stretch } of LOOKS) {
      const height = heightOf(source.box);
      const { letters } = await read(grow(source.box, x * height, y * height), {
        stretch,
        only: lettersOf(source, lettered),
      });
      readings.push({ text: textOf(letters), chance: chanceOf(letters) });
      if (settled(readings)) break;
    }
  }
  return (source) => byBox.get(source.box) ?? [];
}

function lettersOf({ roles, figure }: Source, lettered: boolean): RegExp | undefined {
  if (/[点中]/.test(figure?.text ?? '') || !figure) return undefined;
  return roles[0] === 'grade' && lettered ? LETTERS : DIGITS;
}

function settled(readings: readonly Reading[]): boolean {
  const texts = new Set(readings.map(({ text }) => text.replaceAll(' ', '').toUpperCase()));
  return readings.length > 1 && texts.size === 1 && readings.every(({ text, chance }) => chance > 0.85 || text === '');
}
