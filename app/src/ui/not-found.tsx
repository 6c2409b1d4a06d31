import type { ReactElement } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { EmptyState } from './notice';
import { Screen } from './screen';

/** For an address that names a record which is deleted, or not on this device yet. */
export function NotFound({ title }: { readonly title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState message={t('notFound')} />
    </Screen>
  );
}
