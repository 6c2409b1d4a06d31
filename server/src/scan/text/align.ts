export interface AlignCosts<A, B> {
  readonly pair: (a: A, b: B) => number;
  readonly onlyFirst: (a: A) => number;
  readonly onlySecond: (b: B) => number;
}

export interface Alignment<A, B> {
  readonly cost: number;
  readonly steps: readonly (readonly [A | undefined, B | undefined])[];
}

/** The cheapest way to pair off two sequences in order, leaving some of each unpaired. */
export function align<A, B>(first: readonly A[], second: readonly B[], costs: AlignCosts<A, B>): Alignment<A, B> {
  const width = second.length + 1;
  const totals = new Float64Array((first.length + 1) * width);
  const moves = new Uint32Array(totals.length);
  for (let at = 1; at < totals.length; at++) {
    const a = first[Math.floor(at / width) - 1];
    const b = second[(at % width) - 1];
    totals[at] = Number.POSITIVE_INFINITY;
    const offer = (back: number, cost: number): void => {
      const total = (totals[at - back] ?? 0) + cost;
      if (total < (totals[at] ?? 0) || moves[at] === 0) [totals[at], moves[at]] = [total, back];
    };
    if (a !== undefined) offer(width, costs.onlyFirst(a));
    if (b !== undefined) offer(1, costs.onlySecond(b));
    if (a !== undefined && b !== undefined) offer(width + 1, costs.pair(a, b));
  }

  const steps: [A | undefined, B | undefined][] = [];
  for (let at = totals.length - 1; at > 0; at -= moves[at] ?? at) {
    const move = moves[at] ?? 0;
    steps.push([
      move >= width ? first[Math.floor(at / width) - 1] : undefined,
      move !== width ? second[(at % width) - 1] : undefined,
    ]);
  }
  return { cost: totals.at(-1) ?? 0, steps: steps.reverse() };
}
