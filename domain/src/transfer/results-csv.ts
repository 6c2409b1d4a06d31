import Papa from 'papaparse';
import type { Language } from '../catalog/papers';
import type { Library } from '../records/library';
import { allResults, allSubjects, scoresOf } from '../records/select';
import { nameKey } from '../records/typed-text';
import { guardText } from './sheet/cell';

/** These words are part of the file's format: the import reads them back, whatever the screens say. */
const WORDS: Readonly<Record<Language, { headings: string; values: Readonly<Record<string, string>> }>> = {
  ja: {
    headings: '日付,試験名,種類,科目,得点,満点,偏差値,判定,コメント,第1解答,主催,状況,総合偏差値,総合判定,同名の区別',
    values: {
      commonTest: '共通テスト',
      choiceMock: 'マーク模試',
      writtenMock: '記述模試',
      schoolTest: '定期テスト',
      pastPaper: '過去問',
      secondStage: '二次試験',
      selfGraded: '自己採点',
      official: '正式な成績',
      notSat: '未受験',
      first: '○',
    },
  },
  en: {
    headings:
      'Date,Exam,Type,Subject,Score,Full marks,Deviation,Grade,Comment,Answered first,Provider,Status,Overall deviation,Overall grade,Repeat',
    values: {
      commonTest: 'Common test',
      choiceMock: 'Multiple-choice mock',
      writtenMock: 'Written mock',
      schoolTest: 'School test',
      pastPaper: 'Past paper',
      secondStage: 'Second stage',
      selfGraded: 'Self-graded',
      official: 'Official',
      notSat: 'Not sat',
      first: 'Yes',
    },
  },
};

/** Without it, Japanese Excel reads UTF-8 as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

// A pasted control character would make the whole file read as binary.
const text = (value: string | null | undefined): string | null =>
  value ? guardText(value.replace(/[^\P{Cc}\t\n\r]/gu, ' ')) : null;

/** One row for each exam and subject, oldest first. Importing it gives the same scores. */
export function resultsCsv(library: Library, language: Language): string {
  const { headings, values } = WORDS[language];
  const word = (value: string): string | null => (Object.hasOwn(values, value) ? (values[value] ?? null) : text(value));
  const subjects = allSubjects(library);
  const timesSeen = new Map<string, number>();

  const rows = [...allResults(library)].reverse().flatMap(({ id, data }) => {
    const key = `${data.date} ${data.examType} ${nameKey(data.name)}`;
    const repeat = (timesSeen.get(key) ?? 0) + 1;
    timesSeen.set(key, repeat);
    const scores = scoresOf(library, id);
    const sat = subjects.filter((subject) => scores.has(subject.id) || data.firstAnswered?.includes(subject.id));
    return (sat.length > 0 ? sat : [undefined]).map((subject) => {
      const score = subject && scores.get(subject.id)?.data;
      return [
        data.date,
        text(data.name),
        word(data.examType),
        text(subject?.data.name),
        score?.notSat ? values.notSat : score?.raw,
        score?.fullMarks,
        score?.deviation,
        text(score?.grade),
        text(score?.comment),
        subject && data.firstAnswered?.includes(subject.id) ? values.first : null,
        text(data.provider),
        word(data.progress),
        data.overallDeviation,
        text(data.overallGrade),
        repeat > 1 ? repeat : null,
      ];
    });
  });
  // Some spreadsheets also part cells at ; or a tab, and what follows one could be a formula.
  const csv = Papa.unparse([headings.split(','), ...rows], { quotes: (value) => /[;\t]/.test(value) });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
