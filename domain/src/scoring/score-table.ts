import type Fraction from 'fraction.js';
import { breakdown, exactTotal, type SlotScore } from './breakdown';
import { type CompiledTable, compileTable } from './compile-table';
import { exact, roundHalfUp } from './exact';
import { type FilledGroup, fillGroup } from './fill-group';
import { TooComplexError } from './filling/best-filling';
import type { Sheet } from './sheet';
import type { TableRules } from './table-rules';

/** One sheet through one weight table. Getters do their work when read, since most lists show only the total. */
export class TableScore {
  /** Rounded once, half up, to one place. */
  readonly total: number;
  readonly fullTotal: number;
  /** False while a blank, active subject could still raise the total. */
  readonly complete: boolean = true;
  /** False when the student's papers cannot fill some slot. */
  readonly requirementMet: boolean = true;
  /** The total depends on an answer order that is not recorded, and counts the lower paper. */
  readonly orderNeeded: boolean = false;

  private readonly table: CompiledTable;
  private readonly groups: readonly FilledGroup[];
  private readonly sheet: Sheet;
  private readonly estimate: number;
  private shownSlots: readonly SlotScore[] | undefined;

  constructor(table: CompiledTable, sheet: Sheet) {
    const groups: FilledGroup[] = [];
    let sum = 0;
    for (let at = 0; at < table.groups.length; at++) {
      const filled = fillGroup(table.groups[at] as CompiledTable['groups'][number], sheet);
      groups.push(filled);
      sum += filled.value;
      if (filled.open > 0) this.complete = false;
      if (filled.unmet.length > 0) this.requirementMet = false;
      if (filled.orderGain > 0) this.orderNeeded = true;
    }
    this.table = table;
    this.groups = groups;
    this.sheet = sheet;
    this.fullTotal = table.fullTotal;
    this.estimate = this.rescaled(sum);
    this.total = roundHalfUp(this.estimate, 1, () => this.exactTotal);
  }

  get exactTotal(): Fraction {
    return exactTotal(this.table, this.groups, this.sheet);
  }

  get totalToFourPlaces(): number {
    return roundHalfUp(this.estimate, 4, () => this.exactTotal);
  }

  /** 0 to 100, to one place, from the unrounded total. */
  get percent(): number {
    const { estimate, fullTotal } = this;
    if (fullTotal === 0) return 0;
    return roundHalfUp((estimate / fullTotal) * 100, 1, () => this.exactTotal.mul(100).div(exact(fullTotal)));
  }

  /** The blank subjects that could still raise the total. */
  get missing(): readonly string[] {
    const blanks = this.groups.flatMap((group) => group.blanks).flatMap((mark) => mark.parts ?? [mark]);
    return [...new Set(blanks.filter((mark) => mark.state === 'blank').map((mark) => mark.subjectId))];
  }

  /** What full marks on the missing subjects would add, to one place. */
  get pointsOpen(): number {
    const open = this.rescaled(this.groups.reduce((sum, group) => sum + group.open, 0));
    return Math.round(open * 10 + 1e-6) / 10;
  }

  /** Which papers counted and for how much, in the table's order. Slots worth 0 are left out. */
  get slots(): readonly SlotScore[] {
    this.shownSlots ??= breakdown(this.table, this.groups, this.sheet);
    return this.shownSlots;
  }

  /** Both stages added, and only then rounded. */
  plus(other: TableScore): number {
    return roundHalfUp(this.estimate + other.estimate, 1, () => this.exactTotal.add(other.exactTotal));
  }

  private rescaled(points: number): number {
    return this.table.points > 0 ? (points * this.table.fullTotal) / this.table.points : 0;
  }
}

/** Why a table gives no total: it has a rule from a newer app, or too many overlapping blends to settle. */
export type NoTotal = 'needsUpdate' | 'tooComplex';

/** Keep `table` the same object between calls, such as a record's `data`: it is compiled once. */
export function scoreTable(table: TableRules, sheet: Sheet): TableScore | NoTotal {
  const compiled = compileTable(table, sheet.roster);
  if (!compiled.known) return 'needsUpdate';
  try {
    return new TableScore(compiled, sheet);
  } catch (error) {
    if (error instanceof TooComplexError) return 'tooComplex';
    throw error;
  }
}
