import type { ScanResponse } from '@grade/domain/protocol/scan';
import { type Box, cornersOf } from './geometry';
import { decodePhoto } from './image/decode-photo';
import type { GrayImage } from './image/gray-image';
import { levelLight } from './image/level-light';
import { lookAgain } from './look-again';
import type { JapaneseReader } from './ocr/japanese-reader';
import type { PaddleModels } from './ocr/paddle-models';
import { textReader } from './ocr/read-text';
import { ScanError } from './scan-recognizer';
import { type Page, straighten } from './straighten';
import { findEntries } from './tables/find-entries';
import { findExam } from './text/find-exam';
import { mergeReadings } from './text/merge-readings';
import { needsSecondReader, stretchesOf } from './text/second-reading';
import { subjectSpeller } from './text/subject-speller';
import { tokenize } from './text/tokenize';
import type { Word } from './text/word';
import { crossCheck } from './values/cross-check';
import { makeLines } from './values/make-lines';
import { readValues } from './values/read-values';

export interface Readers {
  readonly paddle: PaddleModels;
  readonly japanese: JapaneseReader;
}

const noLines = (): ScanError => new ScanError('no_lines', 'No scores were found in the photo.');

/** The whole way from a photo to its lines. */
export async function readCard(readers: Readers, file: Uint8Array, subjects: readonly string[]): Promise<ScanResponse> {
  const photo = levelLight(await decodePhoto(file));
  const page = await straighten(readers.paddle, photo);
  if (!page) throw noLines();

  const words = await readWords(readers, photo, page);
  const entries = findEntries(tokenize(words, subjectSpeller(subjects)));
  const readings = await lookAgain(entries, (crops) =>
    textReader(readers.paddle, photo)(crops.map((crop) => ({ ...crop, toImage: page.toPhoto }))),
  );
  const lines = makeLines(crossCheck(readValues(entries, readings)), subjects);
  if (lines.length === 0) throw noLines();

  const share = (place: number, side: number): number => Math.round(1e4 * Math.min(1, Math.max(0, place / side))) / 1e4;
  const outlineOf = (box: Box): { x: number; y: number }[] =>
    cornersOf(box)
      .map(page.toPhoto)
      .map(({ x, y }) => ({ x: share(x, photo.width), y: share(y, photo.height) }));
  return { lines: lines.map(({ box, ...line }) => ({ ...line, outline: outlineOf(box) })), ...findExam(words) };
}

export async function readWords(
  { paddle, japanese }: Readers,
  photo: GrayImage,
  { boxes, toPhoto }: Page,
): Promise<Word[]> {
  const words = await textReader(paddle, photo)(boxes.map((box) => ({ box, toImage: toPhoto })));
  const reread = async (stretch: Word): Promise<Word> =>
    needsSecondReader(stretch) ? mergeReadings(stretch, await japanese(photo, toPhoto, stretch.box)) : stretch;
  return Promise.all(
    words.map(async (word) => {
      const stretches = await Promise.all(stretchesOf(word).map(reread));
      return { ...word, letters: stretches.flatMap(({ letters }) => letters) };
    }),
  );
}
