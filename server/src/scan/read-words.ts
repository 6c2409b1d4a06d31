import type { Mapping } from './geometry';
import { type GrayImage, soften } from './image/gray-image';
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

/** A `soft` look is at a softened photo. */
export type WordReader = (crops: readonly Omit<Crop, 'toImage'>[], soft?: boolean) => Promise<Word[]>;

/** Reads crops of the flattened page with PP-OCRv4, and their kana and doubtful letters with Tesseract too. */
export function wordReader(
  { paddle, japanese }: Readers,
  photo: GrayImage,
  toImage: Mapping,
  spell: SubjectSpeller,
): WordReader {
  return (crops, soft) => {
    const image = soft && crops.length > 0 ? soften(photo) : photo;
    const reread = async (stretch: Word): Promise<Word> =>
      needsSecondReader(stretch, spell) ? mergeReadings(stretch, await japanese(image, toImage, stretch.box)) : stretch;
    const words = textReader(paddle, image)(crops.map((crop) => ({ ...crop, toImage })));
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
