import { type Box, heightOf } from '../geometry';

export interface Letter {
  readonly text: string;
  /** What else it may be, each with its odds against `text`, from 0 to 1. */
  readonly others?: Readonly<Record<string, number>>;
  /** Where its middle is. */
  readonly x: number;
  /** How likely it is to be right. */
  readonly chance: number;
}

/** What was read in one box of the flattened page. Each letter is one UTF-16 unit, so offsets in its text carry over. */
export interface Word {
  readonly box: Box;
  readonly letters: readonly Letter[];
}

/** A letter that is there but could not be read. */
export const UNREAD = 'ヾ';

export const textOf = (letters: readonly Letter[]): string => letters.map((letter) => letter.text).join('');

/** That of the weakest letter, and 0 for no letters. */
export function chanceOf(letters: readonly Letter[]): number {
  const chances = letters.filter((letter) => letter.text !== ' ').map((letter) => letter.chance);
  return chances.length > 0 ? Math.min(...chances) : 0;
}

export function partOf(word: Word, from: number, to: number): Word {
  const letters = word.letters.slice(from, to);
  const reach = (at: number): number => (/[!-~]/.test(word.letters[at]?.text ?? '') ? 0.35 : 0.5) * heightOf(word.box);
  const box: Box = {
    ...word.box,
    left: from === 0 ? word.box.left : (letters[0]?.x ?? 0) - reach(from),
    right: to >= word.letters.length ? word.box.right : (letters.at(-1)?.x ?? 0) + reach(to - 1),
  };
  return { box, letters };
}
