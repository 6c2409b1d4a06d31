import { PRESETS } from '@grade/domain/catalog/presets';
import { paperSubjectId, preferenceId, weightTableId } from '@grade/domain/records/ids';
import type { AnyRecord } from '@grade/domain/records/record';
import type { Slot, Stage, UniversityData, WeightTableData } from '@grade/domain/records/university';
import type { SampleSource } from './sample-source';
import { SECOND_STAGE } from './sample-subjects';

type Table = Pick<WeightTableData, 'slots' | 'rescaleTo'>;
type Choice = { readonly data: UniversityData; readonly tables: Partial<Record<Stage, Table>> };

const blend = (points: number, weights: Record<string, number>): Slot => ({
  points,
  options: [Object.fromEntries(Object.entries(weights).map(([paper, weight]) => [paperSubjectId(paper), weight]))],
});
const oneOf = (points: number, ...papers: string[]): Slot => ({
  points,
  options: papers.map((paper) => ({ [paperSubjectId(paper)]: 1 })),
});
const first = (slot: Slot): Slot => ({ ...slot, firstAnswered: true });
const secondStage = (points: Partial<Record<keyof typeof SECOND_STAGE, number>>): Table => ({
  slots: Object.entries(SECOND_STAGE).flatMap(([key, { id }]) => {
    const worth = points[key as keyof typeof SECOND_STAGE];
    return worth ? [{ points: worth, options: [{ [id]: 1 }] }] : [];
  }),
});

const SOCIAL = ['geography', 'japaneseHistory', 'worldHistory', 'ethics', 'politics'];
const SCIENCE = ['physics', 'chemistry', 'biology', 'earthScience'];
const MATH = { math1A: 1, math2BC: 1 };

const KYOTO: readonly Choice[] = (
  [
    ['kyoto-engineering-2027', 190, '地理と情報の配点が高い。'],
    ['kyoto-economics-science-2027', 255, null],
    ['kyoto-letters-2027', 210, null],
  ] as const
).map(([presetId, targetScore, note]) => {
  const { heading, tables } = PRESETS.find(({ id }) => id === presetId)!;
  return { data: { ...heading.ja, targetScore, note }, tables };
});

const FICTIONAL = [
  ['サンプル大学', '理工学部', '後期'],
  ['みほん工科大学', '情報学部', '共通テスト利用'],
  ['例示県立大学', '工学部', '中期'],
] as const;

/** Made-up universities in the shapes that real tables take: blends, best of several, first answered, rescaling. */
function fictional(index: number): Choice {
  const [name, faculty, route] = FICTIONAL[index % FICTIONAL.length]!;
  const round = Math.floor(index / FICTIONAL.length);
  const english = blend(200, { reading: 4 - (round % 4), listening: 1 });
  const science = oneOf(100 + 25 * (round % 3), ...SCIENCE);
  const core = [english, blend(200, MATH), oneOf(100, 'japanese'), science, science];
  const rest = oneOf(100, 'japanese', 'information', ...SOCIAL, ...SCIENCE);
  const commonTest: Table = [
    { slots: [...core, first(oneOf(50, ...SOCIAL)), oneOf(50, 'information')] },
    { slots: [english, blend(200, MATH), rest, rest] },
    { slots: [...core, oneOf(100, ...SOCIAL, 'information')], rescaleTo: 450 },
  ][index % FICTIONAL.length]!;
  const full = commonTest.rescaleTo ?? commonTest.slots.reduce((sum, slot) => sum + slot.points, 0);
  const targetScore = Math.round(full * (0.82 - 0.04 * (index % 5)));
  return {
    data: { name: round ? `${name} ${round + 1}` : name, faculty, route, targetScore, note: '架空の大学です。' },
    tables: {
      commonTest,
      ...(route !== '共通テスト利用' && { secondStage: secondStage({ math: 300, science: 200 }) }),
    },
  };
}

/** Kyoto University's published tables first. Every other university is plainly fictional. */
export function sampleUniversities(source: SampleSource, count: number): AnyRecord[] {
  const ids = Array.from({ length: count }, (_, index) => source.id('university', String(index)));
  return [
    ...ids.flatMap((universityId, index) => {
      const { data, tables } = KYOTO[index] ?? fictional(index - KYOTO.length);
      return [
        source.record('university', universityId, data),
        ...Object.entries(tables).map(([stage, table]) =>
          source.record('weightTable', weightTableId(universityId, stage), { universityId, stage, ...table }),
        ),
      ];
    }),
    source.record('preference', preferenceId('universityOrder'), { key: 'universityOrder', ids }),
  ];
}
