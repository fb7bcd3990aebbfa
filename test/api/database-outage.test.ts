import { createLogger } from '@cuadre/backend';
import { startDevServer } from '@cuadre/dev';
import pg from 'pg';
import { afterAll, afterEach, expect, it } from 'vitest';
import { buildReceiptInput, createAccount } from './support/api-client.ts';
import { queryDatabase } from './support/database.ts';
import { waitUntil } from './support/wait-until.ts';

const server = await startDevServer({
  dependencies: { logger: createLogger('silent', { write: () => {} }), rateSources: [] },
});
afterAll(() => server.close());

const { client, businessId } = await createAccount(server);
const { config, database } = server.context;
const databaseName = new URL(config.databaseUrl).pathname.slice(1);
const adminUrl = new URL('/postgres', config.databaseUrl).href;

function alterDatabase(clause) {
  return queryDatabase(adminUrl, `alter database ${pg.escapeIdentifier(databaseName)} ${clause}`);
}

/** `clause` applies to new connections only, so this also ends the open ones. */
async function startOutage(clause) {
  await alterDatabase(clause);
  await waitUntil(async () => {
    await queryDatabase(
      adminUrl,
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name = 'cuadre'",
      [databaseName],
    );
    return database.$client.totalCount === 0;
  });
}

async function endOutage() {
  await alterDatabase('allow_connections true');
  await alterDatabase('reset all');
}

function postReceipt() {
  return client.post('/receipts', buildReceiptInput(businessId));
}

afterEach(endOutage);

it.each(['/me', '/health/ready'])(
  'answers %s with 503 while the database refuses connections',
  async (path) => {
    await startOutage('allow_connections false');
    expect((await client.get(path)).status).toBe(503);
  },
);

it('answers a write with 503 while the database is read-only', async () => {
  await startOutage('set default_transaction_read_only = on');
  expect((await postReceipt()).status).toBe(503);
});

it('replaces its read-only connections, so that writes resume with the database', async () => {
  await startOutage('set default_transaction_read_only = on');
  await postReceipt();
  await endOutage();
  await expect.poll(async () => (await postReceipt()).status, { timeout: 5000 }).toBe(201);
});
