import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { moveFocus } from '../platform/move-focus';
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
  const up = useRef<View>(null);
  const down = useRef<View>(null);
  const pressed = useRef(false);
  const last = index === ids.length - 1;
  // At an end of the list the button just pressed is disabled, and would drop the focus.
  useEffect(() => {
    const other = index === 0 ? down.current : last ? up.current : null;
    if (pressed.current && other) moveFocus(other);
    pressed.current = false;
  }, [index, last]);

  const move = (by: number): void => {
    pressed.current = true;
    const moved = [...ids];
    moved.splice(index + by, 0, ...moved.splice(index, 1));
    onReorder(moved);
  };
  return (
    <>
      <IconButton
        ref={up}
        label={t('moveUp', { name })}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => move(-1)}
      />
      <IconButton ref={down} label={t('moveDown', { name })} icon={ArrowDown} disabled={last} onPress={() => move(1)} />
    </>
  );
}
