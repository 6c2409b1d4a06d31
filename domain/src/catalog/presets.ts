import type { Slot, Stage, UniversityData } from '../records/university';
import {
  BASIC_SCIENCE_PAIRS,
  ENGLISH,
  english,
  INFORMATION,
  JAPANESE,
  MATH,
  oneOf,
  SCIENCE,
  SCIENCE_PAIRS,
  SOCIAL,
} from './options';
import type { Language } from './papers';
import { SECOND_STAGE_PAPERS } from './second-stage-papers';

export type Tables = Readonly<Partial<Record<Stage, { slots: Slot[]; rescaleTo?: number | null }>>>;

/** Whose tables they are. */
export type Heading = Pick<UniversityData, 'name' | 'faculty' | 'route' | 'admissionYear'>;

/** Only a table read from the university's own text belongs here. */
export interface Preset {
  readonly id: string;
  readonly heading: Readonly<Record<Language, Heading>>;
  readonly source: Readonly<Record<Language, string>>;
  readonly tables: Tables;
}

type SecondStagePoints = Partial<Record<keyof typeof SECOND_STAGE_PAPERS, number>>;

// The cut-off tables are left out: their English ratio is not confirmed.
function kyoto(
  id: string,
  [ja, en]: readonly [string, string],
  commonTest: Tables['commonTest'],
  secondStage: SecondStagePoints,
): Preset {
  const slots = Object.entries(secondStage).map(([key, points]) => ({
    points,
    options: [{ [SECOND_STAGE_PAPERS[key as keyof SecondStagePoints].subjectId]: 1 }],
  }));
  return {
    id,
    heading: {
      ja: { name: '京都大学', faculty: ja, route: '前期', admissionYear: 2027 },
      en: { name: 'Kyoto University', faculty: en, route: 'First round', admissionYear: 2027 },
    },
    source: { ja: '京都大学の2027年度入学者選抜要項', en: "Kyoto University's 2027 selection guide" },
    tables: { commonTest, secondStage: { slots } },
  };
}

export const PRESETS: readonly Preset[] = [
  kyoto(
    'kyoto-engineering-2027',
    ['工学部', 'Engineering'],
    {
      slots: [
        { points: 25, options: JAPANESE },
        { points: 50, options: SOCIAL, firstAnswered: true },
        { points: 25, options: MATH },
        { points: 12.5, options: oneOf('physics') },
        { points: 12.5, options: oneOf('chemistry', 'biology') },
        { points: 50, options: ENGLISH },
        { points: 50, options: INFORMATION },
      ],
    },
    { japanese: 100, math: 250, science: 250, foreign: 200 },
  ),
  kyoto(
    'kyoto-letters-2027',
    ['文学部', 'Letters'],
    {
      slots: [
        { points: 50, options: JAPANESE },
        { points: 25, options: SOCIAL },
        { points: 25, options: SOCIAL },
        { points: 50, options: MATH },
        { points: 50, options: [...BASIC_SCIENCE_PAIRS, ...SCIENCE_PAIRS] },
        { points: 50, options: [english(3, 1)] },
        { points: 15, options: INFORMATION },
      ],
      rescaleTo: 250,
    },
    { japanese: 150, social: 100, math: 100, foreign: 150 },
  ),
  kyoto(
    'kyoto-economics-science-2027',
    ['経済学部 理系', 'Economics (science track)'],
    {
      slots: [
        { points: 50, options: JAPANESE },
        { points: 50, options: SOCIAL, firstAnswered: true },
        { points: 50, options: MATH },
        { points: 50, options: SCIENCE, firstAnswered: true },
        { points: 50, options: [english(3, 1)] },
        { points: 50, options: INFORMATION },
      ],
    },
    { japanese: 150, math: 300, foreign: 200 },
  ),
];
