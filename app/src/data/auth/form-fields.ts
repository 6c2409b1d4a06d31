import { emailField, PASSWORD_MAX, PASSWORD_MIN } from '@grade/domain/protocol/auth';
import { type FieldProblem, typedField } from '@grade/domain/records/form-fields';

export const typedEmail = typedField((typed) => {
  if (typed.trim() === '') return { code: 'required' };
  return emailField.safeParse(typed).success ? null : { code: 'notEmail' };
});

/** Spaces count in a password, so it is not trimmed as other text is. */
function passwordProblem({ length }: string, min: number): FieldProblem | null {
  if (length === 0) return { code: 'required' };
  if (length < min) return { code: 'tooShort', min };
  return length > PASSWORD_MAX ? { code: 'tooLong', max: PASSWORD_MAX } : null;
}

export const typedPassword = typedField((typed) => passwordProblem(typed, 1));
export const typedNewPassword = typedField((typed) => passwordProblem(typed, PASSWORD_MIN));
