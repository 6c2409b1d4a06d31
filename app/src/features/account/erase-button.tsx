import { type ReactElement, useState } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Confirm } from '../../ui/dialog';
import { useSave } from '../../ui/use-save';

interface EraseButtonProps {
  readonly kind: 'danger' | 'plain';
  readonly label: string;
  readonly erase: () => Promise<void>;
}

/** Asks before removing records that may exist nowhere else. */
export function EraseButton({ kind, label, erase }: EraseButtonProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const save = useSave();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind={kind} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          destructive
          title={label}
          message={t('eraseWarning')}
          confirmLabel={t('common:delete')}
          onConfirm={() => save(erase)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
