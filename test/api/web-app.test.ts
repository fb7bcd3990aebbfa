import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { startDevServer } from '@cuadre/dev';
import { afterAll, expect, it } from 'vitest';
import { createApiClient } from './support/api-client.ts';

const BUNDLE_NAME = `index-${'0123abcd'.repeat(4)}.js`;
const INDEX_HTML = '<!doctype html><title>Cuadre</title>';

const webRoot = await mkdtemp(join(tmpdir(), 'cuadre-web-'));
await writeFile(join(webRoot, 'index.html'), INDEX_HTML);
await writeFile(join(webRoot, 'index.html.br'), brotliCompressSync(INDEX_HTML));
await writeFile(join(webRoot, 'sw.js'), 'worker');
await writeFile(join(webRoot, BUNDLE_NAME), 'bundle');
await writeFile(join(webRoot, `${BUNDLE_NAME}.br`), brotliCompressSync('bundle'));

const server = await startDevServer({ webRoot });
afterAll(() => Promise.all([server.close(), rm(webRoot, { recursive: true })]));
const browser = createApiClient(server.url, { accept: 'text/html', 'accept-encoding': 'gzip, br' });

it.each(['/', '/sesion?code=a.b&state=c', '/formularios/606'])(
  'serves the app at %s',
  async (path) => {
    const { status, body, headers } = await browser.get(path);
    expect([status, body]).toEqual([200, INDEX_HTML]);
    expect(headers.get('content-type')).toContain('text/html');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  },
);

it.each(['/', '/sw.js'])('revalidates %s on every load', async (path) => {
  expect((await browser.get(path)).headers.get('cache-control')).toBe('no-cache');
});

it('serves a hashed file precompressed and immutable', async () => {
  const { body, headers } = await browser.get(`/${BUNDLE_NAME}`);
  expect(body).toBe('bundle');
  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
});

it.each(['/missing.js', '/..%2fpackage.json', '/%00', '/%zz'])(
  'refuses %s with an API error',
  async (path) => {
    expect((await browser.get(path)).body.code).toMatch(/^(not_found|invalid_request)$/);
  },
);

it('answers an unknown API path with not_found', async () => {
  expect((await createApiClient(server.url).get('/unknown')).body.code).toBe('not_found');
});
