import { centreY } from '../geometry';
import { cheapest } from '../statistics';
import { namesLine, type Text } from '../text/token';
import type { Table } from './find-tables';

export interface Tier {
  readonly label: Text;
  readonly upper: boolean;
}

/** Where each subject has two figures stacked in a cell, says whose each row is. Otherwise it is empty. */
export function findTiers({ rows, beside }: Table): Map<number, Tier> {
  const innermost = Math.max(...beside.filter(namesLine).map(({ box }) => box.left));
  const labels = beside.filter((text) => namesLine(text) && text.box.right > innermost);
  const levels = rows.map(({ box }) => centreY(box));
  // Every label stands as far under its upper row as the first one does.
  const drop = Math.min(...labels.map(({ box }) => centreY(box))) - (levels[0] ?? 0);
  const uppers = labels.map(({ box }) =>
    cheapest(levels.keys(), (at) => Math.abs(centreY(box) - drop - (levels[at] ?? 0))),
  );
  const tiers = new Map<number, Tier>();
  for (const [at, label] of labels.entries()) {
    const upper = uppers[at] ?? -1;
    const pair = [rows[upper], rows[upper + 1]];
    if (uppers.includes(upper + 1) || !pair.every((row) => row && (row.head ?? label) === label)) continue;
    tiers.set(upper, { label, upper: true }).set(upper + 1, { label, upper: false });
  }
  return tiers.size >= Math.max(4, 0.7 * rows.length) ? tiers : new Map();
}

/** The heads of a column that belong to one tier: one of two stacked headers, and what a legend says of the tier. */
export function headsOfTier(heads: readonly Text[], { upper }: Tier, legends: readonly Text[]): Text[] {
  const [under, over, ...outer] = heads;
  const stacked = under?.header.roles[0] && over?.header.roles[0];
  return [
    ...legends.filter(({ text }) => text.startsWith(upper ? '上段' : '下段')),
    ...(stacked ? [upper ? over : under, ...outer] : heads),
  ];
}
