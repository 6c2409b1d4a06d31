import { useCallback, useRef } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { hideErrorToast, showToast } from './toast';

type Undo = () => Promise<void>;

/** Runs a write and answers whether it was stored. With `undoMessage` it shows that message with Undo. */
export type Save = (write: () => Promise<Undo> | Promise<void>, undoMessage?: string) => Promise<boolean>;

/** A failed write says so and stays on the screen. A second tap while one is under way does nothing. */
export function useSave(): Save {
  const { t } = useTranslation();
  const saving = useRef(false);

  return useCallback(
    async function save(write, undoMessage?: string): Promise<boolean> {
      if (saving.current) return false;
      saving.current = true;
      try {
        const undo = await write();
        hideErrorToast();
        if (undo && undoMessage) {
          showToast({ message: undoMessage, action: { label: t('undo'), onPress: () => void save(undo) } });
        }
        return true;
      } catch {
        showToast({ message: t('saveFailed'), error: true });
        return false;
      } finally {
        saving.current = false;
      }
    },
    [t],
  );
}
