import type { ExamType } from '../../records/result';
import { wordFinder, wordKey } from './heading';

/** The type that a cell of a type column states. */
export const statedExamType = wordFinder<ExamType>({
  commonTest: '(大学入学)?共通テスト(本番)?|共テ(本番)?|commontest',
  choiceMock: 'マーク式?(模試)?|(共通テスト|共テ)模試|(multiple)?choicemock(exam)?',
  writtenMock: '記述式?(模試)?|冠模試|writtenmock(exam)?',
  schoolTest: '定期(テスト|考査|試験)?|校内(テスト)?|schooltest',
  pastPaper: '過去問(演習)?|pastpapers?',
  secondStage: '[二2]次(試験)?|個別試験|secondstage(exam)?',
});

/** In order: 共通テスト過去問 is a past paper, and 共通テスト模試 is not the common test. */
const HINTS: readonly (readonly [RegExp, ExamType])[] = [
  [/過去問|赤本|\d(年度?)?[本追]試|年度.*[本追]試|^\d{4}年度$|pastpaper/, 'pastPaper'],
  [/記述|オープン|実戦|written/, 'writtenMock'],
  [/マーク|(共通テスト|共テ).*(模試|プレ|同日)|プレ(共通テスト|共テ)|choice/, 'choiceMock'],
  [/中間|期末|学年末|定期|考査|実力テスト|midterm|endofterm/, 'schoolTest'],
];

/** The type that an exam's name suggests. The preview shows it and lets the student change it. */
export function suggestedExamType(name: string): ExamType | undefined {
  const key = wordKey(name);
  return HINTS.find(([hint]) => hint.test(key))?.[1] ?? statedExamType(name);
}
