import { describe, expect, test } from 'vitest';
import { summaryOf } from './testing/typeset';

const SUBJECTS = ['国語', '数ⅠA', '物理'];
const read = (page, subjects = SUBJECTS) => summaryOf(page, subjects);

const WHOLE = ['国語 142 200 58.4 B', '数ⅠA 76 100 63.2 A', '物理 55 100 48.9 D'];
const UNGRADED = ['国語 142 200 58.4 -', '数ⅠA 76 100 63.2 -', '物理 55 100 48.9 -'];
const RAW_ONLY = ['国語 142 - - -', '数ⅠA 76 - - -', '物理 55 - - -'];

describe('one result in many layouts', () => {
  test.each([
    [
      'headers in any order, among means and ranks',
      `科目 | 平均点 | 評価 | 配点 | 順位 | 偏差値 | 素点 | 換算得点
       国語 | 110.5 | B | 200 | 812 | 58.4 | 142 | 71
       数学Ⅰ・A | 51.0 | A | 100 | 95 | 63.2 | 76 | 38
       物理 | 57.3 | D | 100 | 2210 | 48.9 | 55 | 28`,
      WHOLE,
    ],
    [
      'two rows of headers, the school before the nation',
      `| | 校内 | < | 全国 | < |
       科目 | 得点/配点 | 偏差値 | 順位 | 偏差値 | 順位 | ランク
       国語 | 142/200 | 52.0 | 80/210 | 58.4 | 812/9000 | B
       数学ⅠA | 76/100 | 55.1 | 61/208 | 63.2 | 95/8800 | A
       物理 | 55/100 | 44.7 | 70/99 | 48.9 | 2210/4100 | D`,
      WHOLE,
    ],
    [
      'subjects across',
      `科目 | 国語 | 数学ⅠA | 物理 | 合計
       満点 | 200 | 100 | 100 | 400
       平均点 | 110.5 | 51.0 | 57.3 | 218.8
       得点 | 142 | 76 | 55 | 273
       偏差値 | 58.4 | 63.2 | 48.9 | 57.0`,
      UNGRADED,
    ],
    [
      'subjects across, with full marks under their names',
      `区分 | 国語~(200) | 数学Ⅰ，~数学A~(100) | 物理~(100)
       全国平均点 | 110.5 | 51.0 | 57.3
       あなたの得点 | 142 | 76 | 55
       あなたの偏差値 | 58.4 | 63.2 | 48.9
       前回の得点 | 120 | 61 | 70`,
      UNGRADED,
    ],
    [
      'plain lines',
      `国語 142点/200点 偏差値 58.4 B判定
       数学ⅠA 100点中76点 偏差値 63.2 A判定
       物理 55/100 平均 57.3 偏差値 48.9 D判定`,
      WHOLE,
    ],
    [
      'an earlier exam beside this one',
      `| 前回 | < | 今回 | < |
       科目 | 得点 | 偏差値 | 得点 | 偏差値 | 満点
       国語 | 120 | 51.1 | 142 | 58.4 | 200
       数学ⅠA | 61 | 54.0 | 76 | 63.2 | 100
       物理 | 70 | 56.5 | 55 | 48.9 | 100`,
      UNGRADED,
    ],
    [
      'a history above, and judgements below',
      `成績推移
       科目 | 第1回 | 第2回
       国語 | 101 | 120
       数学ⅠA | 48 | 61
       物理 | 39 | 70

       今回の成績
       科目 | 得点 | 満点 | 偏差値
       国語 | 142 | 200 | 58.4
       数学ⅠA | 76 | 100 | 63.2
       物理 | 55 | 100 | 48.9

       志望校判定
       大学 | 得点 | 満点 | 偏差値 | 判定
       北西大学 理学部 物理 | 410 | 550 | 55.5 | C`,
      UNGRADED,
    ],
    [
      'two figures stacked in each cell',
      `科目 | 得点~配点 | 全国偏差値~校内偏差値
       国語 | 142~200 | 58.4~52.0
       数学ⅠA | 76~100 | 63.2~55.1
       物理 | 55~100 | 48.9~44.7`,
      UNGRADED,
    ],
    [
      'a numbered grade in brackets after the deviation',
      `科目 | 素点/満点 | 偏差値(ランク) | 前回偏差値
       国語 | 142/200 | 58.4(7) | 51.1
       数学ⅠA | 76/100 | 63.2(8) | 54.0
       物理 | 55/100 | 48.9(5) | 56.5`,
      ['国語 142 200 58.4 7', '数ⅠA 76 100 63.2 8', '物理 55 100 48.9 5'],
    ],
    [
      "each question's marks before their sum",
      `科目 | 第1問 | 第2問 | 第3問 | 計 | 満点 | 偏差値
       国語 | 45 | 47 | 50 | 142 | 200 | 58.4
       数学ⅠA | 30 | 26 | 20 | 76 | 100 | 63.2
       物理 | 20 | 20 | 15 | 55 | 100 | 48.9`,
      UNGRADED,
    ],
    [
      'a column of words between the subject and its figures',
      `科目 | 担当 | 素点 | 学年平均
       国語 | 見本 | 142 | 110.5
       数学ⅠA | 見本 | 76 | 51.0
       物理 | 見本 | 55 | 57.3`,
      RAW_ONLY,
    ],
    [
      'a legend for the figures in brackets',
      `※( )内は偏差値
       国語 142/200 (58.4)
       数学ⅠA 76/100 (63.2)
       物理 55/100 (48.9)`,
      UNGRADED,
    ],
    [
      'plain lines whose spaces were not read',
      '国語142/20058.4B\n数学ⅠA76/10063.2A\n物理55/10048.9D',
      WHOLE.map((line) => `${line} ?`),
    ],
    [
      'English lines whose spaces were not read',
      `Japanese:142/200,deviation58.4,gradeB
       MathIA:76/100,deviation63.2,gradeA
       Physics:55/100,dev1ation48.9,gradeD`,
      WHOLE,
    ],
    [
      "a university's converted scores before the papers' own",
      `北西大学 換算得点
       科目 | 得点
       国語 | 71
       数学ⅠA | 38
       物理 | 28

       科目 | 得点
       国語 | 142
       数学ⅠA | 76
       物理 | 55`,
      RAW_ONLY,
    ],
    [
      'a header missing under the name of an exam',
      `| 1学期 | < | 2学期 | < | <
       科目 | 中間 | 期末 | 得点 | 平均 |
       国語 | 101 | 120 | 142 | 110.5 | 3
       数学ⅠA | 48 | 61 | 76 | 51.0 | 0
       物理 | 39 | 70 | 55 | 57.3 | 1`,
      RAW_ONLY,
    ],
    [
      'ranks under a misread header',
      '| 国語 | 数学ⅠA | 物理\n得点 | 142 | 76 | 55\n学年組位 | 96/155 | 68/235 | 11/230',
      RAW_ONLY,
    ],
    [
      'scores out of full marks, in words',
      'Japanese: 142 out of 200\nMath IA: 76 out of 100\nPhysics: 55 out of 100',
      ['国語 142 200 - -', '数ⅠA 76 100 - -', '物理 55 100 - -'],
    ],
    [
      'a legend for two tiers',
      `上段：前回　下段：今回
       科目 | 得点
       国語 | 120~142
       数学ⅠA | 61~76
       物理 | 70~55`,
      RAW_ONLY,
    ],
    ['arrows from the last exam', '科目 | 得点\n国語 | 120→142\n数学ⅠA | 61→76\n物理 | 70→55', RAW_ONLY],
    [
      'headers that wrap inside a word',
      `科目 | 配点 | 得点~率 | 得~点 | 標準~偏差 | 偏差~値
       国語 | 200 | 71.0 | 142 | 31.5 | 58.4
       数学ⅠA | 100 | 76.0 | 76 | 21.3 | 63.2
       物理 | 100 | 55.0 | 55 | 22.8 | 48.9`,
      UNGRADED,
    ],
    [
      "a table of the school's figures before one of the nation's",
      `校内成績
       科目 | 得点 | 満点 | 偏差値
       国語 | 142 | 200 | 52.0
       数学ⅠA | 76 | 100 | 55.1
       物理 | 55 | 100 | 44.7

       全国成績
       科目 | 得点 | 満点 | 偏差値
       国語 | 142 | 200 | 58.4
       数学ⅠA | 76 | 100 | 63.2
       物理 | 55 | 100 | 48.9`,
      UNGRADED,
    ],
    [
      'a sum under the fields of each subject',
      `科目 | 分野 | 得点
       国語 | 知識~思考~計 | 60~82~142
       数学ⅠA | 知識~思考~計 | 40~36~76
       物理 | 知識~思考~計 | 30~25~55`,
      RAW_ONLY,
    ],
    [
      'the self-marked score beside the official one',
      '科目 | 自己採点 | 得点\n国語 | 140 | 142\n数学ⅠA | 79 | 76\n物理 | 51 | 55',
      RAW_ONLY,
    ],
    [
      'names spaced out to one width, and numbered',
      `科　　目 | 得　　点
       1.国　　語 | 142
       2.数学ⅠA | 76
       3.物　　理 | 55`,
      RAW_ONLY,
    ],
    [
      'advice in sentences under the table',
      `科目 | 得点
       国語 | 142
       数学ⅠA | 76
       物理 | 55
       次の模試までに毎日30分ずつ復習して得点を20上げましょう`,
      RAW_ONLY,
    ],
    [
      "a chart's scale among the headers",
      `科目 | 得点 | 満点 | 偏差値 | 30 | 40 | 50 | 60 | 70
       国語 | 142 | 200 | 58.4 | | | | |
       数学ⅠA | 76 | 100 | 63.2 | | | | |
       物理 | 55 | 100 | 48.9 | | | | |`,
      UNGRADED,
    ],
    [
      'remarks between the score and the deviation',
      `科目 | 得点 | 満点 | 講評 | 偏差値
       国語 | 142 | 200 | 良好です | 58.4
       数学ⅠA | 76 | 100 | 好調です | 63.2
       物理 | 55 | 100 | 復習が先 | 48.9`,
      UNGRADED,
    ],
    [
      'a pair that lost its slash',
      '国語 142/200 偏差値 58.4\n数学ⅠA 76 100 偏差値 63.2\n物理 55/100 偏差値 48.9',
      UNGRADED,
    ],
    [
      'percentages under a bare sign',
      '科目 | % | 得点\n国語 | 71.0 | 142\n数学ⅠA | 76.0 | 76\n物理 | 55.0 | 55',
      RAW_ONLY,
    ],
    [
      'full marks in brackets after each score, across',
      '科目 | 国語 | 数学ⅠA | 物理\n得点(配点) | 142(200) | 76(100) | 55(100)\n偏差値 | 58.4 | 63.2 | 48.9',
      UNGRADED,
    ],
    [
      'a scope that went unread between two others',
      `| | 偏差値 | < | <
       科目 | 得点/配点 | 全国 | | 校内
       国語 | 142/200 | 58.4 | 55.0 | 52.0
       数学ⅠA | 76/100 | 63.2 | 60.3 | 55.1
       物理 | 55/100 | 48.9 | 46.2 | 44.7`,
      UNGRADED,
    ],
    [
      "a site's tabs over the headers",
      `成績概要 | 設問別 | 志望校 | 過去の成績
       科目 | 得点 | 満点 | 偏差値
       国語 | 142 | 200 | 58.4
       数学ⅠA | 76 | 100 | 63.2
       物理 | 55 | 100 | 48.9`,
      UNGRADED,
    ],
    [
      'rows of scopes beside each score',
      `科目 | 得点 | 配点 | 母集団 | 偏差値 | 順位
       国語 | 142 | 200 | 校内~全国 | 52.0~58.4 | 80~812
       数学ⅠA | 76 | 100 | 校内~全国 | 55.1~63.2 | 61~95
       物理 | 55 | 100 | 校内~全国 | 44.7~48.9 | 70~2210`,
      UNGRADED,
    ],
    [
      'means that span their scopes, under the score',
      `科目 | | 国語 | 数学ⅠA | 物理
       得点 | | 142 | 76 | 55
       平均点 | 校内~全国 | 120.1~110.5 | 58.3~51.0 | 60.2~57.3`,
      RAW_ONLY,
    ],
    [
      'letters for 観点 before the grade',
      `科目 | 得点 | 知識 | 思考 | 評定
       国語 | 142 | A | B | 4
       数学ⅠA | 76 | A | A | 5
       物理 | 55 | B | C | 3`,
      ['国語 142 - - 4', '数ⅠA 76 - - 5', '物理 55 - - 3'],
    ],
    [
      'pairs that wrap at their slash',
      '科目 | 得点 | 偏差値\n国語 | 142~/200 | 58.4\n数学ⅠA | 76~/100 | 63.2\n物理 | 55~/100 | 48.9',
      UNGRADED,
    ],
    [
      'marks for each 観点 before their sum',
      `| 知識・技能 | < | 思考・判断 | < | 合計 | <
       科目 | 得点 | 配点 | 得点 | 配点 | 得点 | 配点
       国語 | 80 | 100 | 62 | 100 | 142 | 200
       数学ⅠA | 50 | 70 | 26 | 30 | 76 | 100
       物理 | 34 | 60 | 21 | 40 | 55 | 100`,
      ['国語 142 200 - -', '数ⅠA 76 100 - -', '物理 55 100 - -'],
    ],
  ])('%s', async (_, page, lines) => expect(await read(page)).toEqual(lines));
});
