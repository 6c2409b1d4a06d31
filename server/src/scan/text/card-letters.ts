import { KNOWN_LABELS } from '@grade/domain/catalog/match-label';
import { HEADER_WORDS } from './header-words';

const OTHER_WORDS = '第問回令和年月日実施模擬試験考査期末中間個人成績表票総合計受験氏名欠未';

const WORDS = [...KNOWN_LABELS, ...HEADER_WORDS.map(([word]) => word), OTHER_WORDS];
const KANJI = new Set(WORDS.join('').match(/\p{Script=Han}/gu));

export const isKanji = (letter: string): boolean => /\p{Script=Han}/u.test(letter);

/** Of the thousands of kanji that the readers can answer with, report cards use some two hundred. */
export const isCardKanji = (letter: string): boolean => KANJI.has(letter);
