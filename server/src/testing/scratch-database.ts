import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder and database: a new PostgreSQL database when given a server's address, else SQLite. */
export async function scratchDatabase(postgresUrl = process.env.TEST_DATABASE_URL) {
  const dir = await mkdtemp(join(tmpdir(), 'grade-server-'));
  const name = `grade_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
  const url = postgresUrl ? Object.assign(new URL(postgresUrl), { pathname: name }).href : '';
  return {
    dir,
    env: { DATA_DIR: dir, DATABASE_URL: url },
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
      await rm(dir, { recursive: true, force: true });
    },
  };
}
