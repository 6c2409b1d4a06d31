import { expect, test } from 'vitest';
import { PAPERS } from '../catalog/papers';
import { subjectWordIn, telltaleTest } from './telltale-names';

const tells = telltaleTest(
  [
    '京都大学',
    '日本大学',
    '会津大学（前期）',
    '国立 室蘭工業大学',
    'Mathematics Institute of Arden',
    'Tōyō University',
  ].map((name) => ({ name, targetScore: null })),
);

test.each([
  ...[
    '京大数学',
    '阪大英語',
    '京 大 数学',
    '数学（東工大）',
    '京都 英作文',
    '早稲田国語',
    '慶応小論文',
    '理三対策',
    '医学部面接',
  ],
  ...['会津数学', '室蘭物理', '日大英語', 'K大オープン', 'ＩＣＵ英語', 'Kyodai Math', 'Kyoto English', 'Arden essay'],
  ...['MIA Physics', 'toyo英語', 'Some Univ. mock'],
])('%s gives a university away', (name) => {
  expect(tells(name)).toBe(true);
});

test.each([
  ...PAPERS.flatMap(({ name, officialName }) => [name.ja, name.en, officialName]),
  ...[
    '日本史B',
    '二次数学',
    '数学Ⅲ',
    '英語 大問4',
    '英語大意要約',
    '小論文',
    '論理・表現',
    'Daily quiz',
    'Social Studies',
  ],
  ...['Mathematics', '河合塾', '駿台', '東進', 'ベネッセ', '代ゼミ', 'Z会'],
])('%s does not', (name) => {
  expect(tells(name)).toBe(false);
});

test('the school subject inside a name is found, and never in the university', () => {
  expect(
    ['京大数学', '東大物理基礎', '英語（阪大）', 'Kyodai math', '情報大 過去問', '京大対策'].map(subjectWordIn),
  ).toEqual(['数学', '物理基礎', '英語', 'Math', undefined, undefined]);
});
