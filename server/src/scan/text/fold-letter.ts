/** PP-OCRv4 has a Chinese dictionary, and answers with the first of each pair where a card prints the second. */
const PAIRS =
  '语語 满満 滿満 值値 顺順 础礎 历歴 歷歴 总総 经経 济済 论論 验験 评評 价価 價価 阶階 实実 查査 绩績 县県 计計 报報 ' +
  '换換 间間 问問 设設 别別 现現 汉漢 试試 级級 组組 个個 标標 结結 题題 类類 时時 况況 读読 记記 笔筆 单単 韩韓 德徳 伦倫 ' +
  '數数 學学 國国 內内 點点 说説 术術 乐楽 书書 业業 进進 测測 际際 对対 应応 变変 传伝 习習 练練 统統 骏駿 拟擬 战戦 开開 东東 贯績 續績 释経 卜ト 亍テ  ·・ •・ ‧・ 、, —- ─- −- –- ―-';

const FOLDED = new Map(PAIRS.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]));

/** The one form of a letter that later steps know. Numerals such as Ⅱ and ① stay whole. */
export function foldLetter(letter: string): string {
  const plain = letter.normalize('NFKC');
  return FOLDED.get(letter) ?? (plain.length === 1 && !/[Ⅰ-Ⅻ①-⑳]/.test(letter) ? plain : letter.charAt(0));
}
