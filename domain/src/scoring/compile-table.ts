import { memoizeByObject } from '../records/memoize';
import type { Slot } from '../records/university';
import type { Roster, Seat, Sitting } from './roster';
import { fullTotalOf, sumOfPoints, type TableRules, unknownRules } from './table-rules';

export interface Term {
  readonly subjectId: string;
  readonly seat: number;
  readonly weight: number;
  /** The slot's points that this paper carries. */
  readonly points: number;
}

export interface CompiledOption {
  readonly terms: readonly Term[];
  /** The seats that the option uses up, as a list and as bits. */
  readonly covers: readonly number[];
  readonly mask: bigint;
  /** In a first-answered slot, the turn that must have come first in each sitting. */
  readonly needsFirst: Readonly<Partial<Record<Sitting, number>>> | undefined;
}

export interface CompiledSlot {
  /** Its position in the table. */
  readonly index: number;
  readonly points: number;
  readonly adjust: { readonly atLeast: number; readonly base: number; readonly factor: number } | undefined;
  readonly options: readonly CompiledOption[];
}

/** Slots that compete for papers or share an answer order. Each group is filled apart from the others. */
export interface SlotGroup {
  readonly slots: readonly CompiledSlot[];
  readonly seats: readonly number[];
  readonly ordered: boolean;
}

export interface CompiledTable {
  readonly known: boolean;
  readonly groups: readonly SlotGroup[];
  readonly points: number;
  readonly fullTotal: number;
}

type Place = Pick<Seat, 'index' | 'covers' | 'sitting' | 'turn'>;

function compileOption(option: Slot['options'][number], slot: Slot, place: (id: string) => Place): CompiledOption[] {
  const papers = Object.entries(option).map(([subjectId, weight]) => ({ subjectId, weight, seat: place(subjectId) }));
  const covers = [...new Set(papers.map(({ seat }) => seat))].flatMap((seat) => seat.covers);
  // A blend of a paper and its own part can never count.
  if (covers.length === 0 || new Set(covers).size < covers.length) return [];

  const needsFirst: Partial<Record<Sitting, number>> = {};
  for (const { seat } of slot.firstAnswered ? papers : []) {
    if (!seat.sitting) continue;
    if ((needsFirst[seat.sitting] ?? seat.turn) !== seat.turn) return [];
    needsFirst[seat.sitting] = seat.turn;
  }

  const weights = papers.reduce((sum, { weight }) => sum + weight, 0);
  const terms = papers.map(({ subjectId, weight, seat }) => {
    return { subjectId, seat: seat.index, weight, points: slot.points * (weight / weights) };
  });
  const mask = covers.reduce((bits, seat) => bits | (1n << BigInt(seat)), 0n);
  return [{ terms, covers, mask, needsFirst: Object.keys(needsFirst).length > 0 ? needsFirst : undefined }];
}

function groupSlots(slots: readonly CompiledSlot[]): SlotGroup[] {
  let groups: { slots: CompiledSlot[]; links: Set<number | string> }[] = [];
  for (const slot of slots) {
    const links = slot.options.flatMap((option) => [...option.covers, ...Object.keys(option.needsFirst ?? {})]);
    const joined = groups.filter((group) => links.some((link) => group.links.has(link)));
    groups = groups.filter((group) => !joined.includes(group));
    groups.push({
      slots: [...joined.flatMap((group) => group.slots), slot],
      links: new Set([...links, ...joined.flatMap((group) => [...group.links])]),
    });
  }
  return groups.map((group) => {
    const options = group.slots.flatMap((slot) => slot.options);
    return {
      // The pickiest slot chooses first, so that a tie never leaves a required paper's own slot empty.
      slots: group.slots.sort((a, b) => a.options.length - b.options.length || b.points - a.points),
      seats: [...new Set(options.flatMap((option) => option.terms.map((term) => term.seat)))],
      ordered: options.some((option) => option.needsFirst),
    };
  });
}

function compile(table: TableRules, roster: Roster): CompiledTable {
  const strangers = new Map<string, Place>();
  const place = (id: string): Place => {
    const index = roster.seats.length + strangers.size;
    const seat = roster.seatOf.get(id) ?? strangers.get(id);
    if (seat) return seat;
    const stranger = { index, covers: [index], sitting: undefined, turn: index };
    strangers.set(id, stranger);
    return stranger;
  };

  const slots = table.slots.map((slot, index): CompiledSlot => {
    const { points, adjust } = slot;
    return {
      index,
      points,
      adjust: adjust ? { atLeast: adjust.atLeast ?? 0, base: adjust.base ?? 0, factor: adjust.factor ?? 1 } : undefined,
      options: slot.options.flatMap((option) => compileOption(option, slot, place)),
    };
  });

  return {
    known: unknownRules(table).length === 0,
    groups: groupSlots(slots.filter((slot) => slot.points > 0)),
    points: sumOfPoints(table.slots),
    fullTotal: fullTotalOf(table),
  };
}

const compilers = memoizeByObject((roster: Roster) => memoizeByObject((table: TableRules) => compile(table, roster)));

/** Done once for each table and list of subjects, however many sheets go through it. */
export const compileTable = (table: TableRules, roster: Roster): CompiledTable => compilers(roster)(table);
