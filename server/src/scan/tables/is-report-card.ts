import { isText, type Token } from '../text/token';
import type { Entry } from './gather-entries';

const SCORE_WORDS =
  /点|成績|結果|模試|考査|試験|テスト|偏差|評[価定]|通知|過去問|score|result|report|exam|mock|mark|grade|test/i;

/** Subjects with figures beside them also make a timetable, or a bookshop's receipt, where 2点 means two items. */
export function isReportCard(entries: readonly Entry[], tokens: readonly Token[]): boolean {
  const subjects = entries.filter(({ label }) => label.subject);
  const raws = subjects.flatMap(({ sources: { raw } }) => (raw?.figure ? [raw] : []));
  if (raws.length > 0 && raws.every(({ figure }) => /^\d$/.test(figure?.text ?? ''))) return false;

  const texts = tokens.filter(isText);
  const speaksOfScores = tokens.some(
    (token) => SCORE_WORDS.test(token.text) || (!isText(token) && token.unit === 'points'),
  );
  const top = Math.min(...subjects.map(({ box }) => box.top));
  const hasHeading = texts.some((text) => text.box.bottom < top && text.text.length > 4 && !text.subject);
  if (hasHeading && !speaksOfScores) return false;

  const told = subjects.some(
    ({ sources: { raw, deviation, grade } }) =>
      [raw, deviation].some((source) => source?.figure && !source.doubt) ||
      (grade?.figure && !grade.doubt && subjects.length > 2),
  );
  // Pages to revise, such as 58 to 88, look like two scores and nothing else.
  const likely = subjects.filter(
    ({ sources: { raw, full, deviation } }) => raw?.figure && (raw.doubt !== 'contested' || full || deviation),
  );
  return told || (likely.length > Math.max(2, subjects.length / 2) && speaksOfScores);
}
