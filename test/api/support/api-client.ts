import { randomUUID } from 'node:crypto';
import { getPeriod, getToday, type PlanId } from '@cuadre/core';
import type { DevServer } from '@cuadre/dev';

type RequestHeaders = Record<string, string>;
export type ApiServer = Pick<DevServer, 'url' | 'mailCatcher' | 'setPlan'>;
export type ApiClient = ReturnType<typeof createApiClient>;
export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

function encodeBody(body: unknown): { body?: RequestInit['body']; headers?: RequestHeaders } {
  if (body === undefined) return {};
  if (body instanceof FormData || body instanceof URLSearchParams || body instanceof Blob) {
    return { body };
  }
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

/** Resolves for every HTTP status, and follows no redirect. */
export function createApiClient(baseUrl: string, defaultHeaders: RequestHeaders = {}) {
  async function send(method: string, path: string, body?: unknown, headers?: RequestHeaders) {
    const encoded = encodeBody(body);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: encoded.body,
      headers: { ...defaultHeaders, ...encoded.headers, ...headers },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    send,
    get: (path: string, headers?: RequestHeaders) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: RequestHeaders) =>
      send('POST', path, body, headers),
    put: (path: string, body: unknown, headers?: RequestHeaders) =>
      send('PUT', path, body, headers),
    delete: (path: string, headers?: RequestHeaders) => send('DELETE', path, undefined, headers),
  };
}

export function createBearerClient(baseUrl: string, token: string) {
  return createApiClient(baseUrl, { authorization: `Bearer ${token}` });
}

export function createEmail() {
  return `${randomUUID()}@cuadre.test`;
}

export async function signIn(server: ApiServer, email = createEmail()) {
  const anonymousClient = createApiClient(server.url);
  const { status } = await anonymousClient.post('/auth/code', { email });
  if (status !== 202) throw new Error(`POST /auth/code returned status ${status}`);
  const code = await server.mailCatcher.waitForCode(email);
  const { token, user } = (await anonymousClient.post('/auth/session', { email, code })).body;
  return { email, token, user, client: createBearerClient(server.url, token) };
}

export function getCurrentPeriod() {
  return getPeriod(getToday(new Date()));
}

export function buildBusinessInput(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Colmado Los Almendros SRL',
    taxId: '130999996',
    defaultPeriod: '202612',
    ...overrides,
  };
}

let lastNcfSequence = 0;

/** A valid purchase with an NCF that no other call returns. */
export function buildReceiptInput(businessId: string, overrides = {}) {
  lastNcfSequence += 1;
  return {
    id: randomUUID(),
    businessId,
    form: '606',
    period: '202612',
    counterpartyTaxId: '130999015',
    counterpartyName: 'Ferretería El Yunque Azul SRL',
    ncf: `B01${String(lastNcfSequence).padStart(8, '0')}`,
    issueDate: '2026-12-15',
    amountGoods: '1000.00',
    itbis: '180.00',
    ...overrides,
  };
}

/** Signs a new user in and creates their own business. */
export async function createAccount(server: ApiServer, plan: PlanId = 'free') {
  const session = await signIn(server);
  await server.setPlan(session.email, plan);
  const business = buildBusinessInput();
  await session.client.post('/businesses', business);
  return { ...session, businessId: business.id };
}

export async function getUsageCount(
  client: ApiClient,
  businessId: string,
  period = getCurrentPeriod(),
) {
  return (await client.get(`/usage?businessId=${businessId}&period=${period}`)).body.count;
}

/** Sends `requestCount` requests at once, and returns the number of responses by status. */
export async function sendConcurrently(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const statusCounts: Record<number, number> = {};
  for (const { status } of await Promise.all(requests)) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
