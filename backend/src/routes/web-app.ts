import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error.ts';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "base-uri 'none'",
  "object-src 'none'",
  "frame-ancestors 'none'",
  "form-action 'self'",
  "script-src 'self'",
  "worker-src 'self' blob:",
  // react-native-web and expo-font create style elements at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data: https://notify.bugsnag.com",
].join('; ');

/** Metro puts an MD5 of the content in the names of bundles and assets. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

function setFileHeaders(reply: FastifyReply, filePath: string): void {
  const isImmutable = HASHED_FILE_NAME.test(filePath);
  reply.headers({
    'cache-control': isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
    'content-security-policy': CONTENT_SECURITY_POLICY,
  });
}

function isAppNavigation({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return method === 'GET' && extname(path) === '' && Boolean(headers.accept?.includes('text/html'));
}

/** Serves the files in `webRoot`, and its index.html for a navigation that matches no route. */
export async function registerWebApp(app: FastifyInstance, webRoot: string | null): Promise<void> {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders: setFileHeaders,
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (webRoot && isAppNavigation(request)) return reply.code(200).sendFile('index.html');
    throw new ApiError('not_found', 'No route matches the method and path');
  });
}
