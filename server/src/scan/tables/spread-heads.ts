import type { Text } from '../text/token';

/** A place along a row or down a column, in heights of a line. */
export interface Stretch {
  readonly from: number;
  readonly to: number;
}

/** A row or a column, with the heads found for it so far, nearest first. */
export interface Slot extends Stretch {
  readonly heads: Text[];
  /** Its head reaches through this level, so nothing here spans it. */
  readonly closed?: boolean;
}

const UNCOVERED = 0.8;
const UNUSED = 2.5;
const REPEATED = 5;
const STRADDLING = 3;
/** Figures set right in their cells put a centred head this far off. Farther is ever less likely. */
const USUAL_OFFSET = 2;

interface Plan {
  readonly cost: number;
  readonly spans: readonly (readonly [Text, Slot[]])[];
}

/**
 * Gives each head of one level the neighbouring slots that it spans, as 全国 spans 偏差値 and 順位. A head stands at
 * the middle or the start of its span, and no span holds the same header twice.
 */
export function spreadHeads(heads: readonly (Stretch & { readonly text: Text })[], slots: readonly Slot[]): void {
  const names = slots.map(nameOfSlot);
  const repeated = names.filter((name, at) => name && names.lastIndexOf(name) > at);
  // Where headers repeat in groups, as 得点 偏差値 得点 偏差値 do, a span keeps to one group.
  const straddles = (from: number, to: number): boolean =>
    names.some((name, at) => at > from && at < to && name === repeated[0] && repeated.includes(names[at - 1] ?? ''));
  const stopsShort = (from: number, to: number): boolean =>
    names[from] === repeated[0] && names[to] !== repeated[0] && repeated.includes(names[to] ?? '');
  const plans = new Map<number, Plan>();
  function plan(headAt: number, slotAt: number): Plan {
    const head = heads[headAt];
    const first = slots[slotAt];
    if (!head || !first)
      return {
        cost: UNUSED * (heads.length - headAt) + UNCOVERED * slots.slice(slotAt).filter((slot) => !slot.closed).length,
        spans: [],
      };
    const known = plans.get(headAt * slots.length + slotAt);
    if (known) return known;

    const plus = (cost: number, rest: Plan): Plan => ({ ...rest, cost: cost + rest.cost });
    const options = [
      plus(first.closed ? 0 : UNCOVERED, plan(headAt, slotAt + 1)),
      plus(UNUSED, plan(headAt + 1, slotAt)),
    ];
    for (let end = slotAt + 1; end <= Math.min(slots.length, slotAt + 12) && !slots[end - 1]?.closed; end++) {
      const span = slots.slice(slotAt, end);
      const rest = plan(headAt + 1, end);
      options.push({
        cost:
          costOfSpan(head, span) + (straddles(slotAt, end) ? STRADDLING : Number(stopsShort(slotAt, end))) + rest.cost,
        spans: [[head.text, span], ...rest.spans],
      });
    }
    const best = options.reduce((a, b) => (b.cost < a.cost ? b : a));
    plans.set(headAt * slots.length + slotAt, best);
    return best;
  }
  for (const [text, span] of plan(0, 0).spans) for (const slot of span) slot.heads.push(text);
}

function costOfSpan(head: Stretch, span: readonly Slot[]): number {
  const from = span[0]?.from ?? 0;
  const to = span.at(-1)?.to ?? 0;
  const offMiddle = Math.abs(head.from + head.to - from - to) / 2;
  const offStart = 0.5 + 1.5 * Math.abs(head.from - from);
  const names = span.map(nameOfSlot).filter(Boolean);
  const off = Math.min(offMiddle, offStart);
  return off * Math.max(1, off / USUAL_OFFSET) + REPEATED * (names.length - new Set(names).size);
}

const nameOfSlot = ({ heads }: Slot): string => heads.map(nameOf).join();

/** Equal for two readings of one header. 校内 and 県内 are equally far, so only their text tells them apart. */
function nameOf({ header: { roles, distance, aside }, text }: Text): string {
  const known = roles.length > 0 ? roles[0] !== 'other' : distance < 0 || (distance > 0 && aside);
  return known ? `${roles[0]}${distance}` : text;
}
