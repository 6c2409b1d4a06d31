import { known } from '../records/fields';
import type { Library } from '../records/library';
import {
  allResults,
  allSubjects,
  allUniversities,
  type Result,
  type Subject,
  type University,
} from '../records/select';
import { CATEGORIES, type Category } from '../records/subject';
import { examTypeOf, filterChoices, providerKey, type ShownExamType } from './analysis-filter';
import { subjectWordIn, telltaleTest } from './telltale-names';

/** Every text that the student typed reaches a share image through these, and in no other way. */
export interface Names {
  university(university: University): string;
  /** Faculty and route. */
  course(university: University): string;
  result(result: Result): string;
  subject(subject: Subject): string;
  /** Empty for a result with no provider. */
  provider(result: Result): string;
  grade(typed: string | null | undefined): string;
  comment(typed: string | null | undefined): string;
}

export const TYPED_NAMES: Names = {
  university: ({ data }) => data.name,
  course: ({ data }) => [data.faculty, data.route].filter(Boolean).join(' '),
  result: ({ data }) => data.name,
  subject: ({ data }) => data.name,
  provider: ({ data }) => data.provider?.trim() ?? '',
  grade: (typed) => typed?.trim() ?? '',
  comment: (typed) => typed?.trim() ?? '',
};

/** What stands in for a hidden name, in the student's language. Numbers start at 1. */
export interface StandIns {
  choice(priority: number): string;
  provider(number: number): string;
  examType(type: ShownExamType): string;
  category(category: Category): string;
}

const MASK = '＊＊';

export function hiddenNames(library: Library, standIns: StandIns): Names {
  // Deleted universities too: one that the student has given up on is no less private.
  const tells = telltaleTest([...library.university.values()].map(({ data }) => data));
  const providers = [...filterChoices(allResults(library)).providers.keys()];

  const masked = ({ data }: Subject): string =>
    MASK + (subjectWordIn(data.name) ?? standIns.category(known(CATEGORIES, data.category)));
  const maskedSubjects = allSubjects(library).filter(({ data }) => tells(data.name));

  return {
    university: ({ id }) => standIns.choice(allUniversities(library).findIndex((each) => each.id === id) + 1),
    course: () => '',
    result: (result) => standIns.examType(examTypeOf(result)),
    subject(subject) {
      if (!tells(subject.data.name)) return subject.data.name;
      const alike = maskedSubjects.filter((each) => masked(each) === masked(subject));
      return masked(subject) + (alike.length > 1 ? ` ${alike.findIndex(({ id }) => id === subject.id) + 1}` : '');
    },
    provider(result) {
      const typed = TYPED_NAMES.provider(result);
      return tells(typed) ? standIns.provider(providers.indexOf(providerKey(result)) + 1) : typed;
    },
    // Three characters are enough for 京大A.
    grade: (typed) => (tells(typed ?? '') ? '' : TYPED_NAMES.grade(typed)),
    comment: () => '',
  };
}
