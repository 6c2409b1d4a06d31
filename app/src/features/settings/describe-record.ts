import { known } from '@grade/domain/records/fields';
import type { Library } from '@grade/domain/records/library';
import { type AnyRecord, isKnownType, RECORD_TYPES } from '@grade/domain/records/record';
import type { TFunction } from 'i18next';
import { parentOf } from '../../data/restore';
import { sameValue } from '../../data/store/same-content';
import { ja } from '../../i18n/settings';

type T = TFunction<['settings', 'common']>;

const WORDED_FIELDS = Object.keys(ja.field) as (keyof typeof ja.field)[];

export const typeName = ({ type }: AnyRecord, t: T): string => t(`type.${known(RECORD_TYPES, type)}`);

/** What the student calls a record: a score goes by its result and subject, and a table by its university. */
export function recordName(library: Library, record: AnyRecord, t: T): string {
  const { name, faculty, title, label, subjectId } = record.data;
  const parent = parentOf(library, record)?.data;
  const subject = library.subject.get(String(subjectId))?.data.name;
  const parts = [parent?.name, parent?.faculty, name, faculty, title, label, subject];
  return parts.filter((part) => typeof part === 'string' && part !== '').join(' ') || typeName(record, t);
}

function currentVersion(library: Library, { type, id, data }: AnyRecord): AnyRecord | undefined {
  if (!isKnownType(type)) return undefined;
  return type === 'score' ? library.scoresByResult.get(String(data.resultId))?.get(id) : library[type].get(id);
}

/** What restoring a replaced edit would change, a line to a field. */
export function differences(library: Library, record: AnyRecord, t: T): string[] {
  const current = currentVersion(library, record);
  if (!current) return [];
  const word = (value: unknown): string => {
    if (value === true) return t('restore.yes');
    return value || value === 0 ? String(value) : t('common:none');
  };

  const lines = Object.keys({ ...record.data, ...current.data })
    .filter((key) => !sameValue(record.data[key], current.data[key]))
    .map((key) => {
      const field = known(WORDED_FIELDS, key);
      if (field === 'other') return t('restore.differs', { field: t('field.other') });
      const values = { was: word(record.data[key]), now: word(current.data[key]) };
      return t('restore.difference', { field: t(`field.${field}`), ...values });
    });
  return [...new Set(lines), ...(current.deleted ? [t('restore.nowDeleted')] : [])];
}
