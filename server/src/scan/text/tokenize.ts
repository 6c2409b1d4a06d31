import { describeText } from './describe-text';
import { joinPhrases } from './join-phrases';
import { joinWrapped } from './join-wrapped';
import type { SubjectSpeller } from './subject-speller';
import type { Figure, Token } from './token';
import { chanceOf, partOf, textOf, type Word } from './word';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Digits and capitals that are part of a name or a date. */
const NAME = [
  String.raw`情報1(?=100|(?!00)\d\d)`,
  String.raw`(?:数学?|Math[a-z]*|情報|表現|コミュ(?:ニケーション)?|Information|[史理](?=[AB]))(?:[ ・,.]{0,2}(?:[Ⅰ-ⅢIl|]|[ABC](?![\d判a-z])|数学|(?:11?1?|[23])(?![\d/点]|\.\d)))+`,
  String.raw`[Ⅰ-ⅢIl12]+[ ・,]?[AB][ ・,]?C?(?![a-z\d])`,
  String.raw`第 ?\d`,
  String.raw`\d{4}[/.-]\d\d?[/.-]\d\d?|\d+:\d\d`,
  String.raw`\d(?:-\d)?(?=[文理]系)|\d+ ?(?=[年月日回組番問間型限時]|教科|科目?(?! ?[\d平])|学期|段階評)`,
  String.raw`(?:Test|Mock|Exam|Term|Round|Q|問) ?\d\b`,
].join('|');
const FIGURE = [
  `${NUMBER} ?点? ?(?:満点)? ?中 ?${NUMBER}`,
  `(?:${NUMBER}|[-欠])[点.]? ?/[. ]{0,2}${NUMBER}`,
  String.raw`(?:/ ?|[+▲▼△¥$]|-(?=\d))?${NUMBER}`,
  String.raw`(?<![A-Za-z・,+-])[SA-Gsc](?:[1-3Il+-])?(?![A-Za-z\d-]|ス|コ)`,
  String.raw`(?<!\S)(?:[-ー一*]+|欠席?(?! ?[課時日])|未受験?|absent|Absent)(?!\S)`,
].join('|');
const UNITS: readonly (readonly [string, Figure['unit']])[] = [
  ['点?満点', 'full'],
  ['点(?!数)|pts?|points', 'points'],
  ['%', 'percent'],
  ['位|人中?(?!数)|名|分|円|個|単位', 'other'],
  ['(?<=[A-GS])(?:判定|ランク|評価)', 'grade'],
];
const UNIT = UNITS.map(([pattern]) => `(${pattern})`).join('|');
const PIECE = new RegExp(`${NAME}|(\\( ?)?(${FIGURE})(?:${UNIT})?(\\))?`, 'gd');

/** Cuts the words of a page into figures and the texts between them. */
export function tokenize(words: readonly Word[], spell: SubjectSpeller): Token[] {
  const all = joinPhrases(words).flatMap((phrase) => {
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
      const { box, letters } = partOf(phrase, ...span);
      const unit = UNITS.find((_, at) => match[at + 3] !== undefined)?.[1];
      const bracketed = match[1] !== undefined;
      const figure: Figure = { kind: 'figure', box, text: textOf(letters), chance: chanceOf(letters), unit, bracketed };
      const before = tokens.at(-1);
      if (
        before?.kind === 'text' &&
        bracketed &&
        /^\d+0$|^[1-9]5$/.test(figure.text) &&
        takesFullMarks(before.text, figure)
      )
        tokens[tokens.length - 1] = { ...before, full: figure };
      else tokens.push(figure);
    }
    addText(phrase.letters.length);
    return tokens;
  });
  return joinWrapped(all, spell);
}

const takesFullMarks = (text: string, figure: Figure): boolean =>
  figure.unit !== 'percent' && !/偏差|平均|順位/.test(text);

/** A misread name can hold what looks like a figure, as 数学和・B・C does. */
function isOneLabel({ letters }: Word, spell: SubjectSpeller): boolean {
  const text = textOf(letters);
  const figureAt = [...text.matchAll(PIECE)].find((match) => match[2])?.index;
  if (figureAt === undefined || /\d\d|\d点/.test(text)) return false;
  const whole = spell(letters);
  return whole !== undefined && whole.cost <= (spell(letters.slice(0, figureAt))?.cost ?? whole.cost) + 0.3;
}
