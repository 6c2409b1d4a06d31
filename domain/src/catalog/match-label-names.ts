/** Spellings of each paper beyond those in the catalog. */
export const PAPER_SPELLINGS: Readonly<Record<string, readonly string[]>> = {
  japanese: ['国', 'Japanese Language', '国語総合', '国語計', '国語(現古漢)'],
  modernJapanese: ['国語(現代文)', '近代以降の文章', '現文'],
  geography: ['地理探究', '地総・地理探究', '地総・地理', '地総・地探', '地理総合・探究', '地理B'],
  japaneseHistory: [
    '日本史探究',
    '歴総・日本史探究',
    '歴総・日本史',
    '歴総・日探',
    '歴史総合・日本史',
    '日本史B',
    '日史',
  ],
  worldHistory: ['世界史探究', '歴総・世界史探究', '歴総・世界史', '歴総・世探', '歴史総合・世界史', '世界史B', '世史'],
  ethics: ['公・倫', '公共・倫', 'Public and Ethics', 'Civics and Ethics'],
  politics: ['公共・政経', '公・政経', 'Politics', 'Politics & Economics', 'Politics and Economy'],
  generalSocial: ['地総・歴総・公共', '地総・歴総・公'],
  math2BC: ['数学ⅡB'],
  basicPhysics: ['Physics Basics', 'Physics (Basic)'],
  basicChemistry: ['Chemistry Basics', 'Chemistry (Basic)'],
  basicBiology: ['Biology Basics', 'Biology (Basic)'],
  basicEarthScience: ['Earth Science Basics', 'Earth Science (Basic)'],
  reading: ['Reading', 'English R', '英語 Reading', '英語(筆記)', '英リーディング'],
  listening: ['Listening', 'English L', '英語 Listening', '英リスニング', '英語リス'],
  information: ['Information', 'Informatics', 'Informatics I'],
};

/** School courses and subject areas. They are no papers, and no misspelling of one either. */
export const COURSE_NAMES: readonly string[] = [
  '現代の国語 言語文化 論理国語 文学国語 国語表現 古典探究 古典 小論文',
  '地理総合 歴史総合 公共 現代社会 社会 地歴 公民 地歴公民 地理歴史 歴史',
  '数学 数学Ⅱ 数学Ⅲ 数学A 数学B 数学C 数学ⅢC 数学演習 理系数学 文系数学',
  '理科 理科基礎 科学と人間生活 理数探究',
  '外国語 英語コミュⅠ 英語コミュⅡ 英語コミュⅢ 英語コミュニケーションⅠ 英語コミュニケーションⅡ 英語コミュニケーションⅢ',
  '論理・表現Ⅰ 論理・表現Ⅱ 論理・表現Ⅲ 英語表現 英語演習 ライティング スピーキング',
  '情報Ⅱ 保健 体育 保健体育 家庭 家庭基礎 家庭総合 音楽 美術 書道 音楽Ⅰ 美術Ⅰ 書道Ⅰ 面接',
  'History Writing Speaking Economics Music Art',
].flatMap((line) => line.split(' '));
