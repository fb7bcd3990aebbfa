import pg from 'pg';

export async function queryDatabase(databaseUrl: string, text: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns every row of every table as text, with bytea in hexadecimal. */
export async function dumpDatabase(databaseUrl: string) {
  const tables = await queryDatabase(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const selects = tables.map(
    ({ tablename }) => `select stored::text as text from ${pg.escapeIdentifier(tablename)} stored`,
  );
  const rows = await queryDatabase(databaseUrl, selects.join(' union all '));
  return rows.map(({ text }) => text).join('\n');
}
