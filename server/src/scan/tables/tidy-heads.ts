import { paperOfLabel } from '@grade/domain/catalog/match-label';
import { FOREIGN } from '../text/header-words';
import { isUnderstood, namesLine, type Text } from '../text/token';

type Heads = readonly (readonly Text[])[];

/** Where each row has a subject of its own and then some other word, that word is a note such as a teacher's name. */
export function withoutNotes(ofRows: Heads): Heads {
  const noted = ofRows.filter(([head]) => head && !isUnderstood(head)).map((heads) => heads.find(namesLine));
  const subjects = new Set(noted.filter((text) => text?.subject));
  return subjects.size > Math.max(2, 0.7 * ofRows.length) ? ofRows.map((heads) => heads.filter(isUnderstood)) : ofRows;
}

/** A sum that follows the parts of one subject, as 計 follows 現代文 and 古文 under 国語, is that subject's own line. */
export function withSubjectSums(all: Heads): Heads {
  const isPart = ({ subject }: Text): boolean => !subject || paperOfLabel(subject.name)?.partOf !== undefined;
  const summed = all.flatMap(([head, subject]) => {
    if (!head?.total || !subject?.subject) return [];
    const others = all.flatMap(([other, outer]) => (other && other !== head && outer === subject ? [other] : []));
    return others.length > 1 && others.every(isPart) ? [subject] : [];
  });
  return all.map((heads) => {
    const [head, subject] = heads;
    if (!head || !subject || !summed.includes(subject) || head.subject) return heads;
    return head.total
      ? heads.slice(1)
      : [{ ...head, header: { ...head.header, distance: FOREIGN } }, ...heads.slice(1)];
  });
}
