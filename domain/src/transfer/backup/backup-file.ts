import * as z from 'zod/mini';
import { idField, openEnumField } from '../../records/fields';
import { EMPTY_LIBRARY, withRecords } from '../../records/library';
import { type AnyRecord, dataProblem } from '../../records/record';
import { subjectsById } from '../../records/select';
import { UnreadableFile } from '../file-problem';
import { countsIn } from './record-owner';

export const BACKUP_FORMAT = 'grade-management-backup';
/** New fields and record types pass through, so only a change that this version would misread raises it. */
const BACKUP_VERSION = 1;

export interface Backup {
  readonly exportedAt: string;
  readonly records: readonly AnyRecord[];
}

const markSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });
const backupSchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  records: z.array(
    z.object({
      type: openEnumField,
      id: idField,
      updatedAt: z.iso.datetime({ offset: true }),
      deleted: z.boolean(),
      data: z.looseObject({}),
    }),
  ),
});

/** Everything that the student can see, and records of unknown types. What they deleted is left out. */
export function backupText(stored: readonly AnyRecord[], exportedAt: string): string {
  const library = withRecords(EMPTY_LIBRARY, stored);
  const subjects = subjectsById(library);
  const records = stored
    // A subject that was deleted on another device but is still used here is kept as it reads: archived.
    .map((record) => (record.type === 'subject' ? (subjects.get(record.id) ?? record) : record))
    .filter((record) => countsIn(library, record))
    .map(({ type, id, updatedAt, deleted, data }) => ({ type, id, updatedAt, deleted, data }));
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, records });
}

const damaged = (where: string): UnreadableFile => new UnreadableFile({ code: 'damagedBackup', where });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw text.includes(BACKUP_FORMAT) ? damaged('JSON') : new UnreadableFile({ code: 'notBackup' });
  }
}

/** Throws `UnreadableFile` unless every record is sound: half a backup must not pass for a whole one. */
export function readBackup(text: string): Backup {
  const json = parseJson(text);
  const mark = markSchema.safeParse(json).data;
  if (!mark) throw new UnreadableFile({ code: 'notBackup' });
  if (mark.version > BACKUP_VERSION) throw new UnreadableFile({ code: 'newerBackup' });

  const { data: backup, error } = backupSchema.safeParse(json);
  if (error) throw damaged(error.issues[0]?.path.join('.') ?? 'JSON');
  const seen = new Set<string>();
  for (const [index, { type, id, data }] of backup.records.entries()) {
    const key = `${type} ${id}`;
    const problem = seen.has(key) ? 'id: repeated' : dataProblem(type, data);
    if (problem) throw damaged(`records.${index} ${problem}`);
    seen.add(key);
  }
  return backup;
}
