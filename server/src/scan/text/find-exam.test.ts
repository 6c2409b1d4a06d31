import { expect, test } from 'vitest';
import { typeset } from '../testing/typeset';
import { findExam } from './find-exam';

test.each([
  ['第3回 全国マ一ク模試 個人成績表\n2026年10月25日実施', '第3回 全国マーク模試', '2026-10-25'],
  ['2学期 中間考査 成績票\n生年月日 2008/5/3\n令和8年10月9日', '2学期 中間考査', '2026-10-09'],
  ['Autumn Mock Exam Score Report\nIssued: 2026-11-20\nDate: 2026-11-01', 'Autumn Mock Exam', '2026-11-01'],
  ['共通テスト換算得点\n2026年2月30日', null, null],
])('%j', (page, examName, examDate) => expect(findExam(typeset(page))).toEqual({ examName, examDate }));
