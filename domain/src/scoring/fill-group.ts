import type { CompiledOption, CompiledSlot, SlotGroup } from './compile-table';
import { bestFilling } from './filling/best-filling';
import { type Filling, valueOfFilling } from './filling/choice';
import type { Mark, Sheet } from './sheet';

export interface Pick {
  readonly option: CompiledOption;
  readonly value: number;
}

export interface FilledGroup {
  readonly group: SlotGroup;
  readonly filling: Filling<Pick>;
  readonly value: number;
  /** What full marks on the blank papers would add. */
  readonly open: number;
  /** What the most favourable answer order would add. */
  readonly orderGain: number;
  readonly blanks: readonly Mark[];
  readonly unmet: readonly CompiledSlot[];
}

/** The turn taken as first in each sitting. Undefined lets any paper be first. */
interface Order {
  readonly social: number | undefined;
  readonly science: number | undefined;
}

const ANY_ORDER: readonly Order[] = [{ social: undefined, science: undefined }];
const NONE: readonly never[] = [];

/** Float sums closer than this are one exact value that was added up in two orders. */
const TIE = 1e-10;

function allows({ social, science }: Order, { needsFirst }: CompiledOption): boolean {
  return (
    !needsFirst ||
    ((social === undefined || (needsFirst.social ?? social) === social) &&
      (science === undefined || (needsFirst.science ?? science) === science))
  );
}

function possibleOrders({ firstTurns }: Sheet): readonly Order[] {
  const orders: Order[] = [];
  for (let a = 0; a < (firstTurns.social.length || 1); a++) {
    for (let b = 0; b < (firstTurns.science.length || 1); b++) {
      orders.push({ social: firstTurns.social[a], science: firstTurns.science[b] });
    }
  }
  return orders;
}

// The loops below are indexed because phones interpret them, and there an iterator costs more than the arithmetic.

function optionValue({ adjust }: CompiledSlot, { terms }: CompiledOption, sheet: Sheet, fillBlanks: boolean): number {
  let value = 0;
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at] as (typeof terms)[number];
    const mark = sheet.marks[term.seat];
    if (!mark || (mark.raw === null && !(fillBlanks && mark.state === 'blank'))) continue;
    const rate = mark.raw === null ? 1 : mark.raw / mark.fullMarks;
    value += term.points * (adjust ? Math.min(1, Math.max(adjust.atLeast, adjust.base + adjust.factor * rate)) : rate);
  }
  return value;
}

function fill({ slots }: SlotGroup, sheet: Sheet, order: Order, fillBlanks: boolean): Filling<Pick> {
  const choices: Pick[][] = [];
  let top: Pick | undefined;
  for (let position = 0; position < slots.length; position++) {
    const slot = slots[position] as CompiledSlot;
    const picks: Pick[] = [];
    for (let at = 0; at < slot.options.length; at++) {
      const option = slot.options[at] as CompiledOption;
      const value = option.needsFirst && !allows(order, option) ? 0 : optionValue(slot, option, sheet, fillBlanks);
      if (value === 0) continue;
      const pick = { option, value };
      picks.push(pick);
      if (!top || value > top.value + TIE) top = pick;
    }
    choices.push(picks);
  }
  return slots.length === 1 ? [top] : bestFilling(choices, TIE);
}

/** Whether the student sits every paper of the option. */
function isTaken({ terms }: CompiledOption, { marks }: Sheet): boolean {
  for (let at = 0; at < terms.length; at++) {
    const state = marks[(terms[at] as (typeof terms)[number]).seat]?.state;
    if (state !== 'scored' && state !== 'blank') return false;
  }
  return true;
}

/** Fills as many slots as the student's papers can, whatever they scored, keeping to `counted` where it can. */
function seatPapers({ slots }: SlotGroup, sheet: Sheet, orders: readonly Order[], counted: Filling<Pick>) {
  const choices = slots.map((slot, position) =>
    slot.options
      .filter((option) => isTaken(option, sheet) && orders.some((order) => allows(order, option)))
      .sort((a, b) => Number(b === counted[position]?.option) - Number(a === counted[position]?.option))
      .map((option) => ({ option, value: 1 })),
  );
  return bestFilling(choices, 0.999);
}

function blanksOf({ slots }: SlotGroup, sheet: Sheet, order: Order): Mark[] {
  const blanks: Mark[] = [];
  for (const { options } of slots) {
    for (const option of options) {
      for (let at = 0; at < option.terms.length; at++) {
        const mark = sheet.marks[option.terms[at]?.seat ?? -1];
        if (mark?.state === 'blank' && allows(order, option)) blanks.push(mark);
      }
    }
  }
  return blanks;
}

/** The group's best filling, under the least favourable answer order that the sheet leaves possible. */
export function fillGroup(group: SlotGroup, sheet: Sheet): FilledGroup {
  const orders = group.ordered ? possibleOrders(sheet) : ANY_ORDER;
  let order = orders[0] as Order;
  let filling = fill(group, sheet, order, false);
  let value = valueOfFilling(filling);
  let highest = value;
  for (let at = 1; at < orders.length; at++) {
    const other = fill(group, sheet, orders[at] as Order, false);
    const otherValue = valueOfFilling(other);
    highest = Math.max(highest, otherValue);
    if (otherValue < value - TIE) [order, filling, value] = [orders[at] as Order, other, otherValue];
  }

  let hasBlank = false;
  for (let at = 0; at < group.seats.length; at++) hasBlank ||= sheet.marks[group.seats[at] ?? -1]?.state === 'blank';
  const open = hasBlank ? valueOfFilling(fill(group, sheet, order, true)) - value : 0;

  let met = true;
  for (let at = 0; at < group.slots.length; at++) {
    const pick = filling[at];
    met &&= pick !== undefined && isTaken(pick.option, sheet);
  }
  let unmet: readonly CompiledSlot[] = NONE;
  if (!met) {
    const seated = seatPapers(group, sheet, orders, filling);
    unmet = group.slots.filter((_, at) => !seated[at]);
    // A blank or a 0 adds nothing, but the breakdown should still show it in its slot.
    const used = filling.reduce((bits, pick) => bits | (pick?.option.mask ?? 0n), 0n);
    filling = group.slots.map((_, at) => {
      const option = seated[at]?.option;
      return (
        filling[at] ?? (option && !(used & option.mask) && allows(order, option) ? { option, value: 0 } : undefined)
      );
    });
  }

  return {
    group,
    filling,
    value,
    open: open > TIE ? open : 0,
    orderGain: highest - value > TIE ? highest - value : 0,
    blanks: open > TIE ? blanksOf(group, sheet, order) : NONE,
    unmet,
  };
}
