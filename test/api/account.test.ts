import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES } from '@cuadre/core';
import { startDevServer } from '@cuadre/dev';
import { afterAll, describe, expect, it } from 'vitest';
import { createAccount, sendConcurrently, signIn } from './support/api-client.ts';
import { dumpDatabase } from './support/database.ts';
import { createAccountWithRecords, RECORD_EXAMPLES } from './support/records.ts';
import { uploadMedia } from './support/uploads.ts';

const server = await startDevServer();
afterAll(() => server.close());

describe('GET /me/export', () => {
  it('holds the records of every collection, deleted ones too', async () => {
    const { client, email, records } = await createAccountWithRecords(server);
    await client.delete(`/receipts/${records.receipts.id}`);
    const { body } = await client.get('/me/export');
    expect(body).toMatchObject({ version: 1, user: { email }, subscriptions: [] });
    for (const name of COLLECTION_NAMES) {
      expect(body[name]).toContainEqual(expect.objectContaining(records[name]));
    }
  });

  it('holds a collection that is longer than a page', async () => {
    const { client, businessId } = await createAccount(server);
    await sendConcurrently(41, () =>
      client.post('/export-jobs', RECORD_EXAMPLES.exportJobs.buildInput(businessId)),
    );
    expect((await client.get('/me/export')).body.exportJobs).toHaveLength(41);
  });
});

describe('DELETE /me', () => {
  it('leaves no row of the user', async () => {
    const account = await createAccountWithRecords(server);
    const { client, user, businessId } = account;
    await uploadMedia(account, 'photo');
    await client.put(`/businesses/${businessId}`, {}, { 'idempotency-key': randomUUID() });
    await client.delete('/me');
    const dump = await dumpDatabase(server.context.config.databaseUrl);
    expect([user.id, user.email, businessId].filter((text) => dump.includes(text))).toEqual([]);
  });

  it('answers with the account that it deleted', async () => {
    const { client } = await createAccount(server);
    const { body: account } = await client.get('/me');
    expect((await client.delete('/me')).body).toEqual(account);
  });

  it('ends every session', async () => {
    const phone = await signIn(server);
    const computer = await signIn(server, phone.email);
    await phone.client.delete('/me');
    expect((await computer.client.get('/me')).status).toBe(401);
  });
});
