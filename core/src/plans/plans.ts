import * as z from 'zod';

export const planIdSchema = z.enum(['free', 'pro', 'business', 'accountant']);
export type PlanId = z.infer<typeof planIdSchema>;

export interface Plan {
  /** Receipts for each business in a calendar month. */
  receiptLimit: number;
  /** Active clients, besides the user's own business. */
  clientLimit: number;
  /** The subscription's id in both stores. */
  productId: string | null;
}

export const PLANS: Record<PlanId, Plan> = {
  free: { receiptLimit: 5, clientLimit: 0, productId: null },
  pro: { receiptLimit: 100, clientLimit: 0, productId: 'app.cuadre.pro.monthly' },
  business: { receiptLimit: 300, clientLimit: 0, productId: 'app.cuadre.business.monthly' },
  accountant: { receiptLimit: 100, clientLimit: 15, productId: 'app.cuadre.accountant.monthly' },
};

/** The monthly total over all businesses, which deleting a business does not reset. */
export function getAccountReceiptLimit(planId: PlanId): number {
  const { receiptLimit, clientLimit } = PLANS[planId];
  return receiptLimit * (clientLimit + 1);
}

export function findPlanByProductId(productId: string): PlanId | null {
  return planIdSchema.options.find((planId) => PLANS[planId].productId === productId) ?? null;
}
