import { usageCounterSchema, usageQuerySchema } from '@cuadre/core';
import { runWithAccount } from '../services/account-scope.ts';
import { getUsage } from '../services/quota/usage.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerUsageRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/usage',
    {
      schema: {
        summary: "Get a business's quota counter",
        querystring: usageQuerySchema,
        response: { 200: usageCounterSchema },
      },
    },
    ({ principal, query }) =>
      runWithAccount(context, principal.user, (scope) =>
        getUsage(scope, query.businessId, query.period),
      ),
  );
};
