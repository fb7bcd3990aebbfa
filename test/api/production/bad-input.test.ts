import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, COLLECTIONS, LIMITS, PHONE_REDIRECT_URI } from '@cuadre/core';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { buildReceiptInput } from '../support/api-client.ts';
import { createDeployment } from '../support/deployment.ts';
import { createAccountWithRecords, RECORD_EXAMPLES } from '../support/records.ts';

const deployment = await createDeployment();
afterAll(() => deployment.close());
const server = await deployment.startServer();
const { client, businessId, records } = await createAccountWithRecords(server);
const { paths } = (await client.get('/openapi.json')).body;

// prettier-ignore
const BOUNDARY_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'ß'.repeat(60), 'x'.repeat(5000), "'; --", '__proto__', 'constructor',
  '2027-02-30', '0000-01-01', '1900-01-01', '2099-12-31', '2027-01-01T24:00:00Z', '202713', '190001', '209912',
  '0.00', '-1.00', '1e308', 'NaN', '9999999999999.99', '99999999999999999999.00', '999999.9999',
  '9223372036854775808', '607', '609', 'USD', 'XXX', 'B0400000001', 'E470000000001', '07', '999',
];
const textArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const valueArbitrary = fc.oneof(
  { weight: 3, arbitrary: textArbitrary },
  { weight: 1, arbitrary: fc.jsonValue() },
);

function expectNoServerError({ status }) {
  expect(status).toBeLessThan(500);
}

it.each(COLLECTION_NAMES)('gives no 5xx for any value in a field of %s', async (name) => {
  const { path, input } = COLLECTIONS[name];
  const fieldArbitrary = fc.constantFrom(...Object.keys(input.shape));
  const property = fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
    const body = { ...RECORD_EXAMPLES[name].buildInput(businessId), [field]: value };
    expectNoServerError(await client.post(path, body));
    expectNoServerError(await client.put(`${path}/${records[name].id}`, { [field]: value }));
  });
  await fc.assert(property, { numRuns: 4 * Object.keys(input.shape).length });
  expect((await client.get('/changes')).status).toBe(200);
});

it('gives no 5xx for any value in a query or path parameter', async () => {
  const validParameters = {
    businessId,
    period: '202612',
    date: '2026-12-15',
    email: 'ana@cuadre.test',
    redirect_uri: PHONE_REDIRECT_URI,
    code_challenge: 'a'.repeat(43),
    code_challenge_method: 'S256',
    state: 'state',
  };
  const parameters = Object.entries(paths).flatMap(([path, { get }]) =>
    (get?.parameters ?? []).map(({ name }) => ({ path, name })),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...parameters),
    textArbitrary,
    async ({ path, name }, text) => {
      const query = new URLSearchParams({ ...validParameters, [name]: text });
      expectNoServerError(
        await client.get(
          `${path.replace('{id}', encodeURIComponent(text.toWellFormed()))}?${query}`,
        ),
      );
    },
  );
  await fc.assert(property, { numRuns: 200 });
});

it('gives no 5xx for a malformed body', async () => {
  const pathArbitrary = fc.constantFrom(...Object.keys(paths).filter((path) => paths[path].post));
  const contentTypeArbitrary = fc.constantFrom(
    'application/json',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=b',
    'text/plain',
    'image/jpeg',
    ';',
  );
  const bodyArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.constantFrom(
      '',
      '{"id":',
      '{"__proto__":{"plan":"pro"}}',
      `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
      '--b\r\n\r\n\r\n--b--',
    ),
  );
  const property = fc.asyncProperty(
    pathArbitrary,
    contentTypeArbitrary,
    bodyArbitrary,
    async (path, contentType, body) => {
      expectNoServerError(
        await client.post(path, new Blob([body]), { 'content-type': contentType }),
      );
    },
  );
  await fc.assert(property, { numRuns: 250 });
});

it.each([
  ['counterpartyName', 'a\0b'],
  ['counterpartyName', '\ud800'],
  ['issueDate', '2027-02-30'],
  ['period', '202713'],
  ['itbis', '99999999999999999999.00'],
  ['itbis', 180],
])('names the field when %s is %j', async (field, value) => {
  const { body } = await client.post(
    '/receipts',
    buildReceiptInput(businessId, { [field]: value }),
  );
  expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(field) });
});

it('refuses JSON above the size limit', async () => {
  const { body } = await client.post('/receipts', {
    id: randomUUID(),
    ncf: 'x'.repeat(LIMITS.jsonBytes),
  });
  expect(body.code).toBe('body_too_large');
});

it('exits at start-up, naming each invalid setting', async () => {
  const startup = deployment.startServer({ JWT_SECRET: '', PUBLIC_URL: 'cuadre' });
  await expect(startup).rejects.toThrow(/JWT_SECRET: Required\n {2}PUBLIC_URL: Invalid URL/);
});
