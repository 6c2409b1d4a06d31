import type { Mapping } from './geometry';
import type { GrayImage } from './image/gray-image';
import type { JapaneseReader } from './ocr/japanese-reader';
import type { PaddleModels } from './ocr/paddle-models';
import { type Crop, textReader } from './ocr/read-text';
import { mergeReadings } from './text/merge-readings';
import { needsSecondReader, stretchesOf } from './text/second-reading';
import type { SubjectSpeller } from './text/subject-speller';
import type { Word } from './text/word';

export interface Readers {
  readonly paddle: PaddleModels;
  readonly japanese: JapaneseReader;
}

export type WordReader = (crops: readonly Omit<Crop, 'toImage'>[]) => Promise<Word[]>;

/** Reads crops of the flattened page with PP-OCRv4, and their kana and doubtful letters with Tesseract too. */
export function wordReader(
  { paddle, japanese }: Readers,
  photo: GrayImage,
  toImage: Mapping,
  spell: SubjectSpeller,
): WordReader {
  const reread = async (stretch: Word): Promise<Word> =>
    needsSecondReader(stretch, spell) ? mergeReadings(stretch, await japanese(photo, toImage, stretch.box)) : stretch;

  return (crops) => {
    const words = textReader(paddle, photo)(crops.map((crop) => ({ ...crop, toImage })));
    return Promise.all(
      words.map(async (reading, at) => {
        const word = await reading;
        if (crops[at]?.only) return word;
        const stretches = await Promise.all(stretchesOf(word).map(reread));
        return { ...word, letters: stretches.flatMap(({ letters }) => letters) };
      }),
    );
  };
}
