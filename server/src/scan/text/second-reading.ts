import { heightOf, widthOf } from '../geometry';
import { sum } from '../statistics';
import { findHeaderWords } from './read-header';
import type { SubjectSpeller } from './subject-speller';
import { chanceOf, textOf, type Word } from './word';

const NUMBER = /\d[\d./]*\d/g;
const FIGURES = /^[\d./ ()%+-]*$|^[SA-F][1-3]?$/;
/** Names of people, schools and universities, and the usual captions, whose every letter no later step needs. */
const UNWANTED = /^氏名|高等学校|大学.*学部$|番号$|^実施日$|^(?:第\d|[設大])[問間]$|^成績(?:概況|推移)$|^志望校別/;

export const isFigures = (word: Word): boolean => FIGURES.test(textOf(word.letters));

/** Cuts a word into its numbers and the stretches between them, so that Tesseract never has a say in a number. */
export function stretchesOf({ box, letters }: Word): Word[] {
  const reach = 0.3 * heightOf(box);
  const stretches: Word[] = [];
  let [done, left] = [0, box.left];
  const add = (to: number, right: number): void => {
    stretches.push({ box: { ...box, left, right }, letters: letters.slice(done, to) });
    [done, left] = [to, right];
  };
  for (const { 0: number, index } of textOf(letters).matchAll(NUMBER)) {
    const end = index + number.length;
    if (chanceOf(letters.slice(index, end)) < 0.6) continue;
    add(index, (letters[index]?.x ?? 0) - reach);
    add(end, (letters[end - 1]?.x ?? 0) + reach);
  }
  add(letters.length, box.right);
  return stretches;
}

/** In heights of the line. PP-OCRv4 passes over what it cannot read, which shows only as a gap. */
function widestGap({ letters, box }: Word): number {
  const height = heightOf(box);
  const places = [box.left - 0.3 * height, ...letters.map(({ x }) => x), box.right + 0.3 * height];
  return Math.max(...places.map((x, at) => x - (places[at - 1] ?? x))) / height;
}

/** A long word is mostly weak for its kana, which a closer look does not mend, so only its digits count. */
export function needsCloserLook(word: Word): boolean {
  const short = widthOf(word.box) < 4.5 * heightOf(word.box);
  const weak = word.letters.some(({ text, chance }) => chance < 0.8 && (short ? /\S/ : /\d/).test(text));
  return weak || (short && (word.letters.length === 0 || widestGap(word) > 1.6));
}

/** Whether Tesseract can add anything: it knows more Japanese than PP-OCRv4, and reads figures worse. */
export function needsSecondReader(word: Word, spell: SubjectSpeller): boolean {
  const { letters, box } = word;
  const height = heightOf(box);
  if (widthOf(box) < 1.2 * height || UNWANTED.test(textOf(letters))) return false;
  const gap = widestGap(word);
  if (isFigures(word))
    return gap > 2.2 || (letters.length < 6 && chanceOf(letters) < 0.6 && widthOf(box) > 1.8 * height);
  if (/^[ -~]{5,}$/.test(textOf(letters))) return chanceOf(letters) < 0.7;
  if (gap > 2.3) return true;
  const subject = spell(letters);
  if (subject?.sure && subject.own && subject.cost <= 0.5 && subject.name.length > 3) return false;
  const headers = sum(findHeaderWords(letters).map(({ from, to }) => to - from));
  const known = (subject?.sure && subject.cost < 0.1) || headers >= textOf(letters).replace(/[/・() ]/g, '').length;
  return known && letters.length > 1 ? gap > 1.6 : gap > 1.25 || chanceOf(letters) < 0.9;
}
