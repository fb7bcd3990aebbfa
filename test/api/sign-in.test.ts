import { DEFAULT_RATE_LIMITS } from '@cuadre/backend';
import { startDevServer } from '@cuadre/dev';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createApiClient,
  createBearerClient,
  createEmail,
  getWrongCode,
  sendConcurrently,
  signIn,
} from './support/api-client.ts';
import { dumpDatabase } from './support/database.ts';
import { createTestClock } from './support/test-clock.ts';

const clock = createTestClock();
const server = await startDevServer({
  rateLimits: DEFAULT_RATE_LIMITS,
  trustedProxies: ['127.0.0.1'],
  dependencies: { getNow: clock.getNow },
});
afterAll(() => server.close());

const createCaller = (ipAddress) => createApiClient(server.url, { 'x-forwarded-for': ipAddress });
const owner = createCaller('192.0.2.1');
const otherCaller = createCaller('192.0.2.2');

let email;
beforeEach(() => {
  email = createEmail();
});

async function requestCode() {
  await owner.post('/auth/code', { email });
  return server.mailCatcher.waitForCode(email);
}

const submitCode = (code, caller = owner) => caller.post('/auth/session', { email, code });

describe('a mailed code', () => {
  it('signs in to the same account however the address is typed', async () => {
    const { user } = await signIn(server, email);
    await owner.post('/auth/code', { email: ` ${email.toUpperCase()} ` });
    expect((await submitCode(await server.mailCatcher.waitForCode(email))).body.user).toEqual(user);
  });

  it('is requested with the same response for known and unknown addresses', async () => {
    await signIn(server, email);
    const known = await owner.post('/auth/code', { email });
    const unknown = await owner.post('/auth/code', { email: createEmail() });
    expect([known.status, known.body]).toEqual([202, unknown.body]);
  });

  it('is mailed in the requested language', async () => {
    await owner.post('/auth/code', { email, language: 'en' });
    expect(server.mailCatcher.messages[0].subject).toMatch(/^\d{6} is your Cuadre sign-in code$/);
  });

  it('is stored with neither its digits nor the addresses', async () => {
    const code = await requestCode();
    const dump = await dumpDatabase(server.context.config.databaseUrl);
    expect(dump).not.toMatch(new RegExp(`\\b${code}\\b|${email}|192\\.0\\.2`));
  });

  it('expires after ten minutes', async () => {
    const code = await requestCode();
    clock.advance({ minutes: 10 });
    expect((await submitCode(code)).body.code).toBe('invalid_code');
  });

  it('is accepted at the fifth attempt', async () => {
    const code = await requestCode();
    await sendConcurrently(4, () => submitCode(getWrongCode(code)));
    expect((await submitCode(code)).status).toBe(200);
  });

  it("survives another caller's requests and guesses", async () => {
    const code = await requestCode();
    await otherCaller.post('/auth/code', { email });
    await sendConcurrently(10, () => submitCode(getWrongCode(code), otherCaller));
    expect((await submitCode(code)).status).toBe(200);
  });
});

describe('rate limits', () => {
  const requestCodes = (caller, requestCount) =>
    sendConcurrently(requestCount, () => caller.post('/auth/code', { email }));

  it('allow one caller five codes for an address in a burst', async () => {
    expect(await requestCodes(owner, 8)).toEqual({ 202: 5, 429: 3 });
  });

  it('end at the time that Retry-After gives', async () => {
    await requestCodes(owner, 5);
    const { headers } = await owner.post('/auth/code', { email });
    clock.advance({ minutes: Number(headers.get('retry-after')) / 60 });
    expect(await requestCodes(owner, 1)).toEqual({ 202: 1 });
  });

  it('do not let one caller lock the owner out', async () => {
    for (let hour = 0; hour < 12; hour += 1) {
      await requestCodes(otherCaller, 6);
      clock.advance({ minutes: 60 });
    }
    expect(await requestCodes(owner, 1)).toEqual({ 202: 1 });
  });

  it('count the addresses of one IPv6 prefix as one caller', async () => {
    await requestCodes(createCaller('2001:db8:0:1::1'), 5);
    expect(await requestCodes(createCaller('2001:db8:0:2::9'), 1)).toEqual({ 429: 1 });
  });

  it('cap the mail that many callers send to one address', async () => {
    const statusCounts = await sendConcurrently(62, (index) =>
      createCaller(`198.51.100.${index}`).post('/auth/code', { email }),
    );
    expect(statusCounts).toEqual({ 202: 60, 429: 2 });
  });
});

describe('a session', () => {
  async function renewAfter(days, client) {
    clock.advance({ days });
    return createBearerClient(server.url, (await client.post('/auth/refresh')).body.token);
  }

  it('expires after 60 idle days', async () => {
    const { client } = await signIn(server);
    clock.advance({ days: 61 });
    expect((await client.get('/me')).status).toBe(401);
  });

  it('lasts a year at most while it is renewed', async () => {
    let { client } = await signIn(server);
    for (let days = 0; days < 350; days += 50) client = await renewAfter(50, client);
    expect((await client.get('/me')).status).toBe(200);
    clock.advance({ days: 16 });
    expect((await client.get('/me')).status).toBe(401);
  });

  it('accepts the previous token after a renewal', async () => {
    const { client } = await signIn(server);
    await renewAfter(1, client);
    expect((await client.get('/me')).status).toBe(200);
  });

  it('ends at sign-out, on that device only', async () => {
    const phone = await signIn(server, email);
    const computer = await signIn(server, email);
    await phone.client.delete('/auth/session');
    expect((await phone.client.get('/me')).status).toBe(401);
    expect((await computer.client.get('/me')).status).toBe(200);
  });
});
