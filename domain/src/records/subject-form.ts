import * as z from 'zod/mini';
import { paperOfLabel } from '../catalog/match-label';
import { type Paper, paperById } from '../catalog/papers';
import { textProblem, typedField, typedNumber } from './form-fields';
import type { Library } from './library';
import { allSubjects, type Subject } from './select';
import { FULL_MARKS_MAX, SUBJECT_NAME_MAX, type SubjectData } from './subject';
import { subjectOfPaper } from './subject-changes';
import { nameKey, parseTypedNumber } from './typed-text';

export const FULL_MARKS_RULE = { min: 1, max: FULL_MARKS_MAX, whole: true, required: true } as const;

export interface SubjectForm {
  name: string;
  category: string;
  fullMarks: string;
  secondStage: boolean;
  linked: boolean;
}

export function subjectFormOf(subject: Subject | undefined): SubjectForm {
  const { name = '', category = 'other', fullMarks = 100, secondStage, paper } = subject?.data ?? {};
  return { name, category, fullMarks: String(fullMarks), secondStage: Boolean(secondStage), linked: Boolean(paper) };
}

/** The subject as it stands now, with only what was typed since `opened`, so that another device's edits survive. */
export function withEdits(subject: Subject | undefined, opened: SubjectForm, typed: SubjectForm): SubjectForm {
  const edits = Object.entries(typed).filter(([field, value]) => value !== opened[field as keyof SubjectForm]);
  return { ...subjectFormOf(subject), ...Object.fromEntries(edits) };
}

export function subjectFormSchema(
  library: Library,
  subject: Subject | undefined,
): z.ZodMiniType<SubjectForm, SubjectForm> {
  const others = new Set(allSubjects(library).map(({ data }) => nameKey(data.name)));
  // Keeping its own name is always allowed, even beside a twin from another device.
  if (subject) others.delete(nameKey(subject.data.name));
  return z.object({
    name: typedField(
      (typed) =>
        textProblem(typed, SUBJECT_NAME_MAX, true) ?? (others.has(nameKey(typed)) ? { code: 'nameTaken' } : null),
    ),
    category: z.string(),
    fullMarks: typedNumber(FULL_MARKS_RULE),
    secondStage: z.boolean(),
    linked: z.boolean(),
  });
}

/** The paper that the subject is linked to, or else one that its name suggests and the student lacks. */
export function linkablePaper(library: Library, subject: Subject | undefined, form: SubjectForm): Paper | undefined {
  if (form.secondStage) return undefined;
  const suggested = paperOfLabel(form.name);
  return (
    paperById(subject?.data.paper) ?? (suggested && !subjectOfPaper(library, suggested.id) ? suggested : undefined)
  );
}

export function subjectDataOf(library: Library, subject: Subject | undefined, form: SubjectForm): SubjectData {
  return {
    name: form.name.trim(),
    category: form.category,
    fullMarks: parseTypedNumber(form.fullMarks) as number,
    archived: subject?.data.archived ?? false,
    secondStage: form.secondStage || null,
    // A paper from a newer catalog stays linked.
    paper: form.linked && !form.secondStage ? (subject?.data.paper ?? linkablePaper(library, subject, form)?.id) : null,
  };
}
