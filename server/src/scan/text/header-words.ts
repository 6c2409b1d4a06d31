/** What the figures under a header are. `other` is anything that merely looks like a score. */
export type Role = 'raw' | 'full' | 'deviation' | 'grade' | 'percent' | 'other';

export interface HeaderMeaning {
  readonly role?: Role;
  /** How far the figures are from the wanted ones, which are the student's own, national and current. */
  readonly distance?: number;
  /** Heads a table or row that is not this exam's scores: history, single questions, universities. */
  readonly aside?: boolean;
  /** Heads the subjects' names. */
  readonly stub?: boolean;
}

/** Figures at this distance or more belong to someone else or to another exam. */
export const FOREIGN = 10;

const WORDS: readonly (readonly [HeaderMeaning, string])[] = [
  // These mean nothing, but would be taken for a misread 前年.
  [{}, '前半 午前'],
  [
    { role: 'raw' },
    '得点 素点 粗点 点数 考査点 試験点 テスト点 本人点 個人点 採点結果 スコア 評点 earned achieved awarded scored score scores rawscore rawmark rawmarks raw mark marks points result obtained',
  ],
  [{ role: 'raw', distance: 1 }, '自己採点'],
  [
    { role: 'full' },
    '満点 配点 available fullmarks fullmark fullscore totalmarks full max maximum maxscore maxmarks maxpoints outof possible pointspossible',
  ],
  [
    { role: 'deviation' },
    '偏差値 偏差 ss deviation deviationvalue deviationscore dev tscore standardscore stdscore hensachi t得点 標準得点',
  ],
  [
    { role: 'grade' },
    '評価 評定 判定 段階 レベル ランク ゾーン 到達度 等級 スタナイン gtz grade level band rating stanine',
  ],
  [{ role: 'percent' }, '得点率 正答率 正解率 得点割合 割合 達成率 % percent percentage rate scorerate accuracy'],
  [
    { role: 'other' },
    '順位 席次 人数 者数 標準偏差 単位 欠課 欠席 出席 時数 時間 時限 問題数 正答数 正解数 設問数 番号 コード 増減 前回比 前回差 得点差 点差 ' +
      '提出 小テスト 課題 宿題 出欠 遅刻 早退 日数 受験者 志願者 母数 上位 パーセンタイル 伸び 変化 変動 問数 誤答 無答 倍率 ページ ' +
      'との差 z得点 観点 観点別学習状況 知識 技能 思考 態度 主体性 備考 分布 コメント 講評 アドバイス 教室 価格 金額 単価 数量 rank ranking position percentile candidates students standarddeviation stddev sd ' +
      'credits change diff difference time room price qty no code attendance absences homework coursework effort entrants',
  ],
  [
    { role: 'other', distance: FOREIGN },
    '平均 換算 目標 最高 最低 中央値 ボーダー 合格者 予想 傾斜 平常点 基準点 合格点 必要 不足 average avg mean median converted scaled weighted target goal highest lowest',
  ],
  [{ distance: FOREIGN, aside: true }, '前回 前々回 前学期 先月 昨年 前年 過去の previous last prior'],
  [{ distance: -1 }, '全国 今回 本人 あなた 全体 national current you your this latest'],
  [{ distance: 1 }, '学年 現役 year cohort'],
  [
    { distance: 2 },
    '校内 学内 学校内 県内 道内 府内 都内 地域 系統 文理 国公立 私立 都道府県 地区 高卒 既卒 卒生 男女 コース 校舎 塾内 志望者 school local prefecture',
  ],
  [{ distance: 3 }, 'クラス 学級 組内 class'],
  [{ aside: true }, '推移 履歴 設問 大問 分野 単元 志望校 志望大 学部 trend question questions'],
  [{ stub: true }, '科目 教科 項目 subject subjects paper course'],
];

/** Longest first, so that 得点率 is not taken for 得点. */
export const HEADER_WORDS: readonly (readonly [string, HeaderMeaning])[] = WORDS.flatMap(([meaning, words]) =>
  words.split(' ').map((word) => [word, meaning] as const),
).sort(([a], [b]) => b.length - a.length);

/** Words that mean a score only when they stand alone: 成績 is also in every title. */
export const LONE_SCORE_WORDS = /^(?:成績|結果|点|本人|あなた)$/;
