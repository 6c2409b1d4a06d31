const EVERYONE = ['japanese', 'math1A', 'math2BC', 'reading', 'listening', 'information'];

/** What most applicants to national universities sit. The student swaps the chosen papers for their own. */
export const PAPER_SETS: Readonly<Record<'science' | 'humanities', readonly string[]>> = {
  science: [...EVERYONE, 'geography', 'physics', 'chemistry'],
  humanities: [...EVERYONE, 'japaneseHistory', 'politics', 'basicBiology', 'basicEarthScience'],
};
