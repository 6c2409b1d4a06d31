import { problemOf } from '@grade/domain/records/form-fields';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { Stack } from './layout';
import { Caption, Text } from './text';

export interface FieldProps {
  readonly label: string;
  readonly hint?: string;
  /** Words, or the message of a FieldProblem. */
  readonly error?: string;
  /** Shares its row with the fields beside it. */
  readonly grow?: boolean;
}

/** A label over a control, with the error under it. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" grow={grow}>
      <Caption bold>{label}</Caption>
      {children}
      {hint && !error ? <Caption>{hint}</Caption> : null}
      <FieldError error={error} />
    </Stack>
  );
}

export function FieldError({ error }: { readonly error: string | undefined }): ReactElement | null {
  return error ? <ErrorWords error={error} /> : null;
}

function ErrorWords({ error }: { readonly error: string }): ReactElement {
  const { t } = useTranslation();
  const problem = problemOf(error);
  return (
    <Text role="alert" size="caption" tone="danger">
      {problem ? t(`problem.${problem.code}`, { min: 0, max: 0, ...problem }) : error}
    </Text>
  );
}
