import { PHONE_REDIRECT_URI } from '@cuadre/core';
import { DEFAULT_RATE_LIMITS } from '@cuadre/backend';
import { startDevServer } from '@cuadre/dev';
import { afterAll, describe, expect, it } from 'vitest';
import { createApiClient, createEmail, sendConcurrently } from './support/api-client.ts';
import { createTestClock } from './support/test-clock.ts';

// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const QUERY = {
  redirect_uri: PHONE_REDIRECT_URI,
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  code_challenge_method: 'S256',
  state: 'state-1',
};

const clock = createTestClock();
const server = await startDevServer({
  rateLimits: DEFAULT_RATE_LIMITS,
  dependencies: { getNow: clock.getNow },
});
afterAll(() => server.close());
const client = createApiClient(server.url);

const buildUrl = (path, overrides) => `${path}?${new URLSearchParams({ ...QUERY, ...overrides })}`;
const submitEmailForm = (fields, overrides) =>
  client.post(buildUrl('/auth/authorize', overrides), new URLSearchParams(fields));
const submitCodeForm = (fields, overrides) =>
  client.post(buildUrl('/auth/authorize/code', overrides), new URLSearchParams(fields));

async function requestCode() {
  const email = createEmail();
  await submitEmailForm({ email });
  return { email, code: await server.mailCatcher.waitForCode(email) };
}

async function getSessionRequest() {
  const { headers } = await submitCodeForm(await requestCode());
  const code = new URL(headers.get('location')).searchParams.get('code');
  return { code, codeVerifier: CODE_VERIFIER, redirectUri: PHONE_REDIRECT_URI };
}

describe('the page', () => {
  it.each([PHONE_REDIRECT_URI, `${server.url}/sesion`])(
    'returns the code and state (URI %#)',
    async (uri) => {
      const { headers } = await submitCodeForm(await requestCode(), { redirect_uri: uri });
      expect(headers.get('location').split('?')).toEqual([
        uri,
        expect.stringMatching(/^code=[\w-]{43}&state=state-1$/),
      ]);
    },
  );

  it('accepts a code that is pasted with spaces', async () => {
    const { email, code } = await requestCode();
    const response = await submitCodeForm({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` });
    expect(response.status).toBe(303);
  });

  it('refuses the code of another authorization request', async () => {
    const response = await submitCodeForm(await requestCode(), { code_challenge: 'a'.repeat(43) });
    expect(response.body).toContain('Ese código no es correcto');
  });

  it('escapes a malformed address and explains the error', async () => {
    const { body } = await submitEmailForm({ email: '"><b>ana' });
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;ana"');
    expect(body).toContain('Escribe tu correo completo');
  });

  it('says when another code can be requested', async () => {
    const email = createEmail();
    await sendConcurrently(5, () => submitEmailForm({ email }));
    expect((await submitEmailForm({ email })).body).toMatch(/dentro de 1\d minutos/);
  });

  it('allows no script and no framing', async () => {
    const { headers } = await client.get(buildUrl('/auth/authorize'));
    const policy = headers.get('content-security-policy');
    expect(policy).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
    expect(policy).not.toContain('script-src');
  });

  it('links only to what the server serves', async () => {
    const { body } = await client.get(buildUrl('/auth/authorize', { language: 'en' }));
    const paths = [...body.matchAll(/(?:href|src)="([^"]+)"/g)].map(([, path]) =>
      path.replaceAll('&amp;', '&'),
    );
    expect(await sendConcurrently(paths.length, (index) => client.get(paths[index]))).toEqual({
      200: 6,
    });
  });

  it.each([
    { redirect_uri: 'https://other.invalid/sesion' },
    { redirect_uri: `${PHONE_REDIRECT_URI}/` },
    { redirect_uri: `${PHONE_REDIRECT_URI}?next=1` },
    { redirect_uri: `${PHONE_REDIRECT_URI}@other.invalid` },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { state: '"><b>' },
  ])('refuses %j without redirecting', async (overrides) => {
    const page = await client.get(buildUrl('/auth/authorize', overrides));
    const submission = await submitCodeForm(await requestCode(), overrides);
    expect([page.status, submission.status]).toEqual([400, 400]);
    expect(page.body).toContain('Este enlace no sirve');
  });
});

describe('the authorization code', () => {
  it('gives exactly one session', async () => {
    const body = await getSessionRequest();
    expect(await sendConcurrently(5, () => client.post('/auth/session', body))).toEqual({
      200: 1,
      401: 4,
    });
  });

  it.each([
    ['codeVerifier', 'a'.repeat(43)],
    ['redirectUri', `${server.url}/sesion`],
  ])('is refused with another %s', async (name, value) => {
    const body = { ...(await getSessionRequest()), [name]: value };
    expect((await client.post('/auth/session', body)).status).toBe(401);
  });

  it('expires after five minutes', async () => {
    const body = await getSessionRequest();
    clock.advance({ minutes: 5 });
    expect((await client.post('/auth/session', body)).status).toBe(401);
  });
});
