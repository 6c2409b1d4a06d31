import { type Migration, Migrator, sql } from 'kysely';
import type { Database, Dialect } from './database';

const owner = sql`account_id text not null references accounts (id) on delete cascade`;

/** Released steps are never edited. A new one gets the next number. */
const STEPS = {
  '001-accounts-and-records': ({ clustered }: Dialect) => [
    sql`create table secrets (name text primary key, value text not null)`,
    sql`create table accounts (
      id text primary key,
      issuer text not null,
      subject text not null,
      email text,
      password_hash text,
      display_name text not null,
      created_at bigint not null,
      seq bigint not null,
      tag text not null,
      record_count integer not null,
      record_bytes bigint not null,
      unique (issuer, subject)
    )`,
    sql`create table deleted_accounts (id text primary key)`,
    sql`create table sign_ins (id text primary key, ${owner}, generation integer not null, expires_at bigint not null)`,
    sql`create index sign_ins_by_account on sign_ins (account_id)`,
    sql`create index sign_ins_by_expiry on sign_ins (expires_at)`,
    sql`create table refresh_tokens (
      hash text primary key,
      sign_in_id text not null references sign_ins (id) on delete cascade,
      generation integer not null
    )`,
    sql`create index refresh_tokens_by_sign_in on refresh_tokens (sign_in_id)`,
    sql`create table reset_links (hash text primary key, ${owner}, expires_at bigint not null)`,
    sql`create index reset_links_by_account on reset_links (account_id)`,
    sql`create table counters (name text primary key, used integer not null, expires_at bigint not null)`,
    sql`create table scan_counts (${owner} primary key, day integer not null, used integer not null)`,
    sql`create table commits (${owner}, seq bigint not null, tag text not null, primary key (account_id, seq))
      ${clustered}`,
    sql`create table records (
      ${owner},
      seq bigint not null,
      type text not null,
      id text not null,
      bytes integer not null,
      body text not null,
      primary key (account_id, seq),
      unique (account_id, type, id)
    ) ${clustered}`,
  ],
};

export const SCHEMA_VERSION = Object.keys(STEPS).length;

/** Safe to run from several processes at once. */
export async function migrate({ query, dialect }: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(STEPS)) {
    migrations[name] = {
      async up(transaction) {
        for (const statement of statements(dialect)) await statement.execute(transaction);
      },
    };
  }
  const { error } = await new Migrator({
    db: query,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
