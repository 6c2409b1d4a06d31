import { deepEqual } from 'fast-equals';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, type UseFormReturn, useForm } from 'react-hook-form';
import { useWorkspace } from './use-workspace';
import type { Drafts } from './workspace';

interface Draft<F> {
  readonly opened: F;
  readonly typed: F;
}

export interface DraftForm<F extends FieldValues> {
  readonly form: UseFormReturn<F>;
  /** The values before any typing. Save only what differs from them, so that another device's edits survive. */
  readonly opened: F;
  /** The form started from an earlier, unsaved visit. */
  readonly restored: boolean;
  discard(): void;
  /** Hands valid values to `save`. Otherwise it shows each error at its field, and calls `refused`. */
  submit(save: (values: F) => Promise<void>, refused: () => void): Promise<void>;
}

function readDraft<F>(drafts: Drafts, key: string, open: () => F): Draft<F> & { readonly restored: boolean } {
  const draft = drafts.read(key) as Draft<F> | undefined;
  const opened = draft?.opened ?? open();
  return { opened, typed: draft?.typed ?? opened, restored: Boolean(draft) };
}

const keepDraft = <F>(drafts: Drafts, key: string, draft: Draft<F>): Promise<void> =>
  deepEqual(draft.typed, draft.opened) ? drafts.discard(key) : drafts.save(key, draft);

/** Types into a form that is not open. It shows the change, unsaved, when it next opens. */
export function editDraft<F>(drafts: Drafts, key: string, open: () => F, edit: (typed: F) => F): Promise<void> {
  const { opened, typed } = readDraft(drafts, key, open);
  return keepDraft(drafts, key, { opened, typed: edit(typed) });
}

/**
 * A form that survives Back, a reload and the app being closed, and that no pull overwrites. Pass `key` as
 * `discardDraft` to the write that saves it.
 */
export function useDraftForm<F extends FieldValues>(key: string, open: () => F, resolver: Resolver<F>): DraftForm<F> {
  const { drafts } = useWorkspace();
  const [start, setStart] = useState(() => readDraft(drafts, key, open));
  const form = useForm<F>({ defaultValues: start.typed as DefaultValues<F>, resolver });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          // Storage that refuses a draft refuses the save too, which is where the student is told.
          keepDraft(drafts, key, { opened: start.opened, typed: values }).catch(() => {});
        },
      }),
    [form, drafts, key, start.opened],
  );

  function discard(): void {
    const opened = open();
    setStart({ opened, typed: opened, restored: false });
    form.reset(opened);
    drafts.discard(key).catch(() => {});
  }

  const submit: DraftForm<F>['submit'] = async (save, refused) => {
    // `handleSubmit` redraws every field, which is wasted on a valid form that is about to close.
    const checked = await resolver(form.getValues(), undefined, { fields: {}, shouldUseNativeValidation: false });
    await (Object.keys(checked.errors).length === 0 ? save(checked.values as F) : form.handleSubmit(save, refused)());
  };

  return { form, opened: start.opened, restored: start.restored, discard, submit };
}
