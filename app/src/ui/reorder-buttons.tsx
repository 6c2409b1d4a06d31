import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';

interface ReorderButtonsProps {
  readonly name: string;
  readonly ids: readonly string[];
  readonly index: number;
  readonly onReorder: (ids: readonly string[]) => void;
}

/** Moves one row of a list up or down. Unlike dragging, it works by keyboard and screen reader. */
export function ReorderButtons({ name, ids, index, onReorder }: ReorderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const move = (by: number): void => {
    const moved = [...ids];
    moved.splice(index + by, 0, ...moved.splice(index, 1));
    onReorder(moved);
  };
  return (
    <>
      <IconButton label={t('moveUp', { name })} icon={ArrowUp} disabled={index === 0} onPress={() => move(-1)} />
      <IconButton
        label={t('moveDown', { name })}
        icon={ArrowDown}
        disabled={index === ids.length - 1}
        onPress={() => move(1)}
      />
    </>
  );
}
