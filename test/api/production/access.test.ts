import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, COLLECTIONS, LEGAL_PAGE_PATHS } from '@cuadre/core';
import { afterAll, describe, expect, it } from 'vitest';
import {
  buildReceiptInput,
  createAccount,
  createApiClient,
  createBearerClient,
  createEmail,
  getWrongCode,
  sendConcurrently,
  signIn,
} from '../support/api-client.ts';
import { queryDatabase } from '../support/database.ts';
import { createDeployment } from '../support/deployment.ts';
import { createAccountWithRecords, RECORD_EXAMPLES } from '../support/records.ts';
import { extractFile } from '../support/uploads.ts';

const PUBLIC_OPERATIONS = [
  'GET /openapi.json',
  'GET /health/live',
  'GET /health/ready',
  'POST /auth/code',
  'POST /auth/session',
  'GET /auth/authorize',
  'POST /auth/authorize',
  'GET /auth/authorize/code',
  'POST /auth/authorize/code',
  ...Object.values(LEGAL_PAGE_PATHS).map((path) => `GET ${path}`),
];

const deployment = await createDeployment();
afterAll(() => deployment.close());
// Both start on an empty database, so they also compete to migrate it.
const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
const [server] = servers;
const anonymousClients = servers.map(({ url }) => createApiClient(url));

const { paths } = (await anonymousClients[0].get('/openapi.json')).body;
const protectedOperations = Object.entries(paths)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [] }]) => ({
      method: method.toUpperCase(),
      path,
      parameterNames: parameters.map(({ name }) => name),
    })),
  )
  .filter(({ method, path }) => !PUBLIC_OPERATIONS.includes(`${method} ${path}`));

const INVALID_TOKEN_FACTORIES = {
  missing: async () => '',
  async unsigned() {
    const [, payload] = (await signIn(server)).token.split('.');
    return `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;
  },
  async altered() {
    const [header, , signature] = (await signIn(server)).token.split('.');
    const [, otherPayload] = (await signIn(server)).token.split('.');
    return [header, otherPayload, signature].join('.');
  },
  async expired() {
    const { token, user } = await signIn(server);
    const statement = "update sessions set expires_at = '2000-01-01' where user_id = $1";
    await queryDatabase(deployment.databaseUrl, statement, [user.id]);
    return token;
  },
  async 'revoked on the other copy'() {
    const { token, client } = await signIn(servers[1]);
    await client.delete('/auth/session');
    return token;
  },
};

it.each(Object.entries(INVALID_TOKEN_FACTORIES))(
  'refuses a token that is %s on every route that is not public',
  async (_kind, createToken) => {
    const client = createBearerClient(server.url, await createToken());
    expect(protectedOperations.length).toBeGreaterThan(30);
    for (const { method, path } of protectedOperations) {
      const { status } = await client.send(method, path.replace('{id}', randomUUID()));
      expect(status, `${method} ${path}`).toBe(401);
    }
  },
);

describe("another user's ids", async () => {
  const owner = await createAccountWithRecords(server);
  const { client, businessId } = await createAccount(server, 'accountant');

  const operationsWithIds = protectedOperations.filter(({ parameterNames }) =>
    parameterNames.some((name) => /^id$|Id$/.test(name)),
  );
  it.each(operationsWithIds)('look like unknown ids to $method $path', async ({ method, path }) => {
    const name = COLLECTION_NAMES.find((name) => path.startsWith(COLLECTIONS[name].path));
    const sendRequest = (id, businessId) =>
      client.send(
        method,
        `${path.replace('{id}', id)}?businessId=${businessId}&period=202612`,
        method === 'PUT' ? {} : undefined,
      );
    const response = await sendRequest(owner.records[name]?.id, owner.businessId);
    const unknownIdResponse = await sendRequest(randomUUID(), randomUUID());
    expect([response.status, response.body]).toEqual([404, unknownIdResponse.body]);
  });

  it.each(COLLECTION_NAMES)('cannot be overwritten by a POST to %s', async (name) => {
    const { path } = COLLECTIONS[name];
    const { buildInput, patch } = RECORD_EXAMPLES[name];
    const { id } = owner.records[name];
    expect((await client.post(path, { ...buildInput(businessId), ...patch, id })).status).toBe(404);
    expect((await owner.client.get(`${path}/${id}`)).body).toMatchObject(owner.records[name]);
  });

  it.each(COLLECTION_NAMES.filter((name) => name !== 'businesses'))(
    'cannot be the business of new %s',
    async (name) => {
      const input = RECORD_EXAMPLES[name].buildInput(owner.businessId);
      expect((await client.post(COLLECTIONS[name].path, input)).status).toBe(404);
    },
  );

  it('cannot be the target of a move', async () => {
    const { id } = (await client.post('/receipts', buildReceiptInput(businessId))).body;
    expect((await client.put(`/receipts/${id}`, { businessId: owner.businessId })).status).toBe(
      404,
    );
  });

  it('cannot be charged for a reading', async () => {
    expect((await extractFile({ client, businessId: owner.businessId }, 'file')).status).toBe(404);
  });

  it.each(['/me', '/me/export', '/businesses', '/changes'])('are absent from %s', async (path) => {
    const text = JSON.stringify((await client.get(path)).body);
    expect(text).toContain(businessId);
    expect(text).not.toContain(owner.businessId);
  });
});

describe('across two server copies', () => {
  const postToBothCopies = (requestCount, path, body) =>
    sendConcurrently(requestCount, (index) =>
      // No proxy is trusted, so this header must not make the requests look like different callers.
      anonymousClients[index % 2].post(path, body, { 'x-forwarded-for': `192.0.2.${index}` }),
    );

  async function requestCode() {
    const email = createEmail();
    await anonymousClients[0].post('/auth/code', { email });
    return { email, code: await server.mailCatcher.waitForCode(email) };
  }

  it('a raced code gives one session', async () => {
    expect(await postToBothCopies(20, '/auth/session', await requestCode())).toEqual({
      200: 1,
      401: 19,
    });
  });

  it('five wrong guesses invalidate a code', async () => {
    const { email, code } = await requestCode();
    await postToBothCopies(5, '/auth/session', { email, code: getWrongCode(code) });
    expect(await postToBothCopies(2, '/auth/session', { email, code })).toEqual({ 401: 2 });
  });

  it('the rate limit is shared', async () => {
    expect(await postToBothCopies(12, '/auth/code', { email: createEmail() })).toEqual({
      202: 5,
      429: 7,
    });
  });
});
