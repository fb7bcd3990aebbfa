import { APP_SCHEME } from '@cuadre/core';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../context.ts';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Sets the headers of the API and of the server's own pages, which run no script. */
export async function registerSecurityHeaders(
  app: FastifyInstance,
  { extraAppOrigins }: ServerConfig,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        // Browsers also apply form-action to the redirect that ends the sign-in form.
        formAction: ["'self'", `${APP_SCHEME}:`, ...extraAppOrigins],
      },
    },
    frameguard: { action: 'deny' },
  });
  await app.register(cors, {
    origin: extraAppOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', 'x-request-id'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-request-id': request.id });
  });
}
