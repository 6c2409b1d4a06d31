import { derivedId } from '../../records/ids';

/**
 * Two devices that import one sheet offline make the same ids, so nothing doubles when they meet. An id that is
 * taken is passed over: its record may have been renamed, or deleted with scores that must not come back.
 */
export function unusedId(type: string, key: string, taken: { has(id: string): boolean }): string {
  for (let attempt = 0; ; attempt += 1) {
    const id = derivedId(type, 'import', key, String(attempt));
    if (!taken.has(id)) return id;
  }
}
