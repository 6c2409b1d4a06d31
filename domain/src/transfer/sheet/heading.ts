import { KNOWN_LABELS } from '../../catalog/match-label';
import { labelKey } from '../../catalog/match-label-key';
import { FULL_MARKS_MAX } from '../../records/subject';
import { nameKey } from '../../records/typed-text';
import { DASHES } from './cell';

const FIELD_WORDS = {
  name: '(試験|テスト|模試|考査|模擬試験|定期テスト)(名|名称|の名前)?|名称|(exam|test|mock)s?(name|title)?',
  round: '回|回数|round',
  date: '日付け?|日にち|日程|日時|年?月日|年月|時期|(実施|受験|試験|テスト|受けた)(年?月)?(日|月)|(exam|test)?date(taken)?',
  paperYear: '年度',
  year: '年|year',
  month: '月|month',
  day: '日|day',
  examType: '(試験|テスト|模試)?の?(種類|種別|区分|形式|タイプ)|(exam|test)?(type|kind)',
  provider: '主催者?|予備校|業者|実施団体|provider|organi[sz]er',
  progress: '(採点)?(状況|状態)|progress|status',
  overallGrade: '(総合|志望校|合格|合否)判定|overallgrade',
  overallDeviation: '総合偏差値|overalldeviation',
  subject: '(教科|科目|教科科目)名?|subjects?(name)?|paper',
  repeat: '同名の区別|repeat',
} as const;

/** `other` is a figure that the app does not keep, such as a rank, the class average or a weighted score. */
const MEASURE_WORDS = {
  other:
    '(?:校内|学内|学年)偏差値|(?:全国|校内|学年|クラス)?(?:平均点?|順位)|[得正][点答]率|割合|%|目標点?|最[高低]点?|前回[比差]|(?:換算|傾斜(?:配点)?)後?の?(?:得?点数?)?|weighted(?: ?score)?|average|avg|mean|rank|percent(?:age)?|target',
  full: '満点|配点|full ?marks?|out ?of|max(?:imum)?(?: ?score)?',
  deviation: '(?:全国)?偏差値?|deviation(?: ?value)?|hensachi',
  grade: '判定|評価|評定|ランク|grade',
  comment: 'コメント|メモ|備考|感想|反省|振り返り|comments?|notes?|memo|remarks?',
  first: '第[1一]解答(?:科目)?|answered ?first',
  raw: '得点|点数|素点|点|スコア|(?:raw ?)?scores?|marks?|points?|pts|raw',
} as const;

/** A column that describes the exam. */
export type Field = keyof typeof FIELD_WORDS;
/** What a value says about one subject. */
export type Measure = keyof typeof MEASURE_WORDS;

/** What one heading cell says. 国語(200) is a label with full marks; 英語 偏差値 is a label with a measure. */
export interface Heading {
  readonly field?: Field;
  readonly measure?: Measure;
  readonly label?: string;
  readonly full?: number;
}

/** Width, case, spaces and punctuation do not count in a heading. */
export const wordKey = (text: string): string => nameKey(text).replace(/[^\p{L}\p{N}%]/gu, '');

/** Finds the first entry whose pattern is the whole of a text. */
export function wordFinder<K extends string>(words: Readonly<Record<K, string>>): (text: string) => K | undefined {
  const patterns = (Object.keys(words) as K[]).map((key) => [key, new RegExp(`^(?:${words[key]})$`)] as const);
  return (text) => {
    const word = wordKey(text);
    return patterns.find(([, pattern]) => pattern.test(word))?.[0];
  };
}

const fieldOf = wordFinder(FIELD_WORDS);
export const measureOf = wordFinder(MEASURE_WORDS);

const HEADING_MAX = 100;
const ANY_MEASURE = Object.values(MEASURE_WORDS).join('|');
const MEASURE_LAST = new RegExp(`^(.+?)[\\s_・:([の-]*(${ANY_MEASURE})[)\\]]?$`, 'i');
const MEASURE_FIRST = new RegExp(`^((${ANY_MEASURE})[\\s_・:([-]+)(.+?)[)\\]]?$`, 'i');
const FULL_MARKS =
  /[\s([/]+(?:満点|配点|out of)?[\s:/]*(\d{2,4})\s*(?:点満点|点|満点|pts|points)?[)\]]?$|(\d{2,4})点(?:満点)?$/i;

// One character for one, unlike NFKC, so that a match can be cut from the text as it was typed.
const narrow = (text: string): string => text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));

function readWords(text: string): Heading {
  if (DASHES.test(text)) return {};
  const field = fieldOf(text);
  if (field) return { field };
  const measure = measureOf(text);
  if (measure) return { measure };
  const [, before, last] = MEASURE_LAST.exec(narrow(text)) ?? [];
  if (before && last) {
    const label = text.slice(0, before.length);
    return measureOf(label) ? { measure: measureOf(label) } : { label, measure: measureOf(last) };
  }
  const [, lead, first, after] = MEASURE_FIRST.exec(narrow(text)) ?? [];
  if (lead && first && after)
    return { label: text.slice(lead.length, lead.length + after.length), measure: measureOf(first) };
  return { label: text };
}

const KNOWN_KEYS = new Set(KNOWN_LABELS.map(labelKey));

/** Reads headings for one student, whose own subject names are never taken apart: 小論文 (200) stays whole. */
export interface Vocabulary {
  heading(text: string): Heading;
  isSubject(label: string | undefined): boolean;
}

export function vocabulary(ownLabels: readonly string[]): Vocabulary {
  const own = new Set(ownLabels.filter((label) => !fieldOf(label) && !measureOf(label)).map(nameKey));
  return {
    isSubject: (label) =>
      !!label && label.length <= HEADING_MAX && (own.has(nameKey(label)) || KNOWN_KEYS.has(labelKey(label))),
    heading(text) {
      if (text.length > HEADING_MAX) return {};
      if (own.has(nameKey(text))) return { label: text };
      const marks = FULL_MARKS.exec(narrow(text));
      const full = Number(marks?.[1] ?? marks?.[2]);
      if (!marks || full < 10 || full > FULL_MARKS_MAX) return readWords(text);
      return { ...readWords(text.slice(0, marks.index).trim()), full };
    },
  };
}
