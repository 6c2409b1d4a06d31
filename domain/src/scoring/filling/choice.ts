/** One way to fill one slot. Two choices whose masks meet cannot both be taken. */
export interface Choice {
  readonly value: number;
  readonly option: { readonly mask: bigint; readonly covers: readonly number[] };
}

/** For each slot, the choice taken, if any. */
export type Filling<C extends Choice> = (C | undefined)[];

export function valueOfFilling(filling: Filling<Choice>): number {
  let sum = 0;
  for (let slot = 0; slot < filling.length; slot++) sum += filling[slot]?.value ?? 0;
  return sum;
}
