import { randomUUID } from 'node:crypto';
import { startMailCatcher } from '@cuadre/dev';
import getPort from 'get-port';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createInvoice, createInvoicePdf } from '../../fixtures/index.ts';
import {
  buildReceiptInput,
  createAccount,
  createApiClient,
  createBearerClient,
  createEmail,
  getUsageCount,
  sendConcurrently,
  signIn,
} from '../support/api-client.ts';
import { queryDatabase } from '../support/database.ts';
import { createDeployment } from '../support/deployment.ts';
import { extractFile } from '../support/uploads.ts';
import { waitUntil } from '../support/wait-until.ts';

const invoicePdf = await createInvoicePdf(createInvoice());
const deployment = await createDeployment();
afterAll(() => deployment.close());
const mainServer = await deployment.startServer({ RATES_URL: '' });

function terminateDatabaseConnections() {
  return queryDatabase(
    deployment.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'cuadre'`,
  );
}

/** Suspends the server's reader process, then starts a reading and waits for its reservation. */
async function startSuspendedReading(server) {
  const account = await createAccount(server);
  // A refused file proves that the reader has started, and uses no quota.
  await extractFile(account, 'not an invoice');
  const [readerPid] = await server.listReaderPids();
  process.kill(readerPid, 'SIGSTOP');
  const response = extractFile(account, invoicePdf).catch((error) => error);
  const mainClient = createBearerClient(mainServer.url, account.token);
  const getChargeCount = () => getUsageCount(mainClient, account.businessId);
  await waitUntil(async () => (await getChargeCount()) === 1);
  return { account, readerPid, response, getChargeCount };
}

/** Like the app behind a load balancer: repeats a write, with one key, on alternating servers. */
async function sendWithRetries(clients, method, path, body) {
  const headers = { 'idempotency-key': randomUUID() };
  let attemptCount = 0;
  return waitUntil(async () => {
    const client = clients[attemptCount++ % clients.length];
    const response = await client.send(method, path, body, headers).catch(() => null);
    return response?.status === 503 ? null : response;
  });
}

it('neither loses nor repeats a write when a server and the database connections die', async () => {
  const writerCount = 6;
  const receiptsPerWriter = 10;
  const receiptCount = writerCount * receiptsPerWriter;
  const secondServer = await deployment.startServer();
  const { token, businessId } = await createAccount(mainServer, 'business');
  const clients = [secondServer, mainServer].map(({ url }) => createBearerClient(url, token));

  let savedCount = 0;
  async function writeReceipts() {
    for (let index = 0; index < receiptsPerWriter; index += 1) {
      const input = buildReceiptInput(businessId);
      const creation = await sendWithRetries(clients, 'POST', '/receipts', input);
      const update = await sendWithRetries(clients, 'PUT', `/receipts/${input.id}`, {
        tip: '5.00',
      });
      expect([creation.status, update.status]).toEqual([201, 200]);
      savedCount += 1;
      if (savedCount === 25) await secondServer.stop('SIGKILL');
      else if (savedCount % 6 === 0) await terminateDatabaseConnections();
    }
  }
  await Promise.all(Array.from({ length: writerCount }, writeReceipts));

  const { body: changes } = await sendWithRetries(clients, 'GET', '/changes');
  expect(changes.receipts.map(({ tip }) => tip)).toEqual(Array(receiptCount).fill('5.00'));
  expect(changes.usage).toMatchObject([{ count: receiptCount }]);
  // One revision for the business, and exactly two for each receipt.
  expect(changes.cursor).toBe(1 + 2 * receiptCount);
});

it('charges nothing for a killed reader, and reads again with a new one', async () => {
  const { account, readerPid, response, getChargeCount } = await startSuspendedReading(mainServer);
  process.kill(readerPid, 'SIGKILL');
  expect((await response).body.code).toBe('extraction_failed');
  expect(await getChargeCount()).toBe(0);
  expect((await extractFile(account, invoicePdf)).body.fields.ncf.value).toBe('B0100004271');
});

it('lets the reservation of a killed server expire within three minutes', async () => {
  const server = await deployment.startServer();
  const { readerPid, getChargeCount } = await startSuspendedReading(server);
  await server.stop('SIGKILL');
  process.kill(readerPid, 'SIGKILL');
  await queryDatabase(
    deployment.databaseUrl,
    "update quota_claims set expires_at = expires_at - interval '3 minutes'",
  );
  expect(await getChargeCount()).toBe(0);
});

it('finishes a reading in flight after SIGTERM, then exits with code 0', async () => {
  const server = await deployment.startServer();
  const { readerPid, response } = await startSuspendedReading(server);
  const exitCode = server.stop('SIGTERM');
  await waitUntil(() => server.getOutput().includes('Draining'));
  process.kill(readerPid, 'SIGCONT');
  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

it('signs users in again as soon as the mail server is back', async () => {
  const smtpPort = await getPort();
  const server = await deployment.startServer({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
  const email = createEmail();
  const requestCode = () => createApiClient(server.url).post('/auth/code', { email });
  // Five delivered codes would have used up the caller's rate limit.
  expect(await sendConcurrently(5, requestCode)).toEqual({ 503: 5 });

  const mailCatcher = await startMailCatcher({ smtpPort });
  onTestFinished(() => mailCatcher.close());
  expect((await signIn({ ...server, mailCatcher }, email)).user.email).toBe(email);
});

it('warns at start-up when RATES_URL is not set', () => {
  expect(mainServer.getOutput()).toContain('no exchange rates are imported');
});
