/** What most applicants to national universities sit. The student swaps the chosen papers for their own. */
export const PAPER_SETS: Readonly<Record<'science' | 'humanities', readonly string[]>> = {
  science: [
    'japanese',
    'geography',
    'math1A',
    'math2BC',
    'physics',
    'chemistry',
    'reading',
    'listening',
    'information',
  ],
  humanities: [
    'japanese',
    'japaneseHistory',
    'politics',
    'math1A',
    'math2BC',
    'basicBiology',
    'basicEarthScience',
    'reading',
    'listening',
    'information',
  ],
};
