import { lookAgain } from './look-again';
import type { WordReader } from './read-words';
import { rereadLabels } from './reread-labels';
import { findEntries } from './tables/find-entries';
import type { SubjectSpeller } from './text/subject-speller';
import { tokenize } from './text/tokenize';
import type { Word } from './text/word';
import { crossCheck } from './values/cross-check';
import { makeLines, type PlacedLine } from './values/make-lines';
import { readValues } from './values/read-values';

/** The steps after reading. They see no image: `read` gives them another look at a place on the page. */
export async function readLines(
  words: readonly Word[],
  read: WordReader,
  spell: SubjectSpeller,
  subjects: readonly string[],
): Promise<PlacedLine[]> {
  const entries = await rereadLabels(findEntries(tokenize(words, spell)), read, spell);
  const readings = await lookAgain(entries, read);
  return makeLines(crossCheck(readValues(entries, readings)), subjects);
}
