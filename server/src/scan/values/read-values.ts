import { cheapest } from '../statistics';
import type { Entry, Field, Source } from '../tables/gather-entries';
import {
  type GradeScale,
  type Guess,
  parseDeviation,
  parseGrade,
  parseNumber,
  parsePair,
  scaleOf,
} from './parse-figure';
import { type Reading, type Verdict, vote } from './vote';

export interface Values {
  readonly entry: Entry;
  readonly raw?: Verdict<number>;
  readonly full?: Verdict<number>;
  readonly deviation?: Verdict<number>;
  readonly grade?: Verdict<string>;
  readonly percent?: Verdict<number>;
}

/** Every look that was taken at a source. */
export type ReadingsOf = (source: Source) => readonly Reading[];

const NOT_SAT = /^(?:[-ー一二*欠未]|absent)/i;

export const isNotSat = (source: Source | undefined): boolean => NOT_SAT.test(source?.figure?.text ?? '');

/** The kind of grade that most of a card's grades are, which tells a B from an 8. */
export function gradeScaleOf(entries: readonly Entry[]): GradeScale {
  const scales = entries.flatMap(({ sources: { grade } }) =>
    grade?.figure && grade.figure.chance > 0 && !isNotSat(grade) ? [scaleOf(grade.figure.text)] : [],
  );
  return cheapest(scales, (scale) => -scales.filter((other) => other === scale).length) ?? 'letter';
}

export function readValues(entries: readonly Entry[], readingsOf: ReadingsOf): Values[] {
  const scale = gradeScaleOf(entries);
  const decimals = entries.some(({ sources }) => /\d\.\d/.test(sources.deviation?.figure?.text ?? ''));

  return entries.map((entry) => {
    function read<T>(
      field: Field,
      parse: (text: string, source: Source) => readonly Guess<T>[],
    ): Verdict<T> | undefined {
      const source = entry.sources[field];
      if (!source || isNotSat(source)) return undefined;
      // In a cell where nothing was found, a weak reading is a dash or a speck.
      const readings = readingsOf(source).filter(({ chance }) => source.figure || chance > 0.8);
      return vote(readings, (text) => parse(text, source));
    }
    const number = (field: Field): Verdict<number> | undefined =>
      read(field, (text, { roles }) =>
        roles.length === 1
          ? parseNumber(text)
          : parsePair(text).map(({ value, weight }) => ({ value: value[roles.indexOf(field)] ?? 0, weight })),
      );
    return {
      entry,
      raw: number('raw'),
      full: number('full'),
      percent: number('percent'),
      deviation: read('deviation', (text) => parseDeviation(text.split('/').find(Boolean) ?? '', decimals)),
      grade: read('grade', (text) => parseGrade(text, scale)),
    };
  });
}
