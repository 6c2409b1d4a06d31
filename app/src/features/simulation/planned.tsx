import { withGains } from '@grade/domain/scoring/planning/gains';
import { type PlanRow, simulate } from '@grade/domain/scoring/planning/simulation';
import type { Sheet } from '@grade/domain/scoring/sheet';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useWatch } from 'react-hook-form';
import { gainsOf, hasGains, type Plan, type Typed } from './use-plan';

/** The plan as it stands at this keystroke. */
export interface Planned {
  readonly typed: Typed;
  readonly hasGains: boolean;
  readonly sheet: Sheet;
  readonly outcome: ReturnType<typeof simulate>;
}

interface PlannedProviderProps {
  readonly plan: Plan;
  readonly rows: readonly PlanRow[];
  readonly goal: Parameters<typeof simulate>[0];
  readonly sheet: Sheet;
  readonly children: ReactNode;
}

const PlannedContext = createContext<Planned | null>(null);

export const usePlanned = (): Planned => useContext(PlannedContext) as Planned;

/** Takes a keystroke to the figures that it changes, past the rest of the page. */
export function PlannedProvider({ plan, rows, goal, sheet: before, children }: PlannedProviderProps): ReactElement {
  const typed = useWatch({ control: plan.control, name: 'typed' });
  const gains = gainsOf(typed, rows);
  const sheet = withGains(before, gains);
  const planned = { typed, hasGains: hasGains(gains), sheet, outcome: simulate(goal, sheet) };
  return <PlannedContext value={planned}>{children}</PlannedContext>;
}
