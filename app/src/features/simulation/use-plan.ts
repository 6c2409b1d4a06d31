import { type FieldProblem, numberProblem } from '@grade/domain/records/form-fields';
import { numberIn } from '@grade/domain/scoring/form/line';
import { type Gains, savedGains, savePlan } from '@grade/domain/scoring/planning/gains';
import type { PlanRow } from '@grade/domain/scoring/planning/simulation';
import { useCallback } from 'react';
import type { Control } from 'react-hook-form';
import { useDraftForm } from '../../data/use-draft-form';
import { useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { showToast } from '../../ui/toast';
import { useRefusal } from '../../ui/use-refusal';
import { useSave } from '../../ui/use-save';

export type Typed = Readonly<Record<string, string>>;

export interface PlanKey {
  readonly universityId: string;
  readonly resultId: string;
  readonly stage: string;
}

export interface Plan {
  readonly control: Control<{ typed: Typed }>;
  readonly restored: boolean;
  type(subjectId: string, text: string): void;
  replace(gains: Gains): void;
  discard(): void;
  /** Answers whether the plan was stored. */
  save(): Promise<boolean>;
}

const asTyped = (gains: Gains): Typed =>
  Object.fromEntries(Object.entries(gains).map(([id, gain]) => [id, String(gain)]));

/** A gain above the cap is capped and not refused. */
export const gainProblem = (text: string, { cap }: PlanRow): FieldProblem | null =>
  numberIn(text) > cap ? null : numberProblem(text, { min: 0, max: cap });

/** What was typed, capped, with a 0 for each paper that has no readable gain. */
export function gainsOf(typed: Typed, rows: readonly PlanRow[]): Gains {
  return Object.fromEntries(
    rows.map((row) => {
      const text = typed[row.subjectId] ?? '';
      return [row.subjectId, gainProblem(text, row) ? 0 : Math.min(row.cap, numberIn(text))];
    }),
  );
}

export const hasGains = (gains: Gains): boolean => Object.values(gains).some((gain) => gain > 0);

/** The gains being typed. They start from the saved plan and survive Back and a reload. */
export function usePlan({ universityId, resultId, stage }: PlanKey, rows: readonly PlanRow[]): Plan {
  const { t } = useTranslation('simulation');
  const workspace = useWorkspace();
  const save = useSave();
  const draftKey = `plan:${universityId}:${resultId}:${stage}`;
  const { form, restored, discard } = useDraftForm(
    draftKey,
    () => ({ typed: asTyped(savedGains(workspace.library.getState(), universityId, resultId)) }),
    (values) => ({ values, errors: {} }),
  );
  const refused = useRefusal(form);
  const { control, getValues, setValue } = form;
  const type = useCallback<Plan['type']>(
    (subjectId, text) => setValue('typed', { ...getValues('typed'), [subjectId]: text }),
    [getValues, setValue],
  );

  return {
    control,
    restored,
    discard,
    type,
    replace: (next) => setValue('typed', asTyped(next)),
    async save() {
      const typed = getValues('typed');
      if (rows.some((row) => gainProblem(typed[row.subjectId] ?? '', row))) {
        refused();
        return false;
      }
      const changes = savePlan(workspace.library.getState(), universityId, resultId, gainsOf(typed, rows));
      if (!(await save(() => workspace.write(changes, { discardDraft: draftKey })))) return false;
      discard();
      showToast({ message: t('saved') });
      return true;
    },
  };
}
