import pg from 'pg';
import { SetupError } from './setup-error.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const DUPLICATE_DATABASE = '42P04';

function getAdminUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (url.pathname.length <= 1) url.pathname = '/postgres';
  return url;
}

async function runAdminStatement(statement: string): Promise<void> {
  const connectionString = getAdminUrl().href;
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 15_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` on the server at DATABASE_URL unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const url = getAdminUrl();
  await runAdminStatement(`create database ${pg.escapeIdentifier(databaseName)}`).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === DUPLICATE_DATABASE) return;
      throw new SetupError(
        `Cannot create a database on PostgreSQL at ${url.host} (${error.message || error.code}). ` +
          'Set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/ with a role that has CREATEDB.',
      );
    },
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const identifier = pg.escapeIdentifier(databaseName);
  await runAdminStatement(`drop database if exists ${identifier} with (force)`);
}
