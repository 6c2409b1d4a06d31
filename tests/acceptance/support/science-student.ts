import { paperById } from '@grade/domain/catalog/papers';
import { exam, record, subject } from '@grade/domain/progress/testing/library-of';
import { preferenceId } from '@grade/domain/records/ids';
import type { AnyRecord } from '@grade/domain/records/record';
import { SCIENCE_STUDENT } from '@grade/domain/scoring/testing/students';

const papers = Object.keys(SCIENCE_STUDENT);
const named = (paper: string) => {
  const { id, data } = subject(paper);
  return record('subject', id, { ...data, name: paperById(paper)!.name.en });
};

/** The nine papers of the science set, under their English names. */
export const SCIENCE_SUBJECTS: readonly AnyRecord[] = [
  ...papers.map(named),
  record('preference', preferenceId('subjectOrder'), {
    key: 'subjectOrder',
    ids: papers.map((paper) => subject(paper).id),
  }),
];

/** A multiple-choice mock of those papers. Through Kyoto's engineering table it gives 171.0. */
export const MOCK: readonly AnyRecord[] = exam('2026-11-01', SCIENCE_STUDENT, { name: 'Autumn mock' }).filter(
  ({ type }) => type !== 'subject',
);
