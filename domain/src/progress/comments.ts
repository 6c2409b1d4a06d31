import type { Library } from '../records/library';
import { allSubjects, type Result, type Subject, scoresOf } from '../records/select';

export interface SubjectComments {
  readonly subject: Subject;
  readonly comments: readonly { readonly result: Result; readonly text: string }[];
}

/** Subjects in the student's order, each with its comments in the order of `results`. */
export function commentsBySubject(library: Library, results: readonly Result[]): SubjectComments[] {
  return allSubjects(library)
    .map((subject) => ({
      subject,
      comments: results.flatMap((result) => {
        const text = scoresOf(library, result.id).get(subject.id)?.data.comment?.trim();
        return text ? [{ result, text }] : [];
      }),
    }))
    .filter(({ comments }) => comments.length > 0);
}
