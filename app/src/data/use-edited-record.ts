import type { Library } from '@grade/domain/records/library';
import { useState } from 'react';
import { useLibrary } from './use-workspace';

/** The record that an editor is open on. It outlives a delete on another device, so the form is never taken away. */
export function useEditedRecord<R extends { readonly id: string }>(
  id: string | undefined,
  find: (library: Library, id: string) => R | undefined,
): R | undefined {
  const live = useLibrary((library) => (id ? find(library, id) : undefined));
  const [seen, setSeen] = useState(live);
  if (live && live !== seen) setSeen(live);
  return live ?? (seen?.id === id ? seen : undefined);
}
