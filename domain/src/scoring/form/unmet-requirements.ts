import type { Library } from '../../records/library';
import { allSubjects } from '../../records/select';
import { scoreTable } from '../score-table';
import { buildSheet } from '../sheet';
import type { SubjectFacts, SubjectGuide } from '../subject-guide';
import { subjectIdsOf, type TableRules } from '../table-rules';

interface UnmetRequirement {
  readonly candidates: readonly SubjectFacts[];
  /** The candidates that the student lacks. With none, the table asks for one paper twice. */
  readonly addable: readonly SubjectFacts[];
}

/** Where the student's subjects cannot fill a table being typed, counting those that saving it will create. */
export function unmetRequirements(
  library: Library,
  rules: TableRules,
  guide: SubjectGuide,
): readonly UnmetRequirement[] {
  const subjects = allSubjects(library);
  const coming = subjectIdsOf(rules.slots)
    .map(guide.of)
    .filter((facts) => !facts.paper && !facts.taken && !facts.archived)
    .filter((facts) => facts.secondStage || guide.offered.some(({ key }) => key === facts.key))
    .map(({ key, name, category, fullMarks, secondStage }) => {
      const data = { name: name.ja, category, fullMarks, secondStage, archived: false };
      return { type: 'subject' as const, id: key, updatedAt: '', deleted: false, data };
    });

  const score = scoreTable(rules, buildSheet(coming.length > 0 ? [...subjects, ...coming] : subjects, []));
  if (typeof score === 'string' || score.requirementMet) return [];
  const unmet = score.slots.filter((slot) => !slot.requirementMet);
  return [...new Map(unmet.map((slot) => [slot.candidates.join(), slot.candidates])).values()].map((ids) => {
    const candidates = ids.map(guide.of);
    return { candidates, addable: candidates.filter((facts) => !facts.taken && (facts.paper || facts.archived)) };
  });
}
