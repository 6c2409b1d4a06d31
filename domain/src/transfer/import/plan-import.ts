import type { Library } from '../../records/library';
import { DEVIATION_USUAL, type ExamType, type ResultData } from '../../records/result';
import { allResults, type Result, type Subject, scoresOf } from '../../records/select';
import { nameKey } from '../../records/typed-text';
import { usualFullMarks } from '../../records/usual-papers';
import type { CellProblem } from '../sheet/cell';
import { suggestedExamType } from '../sheet/exam-type';
import type { SheetValue } from '../sheet/line-values';
import type { Sheet, SheetExam } from '../sheet/read-sheet';
import { type Gathered, gatherValues } from './gather-values';
import { type LabelPlan, matchSubjects, NEW_SUBJECT } from './match-subjects';
import { type Merged, type MergeRules, mergeExam } from './merge-exam';

/** What the student has changed in the preview. */
export interface ImportChoices {
  /** By label: a subject's id, `new` or `ignore`. */
  readonly subjects?: Readonly<Record<string, string>>;
  /** By an assumption's key. */
  readonly fullMarks?: Readonly<Record<string, number>>;
  /** By an exam's key. */
  readonly examTypes?: Readonly<Record<string, ExamType>>;
  /** For exams whose type neither the sheet nor the name gives. */
  readonly otherExamType?: ExamType;
  readonly keepRecorded?: boolean;
}

export interface ExamPlan extends Merged {
  readonly key: string;
  /** The recorded result of the same name, date and type. */
  readonly recorded?: Result;
  /** Where a new result's type came from. */
  readonly typeFrom: 'sheet' | 'name' | 'default';
}

export interface Assumption {
  readonly key: string;
  readonly examType: string;
  readonly subject: Subject;
  readonly fullMarks: number;
}

export interface ImportPlan {
  readonly labels: readonly LabelPlan[];
  readonly added: readonly ExamPlan[];
  readonly differing: readonly ExamPlan[];
  readonly unchanged: number;
  readonly assumptions: readonly Assumption[];
  readonly unusualDeviations: readonly SheetValue[];
  readonly problems: readonly CellProblem[];
  /** False while any problem or question is open: an import is all or nothing. */
  readonly ready: boolean;
}

export const DEFAULT_EXAM_TYPE: ExamType = 'choiceMock';

const sittingKey = (name: string, date: string): string => `${date} ${nameKey(name)}`;

function recordedBySitting(library: Library): Map<string, Result[]> {
  const results = new Map<string, Result[]>();
  for (const result of allResults(library)) {
    const key = sittingKey(result.data.name, result.data.date);
    results.set(key, [...(results.get(key) ?? []), result]);
  }
  return results;
}

/** Where the student has recorded several results of one name and date, the one most like the sheet's is meant. */
function closest(candidates: readonly Result[], gathered: Gathered, rules: MergeRules): [Result, Merged] | undefined {
  const distance = ([{ id }, { differences }]: [Result, Merged]): number =>
    differences.length * 100 + scoresOf(rules.library, id).size;
  return candidates
    .map((result): [Result, Merged] => [result, mergeExam(gathered, result.data, result.id, rules)])
    .sort((a, b) => distance(a) - distance(b))[0];
}

function newResult(
  { key, name, examType: stated }: SheetExam,
  date: string,
  choices: ImportChoices,
): [ResultData, ExamPlan['typeFrom']] {
  const suggested = stated ?? choices.examTypes?.[key] ?? suggestedExamType(name);
  const examType = suggested ?? choices.otherExamType ?? DEFAULT_EXAM_TYPE;
  const progress = examType === 'pastPaper' ? 'selfGraded' : 'official';
  return [{ name, examType, date, progress, source: 'import' }, stated ? 'sheet' : suggested ? 'name' : 'default'];
}

const isUnusualDeviation = ({ kind, value }: SheetValue): boolean =>
  (kind === 'deviation' || kind === 'overallDeviation') &&
  (Number(value) < DEVIATION_USUAL.min || Number(value) > DEVIATION_USUAL.max);

/** Works out everything that an import would do, for the preview. `importChanges` turns it into a write. */
export function planImport(sheet: Sheet, library: Library, choices: ImportChoices = {}): ImportPlan {
  const labels = matchSubjects(sheet, library, choices.subjects ?? {});
  const subjectsByLabel = new Map(labels.map(({ label, subject }) => [label, subject]));
  const isTaken = ({ label }: { label?: string }): boolean => label === undefined || !!subjectsByLabel.get(label);
  const newIds = new Set(labels.map(({ target, subject }) => target === NEW_SUBJECT && subject?.id));
  const problems = sheet.problems.filter(isTaken);

  const offered = new Map<string, Assumption>();
  function assumption(examType: string, subject: Subject): Assumption {
    const key = `${examType} ${subject.id}`;
    const usual = (): number =>
      newIds.has(subject.id) ? subject.data.fullMarks : usualFullMarks(library, examType, subject.id);
    const made = offered.get(key) ?? { key, examType, subject, fullMarks: choices.fullMarks?.[key] ?? usual() };
    offered.set(key, made);
    return made;
  }
  const rules: MergeRules = {
    library,
    replace: !choices.keepRecorded,
    assumedFullMarks: (examType, subject) => assumption(examType, subject).fullMarks,
  };

  const sittings = recordedBySitting(library);
  const claimed = new Set<Result>();
  const exams = sheet.exams.flatMap((exam): ExamPlan[] => {
    const { key, name, date, examType } = exam;
    const gathered = gatherValues(exam, subjectsByLabel, problems);
    const isEmpty = gathered.papers.length === 0 && !gathered.facts.overallDeviation && !gathered.facts.overallGrade;
    if (!date || !name || (isEmpty && !sheet.isExport)) return [];
    // A sheet that does not state the type cannot disagree about it.
    const candidates = (sittings.get(sittingKey(name, date)) ?? []).filter(
      (result) => !claimed.has(result) && (!examType || result.data.examType === examType),
    );
    const [recorded, merged] = closest(candidates, gathered, rules) ?? [];
    if (recorded && merged) {
      claimed.add(recorded);
      return [{ ...merged, key, recorded, typeFrom: 'sheet' }];
    }
    const [base, typeFrom] = newResult(exam, date, choices);
    return [{ ...mergeExam(gathered, base, undefined, rules), key, typeFrom }];
  });

  const allProblems = [...problems, ...exams.flatMap((exam) => exam.problems)];
  const assumed = exams.flatMap(({ result, assumed }) =>
    assumed.map((subject) => assumption(result.examType, subject)),
  );
  return {
    labels,
    added: exams.filter(({ recorded }) => !recorded),
    differing: exams.filter(({ differences }) => differences.length > 0),
    unchanged: exams.filter(({ recorded, differences }) => recorded && differences.length === 0).length,
    assumptions: [...new Set(assumed)],
    unusualDeviations: sheet.exams.flatMap(({ values }) => values.filter(isUnusualDeviation)).filter(isTaken),
    problems: allProblems.sort((a, b) => a.cell.row - b.cell.row || a.cell.column - b.cell.column),
    ready: allProblems.length === 0 && sheet.questions.every(({ answered }) => answered),
  };
}
