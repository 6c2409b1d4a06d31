import type { Box, Mapping } from './geometry';
import { type GrayImage, soften } from './image/gray-image';
import type { JapaneseReader } from './ocr/japanese-reader';
import type { PaddleModels } from './ocr/paddle-models';
import { type Crop, textReader } from './ocr/read-text';
import { mergeReadings } from './text/merge-readings';
import { needsCloserLook, needsSecondReader, stretchesOf } from './text/second-reading';
import type { SubjectSpeller } from './text/subject-speller';
import type { Word } from './text/word';

export interface Readers {
  readonly paddle: PaddleModels;
  readonly japanese: JapaneseReader;
}

/** A `soft` look is at a softened photo. */
export type WordReader = (crops: readonly Omit<Crop, 'toImage'>[], soft?: boolean) => Promise<Word[]>;

export interface PageReader {
  /** Reads every box quickly, and those that came out weak again closely. */
  readonly skim: (boxes: readonly Box[]) => Promise<Word[]>;
  readonly read: WordReader;
}

/** Reads crops of the flattened page with PP-OCRv4, and their kana and doubtful letters with Tesseract too. */
export function pageReader(
  { paddle, japanese }: Readers,
  photo: GrayImage,
  toImage: Mapping,
  spell: SubjectSpeller,
): PageReader {
  let softened: GrayImage | undefined;

  async function withKana(word: Word, image: GrayImage): Promise<Word> {
    const reread = async (stretch: Word): Promise<Word> =>
      needsSecondReader(stretch, spell) ? mergeReadings(stretch, await japanese(image, toImage, stretch.box)) : stretch;
    const stretches = await Promise.all(stretchesOf(word).map(reread));
    return { ...word, letters: stretches.flatMap(({ letters }) => letters) };
  }

  const read: WordReader = (crops, soft) => {
    if (soft && crops.length > 0) softened ??= soften(photo);
    const image = (soft && softened) || photo;
    const words = textReader(paddle, image)(crops.map((crop) => ({ ...crop, toImage })));
    return Promise.all(words.map(async (word, at) => (crops[at]?.only ? word : withKana(await word, image))));
  };

  function skim(boxes: readonly Box[]): Promise<Word[]> {
    const quick = textReader(paddle, photo)(boxes.map((box) => ({ box, toImage, quick: true })));
    const closer = Promise.all(quick).then((words) => read(words.filter(needsCloserLook).map(({ box }) => ({ box }))));
    const clear = Promise.all(
      quick.map((reading) => reading.then(async (word) => (needsCloserLook(word) ? [] : withKana(word, photo)))),
    );
    return Promise.all([clear, closer]).then((words) => words.flat(2));
  }

  return { skim, read };
}
