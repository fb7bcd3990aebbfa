import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';
import { ApiError } from '../../lib/api-error.ts';
import { authenticateToken, type Principal } from '../../services/auth/sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that calls `requireAuthentication`. */
    principal: Principal;
  }
}

/** Requires a bearer token, before the body is read, on every route of `app`'s scope. */
export function requireAuthentication(app: FastifyInstance, context: Context): void {
  app.decorateRequest('principal');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
    request.principal = await authenticateToken(context, token);
  });
}
