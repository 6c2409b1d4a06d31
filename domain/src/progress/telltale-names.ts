import { PAPERS } from '../catalog/papers';
import type { UniversityData } from '../records/university';

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFKC')
    .toLowerCase();
const squeeze = (text: string): string => fold(text).replace(/\s/g, '');
const latinWords = (text: string): string[] => fold(text).match(/[a-z]+/g) ?? [];

/** 京大, 阪大, 東工大, 医学部, Kyodai: the shape of a university's name, whichever it is. 大問 and 最大 are not. */
const NAME_SHAPE = /[^\s最拡]大(?![問意])|[^\s数]学部|学院|[理文][一二三]|univ|college|institute|faculty|[a-z]{2}dai\b/;

/** Universities that students name without 大, in both scripts, since the list may hold one and a subject the other. */
const BARE_NAMES = `
  東京 京都 大阪 名古屋 東北 九州 北海道 神戸 筑波 千葉 広島 岡山 金沢 熊本 横浜 横国 一橋 東工 医科歯科 お茶の水 農工 電通
  都立 旧帝 早稲田 わせだ ワセダ 慶應 慶応 早慶 上智 明治 青学 青山 立教 中央 法政 学習院 同志社 立命 関学 関関 慈恵 順天堂
  tokyo kyoto osaka nagoya tohoku kyushu hokkaido kobe tsukuba chiba hiroshima okayama kanazawa kumamoto yokohama
  hitotsubashi titech ochanomizu waseda keio sophia meiji aoyama rikkyo chuo hosei gakushuin doshisha ritsumeikan`
  .trim()
  .split(/\s+/);
const INITIALS = ['icu', 'sfc', 'march', 'gmarch'];

/** Longest first, so that 物理基礎 is found before 物理. */
const SUBJECT_WORDS = [
  ...PAPERS.flatMap(({ name }) => [name.ja, name.en]),
  ...['数学', '英語', '英作文', '古典', '地歴', '小論文', '面接', 'Math', 'English', 'History', 'Essay', 'Interview'],
].sort((a, b) => b.length - a.length);

const COMMON_WORDS = new Set([
  ...latinWords(
    'of the and for at in university college institute school national science sciences studies mathematics',
  ),
  ...SUBJECT_WORDS.flatMap(latinWords),
]);

/** What gives one of the student's own universities away: parts of a text, and whole Latin words. */
function telltalesOf({ name }: UniversityData): { parts: string[]; words: string[] } {
  const words = latinWords(name);
  const stem = squeeze(name)
    .replace(/(大学|大$|[(]).*/, '')
    .replace(/^(国立|公立|私立)/, '');
  const initials = words.filter((word) => !['of', 'the', 'and'].includes(word)).map((word) => word.charAt(0));
  return {
    parts: /^[ -~]*$/.test(stem) ? [] : [stem, stem.replace(/(府立|県立|市立|公立|学院|女子|工業|医科|教育).*/, '')],
    words: [...words.filter((word) => !COMMON_WORDS.has(word)), initials.join('')].filter((word) => word.length > 1),
  };
}

/** Makes the test of whether typed text names a university. It errs towards yes: a needless mask costs little. */
export function telltaleTest(universities: readonly UniversityData[]): (text: string) => boolean {
  const own = universities.map(telltalesOf);
  const parts = [...new Set([...BARE_NAMES, ...own.flatMap((each) => each.parts)])].filter((part) => part.length > 1);
  const words = new Set([...INITIALS, ...own.flatMap((each) => each.words)]);

  return (text) => {
    // 日本史 holds 日本, as in 日本大学, and gives nothing away.
    const squeezed = squeeze(text).replace(/日本[史語]/g, ' ');
    return (
      NAME_SHAPE.test(fold(text)) ||
      NAME_SHAPE.test(squeezed) ||
      parts.some((part) => squeezed.includes(part)) ||
      latinWords(text).some((word) => words.has(word))
    );
  };
}

/** The school subject inside a longer name: 数学 in 京大数学. It comes from a fixed list, so it is safe to show. */
export function subjectWordIn(name: string): string | undefined {
  const squeezed = squeeze(name);
  return SUBJECT_WORDS.find((word) => squeezed.replaceAll(`${squeeze(word)}大`, '').includes(squeeze(word)));
}
