import { type Change, put } from '../../records/change';
import { labelAliasId, scoreId } from '../../records/ids';
import type { Library } from '../../records/library';
import { LABEL_MAX } from '../../records/preference';
import { addSubjects } from '../../records/subject-changes';
import { nameKey } from '../../records/typed-text';
import { NEW_SUBJECT } from './match-subjects';
import type { ImportChoices, ImportPlan } from './plan-import';
import { unusedId } from './unused-id';

function subjectChanges({ labels }: ImportPlan, library: Library, choices: ImportChoices): Change[] {
  const created = new Map(
    labels.flatMap(({ target, subject }) =>
      target === NEW_SUBJECT && subject ? [[subject.id, subject.data] as const] : [],
    ),
  );
  // Remembered, so that the same sheet matches the same way next time, and the scanner learns the label too.
  const aliases = labels.flatMap(({ label, subject }) => {
    const needed = subject && (Object.hasOwn(choices.subjects ?? {}, label) || created.has(subject.id));
    return needed && label.length <= LABEL_MAX && nameKey(label) !== nameKey(subject.data.name)
      ? [put('labelAlias', labelAliasId(nameKey(label)), { label, subjectId: subject.id })]
      : [];
  });
  return [
    ...addSubjects(
      library,
      Array.from(created, ([id, data]) => ({ id, data })),
    ),
    ...aliases,
  ];
}

/** The one write that carries out a plan. */
export function importChanges(plan: ImportPlan, library: Library, choices: ImportChoices = {}): Change[] {
  if (!plan.ready) throw new Error('An import with open problems or questions cannot be written');
  const made = new Set<string>();
  const taken = { has: (id: string): boolean => made.has(id) || library.result.has(id) };
  const results = [...plan.added, ...plan.differing].flatMap(({ recorded, result, scores }) => {
    const resultId =
      recorded?.id ?? unusedId('result', `${result.date} ${result.examType} ${nameKey(result.name)}`, taken);
    made.add(resultId);
    return [
      put('result', resultId, result),
      ...scores.map((score) => put('score', scoreId(resultId, score.subjectId), { ...score, resultId })),
    ];
  });
  return [...subjectChanges(plan, library, choices), ...results];
}
