import { hiddenNames, TYPED_NAMES } from '@grade/domain/progress/share-names';
import { exam, libraryOf, record, subject, university } from '@grade/domain/progress/testing/library-of';
import { planId, weightTableId } from '@grade/domain/records/ids';
import { withRecords } from '@grade/domain/records/library';
import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';
import { NAMESPACES as TEXTS } from '../../../i18n/namespaces';
import { textsOf } from '../../../ui/charts/shapes';
import { COLORS } from '../../../ui/tokens';
import { NAMESPACES, standIns } from '../wording';
import { cardFor, type ShareParams } from './card-for';
import { drawCard } from './draw-card';

const mock = (date: string, reading: number) =>
  exam(
    date,
    {
      reading: { raw: reading, deviation: 60, comment: '秘密のコメント' },
      京大数学: { raw: 60, deviation: 55, grade: '京大A' },
      阪大数学: { raw: 50, deviation: 50 },
    },
    { name: '入試オープン', provider: '京大進学会', overallDeviation: 58 },
  );
const kyoto = university(
  { name: '京都大学', faculty: '工学部', route: '特色入試', note: '秘密のメモ', targetScore: 200 },
  { reading: 100, 京大数学: 200 },
);
const latest = mock('2026-06-01', 75);
const [universityId, resultId] = [kyoto[0]!.id, latest[0]!.id];
const gains = { [subject('京大数学').id]: 3 };
const plan = record('plan', planId(universityId, resultId), { universityId, baseResultId: resultId, gains });
const library = libraryOf(kyoto, mock('2026-05-01', 70), latest, [plan]);

function wordsOn(params: ShareParams, hide: boolean, language: 'ja' | 'en' = 'en', from = library) {
  const i18n = createInstance();
  const resources = { [language]: Object.fromEntries(NAMESPACES.map((name) => [name, TEXTS[name][language]])) };
  void i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
  const t = i18n.getFixedT(language, NAMESPACES);
  const names = hide ? hiddenNames(from, standIns(t)) : TYPED_NAMES;
  const card = cardFor(from, params, { t, names, language, scheme: 'light' });
  return card && textsOf(drawCard(card, '', { colors: COLORS.light, language }).shapes).join('|');
}

const subjectIds = ['reading', '京大数学', '阪大数学'].map((key) => subject(key).id).join('_');
const IMAGES: ShareParams[] = [
  { of: 'result', resultId },
  { of: 'plan', resultId, universityId },
  ...['total', 'subjects', 'university', 'balance'].flatMap((kind) =>
    ['percent', 'deviation'].map((measure) => ({
      of: 'analysis' as const,
      kind,
      measure,
      subjectIds,
      providerOf: resultId,
    })),
  ),
];

describe.each(['ja', 'en'] as const)('in %s', (language) => {
  test.each(IMAGES)('hiding leaves no typed name on $of $kind $measure', (params) => {
    const telltales = /京|阪|工学部|特色|オープン|進学会|秘密/;
    expect(wordsOn(params, false, language)).toMatch(telltales);
    expect(wordsOn(params, true, language)).not.toMatch(telltales);
  });
});

test('hidden names leave the figures, and stand-ins that tell things apart', () => {
  const words = wordsOn({ of: 'result', resultId }, true);
  for (const kept of [
    '185|/ 300',
    '英語R',
    '＊＊数学 1',
    '＊＊数学 2',
    'Provider 1',
    '195.0 / 300|Choice 1',
    '−5.0 short',
  ]) {
    expect(words).toContain(kept);
  }
});

test('a plan is re-scored through the table', () => {
  const words = wordsOn({ of: 'plan', resultId, universityId }, false);
  for (const kept of ['京都大学 工学部 特色入試', '201.0|/ 300|+1.0 reached', '195.0 / 300|Now', '63 / 100|+3']) {
    expect(words).toContain(kept);
  }
});

test('a plan for the second stage is added to the common test, from a written result or from zero', () => {
  const written = exam('2026-08-01', { 阪大数学: 40 }, { examType: 'writtenMock' });
  const [writtenId, paperId] = [written[0]!.id, subject('阪大数学').id];
  const slots = [{ points: 500, options: [{ [paperId]: 1 }] }];
  const planOn = (baseResultId: string, gain: number) =>
    record('plan', planId(universityId, baseResultId), { universityId, baseResultId, gains: { [paperId]: gain } });
  const both = withRecords(library, [
    ...written,
    record('university', universityId, {
      name: '京都大学',
      targetScore: 200,
      passingTotal: { value: 450, unit: 'points' },
    }),
    record('weightTable', weightTableId(universityId, 'secondStage'), { universityId, stage: 'secondStage', slots }),
    planOn(writtenId, 12),
    planOn(resultId, 250),
  ]);
  const from = (baseId: string) =>
    wordsOn({ of: 'plan', universityId, resultId: baseId, commonId: resultId }, true, 'en', both);
  expect(from(writtenId)).toMatch(/455\.0\|\/ 800\|\+5\.0 reached.*395\.0 \/ 800\|Now.*52 \/ 100/);
  expect(from(resultId)).toMatch(/445\.0\|\/ 800\|−5\.0 short.*250 \/ 500/);
});

test('an address that names nothing gives no image', () => {
  expect(wordsOn({ of: 'result', resultId: 'gone' }, true)).toBeNull();
  expect(wordsOn({ of: 'plan', resultId }, true)).toBeNull();
});
