import { paperSubjectId, scoreId } from '@grade/domain/records/ids';
import type { AnyRecord } from '@grade/domain/records/record';
import type { ExamType } from '@grade/domain/records/result';
import { addDays, type SampleSource } from './sample-source';
import { COMMON_SUBJECTS, type SampleSubject, SECOND_STAGE, WRITTEN_SUBJECTS } from './sample-subjects';

type Exam = readonly [monthDay: string, name: string, ExamType, provider: string | null, readonly SampleSubject[]];

const SCHOOL_SUBJECTS = COMMON_SUBJECTS.filter(
  ({ data }) => !['listening', 'math1A', 'politics'].includes(data.paper!),
);

const CALENDAR: readonly Exam[] = [
  ['04-26', '4月 共通テスト本番レベル模試', 'choiceMock', '東進', COMMON_SUBJECTS],
  ['05-03', '第1回 全統共通テスト模試', 'choiceMock', '河合塾', COMMON_SUBJECTS],
  ['05-10', '第1回 全統記述模試', 'writtenMock', '河合塾', WRITTEN_SUBJECTS],
  ['05-22', '1学期 中間テスト', 'schoolTest', null, SCHOOL_SUBJECTS],
  ['06-07', '6月 進研共通テスト模試', 'choiceMock', 'ベネッセ', COMMON_SUBJECTS],
  ['07-03', '1学期 期末テスト', 'schoolTest', null, SCHOOL_SUBJECTS],
  ['07-26', '第2回 全統共通テスト模試', 'choiceMock', '河合塾', COMMON_SUBJECTS],
  ['08-09', '第1回 京大入試オープン', 'writtenMock', '河合塾', WRITTEN_SUBJECTS],
  ['08-23', '第2回 全統記述模試', 'writtenMock', '河合塾', WRITTEN_SUBJECTS],
  ['09-13', '第1回 駿台・ベネッセ共通テスト模試', 'choiceMock', '駿台・ベネッセ', COMMON_SUBJECTS],
  ['09-27', '京大 数学 2023年度', 'pastPaper', null, [SECOND_STAGE.math]],
  ['10-04', '第3回 全統記述模試', 'writtenMock', '河合塾', WRITTEN_SUBJECTS],
  ['10-14', '2学期 中間テスト', 'schoolTest', null, SCHOOL_SUBJECTS],
  ['10-18', '第3回 全統共通テスト模試', 'choiceMock', '河合塾', COMMON_SUBJECTS],
  ['11-01', '第2回 京大入試オープン', 'writtenMock', '河合塾', WRITTEN_SUBJECTS],
  ['11-22', '全統プレ共通テスト', 'choiceMock', '河合塾', COMMON_SUBJECTS],
  ['12-02', '2学期 期末テスト', 'schoolTest', null, SCHOOL_SUBJECTS],
  ['12-13', '駿台 プレ共通テスト', 'choiceMock', '駿台', COMMON_SUBJECTS],
  ['12-20', '京大 英語 2024年度', 'pastPaper', null, [SECOND_STAGE.foreign]],
  ['12-27', '共通テスト 2025年度 本試験', 'pastPaper', null, COMMON_SUBJECTS],
  ['01-04', '共通テスト 直前模試', 'choiceMock', '東進', COMMON_SUBJECTS],
];

const REAL_EXAMS: readonly Exam[] = [
  ['01-17', '大学入学共通テスト', 'commonTest', null, COMMON_SUBJECTS],
  ['02-25', '前期日程', 'secondStage', null, WRITTEN_SUBJECTS],
];

const tenths = (value: number): number => Math.round(value * 10) / 10;
const gradeOf = (deviation: number): string => 'ABCDE'[Math.min(4, Math.max(0, Math.ceil((67 - deviation) / 3)))]!;

function sitExam(source: SampleSource, exam: Exam, date: string, name: string, shareOfYear: number): AnyRecord[] {
  const [, , examType, provider, subjects] = exam;
  const resultId = source.id('result', date, name);
  const official = examType !== 'pastPaper' && date < addDays(source.today, -14);
  const ranked = official && provider !== null;
  const dayForm = source.noise() * 0.03;

  const scores = subjects.map(({ id, data, rates: [first, last], comments }) => {
    const usual = first + (last - first) * shareOfYear + (examType === 'schoolTest' ? 0.06 : 0);
    const rate = Math.min(1, usual + dayForm + source.noise() * 0.09);
    const fullMarks = examType === 'schoolTest' ? 100 : data.fullMarks;
    const deviation = ranked ? tenths(50 + (rate - (data.secondStage ? 0.33 : 0.52)) * 55) : null;
    const comment = source.noise() > 0.35 ? comments[Math.floor(shareOfYear * 0.99 * comments.length)] : null;
    const grade = deviation === null ? null : gradeOf(deviation);
    return { resultId, subjectId: id, raw: Math.round(rate * fullMarks), fullMarks, deviation, grade, comment };
  });

  const overall = ranked ? tenths(scores.reduce((sum, score) => sum + score.deviation!, 0) / scores.length + 1) : null;
  return [
    source.record('result', resultId, {
      name,
      examType,
      date,
      progress: official ? 'official' : 'selfGraded',
      source: 'manual',
      provider,
      overallDeviation: overall,
      overallGrade: overall === null ? null : gradeOf(overall),
      firstAnswered: subjects === COMMON_SUBJECTS ? ['geography', 'physics'].map(paperSubjectId) : null,
    }),
    ...scores.map((score) => source.record('score', scoreId(resultId, score.subjectId), score)),
  ];
}

/** Each exam of the school calendar, on the last day that it came round. */
export function calendarResults(source: SampleSource): AnyRecord[] {
  const year = Number(source.today.slice(0, 4));
  return CALENDAR.map((exam) => ({
    exam,
    date: `${`${year}-${exam[0]}` <= source.today ? year : year - 1}-${exam[0]}`,
  }))
    .sort((a, b) => a.date.localeCompare(b.date))
    .flatMap(({ exam, date }, index) => sitExam(source, exam, date, exam[1], index / (CALENDAR.length - 1)));
}

/** Any number of results of every exam type, spread over three years. */
export function manyResults(source: SampleSource, count: number): AnyRecord[] {
  const exams = [...CALENDAR, ...REAL_EXAMS];
  return Array.from({ length: count }, (_, index) => {
    const exam = exams[index % exams.length]!;
    const share = (index + 1) / count;
    const date = addDays(source.today, -Math.round((1 - share) * 3 * 365));
    return sitExam(source, exam, date, `${exam[1]} (${index + 1})`, share);
  }).flat();
}
