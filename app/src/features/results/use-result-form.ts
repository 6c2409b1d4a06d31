import { calendarDate } from '@grade/domain/records/calendar';
import { resultFormSchema } from '@grade/domain/records/check-result-form';
import { known } from '@grade/domain/records/fields';
import { EXAM_TYPES } from '@grade/domain/records/result';
import {
  blankRow,
  newResultForm,
  type ResultForm,
  resultFormOf,
  rowOrder,
  rowsForExamType,
} from '@grade/domain/records/result-form';
import { continuedWith } from '@grade/domain/records/same-exam';
import { resultChanges } from '@grade/domain/records/save-result-form';
import { type ScannedResult, scannedDraftKey, withScanned } from '@grade/domain/records/scanned-result';
import { activeSubjects, type Result } from '@grade/domain/records/select';
import { usualSubjects } from '@grade/domain/records/usual-papers';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { editDraft, useDraftForm } from '../../data/use-draft-form';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { newId } from '../../platform/new-id';
import { useRefusal } from '../../ui/use-refusal';
import { useSave } from '../../ui/use-save';

export interface ResultEditing {
  readonly form: UseFormReturn<ResultForm>;
  readonly examType: string;
  readonly defaultName: string;
  /** The rows, in order. */
  readonly subjectIds: readonly string[];
  readonly restored: boolean;
  /** A new result with no draft and no scanned card to look over. */
  readonly startsBlank: boolean;
  discard(): void;
  setExamType(examType: string): void;
  addRow(subjectId: string): void;
  /** Takes what is typed so far to the editor of a saved result. */
  continueIn(saved: Result): Promise<void>;
  submit(): Promise<void>;
}

const resolver = zodResolver(resultFormSchema);
const draftKeyOf = (result: Result | undefined): string => `result:${result?.id ?? 'new'}`;

export function useResultForm(result: Result | undefined): ResultEditing {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const { write, drafts } = useWorkspace();
  const save = useSave();
  const discardDraft = draftKeyOf(result);
  const open = (): ResultForm =>
    result ? resultFormOf(library, result) : newResultForm(library, calendarDate(new Date()));
  const { form, opened, restored, discard, submit } = useDraftForm(discardDraft, open, resolver);
  const { control } = form;
  const refused = useRefusal(form);
  const [startsBlank] = useState(() => !result && !restored && !drafts.read(scannedDraftKey(undefined)));

  // Only these two are watched, so that a keystroke redraws its own row and the totals, never the whole form.
  const examType = useWatch({ control, name: 'examType' });
  const rowKeys = useWatch({ control, name: 'scores', compute: (scores) => Object.keys(scores).join() });
  const subjectIds = useMemo(() => rowOrder(library, rowKeys.split(',').filter(Boolean)), [library, rowKeys]);
  const defaultName = t(`examType.${known(EXAM_TYPES, examType)}`);

  const replace = (values: ResultForm): void => form.reset(values, { keepDefaultValues: true, keepFieldsRef: true });
  const addRow = (subjectId: string): void => {
    const values = form.getValues();
    replace({ ...values, scores: { [subjectId]: blankRow(library, examType, subjectId), ...values.scores } });
  };

  const scanned = useRef<ScannedResult>(undefined);
  const takeScanned = useEffectEvent(() => {
    const key = scannedDraftKey(result?.id);
    const waiting = drafts.read(key) as ScannedResult | undefined;
    if (!waiting) return;
    scanned.current = waiting;
    replace(withScanned(library, form.getValues(), opened, waiting));
    drafts.discard(key).catch(() => {});
  });
  useEffect(() => {
    takeScanned();
    return navigation.addListener('focus', () => takeScanned());
  }, [navigation]);

  // Subjects set up after the form was opened, here or on another device, get their rows.
  const addUsualRows = useEffectEvent((_after: unknown) => {
    const values = form.getValues();
    for (const { id } of usualSubjects(library, values.examType)) if (!(id in values.scores)) addRow(id);
  });
  const active = activeSubjects(library);
  useEffect(() => addUsualRows(active), [active]);

  async function store(typed: ResultForm): Promise<void> {
    const id = result?.id ?? newId();
    if (await save(() => write(resultChanges(library, { id, opened, typed, defaultName }), { discardDraft }))) {
      navigation.dispatch(StackActions[result ? 'popTo' : 'replace']('ResultDetail', { id }));
    }
  }

  async function continueIn(saved: Result): Promise<void> {
    const handOver = async (): Promise<void> => {
      const withTyped = (theirs: ResultForm): ResultForm => continuedWith(library, theirs, form.getValues());
      await editDraft(drafts, draftKeyOf(saved), () => resultFormOf(library, saved), withTyped);
      await drafts.discard(discardDraft);
    };
    if (await save(handOver)) navigation.dispatch(StackActions.replace('ResultEditor', { id: saved.id }));
  }

  return {
    form,
    examType,
    defaultName,
    subjectIds,
    restored,
    startsBlank,
    addRow,
    continueIn,
    submit: () => submit(store, refused),
    discard() {
      discard();
      // What goes is the earlier draft, not the card that has just been read over it.
      if (scanned.current) replace(withScanned(library, open(), open(), scanned.current));
    },
    setExamType(next) {
      const values = form.getValues();
      replace({ ...values, examType: next, scores: rowsForExamType(library, values, next, !result) });
    },
  };
}
