import type { Query } from './database';

export interface Totals {
  readonly accounts: number;
  readonly records: number;
}

export function countTotals(query: Query): Promise<Totals> {
  return query
    .selectFrom('accounts')
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('accounts'),
      fn.coalesce(fn.sum<number>('record_count'), lit(0)).as('records'),
    ])
    .executeTakeFirstOrThrow();
}
