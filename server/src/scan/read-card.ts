import type { ScanResponse } from '@grade/domain/protocol/scan';
import { type Box, cornersOf } from './geometry';
import { decodePhoto } from './image/decode-photo';
import { levelLight } from './image/level-light';
import { readLines } from './read-lines';
import { pageReader, type Readers } from './read-words';
import { ScanError } from './scan-recognizer';
import { straighten } from './straighten';
import { findExam } from './text/find-exam';
import { subjectSpeller } from './text/subject-speller';

const noLines = (): ScanError => new ScanError('no_lines', 'No scores were found in the photo.');

/** The whole way from a photo to its lines. */
export async function readCard(readers: Readers, file: Uint8Array, subjects: readonly string[]): Promise<ScanResponse> {
  const photo = levelLight(await decodePhoto(file));
  const page = await straighten(readers.paddle, photo);
  if (!page) throw noLines();

  const spell = subjectSpeller(subjects);
  const { skim, read } = pageReader(readers, photo, page.toPhoto, spell);
  const words = await skim(page.boxes);
  const lines = await readLines(words, read, spell, subjects);
  if (lines.length === 0) throw noLines();

  const share = (place: number, side: number): number => Math.round(1e4 * Math.min(1, Math.max(0, place / side))) / 1e4;
  const outlineOf = (box: Box): { x: number; y: number }[] =>
    cornersOf(box)
      .map(page.toPhoto)
      .map(({ x, y }) => ({ x: share(x, photo.width), y: share(y, photo.height) }));
  return { lines: lines.map(({ box, ...line }) => ({ ...line, outline: outlineOf(box) })), ...findExam(words) };
}
