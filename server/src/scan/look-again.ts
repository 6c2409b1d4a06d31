import { type Box, grow, heightOf } from './geometry';
import type { WordReader } from './read-words';
import { type Entry, FIELDS, type Source } from './tables/gather-entries';
import { chanceOf, textOf } from './text/word';
import { gradeScaleOf, isNotSat, type ReadingsOf } from './values/read-values';
import type { Reading } from './values/vote';

/** Margins, in heights of the line, and widths that differ enough to make different mistakes. */
const LOOKS = [
  { x: 0.08, y: 0.06, stretch: 1.05 },
  { x: 0, y: -0.06, stretch: 1, soft: true },
  { x: 0.05, y: 0, stretch: 1.7, soft: true },
];
const DIGITS = '0123456789./';
const LETTERS = 'SABCDEFG123Ilsc+-';

/** Reads each wanted cell again, knowing what it may hold, until two clear looks agree. */
export async function lookAgain(entries: readonly Entry[], read: WordReader): Promise<ReadingsOf> {
  const lettered = gradeScaleOf(entries) !== 'number';
  const cells = new Map<Box, { source: Source; readings: Reading[] }>();
  for (const source of entries.flatMap(({ sources }) => FIELDS.flatMap((field) => sources[field] ?? [])))
    if (!isNotSat(source)) cells.set(source.box, { source, readings: source.figure ? [source.figure] : [] });

  for (const { x, y, stretch, soft } of LOOKS) {
    const open = [...cells.values()].filter(({ readings }) => !settled(readings));
    const words = await read(
      open.map(({ source }) => ({
        box: grow(source.box, x * heightOf(source.box), y * heightOf(source.box)),
        stretch,
        only: lettersOf(source, lettered),
      })),
      soft,
    );
    for (const [at, { letters }] of words.entries())
      open[at]?.readings.push({ text: textOf(letters), chance: chanceOf(letters) });
  }
  return (source) => cells.get(source.box)?.readings ?? [];
}

function lettersOf({ roles, figure }: Source, lettered: boolean): string {
  // An empty cell may hold a dash, which must not be forced into a digit.
  if (!figure) return `${DIGITS}${LETTERS}一欠`;
  if (/[点中]/.test(figure.text)) return `${DIGITS}点中満`;
  return roles[0] === 'grade' && lettered ? LETTERS : DIGITS;
}

function settled(readings: readonly Reading[]): boolean {
  const texts = new Set(readings.map(({ text }) => text.replaceAll(' ', '').toUpperCase()));
  return readings.length > 1 && texts.size === 1 && readings.every(({ text, chance }) => chance > 0.85 || text === '');
}
