import { changesQuerySchema, changesSchema } from '@cuadre/core';
import { getChanges } from '../services/records/changes.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerChangeRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/changes',
    {
      schema: {
        summary: 'List the records that changed after a cursor',
        querystring: changesQuerySchema,
        response: { 200: changesSchema },
      },
    },
    ({ principal, query }) => getChanges(context, principal, query.cursor),
  );
};
