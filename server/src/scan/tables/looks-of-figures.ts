import type { Role } from '../text/header-words';
import type { Figure } from '../text/token';
import { isFullMarks } from '../values/parse-figure';

export const PAIR = /^(\d+(?:\.\d)?|[-欠])点? ?\/ ?(\d+(?:\.\d)?)$|中/;
export const LETTER_GRADE = /^[SA-Gsc]/;

export const startsWithLarger = (text: string): boolean => Number(PAIR.exec(text)?.[1]) > Number(PAIR.exec(text)?.[2]);
export const endsInFullMarks = (text: string): boolean => isFullMarks(Number(PAIR.exec(text)?.[2]));

type Places = readonly { readonly figure?: Figure }[];

export function most(places: Places, test: RegExp | ((text: string) => boolean)): boolean {
  const texts = places.flatMap(({ figure }) => (figure && /\w/.test(figure.text) ? [figure.text] : []));
  return texts.filter((text) => (test instanceof RegExp ? test.test(text) : test(text))).length > texts.length / 2;
}

const UNLIKE: Readonly<Record<Role, RegExp>> = {
  raw: LETTER_GRADE,
  full: /^[SA-Gsc]|^\d+\.\d$|^\d*[1-46-9]$/,
  deviation: /^[SA-Gsc]|^\d+ ?\/|^\d$|^(?:[12]00)$/,
  grade: /\d\d[.,]?\d|\d\d ?\/ ?\d\d|^[2-9]\d$/,
  percent: /^[SA-Gsc]|\//,
  other: /^$/,
};

/** Whether the figures of a column show that they are not what a header says. */
export const belie = (places: Places, role: Role): boolean =>
  most(places, UNLIKE[role]) || (role === 'raw' && areFullMarks(places));

/** Nobody has full marks in each of so many papers. */
export function areFullMarks(places: Places): boolean {
  const texts = places.flatMap(({ figure }) => (figure && /^\d+$/.test(figure.text) ? [figure.text] : []));
  return texts.length > 4 && texts.every((text) => /^(?:50|\d+00)$/.test(text));
}
