import { purchaseRequestSchema, purchaseResponseSchema } from '@cuadre/core';
import { verifyPurchase } from '../services/subscriptions/verify-purchase.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerPurchaseRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/purchases',
    {
      schema: {
        summary: 'Verify a purchase with its store, and record the plan that it grants',
        body: purchaseRequestSchema,
        response: { 200: purchaseResponseSchema },
      },
    },
    async ({ principal, body }) => ({ user: await verifyPurchase(context, principal.user, body) }),
  );
};
