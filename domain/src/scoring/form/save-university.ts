import { deepEqual } from 'fast-equals';
import type { Language } from '../../catalog/papers';
import { type Change, put, putPreference, remove } from '../../records/change';
import { weightTableId } from '../../records/ids';
import type { Library } from '../../records/library';
import { allUniversities, liveRecord, subjectsById, tableOf } from '../../records/select';
import { FULL_MARKS_MAX, type SubjectData } from '../../records/subject';
import { listLast } from '../../records/subject-changes';
import { parseTypedNumber } from '../../records/typed-text';
import { STAGES, type Stage, type UniversityData } from '../../records/university';
import type { SubjectFacts } from '../subject-guide';
import { subjectIdsOf, type TableRules, unknownRules } from '../table-rules';
import { numberIn } from './line';
import { rulesOf } from './table-form';
import { guideFor, type UniversityForm } from './university-form';

function dataOf(form: UniversityForm): UniversityData {
  const passing = parseTypedNumber(form.passingValue);
  return {
    name: form.name.trim(),
    faculty: form.faculty.trim() || null,
    route: form.route.trim() || null,
    admissionYear: parseTypedNumber(form.admissionYear),
    targetScore: parseTypedNumber(form.targetScore),
    cutOffScore: parseTypedNumber(form.cutOffScore),
    passingTotal: passing === null ? null : { value: passing, unit: form.passingUnit },
    note: form.note.trim() || null,
  };
}

/** Whether the stored table has a rule that this app does not know. Such a table is never written. */
export function isLocked(library: Library, universityId: string, stage: Stage): boolean {
  const table = tableOf(library, universityId, stage);
  return table !== undefined && unknownRules(table.data).length > 0;
}

function subjectDataOf(
  { name, category, fullMarks, paper, secondStage }: SubjectFacts,
  language: Language,
): SubjectData {
  return { name: name[language], category, fullMarks, archived: false, paper: paper?.id, secondStage };
}

/** Adds a paper that a table needs to the student's subjects, or brings it back from the archive. */
export function takeSubject(library: Library, facts: SubjectFacts, language: Language): Change[] {
  const data = subjectsById(library).get(facts.ownId)?.data ?? subjectDataOf(facts, language);
  return [put('subject', facts.ownId, { ...data, archived: false }), listLast(library, [facts.ownId])];
}

function subjectsToCreate(
  library: Library,
  form: UniversityForm,
  tables: readonly TableRules[],
  language: Language,
): Change[] {
  const guide = guideFor(library, form.newSubjects);
  const slots = tables.flatMap((table) => table.slots);
  const created = subjectIdsOf(slots)
    .filter((id) => !subjectsById(library).has(id))
    .map(guide.of)
    .filter((facts) => !facts.paper && (facts.secondStage || form.newSubjects.some(({ id }) => id === facts.key)));

  const changes = created.map((facts) => {
    // Second-stage papers are mostly marked out of their points, and each result can still state its own full marks.
    const points = slots.find((slot) => slot.options.some((option) => facts.key in option))?.points ?? 0;
    const fullMarks = facts.secondStage && points >= 1 ? Math.min(FULL_MARKS_MAX, Math.round(points)) : facts.fullMarks;
    return put('subject', facts.key, subjectDataOf({ ...facts, fullMarks }, language));
  });
  return changes.length > 0
    ? [
        ...changes,
        listLast(
          library,
          changes.map(({ id }) => id),
        ),
      ]
    : [];
}

/**
 * The write for a form that has no problems. Of a stored university it writes only what differs from `opened`, so
 * that another device's edits to the rest survive.
 */
export function saveUniversity(
  library: Library,
  id: string,
  { form, opened }: { readonly form: UniversityForm; readonly opened: UniversityForm },
  language: Language,
): Change[] {
  const stored = liveRecord(library.university, id)?.data;
  const guide = guideFor(library, form.newSubjects);
  const before = dataOf(opened);
  const edited = Object.entries(dataOf(form)).filter(
    ([key, value]) => !deepEqual(value, before[key as keyof UniversityData]),
  );
  const changes = [put('university', id, stored ? { ...stored, ...Object.fromEntries(edited) } : dataOf(form))];

  const written: TableRules[] = [];
  for (const stage of STAGES) {
    const locked = form.locked[stage];
    const rules = locked ?? rulesOf(form[stage], guide);
    const untouched = stored && (locked || deepEqual(rules, rulesOf(opened[stage], guide)));
    if (untouched || isLocked(library, id, stage)) continue;
    const tableId = weightTableId(id, stage);
    if (locked || rules.slots.length > 0)
      changes.push(put('weightTable', tableId, { ...rules, universityId: id, stage }));
    else if (tableOf(library, id, stage)) changes.push(remove('weightTable', tableId));
    written.push(rules);
  }

  if (!stored || form.priority !== opened.priority) {
    const order = allUniversities(library).flatMap((university) => (university.id === id ? [] : [university.id]));
    order.splice(numberIn(form.priority) - 1, 0, id);
    changes.push(putPreference('universityOrder', order));
  }
  return [...subjectsToCreate(library, form, written, language), ...changes];
}
