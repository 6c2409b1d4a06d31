import { renamed } from '../../catalog/options';
import { PAPERS } from '../../catalog/papers';
import type { Tables } from '../../catalog/presets';
import { secondStagePaperOf } from '../../catalog/second-stage-papers';
import { paperSubjectId } from '../../records/ids';
import { nameKey } from '../../records/typed-text';
import type { SubjectGuide } from '../subject-guide';
import { subjectIdsOf } from '../table-rules';
import type { SharedTable } from './shared-table';

/** A shared table's subject id to the id that the receiver's table will use in its place. */
export type Matches = Readonly<Record<string, string>>;

/**
 * Papers match by themselves. This matches the rest by name: the sender's typed subjects, and papers that the
 * receiver typed without a link. No two are matched to one subject, which would change the table's rules.
 */
export function matchSubjects({ tables, typedSubjects }: SharedTable, guide: SubjectGuide): Matches {
  const ids = subjectIdsOf(Object.values(tables).flatMap((table) => table.slots));
  const claimed = new Set(ids);
  const matches: Record<string, string> = {};

  for (const id of ids) {
    const typed = typedSubjects.find((subject) => subject.id === id)?.data;
    const facts = guide.of(id);
    if (!typed && facts.taken) continue;
    const listed = facts.paper ?? secondStagePaperOf(id);
    const names = (typed ? [typed.name] : Object.values(listed?.name ?? {})).map(nameKey);
    const secondStage = typed ? Boolean(typed.secondStage) : facts.secondStage;
    const catalog = typed && !secondStage ? PAPERS.map((paper) => guide.of(paperSubjectId(paper.id))) : [];

    const match = [...guide.offered, ...catalog].find(
      (own) =>
        own.secondStage === secondStage &&
        !claimed.has(own.key) &&
        (typed || !own.paper) &&
        Object.values(own.name).some((name) => names.includes(nameKey(name))),
    );
    if (!match) continue;
    matches[id] = match.key;
    claimed.add(match.key);
  }
  return matches;
}

export function withMatches(shared: SharedTable, matches: Matches): SharedTable {
  const tables: Tables = Object.fromEntries(
    Object.entries(shared.tables).map(([stage, table]) => {
      const slots = table.slots.map((slot) => ({
        ...slot,
        options: slot.options.map((option) => renamed(option, (id) => matches[id] ?? id)),
      }));
      return [stage, { ...table, slots }];
    }),
  );
  return { ...shared, tables, typedSubjects: shared.typedSubjects.filter(({ id }) => (matches[id] ?? id) === id) };
}
