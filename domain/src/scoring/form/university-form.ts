import type { Tables } from '../../catalog/presets';
import { type FieldProblem, numberProblem, textProblem } from '../../records/form-fields';
import type { Library } from '../../records/library';
import { allSubjects, allUniversities, tableOf, type University } from '../../records/select';
import {
  NOTE_MAX,
  POINTS_MAX,
  STAGES,
  type Stage,
  UNIVERSITY_NAME_MAX,
  type UniversityData,
} from '../../records/university';
import { tidy } from '../exact';
import { type NewSubject, type SubjectGuide, subjectGuide } from '../subject-guide';
import { fullTotalOf, type TableRules, unknownRules } from '../table-rules';
import { adjustsByOutsideTest, editLine, numberIn, numberText } from './line';
import { isTableValid, rulesOf, type TableForm, tableFormOf } from './table-form';

interface UniversityFields {
  name: string;
  faculty: string;
  route: string;
  admissionYear: string;
  priority: string;
  targetScore: string;
  cutOffScore: string;
  passingValue: string;
  passingUnit: string;
  note: string;
}

/** The University Editor's values. They are plain JSON, so that a draft can hold them. */
export interface UniversityForm extends UniversityFields, Record<Stage, TableForm> {
  /** Tables with a rule from a newer app. The editor cannot show them, and a duplicate copies them as they are. */
  locked: Partial<Record<Stage, TableRules>>;
  newSubjects: readonly NewSubject[];
}

/** What a form starts from: a stored university, a template, a preset or a shared table. */
export interface Start {
  readonly data?: Partial<UniversityData>;
  readonly tables?: Partial<Record<Stage, TableRules>>;
  readonly newSubjects?: readonly NewSubject[];
  readonly priority?: number;
}

export const guideFor = (library: Library, newSubjects: readonly NewSubject[]): SubjectGuide =>
  subjectGuide(allSubjects(library), newSubjects);

export function openForm(
  library: Library,
  { data = {}, tables = {}, newSubjects = [], priority }: Start = {},
): UniversityForm {
  const guide = guideFor(library, newSubjects);
  const locked = Object.entries(tables).filter(([, table]) => unknownRules(table).length > 0);
  const open = (stage: Stage): TableForm =>
    tableFormOf(locked.some(([each]) => each === stage) ? undefined : tables[stage], stage, guide);
  return {
    name: data.name ?? '',
    faculty: data.faculty ?? '',
    route: data.route ?? '',
    admissionYear: numberText(data.admissionYear),
    priority: String(priority ?? allUniversities(library).length + 1),
    targetScore: numberText(data.targetScore),
    cutOffScore: numberText(data.cutOffScore),
    passingValue: numberText(data.passingTotal?.value),
    passingUnit: data.passingTotal?.unit ?? 'points',
    note: data.note ?? '',
    commonTest: open('commonTest'),
    cutOff: open('cutOff'),
    secondStage: open('secondStage'),
    locked: Object.fromEntries(locked),
    newSubjects,
  };
}

function storedTables(library: Library, universityId: string): Tables {
  const tables = STAGES.map((stage) => [stage, tableOf(library, universityId, stage)?.data] as const);
  return Object.fromEntries(tables.filter(([, table]) => table));
}

export const startFrom = (library: Library, university: University): Start => ({
  data: university.data,
  tables: storedTables(library, university.id),
  priority: allUniversities(library).indexOf(university) + 1,
});

/** A classmate's outside English test is theirs. Its terms are kept, for a student who holds one too. */
export function withOutsideTestsOff(library: Library, form: UniversityForm): UniversityForm {
  const guide = guideFor(library, form.newSubjects);
  const off = (table: TableForm): TableForm => ({
    ...table,
    lines: table.lines.map((line) =>
      line.adjusting && adjustsByOutsideTest(line, guide) ? editLine(line, { adjusting: false }) : line,
    ),
  });
  return { ...form, commonTest: off(form.commonTest), cutOff: off(form.cutOff), secondStage: off(form.secondStage) };
}

type FormProblems = Partial<Record<keyof UniversityFields, FieldProblem> & Record<Stage, 'seeLines'>>;

/** `id` is the university being edited, or the id that a new one will get. */
export function formProblems(library: Library, id: string, form: UniversityForm): FormProblems {
  const guide = guideFor(library, form.newSubjects);
  // A table that cannot be read sets no ceiling, so that its own problem is the only one shown.
  const fullTotal = (stage: Stage): number =>
    form.locked[stage] || !isTableValid(form[stage], guide) ? Infinity : fullTotalOf(rulesOf(form[stage], guide));
  const within = (typed: string, max: number): FieldProblem | null =>
    numberProblem(typed, { min: 0, max: POINTS_MAX }) ??
    (numberIn(typed) > max ? { code: 'overFullTotal', max } : null);
  const others = allUniversities(library).filter((university) => university.id !== id);

  const found = {
    name: textProblem(form.name, UNIVERSITY_NAME_MAX, true),
    faculty: textProblem(form.faculty, UNIVERSITY_NAME_MAX),
    route: textProblem(form.route, UNIVERSITY_NAME_MAX),
    admissionYear: numberProblem(form.admissionYear, { min: 2000, max: 2100, whole: true }),
    priority: numberProblem(form.priority, { min: 1, max: others.length + 1, whole: true, required: true }),
    targetScore: within(form.targetScore, fullTotal('commonTest')),
    cutOffScore: within(form.cutOffScore, fullTotal('cutOff') || fullTotal('commonTest')),
    passingValue:
      form.passingUnit === 'percent'
        ? numberProblem(form.passingValue, { min: 0, max: 100 })
        : within(form.passingValue, tidy(fullTotal('commonTest') + fullTotal('secondStage'))),
    note: textProblem(form.note, NOTE_MAX),
    ...Object.fromEntries(STAGES.map((stage) => [stage, isTableValid(form[stage], guide) ? null : 'seeLines'])),
  };
  return Object.fromEntries(Object.entries(found).filter(([, problem]) => problem));
}
