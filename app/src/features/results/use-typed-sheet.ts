import type { ScoreData } from '@grade/domain/records/result';
import type { ResultForm } from '@grade/domain/records/result-form';
import { scoresBeingTyped } from '@grade/domain/records/save-result-form';
import { allSubjects } from '@grade/domain/records/select';
import { buildSheet, type Sheet } from '@grade/domain/scoring/sheet';
import { type Control, useWatch } from 'react-hook-form';
import { useLibrary } from '../../data/use-workspace';

export interface TypedSheet {
  readonly scores: readonly ScoreData[];
  readonly sheet: Sheet;
}

/** The form's scores as they stand at this keystroke. */
export function useTypedSheet(control: Control<ResultForm>): TypedSheet {
  const [rows, firstAnswered] = useWatch({ control, name: ['scores', 'firstAnswered'] });
  const scores = scoresBeingTyped(rows);
  return { scores, sheet: buildSheet(useLibrary(allSubjects), scores, firstAnswered) };
}
