import type { AnyRecord } from '@grade/domain/records/record';

/** Deep equality in which key order does not count, and null is the same as absent. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b || (a == null && b == null)) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  if (Array.isArray(a) || Array.isArray(b)) {
    return (
      Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((each, at) => sameValue(each, b[at]))
    );
  }
  const left = a as Record<string, unknown>;
  const right = b as Record<string, unknown>;
  return Object.keys({ ...left, ...right }).every((key) => sameValue(left[key], right[key]));
}

export type Content = Pick<AnyRecord, 'deleted' | 'data'>;

export const sameContent = (a: Content, b: Content): boolean => a.deleted === b.deleted && sameValue(a.data, b.data);

export const sameVersion = (a: AnyRecord, b: AnyRecord): boolean =>
  Date.parse(a.updatedAt) === Date.parse(b.updatedAt) && sameContent(a, b);
