import { paperSubjectId } from '../records/ids';
import type { Slot } from '../records/university';

export type Option = Slot['options'][number];

/** Adds up the weights of a subject that is named twice. */
export function optionOf(terms: readonly (readonly [string, number])[]): Option {
  const weights = new Map<string, number>();
  for (const [id, weight] of terms) weights.set(id, (weights.get(id) ?? 0) + weight);
  return Object.fromEntries(weights);
}

export const renamed = (option: Option, rename: (subjectId: string) => string): Option =>
  optionOf(Object.entries(option).map(([id, weight]) => [rename(id), weight]));

/** Catalog papers counted together, by weight. */
const blend = (weights: Readonly<Record<string, number>>): Option =>
  Object.fromEntries(Object.entries(weights).map(([paper, weight]) => [paperSubjectId(paper), weight]));

export const oneOf = (...papers: readonly string[]): Option[] => papers.map((paper) => blend({ [paper]: 1 }));

const pairsOf = (...papers: readonly string[]): Option[] =>
  papers.flatMap((first, at) => papers.slice(at + 1).map((second) => blend({ [first]: 1, [second]: 1 })));

export const english = (reading: number, listening: number): Option => blend({ reading, listening });

export const JAPANESE = oneOf('japanese');
export const JAPANESE_WITHOUT_KANBUN = [blend({ modernJapanese: 110, classicalJapanese: 45 })];
export const SOCIAL = oneOf('geography', 'japaneseHistory', 'worldHistory', 'ethics', 'politics');
export const MATH = [blend({ math1A: 1, math2BC: 1 })];
export const SCIENCE = oneOf('physics', 'chemistry', 'biology', 'earthScience');
export const SCIENCE_PAIRS = pairsOf('physics', 'chemistry', 'biology', 'earthScience');
export const BASIC_SCIENCE_PAIRS = pairsOf('basicPhysics', 'basicChemistry', 'basicBiology', 'basicEarthScience');
export const ENGLISH = [english(1, 1)];
export const INFORMATION = oneOf('information');
