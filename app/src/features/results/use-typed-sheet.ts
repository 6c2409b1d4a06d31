import type { ScoreData } from '@grade/domain/records/result';
import type { ResultForm } from '@grade/domain/records/result-form';
import { scoresBeingTyped } from '@grade/domain/records/save-result-form';
import { allSubjects } from '@grade/domain/records/select';
import { buildSheet, type Sheet } from '@grade/domain/scoring/sheet';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLibrary } from '../../data/use-workspace';

/** The form's scores as they stand at this keystroke. */
export function useTypedSheet(): { readonly scores: readonly ScoreData[]; readonly sheet: Sheet } {
  const { control } = useFormContext<ResultForm>();
  const [rows, firstAnswered] = useWatch({ control, name: ['scores', 'firstAnswered'] });
  const scores = scoresBeingTyped(rows);
  return { scores, sheet: buildSheet(useLibrary(allSubjects), scores, firstAnswered) };
}
