import { paperById } from '@grade/domain/catalog/papers';
import { SECOND_STAGE_PAPERS } from '@grade/domain/catalog/second-stage-papers';
import { paperSubjectId } from '@grade/domain/records/ids';
import type { SubjectData } from '@grade/domain/records/subject';

export interface SampleSubject {
  readonly id: string;
  readonly data: SubjectData;
  /** The student's usual share of the marks at the start and at the end of the year. */
  readonly rates: readonly [number, number];
  readonly comments: readonly string[];
}

type Traits = [rates: SampleSubject['rates'], ...comments: string[]];

function paper(paperId: string, ...[rates, ...comments]: Traits): SampleSubject {
  const { name, category, fullMarks } = paperById(paperId)!;
  const data = { name: name.ja, category, fullMarks, archived: false, paper: paperId };
  return { id: paperSubjectId(paperId), data, rates, comments };
}

function written(
  key: keyof typeof SECOND_STAGE_PAPERS,
  fullMarks: number,
  ...[rates, ...comments]: Traits
): SampleSubject {
  const { subjectId, name, category } = SECOND_STAGE_PAPERS[key];
  return {
    id: subjectId,
    data: { name: name.ja, category, fullMarks, archived: false, secondStage: true },
    rates,
    comments,
  };
}

export const COMMON_SUBJECTS: readonly SampleSubject[] = [
  paper('japanese', [0.62, 0.76], '古文の主語を取り違えた。敬語から復習する。', '漢文は満点。小説に時間をかけすぎ。'),
  paper('geography', [0.52, 0.8], '統計の読み取りは安定してきた。', '地誌があやふや。アフリカと南米を見直す。'),
  paper('politics', [0.48, 0.7], '国際経済の用語が抜けている。'),
  paper('math1A', [0.7, 0.86], '確率で場合分けが漏れた。', '図形を後回しにしたら時間が足りた。'),
  paper('math2BC', [0.66, 0.87], '数列の誘導に乗れなかった。', '統計的な推測は得点源にできそう。'),
  paper('physics', [0.64, 0.92], '力学は全問正解。波の干渉が弱い。', '原子の公式を覚え直す。'),
  paper('chemistry', [0.55, 0.81], '無機の暗記不足。', '有機の構造決定が速くなった。'),
  paper('reading', [0.74, 0.89], '最後の大問まで届かなかった。', '設問を先に読むと10分余った。'),
  paper('listening', [0.66, 0.75], '1回読みで崩れた。毎朝シャドーイングを続ける。'),
  paper('information', [0.58, 0.84], 'プログラミングの添字でミス。', '用語問題は取れた。'),
];

export const SECOND_STAGE = {
  japanese: written('japanese', 100, [0.42, 0.5], '記述の要素が1つ足りない。'),
  math: written('math', 200, [0.4, 0.58], '2完2半。整数は方針が立たなかった。', '積分の計算ミスで15点落とした。'),
  science: written('science', 200, [0.39, 0.62], '化学の平衡計算に時間がかかる。', '電磁気の後半まで解けた。'),
  foreign: written('foreign', 150, [0.5, 0.61], '和訳は良い。英作文の冠詞で減点。'),
} as const;

export const WRITTEN_SUBJECTS: readonly SampleSubject[] = Object.values(SECOND_STAGE);
