import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ASKED, type DateAnswers, dateSettler } from './settle-dates';

const cell = { row: 2, column: 2 };
function settle(texts: string[], answers: DateAnswers = {}) {
  const settler = dateSettler(texts, answers, '2027-01-06');
  return { dates: texts.map((text) => settler.settle(text, cell)), asks: [...settler.questions.keys()] };
}

test.each(
  `2026-05-03|2026/5/3|2026.5.3|２０２６／５／３|2026年5月3日|2026年 5月 3日（日）|2026年5月3日日曜日|26年5月3日|令和8年5月3日|R8.5.3|R08/05/03|㋿8年5月3日
20260503|46145|46145.5|2026/5/3 9:30|2026-05-03T23:00:00-05:00|May 3, 2026|3 May 2026|03-May-26|Sunday, May 3rd, 2026
2026/5/3-4|2026/5/3〜5/5|2026年5月3日・4日`.split(/[|\n]/),
)('%s is 3 May 2026', (text) => expect(settle([text])).toEqual({ dates: ['2026-05-03'], asks: [] }));

test.each(['2026/2/30', '2026/13/1', '85/100', '150', '2026', '5', '第1回', '1学期', '62.5'])('%s is no date', (text) =>
  expect(settle([text]).dates).toEqual([undefined]),
);

test('the first year of an era is 元年', () => expect(settle(['令和元年5月1日']).dates).toEqual(['2019-05-01']));

test('an order that the sheet leaves open is asked about', () => {
  expect(settle(['05/03/2026'])).toEqual({ dates: [ASKED], asks: ['order'] });
  expect(settle(['05/03/2026'], { order: 'dmy' }).dates).toEqual(['2026-03-05']);
  expect(settle(['26/5/3'], { order: 'ymd' }).dates).toEqual(['2026-05-03']);
  expect(settle(['8.5.3'], { order: 'reiwa' }).dates).toEqual(['2026-05-03']);
});

test('one date that fits a single order settles the others', () => {
  expect(settle(['05/03/2026', '07/26/2026'])).toEqual({ dates: ['2026-05-03', '2026-07-26'], asks: [] });
});

test('a missing year or day is asked about', () => {
  expect(settle(['5/3', '1月16日', '3-May'])).toEqual({ dates: [ASKED, ASKED, ASKED], asks: ['year'] });
  expect(settle(['5/3', '1月16日'], { year: 2026 }).dates).toEqual(['2026-05-03', '2027-01-16']);
  expect(settle(['1/6', '1/7'], { year: 'recent' }).dates).toEqual(['2027-01-06', '2026-01-07']);
  expect(settle(['2/29'], { year: 2026 }).dates).toEqual([undefined]);
  expect(settle(['2026年5月'])).toEqual({ dates: [ASKED], asks: ['day'] });
  expect(settle(['5月'], { year: 2026, firstOfMonth: true }).dates).toEqual(['2026-05-01']);
});

test('no spelling of a date is ever read as another day', () => {
  const days = fc.date({ min: new Date('2019-05-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (day) => {
      const iso = day.toISOString().slice(0, 10);
      const [y = 0, m, d] = iso.split('-').map(Number);
      for (const text of [iso, `${y}/${m}/${d}`, `${y}年${m}月${d}日`, `令和${y - 2018}年${m}月${d}日`]) {
        expect(settle([text]).dates).toEqual([iso]);
      }
      for (const text of [`${m}/${d}/${y}`, `${d}.${m}.${y}`, `${y - 2000}/${m}/${d}`, `${m}/${d}`]) {
        expect([iso, ASKED]).toContain(settle([text]).dates[0]);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
