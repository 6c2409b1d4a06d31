import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isTotalLabel, KNOWN_LABELS, matchLabels, paperOfLabel } from './match-label';
import { PAPERS } from './papers';

const subjectsOf = (labels, subjects) => matchLabels(labels, subjects).map((match) => match.subject);

describe('paperOfLabel', () => {
  it('knows every name in the catalog', () => {
    for (const paper of PAPERS)
      for (const name of [paper.officialName, paper.name.ja, paper.name.en, ...paper.shortForms])
        expect(paperOfLabel(name)?.id, name).toBe(paper.id);
  });

  it.each([
    ['数学Ⅰ・Ａ', 'math1A'],
    ['数1A', 'math1A'],
    ['数学①', 'math1A'],
    ['数学① 数学Ⅰ', 'math1'],
    ['数学②', 'math2BC'],
    ['Mathematics II, B, C', 'math2BC'],
    ['ﾘｽﾆﾝｸﾞ', 'listening'],
    ['English (Reading)', 'reading'],
    ['第1 歴総・世界史探究', 'worldHistory'],
    ['物理（第２解答科目）', 'physics'],
    ['公共，政治経済', 'politics'],
    ['情報1', 'information'],
  ])('reads %s as %s', (label, id) => expect(paperOfLabel(label)?.id).toBe(id));

  it.each(['数学', '数学Ⅲ', '数学Ⅱ', '論理国語', '歴史総合', '英語+L', '数学①②', '物里', ''])(
    'does not guess at %s',
    (label) => expect(paperOfLabel(label)).toBeUndefined(),
  );
});

describe('isTotalLabel', () => {
  it.each([
    '総合',
    '合計',
    '英語計',
    '英語+L',
    '英語＋Ｌ',
    '数学①②',
    '数学①＋②',
    '6教科総合',
    '5-7理系',
    '国数英',
    'Total',
  ])('takes %s for a total', (label) => expect(isTotalLabel(label)).toBe(true));
  it.each(['地理総合', '歴史総合，日本史探究', '総合英語', '国語', '第1科目 物理'])('takes %s for none', (label) =>
    expect(isTotalLabel(label)).toBe(false),
  );
});

describe('matchLabels', () => {
  it('matches across spellings and languages', () => {
    expect(
      matchLabels(
        ['数学Ⅱ・Ｂ・Ｃ', '英語コミュニケーションⅢ', '小論文', 'Math'],
        ['Math IIBC', '英コミュ3', '小論文', '数学'],
      ),
    ).toEqual(['Math IIBC', '英コミュ3', '小論文', '数学'].map((subject) => ({ subject, sure: true })));
  });

  it('never takes a different subject for a near one', () => {
    const labels = ['地学基礎', '数学Ⅲ', '化学基礎', '論理・表現Ⅱ', '総合', '現代文'];
    const subjects = ['地学', '数学', '生物基礎', '論理・表現Ⅲ', '国語'];
    expect(subjectsOf(labels, subjects)).toEqual(labels.map(() => null));
  });

  it('reads 英語 by its neighbours', () => {
    const subjects = ['英語R', '英語L'];
    expect(matchLabels(['英語', 'リスニング'], subjects)[0]).toEqual({ subject: '英語R', sure: true });
    expect(matchLabels(['英語'], subjects)[0]).toEqual({ subject: '英語R', sure: false });
    expect(subjectsOf(['英語', 'リーディング', 'リスニング'], subjects)).toEqual([null, '英語R', '英語L']);
    expect(subjectsOf(['英語', 'リーディング', 'リスニング'], ['英語'])).toEqual(['英語', null, null]);
    expect(subjectsOf(['英語', 'リーディング'], ['英語', 'リスニング'])).toEqual([null, '英語']);
  });

  it('offers a misspelling as a guess', () => {
    expect(matchLabels(['世界央探究'], ['世界史'])).toEqual([{ subject: '世界史', sure: false }]);
  });

  it('answers once per label and uses each subject at most once', () => {
    const names = fc.array(fc.oneof(fc.constantFrom(...KNOWN_LABELS), fc.string({ unit: 'grapheme' })));
    fc.assert(
      fc.property(names, names, (labels, subjects) => {
        const found = subjectsOf(labels, subjects);
        const used = found.filter((subject) => subject !== null);
        expect(found).toHaveLength(labels.length);
        expect(new Set(used).size).toBe(used.length);
        expect(subjects).toEqual(expect.arrayContaining(used));
      }),
      { seed: 5 },
    );
  });
});
