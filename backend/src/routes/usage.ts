import { usageCounterSchema, usageQuerySchema } from '@cuadre/core';
import { createAccountScope } from '../services/account-scope.ts';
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
      getUsage(createAccountScope(context, principal.user), query.businessId, query.period),
  );
};
