import { sessionSchema } from '@cuadre/core';
import * as z from 'zod';
import { renewSession, revokeSession } from '../services/auth/sessions.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerSessionRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/refresh',
    { schema: { summary: 'Renew the session', response: { 200: sessionSchema } } },
    (request) => renewSession(context, request.principal),
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await revokeSession(context, request.principal.session.id);
      return reply.code(204).send();
    },
  );
};
