import { parse, v5 } from 'uuid';

// Part of the stored format: another namespace would give every derived record a second id.
const NAMESPACE = parse('6f1d3c0e-8a4b-4e57-9c21-5b7e0d9a3f64');

/** The same parts give the same id on every device and account, so offline twins merge and never double. */
export function derivedId(type: string, ...parts: readonly string[]): string {
  return v5(JSON.stringify([type, ...parts]), NAMESPACE);
}

const paperIds = new Map<string, string>();

/** Remembered, since the table editor asks for the whole catalog at each keystroke. */
export function paperSubjectId(paper: string): string {
  const id = paperIds.get(paper) ?? derivedId('subject', paper);
  paperIds.set(paper, id);
  return id;
}

export const scoreId = (resultId: string, subjectId: string): string => derivedId('score', resultId, subjectId);
export const weightTableId = (universityId: string, stage: string): string =>
  derivedId('weightTable', universityId, stage);
export const planId = (universityId: string, baseResultId: string): string =>
  derivedId('plan', universityId, baseResultId);
export const preferenceId = (key: string): string => derivedId('preference', key);
export const labelAliasId = (label: string): string => derivedId('labelAlias', label);
