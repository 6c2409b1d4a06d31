import type { Cell } from './cell';
import { type DateOrder, isoDate, readDate, type WrittenDate } from './sheet-date';

/** What the student has said about dates that a sheet leaves open. */
export interface DateAnswers {
  readonly order?: DateOrder;
  /** The school year, April to March, or `recent` for the twelve months up to today. */
  readonly year?: number | 'recent';
  readonly firstOfMonth?: boolean;
}

/** Asked once for the sheet, about the first cell that raises it. It stays listed once answered. */
export type DateQuestion = { readonly cell: Cell; readonly text: string; readonly answered: boolean } & (
  | { readonly kind: 'order'; readonly readings: ReadonlyMap<DateOrder, string> }
  | { readonly kind: 'year' | 'day' }
);

export interface DateSettler {
  /** YYYY-MM-DD, `asked` while a question about it is open, or undefined when the cell is no date. */
  settle(text: string, cell: Cell): string | undefined;
  readonly questions: ReadonlyMap<string, DateQuestion>;
}

export const ASKED = 'asked';

function yearOf(month: number, day: number, answer: number | 'recent', today: string): number {
  if (answer !== 'recent') return month >= 4 ? answer : answer + 1;
  const [thisYear = 0, thisMonth = 0, thisDay = 0] = today.split('-').map(Number);
  return month * 100 + day <= thisMonth * 100 + thisDay ? thisYear : thisYear - 1;
}

/** Takes all of a sheet's dates first, because one 25/12/2026 settles the order of the others. */
export function dateSettler(texts: Iterable<string>, answers: DateAnswers, today: string): DateSettler {
  const written = new Map([...new Set(texts)].map((text) => [text, readDate(text)]));
  const numeric = [...written.values()].filter((date) => date?.kind === 'numbers');
  const orders: readonly DateOrder[] = ['ymd', 'mdy', 'dmy', 'reiwa'];
  const fitting = orders.filter((order) => numeric.every(({ readings }) => readings.has(order)));
  const questions = new Map<string, DateQuestion>();
  const ask = (question: DateQuestion): void => {
    const earlier = questions.get(question.kind);
    if (!earlier || (earlier.answered && !question.answered)) questions.set(question.kind, question);
  };

  function settle(date: WrittenDate, text: string, cell: Cell): string | undefined {
    if (date.kind === 'exact') return date.date;
    if (date.kind === 'numbers') {
      const readings = new Map([...date.readings].filter(([order]) => fitting.length === 0 || fitting.includes(order)));
      if (new Set(readings.values()).size === 1) return [...readings.values()][0];
      const chosen = answers.order && readings.get(answers.order);
      ask({ kind: 'order', cell, text, readings, answered: !!chosen });
      return chosen ?? ASKED;
    }
    const day = date.day ?? (answers.firstOfMonth ? 1 : undefined);
    const year = date.year ?? (answers.year && yearOf(date.month, day ?? 1, answers.year, today));
    if (date.year === undefined) ask({ kind: 'year', cell, text, answered: !!year });
    if (date.day === undefined) ask({ kind: 'day', cell, text, answered: !!day });
    return year && day ? isoDate(year, date.month, day) : ASKED;
  }

  return {
    questions,
    settle(text, cell) {
      const date = written.get(text);
      return date && settle(date, text, cell);
    },
  };
}
