import type { Kysely, RawBuilder } from 'kysely';

/** Times are milliseconds since 1970. */
export interface Tables {
  secrets: { name: string; value: string };
  accounts: {
    id: string;
    /** `password` with the address as subject, or an identity provider's issuer and subject. */
    issuer: string;
    subject: string;
    email: string | null;
    password_hash: string | null;
    display_name: string;
    created_at: number;
    /** The newest commit: the last number given to a record, and the commit's random tag. */
    seq: number;
    tag: string;
    record_count: number;
    record_bytes: number;
  };
  deleted_accounts: { id: string };
  sign_ins: { id: string; account_id: string; generation: number; expires_at: number };
  refresh_tokens: { hash: string; sign_in_id: string; generation: number };
  reset_links: { hash: string; account_id: string; expires_at: number };
  counters: { name: string; used: number; expires_at: number };
  /** The scans used on one day, counted in days since 1970 in Japan. */
  scan_counts: { account_id: string; day: number; used: number };
  /** Every commit before an account's newest. */
  commits: { account_id: string; seq: number; tag: string };
  records: {
    account_id: string;
    seq: number;
    type: string;
    id: string;
    bytes: number;
    /** The whole record as wire JSON, so that a pull joins texts and parses nothing. */
    body: string;
  };
}

export type Query = Kysely<Tables>;
export type Cell = string | number | null;

/** All that the queries and migrations need to know about which database they run on. */
export interface Dialect {
  /**
   * A table whose column `value` holds one row each, read with `value ->> 0` and so on. It takes one parameter, so
   * a statement's text is the same for any number of rows.
   */
  rows(rows: readonly (readonly Cell[])[]): RawBuilder<unknown>;
  /** Ends a select, and holds its rows until the transaction ends. */
  readonly lockRows: RawBuilder<unknown>;
  /** Ends a create table, and stores the rows in primary-key order where the database can. */
  readonly clustered: RawBuilder<unknown>;
}

export interface Database {
  readonly query: Query;
  readonly dialect: Dialect;
}

export interface OpenDatabase extends Database {
  /** For lone selects. It sees every finished commit, and waits for none that is under way. */
  readonly reads: Query;
  /** Rids the files of what was deleted, where the database leaves that to its user. */
  purge(): Promise<void>;
  close(): Promise<void>;
}

/** A command may be running beside a server, and leaves the database's upkeep to it. */
export type Role = 'server' | 'command';
