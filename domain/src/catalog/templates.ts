import type { Slot } from '../records/university';
import {
  BASIC_SCIENCE_PAIRS,
  ENGLISH,
  INFORMATION,
  JAPANESE,
  MATH,
  type Option,
  oneOf,
  SCIENCE,
  SOCIAL,
} from './options';

const slot = (points: number, ...options: readonly Option[][]): Slot => ({ points, options: options.flat() });

const ANY_PAPER = [JAPANESE, SOCIAL, oneOf('math1A', 'math2BC'), SCIENCE, BASIC_SCIENCE_PAIRS, INFORMATION];

/** The usual shapes of a table. The points are the papers' own full marks, and are no university's weights. */
export const TEMPLATES = {
  nationalScience: [
    slot(200, JAPANESE),
    { ...slot(100, SOCIAL), firstAnswered: true },
    slot(200, MATH),
    slot(100, SCIENCE),
    slot(100, SCIENCE),
    slot(200, ENGLISH),
    slot(100, INFORMATION),
  ],
  nationalHumanities: [
    slot(200, JAPANESE),
    slot(100, SOCIAL),
    slot(100, SOCIAL),
    slot(200, MATH),
    slot(100, BASIC_SCIENCE_PAIRS, SCIENCE),
    slot(200, ENGLISH),
    slot(100, INFORMATION),
  ],
  privateScience: [slot(200, MATH), slot(100, SCIENCE), slot(200, ENGLISH)],
  privateHumanities: [slot(200, JAPANESE), slot(200, ENGLISH), slot(100, SOCIAL, oneOf('math1A', 'math2BC'))],
  englishAndBestTwo: [slot(200, ENGLISH), slot(100, ...ANY_PAPER), slot(100, ...ANY_PAPER)],
} satisfies Record<string, Slot[]>;

export type TemplateId = keyof typeof TEMPLATES;

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as readonly TemplateId[];
