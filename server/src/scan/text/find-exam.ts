import { RESULT_NAME_MAX } from '@grade/domain/records/result';
import * as z from 'zod/mini';
import { heightOf } from '../geometry';
import { cheapest } from '../statistics';
import { align } from './align';
import { joinPhrases } from './join-phrases';
import { textOf, type Word } from './word';

export interface Exam {
  readonly examName: string | null;
  readonly examDate: string | null;
}

const EXAM_WORD = /模試|模擬|テスト|考査|試験|オープン|実戦|\b(?:mock|exam|examination|test)\b/i;
const NOT_A_TITLE = /換算|判定|[。、]|前回|得点|受験番号/;
const KIND_OF_SHEET = /\s*(?:個 ?人 ?|今回)?の?(?:成 ?績|結 ?果|自己採点).{0,5}$|\s*(?:score )?(?:report|results?)$/i;
const DATE = /(?:(20\d\d)|(?:.和|R)(\d\d?))[年/.-](\d\d?)[月/.-](\d\d?)/g;
const OTHER_DATE = /(?:生年月日|発行日?|返却日?|作成日?|印刷日?|born|birth|issued|printed)\W*$/i;
const REIWA_ZERO = 2018;

/** The exam's name is the largest line that speaks of one. Its date is the first that is not said to be another. */
export function findExam(words: readonly Word[]): Exam {
  const lines = joinPhrases(words)
    .sort((a, b) => a.box.top - b.box.top)
    .map(({ box, letters }) => ({ box, text: tidy(textOf(letters)) }));
  const titles = lines.filter(({ text }) => EXAM_WORD.test(text) && !NOT_A_TITLE.test(text));
  const title = cheapest(titles, ({ box }) => -heightOf(box) + box.top / 100);
  const name = title?.text.replace(KIND_OF_SHEET, '').slice(0, RESULT_NAME_MAX) ?? '';
  return { examName: name.length > 2 ? name : null, examDate: lines.flatMap(({ text }) => datesIn(text))[0] ?? null };
}

const KATAKANA_WORDS = ['テスト', 'マーク', 'レベル', 'オープン'];
const slips = (seen: string, word: string): number =>
  align([...seen], [...word], { pair: (a, b) => Number(a !== b), onlyFirst: () => 1, onlySecond: () => 1 }).cost;

/** Katakana are read worst, and the names of exams use only a few such words. The kanji 一 looks like their long mark. */
const tidy = (text: string): string =>
  text
    .replace(/[ァ-ヺー一]*[ァ-ヺ][ァ-ヺー一]*/g, (run) => {
      const seen = run.replaceAll('一', 'ー');
      return KATAKANA_WORDS.find((word) => slips(seen, word) <= 1) ?? run;
    })
    .replace(/[一ー]{2}(?=模試)/, 'マーク')
    .replace(/ +/g, ' ')
    .trim();

function datesIn(line: string): string[] {
  const text = line.replaceAll(' ', '');
  return [...text.matchAll(DATE)].flatMap(({ 0: whole, 1: year, 2: reiwa, 3: month = '', 4: day = '', index }) => {
    const date = `${year ?? REIWA_ZERO + Number(reiwa)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    const other = OTHER_DATE.test(text.slice(0, index)) || /^日?(?:生|発行)/.test(text.slice(index + whole.length));
    return !other && z.iso.date().safeParse(date).success ? [date] : [];
  });
}
