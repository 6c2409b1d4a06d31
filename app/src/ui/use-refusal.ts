import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../i18n/use-translation';
import { hideToastSaying, showToast } from './toast';

/** Gives a way to say that the form was not saved, since the field at fault may be out of view. An edit takes it back. */
export function useRefusal<F extends FieldValues>({ subscribe }: UseFormReturn<F>): () => void {
  const message = useTranslation().t('fixFields');
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => hideToastSaying(message) }),
    [subscribe, message],
  );
  return () => showToast({ message, error: true });
}
