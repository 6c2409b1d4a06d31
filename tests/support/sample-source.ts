import { derivedId } from '@grade/domain/records/ids';
import type { AnyRecord, DataOf, RecordType } from '@grade/domain/records/record';

const DAY_MS = 86_400_000;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** What every part of a sample year draws on, so that one seed always gives the same records. */
export interface SampleSource {
  readonly today: string;
  /** Between -1 and 1, mostly near 0. */
  noise(): number;
  id(...parts: readonly string[]): string;
  record<T extends RecordType>(type: T, id: string, data: DataOf<T>): AnyRecord;
}

export function sampleSource(seed: number, today: string): SampleSource {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  const uniform = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  // The day before, since a server refuses stamps from the future and `today` begins early in Japan.
  const updatedAt = `${addDays(today, -1)}T00:00:00.000Z`;
  return {
    today,
    noise: () => uniform() - uniform(),
    id: (...parts) => derivedId('sample', String(seed), ...parts),
    record: (type, id, data) => ({ type, id, updatedAt, deleted: false, data }),
  };
}
