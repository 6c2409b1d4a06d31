import { type ReactElement, useState } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { Button } from './button';

interface ShowMoreProps<T> {
  readonly items: readonly T[];
  /** How many are on view at first. */
  readonly first: number;
  /** Must set a key. */
  readonly children: (item: T, index: number) => ReactElement;
}

const STEP = 50;

/** Keeps a list inside a scrolling page quick however long it grows. */
export function ShowMore<T>({ items, first, children }: ShowMoreProps<T>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={t('showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
