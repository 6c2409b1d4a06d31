import type { Choice, Filling } from './choice';

/** Whether any two choices use either the same papers or none in common, as single papers do. */
export function isAssignment(slots: readonly (readonly Choice[])[]): boolean {
  const masks = new Set(slots.flatMap((choices) => choices.map((choice) => choice.option.mask)));
  let used = 0n;
  for (const mask of masks) {
    if (used & mask) return false;
    used |= mask;
  }
  return true;
}

interface Column<C> {
  readonly bySlot: (C | undefined)[];
  price: number;
  owner: number;
  distance: number;
  via: Column<C> | undefined;
  reached: boolean;
}

/** The Hungarian method: the best filling in polynomial time, for slots that pass `isAssignment`. */
export function assign<C extends Choice>(slots: readonly (readonly C[])[]): Filling<C> {
  const newColumn = (): Column<C> => ({ bySlot: [], price: 0, owner: -1, distance: 0, via: undefined, reached: false });
  const byMask = new Map<bigint, Column<C>>();
  slots.forEach((choices, slot) => {
    for (const choice of choices) {
      const column = byMask.get(choice.option.mask) ?? newColumn();
      byMask.set(choice.option.mask, column);
      if (choice.value > (column.bySlot[slot]?.value ?? 0)) column.bySlot[slot] = choice;
    }
  });
  // A slot on a column that it has no choice for stays empty, so there must be a column for every slot.
  const columns = [...byMask.values()];
  while (columns.length < slots.length) columns.push(newColumn());
  const slotPrices = slots.map(() => 0);

  for (let slot = 0; slot < slots.length; slot++) {
    const start = { ...newColumn(), owner: slot, reached: true };
    const everyColumn = [start, ...columns];
    for (const column of columns) Object.assign(column, { distance: Infinity, reached: false });

    let current: Column<C> = start;
    while (current.owner >= 0) {
      current.reached = true;
      let nearest: Column<C> | undefined;
      for (const column of columns) {
        if (column.reached) continue;
        const cost = -(column.bySlot[current.owner]?.value ?? 0) - (slotPrices[current.owner] ?? 0) - column.price;
        if (cost < column.distance) {
          column.distance = cost;
          column.via = current;
        }
        if (!nearest || column.distance < nearest.distance) nearest = column;
      }
      current = nearest as Column<C>;
      const step = current.distance;
      for (const column of everyColumn) {
        if (column.reached) {
          slotPrices[column.owner] = (slotPrices[column.owner] ?? 0) + step;
          column.price -= step;
        } else column.distance -= step;
      }
    }
    for (; current.via; current = current.via) current.owner = current.via.owner;
  }

  return slots.map((_, slot) => columns.find((column) => column.owner === slot)?.bySlot[slot]);
}
