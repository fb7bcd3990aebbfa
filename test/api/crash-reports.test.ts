import { hostname } from 'node:os';
import { createLogger } from '@cuadre/backend';
import { startDevServer } from '@cuadre/dev';
import { afterAll, expect, it, vi } from 'vitest';
import { startCrashReporter } from '../../backend/src/integrations/crash-reporter.ts';
import { startMockServer } from '../mocks/mock-server.ts';
import { buildReceiptInput, createAccount } from './support/api-client.ts';

const PRIVATE_VALUES = /130999015|Martillo|B01\d{8}|@cuadre\.test|1000\.00|Bearer/;

const bugsnag = await startMockServer(() => ({ status: 202 }));
const logger = createLogger('silent');
const crashReporter = startCrashReporter(
  { apiKey: '0'.repeat(32), endpoints: { notify: bugsnag.url, sessions: bugsnag.url } },
  logger,
);
const server = await startDevServer({ dependencies: { crashReporter, logger } });
afterAll(() => Promise.all([server.close(), bugsnag.close()]));

async function waitForReport() {
  const { body } = await vi.waitUntil(() => bugsnag.requests.shift(), { timeout: 60_000 });
  return { body, event: JSON.parse(body).events[0] };
}

it('reports a failed receipt write with its code location and none of the receipt', async () => {
  const { client, businessId } = await createAccount(server);
  await server.context.database.execute('alter table receipts add check (false)');
  await client.post('/receipts', buildReceiptInput(businessId));

  const { body, event } = await waitForReport();
  expect(event.exceptions[0].stacktrace).toContainEqual(
    expect.objectContaining({
      file: expect.stringContaining('backend'),
      lineNumber: expect.any(Number),
    }),
  );
  expect(body).not.toMatch(PRIVATE_VALUES);
  expect(Object.values(event.device)).not.toContain(hostname());
});

it.each([
  ['message', new Error('Ferretería El Martillo Azul 130999015')],
  [
    'message lines that resemble frames',
    new Error('Invalid\n    at Martillo (B0100000001.js:1:2)'),
  ],
  ['cause', new Error('Failed', { cause: { email: 'duena@cuadre.test' } })],
  ['name', Object.assign(new Error(), { name: 'B0100000001' })],
  ['code', Object.assign(new Error(), { code: '130999015' })],
  ['quoted property name', new TypeError("Cannot read properties of null (reading 'B0100000001')")],
])("omits the data in an error's %s", async (_name, error) => {
  crashReporter.reportError(error);
  expect((await waitForReport()).body).not.toMatch(PRIVATE_VALUES);
});

it("sends an error's code in place of its message", async () => {
  crashReporter.reportError(
    Object.assign(new RangeError('130999015'), { code: 'ERR_OUT_OF_RANGE' }),
  );
  const { event } = await waitForReport();
  expect(event.exceptions[0]).toMatchObject({
    errorClass: 'RangeError',
    message: 'ERR_OUT_OF_RANGE',
  });
});
