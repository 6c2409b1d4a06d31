const SITTING_ORDER = /第[12一二](解答)?(科目)?|^(地歴公民|地公|理科)[12](?=.)/g;
const PUNCTUATION = /[^\p{L}\p{N}+]/gu;
const ROMAN: Readonly<Record<string, string>> = { 1: 'i', 2: 'ii', 3: 'iii' };

/** Long and short spellings of one word, applied in order. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/^(mathematics|maths?)/, '数学'],
  [/mathematics|maths?|and/g, ''],
  [/^数(?=[iabc123])/, '数学'],
  [/(?!^)数学?(?=[iabc123])/g, ''],
  [/探求/g, '探究'],
  [/コミュニケーション/, 'コミュ'],
  [/^(英語?コミュ?|英コ|コミュ英語?|ec(?=[i123])|englishcommunication)/, '英語コミュ'],
  [/^論表/, '論理表現'],
  [/^論国$/, '論理国語'],
  [/^文国$/, '文学国語'],
  [/^古探$/, '古典探究'],
  [/^english$/, '英語'],
  [/^science$/, '理科'],
  [/^socialstudies$/, '社会'],
];

/** Two labels are spellings of one name when their keys are equal. */
export function labelKey(label: string): string {
  const bare = label
    // NFKC would turn the sitting 数学① into the paper 数学1.
    .replace(/数学?\s*①(?![\s・,，+＋]*②)\s*(?=$|[^①②])(?:[(（]?(数.*))?/, (_, paper?: string) => paper ?? '数学IA')
    .replace(/^数学?\s*②\s*(?:[(（]?(数.*))?$/, (_, paper?: string) => paper ?? '数学IIBC')
    .normalize('NFKC')
    .toLowerCase()
    .replace(PUNCTUATION, '')
    .replace(SITTING_ORDER, '');
  return REWRITES.reduce((key, [from, to]) => key.replace(from, to), bare).replace(
    /(^|\D)([123])(?=[abc]*$)/,
    (_, before: string, digit: string) => before + ROMAN[digit],
  );
}
