import { accountSchema, getToday, type User } from '@cuadre/core';
import type * as z from 'zod';
import type { Context } from '../context.ts';
import { runWithAccount } from '../services/account-scope.ts';
import { exportUserData } from '../services/data-export.ts';
import { listBusinesses } from '../services/records/reads.ts';
import { deleteUser } from '../services/users.ts';
import type { RoutePlugin } from './route-plugin.ts';

const response = { 200: accountSchema };

async function getAccount(context: Context, user: User): Promise<z.infer<typeof accountSchema>> {
  return { user, businesses: await runWithAccount(context, user, listBusinesses) };
}

export const registerAccountRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/me',
    { schema: { summary: 'Get the user and their businesses', response } },
    ({ principal }) => getAccount(context, principal.user),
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
    { schema: { summary: 'Delete the account and its data', response } },
    async ({ principal }) => {
      const account = await getAccount(context, principal.user);
      await deleteUser(context, principal.user.id);
      return account;
    },
  );
};
