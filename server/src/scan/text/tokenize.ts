import { describeText } from './describe-text';
import { dropClutter, isProse } from './drop-clutter';
import { joinPairs } from './join-pairs';
import { joinPhrases } from './join-phrases';
import { joinSpaced } from './join-spaced';
import { joinFullMarks, joinWrappedHeaders, joinWrappedNames, joinWrappedPairs } from './join-wrapped';
import { restoreGrades } from './restore-grades';
import type { SubjectSpeller } from './subject-speller';
import { type Figure, isFullMarksOf, type Token } from './token';
import { chanceOf, partOf, textOf, type Word } from './word';

const NUMBER = String.raw`\d+(?:[.,]\d+|(?: \. ?|\. )\d(?![\d.]))?`;
/** Digits and capitals that are part of a name or a date. */
const NAME = [
  String.raw`情報1(?=100|(?!00)\d\d)`,
  String.raw`(?:数学?|Math[a-z]*|情報|表現|コミュ(?:ニケーション)?|Information|[史理](?=[AB]))(?:[ ・,.:]{0,3}(?:[Ⅰ-ⅢIl|]|[ABC](?![\d判a-z])|数学|(?<![ABC] ?)(?:11?1?|[23])(?![\d/点]|\.\d)))+`,
  String.raw`[Ⅰ-ⅢIl12]+[ ・,]?[AB][ ・,]?C?(?![a-z\d])`,
  String.raw`第 ?\d|(?<=[a-z])[01](?=[a-z]{2})`,
  String.raw`\d{4}[/.-]\d\d?[/.-]\d\d?|\d+:\d\d|\d+ ?[~〜](?: ?\d+)?点?|\d+点?(?=以[上下]|未満|台)`,
  String.raw`\d(?:-\d)?(?=[文理]系)|\d+ ?(?=[年月日回組粗番問間型限時]|教科|科目?(?! ?[\d平])|学期|段階評)|(?:[59]|10)(?=段階)`,
  String.raw`(?:Test|Mock|Exam|Term|Round|Q|問) ?\d\b`,
].join('|');
/** The readers drop most spaces, but 84/10061.0 and 8461.0 can only be a score and a figure with one decimal. */
const BEFORE_DECIMAL = String.raw`(?:\d+ ?/ ?(?:1000|[1-9]00|[12]?50)|\d+\.\d|\d{2,3})(?=\d\d\.\d(?!\d{1,2}(?![\d.])))`;
const FIGURE = [
  BEFORE_DECIMAL,
  `${NUMBER} ?点? ?(?:.点|点.)? ?中 ?${NUMBER}`,
  `(?:${NUMBER}|[-欠])(?: ?点|\\.)? ?(?:/|(?:out ?)?of)[. ]{0,2}${NUMBER}`,
  String.raw`(?:/ ?|[+▲▼△¥$]|-(?=\d))?${NUMBER}`,
  String.raw`(?:(?<![A-Za-z・,+-])[SA-Gsc]|(?<=[a-z]{3}|\d,|GTZ)[SA-G])(?:[1-3Il+-])?(?![A-Za-z\d-]|ス|コ)`,
  String.raw`(?<!\S)(?:[-ー一二*]+|欠席?(?! ?[課時日])|未受験?|absent|Absent)(?!\S)`,
].join('|');
const UNITS: readonly (readonly [string, Figure['unit']])[] = [
  ['点?満点', 'full'],
  ['点(?![数差])|pts?|points', 'points'],
  ['%', 'percent'],
  ['位|人中?(?!数)|名|分|円|個|単位|冊|枚|語|題|件|席|[問間回日]|[ペベへ][ー一]?[ジシ]|コマ|min|pages', 'other'],
  ['(?<=[A-GS])(?:判定|ランク|評価)', 'grade'],
];
const UNIT = UNITS.map(([pattern]) => `(${pattern})`).join('|');
const PIECE = new RegExp(`\\(?(?:${NAME})|(\\( ?)?(${FIGURE})(?:(?: (?=[点位%]))?(?:${UNIT}))?(\\))?`, 'gd');

/** Cuts the words of a page into figures and the texts between them. */
export function tokenize(words: readonly Word[], spell: SubjectSpeller): Token[] {
  const all = joinSpaced(joinPhrases(words)).flatMap((phrase) => {
    if (isOneLabel(phrase, spell)) return describeText(phrase, spell);
    const tokens: Token[] = [];
    let done = 0;
    const addText = (to: number): void => {
      tokens.push(...describeText(partOf(phrase, done, to), spell));
    };
    for (const match of textOf(phrase.letters).matchAll(PIECE)) {
      const span = match.indices?.[2];
      if (!span) continue;
      addText(match.index);
      done = match.index + match[0].length;
      // In 61→76 the first is an earlier exam's.
      if (/^ ?[→⇒]\W{0,2}\w/.test(textOf(phrase.letters.slice(done)))) continue;
      const { box, letters } = partOf(phrase, ...span);
      const unit = /[¥$]/.test(match[0]) ? 'other' : UNITS.find((_, at) => match[at + 3] !== undefined)?.[1];
      const bracketed = match[1] !== undefined;
      const text = textOf(letters)
        .replace(/(?:out ?)?of/, '/')
        .replace(/ ?([.点]) ?/g, '$1');
      const figure: Figure = { kind: 'figure', box, text, chance: chanceOf(letters), unit, bracketed };
      const before = tokens.at(-1);
      if (before?.kind === 'text' && isFullMarksOf(before, figure))
        tokens[tokens.length - 1] = { ...before, full: figure };
      else tokens.push(figure);
    }
    addText(phrase.letters.length);
    return isProse(tokens) ? [] : tokens;
  });
  const paired = joinWrappedPairs(joinPairs(dropClutter(all)));
  return joinWrappedHeaders(joinWrappedNames(joinFullMarks(restoreGrades(paired)), spell));
}

/** A misread name can hold what looks like a figure, as 数学和・B・C does. */
function isOneLabel({ letters }: Word, spell: SubjectSpeller): boolean {
  const text = textOf(letters);
  const figure = [...text.matchAll(PIECE)].find((match) => match[2]);
  if (!figure || /\d\d|\d点/.test(text)) return false;
  const whole = spell(letters);
  const rest = figure.index > 0 ? letters.slice(0, figure.index) : letters.slice(figure[0].length);
  return whole !== undefined && whole.cost <= (spell(rest)?.cost ?? whole.cost) + 0.3;
}
