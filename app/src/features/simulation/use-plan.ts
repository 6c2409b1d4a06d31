import { numberProblem, problemMessage } from '@grade/domain/records/form-fields';
import { numberIn } from '@grade/domain/scoring/form/line';
import { type Gains, savedGains, savePlan } from '@grade/domain/scoring/planning/gains';
import type { PlanRow } from '@grade/domain/scoring/planning/simulation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '../../data/use-draft-form';
import { useWorkspace } from '../../data/use-workspace';
import { showToast } from '../../ui/toast';
import { useSave } from '../../ui/use-save';

type Typed = Readonly<Record<string, string>>;

export interface PlanKey {
  readonly universityId: string;
  readonly resultId: string;
  readonly stage: string;
}

export interface Plan {
  readonly typed: Typed;
  /** What was typed, capped, with a 0 for each paper that has no readable gain. */
  readonly gains: Gains;
  readonly restored: boolean;
  errorOf(row: PlanRow): string | undefined;
  type(subjectId: string, text: string): void;
  replace(gains: Gains): void;
  discard(): void;
  /** Answers whether the plan was stored. */
  save(): Promise<boolean>;
}

const asTyped = (gains: Gains): Typed =>
  Object.fromEntries(Object.entries(gains).map(([id, gain]) => [id, String(gain)]));

/** The gains being typed. They start from the saved plan and survive Back and a reload. */
export function usePlan({ universityId, resultId, stage }: PlanKey, rows: readonly PlanRow[]): Plan {
  const { t } = useTranslation(['simulation', 'common']);
  const workspace = useWorkspace();
  const save = useSave();
  const draftKey = `plan:${universityId}:${resultId}:${stage}`;
  const { form, restored, discard } = useDraftForm(
    draftKey,
    () => ({ typed: asTyped(savedGains(workspace.library.getState(), universityId, resultId)) }),
    (values) => ({ values, errors: {} }),
  );
  const typed = useWatch({ control: form.control, name: 'typed' });

  const errorOf = ({ subjectId, cap }: PlanRow): string | undefined => {
    const text = typed[subjectId] ?? '';
    // A gain above the cap is capped and not refused.
    const problem = numberIn(text) > cap ? null : numberProblem(text, { min: 0, max: cap });
    return problem ? problemMessage(problem) : undefined;
  };
  const gains = Object.fromEntries(
    rows.map((row) => [row.subjectId, errorOf(row) ? 0 : Math.min(row.cap, numberIn(typed[row.subjectId] ?? ''))]),
  );

  return {
    typed,
    gains,
    restored,
    errorOf,
    discard,
    type: (subjectId, text) => form.setValue('typed', { ...form.getValues('typed'), [subjectId]: text }),
    replace: (next) => form.setValue('typed', asTyped(next)),
    async save() {
      if (rows.some(errorOf)) {
        showToast({ message: t('common:fixFields'), error: true });
        return false;
      }
      const changes = savePlan(workspace.library.getState(), universityId, resultId, gains);
      if (!(await save(() => workspace.write(changes, { discardDraft: draftKey })))) return false;
      discard();
      showToast({ message: t('saved') });
      return true;
    },
  };
}
