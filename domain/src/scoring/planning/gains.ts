import { type Change, put, remove } from '../../records/change';
import { planId } from '../../records/ids';
import type { Library } from '../../records/library';
import { liveRecord } from '../../records/select';
import { tidy } from '../exact';
import { buildSheet, type Mark, type Sheet } from '../sheet';
import { subjectIdsOf, type TableRules } from '../table-rules';

/** Subject id to the raw points that the student plans to add. */
export type Gains = Readonly<Record<string, number>>;

export const capOf = ({ raw, fullMarks }: Mark): number => (raw === null ? 0 : tidy(fullMarks - raw));

/** The sheet as planned. No gain passes full marks, and a blank stays blank. */
export function withGains(sheet: Sheet, gains: Gains): Sheet {
  const scores = sheet.scores.map((score) => {
    const gain = gains[score.subjectId];
    return gain && score.raw !== null ? { ...score, raw: Math.min(score.fullMarks, tidy(score.raw + gain)) } : score;
  });
  return buildSheet(sheet.subjects, scores, sheet.firstAnswered);
}

/** The student's scored or blank papers that the table can count. A 国語 made of parts is planned by its parts. */
export function papersInPlay({ slots }: TableRules, { roster, marks }: Sheet): readonly Mark[] {
  const named = subjectIdsOf(slots.filter((slot) => slot.points > 0)).flatMap((id) => {
    const mark = marks[roster.seatOf.get(id)?.index ?? -1];
    return mark ? (mark.parts ?? [mark]) : [];
  });
  return [...new Set(named)].filter(({ state }) => state === 'scored' || state === 'blank');
}

const NO_GAINS: Gains = {};

export const savedGains = (library: Library, universityId: string, baseResultId: string): Gains =>
  liveRecord(library.plan, planId(universityId, baseResultId))?.data.gains ?? NO_GAINS;

/** Replaces the named gains only, since one result can be the base of a plan for each stage. A 0 clears one. */
export function savePlan(library: Library, universityId: string, baseResultId: string, changed: Gains): Change[] {
  const id = planId(universityId, baseResultId);
  const merged = Object.entries({ ...savedGains(library, universityId, baseResultId), ...changed });
  const kept = merged.filter(([, gain]) => gain > 0);
  if (kept.length > 0) return [put('plan', id, { universityId, baseResultId, gains: Object.fromEntries(kept) })];
  return liveRecord(library.plan, id) ? [remove('plan', id)] : [];
}
