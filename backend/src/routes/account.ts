import { accountSchema, getToday } from '@cuadre/core';
import * as z from 'zod';
import { runWithAccount } from '../services/account-scope.ts';
import { exportUserData } from '../services/data-export.ts';
import { listBusinesses } from '../services/records/reads.ts';
import { deleteUser } from '../services/users.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerAccountRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me',
    { schema: { summary: 'Get the user and their businesses', response: { 200: accountSchema } } },
    async ({ principal: { user } }) => ({
      user,
      businesses: await runWithAccount(context, user, listBusinesses),
    }),
  );

  app.get(
    '/me/export',
    { schema: { summary: "Download all of the account's data as JSON" } },
    async (request, reply) => {
      const stream = await exportUserData(context, request.principal.user);
      const fileName = `cuadre-${getToday(context.getNow())}.json`;
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(stream);
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and its data', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteUser(context, request.principal.user.id);
      return reply.code(204).send();
    },
  );
};
