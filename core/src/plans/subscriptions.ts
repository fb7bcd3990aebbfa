import * as z from 'zod';
import { planIdSchema, type PlanId } from './plans.ts';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.cuadre.mobile';

export const storeIdSchema = z.enum(['apple', 'google']);
export type StoreId = z.infer<typeof storeIdSchema>;

/** Orders plans from the cheapest to the most expensive. */
export function comparePlans(left: PlanId, right: PlanId): number {
  return planIdSchema.options.indexOf(left) - planIdSchema.options.indexOf(right);
}
