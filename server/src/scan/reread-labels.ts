import { grow, heightOf } from './geometry';
import type { WordReader } from './read-words';
import type { Entry } from './tables/gather-entries';
import { describeText } from './text/describe-text';
import type { SubjectSpeller } from './text/subject-speller';

/** Margins, in heights of the line, and widths. A wider crop parts the strokes of Ⅲ. */
const LOOKS = [
  { x: 0.25, y: 0.12, stretch: 1.4 },
  { x: 0.1, y: -0.04, stretch: 1, soft: true },
];
/** A page with more unknown names than this is not about the student's subjects. */
const MOST_LABELS = 8;

/** Looks again at each label that is not surely one of the student's subjects, and keeps a better spelling. */
export async function rereadLabels(found: readonly Entry[], read: WordReader, spell: SubjectSpeller): Promise<Entry[]> {
  let entries = [...found];
  for (const { x, y, stretch, soft } of LOOKS) {
    const open = entries
      .filter(({ label }) => !label.total && !(label.subject?.sure && label.subject.own))
      .slice(0, MOST_LABELS);
    const words = await read(
      open.map(({ label: { box } }) => ({ box: grow(box, x * heightOf(box), y * heightOf(box)), stretch })),
      soft,
    );
    entries = entries.map((entry) => {
      const word = words[open.indexOf(entry)];
      const [text, ...more] = word ? describeText(word, spell) : [];
      const [before, after] = [entry.label.subject, text?.subject];
      const better = after && (!before || (after.sure && (after.own || !before.sure)));
      return better && more.length === 0 ? { ...entry, label: { ...entry.label, subject: after } } : entry;
    });
  }
  return entries;
}
