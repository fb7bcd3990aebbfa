import pg from 'pg';
import { SetupError } from './setup-error.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const DUPLICATE_DATABASE = '42P04';

function getAdminUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (url.pathname.length <= 1) url.pathname = '/postgres';
  return url;
}

/** Creating a database that exists is not an error. */
async function runAdminStatement(statement: string): Promise<void> {
  const { href, host } = getAdminUrl();
  const client = new pg.Client({ connectionString: href, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === DUPLICATE_DATABASE) return;
    throw new SetupError(
      `Cannot use PostgreSQL at ${host} (${message || code}). ` +
        'Set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/ with a role that has CREATEDB.',
    );
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` on the server at DATABASE_URL unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runAdminStatement(`create database ${pg.escapeIdentifier(databaseName)}`);
  const url = getAdminUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const identifier = pg.escapeIdentifier(databaseName);
  await runAdminStatement(`drop database if exists ${identifier} with (force)`);
}
