import { centreY } from '../geometry';
import { readLines } from '../read-lines';
import type { WordReader } from '../read-words';
import { sum } from '../statistics';
import { foldLetter } from '../text/fold-letter';
import { subjectSpeller } from '../text/subject-speller';
import type { Word } from '../text/word';

const HEIGHT = 30;
const PITCH = 42;
const PADDING = 22;

const advanceOf = (letter: string): number => (/[ -~]/.test(letter) ? 13 : 24);
const widthOf = (text: string): number => sum([...text].map(advanceOf));

export function wordAt(text: string, left = 0, top = 0, chance = 0.99): Word {
  const letters = [...text].map((letter, at, all) => ({
    text: foldLetter(letter),
    x: left + widthOf(all.slice(0, at).join('')) + advanceOf(letter) / 2,
    chance,
  }));
  return { box: { left: left - 4, right: left + widthOf(text) + 4, top, bottom: top + HEIGHT }, letters };
}

/**
 * The words that a faultless reader would find on a page. `|` parts centred cells, `<` joins a cell to the one at its
 * left, `~` breaks a cell's line, and an empty line starts another table.
 */
export function typeset(page: string): Word[] {
  let top = 0;
  return page
    .trim()
    .split(/\n\s*\n/)
    .flatMap((block) => {
      const rows = block.split('\n').map((line) => line.split('|').map((cell) => cell.trim()));
      const ruled = rows.filter((row) => row.length > 1);
      const widths = (ruled[0] ?? []).map((_, at) => {
        const texts = ruled.flatMap((row) => (row[at + 1] === '<' ? [] : (row[at]?.split('~') ?? [])));
        return 2 * PADDING + Math.max(0, ...texts.map(widthOf));
      });
      top += PITCH / 2;
      return rows.flatMap((row) => {
        const depth = Math.max(...row.map((cell) => cell.split('~').length));
        const words = row.flatMap((cell, at) => {
          const span = [...row.slice(at + 1), ''].findIndex((next) => next !== '<') + 1;
          const middle = sum(widths.slice(0, at)) + sum(widths.slice(at, at + span)) / 2;
          return (cell === '' || cell === '<' ? [] : cell.split('~')).map((text, line, lines) =>
            wordAt(
              text,
              row.length > 1 ? middle - widthOf(text) / 2 : 0,
              top + HEIGHT * (line + (depth - lines.length) / 2),
            ),
          );
        });
        top += PITCH + HEIGHT * (depth - 1);
        return words;
      });
    });
}

/** Looking again at a place finds the same letters. */
const readerOf =
  (words: readonly Word[]): WordReader =>
  async (crops) =>
    crops.map(({ box, only }) => ({
      box,
      letters: words
        .filter((word) => centreY(word.box) > box.top && centreY(word.box) < box.bottom)
        .flatMap(({ letters }) => letters)
        .filter(({ x, text }) => x > box.left && x < box.right && (only?.includes(text) ?? true)),
    }));

export const linesOf = (words: readonly Word[], subjects: readonly string[]): ReturnType<typeof readLines> =>
  readLines(words, readerOf(words), subjectSpeller(subjects), subjects);

/** Each subject's line as "subject raw full deviation grade", with a dash for no value and ? for a doubt. */
export async function summaryOf(page: string, subjects: readonly string[]): Promise<string[]> {
  return (await linesOf(typeset(page), subjects)).map(
    ({ label, subject, raw, full, deviation, grade, uncertain }) =>
      [subject ?? `(${label})`, ...[raw, full, deviation, grade].map((value) => value ?? '-')].join(' ') +
      (uncertain ? ' ?' : ''),
  );
}
