import { calendarDate } from '@grade/domain/records/calendar';
import { type FieldProblem, numberProblem } from '@grade/domain/records/form-fields';
import type { Library } from '@grade/domain/records/library';
import { FULL_MARKS_MAX } from '@grade/domain/records/subject';
import { parseTypedNumber } from '@grade/domain/records/typed-text';
import { ownVocabulary } from '@grade/domain/transfer/import/match-subjects';
import { type ImportChoices, type ImportPlan, planImport } from '@grade/domain/transfer/import/plan-import';
import type { Grid } from '@grade/domain/transfer/sheet/cell';
import { findTables, type Layout } from '@grade/domain/transfer/sheet/find-tables';
import { readSheet, type Sheet, type SheetContext } from '@grade/domain/transfer/sheet/read-sheet';
import { useMemo } from 'react';
import { useLibrary } from '../../../data/use-workspace';

/** A sheet, with all that the student has said about it so far. */
export interface OpenedSheet {
  readonly name: string;
  readonly layout: Layout;
  readonly context: SheetContext;
  readonly sheet: Sheet;
  readonly choices: Omit<ImportChoices, 'fullMarks'>;
  readonly typedFullMarks: Readonly<Record<string, string>>;
}

export interface Preview {
  readonly plan: ImportPlan;
  readonly choices: ImportChoices;
  readonly ready: boolean;
}

/** What every part of the preview is given. */
export interface PreviewProps {
  readonly opened: OpenedSheet;
  readonly plan: ImportPlan;
  readonly onChange: (opened: OpenedSheet) => void;
}

export function openSheet(name: string, grid: Grid, library: Library): OpenedSheet {
  const context = { words: ownVocabulary(library), today: calendarDate(new Date()) };
  const layout = findTables(grid, context.words);
  return { name, layout, context, sheet: readSheet(layout, context), choices: {}, typedFullMarks: {} };
}

export function reread(opened: OpenedSheet, change: Pick<SheetContext, 'answers' | 'corrections'>): OpenedSheet {
  const context = { ...opened.context, ...change };
  return { ...opened, context, sheet: readSheet(opened.layout, context) };
}

export function withChoices(opened: OpenedSheet, change: OpenedSheet['choices']): OpenedSheet {
  return { ...opened, choices: { ...opened.choices, ...change } };
}

export function fullMarksProblem(typed: string | undefined): FieldProblem | null {
  return typed === undefined
    ? null
    : numberProblem(typed, { min: 1, max: FULL_MARKS_MAX, whole: true, required: true });
}

/** Follows the library, so a result that arrives from another device is compared too. */
export function usePreview({ sheet, choices: chosen, typedFullMarks }: OpenedSheet): Preview {
  const library = useLibrary();
  return useMemo(() => {
    const sound = Object.entries(typedFullMarks).filter(([, typed]) => !fullMarksProblem(typed));
    const fullMarks = Object.fromEntries(sound.map(([key, typed]) => [key, Number(parseTypedNumber(typed))]));
    const choices = { ...chosen, fullMarks };
    const plan = planImport(sheet, library, choices);
    const ready = plan.ready && !plan.assumptions.some(({ key }) => fullMarksProblem(typedFullMarks[key]));
    return { plan, choices, ready };
  }, [sheet, library, chosen, typedFullMarks]);
}
