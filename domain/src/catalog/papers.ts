import { paperSubjectId } from '../records/ids';
import type { Category } from '../records/subject';

export type Language = 'ja' | 'en';

/** One paper of the common test, as it has been set since 2025. */
export interface Paper {
  readonly id: string;
  readonly category: Category;
  readonly fullMarks: number;
  readonly officialName: string;
  /** The everyday name, which a subject picked from the catalog starts with. */
  readonly name: Readonly<Record<Language, string>>;
  /** Other spellings that cards and students use. */
  readonly shortForms: readonly string[];
  /** The paper that this one is a section of. The two never both count. */
  readonly partOf?: string;
}

function paper(
  id: string,
  category: Category,
  fullMarks: number,
  [officialName, ja, en]: readonly [string, string, string],
  shortForms: readonly string[],
  partOf?: string,
): Paper {
  return { id, category, fullMarks, officialName, name: { ja, en }, shortForms, partOf };
}

export const PAPERS: readonly Paper[] = [
  paper('japanese', 'japanese', 200, ['国語', '国語', 'Japanese'], []),
  paper(
    'modernJapanese',
    'japanese',
    110,
    ['国語（近代以降の文章）', '現代文', 'Modern Japanese'],
    ['現代文'],
    'japanese',
  ),
  paper('classicalJapanese', 'japanese', 45, ['国語（古文）', '古文', 'Classical Japanese'], ['古文'], 'japanese'),
  paper('classicalChinese', 'japanese', 45, ['国語（漢文）', '漢文', 'Classical Chinese'], ['漢文'], 'japanese'),
  paper('geography', 'social', 100, ['地理総合，地理探究', '地理', 'Geography'], ['地理']),
  paper('japaneseHistory', 'social', 100, ['歴史総合，日本史探究', '日本史', 'Japanese History'], ['日本史']),
  paper('worldHistory', 'social', 100, ['歴史総合，世界史探究', '世界史', 'World History'], ['世界史']),
  paper('ethics', 'social', 100, ['公共，倫理', '倫理', 'Ethics'], ['倫理']),
  paper('politics', 'social', 100, ['公共，政治・経済', '政治・経済', 'Politics and Economics'], ['政経']),
  paper(
    'generalSocial',
    'social',
    100,
    ['地理総合／歴史総合／公共', '地歴公', 'General Social Studies'],
    ['地歴公', '地/歴/公'],
  ),
  paper('math1A', 'math', 100, ['数学Ⅰ，数学Ａ', '数学ⅠA', 'Math IA'], ['数学ⅠA', '数ⅠA', 'IA']),
  paper('math1', 'math', 100, ['数学Ⅰ', '数学Ⅰ', 'Math I'], []),
  paper('math2BC', 'math', 100, ['数学Ⅱ，数学Ｂ，数学Ｃ', '数学ⅡBC', 'Math IIBC'], ['数学ⅡBC', '数ⅡBC', 'IIBC']),
  paper('basicPhysics', 'science', 50, ['物理基礎', '物理基礎', 'Basic Physics'], ['物基']),
  paper('basicChemistry', 'science', 50, ['化学基礎', '化学基礎', 'Basic Chemistry'], ['化基']),
  paper('basicBiology', 'science', 50, ['生物基礎', '生物基礎', 'Basic Biology'], ['生基']),
  paper('basicEarthScience', 'science', 50, ['地学基礎', '地学基礎', 'Basic Earth Science'], ['地基']),
  paper('physics', 'science', 100, ['物理', '物理', 'Physics'], ['物']),
  paper('chemistry', 'science', 100, ['化学', '化学', 'Chemistry'], ['化']),
  paper('biology', 'science', 100, ['生物', '生物', 'Biology'], ['生']),
  paper('earthScience', 'science', 100, ['地学', '地学', 'Earth Science'], ['地']),
  paper(
    'reading',
    'foreign',
    100,
    ['英語（リーディング）', '英語R', 'English Reading'],
    ['英語', 'リーディング', '英語R', '英R'],
  ),
  paper(
    'listening',
    'foreign',
    100,
    ['英語（リスニング）', '英語L', 'English Listening'],
    ['リスニング', '英語L', '英L'],
  ),
  paper('german', 'foreign', 200, ['ドイツ語', 'ドイツ語', 'German'], ['独']),
  paper('french', 'foreign', 200, ['フランス語', 'フランス語', 'French'], ['仏']),
  paper('chinese', 'foreign', 200, ['中国語', '中国語', 'Chinese'], ['中']),
  paper('korean', 'foreign', 200, ['韓国語', '韓国語', 'Korean'], ['韓']),
  paper('information', 'information', 100, ['情報Ⅰ', '情報Ⅰ', 'Information I'], ['情報', '情報I']),
];

const byId = new Map(PAPERS.map((each) => [each.id, each]));
const bySubjectId = new Map(PAPERS.map((each) => [paperSubjectId(each.id), each]));

export function paperById(id: string | null | undefined): Paper | undefined {
  return id ? byId.get(id) : undefined;
}

/** Names a paper that a table counts even when the student has no such subject. */
export function paperOfSubjectId(subjectId: string): Paper | undefined {
  return bySubjectId.get(subjectId);
}
