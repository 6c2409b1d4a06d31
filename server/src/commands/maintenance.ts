import { existsSync } from 'node:fs';
import { normalEmail } from '@grade/domain/protocol/auth';
import { createResetLink } from '../accounts/password-reset';
import type { Query } from '../db/database';
import { openDatabase } from '../db/open-database';
import { restoreBackup } from '../db/restore-backup';
import { sqliteFile } from '../db/sqlite';
import { countTotals, type Totals } from '../db/totals';
import { writeBackup } from '../db/write-backup';
import { localAddress, type Settings } from '../settings';

const describe = ({ accounts, records }: Totals) => `accounts: ${accounts}, records: ${records}`;

async function withDatabase(settings: Settings, work: (query: Query) => Promise<string>): Promise<string> {
  const { query, close } = await openDatabase(settings, 'command');
  return work(query).finally(close);
}

/** Opening would create an empty database, and a mistyped DATA_DIR would be backed up without complaint. */
function requireDatabase({ DATABASE_URL, DATA_DIR }: Settings): void {
  if (!DATABASE_URL && !existsSync(sqliteFile(DATA_DIR))) {
    throw new Error(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
}

export async function backup(settings: Settings, file: string): Promise<string> {
  requireDatabase(settings);
  return withDatabase(settings, async (query) => `Wrote ${file} (${describe(await writeBackup(query, file))})`);
}

export async function restore(settings: Settings, file: string, replace: boolean): Promise<string> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  return withDatabase(settings, async (query) => {
    const present = await countTotals(query);
    if (present.accounts > 0 && !replace) {
      throw new Error(`The database is not empty (${describe(present)}). Add --replace to overwrite it.`);
    }
    return `Restored ${file} (${describe(await restoreBackup(query, file))}). Restart any running server.`;
  });
}

export async function resetLink(settings: Settings, email: string): Promise<string> {
  requireDatabase(settings);
  return withDatabase(settings, async (query) => {
    const publicUrl = settings.PUBLIC_URL ?? localAddress(settings.HOST, settings.PORT);
    const link = await createResetLink(query, normalEmail(email), publicUrl, Date.now());
    if (!link) throw new Error(`No account signs in with ${email} and a password.`);
    return link;
  });
}
