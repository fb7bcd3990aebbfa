import { AxiosError, type AxiosAdapter } from 'axios';
import type { FakeRequest, FakeResponse } from './fake-server.ts';

/** Resolves to null when no answer reaches the app. */
export type Transport = (request: FakeRequest) => Promise<FakeResponse | null>;

async function decodeBody(data: string | FormData | undefined) {
  if (!(data instanceof FormData)) return JSON.parse(data ?? '{}');
  const file = data.get('file') as Blob;
  return { ...Object.fromEntries(data), file: new Uint8Array(await file.arrayBuffer()) };
}

/** Connects the app's own API client to `transport` in place of the network. */
export function createAxiosAdapter(transport: Transport): AxiosAdapter {
  return async (config) => {
    const answer = await transport({
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
      idempotencyKey: config.headers.get('Idempotency-Key'),
      body: await decodeBody(config.data),
    });
    if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, headers = {}, body } = answer;
    const response = { status, statusText: '', headers, data: JSON.stringify(body), config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
