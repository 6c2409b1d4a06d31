import { isTotalLabel, matchLabels, paperOfLabel } from '../../catalog/match-label';
import { PAPERS, type Paper } from '../../catalog/papers';
import { SECOND_STAGE_PAPERS } from '../../catalog/second-stage-papers';
import { paperSubjectId } from '../../records/ids';
import type { Library } from '../../records/library';
import { allSubjects, liveRecords, type Subject, subjectsById } from '../../records/select';
import { type Category, SUBJECT_NAME_MAX } from '../../records/subject';
import { nameKey } from '../../records/typed-text';
import { type Vocabulary, vocabulary, wordKey } from '../sheet/heading';
import type { Sheet } from '../sheet/read-sheet';
import { unusedId } from './unused-id';

export const NEW_SUBJECT = 'new';
export const IGNORE = 'ignore';

/** A subject label of the sheet, and where its values go. */
export interface LabelPlan {
  readonly label: string;
  /** A subject's id, `new` or `ignore`. */
  readonly target: string;
  /** The subject that takes the values. A new one is not stored yet. */
  readonly subject?: Subject;
  /** False for a guess that the student should check. */
  readonly sure: boolean;
  /** The first few cells under the label. */
  readonly samples: readonly string[];
}

interface Usage {
  good: number;
  bad: number;
  highest: number;
  statedFull?: number;
  readonly samples: string[];
}

const NOT_A_SUBJECT =
  /^(?:no|id|番号|通し番号|学年|学期|組|クラス|氏名|名前|)$|人数|者数|時間|番号|^年齢|hours|minutes/;
const CATEGORY_HINTS: readonly (readonly [RegExp, Category])[] = [
  [/数|math/, 'math'],
  [/英|外国語|論理表現|english/, 'foreign'],
  [/国|古|漢|現代文|言語文化|論文|japanese/, 'japanese'],
  [/地理|地歴|史|公|政|倫|社|history|social/, 'social'],
  [/理|物|化|生|地学|science/, 'science'],
  [/情報/, 'information'],
];

/** The student's subject names, and the labels that they have assigned before. */
export function ownVocabulary(library: Library): Vocabulary {
  const names = allSubjects(library).map(({ data }) => data.name);
  return vocabulary([...names, ...liveRecords(library.labelAlias).map(({ data }) => data.label)]);
}

function usageByLabel({ exams, problems }: Sheet): Map<string, Usage> {
  const usages = new Map<string, Usage>();
  const usageOf = (label: string, sample: string | false): Usage => {
    const usage = usages.get(label) ?? { good: 0, bad: 0, highest: 0, samples: [] };
    usages.set(label, usage);
    if (sample && usage.samples.length < 3) usage.samples.push(sample);
    return usage;
  };
  for (const { label, kind, value, text, headingFull } of exams.flatMap(({ values }) => values)) {
    if (label === undefined) continue;
    const usage = usageOf(label, kind === 'raw' && text);
    usage.statedFull = kind === 'full' ? Number(value) : (usage.statedFull ?? headingFull);
    if (kind === 'raw' || kind === 'deviation' || kind === 'full') usage.good += 1;
    if (kind === 'raw' && typeof value === 'number') usage.highest = Math.max(usage.highest, value);
  }
  for (const { label, text } of problems) if (label !== undefined) usageOf(label, text).bad += 1;
  return usages;
}

function newSubject(library: Library, label: string, paper: Paper | undefined, usage: Usage): Subject {
  const key = wordKey(label);
  const isFree = (id: string): boolean => !subjectsById(library).has(id);
  const linked = paper && isFree(paperSubjectId(paper.id)) ? paper : undefined;
  // The ids that the presets' tables name.
  const secondStage = Object.values(SECOND_STAGE_PAPERS).find(
    ({ subjectId, name }) => isFree(subjectId) && [name.ja, name.en].some((each) => wordKey(each) === key),
  );
  return {
    type: 'subject',
    id: linked
      ? paperSubjectId(linked.id)
      : (secondStage?.subjectId ?? unusedId('subject', nameKey(label), library.subject)),
    updatedAt: '',
    deleted: false,
    data: {
      name: label.slice(0, SUBJECT_NAME_MAX),
      category: paper?.category ?? CATEGORY_HINTS.find(([hint]) => hint.test(key))?.[1] ?? 'other',
      fullMarks: linked?.fullMarks ?? usage.statedFull ?? Math.max(100, Math.ceil(usage.highest / 100) * 100),
      archived: false,
      ...(linked && { paper: linked.id }),
      ...((secondStage || /[二2]次/.test(key)) && { secondStage: true }),
    },
  };
}

/** The student's choice wins, then the same name, a remembered label, the same paper, and the scanner's matching. */
export function matchSubjects(sheet: Sheet, library: Library, chosen: Readonly<Record<string, string>>): LabelPlan[] {
  const usages = usageByLabel(sheet);
  const labels = [...usages.keys()];
  const words = ownVocabulary(library);
  const subjects = [...allSubjects(library)].sort((a, b) => Number(a.data.archived) - Number(b.data.archived));
  const withId = (id: string | undefined): Subject | undefined => subjects.find((subject) => subject.id === id);
  const named = (name: string | null | undefined): Subject | undefined =>
    name ? subjects.find(({ data }) => nameKey(data.name) === nameKey(name)) : undefined;
  const aliases = new Map(liveRecords(library.labelAlias).map(({ data }) => [nameKey(data.label), data.subjectId]));
  const choices = new Map(Object.entries(chosen));
  const matches = matchLabels(
    labels,
    subjects.map(({ data }) => data.name),
  );
  const inCatalog = matchLabels(
    labels,
    PAPERS.map(({ name }) => name.ja),
  );

  return [...usages].map(([label, usage], index) => {
    const { samples } = usage;
    // 英語 alone may be reading or the whole of English, so it is tied to a paper only when the match is sure.
    const paper =
      inCatalog[index]?.sure || (wordKey(label).length > 2 && wordKey(label) !== 'english')
        ? paperOfLabel(label)
        : undefined;
    const certain =
      named(label) ??
      withId(aliases.get(nameKey(label))) ??
      (paper && subjects.find(({ data }) => data.paper === paper.id));
    const similar = named(matches[index]?.subject);
    // 英語 with a 150 in it is not the reading paper.
    const fits = matches[index]?.sure || usage.highest <= (similar?.data.fullMarks ?? 0);
    const match = certain ?? (fits ? similar : undefined);
    const isKnown = words.isSubject(label);
    const unwanted = isTotalLabel(label) || NOT_A_SUBJECT.test(wordKey(label)) || usage.good <= usage.bad;
    const fallback = isKnown || sheet.isExport || !unwanted ? NEW_SUBJECT : IGNORE;

    const choice = choices.get(label);
    const target = choice ?? match?.id ?? fallback;
    const subject = target === NEW_SUBJECT ? newSubject(library, label, paper, usage) : withId(target);
    const sure = match ? Boolean(certain ?? matches[index]?.sure) : isKnown || sheet.isExport || isTotalLabel(label);
    return { label, target, subject, sure: sure || choice !== undefined, samples };
  });
}
