import type { Graph } from '../../../ui/charts/graph-shapes';
import type { Entry, Summary } from '../summary-of';

export interface CardSection {
  readonly title?: string;
  readonly caption?: string;
  readonly entries: readonly Entry[];
  /** Says how many entries were left off. */
  readonly more?: string;
}

/** What a share image says, already worded and with its names already hidden or not. */
export interface Card {
  readonly title: string;
  readonly captions: readonly string[];
  readonly summary?: Summary | null;
  readonly graph?: Graph | null;
  readonly sections: readonly CardSection[];
}
