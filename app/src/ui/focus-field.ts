import { type Control, type Field, type FieldPath, type FieldValues, get } from 'react-hook-form';

/**
 * Moves to a field at once. react-hook-form's `setFocus` waits for a timer, and on a slow phone the first digit of
 * the next score then lands in the field before it.
 */
export function focusField<F extends FieldValues>(control: Control<F>, name: FieldPath<F>): void {
  (get(control._fields, name) as Field | undefined)?._f.ref.focus?.();
}
