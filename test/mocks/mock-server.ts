import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

export interface MockRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

interface MockResponse {
  status: number;
  /** Sent as JSON unless it is a Buffer. */
  body?: object;
}

/** Starts an HTTP server on a free loopback port. */
export async function startMockServer(
  handleRequest: (request: MockRequest) => MockResponse | Promise<MockResponse>,
) {
  const requests: MockRequest[] = [];
  const server = createServer(async (message, response) => {
    const { method = '', url: path = '', headers } = message;
    const request = { method, path, headers, body: await readText(message) };
    requests.push(request);
    const { status, body = {} } = await handleRequest(request);
    response.writeHead(status, { connection: 'close' });
    response.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    close: () => once(server.close(), 'close'),
  };
}
